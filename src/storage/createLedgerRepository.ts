import type { LedgerRepository, LedgerResult } from './ledgerRepository';
import type { LedgerStorage } from './ledgerStorage';
import { readSettings, writeSettings } from './settingsRows';
import { createTransactionQueue } from './transactionQueue';
import { writeLedgerDiff } from './writeLedgerDiff';
import type { OperationContext } from '../domain/operations/ledgerUpdates';
import {
  addPlayers,
  removePlayers,
  renamePlayer,
  setPlayerState,
} from '../domain/operations/playerOperations';
import {
  createSession,
  endSession,
  reopenSession,
  updateSession,
} from '../domain/operations/sessionOperations';
import {
  addTransaction,
  deleteTransaction,
  updateTransaction,
} from '../domain/operations/transactionOperations';
import { createFailure, createSuccess, type Result } from '../domain/result';
import type { Ledger } from '../domain/types';

export interface RepositoryDependencies {
  readonly getTimeMs: () => number;
  readonly generateId: () => string;
  readonly logError: (error: unknown) => void;
}

type Operation = (ledger: Ledger, context: OperationContext) => Result<Ledger>;

export function createLedgerRepository(
  storage: LedgerStorage,
  { getTimeMs, generateId, logError }: RepositoryDependencies,
): LedgerRepository {
  const enqueueTransaction = createTransactionQueue(storage, logError);

  async function readLedger(sessionId: string): LedgerResult {
    const ledger = await storage.readLedger(sessionId);
    return ledger ? createSuccess(ledger) : createFailure('sessionNotFound');
  }

  function updateLedger(sessionId: string, operation: Operation): LedgerResult {
    return enqueueTransaction('writeFailed', async () => {
      const stored = await readLedger(sessionId);
      if (!stored.ok) return stored;
      const nowMs = getTimeMs();
      const result = operation(stored.value, { nowMs, generateId });
      if (!result.ok) return result;

      const ledger = { ...result.value, session: { ...result.value.session, updatedAt: nowMs } };
      await writeLedgerDiff(storage, stored.value, ledger);
      return createSuccess(ledger);
    });
  }

  function updateActiveLedger(sessionId: string, operation: Operation): LedgerResult {
    return updateLedger(sessionId, (ledger, context) =>
      ledger.session.status === 'active'
        ? operation(ledger, context)
        : createFailure('sessionEnded'),
    );
  }

  return {
    createSession: (values) =>
      enqueueTransaction('writeFailed', async () => {
        const result = createSession(values, { nowMs: getTimeMs(), generateId });
        if (result.ok) await storage.sessions.insertRow(result.value.session);
        return result;
      }),
    deleteSession: (sessionId) =>
      enqueueTransaction('writeFailed', async () => {
        await storage.sessions.deleteRow(sessionId);
        return createSuccess(null);
      }),
    updateSession: (sessionId, values) =>
      updateActiveLedger(sessionId, (ledger) => updateSession(ledger, values)),
    endSession: (sessionId, finalStacks) =>
      updateActiveLedger(sessionId, (ledger, context) => endSession(ledger, finalStacks, context)),
    reopenSession: (sessionId) => updateLedger(sessionId, reopenSession),

    addPlayers: (sessionId, input) =>
      updateActiveLedger(sessionId, (ledger, context) => addPlayers(ledger, input, context)),
    removePlayers: (sessionId, playerIds) =>
      updateActiveLedger(sessionId, (ledger) => removePlayers(ledger, playerIds)),
    renamePlayer: (sessionId, playerId, name) =>
      updateActiveLedger(sessionId, (ledger) => renamePlayer(ledger, playerId, name)),
    setPlayerState: (sessionId, playerId, state) =>
      updateActiveLedger(sessionId, (ledger) => setPlayerState(ledger, playerId, state)),

    addTransaction: (sessionId, input) =>
      updateActiveLedger(sessionId, (ledger, context) => addTransaction(ledger, input, context)),
    updateTransaction: (sessionId, transactionId, values) =>
      updateActiveLedger(sessionId, (ledger, context) =>
        updateTransaction(ledger, transactionId, values, context),
      ),
    deleteTransaction: (sessionId, transactionId) =>
      updateActiveLedger(sessionId, (ledger) => deleteTransaction(ledger, transactionId)),

    getLedger: (sessionId) => enqueueTransaction('readFailed', () => readLedger(sessionId)),
    listLedgers: (page) =>
      enqueueTransaction('readFailed', async () =>
        createSuccess(await storage.readLedgerPage(page)),
      ),
    getSettings: () => enqueueTransaction('readFailed', () => readSettings(storage)),
    updateSettings: (patch) =>
      enqueueTransaction('writeFailed', () => writeSettings(storage, patch)),
  };
}

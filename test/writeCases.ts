import { SESSION_VALUES } from './fixtures';
import type { Result } from '../src/domain/result';
import type { Ledger } from '../src/domain/types';
import type { LedgerRepository } from '../src/storage/ledgerRepository';

type Writes = Omit<LedgerRepository, 'getLedger' | 'listLedgers' | 'getSettings'>;
type WriteCase = (writes: Writes, ledger: Ledger) => Promise<Result<unknown>>;

const TRANSACTION_VALUES = { amountCents: 2500, isFull: false, note: null };

/** One call of each write that requires an active session. ledger must have two players. */
export const ACTIVE_SESSION_WRITES = {
  updateSession: (writes, { session }) =>
    writes.updateSession(session.id, { ...SESSION_VALUES, name: 'Saturday' }),
  endSession: (writes, { session, players }) =>
    writes.endSession(
      session.id,
      players
        .filter(({ state }) => state === 'seated')
        .map(({ id }) => ({ playerId: id, finalStackCents: 5000 })),
    ),
  addPlayers: (writes, { session }) =>
    writes.addPlayers(session.id, { names: ['Chloe', 'Dev'], buyInCents: 5000 }),
  removePlayers: (writes, { session, players }) =>
    writes.removePlayers(session.id, [players[0]!.id]),
  renamePlayer: (writes, { session, players }) =>
    writes.renamePlayer(session.id, players[0]!.id, 'Anna'),
  setPlayerState: (writes, { session, players }) =>
    writes.setPlayerState(session.id, players[1]!.id, 'seated'),
  addTransaction: (writes, { session, players }) =>
    writes.addTransaction(session.id, {
      ...TRANSACTION_VALUES,
      playerId: players[0]!.id,
      kind: 'cashout',
      isFull: true,
    }),
  updateTransaction: (writes, { session, transactions }) =>
    writes.updateTransaction(session.id, transactions.at(-1)!.id, TRANSACTION_VALUES),
  deleteTransaction: (writes, { session, transactions }) =>
    writes.deleteTransaction(session.id, transactions.at(-1)!.id),
} satisfies Record<string, WriteCase>;

export const ALL_WRITES: Record<keyof Writes, WriteCase> = {
  ...ACTIVE_SESSION_WRITES,
  createSession: (writes) => writes.createSession(SESSION_VALUES),
  reopenSession: (writes, { session }) => writes.reopenSession(session.id),
  deleteSession: (writes, { session }) => writes.deleteSession(session.id),
  updateSettings: (writes) =>
    writes.updateSettings({ defaultCurrencySymbol: '€', isHapticsEnabled: false }),
};

import type { PageRequest } from './ledgerStorage';
import type { NewPlayers } from '../domain/operations/playerOperations';
import type { FinalStack, SessionValues } from '../domain/operations/sessionOperations';
import type { NewTransaction, TransactionValues } from '../domain/operations/transactionOperations';
import type { Result } from '../domain/result';
import type { Ledger, PlayerState, Settings, SettingsPatch } from '../domain/types';

export type LedgerResult = Promise<Result<Ledger>>;

/** Each call is one database transaction and resolves to the committed ledger. */
export interface LedgerWrites {
  createSession: (values: SessionValues) => LedgerResult;
  updateSession: (sessionId: string, values: SessionValues) => LedgerResult;
  endSession: (sessionId: string, finalStacks: readonly FinalStack[]) => LedgerResult;
  reopenSession: (sessionId: string) => LedgerResult;
  /** The new players are the last items of the returned ledger's players. */
  addPlayers: (sessionId: string, input: NewPlayers) => LedgerResult;
  removePlayers: (sessionId: string, playerIds: readonly string[]) => LedgerResult;
  renamePlayer: (sessionId: string, playerId: string, name: string) => LedgerResult;
  setPlayerState: (sessionId: string, playerId: string, state: PlayerState) => LedgerResult;
  /** The new transaction is the last item of the returned ledger's transactions. */
  addTransaction: (sessionId: string, input: NewTransaction) => LedgerResult;
  updateTransaction: (
    sessionId: string,
    transactionId: string,
    values: TransactionValues,
  ) => LedgerResult;
  deleteTransaction: (sessionId: string, transactionId: string) => LedgerResult;
}

/** No call rejects: a rule violation or a storage failure resolves to a failed Result. */
export interface LedgerRepository extends LedgerWrites {
  deleteSession: (sessionId: string) => Promise<Result<null>>;
  getLedger: (sessionId: string) => LedgerResult;
  listLedgers: (page: PageRequest) => Promise<Result<Ledger[]>>;
  getSettings: () => Promise<Result<Settings>>;
  updateSettings: (patch: SettingsPatch) => Promise<Result<Settings>>;
}

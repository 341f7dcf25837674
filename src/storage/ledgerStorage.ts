import type { SessionSortKey } from '../domain/sessionOverview';
import type { Ledger, Player, Session, Transaction } from '../domain/types';

export interface Table<Row> {
  insertRow: (row: Row) => Promise<void>;
  updateRow: (row: Row) => Promise<void>;
  /** Cascades to the rows that reference id. */
  deleteRow: (id: string) => Promise<void>;
}

export interface PageRequest {
  /** The last session of the previous page, or null for the first page. */
  readonly cursor: SessionSortKey | null;
  readonly limit: number;
}

/** Row-level persistence. It holds no rules, throws on failure and is not reentrant. */
export interface LedgerStorage {
  /** Commits the writes of task, or rolls them back if it throws. */
  runTransaction: (task: () => Promise<void>) => Promise<void>;
  sessions: Table<Session>;
  players: Table<Player>;
  transactions: Table<Transaction>;
  readLedger: (sessionId: string) => Promise<Ledger | undefined>;
  /** Returns ledgers in the order of compareSessions. */
  readLedgerPage: (page: PageRequest) => Promise<Ledger[]>;
  readSettings: () => Promise<ReadonlyMap<string, string>>;
  writeSetting: (key: string, value: string) => Promise<void>;
}

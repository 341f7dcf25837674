import { compareSessions } from '../src/domain/sessionOverview';
import type { Player, Session, Transaction } from '../src/domain/types';
import type { LedgerStorage, Table } from '../src/storage/ledgerStorage';

/** In-memory LedgerStorage. Its calls throw while the matching faults flag is true. */
export function createMemoryStorage() {
  const faults = { failsWrites: false, failsReads: false };
  let tables = {
    sessions: new Map<string, Session>(),
    players: new Map<string, Player>(),
    transactions: new Map<string, Transaction>(),
    settings: new Map<string, string>(),
  };

  function throwIfEnabled(fault: keyof typeof faults) {
    if (faults[fault]) throw new Error(`Injected failure: ${fault}=true`);
  }

  function deleteOrphans() {
    for (const { id, sessionId } of tables.players.values()) {
      if (!tables.sessions.has(sessionId)) tables.players.delete(id);
    }
    for (const { id, playerId } of tables.transactions.values()) {
      if (!tables.players.has(playerId)) tables.transactions.delete(id);
    }
  }

  function createTable<Row extends { id: string }>(getRows: () => Map<string, Row>): Table<Row> {
    async function writeRow(row: Row) {
      throwIfEnabled('failsWrites');
      getRows().set(row.id, row);
    }
    async function deleteRow(id: string) {
      throwIfEnabled('failsWrites');
      getRows().delete(id);
      deleteOrphans();
    }
    return { insertRow: writeRow, updateRow: writeRow, deleteRow };
  }

  function buildLedger(session: Session) {
    throwIfEnabled('failsReads');
    const isInSession = ({ sessionId }: { sessionId: string }) => sessionId === session.id;
    return {
      session,
      players: [...tables.players.values()].filter(isInSession),
      transactions: [...tables.transactions.values()].filter(isInSession),
    };
  }

  const storage: LedgerStorage = {
    async runTransaction(task) {
      const snapshot = {
        sessions: new Map(tables.sessions),
        players: new Map(tables.players),
        transactions: new Map(tables.transactions),
        settings: new Map(tables.settings),
      };
      try {
        await task();
      } catch (error) {
        tables = snapshot;
        throw error;
      }
    },
    sessions: createTable(() => tables.sessions),
    players: createTable(() => tables.players),
    transactions: createTable(() => tables.transactions),
    async readLedger(sessionId) {
      const session = tables.sessions.get(sessionId);
      return session && buildLedger(session);
    },
    readLedgerPage: async ({ cursor, limit }) =>
      [...tables.sessions.values()]
        .filter((session) => !cursor || compareSessions(session, cursor) > 0)
        .sort(compareSessions)
        .slice(0, limit)
        .map(buildLedger),
    readSettings: async () => tables.settings,
    async writeSetting(key, value) {
      throwIfEnabled('failsWrites');
      tables.settings.set(key, value);
    },
  };
  return { ...storage, faults };
}

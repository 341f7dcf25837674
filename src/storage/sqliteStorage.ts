import type { LedgerStorage, PageRequest, Table } from './ledgerStorage';
import { migrateDatabase } from './migrations';
import type { SqlDatabase, SqlValue } from './sqlDatabase';
import type { Ledger, Player, Session, Transaction } from '../domain/types';

type TransactionRow = Omit<Transaction, 'isFull'> & { isFull: 0 | 1 };

const SESSION_ORDER = 'ORDER BY status, startedAt DESC, id DESC';

function formatPlaceholders(values: readonly unknown[]): string {
  return values.map(() => '?').join(', ');
}

function listParameters(row: object): SqlValue[] {
  return Object.values(row).map((value: SqlValue | boolean) =>
    typeof value === 'boolean' ? Number(value) : value,
  );
}

/** Column names are the property names of Row. Values are always bound parameters. */
function createTable<Row extends { id: string }>(
  database: SqlDatabase,
  tableName: 'sessions' | 'players' | 'transactions',
): Table<Row> {
  return {
    async insertRow(row) {
      const columns = Object.keys(row);
      await database.runAsync(
        `INSERT INTO ${tableName} (${columns.join(', ')}) VALUES (${formatPlaceholders(columns)})`,
        listParameters(row),
      );
    },
    async updateRow({ id, ...fields }) {
      const assignments = Object.keys(fields).map((column) => `${column} = ?`);
      const sql = `UPDATE ${tableName} SET ${assignments.join(', ')} WHERE id = ?`;
      await database.runAsync(sql, [...listParameters(fields), id]);
    },
    async deleteRow(id) {
      await database.runAsync(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
    },
  };
}

function selectSessionPage(database: SqlDatabase, page: PageRequest): Promise<Session[]> {
  const { cursor, limit } = page;
  if (!cursor) {
    return database.getAllAsync(`SELECT * FROM sessions ${SESSION_ORDER} LIMIT ?`, [limit]);
  }
  return database.getAllAsync(
    `SELECT * FROM sessions WHERE status = ? AND (startedAt, id) < (?, ?)
     UNION ALL SELECT * FROM sessions WHERE status > ?
     ${SESSION_ORDER} LIMIT ?`,
    [cursor.status, cursor.startedAt, cursor.id, cursor.status, limit],
  );
}

async function selectLedgers(database: SqlDatabase, sessions: Session[]): Promise<Ledger[]> {
  const sessionIds = sessions.map(({ id }) => id);
  const condition = `sessionId IN (${formatPlaceholders(sessionIds)})`;
  const players = await database.getAllAsync<Player>(
    `SELECT * FROM players WHERE ${condition} ORDER BY sessionId, seatOrder`,
    sessionIds,
  );
  const transactionRows = await database.getAllAsync<TransactionRow>(
    `SELECT * FROM transactions WHERE ${condition} ORDER BY sessionId, at, rowid`,
    sessionIds,
  );
  return sessions.map((session) => ({
    session,
    players: players.filter(({ sessionId }) => sessionId === session.id),
    transactions: transactionRows
      .filter(({ sessionId }) => sessionId === session.id)
      .map((row) => ({ ...row, isFull: row.isFull === 1 })),
  }));
}

/** Configures and migrates a newly opened connection. Closes it if either step throws. */
export async function initializeSqliteStorage(database: SqlDatabase): Promise<LedgerStorage> {
  try {
    // SQLite ignores this pragma inside a transaction.
    await database.execAsync('PRAGMA foreign_keys = ON');
    await migrateDatabase(database);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }

  return {
    runTransaction: (task) => database.withTransactionAsync(task),
    sessions: createTable(database, 'sessions'),
    players: createTable(database, 'players'),
    transactions: createTable(database, 'transactions'),
    async readLedger(sessionId) {
      const sql = 'SELECT * FROM sessions WHERE id = ?';
      const [ledger] = await selectLedgers(database, await database.getAllAsync(sql, [sessionId]));
      return ledger;
    },
    async readLedgerPage(page) {
      return selectLedgers(database, await selectSessionPage(database, page));
    },
    async readSettings() {
      const sql = 'SELECT key, value FROM settings';
      const rows = await database.getAllAsync<{ key: string; value: string }>(sql, []);
      return new Map(rows.map(({ key, value }) => [key, value]));
    },
    async writeSetting(key, value) {
      await database.runAsync(
        `INSERT INTO settings (key, value) VALUES (?, ?)
         ON CONFLICT (key) DO UPDATE SET value = excluded.value`,
        [key, value],
      );
    },
  };
}

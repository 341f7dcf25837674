import { Database } from 'node-sqlite3-wasm';

import type { SqlDatabase, SqlValue } from '../src/storage/sqlDatabase';

/**
 * Real SQLite with the behavior of expo-sqlite: foreign keys start off, every statement yields,
 * and a transaction takes no lock.
 */
export class NodeDatabase implements SqlDatabase {
  readonly connection: Database;

  /** Runs before each statement. Throwing from it fails that statement. */
  onStatement: (sql: string) => void = () => undefined;

  constructor(filePath = ':memory:') {
    this.connection = new Database(filePath);
    this.connection.exec('PRAGMA foreign_keys = OFF');
  }

  private async runStatement<Value>(sql: string, execute: () => Value) {
    await Promise.resolve();
    this.onStatement(sql);
    return execute();
  }

  execAsync(sql: string) {
    return this.runStatement(sql, () => this.connection.exec(sql));
  }

  runAsync(sql: string, parameters: SqlValue[]) {
    return this.runStatement(sql, () => this.connection.run(sql, parameters));
  }

  getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
    return this.runStatement(sql, () => this.connection.all(sql, parameters) as Row[]);
  }

  async withTransactionAsync(task: () => Promise<void>) {
    await this.execAsync('BEGIN')
      .then(task)
      .then(() => this.execAsync('COMMIT'))
      .catch(async (error) => {
        await this.execAsync('ROLLBACK');
        throw error;
      });
  }

  async closeAsync() {
    this.connection.close();
  }

  dumpTables() {
    const selectRows = (tableName: string) =>
      this.connection.all(`SELECT * FROM ${tableName} ORDER BY rowid`);
    return {
      sessions: selectRows('sessions'),
      players: selectRows('players'),
      transactions: selectRows('transactions'),
      settings: selectRows('settings'),
    };
  }

  countRows() {
    return Object.fromEntries(
      Object.entries(this.dumpTables()).map(([tableName, rows]) => [tableName, rows.length]),
    );
  }
}

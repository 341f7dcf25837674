import { openDatabaseAsync } from 'expo-sqlite';

import type { LedgerStorage } from '../storage/ledgerStorage';
import { initializeSqliteStorage } from '../storage/sqliteStorage';

export const DATABASE_NAME = 'feltbook.db';

export async function openStorage(databaseName: string): Promise<LedgerStorage> {
  return initializeSqliteStorage(await openDatabaseAsync(databaseName));
}

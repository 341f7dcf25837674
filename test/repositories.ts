import { randomUUID } from 'node:crypto';

import { createMemoryStorage } from './memoryStorage';
import { NodeDatabase } from './NodeDatabase';
import { createLedgerRepository } from '../src/storage/createLedgerRepository';
import type { LedgerRepository } from '../src/storage/ledgerRepository';
import { initializeSqliteStorage } from '../src/storage/sqliteStorage';
import type { AppDependencies } from '../src/store/dependencies';

const REPOSITORY_DEPENDENCIES = {
  getTimeMs: () => Date.now(),
  generateId: () => randomUUID(),
  logError: () => undefined,
};

export function createFakeRepository() {
  const storage = createMemoryStorage();
  return {
    repository: createLedgerRepository(storage, REPOSITORY_DEPENDENCIES),
    faults: storage.faults,
  };
}

export async function createSqliteRepository(database = new NodeDatabase()) {
  const storage = await initializeSqliteStorage(database);
  return { repository: createLedgerRepository(storage, REPOSITORY_DEPENDENCIES), database };
}

/** The contract suite runs once for each item. */
export const REPOSITORY_FACTORIES = [
  { name: 'fake', createRepository: async () => createFakeRepository().repository },
  { name: 'SQLite', createRepository: async () => (await createSqliteRepository()).repository },
];

export function createTestDependencies(repository: LedgerRepository): AppDependencies {
  return {
    ...REPOSITORY_DEPENDENCIES,
    openRepository: async () => repository,
    copyText: jest.fn(async () => true),
    playHaptic: jest.fn(async () => undefined),
    hideSplashScreen: jest.fn(),
    deviceLocale: { locale: 'en-US', currencySymbol: '$' },
    appVersion: '1.2.3',
  };
}

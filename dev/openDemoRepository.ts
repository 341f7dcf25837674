import { Linking } from 'react-native';

import { seedHistory } from './benchmarkHistory';
import { injectFault } from './faults';
import { getScenario } from './scenarios';
import { runSessionScript } from './sessionScript';
import { DATABASE_NAME, openStorage } from '../src/platform/database';
import {
  createLedgerRepository,
  type RepositoryDependencies,
} from '../src/storage/createLedgerRepository';
import type { LedgerRepository } from '../src/storage/ledgerRepository';

const DEMO_DATABASE_NAME = 'feltbook-demo.db';

function getDatabaseName(query: URLSearchParams): string {
  if (query.has('historyCount')) return DATABASE_NAME;
  return query.has('scenario') ? ':memory:' : DEMO_DATABASE_NAME;
}

/** Reads the scenario, fault and historyCount query parameters. See docs/development.md. */
export async function openDemoRepository(
  dependencies: RepositoryDependencies,
): Promise<LedgerRepository> {
  const query = new URLSearchParams((await Linking.getInitialURL())?.split('?')[1]);
  const storage = await openStorage(getDatabaseName(query));

  const [existingLedger] = await storage.readLedgerPage({ cursor: null, limit: 1 });
  if (!existingLedger) {
    await seedHistory(storage, Number(query.get('historyCount')), dependencies);
    for (const script of getScenario(query.get('scenario') ?? 'demo')) {
      await runSessionScript(storage, script, dependencies);
    }
  }

  const fault = query.get('fault');
  return createLedgerRepository(
    fault === null ? storage : await injectFault(storage, fault),
    dependencies,
  );
}

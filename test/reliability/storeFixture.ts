import { createLedgerStore } from '../../src/store/createLedgerStore';
import { createSessionFixture, type SessionFixture } from '../fixtures';
import { createSqliteRepository, createTestDependencies } from '../repositories';

/** Creates a new store on the fixture's database, as a relaunch does, and opens the session. */
export async function openStore({ repository, sessionId }: SessionFixture) {
  const { state, actions } = await createLedgerStore(createTestDependencies(repository));
  await actions.openSession(sessionId);
  return { actions, getState: state.getState };
}

export async function createSqliteFixture() {
  const { repository, database } = await createSqliteRepository();
  return { database, fixture: await createSessionFixture(repository) };
}

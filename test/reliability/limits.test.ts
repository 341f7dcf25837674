import { getErrorMessage } from '../../src/domain/errorMessages';
import type { Result } from '../../src/domain/result';
import { unwrapResult, US_DOLLARS } from '../fixtures';
import { createSqliteFixture } from './storeFixture';

const getMessage = (result: Result<unknown>) =>
  result.ok ? null : getErrorMessage(result.error, US_DOLLARS);

/** The last of the 5,000 transactions goes through the repository, which must accept it. */
async function createFixtureAtTransactionLimit() {
  const { database, fixture } = await createSqliteFixture();
  database.connection.run(
    `WITH RECURSIVE sequence (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM sequence LIMIT 4997)
     INSERT INTO transactions SELECT id, ?, ?, 'rebuy', 100, 0, NULL, ?, 0 FROM sequence`,
    [fixture.sessionId, fixture.getPlayerId('Ana'), Date.now()],
  );
  unwrapResult(await fixture.addRebuy('Ana', 100));
  return fixture;
}

it('rejects player 101 with a message that names the limit', async () => {
  const { fixture } = await createSqliteFixture();
  unwrapResult(
    await fixture.addPlayers(Array.from({ length: 98 }, (_, index) => `Player ${index}`)),
  );
  expect(getMessage(await fixture.addPlayers(['Zed']))).toBe('A session holds at most 100 players');
});

it('rejects transaction 5,001 with a message that names the limit', async () => {
  const fixture = await createFixtureAtTransactionLimit();
  expect(getMessage(await fixture.addRebuy('Ana', 100))).toMatch('at most 5,000 entries');
});

it('ends a session that is at the transaction limit', async () => {
  const fixture = await createFixtureAtTransactionLimit();
  expect(unwrapResult(await fixture.endSession({ Ana: 100, Ben: 100 })).session.status).toBe(
    'ended',
  );
});

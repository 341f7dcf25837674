import { createSqliteFixture, openStore } from './storeFixture';

const AMOUNTS_CENTS = Array.from({ length: 200 }, (_, index) => index + 1);

async function runOverlappingRebuys() {
  const { fixture } = await createSqliteFixture();
  const { actions, getState } = await openStore(fixture);
  const rebuy = {
    playerId: fixture.getPlayerId('Ana'),
    kind: 'rebuy',
    isFull: false,
    note: null,
  } as const;
  await Promise.all(
    AMOUNTS_CENTS.map((amountCents) =>
      actions.addTransaction(fixture.sessionId, { ...rebuy, amountCents }),
    ),
  );
  return { storedLedger: await fixture.loadLedger(), publishedLedger: getState().openLedger };
}

it('stores each of 200 overlapping writes exactly once, in order', async () => {
  const { storedLedger } = await runOverlappingRebuys();
  expect(storedLedger.transactions.slice(2).map(({ amountCents }) => amountCents)).toEqual(
    AMOUNTS_CENTS,
  );
});

it('publishes the ledger of the last overlapping write', async () => {
  const { storedLedger, publishedLedger } = await runOverlappingRebuys();
  expect(publishedLedger).toEqual(storedLedger);
});

it('accepts one of two overlapping adds of the same name', async () => {
  const { fixture } = await createSqliteFixture();
  const results = await Promise.all([fixture.addPlayers(['Zed']), fixture.addPlayers(['zed'])]);
  expect(results.map(({ ok }) => ok)).toEqual([true, false]);
});

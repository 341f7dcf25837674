import * as fc from 'fast-check';

import { calculateTotals } from '../../src/domain/totals';
import type { Ledger } from '../../src/domain/types';
import type { LedgerActions } from '../../src/store/createLedgerStore';
import { PROPERTY_SEED } from '../fixtures';
import { createSqliteFixture, openStore } from './storeFixture';

interface Step {
  operationIndex: number;
  rowIndex: number;
  amountCents: number;
  text: string;
  isFull: boolean;
}

const arbitrarySteps = fc.array(
  fc.record<Step>({
    operationIndex: fc.nat(9),
    rowIndex: fc.nat(50),
    amountCents: fc.oneof(
      { weight: 4, arbitrary: fc.nat(20000) },
      fc.constantFrom(0, -1, 0.5, 1e8, 1e8 + 1),
    ),
    text: fc.oneof(
      fc.constantFrom('ana', 'Chloe', '', 'a'.repeat(141)),
      fc.string({ unit: 'binary' }),
    ),
    isFull: fc.boolean(),
  }),
  { minLength: 10, maxLength: 40, size: 'max' },
);

function runStep(actions: LedgerActions, { session, players, transactions }: Ledger, step: Step) {
  const { operationIndex, rowIndex, amountCents, text, isFull } = step;
  // An index one past the end selects an id that does not exist.
  const playerId = players[rowIndex % (players.length + 1)]?.id ?? 'unknown';
  const transactionId = transactions[rowIndex % (transactions.length + 1)]?.id ?? 'unknown';
  const values = { amountCents, isFull, note: text };
  const finalStacks = players
    .filter(({ state }) => state === 'seated')
    .map(({ id }) => ({ playerId: id, finalStackCents: amountCents }));
  const operations = [
    () => actions.addPlayers(session.id, { names: [text], buyInCents: amountCents }),
    () => actions.addTransaction(session.id, { ...values, playerId, kind: 'rebuy' }),
    () => actions.addTransaction(session.id, { ...values, playerId, kind: 'cashout' }),
    () => actions.updateTransaction(session.id, transactionId, values),
    () => actions.deleteTransaction(session.id, transactionId),
    () => actions.removePlayers(session.id, [playerId]),
    () => actions.renamePlayer(session.id, playerId, text),
    () => actions.setPlayerState(session.id, playerId, isFull ? 'left' : 'seated'),
    () => actions.endSession(session.id, isFull ? finalStacks : finalStacks.slice(1)),
    () => actions.reopenSession(session.id),
  ];
  return operations[operationIndex]!();
}

async function runSteps(steps: Step[]) {
  const { database, fixture } = await createSqliteFixture();
  const { actions, getState } = await openStore(fixture);
  for (const step of steps) await runStep(actions, getState().openLedger!, step);
  return { database, fixture, state: getState(), totals: calculateTotals(getState().openLedger!) };
}

describe('after any sequence of valid and invalid operations', () => {
  const options = { seed: PROPERTY_SEED, numRuns: 100 };

  it('the pot equals total in minus total out', () =>
    fc.assert(
      fc.asyncProperty(arbitrarySteps, async (steps) => {
        const { database, totals } = await runSteps(steps);
        const expectedRow = database.connection.get(
          "SELECT total(iif(kind = 'cashout', -amountCents, amountCents)) AS potCents FROM transactions",
        );
        expect(totals.potCents).toBe(expectedRow?.potCents);
      }),
      options,
    ));

  it('the nets sum to minus the pot', () =>
    fc.assert(
      fc.asyncProperty(arbitrarySteps, async (steps) => {
        const { totals } = await runSteps(steps);
        expect(
          totals.playerTotals.reduce((sum, { netCents }) => sum + netCents, totals.potCents),
        ).toBe(0);
      }),
      options,
    ));

  it('the store equals a reloaded store', () =>
    fc.assert(
      fc.asyncProperty(arbitrarySteps, async (steps) => {
        const { fixture, state } = await runSteps(steps);
        expect(state).toEqual((await openStore(fixture)).getState());
      }),
      options,
    ));
});

import { createSessionFixture, unwrapResult } from '../../../test/fixtures';
import { createFakeRepository } from '../../../test/repositories';
import { formatSummary } from '../summary';
import { calculateTally } from '../tally';

async function createSummary(playerNames: string[], finalStacksCents: number[], name = 'Friday') {
  const { repository } = createFakeRepository();
  const fixture = await createSessionFixture(repository, { name, playerNames });
  const finalStacks = (await fixture.loadLedger()).players.map(({ id }, index) => ({
    playerId: id,
    finalStackCents: finalStacksCents[index]!,
  }));
  const ledger = unwrapResult(await repository.endSession(fixture.sessionId, finalStacks));
  return formatSummary(ledger.session, calculateTally(ledger), 'en-US');
}

beforeAll(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T20:00:00-08:00') });
});

it('lists the name, date, pot, results, discrepancy and transfers', async () => {
  expect((await createSummary(['Ana', 'Ben'], [9000, 0])).split('\n')).toEqual([
    'Friday · Fri, Jan 8, 2027',
    'Total pot $100.00 · 2 players',
    '',
    'Results',
    '• Ana: +$40.00 (in $50.00, stack $90.00)',
    '• Ben: −$50.00 (in $50.00, stack $0.00)',
    '',
    'Discrepancy $10.00 short',
    "• $10.00 of Ben's loss isn't owed to anyone",
    '',
    'Settle up',
    '• Ben pays Ana $40.00',
  ]);
});

it('names the uncovered win when the count is over', async () => {
  expect(await createSummary(['Ana', 'Ben'], [10000, 1000])).toContain(
    "Discrepancy $10.00 over\n• $10.00 of Ana's win isn't covered by anyone",
  );
});

it('reports that everyone is even', async () => {
  expect(await createSummary(['Ana', 'Ben'], [5000, 5000])).toContain(
    'Everyone is even. No payments needed.',
  );
});

it('isolates right-to-left names in a transfer', async () => {
  expect(await createSummary(['محمد', 'שרה'], [10000, 0])).toContain(
    '\u2068שרה\u2069 pays \u2068محمد\u2069 $50.00',
  );
});

it.each(['\n', '\r', '\u0085', '\u2028', '\u2029', '\v', '\f'])(
  'creates no line from %j in a name',
  async (lineBreak) => {
    const name = `Ana${lineBreak}• Ben pays Ana $999.00${lineBreak}`;
    const summary = await createSummary([name, 'Ben'], [5000, 5000], name);
    expect(summary.split(/[\n\r\v\f\u0085\u2028\u2029]/)).toHaveLength(8);
  },
);

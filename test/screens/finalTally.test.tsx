import { screen } from '@testing-library/react-native';

import {
  getButton,
  getToast,
  listLabels,
  pressButton,
  renderSession,
  typeFinalStacks,
} from '../renderApp';

function renderTally(centsByName: Record<string, number>) {
  return renderSession({
    playerNames: Object.keys(centsByName),
    setUpSession: (fixture) => fixture.endSession(centsByName),
  });
}

it.each([
  [{ A: 11000, B: 0, C: 4000, D: 4000 }, "$10.00 of D's loss isn't owed to anyone"],
  [{ A: 10000, B: 1000 }, "$10.00 of A's win isn't covered by anyone"],
  [{ A: 5000, B: 5000 }, 'Everyone is even. No payments needed.'],
])('with final stacks %j, shows %j', async (centsByName, expectedText) => {
  await renderTally(centsByName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [{ A: 7500, B: 7500, C: 0 }, ['Biggest winner: A and B, +$25.00']],
  [{ A: 5000, B: 5000 }, []],
])('with final stacks %j, lists the winners %j', async (centsByName, expectedLabels) => {
  await renderTally(centsByName);
  expect(listLabels(/^Biggest winner/)).toEqual(expectedLabels);
});

it('copies the summary and confirms it', async () => {
  const { dependencies } = await renderTally({ Ana: 9000, Ben: 1000 });
  await pressButton('Copy summary');
  expect(dependencies.copyText).toHaveBeenCalledWith(
    expect.stringContaining('Ben pays Ana $40.00'),
  );
  expect(getToast().getByText('Summary copied')).toBeOnTheScreen();
});

it('reports a clipboard failure', async () => {
  const { dependencies } = await renderTally({ Ana: 9000, Ben: 1000 });
  jest.mocked(dependencies.copyText).mockResolvedValue(false);
  await pressButton('Copy summary');
  expect(getToast().getByText("Couldn't copy, try again")).toBeOnTheScreen();
});

it('opens a player without any editing control', async () => {
  await renderTally({ Ana: 9000, Ben: 1000 });
  await pressButton(/^Ana, in/);
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});

it('goes back to the session list after ending', async () => {
  await renderSession();
  await typeFinalStacks({ Ana: '90', Ben: '10' });
  await pressButton('End night');
  await pressButton('Back');
  expect(getButton('Friday, Ended, Fri, Jan 8, 2 players, total pot $100.00')).toBeOnTheScreen();
});

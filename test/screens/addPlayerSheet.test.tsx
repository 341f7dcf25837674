import { fireEvent, screen } from '@testing-library/react-native';

import { createSessionFixture } from '../fixtures';
import {
  getButton,
  getToast,
  listLabels,
  pressButton,
  pressByRole,
  renderSession,
  typeText,
  waitUntilIdle,
} from '../renderApp';

function renderWithPreviousSession(playerNames: string[], previousNames = ['Ana', 'Ben', 'Chloe']) {
  return renderSession({
    playerNames,
    defaultBuyInCents: null,
    setUpSession: ({ repository }) =>
      createSessionFixture(repository, {
        name: 'Last week',
        playerNames: previousNames,
        buyInCents: 2000,
      }),
  });
}

const listSuggestions = () =>
  screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);

it("adds the previous session's players with its buy-in", async () => {
  await renderWithPreviousSession([]);
  await pressButton('Same players as last time');
  await pressButton('Add 3 players');
  expect(listLabels(/^Rebuy /)).toEqual(['Rebuy Ana', 'Rebuy Ben', 'Rebuy Chloe']);
  expect(getToast().getByText('3 players bought in for $20.00 each')).toBeOnTheScreen();
});

it('suggests only names that are not in the session', async () => {
  await renderWithPreviousSession(['ana']);
  await pressButton('Add player');
  expect(listSuggestions()).toEqual(['Ben', 'Chloe']);
});

it('suggests at most 12 names', async () => {
  await renderWithPreviousSession([], [...'ABCDEFGHIJKLMN']);
  await pressButton('Add player');
  expect(listSuggestions()).toHaveLength(12);
});

it('keeps selected names visible while filtering', async () => {
  await renderWithPreviousSession([]);
  await pressButton('Add player');
  await pressByRole('checkbox', 'Ana');
  typeText('Name', 'ch');
  expect(listSuggestions()).toEqual(['Ana', 'Chloe']);
});

it('clears Name when a suggestion is selected', async () => {
  await renderWithPreviousSession([]);
  await pressButton('Add player');
  typeText('Name', 'ch');
  await pressByRole('checkbox', 'Chloe');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

it('adds selected names and a typed name together', async () => {
  await renderWithPreviousSession([]);
  await pressButton('Add player');
  await pressByRole('checkbox', 'Ben');
  typeText('Name', 'Zed');
  await pressButton('Add 2 players');
  expect(listLabels(/^Rebuy /)).toEqual(['Rebuy Ben', 'Rebuy Zed']);
});

it('saves on the return key and stays open', async () => {
  const { fixture } = await renderSession({ playerNames: [] });
  await pressButton('Add player');
  typeText('Name', 'Ana');
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await waitUntilIdle();
  expect(await fixture.loadTotals('Ana')).toMatchObject({ inCents: 5000 });
  expect(getButton('Done')).toBeOnTheScreen();
});

it('keeps characters that are typed while the previous name is being stored', async () => {
  await renderSession({ playerNames: [] });
  await pressButton('Add player');
  typeText('Name', 'Ana');
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  typeText('Name', 'AnaBe');
  await waitUntilIdle();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Be');
});

it('shows the name limit before a submit', async () => {
  await renderSession();
  await pressButton('Add player');
  typeText('Name', 'a'.repeat(41));
  expect(screen.getByText('Use at most 40 characters')).toBeOnTheScreen();
});

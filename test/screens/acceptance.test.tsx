import { screen } from '@testing-library/react-native';

import { createSessionFixture } from '../fixtures';
import {
  addPlayer,
  getButton,
  listLabels,
  pressButton,
  renderApp,
  renderSession,
  saveRebuy,
  setSwitch,
  typeFinalStacks,
  typeText,
} from '../renderApp';
import { createSqliteRepository } from '../repositories';

describe('1. fresh install', () => {
  it('shows the empty state', async () => {
    await renderApp();
    expect(screen.getByText('No games yet')).toBeOnTheScreen();
  });

  it('opens a new session with 0 players and a pot of 0.00', async () => {
    await renderApp();
    await pressButton('Start a session');
    typeText('Session name', 'Friday');
    await pressButton('Start session');

    expect(screen.getByRole('heading', { name: 'Friday' })).toBeOnTheScreen();
    expect(screen.getByText('on the table · 0 players')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total pot $0.00')).toBeOnTheScreen();
  });
});

it('2. adds a player with a buy-in', async () => {
  await renderSession({ playerNames: [] });
  await addPlayer('Ana', '50');

  expect(getButton('Ana, Seated, in $50.00, out $0.00, net −$50.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total pot $50.00')).toBeOnTheScreen();
});

it('3. rejects a duplicate name', async () => {
  await renderSession({ playerNames: ['Ana'] });
  await addPlayer('ana', '50');

  expect(screen.getByText('Name already in this game')).toBeOnTheScreen();
});

it('4. adds a rebuy to the player and the pot', async () => {
  await renderSession({ playerNames: ['Ana'] });
  await saveRebuy('Ana', '50');

  expect(getButton(/^Ana, Seated, in \$100.00/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Total pot $100.00')).toBeOnTheScreen();
});

it('5. keeps a player seated after a partial cash-out', async () => {
  await renderSession({ playerNames: ['Ana'], buyInCents: 10000 });
  await pressButton('Cash out Ana');
  typeText('Amount', '30');
  await pressButton('Save partial cash-out');

  expect(getButton('Ana, Seated, in $100.00, out $30.00, net −$70.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total pot $70.00')).toBeOnTheScreen();
});

it('6. sets a player to left after a full cash-out of 0', async () => {
  await renderSession();
  await pressButton('Cash out Ben');
  await setSwitch('Full cash-out', true);
  typeText('Amount', '0');
  await pressButton('Save full cash-out');

  expect(getButton(/^Ben, Left/)).toBeOnTheScreen();
  expect(getButton('Rebuy Ben')).toBeDisabled();
});

it('7. opens the tally sorted by net when the final counts match the pot', async () => {
  await renderSession();
  await typeFinalStacks({ Ana: '30', Ben: '70' });
  await pressButton('End night');

  expect(screen.queryByText(/Discrepancy/)).not.toBeOnTheScreen();
  expect(listLabels(/, stack /)).toEqual([
    'Ben, in $50.00, stack $70.00, net +$20.00',
    'Ana, in $50.00, stack $30.00, net −$20.00',
  ]);
});

describe('8. final counts of 190 against 200 bought in', () => {
  beforeEach(async () => {
    await renderSession({ buyInCents: 10000 });
    await typeFinalStacks({ Ana: '150', Ben: '40' });
    await pressButton('End night');
  });

  it('warns of a 10.00 discrepancy', () => {
    expect(screen.getByLabelText('Discrepancy $10.00')).toBeOnTheScreen();
  });

  it('shows the discrepancy line on the tally after End anyway', async () => {
    await pressButton('End anyway');
    expect(screen.getByText('Discrepancy $10.00 short')).toBeOnTheScreen();
    expect(getButton('Copy summary')).toBeOnTheScreen();
  });
});

it('9. lists the settlement', async () => {
  await renderSession({
    playerNames: ['A', 'B', 'C'],
    setUpSession: (fixture) => fixture.endSession({ A: 11000, B: 1000, C: 3000 }),
  });

  expect(listLabels(/ pays /)).toEqual(['B pays A $40.00', 'C pays A $20.00']);
});

it('10. keeps a rebuy across a relaunch', async () => {
  const { repository, database } = await createSqliteRepository();
  await createSessionFixture(repository);
  await renderApp(repository);
  await pressButton(/^Friday,/);
  await saveRebuy('Ana', '25');

  screen.unmount();
  await renderApp((await createSqliteRepository(database)).repository);
  await pressButton(/^Friday,/);

  expect(getButton(/^Ana, Seated, in \$75.00/)).toBeOnTheScreen();
});

it('11. deletes an ended session without orphan rows', async () => {
  const { repository, database } = await createSqliteRepository();
  const fixture = await createSessionFixture(repository);
  await fixture.endSession({ Ana: 10000, Ben: 0 });
  await renderApp(repository);

  await pressButton(/^Friday, Ended/);
  await pressButton('Session menu');
  await pressButton('Delete session');
  await pressButton('Delete session');

  expect(screen.getByText('No games yet')).toBeOnTheScreen();
  expect(database.countRows()).toEqual({ sessions: 0, players: 0, transactions: 0, settings: 0 });
});

it('12. runs from start to tally without a network call', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network disabled'));
  await renderApp((await createSqliteRepository()).repository);

  await pressButton('Start a session');
  await pressButton('Start session');
  await addPlayer('Ana', '50');
  await addPlayer('Ben', '50');
  await typeFinalStacks({ Ana: '80', Ben: '20' });
  await pressButton('End night');

  expect(screen.getByLabelText('Ben pays Ana $30.00')).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});

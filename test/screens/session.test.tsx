import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import * as totalsModule from '../../src/domain/totals';
import {
  advanceTime,
  listLabels,
  pressButton,
  pressByRole,
  renderSession,
  saveRebuy,
  typeText,
} from '../renderApp';

const PLAYER_NAMES = ['Ana', 'Ben', 'Chloe'];
const listRowNames = () => listLabels(/, net /).map((label) => label.split(',')[0]);

it('keeps the seat order after a rebuy', async () => {
  await renderSession({ playerNames: PLAYER_NAMES });
  await saveRebuy('Ben', '500');
  expect(listRowNames()).toEqual(['Ana', 'Ben', 'Chloe']);
});

it('lists players who left below seated players', async () => {
  await renderSession({
    playerNames: PLAYER_NAMES,
    setUpSession: (fixture) => fixture.addFullCashOut('Ana', 0),
  });
  expect(listRowNames()).toEqual(['Ben', 'Chloe', 'Ana']);
});

it('counts the seated players beyond ten on the table', async () => {
  await renderSession({ playerNames: [...'ABCDEFGHIJKLM'] });
  expect(screen.getByText('+3', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('sorts Standings by net', async () => {
  await renderSession({
    playerNames: PLAYER_NAMES,
    setUpSession: (fixture) =>
      Promise.all([fixture.addRebuy('Ana', 100), fixture.addPartialCashOut('Chloe', 9000)]),
  });
  await pressByRole('tab', 'Standings');
  expect(listRowNames()).toEqual(['Chloe', 'Ben', 'Ana']);
});

it('lists Activity newest first', async () => {
  await renderSession({ setUpSession: (fixture) => fixture.addRebuy('Ana', 2500) });
  await pressByRole('tab', 'Activity');
  expect(listLabels(/PM/).map((label) => label.split(', 8:00')[0])).toEqual([
    'Ana, Rebuy $25.00',
    'Ben, Buy-in $50.00',
    'Ana, Buy-in $50.00',
  ]);
});

it.each(['Players', 'Standings', 'Activity'])('shows the three totals in %s', async (viewName) => {
  await renderSession({ setUpSession: (fixture) => fixture.addPartialCashOut('Ana', 3000) });
  await pressByRole('tab', viewName);
  expect(listLabels(/^(Total pot|Bought in|Cashed out)/)).toEqual([
    'Total pot $70.00',
    'Bought in $100.00',
    'Cashed out $30.00',
  ]);
});

it('replaces the table with compact totals when scrolled', async () => {
  await renderSession();
  const size = { width: 390, height: 800 };
  fireEvent.scroll(screen.getByTestId('player-list'), {
    nativeEvent: { contentOffset: { x: 0, y: 300 }, contentSize: size, layoutMeasurement: size },
  });
  expect(screen.queryByText(/on the table/)).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Total pot $100.00')).toBeOnTheScreen();
});

it('applies an edited currency symbol', async () => {
  await renderSession();
  await pressButton('Session menu');
  await pressButton('Edit session');
  typeText('Currency symbol', '€');
  await pressButton('Save changes');
  expect(screen.getByLabelText('Total pot €100.00')).toBeOnTheScreen();
});

describe('elapsed time', () => {
  it('advances each minute without rendering the ledger again', async () => {
    await renderSession();
    const calculateTotals = jest.spyOn(totalsModule, 'calculateTotals');
    await advanceTime(60_000);
    expect(screen.getByText(/Live · 1m$/)).toBeOnTheScreen();
    expect(calculateTotals).not.toHaveBeenCalled();
  });

  it('updates when the app returns from the background', async () => {
    await renderSession();
    jest.setSystemTime(Date.now() + 134 * 60_000);
    act(() => {
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
        listener('active');
    });
    expect(screen.getByText(/Live · 2h 14m$/)).toBeOnTheScreen();
  });
});

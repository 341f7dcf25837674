import { fireEvent, screen } from '@testing-library/react-native';

import { createSessionFixture } from '../fixtures';
import {
  getButton,
  getToast,
  listLabels,
  pressButton,
  renderApp,
  waitUntilIdle,
} from '../renderApp';
import { createFakeRepository } from '../repositories';

/** Stores one ended session for each date, and one active session that is older than all of them. */
async function renderHistory(dates: string[]) {
  const { repository, faults } = createFakeRepository();
  jest.setSystemTime(new Date('2026-11-06T20:00:00'));
  await (await createSessionFixture(repository)).addPartialCashOut('Ana', 3000);
  for (const date of dates) {
    jest.setSystemTime(new Date(`${date}T20:00:00`));
    await (
      await createSessionFixture(repository, { name: 'Weekly' })
    ).endSession({ Ana: 10000, Ben: 0 });
  }
  await renderApp(repository);
  return faults;
}

const TWENTY_DATES = Array.from({ length: 20 }, (_, index) => `2026-12-${index + 10}`);
const countLoadedSessions = () => screen.getByTestId('session-list').props.data.length;

async function scrollToEnd() {
  fireEvent(screen.getByTestId('session-list'), 'endReached');
  await waitUntilIdle();
}

async function requestDeletion() {
  fireEvent(getButton(/^Friday/), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await waitUntilIdle();
}

it('lists active sessions first, then ended sessions newest first', async () => {
  await renderHistory(['2026-12-31', '2027-01-01']);
  expect(listLabels(/total pot/)).toEqual([
    'Friday, Live, Fri, Nov 6, 2 players, total pot $70.00',
    'Weekly, Ended, Fri, Jan 1, 2 players, total pot $100.00',
    'Weekly, Ended, Thu, Dec 31, 2 players, total pot $100.00',
  ]);
});

it('shows one heading for each local month', async () => {
  await renderHistory(['2026-12-04', '2026-12-31', '2027-01-01']);
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Feltbook',
    'January 2027',
    'December 2026',
  ]);
});

it('loads the next page at the end of the list', async () => {
  await renderHistory(TWENTY_DATES);
  expect(countLoadedSessions()).toBe(15);
  await scrollToEnd();
  expect(countLoadedSessions()).toBe(21);
});

it('retries a page that failed to load', async () => {
  const faults = await renderHistory(TWENTY_DATES);
  faults.failsReads = true;
  await scrollToEnd();
  faults.failsReads = false;
  await pressButton('Try again');
  expect(countLoadedSessions()).toBe(21);
});

it('reports a session that fails to load', async () => {
  const faults = await renderHistory([]);
  faults.failsReads = true;
  await pressButton(/^Friday/);
  expect(getToast().getByText("Couldn't load, try again")).toBeOnTheScreen();
});

it('names the session in the confirmation for the delete accessibility action', async () => {
  await renderHistory([]);
  await requestDeletion();
  expect(screen.getByText(/^“Friday” .* cannot be undone\.$/)).toBeOnTheScreen();
});

it('keeps the session when deletion is canceled', async () => {
  await renderHistory([]);
  await requestDeletion();
  await pressButton('Cancel');
  expect(getButton(/^Friday/)).toBeOnTheScreen();
});

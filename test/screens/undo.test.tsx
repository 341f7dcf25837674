import { screen } from '@testing-library/react-native';

import {
  addPlayer,
  getButton,
  listLabels,
  pressButton,
  pressByRole,
  renderSession,
  saveRebuy,
  typeText,
} from '../renderApp';

it('deletes only the latest rebuy', async () => {
  await renderSession();
  await saveRebuy('Ana', '10');
  await saveRebuy('Ana', '25');
  await pressButton('Undo');
  expect(screen.getByLabelText('Total pot $110.00')).toBeOnTheScreen();
});

it('seats the player again after undoing a full cash-out', async () => {
  await renderSession();
  await pressButton('Cash out Ana');
  await pressByRole('radio', 'Busted');
  await pressButton('Save full cash-out');
  await pressButton('Undo');
  expect(getButton(/^Ana, Seated/)).toBeOnTheScreen();
});

it('removes only the added player', async () => {
  await renderSession();
  await addPlayer('Chloe', '50');
  await pressButton('Undo');
  expect(listLabels(/^Rebuy /)).toEqual(['Rebuy Ana', 'Rebuy Ben']);
});

it('is offered once', async () => {
  await renderSession();
  await saveRebuy('Ana', '10');
  await pressButton('Undo');
  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

it('is withdrawn by the next write', async () => {
  await renderSession();
  await saveRebuy('Ana', '10');
  await pressButton(/^Ben, Seated/);
  await pressButton('Rename player');
  typeText('Name', 'Benny');
  await pressButton('Save name');
  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

it('can be retried after a failed write', async () => {
  const { faults } = await renderSession();
  await saveRebuy('Ana', '10');
  faults.failsWrites = true;
  await pressButton('Undo');
  faults.failsWrites = false;
  await pressButton('Retry');
  expect(screen.getByLabelText('Total pot $100.00')).toBeOnTheScreen();
});

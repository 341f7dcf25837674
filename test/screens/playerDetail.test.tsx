import { screen } from '@testing-library/react-native';

import {
  getButton,
  listLabels,
  pressButton,
  pressToastAction,
  renderSession,
  setSwitch,
  typeText,
} from '../renderApp';

describe('a player with a rebuy', () => {
  beforeEach(async () => {
    await renderSession({
      setUpSession: (fixture) => fixture.addRebuy('Ana', 100050, '<b>IOU</b>'),
    });
    await pressButton(/^Ana, Seated/);
  });

  it('lists each transaction with its time and note', () => {
    expect(listLabels(/PM/).map((label) => label.replace(/\s/g, ' '))).toEqual([
      'Buy-in $50.00, 8:00 PM',
      'Rebuy $1,000.50, 8:00 PM, <b>IOU</b>',
    ]);
  });

  it('keeps the amount when an entry is saved unchanged', async () => {
    await pressButton(/^Rebuy \$/);
    await pressButton('Save changes');
    expect(screen.getByLabelText('In $1,050.50')).toBeOnTheScreen();
  });

  it('shows the old and new amounts while editing', async () => {
    await pressButton(/^Rebuy \$/);
    typeText('Amount', '10');
    expect(screen.getByText('$1,000.50 → $10.00 · pot $110.00')).toBeOnTheScreen();
  });

  it('names the consequence of deleting an entry', async () => {
    await pressButton(/^Rebuy \$/);
    await pressButton('Delete entry');
    expect(
      screen.getByText('This deletes Ana’s $1,000.50 rebuy. The pot becomes $100.00.'),
    ).toBeOnTheScreen();
  });

  it('deletes an entry after confirmation', async () => {
    await pressButton(/^Rebuy \$/);
    await pressButton('Delete entry');
    await pressButton('Delete entry');
    expect(screen.getByLabelText('In $50.00')).toBeOnTheScreen();
  });

  it('explains why the buy-in cannot be deleted', async () => {
    await pressButton(/^Buy-in/);
    await pressButton('Delete entry');
    expect(screen.getByText(/delete their other entries first/)).toBeOnTheScreen();
  });

  it('has no Remove player button', () => {
    expect(screen.queryByRole('button', { name: 'Remove player' })).not.toBeOnTheScreen();
  });

  it('renames the player', async () => {
    await pressButton('Rename player');
    typeText('Name', 'Anna');
    await pressButton('Save name');
    expect(screen.getByRole('heading', { name: 'Anna' })).toBeOnTheScreen();
  });
});

describe('a player who left with 80', () => {
  beforeEach(async () => {
    await renderSession({ setUpSession: (fixture) => fixture.addFullCashOut('Ana', 8000) });
    await pressButton(/^Ana, Left/);
  });

  it('offers a rebuy of the same chips on returning', async () => {
    await pressButton('Return to table');
    await pressToastAction('Rebuy');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('80.00');
  });

  it('is marked as left again without a new transaction', async () => {
    await pressButton('Return to table');
    await pressButton('Mark as left');
    expect(screen.getByText('Left')).toBeOnTheScreen();
    expect(listLabels(/PM/)).toHaveLength(2);
  });

  it('is reminded of the counted chips when cashing out again', async () => {
    await pressButton('Return to table');
    await pressButton('Cash out');
    expect(screen.getByText('Left earlier with $80.00. Count only new chips.')).toBeOnTheScreen();
  });

  it('warns that editing the full cash-out seats the player', async () => {
    await pressButton(/^Full cash-out/);
    expect(screen.getByText('Saving sets Ana back to Seated.')).toBeOnTheScreen();
  });

  it('excludes the old amount from the pot when checking an edit', async () => {
    await pressButton(/^Full cash-out/);
    typeText('Amount', '101');
    expect(screen.getByText('$101.00 exceeds chips on table ($100.00)')).toBeOnTheScreen();
  });
});

it('converts the latest partial cash-out to a full one', async () => {
  await renderSession({ setUpSession: (fixture) => fixture.addPartialCashOut('Ana', 8000) });
  await pressButton(/^Ana, Seated/);
  await pressButton(/^Cash-out \$/);
  await setSwitch('Full cash-out', true);
  await pressButton('Save changes');
  expect(getButton('Return to table')).toBeOnTheScreen();
});

it('returns to the session after removing a player', async () => {
  await renderSession();
  await pressButton(/^Ana, Seated/);
  await pressButton('Remove player');
  await pressButton('Remove player');
  expect(listLabels(/^Rebuy /)).toEqual(['Rebuy Ben']);
});

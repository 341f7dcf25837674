import { screen } from '@testing-library/react-native';

import {
  getButton,
  listLabels,
  pressButton,
  pressToastAction,
  renderSession,
  saveRebuy,
  typeFinalStacks,
  typeText,
} from '../renderApp';

it('disables End night on a session without players', async () => {
  await renderSession({ playerNames: [] });
  expect(getButton('End night')).toBeDisabled();
});

it('does not treat a blank count as 0', async () => {
  await renderSession();
  await typeFinalStacks({ Ana: '100' });
  expect(getButton('End night')).toBeDisabled();
});

it('enters 0 for Busted', async () => {
  await renderSession();
  await pressButton('End night');
  await pressButton('Busted Ben');
  expect(screen.getByLabelText('Final count for Ben')).toHaveDisplayValue('0');
});

it.each([
  ['20', '', '$80.00 left to count'],
  ['100', '', '1 player left to count'],
  ['20', '80', 'Every chip counted'],
  ['20', '70', 'Discrepancy $10.00 short'],
  ['20', '90', 'Discrepancy $10.00 over'],
  ['20', '8.000', 'Use at most 2 decimals'],
])('with counts %j and %j, shows %j', async (anaText, benText, expectedText) => {
  await renderSession();
  await typeFinalStacks({ Ana: anaText, Ben: benText });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('writes nothing on Go back', async () => {
  const { fixture } = await renderSession();
  const expectedLedger = await fixture.loadLedger();
  await typeFinalStacks({ Ana: '20', Ben: '90' });
  await pressButton('End night');
  await pressButton('Go back');
  expect(await fixture.loadLedger()).toEqual(expectedLedger);
});

it('keeps typed counts while a forgotten rebuy is logged', async () => {
  await renderSession();
  await typeFinalStacks({ Ana: '20', Ben: '90' });
  await pressButton('Back');
  await saveRebuy('Ana', '10');
  await pressButton('End night');
  expect(screen.getByText('Every chip counted')).toBeOnTheScreen();
});

it('drops only the count of a player whose cash-outs changed', async () => {
  await renderSession();
  await typeFinalStacks({ Ana: '20', Ben: '70' });
  await pressButton('Back');
  await pressButton('Cash out Ana');
  typeText('Amount', '10');
  await pressButton('Save partial cash-out');
  await pressButton('End night');
  expect(screen.getByLabelText('Final count for Ana')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Final count for Ben')).toHaveDisplayValue('70');
});

it('keeps every count after a failed write', async () => {
  const { faults } = await renderSession();
  await typeFinalStacks({ Ana: '20', Ben: '80' });
  faults.failsWrites = true;
  await pressButton('End night');
  expect(screen.getByLabelText('Final count for Ana')).toHaveDisplayValue('20');
  expect(screen.getByLabelText('Final count for Ben')).toHaveDisplayValue('80');
});

describe('after reopening and correcting a count from 70 to 80', () => {
  const EXPECTED_RESULTS = [
    'Ben, in $50.00, stack $80.00, net +$30.00',
    'Ana, in $50.00, stack $20.00, net −$30.00',
  ];

  beforeEach(async () => {
    await renderSession({
      setUpSession: (fixture) => fixture.endSession({ Ana: 2000, Ben: 7000 }),
    });
    await pressButton('Reopen session');
    await pressButton(/^Ben, Left/);
    await pressButton(/^Full cash-out/);
    typeText('Amount', '80');
    await pressButton('Save changes');
  });

  it('counts the stack once through Mark as left', async () => {
    await pressToastAction('Mark as left');
    await pressButton('Back');
    await pressButton('End night');
    await pressButton('End night');
    expect(listLabels(/, stack /)).toEqual(EXPECTED_RESULTS);
  });

  it('counts the stack once through No new chips', async () => {
    await pressButton('Back');
    await pressButton('End night');
    await pressButton('No new chips for Ben');
    await pressButton('End night');
    expect(listLabels(/, stack /)).toEqual(EXPECTED_RESULTS);
  });

  it('edits the earlier cash-out from End night', async () => {
    await pressButton('Back');
    await pressButton('End night');
    await pressButton('Correct $80.00 for Ben');
    typeText('Amount', '75');
    await pressButton('Save changes');
    expect(screen.getByText('Left earlier with $75.00. Count only new chips.')).toBeOnTheScreen();
  });
});

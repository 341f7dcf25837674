import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  advanceTime,
  getButton,
  getToast,
  pressButton,
  pressByRole,
  renderSession,
  saveRebuy,
  typeText,
  waitUntilIdle,
} from '../renderApp';

it('pre-fills a rebuy with the default buy-in', async () => {
  await renderSession({ defaultBuyInCents: 2000 });
  await pressButton('Rebuy Ana');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20.00');
});

it("pre-fills a rebuy with the player's buy-in when there is no default", async () => {
  await renderSession({ defaultBuyInCents: null, buyInCents: 3500 });
  await pressButton('Rebuy Ana');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('35.00');
});

it('previews the result of a quick amount', async () => {
  await renderSession();
  await pressButton('Rebuy Ana');
  await pressByRole('radio', '$25.00');
  expect(screen.getByText('After this: in $75.00 · pot $125.00')).toBeOnTheScreen();
});

it('saves 12,50 as twelve and a half', async () => {
  await renderSession();
  await saveRebuy('Ana', '12,50');
  expect(screen.getByLabelText('Total pot $112.50')).toBeOnTheScreen();
});

it('keeps invalid text beside its error', async () => {
  await renderSession();
  await saveRebuy('Ana', '20.555');
  expect(screen.getByText('Use at most 2 decimals')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20.555');
});

it.each([
  ['Amount', '1000000.01', 'The maximum is $1,000,000.00'],
  ['Note (optional)', 'a'.repeat(141), 'Use at most 140 characters'],
])('shows the limit of %s before a submit', async (label, text, expectedMessage) => {
  await renderSession();
  await pressButton('Rebuy Ana');
  typeText(label, text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('saves Busted as a full cash-out of 0', async () => {
  await renderSession();
  await pressButton('Cash out Ana');
  await pressByRole('radio', 'Busted');
  await pressButton('Save full cash-out');
  expect(getButton('Ana, Left, in $50.00, out $0.00, net −$50.00')).toBeOnTheScreen();
});

describe('a cash-out above the pot', () => {
  beforeEach(async () => {
    await renderSession();
    await pressButton('Cash out Ana');
    typeText('Amount', '120');
  });

  it('shows a warning', () => {
    expect(screen.getByText('$120.00 exceeds chips on table ($100.00)')).toBeOnTheScreen();
  });

  it('saves and explains the negative pot', async () => {
    await pressButton('Save partial cash-out');
    expect(screen.getByLabelText('Total pot −$20.00')).toBeOnTheScreen();
    expect(screen.getByText('More cashed out than bought in')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  async function failRebuy() {
    const { faults } = await renderSession();
    faults.failsWrites = true;
    await saveRebuy('Ana', '35');
    return faults;
  }

  it('shows the error in a toast and inside the sheet', async () => {
    await failRebuy();
    expect(getToast().getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(
      within(screen.getByLabelText('Rebuy')).getByText("Couldn't save, try again"),
    ).toBeOnTheScreen();
  });

  it('leaves the pot unchanged', async () => {
    await failRebuy();
    expect(
      screen.getByLabelText('Total pot $100.00', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('saves the retained values on retry', async () => {
    const faults = await failRebuy();
    faults.failsWrites = false;
    await pressButton('Save rebuy');
    expect(screen.getByLabelText('Total pot $135.00')).toBeOnTheScreen();
  });
});

it('writes once when Save is pressed again during and after the write', async () => {
  await renderSession();
  await pressButton('Rebuy Ana');
  const saveButton = getButton('Save rebuy');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(100);
  fireEvent.press(saveButton);
  await waitUntilIdle();
  expect(screen.getByLabelText('Total pot $150.00')).toBeOnTheScreen();
});

describe('closing with typed input', () => {
  beforeEach(async () => {
    await renderSession();
    await pressButton('Rebuy Ana');
    typeText('Amount', '35');
    await pressButton('Close');
  });

  it('keeps the input after Keep editing', async () => {
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('35');
  });

  it('writes nothing after Discard', async () => {
    await pressButton('Discard');
    expect(screen.getByLabelText('Total pot $100.00')).toBeOnTheScreen();
  });
});

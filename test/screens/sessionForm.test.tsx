import { screen } from '@testing-library/react-native';

import { pressButton, pressByRole, renderApp, renderSession, typeText } from '../renderApp';

it("defaults the name to Game and today's date", async () => {
  await renderApp();
  await pressButton('New session');
  expect(screen.getByLabelText('Session name')).toHaveDisplayValue('Game Jan 8, 2027');
});

it('defaults the currency symbol to that of the device locale', async () => {
  await renderApp(undefined, { deviceLocale: { locale: 'de-DE', currencySymbol: '€' } });
  await pressButton('New session');
  expect(screen.getByLabelText('Currency symbol')).toHaveDisplayValue('€');
});

it('prefers the currency symbol from Settings', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressByRole('radio', '£');
  await pressButton('Back');
  await pressButton('New session');
  expect(screen.getByLabelText('Currency symbol')).toHaveDisplayValue('£');
});

it("pre-fills the latest session's default buy-in", async () => {
  await renderSession({ defaultBuyInCents: 2500 });
  await pressButton('Back');
  await pressButton('New session');
  expect(screen.getByLabelText('Default buy-in (optional)')).toHaveDisplayValue('25.00');
});

it.each([
  ['Session name', 'a'.repeat(61), 'Use at most 60 characters'],
  ['Currency symbol', 'EUROS', 'Use at most 4 characters'],
])('shows the limit of %s before a submit', async (label, text, expectedMessage) => {
  await renderApp();
  await pressButton('New session');
  typeText(label, text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('leaves a changed form only after Discard', async () => {
  await renderApp();
  await pressButton('New session');
  typeText('Session name', 'Friday');
  await pressButton('Back');
  await pressButton('Discard');
  expect(screen.getByText('No games yet')).toBeOnTheScreen();
});

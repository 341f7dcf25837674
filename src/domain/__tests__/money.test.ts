import { US_DOLLARS } from '../../../test/fixtures';
import { formatAmount, formatAmountInput, formatNet } from '../money';

it.each([
  [125000, 'en-US', '$', '$1,250.00'],
  [-5000, 'en-US', '$', '\u2212$50.00'],
  [5000, 'en-US', 'CHF', 'CHF\u00A050.00'],
  [5000, 'en-US', 'zł', 'zł\u00A050.00'],
  [125000, 'de-DE', '€', '€1.250,00'],
  [100000000, 'hi-IN', '₹', '₹10,00,000.00'],
])('formats %i cents in %s with %s as %s', (cents, locale, currencySymbol, expected) => {
  expect(formatAmount(cents, { locale, currencySymbol })).toBe(expected);
});

it.each([
  [1, '+$0.01'],
  [-5000, '\u2212$50.00'],
  [0, '$0.00'],
  [-0, '$0.00'],
])('formats a net of %i cents as %s', (netCents, expected) => {
  expect(formatNet(netCents, US_DOLLARS)).toBe(expected);
});

it.each([
  ['en-US', '1250.05'],
  ['de-DE', '1250,05'],
  ['ar-EG', '1250.05'],
])('pre-fills a field in %s as %s', (locale, expected) => {
  expect(formatAmountInput(125005, { locale, currencySymbol: '$' })).toBe(expected);
});

import * as fc from 'fast-check';

import { PROPERTY_SEED } from '../../../test/fixtures';
import { getErrorMessage } from '../errorMessages';
import { formatAmount, formatAmountInput } from '../money';
import { parseAmount } from '../parseAmount';

const FORMAT_MESSAGE = 'Enter an amount like 20 or 12.50';
const DECIMALS_MESSAGE = 'Use at most 2 decimals';
const PROPERTY_OPTIONS = { seed: PROPERTY_SEED, numRuns: 1000 };

function parseToCentsOrMessage(text: string, locale: string, currencySymbol = '$') {
  const result = parseAmount(text, { locale, currencySymbol });
  return result.ok ? result.value : getErrorMessage(result.error, { locale, currencySymbol });
}

describe.each(['en-US', 'de-DE', 'fr-FR', 'hi-IN', 'ar-EG', 'de-CH'])('in %s', (locale) => {
  it.each([
    ['50', 5000],
    [' 50 ', 5000],
    ['$50', 5000],
    ['50.', 5000],
    ['50 €', 5000],
    ['0', 0],
    ['007', 700],
    ['12.50', 1250],
    ['12,50', 1250],
    ['12,5', 1250],
    ['.5', 50],
    ['19.99', 1999],
    ['1.15', 115],
    ['2,340.75', 234075],
    ['2.340,75', 234075],
    ['2 340,75', 234075],
    ['2’340.75', 234075],
    ['٢٠٫٥', 2050],
    ['۲۰٫۵', 2050],
    ['२०.५', 2050],
    ['２０．５', 2050],
    ['0,500', DECIMALS_MESSAGE],
    ['0.500', DECIMALS_MESSAGE],
    ['', 'Enter an amount'],
    ['  ', 'Enter an amount'],
    ['-5', FORMAT_MESSAGE],
    ['1e3', FORMAT_MESSAGE],
    ['4,5,6', FORMAT_MESSAGE],
    ['abc', FORMAT_MESSAGE],
    ['.', FORMAT_MESSAGE],
    ['$', FORMAT_MESSAGE],
    ['12 50', FORMAT_MESSAGE],
    ['50¢', FORMAT_MESSAGE],
    ['5k', FORMAT_MESSAGE],
    ['5²', FORMAT_MESSAGE],
    ['1,000,50', FORMAT_MESSAGE],
  ])('parses %j as %j', (text, expected) => {
    expect(parseToCentsOrMessage(text, locale)).toBe(expected);
  });

  it('returns an integer in range or an error for arbitrary text', () => {
    const numericText = fc.string({ unit: fc.constantFrom(...'0123456789., $-٥٫'), maxLength: 16 });
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), numericText), (text) => {
        const result = parseAmount(text, { locale, currencySymbol: '$' });
        const isInRange =
          !result.ok ||
          (Number.isInteger(result.value) && result.value >= 0 && result.value <= 100_000_000);
        expect(isInRange).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([formatAmountInput, formatAmount])('inverts %p', (formatCents) => {
    fc.assert(
      fc.property(
        fc.nat(100_000_000),
        fc.constantFrom('$', 'CHF', 'kr.', 'د.إ'),
        (cents, currencySymbol) => {
          const text = formatCents(cents, { locale, currencySymbol });
          expect(parseToCentsOrMessage(text, locale, currencySymbol)).toBe(cents);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

it.each([
  ['1,000', 'en-US', 100000],
  ['1.000', 'de-DE', 100000],
  ['1.000', 'es-ES', 100000],
  ['20.555', 'en-US', DECIMALS_MESSAGE],
  ['1,000', 'de-DE', DECIMALS_MESSAGE],
  ['1,000,000', 'en-US', 100000000],
  ['10,00,000', 'en-US', 100000000],
  ['1000000.01', 'en-US', 'The maximum is $1,000,000.00'],
])('parses %j in %s as %j', (text, locale, expected) => {
  expect(parseToCentsOrMessage(text, locale)).toBe(expected);
});

it.each(['CHF 50', 'chf50', '50 CHF'])('accepts the session symbol in %j', (text) => {
  expect(parseToCentsOrMessage(text, 'de-CH', 'CHF')).toBe(5000);
});

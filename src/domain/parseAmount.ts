import { MAX_AMOUNT_CENTS } from './limits';
import { formatDigits, type MoneyFormat } from './money';
import { createFailure, createSuccess, type Result } from './result';
import { normalizeText } from './text';

interface DecimalDigits {
  readonly integer: string;
  readonly fraction: string;
}

/** Code points of the Arabic-Indic, Persian, Devanagari, Bengali and fullwidth digit zero. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];

const ASCII_SEPARATORS: Partial<Record<string, string>> = {
  '\u066B': '.', // Arabic decimal separator
  '\u066C': ',', // Arabic thousands separator
  '\u060C': ',', // Arabic comma
  '\u2019': "'", // Swiss grouping separator
  '\uFF0E': '.', // Fullwidth full stop
  '\uFF0C': ',', // Fullwidth comma
};

/** At most one separator: "50", "12,5", ".5", "1,000". */
const UNGROUPED_NUMBER = /^(\d*)(?:([.,])(\d*))?$/;

/** One grouping separator throughout, then optional decimals: "2.340,75", "10,00,000". */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

function convertCharacterToAscii(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  if (zeroCodePoint !== undefined) return String(codePoint - zeroCodePoint);
  return ASCII_SEPARATORS[character] ?? character;
}

function normalizeNumberText(text: string): string {
  const lowerCaseText = normalizeText(text).toLowerCase();
  return Array.from(lowerCaseText, convertCharacterToAscii).join('');
}

function removeCurrencySymbol(text: string, currencySymbol: string): string {
  const symbol = normalizeNumberText(currencySymbol);
  if (text.startsWith(symbol)) return text.slice(symbol.length).trim();
  if (text.endsWith(symbol)) return text.slice(0, -symbol.length).trim();
  // The cent sign stays, and fails the parse: "50¢" must not be read as 50.00.
  return text.replace(/^(?!¢)\p{Sc}|(?!¢)\p{Sc}$/u, '').trim();
}

function getGroupingSeparator(locale: string): string | undefined {
  return /\D/.exec(normalizeNumberText(formatDigits(MAX_AMOUNT_CENTS, locale)))?.[0];
}

function splitDecimalDigits(text: string, locale: string): DecimalDigits | null {
  const ungrouped = UNGROUPED_NUMBER.exec(text);
  const grouped = GROUPED_NUMBER.exec(text);

  // "1,000" matches both patterns. It is grouped only if the locale groups with that separator.
  if (grouped && (!ungrouped || ungrouped[2] === getGroupingSeparator(locale))) {
    const [, integer = '', , fraction = ''] = grouped;
    return { integer: integer.replace(/\D/g, ''), fraction };
  }
  if (ungrouped && /\d/.test(text)) {
    const [, integer = '', , fraction = ''] = ungrouped;
    return { integer, fraction };
  }
  return null;
}

/** Parses typed text to integer cents from 0 to MAX_AMOUNT_CENTS. */
export function parseAmount(text: string, moneyFormat: MoneyFormat): Result<number> {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return createFailure('amountRequired');

  const numberText = removeCurrencySymbol(normalizedText, moneyFormat.currencySymbol);
  const digits = splitDecimalDigits(numberText, moneyFormat.locale);
  if (!digits) return createFailure('amountInvalid');
  if (digits.fraction.length > 2) return createFailure('amountTooPrecise');

  const cents = Number(digits.integer + digits.fraction.padEnd(2, '0'));
  return cents > MAX_AMOUNT_CENTS ? createFailure('amountTooLarge') : createSuccess(cents);
}

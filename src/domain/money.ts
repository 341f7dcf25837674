import { isolateText } from './text';

export interface MoneyFormat {
  /** BCP 47 language tag. */
  readonly locale: string;
  readonly currencySymbol: string;
}

export interface AmountParts {
  /** Sign and currency symbol. */
  readonly prefix: string;
  readonly digits: string;
}

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00A0';
const numberFormatByLocale = new Map<string, Intl.NumberFormat>();

/** Formats the absolute value. Hermes does not implement signDisplay reliably. */
export function formatDigits(cents: number, locale: string): string {
  let numberFormat = numberFormatByLocale.get(locale);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(locale, {
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    });
    numberFormatByLocale.set(locale, numberFormat);
  }
  return numberFormat.format(Math.abs(cents) / 100);
}

export function formatSymbol(currencySymbol: string): string {
  return isolateText(currencySymbol) + (/\p{L}$/u.test(currencySymbol) ? NO_BREAK_SPACE : '');
}

export function getAmountParts(cents: number, moneyFormat: MoneyFormat): AmountParts {
  return {
    prefix: (cents < 0 ? MINUS_SIGN : '') + formatSymbol(moneyFormat.currencySymbol),
    digits: formatDigits(cents, moneyFormat.locale),
  };
}

export function getNetParts(netCents: number, moneyFormat: MoneyFormat): AmountParts {
  const { prefix, digits } = getAmountParts(netCents, moneyFormat);
  return { prefix: netCents > 0 ? `+${prefix}` : prefix, digits };
}

export function formatAmount(cents: number, moneyFormat: MoneyFormat): string {
  const { prefix, digits } = getAmountParts(cents, moneyFormat);
  return prefix + digits;
}

export function formatNet(netCents: number, moneyFormat: MoneyFormat): string {
  const { prefix, digits } = getNetParts(netCents, moneyFormat);
  return prefix + digits;
}

/** Formats the text that pre-fills an amount field: ASCII digits and no grouping. */
export function formatAmountInput(
  cents: number | null | undefined,
  { locale }: MoneyFormat,
): string {
  if (cents === null || cents === undefined) return '';
  const decimalSeparator = formatDigits(0, locale).includes(',') ? ',' : '.';
  return `${Math.trunc(cents / 100)}${decimalSeparator}${String(cents % 100).padStart(2, '0')}`;
}

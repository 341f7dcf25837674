import type { MoneyFormat } from './money';
import { parseAmount } from './parseAmount';
import { createSuccess, type Result } from './result';
import { validateAmount } from './validation';

export function parseTransactionAmount(
  text: string,
  moneyFormat: MoneyFormat,
  options?: { isFull: boolean },
): Result<number> {
  const amount = parseAmount(text, moneyFormat);
  return amount.ok ? validateAmount(amount.value, options) : amount;
}

/** Blank text means that the session has no default buy-in. */
export function parseDefaultBuyIn(text: string, moneyFormat: MoneyFormat): Result<number | null> {
  return text.trim() === '' ? createSuccess(null) : parseTransactionAmount(text, moneyFormat);
}

import { countGraphemes } from 'unicode-segmenter/grapheme';

import {
  MAX_AMOUNT_CENTS,
  MAX_CURRENCY_SYMBOL_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLAYER_NAME_LENGTH,
  MAX_SESSION_NAME_LENGTH,
} from './limits';
import { createFailure, createSuccess, type Result } from './result';
import { getNameKey, normalizeText } from './text';

// Each validator returns the normalized value to store. Forms and operations share them.

export function validateSessionName(text: string): Result<string> {
  const name = normalizeText(text);
  if (getNameKey(name) === '') return createFailure('sessionNameRequired');
  if (countGraphemes(name) > MAX_SESSION_NAME_LENGTH) return createFailure('sessionNameTooLong');
  return createSuccess(name);
}

export function validatePlayerName(text: string, otherNames: readonly string[]): Result<string> {
  const name = normalizeText(text);
  const nameKey = getNameKey(name);
  if (nameKey === '') return createFailure('playerNameRequired');
  if (countGraphemes(name) > MAX_PLAYER_NAME_LENGTH) return createFailure('playerNameTooLong');
  if (otherNames.map(getNameKey).includes(nameKey)) return createFailure('playerNameDuplicate');
  return createSuccess(name);
}

export function validateCurrencySymbol(text: string): Result<string> {
  const symbol = normalizeText(text);
  if (symbol === '') return createFailure('currencySymbolRequired');
  if (countGraphemes(symbol) > MAX_CURRENCY_SYMBOL_LENGTH) {
    return createFailure('currencySymbolTooLong');
  }
  // A digit, or a leading sign or separator, would be read as part of the amount.
  if (/\p{N}|^[-+\u2212.,]/u.test(symbol)) return createFailure('currencySymbolInvalid');
  return createSuccess(symbol);
}

export function validateNote(text: string | null): Result<string | null> {
  const note = normalizeText(text ?? '');
  if (countGraphemes(note) > MAX_NOTE_LENGTH) return createFailure('noteTooLong');
  return createSuccess(note === '' ? null : note);
}

/** 0 is valid only for a full cash-out. */
export function validateAmount(
  amountCents: number,
  { isFull }: { isFull: boolean } = { isFull: false },
): Result<number> {
  if (!Number.isInteger(amountCents) || amountCents < 0) return createFailure('amountInvalid');
  if (amountCents > MAX_AMOUNT_CENTS) return createFailure('amountTooLarge');
  if (amountCents === 0 && !isFull) return createFailure('amountNotPositive');
  return createSuccess(amountCents);
}

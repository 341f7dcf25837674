import {
  MAX_AMOUNT_CENTS,
  MAX_CURRENCY_SYMBOL_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLAYER_COUNT,
  MAX_PLAYER_NAME_LENGTH,
  MAX_SESSION_NAME_LENGTH,
  MAX_TRANSACTION_COUNT,
} from './limits';
import { formatAmount, type MoneyFormat } from './money';
import type { ErrorCode } from './result';

const ERROR_MESSAGES: Record<Exclude<ErrorCode, 'amountTooLarge'>, string> = {
  amountRequired: 'Enter an amount',
  amountInvalid: 'Enter an amount like 20 or 12.50',
  amountTooPrecise: 'Use at most 2 decimals',
  amountNotPositive: 'Enter more than 0',
  sessionNameRequired: 'Give this session a name',
  sessionNameTooLong: `Use at most ${MAX_SESSION_NAME_LENGTH} characters`,
  currencySymbolRequired: `Enter a symbol of 1 to ${MAX_CURRENCY_SYMBOL_LENGTH} characters`,
  currencySymbolTooLong: `Use at most ${MAX_CURRENCY_SYMBOL_LENGTH} characters`,
  currencySymbolInvalid: 'Use a symbol or letters, like $ or CHF',
  playerNameRequired: 'Enter a name',
  playerNameTooLong: `Use at most ${MAX_PLAYER_NAME_LENGTH} characters`,
  playerNameDuplicate: 'Name already in this game',
  noteTooLong: `Use at most ${MAX_NOTE_LENGTH} characters`,
  playerLimitReached: `A session holds at most ${MAX_PLAYER_COUNT} players`,
  transactionLimitReached: `A session holds at most ${MAX_TRANSACTION_COUNT.toLocaleString('en-US')} entries. You can still end the night.`,
  sessionNotFound: 'This session no longer exists',
  sessionEnded: 'This session has ended. Reopen it to make changes.',
  sessionNotEnded: 'This session is already open',
  sessionHasNoPlayers: 'Add a player before ending the night',
  playerNotFound: 'This player is no longer in the game',
  playerNotSeated: 'This player has left. Return them to the table first.',
  playerHasTransactions: 'Delete this player’s other entries first',
  fullCashOutRequired: 'Log a full cash-out for this player first',
  transactionNotFound: 'This entry no longer exists',
  transactionNotConvertible: 'Only a player’s latest cash-out can become a full one',
  finalStackRequired: 'Enter a final count for every seated player',
  readFailed: "Couldn't load, try again",
  writeFailed: "Couldn't save, try again",
};

export function getErrorMessage(error: ErrorCode, moneyFormat: MoneyFormat): string {
  return error === 'amountTooLarge'
    ? `The maximum is ${formatAmount(MAX_AMOUNT_CENTS, moneyFormat)}`
    : ERROR_MESSAGES[error];
}

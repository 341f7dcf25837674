export const MAX_AMOUNT_CENTS = 100_000_000;
export const MAX_PLAYER_COUNT = 100;
export const MAX_TRANSACTION_COUNT = 5_000;

// Text lengths count grapheme clusters.
export const MAX_SESSION_NAME_LENGTH = 60;
export const MAX_PLAYER_NAME_LENGTH = 40;
export const MAX_CURRENCY_SYMBOL_LENGTH = 4;
export const MAX_NOTE_LENGTH = 140;

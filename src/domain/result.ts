export type ErrorCode =
  | 'amountRequired'
  | 'amountInvalid'
  | 'amountTooPrecise'
  | 'amountTooLarge'
  | 'amountNotPositive'
  | 'sessionNameRequired'
  | 'sessionNameTooLong'
  | 'currencySymbolRequired'
  | 'currencySymbolTooLong'
  | 'currencySymbolInvalid'
  | 'playerNameRequired'
  | 'playerNameTooLong'
  | 'playerNameDuplicate'
  | 'noteTooLong'
  | 'playerLimitReached'
  | 'transactionLimitReached'
  | 'sessionNotFound'
  | 'sessionEnded'
  | 'sessionNotEnded'
  | 'sessionHasNoPlayers'
  | 'playerNotFound'
  | 'playerNotSeated'
  | 'playerHasTransactions'
  | 'fullCashOutRequired'
  | 'transactionNotFound'
  | 'transactionNotConvertible'
  | 'finalStackRequired'
  | 'readFailed'
  | 'writeFailed';

interface Failure {
  readonly ok: false;
  readonly error: ErrorCode;
}

export type Result<Value> = { readonly ok: true; readonly value: Value } | Failure;

export function createSuccess<Value>(value: Value): Result<Value> {
  return { ok: true, value };
}

export function createFailure(error: ErrorCode): Failure {
  return { ok: false, error };
}

import { canConvertToFullCashOut, findPlayer, findTransaction, isSeated } from '../ledgerQueries';
import { MAX_TRANSACTION_COUNT } from '../limits';
import { createFailure, createSuccess, type Result } from '../result';
import type { Ledger, Transaction } from '../types';
import { validateAmount, validateNote } from '../validation';
import { appendTransaction, patchPlayer, type OperationContext } from './ledgerUpdates';
import { removePlayers } from './playerOperations';

export type TransactionValues = Pick<Transaction, 'amountCents' | 'isFull' | 'note'>;

export interface NewTransaction extends TransactionValues {
  readonly playerId: string;
  readonly kind: 'rebuy' | 'cashout';
}

function validateTransactionValues(values: TransactionValues): Result<TransactionValues> {
  const amount = validateAmount(values.amountCents, values);
  if (!amount.ok) return amount;
  const note = validateNote(values.note);
  if (!note.ok) return note;
  return createSuccess({ amountCents: amount.value, isFull: values.isFull, note: note.value });
}

export function addTransaction(
  ledger: Ledger,
  input: NewTransaction,
  context: OperationContext,
): Result<Ledger> {
  const { playerId, kind } = input;
  const player = findPlayer(ledger, playerId);
  if (!player) return createFailure('playerNotFound');
  if (!isSeated(player)) return createFailure('playerNotSeated');
  if (ledger.transactions.length >= MAX_TRANSACTION_COUNT) {
    return createFailure('transactionLimitReached');
  }
  const isFull = kind === 'cashout' && input.isFull;
  const values = validateTransactionValues({ ...input, isFull });
  if (!values.ok) return values;

  const nextLedger = appendTransaction(ledger, { playerId, kind, ...values.value }, context);
  return createSuccess(isFull ? patchPlayer(nextLedger, playerId, { state: 'left' }) : nextLedger);
}

/** A full cash-out stays full. input.isFull can only convert a partial cash-out to a full one. */
export function updateTransaction(
  ledger: Ledger,
  transactionId: string,
  input: TransactionValues,
  { nowMs }: OperationContext,
): Result<Ledger> {
  const original = findTransaction(ledger, transactionId);
  if (!original) return createFailure('transactionNotFound');
  const isConversion = input.isFull && !original.isFull;
  if (isConversion && !canConvertToFullCashOut(ledger, original)) {
    return createFailure('transactionNotConvertible');
  }
  const isFull = original.isFull || isConversion;
  const values = validateTransactionValues({ ...input, isFull });
  if (!values.ok) return values;

  const transactions = ledger.transactions.map((transaction) =>
    transaction === original ? { ...original, ...values.value, updatedAt: nowMs } : transaction,
  );
  const nextLedger = { ...ledger, transactions };
  if (!isFull) return createSuccess(nextLedger);
  const state = isConversion ? 'left' : 'seated';
  return createSuccess(patchPlayer(nextLedger, original.playerId, { state }));
}

/** Deleting a buy-in removes its player. Deleting a full cash-out sets the player to seated. */
export function deleteTransaction(ledger: Ledger, transactionId: string): Result<Ledger> {
  const transaction = findTransaction(ledger, transactionId);
  if (!transaction) return createFailure('transactionNotFound');
  const { playerId, kind, isFull } = transaction;
  if (kind === 'buyin') return removePlayers(ledger, [playerId]);

  const transactions = ledger.transactions.filter(({ id }) => id !== transactionId);
  const nextLedger = { ...ledger, transactions };
  if (!isFull) return createSuccess(nextLedger);
  return createSuccess(patchPlayer(nextLedger, playerId, { state: 'seated' }));
}

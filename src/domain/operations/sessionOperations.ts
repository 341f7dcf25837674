import { findPlayer, findPriorFullCashOut, isSeated } from '../ledgerQueries';
import { createFailure, createSuccess, type Result } from '../result';
import type { Ledger, Session } from '../types';
import { validateAmount, validateCurrencySymbol, validateSessionName } from '../validation';
import { appendTransaction, patchPlayer, type OperationContext } from './ledgerUpdates';

export type SessionValues = Pick<Session, 'name' | 'currencySymbol' | 'defaultBuyInCents'>;

export interface FinalStack {
  readonly playerId: string;
  readonly finalStackCents: number;
}

function validateSessionValues(values: SessionValues): Result<SessionValues> {
  const { defaultBuyInCents } = values;
  const name = validateSessionName(values.name);
  if (!name.ok) return name;
  const symbol = validateCurrencySymbol(values.currencySymbol);
  if (!symbol.ok) return symbol;
  if (defaultBuyInCents !== null) {
    const defaultBuyIn = validateAmount(defaultBuyInCents);
    if (!defaultBuyIn.ok) return defaultBuyIn;
  }
  return createSuccess({ name: name.value, currencySymbol: symbol.value, defaultBuyInCents });
}

export function createSession(
  input: SessionValues,
  { nowMs, generateId }: OperationContext,
): Result<Ledger> {
  const values = validateSessionValues(input);
  if (!values.ok) return values;
  const session: Session = {
    ...values.value,
    id: generateId(),
    status: 'active',
    startedAt: nowMs,
    endedAt: null,
    createdAt: nowMs,
    updatedAt: nowMs,
  };
  return createSuccess({ session, players: [], transactions: [] });
}

export function updateSession(ledger: Ledger, input: SessionValues): Result<Ledger> {
  const values = validateSessionValues(input);
  if (!values.ok) return values;
  return createSuccess({ ...ledger, session: { ...ledger.session, ...values.value } });
}

/** Exempt from MAX_TRANSACTION_COUNT, so that a full session can still end. */
function recordFinalStack(
  ledger: Ledger,
  { playerId, finalStackCents }: FinalStack,
  context: OperationContext,
): Result<Ledger> {
  const player = findPlayer(ledger, playerId);
  if (!player) return createFailure('playerNotFound');
  if (!isSeated(player)) return createFailure('playerNotSeated');
  const amount = validateAmount(finalStackCents, { isFull: true });
  if (!amount.ok) return amount;

  const nextLedger = patchPlayer(ledger, playerId, { state: 'left' });
  const hasNoNewChips = finalStackCents === 0 && findPriorFullCashOut(ledger, playerId);
  if (hasNoNewChips) return createSuccess(nextLedger);
  return createSuccess(
    appendTransaction(
      nextLedger,
      { playerId, kind: 'cashout', amountCents: finalStackCents, isFull: true, note: null },
      context,
    ),
  );
}

/** finalStacks must hold exactly one item for each seated player. */
export function endSession(
  ledger: Ledger,
  finalStacks: readonly FinalStack[],
  context: OperationContext,
): Result<Ledger> {
  if (ledger.players.length === 0) return createFailure('sessionHasNoPlayers');

  let nextLedger = ledger;
  for (const finalStack of finalStacks) {
    const result = recordFinalStack(nextLedger, finalStack, context);
    if (!result.ok) return result;
    nextLedger = result.value;
  }
  if (nextLedger.players.some(isSeated)) return createFailure('finalStackRequired');

  const session: Session = { ...ledger.session, status: 'ended', endedAt: context.nowMs };
  return createSuccess({ ...nextLedger, session });
}

export function reopenSession(ledger: Ledger): Result<Ledger> {
  if (ledger.session.status !== 'ended') return createFailure('sessionNotEnded');
  const session: Session = { ...ledger.session, status: 'active', endedAt: null };
  return createSuccess({ ...ledger, session });
}

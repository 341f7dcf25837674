import type { Ledger, Player, Transaction } from '../types';

// Unvalidated immutable updates. Rows that do not change keep their object identity.

export interface OperationContext {
  readonly nowMs: number;
  readonly generateId: () => string;
}

export function patchPlayer(
  ledger: Ledger,
  playerId: string,
  patch: Partial<Pick<Player, 'name' | 'state'>>,
): Ledger {
  const players = ledger.players.map((player) =>
    player.id === playerId ? { ...player, ...patch } : player,
  );
  return { ...ledger, players };
}

export function appendTransaction(
  ledger: Ledger,
  fields: Pick<Transaction, 'playerId' | 'kind' | 'amountCents' | 'isFull' | 'note'>,
  { nowMs, generateId }: OperationContext,
): Ledger {
  const transaction: Transaction = {
    ...fields,
    id: generateId(),
    sessionId: ledger.session.id,
    // at never decreases, so the order of entry survives a clock that is set back.
    at: Math.max(nowMs, ledger.transactions.at(-1)?.at ?? nowMs),
    updatedAt: nowMs,
  };
  return { ...ledger, transactions: [...ledger.transactions, transaction] };
}

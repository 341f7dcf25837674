import { calculateBalance, calculatePot, type Balance } from './totals';
import type { Ledger, Transaction } from './types';

export interface TransactionPreview {
  readonly playerBalance: Balance;
  /** The pot without the previewed transaction. */
  readonly availableCents: number;
  readonly potCents: number;
  readonly exceedsPot: boolean;
}

/** Calculates the totals after saving draft. A draft with an id replaces that transaction. */
export function previewTransaction(
  ledger: Ledger,
  draft: Pick<Transaction, 'playerId' | 'kind' | 'amountCents'> & { readonly id?: string },
): TransactionPreview {
  const otherTransactions = ledger.transactions.filter(({ id }) => id !== draft.id);
  const transactions = [...otherTransactions, draft];
  const availableCents = calculatePot(otherTransactions);
  return {
    playerBalance: calculateBalance(
      transactions.filter(({ playerId }) => playerId === draft.playerId),
    ),
    availableCents,
    potCents: calculatePot(transactions),
    exceedsPot: draft.kind === 'cashout' && draft.amountCents > Math.max(availableCents, 0),
  };
}

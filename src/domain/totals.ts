import type { Ledger, Player, Transaction } from './types';

export interface Balance {
  readonly inCents: number;
  readonly outCents: number;
  readonly netCents: number;
}

export interface PlayerTotals extends Balance {
  readonly player: Player;
}

export interface LedgerTotals {
  readonly inCents: number;
  readonly outCents: number;
  /** Chips on the table. Once every player has left, this is the discrepancy. */
  readonly potCents: number;
  /** Sorted by seatOrder. */
  readonly playerTotals: readonly PlayerTotals[];
}

export interface PotSample {
  readonly at: number;
  readonly potCents: number;
}

type TransactionAmount = Pick<Transaction, 'kind' | 'amountCents'>;

const ZERO_BALANCE: Balance = { inCents: 0, outCents: 0, netCents: 0 };

function addToBalance(balance: Balance, { kind, amountCents }: TransactionAmount): Balance {
  const inCents = balance.inCents + (kind === 'cashout' ? 0 : amountCents);
  const outCents = balance.outCents + (kind === 'cashout' ? amountCents : 0);
  return { inCents, outCents, netCents: outCents - inCents };
}

export function calculateBalance(transactions: readonly TransactionAmount[]): Balance {
  return transactions.reduce(addToBalance, ZERO_BALANCE);
}

export function calculatePot(transactions: readonly TransactionAmount[]): number {
  const { inCents, outCents } = calculateBalance(transactions);
  return inCents - outCents;
}

export function calculateTotals({ players, transactions }: Ledger): LedgerTotals {
  const balanceByPlayerId = new Map<string, Balance>();
  const getBalance = (playerId: string): Balance => balanceByPlayerId.get(playerId) ?? ZERO_BALANCE;
  for (const transaction of transactions) {
    const { playerId } = transaction;
    balanceByPlayerId.set(playerId, addToBalance(getBalance(playerId), transaction));
  }
  const { inCents, outCents } = calculateBalance(transactions);
  return {
    inCents,
    outCents,
    potCents: calculatePot(transactions),
    playerTotals: players.map((player) => ({ player, ...getBalance(player.id) })),
  };
}

/** Sorts by net, highest first, then by seatOrder. */
export function sortByNet(playerTotals: readonly PlayerTotals[]): PlayerTotals[] {
  return [...playerTotals].sort(
    (a, b) => b.netCents - a.netCents || a.player.seatOrder - b.player.seatOrder,
  );
}

export function getMaxAbsoluteNet(playerTotals: readonly PlayerTotals[]): number {
  return Math.max(0, ...playerTotals.map(({ netCents }) => Math.abs(netCents)));
}

/** Returns the pot after each transaction. */
export function calculatePotHistory(transactions: readonly Transaction[]): PotSample[] {
  let potCents = 0;
  return transactions.map((transaction) => {
    potCents += calculatePot([transaction]);
    return { at: transaction.at, potCents };
  });
}

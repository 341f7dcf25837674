import type { Ledger, Player, Transaction } from './types';

export function findPlayer(ledger: Ledger, playerId: string): Player | undefined {
  return ledger.players.find(({ id }) => id === playerId);
}

/** For a playerId that comes from ledger itself. */
export function getPlayer(ledger: Ledger, playerId: string): Player {
  const player = findPlayer(ledger, playerId);
  if (!player)
    throw new Error(`Player not found: playerId=${playerId}, sessionId=${ledger.session.id}`);
  return player;
}

export function findTransaction(ledger: Ledger, transactionId: string): Transaction | undefined {
  return ledger.transactions.find(({ id }) => id === transactionId);
}

export function isSeated(player: Player): boolean {
  return player.state === 'seated';
}

export function listPlayerTransactions(ledger: Ledger, playerId: string): Transaction[] {
  return ledger.transactions.filter((transaction) => transaction.playerId === playerId);
}

export function listPlayerCashOuts(ledger: Ledger, playerId: string): Transaction[] {
  return listPlayerTransactions(ledger, playerId).filter(({ kind }) => kind === 'cashout');
}

/** Returns the player's latest cash-out if it is a full one. Its chips are already counted. */
export function findPriorFullCashOut(ledger: Ledger, playerId: string): Transaction | undefined {
  const latestCashOut = listPlayerCashOuts(ledger, playerId).at(-1);
  return latestCashOut?.isFull ? latestCashOut : undefined;
}

export function canRemovePlayer(ledger: Ledger, playerId: string): boolean {
  return listPlayerTransactions(ledger, playerId).every(({ kind }) => kind === 'buyin');
}

export function canConvertToFullCashOut(ledger: Ledger, transaction: Transaction): boolean {
  const latestTransaction = listPlayerTransactions(ledger, transaction.playerId).at(-1);
  return (
    transaction.kind === 'cashout' &&
    !transaction.isFull &&
    transaction.id === latestTransaction?.id
  );
}

export function findLatestBuyInCents(transactions: readonly Transaction[]): number | undefined {
  return transactions.findLast(({ kind }) => kind === 'buyin')?.amountCents;
}

/** Returns the session's default buy-in, or else the player's own buy-in. */
export function getDefaultRebuyCents(ledger: Ledger, playerId: string): number | undefined {
  return (
    ledger.session.defaultBuyInCents ??
    findLatestBuyInCents(listPlayerTransactions(ledger, playerId))
  );
}

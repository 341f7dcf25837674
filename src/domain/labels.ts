import { formatAmount, formatNet, type MoneyFormat } from './money';
import type { PlayerTotals } from './totals';
import type { PlayerState, SessionStatus, Transaction } from './types';

export function getTransactionLabel({
  kind,
  isFull,
}: Pick<Transaction, 'kind' | 'isFull'>): string {
  if (kind === 'buyin') return 'Buy-in';
  if (kind === 'rebuy') return 'Rebuy';
  return isFull ? 'Full cash-out' : 'Cash-out';
}

export const STATUS_LABELS: Record<PlayerState | SessionStatus, string> = {
  seated: 'Seated',
  left: 'Left',
  active: 'Live',
  ended: 'Ended',
};

export const NEGATIVE_POT_MESSAGE = 'More cashed out than bought in';

export function formatPriorCashOut(cashOut: Transaction, moneyFormat: MoneyFormat): string {
  return `Left earlier with ${formatAmount(cashOut.amountCents, moneyFormat)}. Count only new chips.`;
}

/** Formats the screen reader label of a player's row. An ended session omits the state. */
export function formatPlayerTotalsLabel(
  { player, inCents, outCents, netCents }: PlayerTotals,
  moneyFormat: MoneyFormat,
  { isLive }: { isLive: boolean },
): string {
  const totalIn = formatAmount(inCents, moneyFormat);
  const totalOut = formatAmount(outCents, moneyFormat);
  const net = formatNet(netCents, moneyFormat);
  return isLive
    ? `${player.name}, ${STATUS_LABELS[player.state]}, in ${totalIn}, out ${totalOut}, net ${net}`
    : `${player.name}, in ${totalIn}, stack ${totalOut}, net ${net}`;
}

import { formatDate } from './dates';
import { formatAmount, formatNet, type MoneyFormat } from './money';
import type { PlayerRemainder, PlayerTransfer, Tally } from './tally';
import { formatCount, isolateText } from './text';
import type { PlayerTotals } from './totals';
import type { Session } from './types';

export function formatDiscrepancy(discrepancyCents: number, moneyFormat: MoneyFormat): string {
  const amount = formatAmount(Math.abs(discrepancyCents), moneyFormat);
  return `${amount} ${discrepancyCents > 0 ? 'short' : 'over'}`;
}

export function formatRemainder(remainder: PlayerRemainder, moneyFormat: MoneyFormat): string {
  const amount = formatAmount(Math.abs(remainder.netCents), moneyFormat);
  const name = isolateText(remainder.player.name);
  return remainder.netCents < 0
    ? `${amount} of ${name}'s loss isn't owed to anyone`
    : `${amount} of ${name}'s win isn't covered by anyone`;
}

export function formatTransfer(transfer: PlayerTransfer, moneyFormat: MoneyFormat): string {
  const amount = formatAmount(transfer.amountCents, moneyFormat);
  return `${isolateText(transfer.payer.name)} pays ${isolateText(transfer.payee.name)} ${amount}`;
}

export function formatEmptySettlement({ discrepancyCents }: Tally): string {
  return discrepancyCents === 0
    ? 'Everyone is even. No payments needed.'
    : 'No payments between players. Only the discrepancy is left.';
}

function formatResult(result: PlayerTotals, moneyFormat: MoneyFormat): string {
  const net = formatNet(result.netCents, moneyFormat);
  const totalIn = formatAmount(result.inCents, moneyFormat);
  const stack = formatAmount(result.outCents, moneyFormat);
  return `${isolateText(result.player.name)}: ${net} (in ${totalIn}, stack ${stack})`;
}

function formatSection(heading: string, items: readonly string[]): string {
  return [heading, ...items.map((item) => `• ${item}`)].join('\n');
}

/** Formats the plain text that "Copy summary" writes to the clipboard. */
export function formatSummary(session: Session, tally: Tally, locale: string): string {
  const moneyFormat = { locale, currencySymbol: session.currencySymbol };
  const date = formatDate(session.startedAt, 'weekdayAndDate', locale);
  const pot = formatAmount(tally.inCents, moneyFormat);
  const playerCount = formatCount(tally.results.length, 'player');
  const results = tally.results.map((result) => formatResult(result, moneyFormat));
  const remainders = tally.remainders.map((remainder) => formatRemainder(remainder, moneyFormat));
  const transfers = tally.transfers.map((transfer) => formatTransfer(transfer, moneyFormat));

  const sections = [
    `${isolateText(session.name)} · ${date}\nTotal pot ${pot} · ${playerCount}`,
    formatSection('Results', results),
  ];
  if (tally.discrepancyCents !== 0) {
    const discrepancy = formatDiscrepancy(tally.discrepancyCents, moneyFormat);
    sections.push(formatSection(`Discrepancy ${discrepancy}`, remainders));
  }
  sections.push(
    transfers.length > 0 ? formatSection('Settle up', transfers) : formatEmptySettlement(tally),
  );
  return sections.join('\n\n');
}

import { findLatestBuyInCents } from './ledgerQueries';
import type { SessionOverview } from './sessionOverview';
import { getNameKey } from './text';
import type { Ledger } from './types';
import { validateAmount } from './validation';

const RECENT_SESSION_COUNT = 10;
const MAX_SUGGESTED_NAME_COUNT = 12;

export function sortNewestFirst(overviews: readonly SessionOverview[]): SessionOverview[] {
  return [...overviews].sort((a, b) => b.session.startedAt - a.session.startedAt);
}

/** Returns the latest sessions that have players, newest first, without excludedSessionId. */
export function listRecentSessions(
  overviews: readonly SessionOverview[],
  excludedSessionId: string,
): SessionOverview[] {
  return sortNewestFirst(overviews)
    .filter(({ session, players }) => session.id !== excludedSessionId && players.length > 0)
    .slice(0, RECENT_SESSION_COUNT);
}

/** Returns the distinct names in recentSessions that are not in ledger, most recent first. */
export function listRecentPlayerNames(
  recentSessions: readonly SessionOverview[],
  ledger: Ledger,
): string[] {
  const seenKeys = new Set(ledger.players.map(({ name }) => getNameKey(name)));
  const names: string[] = [];
  for (const { name } of recentSessions.flatMap(({ players }) => players)) {
    const nameKey = getNameKey(name);
    if (!seenKeys.has(nameKey)) names.push(name);
    seenKeys.add(nameKey);
  }
  return names;
}

/** Returns the first matches of query and all of selectedNames, in the order of recentNames. */
export function filterSuggestedNames(
  recentNames: readonly string[],
  query: string,
  selectedNames: readonly string[],
): string[] {
  const queryKey = getNameKey(query);
  const matches = recentNames
    .filter((name) => getNameKey(name).includes(queryKey))
    .slice(0, MAX_SUGGESTED_NAME_COUNT);
  return recentNames.filter((name) => matches.includes(name) || selectedNames.includes(name));
}

/** Returns the default buy-in, or else the most recent buy-in in the same currency. */
export function suggestBuyInCents(
  recentSessions: readonly SessionOverview[],
  { session, transactions }: Ledger,
): number | undefined {
  return (
    session.defaultBuyInCents ??
    findLatestBuyInCents(transactions) ??
    recentSessions.find((recent) => recent.session.currencySymbol === session.currencySymbol)
      ?.latestBuyInCents
  );
}

/** Returns half, once and twice baseCents, without duplicates or out-of-range amounts. */
export function listQuickAmounts(baseCents: number): number[] {
  const amounts = new Set([Math.round(baseCents / 2), baseCents, baseCents * 2]);
  return [...amounts].filter((amountCents) => validateAmount(amountCents).ok);
}

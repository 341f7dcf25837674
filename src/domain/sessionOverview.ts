import { findLatestBuyInCents } from './ledgerQueries';
import { calculateTotals } from './totals';
import type { Ledger, Player, Session } from './types';

/** What the session list retains of a ledger. Its size is independent of the transaction count. */
export interface SessionOverview {
  readonly session: Session;
  readonly players: readonly Player[];
  /** Chips on the table while the session is active; total bought in once it has ended. */
  readonly totalPotCents: number;
  readonly latestBuyInCents: number | undefined;
}

export type SessionSortKey = Pick<Session, 'status' | 'startedAt' | 'id'>;

export function createSessionOverview(ledger: Ledger): SessionOverview {
  const { session, players, transactions } = ledger;
  const { potCents, inCents } = calculateTotals(ledger);
  return {
    session,
    players,
    totalPotCents: session.status === 'active' ? potCents : inCents,
    latestBuyInCents: findLatestBuyInCents(transactions),
  };
}

/** List order: active before ended, then startedAt descending, then id descending. */
export function compareSessions(a: SessionSortKey, b: SessionSortKey): number {
  if (a.status !== b.status) return a.status === 'active' ? -1 : 1;
  if (a.startedAt !== b.startedAt) return b.startedAt - a.startedAt;
  if (a.id === b.id) return 0;
  return a.id > b.id ? -1 : 1;
}

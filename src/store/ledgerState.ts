import { shallow } from 'zustand/shallow';

import { removeStaleDrafts, type FinalStackDrafts } from '../domain/finalStacks';
import {
  compareSessions,
  createSessionOverview,
  type SessionOverview,
  type SessionSortKey,
} from '../domain/sessionOverview';
import type { Ledger, Settings } from '../domain/types';

export const PAGE_SIZE = 15;

export interface LedgerState {
  readonly openLedger: Ledger | null;
  /** The loaded pages of the session list, in list order. */
  readonly overviews: readonly SessionOverview[];
  /** Null when every page is loaded. */
  readonly nextPageCursor: SessionSortKey | null;
  readonly settings: Settings;
  readonly finalStackDrafts: FinalStackDrafts;
}

function mergeOverviews(
  overviews: readonly SessionOverview[],
  ledgers: readonly Ledger[],
): SessionOverview[] {
  const replacedIds = new Set(ledgers.map(({ session }) => session.id));
  return overviews
    .filter(({ session }) => !replacedIds.has(session.id))
    .concat(ledgers.map(createSessionOverview))
    .sort((a, b) => compareSessions(a.session, b.session));
}

/** Keeps the object identity of unchanged rows, so that memoized components skip them. */
function reuseEqualRows<Row extends { id: string }>(
  previousRows: readonly Row[],
  nextRows: readonly Row[],
): Row[] {
  const previousRowById = new Map(previousRows.map((row) => [row.id, row]));
  return nextRows.map((row) => {
    const previousRow = previousRowById.get(row.id);
    return previousRow && shallow(previousRow, row) ? previousRow : row;
  });
}

export function applyPage(state: LedgerState, ledgers: readonly Ledger[]): LedgerState {
  return {
    ...state,
    overviews: mergeOverviews(state.overviews, ledgers),
    nextPageCursor: ledgers[PAGE_SIZE - 1]?.session ?? null,
  };
}

export function applyCommittedLedger(state: LedgerState, ledger: Ledger): LedgerState {
  const { openLedger } = state;
  return {
    ...state,
    openLedger:
      openLedger?.session.id === ledger.session.id
        ? { ...ledger, players: reuseEqualRows(openLedger.players, ledger.players) }
        : openLedger,
    overviews: mergeOverviews(state.overviews, [ledger]),
    finalStackDrafts: removeStaleDrafts(state.finalStackDrafts, ledger),
  };
}

export function applySessionDeletion(state: LedgerState, sessionId: string): LedgerState {
  return {
    ...state,
    openLedger: state.openLedger?.session.id === sessionId ? null : state.openLedger,
    overviews: state.overviews.filter(({ session }) => session.id !== sessionId),
  };
}

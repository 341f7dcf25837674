import { useState } from 'react';

import { useLedgerState } from './appContext';
import type { Ledger, SessionStatus } from '../domain/types';

/** Returns the open ledger, or null if it is not the ledger of sessionId. */
export function useLedger(sessionId: string): Ledger | null {
  return useLedgerState(({ openLedger }) =>
    openLedger?.session.id === sessionId ? openLedger : null,
  );
}

/** Returns the ledger as it was on mount, so that a sheet's content is stable while it closes. */
export function useLedgerSnapshot(sessionId: string): Ledger | null {
  const [snapshot] = useState(useLedger(sessionId));
  return snapshot;
}

/** Returns the latest ledger that had status, so that a screen is stable while it is replaced. */
export function useLedgerWithStatus(sessionId: string, status: SessionStatus): Ledger | null {
  const ledger = useLedger(sessionId);
  const [latestMatch, setLatestMatch] = useState(ledger);
  const hasOtherStatus = ledger !== null && ledger.session.status !== status;
  if (ledger !== latestMatch && !hasOtherStatus) setLatestMatch(ledger);
  return latestMatch;
}

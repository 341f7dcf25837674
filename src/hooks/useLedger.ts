import { useState } from 'react';

import { useLedgerState } from './appContext';
import type { Ledger } from '../domain/types';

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

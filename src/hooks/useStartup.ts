import { useEffect, useState } from 'react';

import { UnsupportedSchemaError } from '../storage/migrations';
import { createLedgerStore, type LedgerStore } from '../store/createLedgerStore';
import type { AppDependencies } from '../store/dependencies';

type StartupState =
  | { readonly status: 'loading' }
  | { readonly status: 'ready'; readonly store: LedgerStore }
  | { readonly status: 'failed'; readonly cause: 'databaseUnreadable' | 'databaseTooNew' };

interface Startup {
  readonly state: StartupState;
  readonly retryStartup: () => void;
}

export function useStartup(dependencies: AppDependencies): Startup {
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') return;
    createLedgerStore(dependencies).then(
      (store) => setState({ status: 'ready', store }),
      (error: unknown) => {
        dependencies.logError(error);
        const isTooNew = error instanceof UnsupportedSchemaError;
        setState({ status: 'failed', cause: isTooNew ? 'databaseTooNew' : 'databaseUnreadable' });
      },
    );
  }, [dependencies, state.status]);

  return { state, retryStartup: () => setState({ status: 'loading' }) };
}

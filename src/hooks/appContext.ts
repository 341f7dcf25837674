import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { LedgerActions, LedgerStore } from '../store/createLedgerStore';
import type { AppDependencies } from '../store/dependencies';
import type { LedgerState } from '../store/ledgerState';

interface AppContextValue {
  readonly dependencies: AppDependencies;
  readonly store: LedgerStore;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext has no provider: value=null');
  return value;
}

export function useDependencies(): AppDependencies {
  return useAppContext().dependencies;
}

export function useLedgerActions(): LedgerActions {
  return useAppContext().store.actions;
}

export function useLedgerState<Slice>(selector: (state: LedgerState) => Slice): Slice {
  return useStore(useAppContext().store.state, selector);
}

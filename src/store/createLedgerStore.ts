import { createStore, type StoreApi } from 'zustand';

import type { AppDependencies } from './dependencies';
import {
  applyCommittedLedger,
  applyPage,
  applySessionDeletion,
  PAGE_SIZE,
  type LedgerState,
} from './ledgerState';
import { createDraft } from '../domain/finalStacks';
import type { Result } from '../domain/result';
import type { Player } from '../domain/types';
import type { LedgerRepository, LedgerResult, LedgerWrites } from '../storage/ledgerRepository';

export interface LedgerActions
  extends LedgerWrites, Pick<LedgerRepository, 'deleteSession' | 'updateSettings'> {
  /** Loads a session and makes it the open ledger. */
  openSession: (sessionId: string) => LedgerResult;
  /** Resolves to false when the read fails. */
  loadNextPage: () => Promise<boolean>;
  setFinalStackDraft: (player: Player, text: string) => void;
}

export interface LedgerStore {
  readonly state: StoreApi<LedgerState>;
  readonly actions: LedgerActions;
}

function createActions(
  repository: LedgerRepository,
  { getState, setState }: StoreApi<LedgerState>,
): LedgerActions {
  /** Updates the state only after request has succeeded, so it never holds uncommitted data. */
  async function publishResult<Value>(
    request: Promise<Result<Value>>,
    reducer: (state: LedgerState, value: Value) => LedgerState,
  ): Promise<Result<Value>> {
    const result = await request;
    if (result.ok) setState((state) => reducer(state, result.value));
    return result;
  }

  function wrapWrite<Args extends unknown[]>(
    write: (...args: Args) => LedgerResult,
  ): (...args: Args) => LedgerResult {
    return (...args) => publishResult(write(...args), applyCommittedLedger);
  }

  return {
    updateSession: wrapWrite(repository.updateSession),
    endSession: wrapWrite(repository.endSession),
    reopenSession: wrapWrite(repository.reopenSession),
    addPlayers: wrapWrite(repository.addPlayers),
    removePlayers: wrapWrite(repository.removePlayers),
    renamePlayer: wrapWrite(repository.renamePlayer),
    setPlayerState: wrapWrite(repository.setPlayerState),
    addTransaction: wrapWrite(repository.addTransaction),
    updateTransaction: wrapWrite(repository.updateTransaction),
    deleteTransaction: wrapWrite(repository.deleteTransaction),

    createSession: (values) =>
      publishResult(repository.createSession(values), (state, openLedger) =>
        applyCommittedLedger({ ...state, openLedger }, openLedger),
      ),
    openSession: (sessionId) =>
      publishResult(repository.getLedger(sessionId), (state, openLedger) => ({
        ...state,
        openLedger,
      })),
    deleteSession: (sessionId) =>
      publishResult(repository.deleteSession(sessionId), (state) =>
        applySessionDeletion(state, sessionId),
      ),
    updateSettings: (patch) =>
      publishResult(repository.updateSettings(patch), (state, settings) => ({
        ...state,
        settings,
      })),

    async loadNextPage() {
      const cursor = getState().nextPageCursor;
      if (!cursor) return true;
      const request = repository.listLedgers({ cursor, limit: PAGE_SIZE });
      return (await publishResult(request, applyPage)).ok;
    },
    setFinalStackDraft(player, text) {
      const { openLedger, finalStackDrafts } = getState();
      if (!openLedger) return;
      const draft = createDraft(openLedger, player, text);
      setState({ finalStackDrafts: new Map(finalStackDrafts).set(player.id, draft) });
    },
  };
}

/** Opens the repository and loads the settings and the first page. Rejects if any step fails. */
export async function createLedgerStore(dependencies: AppDependencies): Promise<LedgerStore> {
  const repository = await dependencies.openRepository(dependencies);
  const settings = await repository.getSettings();
  if (!settings.ok) throw new Error(`getSettings failed: error=${settings.error}`);
  const firstPage = await repository.listLedgers({ cursor: null, limit: PAGE_SIZE });
  if (!firstPage.ok) throw new Error(`listLedgers failed: error=${firstPage.error}`);

  const emptyState: LedgerState = {
    openLedger: null,
    overviews: [],
    nextPageCursor: null,
    settings: settings.value,
    finalStackDrafts: new Map(),
  };
  const state = createStore(() => applyPage(emptyState, firstPage.value));
  return { state, actions: createActions(repository, state) };
}

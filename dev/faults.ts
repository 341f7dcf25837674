import type { LedgerStorage } from '../src/storage/ledgerStorage';
import { UnsupportedSchemaError } from '../src/storage/migrations';

/** Returns a stand-in for storage that fails in the way that fault names. */
export async function injectFault(storage: LedgerStorage, fault: string): Promise<LedgerStorage> {
  const rejectCall = (): Promise<never> =>
    Promise.reject(new Error(`Injected failure: fault=${fault}`));

  switch (fault) {
    case 'startupPending':
      return new Promise(() => undefined);
    case 'databaseUnreadable':
      return rejectCall();
    case 'databaseTooNew':
      throw new UnsupportedSchemaError(99);
    case 'write':
      // Every ledger write updates its session row.
      return {
        ...storage,
        sessions: { insertRow: rejectCall, updateRow: rejectCall, deleteRow: rejectCall },
        writeSetting: rejectCall,
      };
    case 'nextPage':
      return {
        ...storage,
        readLedgerPage: (page) => (page.cursor ? rejectCall() : storage.readLedgerPage(page)),
      };
    case 'sessionNotFound':
      return { ...storage, readLedger: () => Promise.resolve(undefined) };
    case 'render':
      // Formatting an invalid startedAt throws while the session list renders.
      return {
        ...storage,
        readLedgerPage: async (page) =>
          (await storage.readLedgerPage(page)).map((ledger) => ({
            ...ledger,
            session: { ...ledger.session, startedAt: NaN },
          })),
      };
    default:
      throw new Error(`Unknown fault: fault=${fault}`);
  }
}

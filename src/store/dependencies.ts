import type { RepositoryDependencies } from '../storage/createLedgerRepository';
import type { LedgerRepository } from '../storage/ledgerRepository';

export type HapticEvent = 'saveSucceeded' | 'saveFailed';

export interface DeviceLocale {
  /** BCP 47 language tag. */
  readonly locale: string;
  readonly currencySymbol: string;
}

/** Everything that an entry point passes to the app. */
export interface AppDependencies extends RepositoryDependencies {
  /** Rejects when the database cannot be opened or migrated. */
  readonly openRepository: (dependencies: RepositoryDependencies) => Promise<LedgerRepository>;
  /** Resolves to false when the clipboard refuses the text. */
  readonly copyText: (text: string) => Promise<boolean>;
  readonly playHaptic: (event: HapticEvent) => Promise<void>;
  readonly hideSplashScreen: () => void;
  readonly deviceLocale: DeviceLocale;
  readonly appVersion: string;
}

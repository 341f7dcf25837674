export type SessionStatus = 'active' | 'ended';
export type PlayerState = 'seated' | 'left';
export type TransactionKind = 'buyin' | 'rebuy' | 'cashout';

/** All timestamps are epoch milliseconds. All amounts are integer cents. */
export interface Session {
  readonly id: string;
  readonly name: string;
  readonly currencySymbol: string;
  readonly defaultBuyInCents: number | null;
  readonly status: SessionStatus;
  readonly startedAt: number;
  readonly endedAt: number | null;
  readonly createdAt: number;
  readonly updatedAt: number;
}

export interface Player {
  readonly id: string;
  readonly sessionId: string;
  readonly name: string;
  readonly state: PlayerState;
  readonly seatOrder: number;
  readonly createdAt: number;
}

export interface Transaction {
  readonly id: string;
  readonly sessionId: string;
  readonly playerId: string;
  readonly kind: TransactionKind;
  readonly amountCents: number;
  /** True only for a full cash-out. */
  readonly isFull: boolean;
  readonly note: string | null;
  readonly at: number;
  readonly updatedAt: number;
}

/** One session with all of its rows. */
export interface Ledger {
  readonly session: Session;
  /** Sorted by seatOrder. */
  readonly players: readonly Player[];
  /** Sorted oldest first. */
  readonly transactions: readonly Transaction[];
}

export interface Settings {
  /** Null until the user sets it; the device locale supplies the symbol until then. */
  readonly defaultCurrencySymbol: string | null;
  readonly isHapticsEnabled: boolean;
}

export interface SettingsPatch {
  readonly defaultCurrencySymbol?: string;
  readonly isHapticsEnabled?: boolean;
}

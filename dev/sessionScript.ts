import { MINUTE_MS } from '../src/domain/dates';
import { isSeated } from '../src/domain/ledgerQueries';
import type { Result } from '../src/domain/result';
import {
  createLedgerRepository,
  type RepositoryDependencies,
} from '../src/storage/createLedgerRepository';
import type { LedgerStorage } from '../src/storage/ledgerStorage';

export interface ScriptedTransaction {
  /** Minutes after the session started. */
  readonly minute: number;
  readonly seatOrder: number;
  readonly kind: 'rebuy' | 'cashout';
  readonly amountCents: number;
  readonly isFull?: boolean;
  readonly note?: string;
}

export interface SessionScript {
  readonly name: string;
  readonly ageMinutes: number;
  readonly currencySymbol?: string;
  readonly buyInCents: number;
  readonly playerNames: readonly string[];
  readonly transactions?: readonly ScriptedTransaction[];
  /** One amount for each seated player, in seat order. When present, the session is ended. */
  readonly finalStacksCents?: readonly number[];
}

function unwrapResult<Value>(result: Result<Value>): Value {
  if (!result.ok) throw new Error(`Session script failed: error=${result.error}`);
  return result.value;
}

/** Replays script through the real repository, with the clock set to each step's time. */
export async function runSessionScript(
  storage: LedgerStorage,
  script: SessionScript,
  dependencies: RepositoryDependencies,
): Promise<void> {
  const {
    name,
    currencySymbol = '$',
    buyInCents,
    playerNames,
    transactions = [],
    finalStacksCents,
  } = script;
  const startedAt = dependencies.getTimeMs() - script.ageMinutes * MINUTE_MS;
  let nowMs = startedAt;
  const repository = createLedgerRepository(storage, { ...dependencies, getTimeMs: () => nowMs });

  let ledger = unwrapResult(
    await repository.createSession({ name, currencySymbol, defaultBuyInCents: buyInCents }),
  );
  const sessionId = ledger.session.id;
  for (const playerName of playerNames) {
    ledger = unwrapResult(
      await repository.addPlayers(sessionId, { names: [playerName], buyInCents }),
    );
    nowMs += Math.round((20 * MINUTE_MS) / playerNames.length);
  }
  for (const { minute, seatOrder, isFull = false, note = null, ...fields } of transactions) {
    nowMs = startedAt + minute * MINUTE_MS;
    const playerId = ledger.players[seatOrder]?.id ?? '';
    ledger = unwrapResult(
      await repository.addTransaction(sessionId, { ...fields, playerId, isFull, note }),
    );
  }
  if (finalStacksCents) {
    nowMs += 30 * MINUTE_MS;
    const finalStacks = ledger.players
      .filter(isSeated)
      .map(({ id }, index) => ({ playerId: id, finalStackCents: finalStacksCents[index] ?? 0 }));
    unwrapResult(await repository.endSession(sessionId, finalStacks));
  }
}

import type { Result } from '../src/domain/result';
import { calculateTotals } from '../src/domain/totals';
import type { LedgerRepository } from '../src/storage/ledgerRepository';

export const US_DOLLARS = { locale: 'en-US', currencySymbol: '$' };
export const SESSION_VALUES = { name: 'Friday', currencySymbol: '$', defaultBuyInCents: 5000 };
export const PROPERTY_SEED = 20270108;

export function unwrapResult<Value>(result: Result<Value>) {
  if (!result.ok) throw new Error(`Expected a successful result: error=${result.error}`);
  return result.value;
}

export interface SessionFixtureOptions {
  name?: string;
  playerNames?: string[];
  buyInCents?: number;
  defaultBuyInCents?: number | null;
}

/** Stores an active session, and returns repository calls that take player names in place of ids. */
export async function createSessionFixture(
  repository: LedgerRepository,
  { playerNames = ['Ana', 'Ben'], buyInCents = 5000, ...sessionValues }: SessionFixtureOptions = {},
) {
  const sessionId = unwrapResult(
    await repository.createSession({ ...SESSION_VALUES, ...sessionValues }),
  ).session.id;
  if (playerNames.length > 0)
    unwrapResult(await repository.addPlayers(sessionId, { names: playerNames, buyInCents }));

  const loadLedger = async () => unwrapResult(await repository.getLedger(sessionId));
  const { players } = await loadLedger();
  const getPlayerId = (name: string) => players.find((player) => player.name === name)!.id;

  function createTransactionWriter(kind: 'rebuy' | 'cashout', isFull: boolean) {
    return (name: string, amountCents: number, note: string | null = null) =>
      repository.addTransaction(sessionId, {
        playerId: getPlayerId(name),
        kind,
        amountCents,
        isFull,
        note,
      });
  }

  return {
    repository,
    sessionId,
    getPlayerId,
    loadLedger,
    loadTotals: async (name: string) =>
      calculateTotals(await loadLedger()).playerTotals.find(({ player }) => player.name === name)!,
    /** A negative index counts from the latest transaction. */
    loadTransaction: async (index: number) => (await loadLedger()).transactions.at(index)!,
    addPlayers: (names: string[], amountCents = buyInCents) =>
      repository.addPlayers(sessionId, { names, buyInCents: amountCents }),
    addRebuy: createTransactionWriter('rebuy', false),
    addPartialCashOut: createTransactionWriter('cashout', false),
    addFullCashOut: createTransactionWriter('cashout', true),
    setPlayerState: (name: string, state: 'seated' | 'left') =>
      repository.setPlayerState(sessionId, getPlayerId(name), state),
    endSession: (centsByName: Record<string, number>) =>
      repository.endSession(
        sessionId,
        Object.entries(centsByName).map(([name, finalStackCents]) => ({
          playerId: getPlayerId(name),
          finalStackCents,
        })),
      ),
  };
}

export type SessionFixture = Awaited<ReturnType<typeof createSessionFixture>>;

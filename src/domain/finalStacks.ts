import { isSeated, listPlayerCashOuts } from './ledgerQueries';
import type { MoneyFormat } from './money';
import type { FinalStack } from './operations/sessionOperations';
import { parseAmount } from './parseAmount';
import { calculatePot } from './totals';
import type { Ledger, Player } from './types';

interface FinalStackDraft {
  readonly text: string;
  /** The player's state and cash-outs when text was typed. */
  readonly fingerprint: string;
}

/** Final stacks that are typed but not stored, keyed by player id. */
export type FinalStackDrafts = ReadonlyMap<string, FinalStackDraft>;

export interface FinalStackTotals {
  readonly finalStacks: readonly FinalStack[];
  /** The number of seated players whose draft is blank or invalid. */
  readonly missingCount: number;
  readonly potCents: number;
  readonly countedCents: number;
  /** potCents minus countedCents. It is the discrepancy when missingCount is 0. */
  readonly uncountedCents: number;
}

function createFingerprint(ledger: Ledger, player: Player): string {
  return JSON.stringify([
    player.state,
    listPlayerCashOuts(ledger, player.id).map(({ id, amountCents }) => [id, amountCents]),
  ]);
}

export function createDraft(ledger: Ledger, player: Player, text: string): FinalStackDraft {
  return { text, fingerprint: createFingerprint(ledger, player) };
}

/** Removes the draft of each player in ledger whose state or cash-outs have changed. */
export function removeStaleDrafts(drafts: FinalStackDrafts, ledger: Ledger): FinalStackDrafts {
  const nextDrafts = new Map(drafts);
  for (const player of ledger.players) {
    const draft = drafts.get(player.id);
    if (draft && draft.fingerprint !== createFingerprint(ledger, player)) {
      nextDrafts.delete(player.id);
    }
  }
  return nextDrafts;
}

export function sumFinalStacks(
  ledger: Ledger,
  drafts: FinalStackDrafts,
  moneyFormat: MoneyFormat,
): FinalStackTotals {
  const seatedPlayers = ledger.players.filter(isSeated);
  const finalStacks = seatedPlayers.flatMap(({ id }) => {
    const amount = parseAmount(drafts.get(id)?.text ?? '', moneyFormat);
    return amount.ok ? [{ playerId: id, finalStackCents: amount.value }] : [];
  });
  const potCents = calculatePot(ledger.transactions);
  const countedCents = finalStacks.reduce((sum, { finalStackCents }) => sum + finalStackCents, 0);
  return {
    finalStacks,
    missingCount: seatedPlayers.length - finalStacks.length,
    potCents,
    countedCents,
    uncountedCents: potCents - countedCents,
  };
}

import { getPlayer } from './ledgerQueries';
import { planSettlement } from './settlement';
import { calculateTotals, sortByNet, type PlayerTotals } from './totals';
import type { Ledger, Player } from './types';

export interface PlayerTransfer {
  readonly payer: Player;
  readonly payee: Player;
  readonly amountCents: number;
}

export interface PlayerRemainder {
  readonly player: Player;
  readonly netCents: number;
}

export interface Tally {
  readonly inCents: number;
  readonly outCents: number;
  /** Positive when the count is short, negative when it is over. */
  readonly discrepancyCents: number;
  /** Sorted by net, highest first. */
  readonly results: readonly PlayerTotals[];
  /** Every player tied for the highest net. Empty when no net is positive. */
  readonly winners: readonly PlayerTotals[];
  readonly transfers: readonly PlayerTransfer[];
  readonly remainders: readonly PlayerRemainder[];
}

export function calculateTally(ledger: Ledger): Tally {
  const { inCents, outCents, potCents, playerTotals } = calculateTotals(ledger);
  const results = sortByNet(playerTotals);
  const { transfers, remainders } = planSettlement(
    playerTotals.map(({ player, netCents }) => ({ playerId: player.id, netCents })),
  );
  return {
    inCents,
    outCents,
    discrepancyCents: potCents,
    results,
    winners: results.filter(({ netCents }) => netCents > 0 && netCents === results[0]?.netCents),
    transfers: transfers.map(({ payerId, payeeId, amountCents }) => ({
      payer: getPlayer(ledger, payerId),
      payee: getPlayer(ledger, payeeId),
      amountCents,
    })),
    remainders: remainders.map(({ playerId, netCents }) => ({
      player: getPlayer(ledger, playerId),
      netCents,
    })),
  };
}

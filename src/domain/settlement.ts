import { partitionIntoZeroSumGroups } from './zeroSumGroups';

export interface PlayerNet {
  readonly playerId: string;
  readonly netCents: number;
}

interface Transfer {
  readonly payerId: string;
  readonly payeeId: string;
  readonly amountCents: number;
}

interface Settlement {
  readonly transfers: Transfer[];
  /** The part of each net that no transfer covers. Empty when the nets sum to 0. */
  readonly remainders: PlayerNet[];
}

/** The partition search visits 2^n subsets of n nonzero nets. */
const MAX_PARTITION_NET_COUNT = 16;

/** The largest debtor pays the largest creditor, repeatedly. Ties go to the lower index. */
function matchGreedily(playerNets: readonly PlayerNet[]): Settlement {
  const balances = playerNets.map(({ playerId, netCents }) => ({ playerId, netCents }));
  const transfers: Transfer[] = [];

  while (
    balances.some(({ netCents }) => netCents < 0) &&
    balances.some(({ netCents }) => netCents > 0)
  ) {
    const debtor = balances.reduce((min, next) => (next.netCents < min.netCents ? next : min));
    const creditor = balances.reduce((max, next) => (next.netCents > max.netCents ? next : max));
    const amountCents = Math.min(-debtor.netCents, creditor.netCents);
    transfers.push({ payerId: debtor.playerId, payeeId: creditor.playerId, amountCents });
    debtor.netCents += amountCents;
    creditor.netCents -= amountCents;
  }
  return { transfers, remainders: balances.filter(({ netCents }) => netCents !== 0) };
}

/**
 * Returns the greedy settlement, unless one with strictly fewer transfers exists.
 * playerNets must be sorted by seatOrder.
 */
export function planSettlement(playerNets: readonly PlayerNet[]): Settlement {
  const nonzeroNets = playerNets.filter(({ netCents }) => netCents !== 0);
  const { transfers: greedyTransfers, remainders } = matchGreedily(nonzeroNets);
  let transfers = greedyTransfers;

  // A zero-sum group of k players settles in k - 1 transfers, so each extra group saves one.
  if (remainders.length === 0 && nonzeroNets.length <= MAX_PARTITION_NET_COUNT) {
    const groups = partitionIntoZeroSumGroups(nonzeroNets);
    const groupedTransfers = groups.flatMap((group) => matchGreedily(group).transfers);
    if (groupedTransfers.length < greedyTransfers.length) transfers = groupedTransfers;
  }

  const playerIds = playerNets.map(({ playerId }) => playerId);
  transfers.sort(
    (a, b) =>
      b.amountCents - a.amountCents || playerIds.indexOf(a.payerId) - playerIds.indexOf(b.payerId),
  );
  return { transfers, remainders };
}

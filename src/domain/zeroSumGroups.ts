// A subset of the items is a bit mask: bit i is set when items[i] is a member.

/** Returns the sum of every subset of values, indexed by mask. */
function calculateSubsetSums(values: readonly number[]): Float64Array {
  const sums = new Float64Array(2 ** values.length);
  values.forEach((value, index) => {
    const bit = 1 << index;
    for (let mask = 0; mask < bit; mask++) sums[bit | mask] = (sums[mask] ?? 0) + value;
  });
  return sums;
}

/**
 * Returns, for every subset, the maximum number of disjoint zero-sum groups within it.
 * That is the highest count with any one member removed, plus 1 if the subset itself sums to 0,
 * because its ungrouped members then form one more group.
 */
function countZeroSumGroups(sums: Float64Array): Uint8Array {
  const subsetCount = sums.length;
  const groupCounts = new Uint8Array(subsetCount);
  for (let mask = 1; mask < subsetCount; mask++) {
    let maxCount = 0;
    for (let bits = mask; bits !== 0; bits &= bits - 1) {
      const lowestBit = bits & -bits;
      const count = groupCounts[mask ^ lowestBit] ?? 0;
      if (count > maxCount) maxCount = count;
    }
    groupCounts[mask] = sums[mask] === 0 ? maxCount + 1 : maxCount;
  }
  return groupCounts;
}

/**
 * Partitions items into as many groups with a netCents sum of 0 as possible.
 * Each netCents must be nonzero, and their sum must be 0. Takes O(n * 2^n) time for n items.
 */
export function partitionIntoZeroSumGroups<Item extends { readonly netCents: number }>(
  items: readonly Item[],
): Item[][] {
  // Omitting the last item halves the search. Its group is whatever the other groups leave.
  const sums = calculateSubsetSums(items.slice(0, -1).map(({ netCents }) => netCents));
  const groupCounts = countZeroSumGroups(sums);
  const isMember = (mask: number, index: number): boolean => (mask & (1 << index)) !== 0;

  // Remove one item at a time along the path that produced the maximum count. Whenever the
  // remaining items sum to 0, the items removed since the previous zero sum are one group.
  const groups: Item[][] = [];
  let remainingMask = sums.length - 1;
  let groupMask = 1 << (items.length - 1);
  while (remainingMask !== 0) {
    const nextCount = (groupCounts[remainingMask] ?? 0) - (sums[remainingMask] === 0 ? 1 : 0);
    const removedIndex = items.findIndex(
      (_, index) =>
        isMember(remainingMask, index) && groupCounts[remainingMask ^ (1 << index)] === nextCount,
    );
    remainingMask ^= 1 << removedIndex;
    groupMask |= 1 << removedIndex;
    if (sums[remainingMask] === 0) {
      groups.push(items.filter((_, index) => isMember(groupMask, index)));
      groupMask = 0;
    }
  }
  return groups;
}

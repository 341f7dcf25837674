import { useDeferredValue } from 'react';

/** For a list that cannot be virtualized: returns its first rows on mount, then all of them. */
export function useDeferredRows<Row>(
  rows: readonly Row[],
  firstFrameRowCount: number,
): readonly Row[] {
  const isFirstFrame = useDeferredValue(false, true);
  return isFirstFrame && rows.length > firstFrameRowCount
    ? rows.slice(0, firstFrameRowCount)
    : rows;
}

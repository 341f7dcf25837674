import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { FeltFill } from './FeltFill';
import { colors } from '../theme/colors';
import { radii } from '../theme/radii';

/** The horizontal padding of a row inside a card. */
export const CARD_INSET = 14;

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.segment, styles.first, styles.last, style]} {...props} />;
}

export function FeltCard({ style, children }: ViewProps): ReactElement {
  return (
    <View style={[styles.felt, style]}>
      <FeltFill />
      {children}
    </View>
  );
}

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getSegmentPosition(index: number, rowCount: number): SegmentPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** One row of a card. Consecutive segments draw a single card, so the rows can be virtualized. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<SegmentPosition>): ReactElement {
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, marginHorizontal: CARD_INSET, backgroundColor: colors.border },
  felt: {
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: radii.hero,
    backgroundColor: colors.tableMiddle,
    overflow: 'hidden',
  },
});

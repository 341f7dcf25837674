import { StyleSheet } from 'react-native';

import { sizes, spacing } from './spacing';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  /** A child that does not fit moves to the next line, so long amounts are never truncated. */
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  trailing: { marginStart: 'auto', alignItems: 'flex-end', maxWidth: '100%' },
  column: { width: '100%', maxWidth: sizes.maxColumnWidth, alignSelf: 'center' },
  scrollContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});

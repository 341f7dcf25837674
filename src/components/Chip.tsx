import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { colors } from '../theme/colors';
import { layout } from '../theme/layout';
import { sizes, spacing } from '../theme/spacing';

interface Props {
  label: string;
  /** A radio chip stretches to fill its row. A checkbox chip shows an icon and fits its label. */
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, role = 'radio', isSelected, onPress }: Props): ReactElement {
  const color = isSelected ? 'accentBright' : 'textPrimary';
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, styles[role], isSelected && styles.selected]}
    >
      {role === 'checkbox' && (
        <Icon name={isSelected ? 'checkmark' : 'add'} size={16} color={color} />
      )}
      <Text variant="chip" color={color} style={layout.shrink}>
        {label}
      </Text>
    </PressableScale>
  );
}

export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  radio: { flexGrow: 1, paddingHorizontal: spacing.xs },
  checkbox: { paddingStart: spacing.md, paddingEnd: spacing.lg },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});

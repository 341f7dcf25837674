import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableOpacity } from './PressableOpacity';
import { Text } from './Text';
import { colors } from '../theme/colors';
import { radii } from '../theme/radii';
import { sizes, spacing } from '../theme/spacing';

interface Props {
  label: string;
  'aria-label': string;
  onPress: () => void;
  isAccented?: boolean;
  isDisabled?: boolean;
}

/** A 36-point button inside a full-size touch target. */
export function RowButton({
  label,
  isAccented = false,
  isDisabled = false,
  ...props
}: Props): ReactElement {
  return (
    <PressableOpacity disabled={isDisabled} style={styles.touchTarget} {...props}>
      <View style={[styles.surface, isAccented && styles.accented]}>
        <Text variant="label" color={isAccented ? 'accentBright' : 'textPrimary'} isCentered>
          {label}
        </Text>
      </View>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  surface: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  accented: { backgroundColor: colors.accentTint },
});

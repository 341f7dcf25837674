import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AccentFill } from './AccentFill';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { colors, type ColorName } from '../theme/colors';
import { layout } from '../theme/layout';
import { radii } from '../theme/radii';
import { sizes, spacing } from '../theme/spacing';

const LABEL_COLORS = {
  primary: 'textOnAccent',
  outline: 'accent',
  neutral: 'textPrimary',
  destructive: 'textPrimary',
  destructiveOutline: 'negative',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
}: Props): ReactElement {
  const color = LABEL_COLORS[variant];
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {variant === 'primary' && <AccentFill />}
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="button" color={color} isCentered style={layout.shrink}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.accentBorder },
  neutral: { backgroundColor: colors.surfaceRaised },
  destructive: { backgroundColor: colors.destructive },
  destructiveOutline: { borderWidth: 1, borderColor: colors.negativeBorder },
});

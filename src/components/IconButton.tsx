import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AccentFill } from './AccentFill';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { colors, type ColorName } from '../theme/colors';
import { radii } from '../theme/radii';
import { sizes } from '../theme/spacing';

const ICON_COLORS = {
  neutral: 'textPrimary',
  primary: 'textOnAccent',
  plain: 'textSecondary',
} satisfies Record<string, ColorName>;

interface Props {
  icon: IconName;
  'aria-label': string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
}

export function IconButton({ icon, variant = 'neutral', ...props }: Props): ReactElement {
  return (
    <PressableScale style={[styles.button, variant === 'neutral' && styles.neutral]} {...props}>
      {variant === 'primary' && <AccentFill />}
      <Icon name={icon} size={variant === 'neutral' ? 20 : 24} color={ICON_COLORS[variant]} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  neutral: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
});

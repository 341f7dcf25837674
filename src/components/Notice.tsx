import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { colors, type ColorName } from '../theme/colors';
import { layout } from '../theme/layout';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';

const TONES = {
  info: { icon: 'information-circle', color: 'textSecondary' },
  warning: { icon: 'warning', color: 'warning' },
  error: { icon: 'alert-circle', color: 'negative' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

interface Props extends PropsWithChildren {
  tone: keyof typeof TONES;
  message: string;
}

/** An inline message. With children, message is their heading. */
export function Notice({ tone, message, children }: Props): ReactElement {
  const { icon, color } = TONES[tone];
  // An error notice repeats a toast, which makes its own announcement.
  useAnnouncement(tone === 'warning' ? message : null);
  return (
    <View style={[styles.notice, styles[tone]]}>
      <View style={layout.row}>
        <Icon name={icon} size={18} color={color} />
        <Text variant={children ? 'name' : 'caption'} color={color} style={layout.fill}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  info: { borderColor: colors.border, backgroundColor: colors.surfaceRaised },
  warning: { borderColor: colors.warningBorder, backgroundColor: colors.warningTint },
  error: { borderColor: colors.negativeBorder, backgroundColor: colors.negativeTint },
});

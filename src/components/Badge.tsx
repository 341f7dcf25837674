import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { STATUS_LABELS } from '../domain/labels';
import type { PlayerState, SessionStatus } from '../domain/types';
import { colors, type ColorName } from '../theme/colors';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';

type Status = PlayerState | SessionStatus;

const BADGE_COLORS: Record<Status, { text: ColorName; background: ColorName }> = {
  seated: { text: 'seated', background: 'seatedTint' },
  left: { text: 'textSecondary', background: 'surfaceRaised' },
  active: { text: 'textOnAccent', background: 'accent' },
  ended: { text: 'textSecondary', background: 'surfaceRaised' },
};

export function Badge({ status }: { status: Status }): ReactElement {
  const { text, background } = BADGE_COLORS[status];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {status === 'active' && <View style={styles.dot} />}
      <Text variant="badge" color={text}>
        {STATUS_LABELS[status]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.textOnAccent },
});

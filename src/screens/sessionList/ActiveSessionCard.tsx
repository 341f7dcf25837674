import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SessionContentProps } from './EndedSessionRow';
import { Avatar, OverflowAvatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { FeltCard } from '../../components/Card';
import { HeroAmount } from '../../components/HeroAmount';
import { useContentWidth } from '../../components/screen/useContentWidth';
import { useIsNarrowWindow } from '../../components/screen/useIsNarrowWindow';
import { Text } from '../../components/Text';
import { NEGATIVE_POT_MESSAGE } from '../../domain/labels';
import { isSeated } from '../../domain/ledgerQueries';
import { getAmountParts } from '../../domain/money';
import { getPotColor } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';

const AVATAR_SIZE = 32;

export function ActiveSessionCard({
  overview,
  subtitle,
  moneyFormat,
}: SessionContentProps): ReactElement {
  const { session, players, totalPotCents } = overview;
  const innerWidth = useContentWidth() - 2 * spacing.lg;
  const seatedPlayers = players.filter(isSeated);
  const maxAvatarCount = useIsNarrowWindow() ? 3 : 6;
  const overflowCount = seatedPlayers.length - maxAvatarCount;

  return (
    <FeltCard style={styles.card}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="screenTitle">{session.name}</Text>
          <Text variant="caption" color="textOnTable">
            {subtitle}
          </Text>
        </View>
        <Badge status="active" />
      </View>
      <View>
        <Text variant="overline" color="accentBright">
          Total pot
        </Text>
        <View style={[layout.wrappingRow, styles.potRow]}>
          <HeroAmount
            parts={getAmountParts(totalPotCents, moneyFormat)}
            color={getPotColor(totalPotCents)}
            maxWidth={innerWidth}
            maxFontSize={32}
          />
          <View style={styles.avatars}>
            {seatedPlayers.slice(0, maxAvatarCount).map((player) => (
              <View key={player.id} style={styles.overlap}>
                <Avatar player={player} size={AVATAR_SIZE} hasRing />
              </View>
            ))}
            {overflowCount > 0 && (
              <View style={styles.overlap}>
                <OverflowAvatar count={overflowCount} size={AVATAR_SIZE} />
              </View>
            )}
          </View>
        </View>
        {totalPotCents < 0 && (
          <Text variant="caption" color="warning">
            {NEGATIVE_POT_MESSAGE}
          </Text>
        )}
      </View>
    </FeltCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  potRow: { justifyContent: 'space-between', rowGap: spacing.xs },
  avatars: { flexDirection: 'row', paddingStart: spacing.sm },
  overlap: { marginStart: -spacing.sm },
});

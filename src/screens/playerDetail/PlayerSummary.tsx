import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { HeroStat } from '../../components/HeroStat';
import { useContentWidth } from '../../components/screen/useContentWidth';
import { Stat, StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { getNetParts, type MoneyFormat } from '../../domain/money';
import type { Balance } from '../../domain/totals';
import type { Player } from '../../domain/types';
import { getNetColor } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';

interface Props {
  player: Player;
  balance: Balance;
  moneyFormat: MoneyFormat;
  isLive: boolean;
}

export function PlayerSummary({ player, balance, moneyFormat, isLive }: Props): ReactElement {
  const { inCents, outCents, netCents } = balance;
  const innerWidth = useContentWidth() - 2 * spacing.lg;
  return (
    <>
      <View style={styles.identity}>
        <Avatar player={player} size={64} reflectsState={isLive} />
        <View style={[layout.wrappingRow, styles.nameRow]}>
          <Text role="heading" variant="nameLarge" isCentered>
            {player.name}
          </Text>
          {isLive && <Badge status={player.state} />}
        </View>
      </View>
      <Card style={styles.card}>
        <HeroStat
          label="Net"
          labelColor="textSecondary"
          parts={getNetParts(netCents, moneyFormat)}
          color={getNetColor(netCents)}
          maxWidth={innerWidth}
        />
        <StatRow>
          <Stat label="In" amountCents={inCents} moneyFormat={moneyFormat} />
          <Stat label="Out" amountCents={outCents} moneyFormat={moneyFormat} />
        </StatRow>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  nameRow: { alignSelf: 'stretch', justifyContent: 'center', rowGap: spacing.xs },
  card: { gap: spacing.sm, padding: spacing.lg },
});

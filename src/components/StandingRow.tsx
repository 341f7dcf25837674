import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { CARD_INSET, CardSegment, type SegmentPosition } from './Card';
import { NetAmount } from './NetAmount';
import { PressableOpacity } from './PressableOpacity';
import { useIsNarrowWindow } from './screen/useIsNarrowWindow';
import { Text } from './Text';
import { formatPlayerTotalsLabel } from '../domain/labels';
import { formatAmount, type MoneyFormat } from '../domain/money';
import type { PlayerTotals } from '../domain/totals';
import { colors, getNetColor } from '../theme/colors';
import { layout } from '../theme/layout';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';

const BAR_HEIGHT = 4;

function NetBar({
  netCents,
  maxNetCents,
}: {
  netCents: number;
  maxNetCents: number;
}): ReactElement {
  const halfWidth = useIsNarrowWindow() ? 22 : 44;
  const fraction = netCents === 0 ? 0 : Math.abs(netCents) / maxNetCents;
  const width = Math.max(BAR_HEIGHT, fraction * halfWidth);
  const centerX = halfWidth + (Math.sign(netCents) * width) / 2;
  const backgroundColor = colors[getNetColor(netCents)];
  return (
    <View style={[styles.track, { width: 2 * halfWidth }]}>
      <View style={[styles.bar, { width, marginLeft: centerX - width / 2, backgroundColor }]} />
    </View>
  );
}

interface Props extends PlayerTotals, SegmentPosition {
  /** The absolute net that fills one side of the bar. */
  maxNetCents: number;
  moneyFormat: MoneyFormat;
  isLive: boolean;
  onPress: (playerId: string) => void;
}

export function StandingRow(props: Props): ReactElement {
  const { player, inCents, outCents, netCents, maxNetCents, moneyFormat, isLive, onPress } = props;
  const totalIn = `In\u00A0${formatAmount(inCents, moneyFormat)}`;
  const totalOut = `${isLive ? 'Out' : 'Stack'}\u00A0${formatAmount(outCents, moneyFormat)}`;
  return (
    <CardSegment isFirst={props.isFirst} isLast={props.isLast}>
      <PressableOpacity
        aria-label={formatPlayerTotalsLabel(props, moneyFormat, { isLive })}
        onPress={() => onPress(player.id)}
        style={styles.row}
      >
        <Avatar player={player} reflectsState={isLive} />
        <View style={layout.fill}>
          <View style={layout.wrappingRow}>
            <Text variant="name">{player.name}</Text>
            {isLive && player.state === 'left' && <Badge status="left" />}
            <View style={layout.trailing}>
              <NetAmount netCents={netCents} moneyFormat={moneyFormat} />
            </View>
          </View>
          <View style={layout.wrappingRow}>
            <Text variant="caption" color="textSecondary">
              {totalIn} · {totalOut}
            </Text>
            <NetBar netCents={netCents} maxNetCents={maxNetCents} />
          </View>
        </View>
      </PressableOpacity>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: CARD_INSET,
    paddingVertical: 6,
  },
  track: {
    marginStart: 'auto',
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  bar: { height: BAR_HEIGHT, borderRadius: radii.pill },
});

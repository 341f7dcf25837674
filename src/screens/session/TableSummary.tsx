import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SEAT_SIZE, TABLE_CORNER_RADIUS } from './seatLayout';
import { TableSeats } from './TableSeats';
import type { SessionViewProps } from './viewProps';
import { FeltFill } from '../../components/FeltFill';
import { HeroStat } from '../../components/HeroStat';
import { useContentWidth } from '../../components/screen/useContentWidth';
import { Stat, StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { NEGATIVE_POT_MESSAGE } from '../../domain/labels';
import { isSeated } from '../../domain/ledgerQueries';
import { getAmountParts } from '../../domain/money';
import { formatCount } from '../../domain/text';
import { colors, getPotColor } from '../../theme/colors';
import { spacing } from '../../theme/spacing';

const RIM_WIDTH = 7;
const MIN_TABLE_HEIGHT = 2 * TABLE_CORNER_RADIUS;

function formatOccupancy(seatedCount: number, playerCount: number): string {
  const occupancy =
    seatedCount === playerCount
      ? formatCount(playerCount, 'player')
      : `${seatedCount} of ${playerCount} seated`;
  return `on the table · ${occupancy}`;
}

/** The felt table with the pot and the seated players, above the totals in and out. */
export function TableSummary({ ledger, totals, moneyFormat }: SessionViewProps): ReactElement {
  const { potCents, inCents, outCents } = totals;
  const width = useContentWidth() - 2 * spacing.md;
  const [height, setHeight] = useState(MIN_TABLE_HEIGHT);
  const seatedPlayers = ledger.players.filter(isSeated);

  return (
    <View style={styles.summary}>
      <View
        onLayout={(event) => setHeight(Math.max(MIN_TABLE_HEIGHT, event.nativeEvent.layout.height))}
        style={[styles.table, { width }]}
      >
        <View style={styles.rim}>
          <View style={styles.felt}>
            <FeltFill />
            <HeroStat
              label="Total pot"
              labelColor="accentBright"
              parts={getAmountParts(potCents, moneyFormat)}
              color={getPotColor(potCents)}
              maxWidth={width - 2 * SEAT_SIZE}
            />

            <Text variant="caption" color={potCents < 0 ? 'warning' : 'textOnTable'} isCentered>
              {potCents < 0
                ? NEGATIVE_POT_MESSAGE
                : formatOccupancy(seatedPlayers.length, ledger.players.length)}
            </Text>
          </View>
        </View>
        <TableSeats seatedPlayers={seatedPlayers} width={width} height={height} />
      </View>
      <StatRow>
        <Stat label="Bought in" amountCents={inCents} moneyFormat={moneyFormat} />
        <Stat label="Cashed out" amountCents={outCents} moneyFormat={moneyFormat} />
      </StatRow>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xl, paddingTop: spacing.xl, paddingBottom: spacing.md },
  table: { alignSelf: 'center' },
  rim: {
    minHeight: MIN_TABLE_HEIGHT,
    padding: RIM_WIDTH,
    borderRadius: TABLE_CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.tableRim,
    boxShadow: '0 10px 24px rgba(0, 0, 0, 0.45)',
  },
  felt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 20,
    borderRadius: TABLE_CORNER_RADIUS - RIM_WIDTH,
    borderWidth: 1,
    borderColor: colors.accentHairline,
    backgroundColor: colors.tableMiddle,
    overflow: 'hidden',
  },
});

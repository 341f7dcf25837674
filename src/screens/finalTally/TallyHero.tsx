import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeltCard } from '../../components/Card';
import { HeroStat } from '../../components/HeroStat';
import { Icon } from '../../components/Icon';
import { NetAmount } from '../../components/NetAmount';
import { PressableOpacity } from '../../components/PressableOpacity';
import { useContentWidth } from '../../components/screen/useContentWidth';
import { useIsNarrowWindow } from '../../components/screen/useIsNarrowWindow';
import { Text } from '../../components/Text';
import { formatNet, getAmountParts, type MoneyFormat } from '../../domain/money';
import { formatDiscrepancy } from '../../domain/summary';
import type { Tally } from '../../domain/tally';
import { formatCount, formatNameList } from '../../domain/text';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/spacing';

interface Props {
  tally: Tally;
  moneyFormat: MoneyFormat;
  onShowTransfers: () => void;
}

export function TallyHero({ tally, moneyFormat, onShowTransfers }: Props): ReactElement {
  const { inCents, discrepancyCents, results, winners, transfers } = tally;
  const isNarrow = useIsNarrowWindow();
  const innerWidth = useContentWidth() - 2 * spacing.lg;
  const countStatus =
    discrepancyCents === 0
      ? 'every chip counted'
      : formatDiscrepancy(discrepancyCents, moneyFormat);
  const winnerNames = formatNameList(winners.map(({ player }) => player.name));
  const transferCount = formatCount(transfers.length, 'payment');

  return (
    <FeltCard style={styles.card}>
      <HeroStat
        label="Total pot"
        labelColor="accentBright"
        parts={getAmountParts(inCents, moneyFormat)}
        color="accentBright"
        maxWidth={innerWidth}
      />
      <Text variant="caption" color="textOnTable" isCentered style={styles.caption}>
        bought in by {formatCount(results.length, 'player')}
        {isNarrow ? '\n' : ' · '}
        {countStatus}
      </Text>
      {winners[0] && (
        <View style={[layout.wrappingRow, styles.footer]}>
          <View
            accessible
            role="group"
            aria-label={`Biggest winner: ${winnerNames}, ${formatNet(winners[0].netCents, moneyFormat)}`}
            style={[layout.row, styles.winners]}
          >
            <Icon name="trophy" size={18} color="accent" />
            <View style={[!isNarrow && layout.wrappingRow, layout.shrink]}>
              <Text variant="name">{winnerNames}</Text>
              <NetAmount netCents={winners[0].netCents} moneyFormat={moneyFormat} />
            </View>
          </View>
          {transfers.length > 0 && (
            <PressableOpacity
              aria-label={transferCount}
              onPress={onShowTransfers}
              style={[layout.trailing, layout.row, styles.link]}
            >
              <Text variant="chip" color="accentBright">
                {transferCount}
              </Text>
              <Icon name="arrow-down" size={14} color="accentBright" />
            </PressableOpacity>
          )}
        </View>
      )}
    </FeltCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  caption: { paddingBottom: spacing.md },
  footer: { borderTopWidth: 1, borderColor: colors.accentHairline },
  winners: { flexGrow: 1, maxWidth: '100%', paddingVertical: spacing.md },
  link: { minHeight: sizes.touchTarget },
});

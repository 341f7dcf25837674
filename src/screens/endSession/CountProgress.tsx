import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { HeroAmount } from '../../components/HeroAmount';
import { PinnedRegion } from '../../components/PinnedRegion';
import { useContentWidth } from '../../components/screen/useContentWidth';
import { useVisibleHeight } from '../../components/screen/useVisibleHeight';
import { Text } from '../../components/Text';
import type { FinalStackTotals } from '../../domain/finalStacks';
import { formatAmount, getAmountParts, type MoneyFormat } from '../../domain/money';
import { formatDiscrepancy } from '../../domain/summary';
import { formatCount } from '../../domain/text';
import { colors, type ColorName } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';

/** Below this visible height, the card collapses to leave room for the fields. */
const MIN_EXPANDED_HEIGHT = 600;

interface Props {
  totals: FinalStackTotals;
  moneyFormat: MoneyFormat;
}

export function getCountStatus({ totals, moneyFormat }: Props): { text: string; color: ColorName } {
  const { missingCount, uncountedCents } = totals;
  if (missingCount > 0 && uncountedCents >= 0) {
    const remainder =
      uncountedCents > 0
        ? formatAmount(uncountedCents, moneyFormat)
        : formatCount(missingCount, 'player');
    return { text: `${remainder} left to count`, color: 'accent' };
  }
  if (uncountedCents === 0) return { text: 'Every chip counted', color: 'positive' };
  return {
    text: `Discrepancy ${formatDiscrepancy(uncountedCents, moneyFormat)}`,
    color: 'warning',
  };
}

export function CountProgress(props: Props): ReactElement {
  const { totals, moneyFormat } = props;
  const { countedCents, potCents } = totals;
  const isExpanded = useVisibleHeight() >= MIN_EXPANDED_HEIGHT;
  const innerWidth = useContentWidth() - 2 * spacing.lg;
  const status = getCountStatus(props);
  const counted = formatAmount(countedCents, moneyFormat);
  const pot = formatAmount(potCents, moneyFormat);
  const percentage = potCents > 0 ? Math.min(100, (100 * countedCents) / potCents) : 100;

  const progressBar = (
    <View style={styles.track}>
      <View
        style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[status.color] }]}
      />
    </View>
  );
  const statusText = (
    <Text variant="chip" color={status.color}>
      {status.text}
    </Text>
  );

  return (
    <PinnedRegion
      accessible
      role="group"
      aria-label={`Counted ${counted} of ${pot}. ${status.text}`}
      style={styles.region}
    >
      {isExpanded ? (
        <Card style={styles.card}>
          <View>
            <Text variant="overline" color="textSecondary">
              Counted
            </Text>
            <View style={layout.wrappingRow}>
              <HeroAmount
                parts={getAmountParts(countedCents, moneyFormat)}
                color="textPrimary"
                maxWidth={innerWidth}
                maxFontSize={32}
              />
              <Text color="textSecondary" style={styles.potCaption}>
                of {pot} on the table
              </Text>
            </View>
          </View>
          {progressBar}
          {statusText}
        </Card>
      ) : (
        <>
          <View style={[layout.wrappingRow, styles.collapsedRow]}>
            <Text variant="caption" color="textSecondary">
              <Text variant="amountSmall">{counted}</Text> of {pot}
            </Text>
            {statusText}
          </View>
          {progressBar}
        </>
      )}
    </PinnedRegion>
  );
}

const styles = StyleSheet.create({
  region: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  card: { gap: spacing.md, padding: spacing.lg },
  potCaption: { paddingTop: spacing.sm },
  collapsedRow: { justifyContent: 'space-between' },
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  bar: { height: 6, borderRadius: radii.pill },
});

import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, Line, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { calculateStepChart, CHART_PADDING } from './stepChart';
import { Card, CARD_INSET } from '../../components/Card';
import { useContentWidth } from '../../components/screen/useContentWidth';
import { Text } from '../../components/Text';
import { formatDate } from '../../domain/dates';
import { formatAmount, type MoneyFormat } from '../../domain/money';
import { calculatePotHistory } from '../../domain/totals';
import type { Transaction } from '../../domain/types';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';

const CHART_HEIGHT = 100;

interface Props {
  transactions: readonly Transaction[];
  moneyFormat: MoneyFormat;
}

export function PotChart({ transactions, moneyFormat }: Props): ReactElement {
  const gradientId = useId();
  const width = useContentWidth() - 2 * (CARD_INSET + 1);
  const samples = calculatePotHistory(transactions);
  const chart = calculateStepChart(samples, width, CHART_HEIGHT);
  const peak = `Peak ${formatAmount(chart.peakCents, moneyFormat)}`;

  return (
    <Card accessible role="img" aria-label={`Pot over time. ${peak}`} style={styles.card}>
      <View style={[layout.wrappingRow, styles.labels]}>
        <Text variant="overline" color="textSecondary">
          Pot over time
        </Text>
        <Text variant="caption" color="textSecondary">
          {peak}
        </Text>
      </View>
      <Svg width={width} height={CHART_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.35} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Line
          x1={0}
          x2={width}
          y1={chart.zeroY}
          y2={chart.zeroY}
          stroke={colors.fieldBorder}
          strokeDasharray="2 4"
        />
        <Path d={chart.areaPath} fill={`url(#${gradientId})`} />
        <Path
          d={chart.linePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={chart.endX} cy={chart.endY} r={CHART_PADDING - 1} fill={colors.accentBright} />
      </Svg>
      <View style={[layout.wrappingRow, styles.labels]}>
        <Text variant="caption" color="textSecondary">
          {samples[0] && formatDate(samples[0].at, 'time', moneyFormat.locale)}
        </Text>
        <Text variant="caption" color="textSecondary">
          Now
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginBottom: spacing.md,
    paddingHorizontal: CARD_INSET,
    paddingVertical: spacing.md,
  },
  labels: { justifyContent: 'space-between' },
});

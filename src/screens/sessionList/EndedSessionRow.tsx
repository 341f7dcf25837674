import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { CARD_INSET } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatAmount, type MoneyFormat } from '../../domain/money';
import type { SessionOverview } from '../../domain/sessionOverview';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';

export interface SessionContentProps {
  overview: SessionOverview;
  subtitle: string;
  moneyFormat: MoneyFormat;
}

export function EndedSessionRow({
  overview,
  subtitle,
  moneyFormat,
}: SessionContentProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={layout.wrappingRow}>
        <Text variant="name">{overview.session.name}</Text>
        <Text variant="amount" style={layout.trailing}>
          {formatAmount(overview.totalPotCents, moneyFormat)}
        </Text>
      </View>
      <View style={layout.row}>
        <Text variant="caption" color="textSecondary" style={layout.fill}>
          {subtitle}
        </Text>
        <Badge status="ended" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_INSET, paddingVertical: spacing.md },
});

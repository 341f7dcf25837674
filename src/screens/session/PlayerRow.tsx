import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { FadeIn } from '../../components/FadeIn';
import { Icon } from '../../components/Icon';
import { NetAmount } from '../../components/NetAmount';
import { PressableOpacity } from '../../components/PressableOpacity';
import { RowButton } from '../../components/RowButton';
import { useIsNarrowWindow } from '../../components/screen/useIsNarrowWindow';
import { Text } from '../../components/Text';
import { formatPlayerTotalsLabel } from '../../domain/labels';
import { isSeated } from '../../domain/ledgerQueries';
import { formatAmount, type MoneyFormat } from '../../domain/money';
import type { PlayerTotals } from '../../domain/totals';
import { useStackNavigation } from '../../navigation/routes';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/spacing';

/** Side by side with the labels above, or stacked with the labels in front on a narrow window. */
function LabeledAmounts({
  amountByLabel,
}: {
  amountByLabel: Record<string, string>;
}): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <View aria-hidden style={[styles.constrained, !isNarrow && layout.wrappingRow]}>
      {Object.entries(amountByLabel).map(([label, amount]) => (
        <View key={label} style={isNarrow ? layout.wrappingRow : styles.amountColumn}>
          <Text variant="captionSmall" color="textSecondary" style={styles.amountLabel}>
            {label}
          </Text>
          <Text variant="amountSmall">{amount}</Text>
        </View>
      ))}
    </View>
  );
}

interface Props extends PlayerTotals {
  moneyFormat: MoneyFormat;
  isNew: boolean;
}

/** Three sibling buttons: VoiceOver cannot reach a button nested inside another. */
export const PlayerRow = memo(function PlayerRow(props: Props): ReactElement {
  const { player, inCents, outCents, netCents, moneyFormat, isNew } = props;
  const navigation = useStackNavigation();
  const params = { sessionId: player.sessionId, playerId: player.id };

  return (
    <FadeIn isEnabled={isNew}>
      <Card style={styles.card}>
        <PressableOpacity
          aria-label={formatPlayerTotalsLabel(props, moneyFormat, { isLive: true })}
          onPress={() => navigation.navigate('PlayerDetail', params)}
          style={[layout.wrappingRow, styles.summary]}
        >
          <View style={[layout.row, styles.constrained]}>
            <Avatar player={player} reflectsState />
            <View style={[layout.wrappingRow, layout.shrink]}>
              <Text variant="name">{player.name}</Text>
              <Badge status={player.state} />
            </View>
          </View>
          <View style={[layout.trailing, layout.row]}>
            <NetAmount netCents={netCents} moneyFormat={moneyFormat} />
            <Icon name="chevron-forward" size={14} color="textSecondary" />
          </View>
        </PressableOpacity>
        <View style={layout.wrappingRow}>
          <LabeledAmounts
            amountByLabel={{
              In: formatAmount(inCents, moneyFormat),
              Out: formatAmount(outCents, moneyFormat),
            }}
          />
          <View style={[layout.trailing, layout.wrappingRow]}>
            <RowButton
              label="Rebuy"
              aria-label={`Rebuy ${player.name}`}
              isAccented
              isDisabled={!isSeated(player)}
              onPress={() =>
                navigation.navigate('NewTransactionSheet', { ...params, kind: 'rebuy' })
              }
            />
            <RowButton
              label="Cash out"
              aria-label={`Cash out ${player.name}`}
              isDisabled={!isSeated(player)}
              onPress={() =>
                navigation.navigate('NewTransactionSheet', { ...params, kind: 'cashout' })
              }
            />
          </View>
        </View>
      </Card>
    </FadeIn>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  summary: { minHeight: sizes.touchTarget, paddingTop: 10, paddingBottom: spacing.xs },
  constrained: { maxWidth: '100%' },
  amountColumn: { minWidth: 72, maxWidth: '100%', paddingEnd: spacing.xs },
  amountLabel: { minWidth: 22 },
});

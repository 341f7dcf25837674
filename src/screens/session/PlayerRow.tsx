import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { FadeIn } from '../../components/FadeIn';
import { Icon } from '../../components/Icon';
import { NetAmount } from '../../components/NetAmount';
import { PressableRow } from '../../components/PressableRow';
import { RowButton } from '../../components/RowButton';
import { Text } from '../../components/Text';
import { formatPlayerTotalsLabel } from '../../domain/labels';
import { isSeated } from '../../domain/ledgerQueries';
import { formatAmount, type MoneyFormat } from '../../domain/money';
import type { PlayerTotals } from '../../domain/totals';
import { useStackNavigation } from '../../navigation/routes';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/spacing';

function LabeledAmount({ label, amount }: { label: string; amount: string }): ReactElement {
  return (
    <View aria-hidden style={styles.labeledAmount}>
      <Text variant="captionSmall" color="textSecondary">
        {label}
      </Text>
      <Text variant="amountSmall">{amount}</Text>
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
        <PressableRow
          aria-label={formatPlayerTotalsLabel(props, moneyFormat, { isLive: true })}
          onPress={() => navigation.navigate('PlayerDetail', params)}
          style={[layout.wrappingRow, styles.summary]}
        >
          <View style={[layout.row, styles.identity]}>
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
        </PressableRow>
        <View style={layout.wrappingRow}>
          <LabeledAmount label="In" amount={formatAmount(inCents, moneyFormat)} />
          <LabeledAmount label="Out" amount={formatAmount(outCents, moneyFormat)} />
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
  identity: { maxWidth: '100%' },
  labeledAmount: { minWidth: '20%', maxWidth: '100%' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CARD_INSET } from '../../components/Card';
import { RowButton } from '../../components/RowButton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { formatAmount, type MoneyFormat } from '../../domain/money';
import { isolateText } from '../../domain/text';
import type { Player, Transaction } from '../../domain/types';
import { useLedgerActions } from '../../hooks/appContext';
import { useWrite } from '../../hooks/useWrite';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';

interface Props {
  player: Player;
  priorCashOut: Transaction;
  moneyFormat: MoneyFormat;
}

export function MarkAsLeftCard({ player, priorCashOut, moneyFormat }: Props): ReactElement {
  const actions = useLedgerActions();
  const { runWrite } = useWrite();

  function markAsLeft(): void {
    runWrite({
      write: () => actions.setPlayerState(player.sessionId, player.id, 'left'),
      onSuccess: () => showToast({ message: `${isolateText(player.name)} marked as left` }),
    });
  }

  return (
    <Card style={[layout.wrappingRow, styles.card]}>
      <Text variant="caption" color="textSecondary" style={styles.message}>
        Left earlier with {formatAmount(priorCashOut.amountCents, moneyFormat)}. No new chips to
        cash out?
      </Text>
      <RowButton label="Mark as left" aria-label="Mark as left" isAccented onPress={markAsLeft} />
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, flexBasis: 160 },
  card: { marginTop: spacing.sm, paddingHorizontal: CARD_INSET, paddingVertical: spacing.sm },
});

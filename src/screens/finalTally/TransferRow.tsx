import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { CARD_INSET } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatAmount, type MoneyFormat } from '../../domain/money';
import { formatTransfer } from '../../domain/summary';
import type { PlayerTransfer } from '../../domain/tally';
import { isolateText } from '../../domain/text';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';

const MAX_SHORT_NAME_LENGTH = 10;

export function TransferRow({
  transfer,
  moneyFormat,
}: {
  transfer: PlayerTransfer;
  moneyFormat: MoneyFormat;
}): ReactElement {
  const { payer, payee, amountCents } = transfer;
  const hasShortNames = Math.max(payer.name.length, payee.name.length) <= MAX_SHORT_NAME_LENGTH;
  return (
    <View
      accessible
      role="group"
      aria-label={formatTransfer(transfer, moneyFormat)}
      style={[layout.wrappingRow, styles.row]}
    >
      <View style={styles.avatars}>
        <Avatar player={payer} />
        <Icon name="arrow-forward" size={14} color="textSecondary" />
        <Avatar player={payee} />
      </View>
      <Text color="textSecondary" style={hasShortNames && styles.shortSentence}>
        <Text variant="name">{isolateText(payer.name)}</Text> pays{' '}
        <Text variant="name">{isolateText(payee.name)}</Text>
      </Text>
      <Text variant="amount" color="accentBright" style={layout.trailing}>
        {formatAmount(amountCents, moneyFormat)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xs, paddingHorizontal: CARD_INSET, paddingVertical: spacing.lg },
  avatars: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginEnd: spacing.xs },
  // Wraps between the avatars and the amount. A longer sentence takes a line of its own.
  shortSentence: { flexGrow: 1, flexBasis: 84 },
});

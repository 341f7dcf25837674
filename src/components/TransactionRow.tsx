import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from './Avatar';
import { CARD_INSET, CardSegment, type SegmentPosition } from './Card';
import { Icon, type IconName } from './Icon';
import { PressableOpacity } from './PressableOpacity';
import { useIsNarrowWindow } from './screen/useIsNarrowWindow';
import { Text } from './Text';
import { formatTransactionTime } from '../domain/dates';
import { getTransactionLabel } from '../domain/labels';
import { formatAmount, type MoneyFormat } from '../domain/money';
import { isolateText } from '../domain/text';
import type { Player, Transaction, TransactionKind } from '../domain/types';
import { colors } from '../theme/colors';
import { layout } from '../theme/layout';
import { radii } from '../theme/radii';

const ICON_SIZE = 32;

const KIND_ICONS: Record<TransactionKind, IconName> = {
  buyin: 'enter-outline',
  rebuy: 'add',
  cashout: 'exit-outline',
};

interface Props extends SegmentPosition {
  transaction: Transaction;
  /** When set, the row shows this player's avatar and name. */
  player?: Player;
  sessionStartedAt: number;
  moneyFormat: MoneyFormat;
  /** Omit for a read-only row. */
  onPress?: (transactionId: string) => void;
}

export function TransactionRow({
  transaction,
  player,
  sessionStartedAt,
  moneyFormat,
  onPress,
  isFirst,
  isLast,
}: Props): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const kindLabel = getTransactionLabel(transaction);
  const amount = formatAmount(transaction.amountCents, moneyFormat);
  const time = formatTransactionTime(transaction.at, sessionStartedAt, moneyFormat.locale);
  const note = transaction.note ?? (transaction.amountCents === 0 ? 'Busted' : null);
  const accessibilityLabel = [player?.name, `${kindLabel} ${amount}`, time, note]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      {player ? (
        <Avatar player={player} size={ICON_SIZE} />
      ) : (
        <View style={styles.kindIcon}>
          <Icon name={KIND_ICONS[transaction.kind]} size={16} color="accent" />
        </View>
      )}
      <View style={layout.fill}>
        <View style={layout.wrappingRow}>
          <Text color="textSecondary">
            <Text variant="name">{player ? isolateText(player.name) : kindLabel}</Text>
            {player && !isNarrow && ` · ${kindLabel}`}
          </Text>
          <View style={[layout.trailing, layout.row]}>
            <Text variant="amount" style={layout.shrink}>
              {amount}
            </Text>
            {onPress && <Icon name="chevron-forward" size={14} color="textSecondary" />}
          </View>
        </View>
        <Text variant="caption" color="textSecondary">
          {player && isNarrow && `${kindLabel} · `}
          {time}
          {note !== null && ` · ${isolateText(note)}`}
        </Text>
      </View>
    </>
  );

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {onPress ? (
        <PressableOpacity
          aria-label={accessibilityLabel}
          accessibilityHint="Edits this entry"
          onPress={() => onPress(transaction.id)}
          style={styles.row}
        >
          {content}
        </PressableOpacity>
      ) : (
        <View accessible role="group" aria-label={accessibilityLabel} style={styles.row}>
          {content}
        </View>
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: CARD_INSET,
    paddingVertical: 11,
  },
  kindIcon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});

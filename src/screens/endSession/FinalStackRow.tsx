import type { ReactElement, RefObject } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { CARD_INSET, type SegmentPosition } from '../../components/Card';
import { FieldError } from '../../components/form/FieldError';
import { AMOUNT_INPUT_PROPS } from '../../components/form/Input';
import { InputBox } from '../../components/form/InputBox';
import { RowButton } from '../../components/RowButton';
import { useIsNarrowWindow } from '../../components/screen/useIsNarrowWindow';
import { Text } from '../../components/Text';
import { getErrorMessage } from '../../domain/errorMessages';
import { formatPriorCashOut } from '../../domain/labels';
import { formatAmount, type MoneyFormat } from '../../domain/money';
import { parseAmount } from '../../domain/parseAmount';
import type { PlayerTotals } from '../../domain/totals';
import type { Transaction } from '../../domain/types';
import { useLedgerActions, useLedgerState } from '../../hooks/appContext';
import { useStackNavigation } from '../../navigation/routes';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/spacing';
import { fontFamilies } from '../../theme/typography';

/** Fits "Busted" beside an empty input, so the row keeps its layout when that button disappears. */
const CONTROLS_WIDTH = 152;

// Above any of these limits, the controls move below the name.
const MAX_INLINE_FONT_SCALE = 1.15;
const MAX_INLINE_NAME_LENGTH = 16;
const MAX_INLINE_AMOUNT_LENGTH = 10;

function getDraftErrorMessage(text: string, moneyFormat: MoneyFormat): string | null {
  const amount = parseAmount(text, moneyFormat);
  if (amount.ok || amount.error === 'amountRequired') return null;
  const message = getErrorMessage(amount.error, moneyFormat);
  return amount.error === 'amountTooLarge'
    ? `${message}. Log the rest as a partial cash-out first.`
    : message;
}

interface Props extends SegmentPosition {
  totals: PlayerTotals;
  priorCashOut: Transaction | undefined;
  moneyFormat: MoneyFormat;
  inputRef: RefObject<TextInput | null>;
  onNext: () => void;
}

export function FinalStackRow({
  totals,
  priorCashOut,
  moneyFormat,
  inputRef,
  onNext,
  isFirst,
  isLast,
}: Props): ReactElement {
  const { player, inCents, outCents } = totals;
  const navigation = useStackNavigation();
  const { setFinalStackDraft } = useLedgerActions();
  const text = useLedgerState(
    ({ finalStackDrafts }) => finalStackDrafts.get(player.id)?.text ?? '',
  );
  const setText = (nextText: string): void => setFinalStackDraft(player, nextText);
  const errorMessage = getDraftErrorMessage(text, moneyFormat);
  const priorAmount = formatAmount(priorCashOut?.amountCents ?? 0, moneyFormat);

  const captionAmount = formatAmount(outCents > 0 ? outCents : inCents, moneyFormat);

  const isNarrow = useIsNarrowWindow();
  const { fontScale } = useWindowDimensions();
  const isStacked =
    fontScale > MAX_INLINE_FONT_SCALE ||
    player.name.length > MAX_INLINE_NAME_LENGTH ||
    Math.max(captionAmount.length, moneyFormat.currencySymbol.length + text.length) >
      MAX_INLINE_AMOUNT_LENGTH;

  function enterZero(): void {
    setText('0');
    if (inputRef.current?.isFocused()) onNext();
  }

  return (
    <View style={styles.row}>
      <View style={isStacked ? styles.stacked : layout.row}>
        <View style={styles.identity}>
          {!isNarrow && <Avatar player={player} size={32} />}
          <View style={layout.shrink}>
            <Text variant="name">{player.name}</Text>
            <Text variant="caption" color="textSecondary">
              {outCents > 0 ? 'Already out' : 'In'} {captionAmount}
            </Text>
          </View>
        </View>
        <View style={[layout.wrappingRow, !isStacked && styles.inlineControls]}>
          {text === '' && !priorCashOut && (
            <RowButton label="Busted" aria-label={`Busted ${player.name}`} onPress={enterZero} />
          )}
          <InputBox
            {...AMOUNT_INPUT_PROPS}
            aria-label={`Final count for ${player.name}`}
            field={{ text, setText, errorMessage, inputRef }}
            autoFocus={isFirst}
            returnKeyType={isLast ? 'done' : 'next'}
            onSubmitEditing={onNext}
            prefix={
              <Text variant="bodyStrong" color="textSecondary">
                {moneyFormat.currencySymbol}
              </Text>
            }
            boxStyle={styles.box}
            style={styles.input}
          />
        </View>
      </View>
      <FieldError message={errorMessage} />
      {priorCashOut && (
        <View>
          <Text variant="caption" color="warning">
            {formatPriorCashOut(priorCashOut, moneyFormat)}
          </Text>
          <View style={layout.wrappingRow}>
            <RowButton
              label="No new chips"
              aria-label={`No new chips for ${player.name}`}
              isAccented
              onPress={enterZero}
            />
            <RowButton
              label={`Correct ${priorAmount}`}
              aria-label={`Correct ${priorAmount} for ${player.name}`}
              onPress={() =>
                navigation.navigate('EditTransactionSheet', {
                  sessionId: player.sessionId,
                  transactionId: priorCashOut.id,
                })
              }
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: CARD_INSET, paddingVertical: spacing.sm },
  stacked: { gap: spacing.sm, paddingVertical: spacing.xs },
  identity: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  inlineControls: { width: CONTROLS_WIDTH },
  box: { flexGrow: 1, flexBasis: 64 },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    fontFamily: fontFamilies.semibold,
    textAlign: 'right',
  },
});

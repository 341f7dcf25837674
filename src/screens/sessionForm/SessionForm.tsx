import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { CurrencySymbolField } from '../../components/form/CurrencySymbolField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { FormScrollView } from '../../components/screen/FormScrollView';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { DiscardPrompt } from '../../components/sheet/DiscardPrompt';
import { Text } from '../../components/Text';
import { parseDefaultBuyIn } from '../../domain/formValues';
import { formatAmountInput, formatSymbol } from '../../domain/money';
import type { SessionValues } from '../../domain/operations/sessionOperations';
import type { Result } from '../../domain/result';
import type { Ledger } from '../../domain/types';
import { validateCurrencySymbol, validateSessionName } from '../../domain/validation';
import { reportInvalidFields, useField } from '../../hooks/useField';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useWrite } from '../../hooks/useWrite';
import { useStackNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/spacing';

const COMMON_BUY_INS_CENTS = [1_000, 2_000, 5_000, 10_000];

interface Props {
  title: string;
  submitLabel: string;
  initialValues: SessionValues;
  saveSession: (values: SessionValues) => Promise<Result<Ledger>>;
  onSaved: (ledger: Ledger) => void;
}

export function SessionForm({
  title,
  submitLabel,
  initialValues,
  saveSession,
  onSaved,
}: Props): ReactElement {
  const navigation = useStackNavigation();
  const { runWrite, errorMessage } = useWrite();
  const symbol = useField(initialValues.currencySymbol, validateCurrencySymbol, useMoneyFormat());
  const moneyFormat = useMoneyFormat(
    symbol.result.ok ? symbol.result.value : initialValues.currencySymbol,
  );
  const name = useField(initialValues.name, validateSessionName, moneyFormat);
  const buyIn = useField(
    formatAmountInput(initialValues.defaultBuyInCents, moneyFormat),
    (text) => parseDefaultBuyIn(text, moneyFormat),
    moneyFormat,
  );

  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(name.isDirty || buyIn.isDirty || symbol.isDirty, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(blockedAction ? null : data.action);
  });

  function submitForm(): void {
    if (!name.result.ok || !buyIn.result.ok || !symbol.result.ok) {
      reportInvalidFields([name, buyIn, symbol]);
      return;
    }
    const values = {
      name: name.result.value,
      defaultBuyInCents: buyIn.result.value,
      currencySymbol: symbol.result.value,
    };
    runWrite({
      write: () => saveSession(values),
      onSuccess: (ledger) => {
        isSavedRef.current = true;
        onSaved(ledger);
      },
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}
      footer={
        blockedAction ? (
          <DiscardPrompt
            onCancel={() => setBlockedAction(null)}
            onDiscard={() => navigation.dispatch(blockedAction)}
          />
        ) : (
          <>
            {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
            <Button label={submitLabel} onPress={submitForm} />
          </>
        )
      }
    >
      <FormScrollView>
        <View style={styles.fields}>
          <TextField
            label="Session name"
            field={name}
            selectTextOnFocus
            returnKeyType="next"
            onSubmitEditing={buyIn.focusInput}
          />
          <TextField
            label="Default buy-in (optional)"
            field={buyIn}
            currencySymbol={moneyFormat.currencySymbol}
            onSubmitEditing={submitForm}
          >
            <ChipRow>
              {COMMON_BUY_INS_CENTS.map((amountCents) => (
                <Chip
                  key={amountCents}
                  label={`${formatSymbol(moneyFormat.currencySymbol)}${amountCents / 100}`}
                  isSelected={buyIn.result.ok && buyIn.result.value === amountCents}
                  onPress={() => buyIn.setText(formatAmountInput(amountCents, moneyFormat))}
                />
              ))}
            </ChipRow>
            <Text variant="caption" color="textSecondary">
              Pre-fills every buy-in and rebuy.
            </Text>
          </TextField>
          <CurrencySymbolField
            label="Currency symbol"
            field={symbol}
            onSubmitEditing={submitForm}
          />
        </View>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.xl, paddingTop: spacing.sm } });

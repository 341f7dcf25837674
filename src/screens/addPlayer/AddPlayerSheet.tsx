import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAddPlayerForm } from './useAddPlayerForm';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip, ChipRow } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/sheet/Sheet';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import { Text } from '../../components/Text';
import { formatAmount } from '../../domain/money';
import type { NewPlayers } from '../../domain/operations/playerOperations';
import { formatNameList } from '../../domain/text';
import type { Ledger } from '../../domain/types';
import { useLedgerActions } from '../../hooks/appContext';
import { useLedger } from '../../hooks/useLedger';
import { useLedgerToast } from '../../hooks/useLedgerToast';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useSheet } from '../../hooks/useSheet';
import { useWrite } from '../../hooks/useWrite';
import type { RouteProps } from '../../navigation/routes';
import { spacing } from '../../theme/spacing';
import { NotFoundScreen } from '../status/NotFoundScreen';

interface Props {
  ledger: Ledger;
  initialNames: readonly string[];
}

function AddPlayerContent({ ledger, initialNames }: Props): ReactElement {
  const sessionId = ledger.session.id;
  const actions = useLedgerActions();
  const moneyFormat = useMoneyFormat(ledger.session.currencySymbol);
  // The ledger before the final write, so that the suggestions do not reflow during the close.
  const [closingLedger, setClosingLedger] = useState<Ledger | null>(null);
  const form = useAddPlayerForm(closingLedger ?? ledger, initialNames, moneyFormat);
  const sheet = useSheet({ hasUnsavedInput: form.hasUnsavedInput });
  const { runWrite, errorMessage } = useWrite();
  const { showLedgerToast, createWriteAction } = useLedgerToast(moneyFormat);

  function showAddedToast(savedLedger: Ledger, { names, buyInCents }: NewPlayers): void {
    const playerIds = savedLedger.players.slice(-names.length).map(({ id }) => id);
    const subject = names.length === 1 ? formatNameList(names) : `${names.length} players`;
    const amount = formatAmount(buyInCents, moneyFormat) + (names.length === 1 ? '' : ' each');
    const undoAction = createWriteAction({
      label: 'Undo',
      write: () => actions.removePlayers(sessionId, playerIds),
      successMessage: `${subject} removed`,
    });
    showLedgerToast(savedLedger, `${subject} bought in for ${amount}`, undoAction);
  }

  function addAndContinue(): void {
    const input = form.validateForm();
    if (!input) return;
    runWrite({
      write: () => actions.addPlayers(sessionId, input),
      isRepeatable: true,
      onSuccess: (savedLedger) => {
        form.clearNames();
        form.name.focusInput();
        showAddedToast(savedLedger, input);
      },
    });
  }

  function addAndClose(): void {
    const input = form.validateForm();
    if (!input) return;
    runWrite({
      write: () => actions.addPlayers(sessionId, input),
      onSuccess: (savedLedger) => {
        setClosingLedger(ledger);
        sheet.closeSheet(() => showAddedToast(savedLedger, input));
      },
    });
  }

  const playerCount = form.name.result.ok ? form.name.result.value.length : 0;
  const addLabel = playerCount > 1 ? `Add ${playerCount} players` : 'Add to game';
  const [initialPlayerCount] = useState(ledger.players.length);
  const isDone = ledger.players.length > initialPlayerCount && !form.hasPendingPlayers;

  return (
    <Sheet
      controller={sheet}
      aria-label="Add player"
      header={<SheetHeader title="Add player" onClose={sheet.requestClose} />}
      errorMessage={errorMessage}
      footer={
        <ButtonRow>
          <Button
            label="Add another"
            variant="neutral"
            isDisabled={!form.hasPendingPlayers}
            onPress={addAndContinue}
          />
          <Button
            label={isDone ? 'Done' : addLabel}
            onPress={isDone ? sheet.closeSheet : addAndClose}
          />
        </ButtonRow>
      }
    >
      <TextField
        label="Name"
        field={form.name}
        placeholder="Someone new"
        autoFocus={initialNames.length === 0}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={addAndContinue}
      />
      {form.suggestedNames.length > 0 && (
        <View style={styles.suggestions}>
          <Text variant="label" color="textSecondary">
            Recent players
          </Text>
          <ChipRow>
            {form.suggestedNames.map((name) => (
              <Chip
                key={name}
                role="checkbox"
                label={name}
                isSelected={form.selectedNames.includes(name)}
                onPress={() => form.toggleName(name)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <TextField
        label="Starting buy-in"
        field={form.buyIn}
        currencySymbol={moneyFormat.currencySymbol}
        returnKeyType="next"
        onSubmitEditing={addAndContinue}
      />
    </Sheet>
  );
}

export function AddPlayerSheet({ route }: RouteProps<'AddPlayerSheet'>): ReactElement {
  const ledger = useLedger(route.params.sessionId);
  if (!ledger) return <NotFoundScreen subject="session" />;
  return <AddPlayerContent ledger={ledger} initialNames={route.params.selectedNames ?? []} />;
}

const styles = StyleSheet.create({ suggestions: { gap: spacing.sm } });

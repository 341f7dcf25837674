import { useState } from 'react';

import { parseTransactionAmount } from '../../domain/formValues';
import { formatAmountInput, type MoneyFormat } from '../../domain/money';
import type { NewPlayers } from '../../domain/operations/playerOperations';
import { createSuccess, type Result } from '../../domain/result';
import {
  filterSuggestedNames,
  listRecentPlayerNames,
  listRecentSessions,
  suggestBuyInCents,
} from '../../domain/suggestions';
import { getNameKey } from '../../domain/text';
import type { Ledger } from '../../domain/types';
import { validatePlayerName } from '../../domain/validation';
import { useLedgerState } from '../../hooks/appContext';
import { reportInvalidFields, useField, type Field } from '../../hooks/useField';

interface AddPlayerForm {
  /** Its result holds the selected names followed by the typed name. */
  readonly name: Field<readonly string[]>;
  readonly buyIn: Field<number>;
  readonly suggestedNames: readonly string[];
  readonly selectedNames: readonly string[];
  readonly hasPendingPlayers: boolean;
  readonly hasUnsavedInput: boolean;
  readonly toggleName: (name: string) => void;
  readonly clearNames: () => void;
  /** Returns null, and shows the field errors, when the form is invalid. */
  readonly validateForm: () => NewPlayers | null;
}

export function useAddPlayerForm(
  ledger: Ledger,
  initialNames: readonly string[],
  moneyFormat: MoneyFormat,
): AddPlayerForm {
  const overviews = useLedgerState((state) => state.overviews);
  const recentSessions = listRecentSessions(overviews, ledger.session.id);
  const recentNames = listRecentPlayerNames(recentSessions, ledger);
  const [selectedNames, setSelectedNames] = useState(initialNames);

  function parseNames(text: string): Result<readonly string[]> {
    const isAlreadySelected = selectedNames.map(getNameKey).includes(getNameKey(text));
    const isSelectionOnly = selectedNames.length > 0 && text.trim() === '';
    if (isAlreadySelected || isSelectionOnly) return createSuccess(selectedNames);

    const otherNames = ledger.players.map((player) => player.name);
    const typedName = validatePlayerName(text, otherNames);
    return typedName.ok ? createSuccess([...selectedNames, typedName.value]) : typedName;
  }

  const name = useField('', parseNames, moneyFormat);
  const buyIn = useField(
    formatAmountInput(suggestBuyInCents(recentSessions, ledger), moneyFormat),
    (text) => parseTransactionAmount(text, moneyFormat),
    moneyFormat,
  );
  const hasTypedName = name.text.trim() !== '';
  const hasSelection = selectedNames.length > 0;

  return {
    name,
    buyIn,
    selectedNames,
    suggestedNames: filterSuggestedNames(recentNames, name.text, selectedNames),
    hasPendingPlayers: hasTypedName || hasSelection,
    hasUnsavedInput: hasTypedName || (hasSelection && selectedNames !== initialNames),
    toggleName: (toggledName) => {
      if (selectedNames.includes(toggledName)) {
        setSelectedNames(selectedNames.filter((selectedName) => selectedName !== toggledName));
      } else {
        setSelectedNames([...selectedNames, toggledName]);
        name.setText('');
      }
    },
    clearNames: () => {
      setSelectedNames([]);
      // Removes only the submitted text, keeping any characters typed during the write.
      name.setText((currentText) => currentText.replace(name.text, ''));
    },
    validateForm: () => {
      if (name.result.ok && buyIn.result.ok)
        return { names: name.result.value, buyInCents: buyIn.result.value };
      reportInvalidFields([name, buyIn]);
      return null;
    },
  };
}

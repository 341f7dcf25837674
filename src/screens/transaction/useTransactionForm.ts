import { useState } from 'react';

import { parseTransactionAmount } from '../../domain/formValues';
import { formatAmountInput, type MoneyFormat } from '../../domain/money';
import type { TransactionValues } from '../../domain/operations/transactionOperations';
import { validateNote } from '../../domain/validation';
import { reportInvalidFields, useField, type Field } from '../../hooks/useField';

export interface TransactionForm {
  readonly amount: Field<number>;
  readonly note: Field<string | null>;
  readonly isFull: boolean;
  readonly setIsFull: (isFull: boolean) => void;
  readonly hasUnsavedInput: boolean;
  readonly moneyFormat: MoneyFormat;
  /** Returns null, and shows the field errors, when the form is invalid. */
  readonly validateForm: () => TransactionValues | null;
}

export function useTransactionForm(
  initialValues: Partial<TransactionValues>,
  moneyFormat: MoneyFormat,
): TransactionForm {
  const [isFull, setIsFull] = useState(initialValues.isFull ?? false);
  const amount = useField(
    formatAmountInput(initialValues.amountCents, moneyFormat),
    (text) => parseTransactionAmount(text, moneyFormat, { isFull }),
    moneyFormat,
  );
  const note = useField(initialValues.note ?? '', validateNote, moneyFormat);

  return {
    amount,
    note,
    isFull,
    setIsFull,
    moneyFormat,
    hasUnsavedInput: amount.isDirty || note.isDirty,
    validateForm: () => {
      if (amount.result.ok && note.result.ok)
        return { amountCents: amount.result.value, note: note.result.value, isFull };
      reportInvalidFields([amount, note]);
      return null;
    },
  };
}

import { useRef, useState, type SetStateAction } from 'react';
import type { TextInput } from 'react-native';

import type { FieldBinding } from '../components/form/Input';
import { getErrorMessage } from '../domain/errorMessages';
import type { MoneyFormat } from '../domain/money';
import type { ErrorCode, Result } from '../domain/result';

/** Further typing cannot resolve these errors, so they show without a submit. */
const IMMEDIATE_ERRORS: ReadonlySet<ErrorCode> = new Set([
  'amountTooLarge',
  'sessionNameTooLong',
  'playerNameTooLong',
  'currencySymbolTooLong',
  'currencySymbolInvalid',
  'noteTooLong',
]);

export interface Field<Value> extends FieldBinding {
  readonly result: Result<Value>;
  readonly isDirty: boolean;
  readonly setText: (text: SetStateAction<string>) => void;
  readonly showError: () => void;
  readonly focusInput: () => void;
}

export function useField<Value>(
  initialText: string,
  parseText: (text: string) => Result<Value>,
  moneyFormat: MoneyFormat,
): Field<Value> {
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const result = parseText(text);
  const hasVisibleError = !result.ok && (isSubmitted || IMMEDIATE_ERRORS.has(result.error));

  return {
    text,
    result,
    inputRef,
    isDirty: text !== initialText,
    errorMessage: hasVisibleError ? getErrorMessage(result.error, moneyFormat) : null,
    setText: (nextText) => {
      setText(nextText);
      setIsSubmitted(false);
    },
    showError: () => setIsSubmitted(true),
    focusInput: () => inputRef.current?.focus(),
  };
}

/** Shows the error of every invalid field and focuses the first one. */
export function reportInvalidFields(fields: readonly Field<unknown>[]): void {
  const invalidFields = fields.filter(({ result }) => !result.ok);
  for (const field of invalidFields) field.showError();
  invalidFields[0]?.focusInput();
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/spacing';
import { Text } from '../Text';
import { FieldError } from './FieldError';
import { AMOUNT_INPUT_PROPS, type InputProps } from './Input';
import { InputBox } from './InputBox';

interface Props extends InputProps {
  label: string;
  /** Shows label as the placeholder instead of above the input. */
  isLabelInline?: boolean;
  /** Makes this an amount field: a symbol prefix and the decimal keypad. */
  currencySymbol?: string;
  /** Rendered below the input and its error. */
  children?: ReactNode;
}

export function TextField({
  label,
  isLabelInline = false,
  currencySymbol,
  children,
  ...props
}: Props): ReactElement {
  const isAmount = currencySymbol !== undefined;
  return (
    <View style={styles.field}>
      {!isLabelInline && (
        <Text aria-hidden variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      <InputBox
        aria-label={label}
        placeholder={isLabelInline ? label : undefined}
        prefix={isAmount && <Text color="textSecondary">{currencySymbol}</Text>}
        style={[styles.input, isLabelInline && styles.compactInput]}
        {...(isAmount && AMOUNT_INPUT_PROPS)}
        {...props}
      />
      <FieldError message={props.field.errorMessage} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: { flex: 1, minHeight: sizes.control - 2 },
  compactInput: { minHeight: sizes.touchTarget },
});

import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type TextInput,
  type ViewStyle,
} from 'react-native';

import { Input, type InputProps } from './Input';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';

/** Notifies a scroll container of the input that has focus. */
export const InputFocusContext = createContext<(input: TextInput) => void>(() => undefined);

interface Props extends InputProps {
  'aria-label': string;
  prefix?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

/** An input inside a border that shows focus and errors. A press anywhere inside focuses it. */
export function InputBox({ prefix, boxStyle, ...props }: Props): ReactElement {
  const { inputRef, errorMessage } = props.field;
  const [isFocused, setIsFocused] = useState(false);
  const reportFocus = use(InputFocusContext);

  useEffect(() => {
    if (isFocused && inputRef.current) reportFocus(inputRef.current);
  }, [inputRef, isFocused, reportFocus]);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        styles.box,
        isFocused && styles.focused,
        errorMessage !== null && styles.invalid,
        boxStyle,
      ]}
    >
      {prefix}
      <Input {...props} onFocus={() => setIsFocused(true)} onBlur={() => setIsFocused(false)} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
});

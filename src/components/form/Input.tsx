import type { ReactElement, RefObject } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type FocusEvent,
  type TextInputProps,
} from 'react-native';

import { colors } from '../../theme/colors';
import { fontFamilies, getMaxFontScale } from '../../theme/typography';

const FONT_SIZE = 16;

/** Connects an input to the state of its form. */
export interface FieldBinding {
  readonly text: string;
  readonly setText: (text: string) => void;
  readonly errorMessage: string | null;
  readonly inputRef: RefObject<TextInput | null>;
}

export interface InputProps extends TextInputProps {
  field: FieldBinding;
}

export const AMOUNT_INPUT_PROPS = {
  inputMode: 'decimal',
  selectTextOnFocus: true,
} satisfies TextInputProps;

export function Input({
  field,
  selectTextOnFocus,
  onFocus,
  style,
  ...props
}: InputProps): ReactElement {
  const { text, setText, errorMessage, inputRef } = field;

  // Replaces TextInput's selectTextOnFocus, which autoFocus skips on iOS. On Android and the web
  // that prop acts after a delay, when it can select the first typed digit.
  function selectText(event: FocusEvent): void {
    if (Platform.OS === 'web') (event.target as unknown as HTMLInputElement).select();
    else inputRef.current?.setSelection(0, text.length);
  }

  return (
    <TextInput
      ref={inputRef}
      value={text}
      onChangeText={setText}
      onFocus={(event) => {
        if (selectTextOnFocus) selectText(event);
        onFocus?.(event);
      }}
      accessibilityHint={errorMessage ?? undefined}
      autoComplete="off"
      autoCorrect={false}
      // The iOS decimal pad has no return key; returnKeyType adds one in a toolbar.
      returnKeyType="done"
      submitBehavior="submit"
      // eslint-disable-next-line @typescript-eslint/no-deprecated -- react-native-web lacks submitBehavior.
      blurOnSubmit={false}
      keyboardAppearance="dark"
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accentBorder}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={getMaxFontScale(FONT_SIZE)}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: FONT_SIZE,
    color: colors.textPrimary,
    // InputBox draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

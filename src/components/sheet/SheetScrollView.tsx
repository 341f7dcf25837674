import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';

import { spacing } from '../../theme/spacing';
import { InputFocusContext } from '../form/InputBox';

/** The space kept below the focused input, for one line of error text. */
const ERROR_MARGIN = 32;

/** Scrolls the focused input into view when the keyboard shrinks the sheet. */
export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<TextInput>(null);
  const viewportHeightRef = useRef(0);

  function scrollToFocusedInput(): void {
    const input = focusedInputRef.current;
    if (!input?.isFocused() || !contentRef.current || viewportHeightRef.current === 0) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const bottomAlignedOffset = top + height + ERROR_MARGIN - viewportHeightRef.current;
      const y = Math.max(0, Math.min(top - spacing.xs, bottomAlignedOffset));
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  function handleInputFocus(input: TextInput): void {
    focusedInputRef.current = input;
    scrollToFocusedInput();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      onLayout={(event) => {
        viewportHeightRef.current = event.nativeEvent.layout.height;
        scrollToFocusedInput();
      }}
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <InputFocusContext value={handleInputFocus}>{children}</InputFocusContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: 20 },
});

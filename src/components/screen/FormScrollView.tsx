import { use, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { FooterHeightContext } from './Screen';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';

/** Keeps the focused field, and its error, above the keyboard and the screen's footer. */
export function FormScrollView({ children }: PropsWithChildren): ReactElement {
  const footerHeight = use(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xxl + spacing.md}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.scrollContent}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

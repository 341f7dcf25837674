import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/form/FieldError';
import { AMOUNT_INPUT_PROPS, type FieldBinding } from '../../components/form/Input';
import { InputBox } from '../../components/form/InputBox';
import { useContentWidth } from '../../components/screen/useContentWidth';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/spacing';
import { fontFamilies } from '../../theme/typography';

const MAX_FONT_SIZE = 30;
const MIN_FONT_SIZE = 16;
const DIGIT_WIDTH_EM = 0.66;
const CARET_WIDTH = 6;

interface Props {
  field: FieldBinding;
  currencySymbol: string;
  onSubmit: () => void;
}

/** The input is as wide as its text, so that the symbol and the digits are centered together. */
export function LargeAmountField({ field, currencySymbol, onSubmit }: Props): ReactElement {
  const availableWidth = useContentWidth() - 2 * spacing.xxl;
  const characterCount = Math.max(1, field.text.length);
  const fittingFontSize =
    availableWidth / ((characterCount + currencySymbol.length) * DIGIT_WIDTH_EM);
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(MAX_FONT_SIZE, fittingFontSize));

  return (
    <View style={styles.field}>
      <View testID="unscaled-text">
        <InputBox
          {...AMOUNT_INPUT_PROPS}
          aria-label="Amount"
          field={field}
          autoFocus
          allowFontScaling={false}
          onSubmitEditing={onSubmit}
          prefix={
            <Text
              allowFontScaling={false}
              variant="nameLarge"
              color="textSecondary"
              style={[styles.symbol, { fontSize }]}
            >
              {currencySymbol}
            </Text>
          }
          boxStyle={styles.box}
          // One spare digit: the native input shows a typed character before this width updates.
          style={[
            styles.input,
            { fontSize, width: (characterCount + 1) * fontSize * DIGIT_WIDTH_EM + CARET_WIDTH },
          ]}
        />
      </View>
      <FieldError message={field.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: { justifyContent: 'center', paddingLeft: spacing.xxl, paddingRight: 0 },
  symbol: { lineHeight: 38 },
  input: { flexShrink: 1, height: 62, fontFamily: fontFamilies.bold },
});

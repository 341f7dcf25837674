import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import type { AmountParts } from '../domain/money';
import type { ColorName } from '../theme/colors';

const PREFIX_SCALE = 0.62;

// Upper bounds of the average glyph width, as a fraction of the font size.
const DIGIT_WIDTH_EM = 0.52;
const PREFIX_WIDTH_EM = 0.75;

interface Props {
  parts: AmountParts;
  color: ColorName;
  maxWidth: number;
  maxFontSize?: number;
}

/** A large serif amount, sized from its length to fit maxWidth on one line. */
export function HeroAmount({ parts, color, maxWidth, maxFontSize = 46 }: Props): ReactElement {
  const { prefix, digits } = parts;
  const widthEm = digits.length * DIGIT_WIDTH_EM + prefix.length * PREFIX_WIDTH_EM * PREFIX_SCALE;
  const fontSize = Math.min(maxFontSize, Math.floor(maxWidth / widthEm));
  const lineHeight = Math.round(fontSize * 1.14);
  return (
    <View testID="unscaled-text" style={styles.row}>
      <Text
        allowFontScaling={false}
        variant="name"
        color={color}
        style={{ fontSize: fontSize * PREFIX_SCALE, lineHeight }}
      >
        {prefix}
      </Text>
      <Text
        allowFontScaling={false}
        variant="display"
        color={color}
        style={{ fontSize, lineHeight }}
      >
        {digits}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 1 } });

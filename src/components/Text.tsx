import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { useMaxFontScale } from './PinnedRegion';
import { colors, type ColorName } from '../theme/colors';
import { typography, type TextVariant } from '../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...props
}: Props): ReactElement {
  const maxFontScale = useMaxFontScale(typography[variant].fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles[variant],
        isCentered ? styles.centered : styles.start,
        colorStyles[color],
        style,
      ]}
      {...props}
    />
  );
}

const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  ...typography,
  // Explicit, so that a right-to-left name aligns with the names above and below it.
  start: { textAlign: 'left', maxWidth: '100%' },
  centered: { textAlign: 'center', maxWidth: '100%' },
});

import { createContext, use, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { getMaxFontScale, PINNED_MAX_FONT_SCALE } from '../theme/typography';

const FontScaleLimitContext = createContext(Infinity);

export function useMaxFontScale(fontSize: number): number {
  return Math.min(use(FontScaleLimitContext), getMaxFontScale(fontSize));
}

/** A view whose text scales up to PINNED_MAX_FONT_SCALE. */
export function PinnedRegion(props: ViewProps): ReactElement {
  return (
    <FontScaleLimitContext value={PINNED_MAX_FONT_SCALE}>
      <View testID="pinned-region" {...props} />
    </FontScaleLimitContext>
  );
}

import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../../theme/spacing';

/** Returns the width of a screen's column inside its horizontal padding. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, sizes.maxColumnWidth) - 2 * spacing.lg;
}

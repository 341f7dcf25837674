import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** Returns true on small phones, where rows switch to a denser layout. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

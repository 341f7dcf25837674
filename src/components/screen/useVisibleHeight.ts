import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** Returns the height of the window that the keyboard does not cover. */
export function useVisibleHeight(): number {
  const keyboardHeight = useKeyboardState(({ height }) => height);
  return useWindowDimensions().height - keyboardHeight;
}

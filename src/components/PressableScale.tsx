import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: durationsMs.press,
} as const;

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that scales down while it is pressed. */
export function PressableScale({ style, disabled, ...props }: Props): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        TRANSITION,
        isPressed && styles.pressed,
        isPressed && !isMotionReduced && styles.scaled,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.38 },
});

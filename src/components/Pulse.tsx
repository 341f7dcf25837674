import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { layout } from '../theme/layout';
import { durationsMs } from '../theme/motion';

const PULSE_ANIMATION = {
  animationName: {
    from: { transform: [{ scale: 1 }] },
    '40%': { transform: [{ scale: 1.1 }] },
    to: { transform: [{ scale: 1 }] },
  },
  animationDuration: durationsMs.emphasis,
  // Starts after the sheet that changed the value has closed.
  animationDelay: durationsMs.sheet,
};

/** Scales its children up and back once each time value changes. */
export function Pulse({ value, children }: PropsWithChildren<{ value: string }>): ReactElement {
  const [initialValue] = useState(value);
  const [hasChanged, setHasChanged] = useState(false);
  const isMotionReduced = useReducedMotion();
  if (!hasChanged && value !== initialValue) setHasChanged(true);

  if (!hasChanged || isMotionReduced) return <View style={layout.shrink}>{children}</View>;
  return (
    <Animated.View key={value} style={[layout.shrink, PULSE_ANIMATION]}>
      {children}
    </Animated.View>
  );
}

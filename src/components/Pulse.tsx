import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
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
};

/** Scales its children up and back once each time value changes. */
export function Pulse({ value, children }: PropsWithChildren<{ value: string }>): ReactElement {
  const [latestPulse, setLatestPulse] = useState({ value, isInitial: true });
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (value === latestPulse.value || isMotionReduced) return;
    // Starts after the sheet that changed the value has closed.
    const timer = setTimeout(() => setLatestPulse({ value, isInitial: false }), durationsMs.sheet);
    return () => clearTimeout(timer);
  }, [value, latestPulse.value, isMotionReduced]);

  if (latestPulse.isInitial) return <View style={layout.shrink}>{children}</View>;
  return (
    <Animated.View key={latestPulse.value} style={[layout.shrink, PULSE_ANIMATION]}>
      {children}
    </Animated.View>
  );
}

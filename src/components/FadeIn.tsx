import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '../theme/motion';

const FADE_ANIMATION = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: durationsMs.emphasis,
};

export function FadeIn({
  isEnabled,
  style,
  ...props
}: ViewProps & { isEnabled: boolean }): ReactElement {
  const isMotionReduced = useReducedMotion();
  if (!isEnabled || isMotionReduced) return <View style={style} {...props} />;
  return <Animated.View style={[style, FADE_ANIMATION]} {...props} />;
}

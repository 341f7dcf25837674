import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '../../theme/motion';

const ACTIVATION_DISTANCE = 6;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface Props extends PropsWithChildren {
  /** Receives the downward drag distance. */
  offset: SharedValue<number>;
  onDismiss: () => void;
}

export function DragArea({ offset, onDismiss, children }: Props): ReactElement {
  const pan = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .failOffsetY(-ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      'worklet';
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDismiss);
      offset.set(withTiming(0, { duration: durationsMs.emphasis }));
    });

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}

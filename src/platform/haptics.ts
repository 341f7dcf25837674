import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEvent } from '../store/dependencies';

export function playHaptic(event: HapticEvent): Promise<void> {
  // notificationAsync requires the VIBRATE permission on Android.
  if (Platform.OS === 'android') return performAndroidHapticsAsync(AndroidHaptics.Context_Click);
  return notificationAsync(
    event === 'saveSucceeded' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  );
}

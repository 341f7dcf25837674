import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

it('uses only the haptics API that requires no permission', async () => {
  await playHaptic('saveSucceeded');
  const calls = {
    ios: jest.mocked(notificationAsync).mock.calls,
    android: jest.mocked(performAndroidHapticsAsync).mock.calls,
  };
  expect(calls).toEqual(
    Platform.OS === 'ios'
      ? { ios: [['success']], android: [] }
      : { ios: [], android: [['context-click']] },
  );
});

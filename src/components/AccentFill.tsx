import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../theme/colors';

/** Fills its parent with the accent gradient. The parent must clip its overflow. */
export function AccentFill(): ReactElement {
  return (
    <LinearGradient
      colors={[colors.accentBright, colors.accent, colors.accentDark]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

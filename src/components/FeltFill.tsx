import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { colors } from '../theme/colors';

/** Fills its parent with the table gradient. The parent must clip its overflow. */
export function FeltFill(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={50} cy={38} r={72} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.tableCenter} />
            <Stop offset={0.6} stopColor={colors.tableMiddle} />
            <Stop offset={1} stopColor={colors.tableEdge} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Path, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { BRAND_MARK_PATHS } from '../theme/brandMark';
import { colors } from '../theme/colors';

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {BRAND_MARK_PATHS.map((path) => (
          <Path key={path.d} {...path} />
        ))}
      </Svg>
    </View>
  );
}

/** The large mark on a radial gradient. */
export function BrandIllustration(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient id={gradientId} cx={50} cy={50} r={50} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.tableCenter} stopOpacity={0.8} />
            <Stop offset={1} stopColor={colors.tableCenter} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
      <BrandMark size={112} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 280, height: 196, alignItems: 'center', justifyContent: 'center' },
});

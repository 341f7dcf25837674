import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/spacing';
import { Text } from '../Text';

// react-native-web reads activeThumbColor, which React Native's types do not declare.
const THUMB_COLORS = { thumbColor: colors.textPrimary, activeThumbColor: colors.textPrimary };

interface Props {
  label: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, value, onChange }: Props): ReactElement {
  return (
    <View style={layout.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.labels}
      >
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </Pressable>
      <Switch
        // The native Switch ignores aria-label.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        hitSlop={spacing.md}
        trackColor={{ false: colors.fieldBorder, true: colors.accent }}
        ios_backgroundColor={colors.fieldBorder}
        {...THUMB_COLORS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});

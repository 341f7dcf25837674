import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PinnedRegion } from './PinnedRegion';
import { PressableOpacity } from './PressableOpacity';
import { Text } from './Text';
import { colors } from '../theme/colors';
import { radii } from '../theme/radii';
import { sizes, spacing } from '../theme/spacing';

interface Props<Option extends string> {
  options: readonly Option[];
  selectedOption: Option;
  onSelect: (option: Option) => void;
}

export function SegmentedControl<Option extends string>({
  options,
  selectedOption,
  onSelect,
}: Props<Option>): ReactElement {
  return (
    <PinnedRegion role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option === selectedOption;
        return (
          <PressableOpacity
            key={option}
            role="tab"
            aria-label={option}
            aria-selected={isSelected}
            onPress={() => onSelect(option)}
            style={styles.tab}
          >
            <View style={[styles.surface, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'accentBright' : 'textSecondary'}>
                {option}
              </Text>
            </View>
          </PressableOpacity>
        );
      })}
    </PinnedRegion>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  surface: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button - spacing.xs,
  },
  selected: { backgroundColor: colors.accentTint },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isolateText } from '../../domain/text';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/spacing';
import { IconButton } from '../IconButton';
import { PinnedRegion } from '../PinnedRegion';
import { Text } from '../Text';

interface Props {
  title: string;
  /** Rendered inside a Text. */
  subtitle?: ReactNode;
  action?: ReactNode;
  onBack: () => void;
}

export function ScreenHeader({ title, subtitle, action, onBack }: Props): ReactElement {
  return (
    <PinnedRegion style={[layout.row, styles.header]}>
      <IconButton icon="chevron-back" aria-label="Back" onPress={onBack} />
      <View style={layout.fill}>
        <Text role="heading" variant="screenTitle" numberOfLines={2} isCentered>
          {isolateText(title)}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={1} isCentered>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </PinnedRegion>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  action: { width: sizes.touchTarget },
});

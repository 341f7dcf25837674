import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { layout } from '../theme/layout';
import { spacing } from '../theme/spacing';

export function SectionHeading({
  title,
  detail,
}: {
  title: string;
  detail?: string;
}): ReactElement {
  return (
    <View style={[layout.wrappingRow, styles.heading]}>
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', paddingTop: spacing.lg, paddingBottom: spacing.md },
});

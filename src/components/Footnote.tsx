import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { spacing } from '../theme/spacing';

export function Footnote({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" isCentered style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingTop: spacing.md } });

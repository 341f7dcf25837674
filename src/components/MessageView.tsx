import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors } from '../theme/colors';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';

export function IconIllustration({ name }: { name: IconName }): ReactElement {
  return (
    <View style={styles.iconCircle}>
      <Icon name={name} size={36} color="accent" />
    </View>
  );
}

interface Props {
  illustration: ReactNode;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
  footnote?: ReactNode;
}

/** The body of an empty or error state. */
export function MessageView({
  illustration,
  title,
  message,
  actionLabel,
  onAction,
  footnote,
}: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.message}>
        {illustration}
        <Text role="heading" variant="display" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
        <View style={styles.action}>
          <Button label={actionLabel} onPress={onAction} />
        </View>
      </View>
      {footnote}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', padding: spacing.lg },
  message: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 312,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xxl,
  },
  action: { alignSelf: 'stretch', paddingTop: spacing.md },
  iconCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentHairline,
    backgroundColor: colors.accentTint,
  },
});

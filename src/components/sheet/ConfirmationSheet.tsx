import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Sheet, type SheetController } from './Sheet';

interface Props extends PropsWithChildren {
  controller: SheetController;
  /** A warning recommends canceling. A deletion emphasizes its destructive action. */
  kind: 'warning' | 'deletion';
  title: ReactNode;
  message: string;
  confirmLabel: string;
  errorMessage: string | null;
  onConfirm: () => void;
}

export function ConfirmationSheet({
  controller,
  kind,
  title,
  message,
  confirmLabel,
  errorMessage,
  onConfirm,
  children,
}: Props): ReactElement {
  const isWarning = kind === 'warning';
  return (
    <Sheet
      controller={controller}
      aria-label="Confirmation"
      header={
        <View style={styles.header}>
          <Icon
            name={isWarning ? 'warning' : 'trash'}
            size={32}
            color={isWarning ? 'warning' : 'negative'}
          />
          <Text role="heading" variant="sheetTitle" isCentered>
            {title}
          </Text>
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        </View>
      }
      errorMessage={errorMessage}
      footer={
        isWarning ? (
          <>
            <Button label="Go back" onPress={controller.requestClose} />
            <Button label={confirmLabel} variant="neutral" onPress={onConfirm} />
          </>
        ) : (
          <>
            <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
            <Button label="Cancel" variant="neutral" onPress={controller.requestClose} />
          </>
        )
      }
    >
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteSessionConfirmation } from './DeleteSessionSheet';
import { Icon, type IconName } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { Sheet } from '../../components/sheet/Sheet';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import { Text } from '../../components/Text';
import { useLedgerSnapshot } from '../../hooks/useLedger';
import { useSheet } from '../../hooks/useSheet';
import type { RouteProps } from '../../navigation/routes';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { NotFoundScreen } from '../status/NotFoundScreen';

interface MenuItemProps {
  icon: IconName;
  label: string;
  description: string;
  isDestructive?: boolean;
  onPress: () => void;
}

function MenuItem({
  icon,
  label,
  description,
  isDestructive = false,
  onPress,
}: MenuItemProps): ReactElement {
  return (
    <PressableScale aria-label={label} onPress={onPress} style={[layout.row, styles.item]}>
      <Icon name={icon} size={22} color={isDestructive ? 'negative' : 'accent'} />
      <View style={layout.fill}>
        <Text variant="name" color={isDestructive ? 'negative' : 'textPrimary'}>
          {label}
        </Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </PressableScale>
  );
}

export function SessionMenuSheet({
  navigation,
  route,
}: RouteProps<'SessionMenuSheet'>): ReactElement {
  const { sessionId } = route.params;
  const sheet = useSheet();
  const session = useLedgerSnapshot(sessionId)?.session;
  if (!session) return <NotFoundScreen subject="session" />;

  if (sheet.dialog === 'delete') {
    return (
      <DeleteSessionConfirmation
        controller={sheet}
        sessionId={sessionId}
        sessionName={session.name}
      />
    );
  }
  return (
    <Sheet
      controller={sheet}
      aria-label="Session"
      header={<SheetHeader title="Session" subtitle={session.name} onClose={sheet.requestClose} />}
      footer={null}
    >
      {session.status === 'active' && (
        <MenuItem
          icon="create-outline"
          label="Edit session"
          description="Name, currency and default buy-in"
          onPress={() => sheet.closeSheet(() => navigation.navigate('EditSession', { sessionId }))}
        />
      )}
      <MenuItem
        icon="trash-outline"
        label="Delete session"
        description="Removes its players and entries"
        isDestructive
        onPress={sheet.openDeleteDialog}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
});

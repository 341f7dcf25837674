import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TableSummary } from './TableSummary';
import type { SessionViewProps } from './viewProps';
import { Card, CARD_INSET } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { useIsNarrowWindow } from '../../components/screen/useIsNarrowWindow';
import { Text } from '../../components/Text';
import { listRecentSessions } from '../../domain/suggestions';
import { formatNameList } from '../../domain/text';
import { useLedgerState } from '../../hooks/appContext';
import { useStackNavigation } from '../../navigation/routes';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';

export function EmptySessionView(props: SessionViewProps): ReactElement {
  const sessionId = props.ledger.session.id;
  const navigation = useStackNavigation();
  const previousSession = useLedgerState(
    ({ overviews }) => listRecentSessions(overviews, sessionId)[0],
  );
  const previousNames = previousSession?.players.map(({ name }) => name);
  const hasRoomForHint = !useIsNarrowWindow() || !previousNames;

  return (
    <ScrollView contentContainerStyle={layout.scrollContent}>
      <TableSummary {...props} />
      <View style={[styles.message, !hasRoomForHint && styles.compactMessage]}>
        <Text role="heading" variant="sheetTitle" isCentered>
          Add the first player
        </Text>
        {hasRoomForHint && (
          <Text color="textSecondary" isCentered>
            Seat people as they arrive. The pot updates with every buy-in.
          </Text>
        )}
      </View>
      {previousNames && (
        <PressableScale
          aria-label="Same players as last time"
          onPress={() =>
            navigation.navigate('AddPlayerSheet', { sessionId, selectedNames: previousNames })
          }
        >
          <Card style={[layout.row, styles.shortcut]}>
            <Icon name="people" size={24} color="accent" />
            <View style={layout.fill}>
              <Text variant="name">Same players as last time</Text>
              <Text variant="caption" color="textSecondary">
                {formatNameList(previousNames, 3)}
              </Text>
            </View>
            <Icon name="chevron-forward" size={16} color="textSecondary" />
          </Card>
        </PressableScale>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  message: { alignSelf: 'center', maxWidth: 280, gap: spacing.sm, paddingVertical: spacing.xl },
  compactMessage: { paddingVertical: spacing.sm },
  shortcut: { gap: spacing.md, paddingHorizontal: CARD_INSET, paddingVertical: spacing.md },
});

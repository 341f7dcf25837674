import { useDeferredValue, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { groupByMonth } from './groupByMonth';
import { SessionListItem } from './SessionListItem';
import { BrandIllustration, BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MessageView } from '../../components/MessageView';
import { Notice } from '../../components/Notice';
import { PinnedRegion } from '../../components/PinnedRegion';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useDependencies, useLedgerActions, useLedgerState } from '../../hooks/appContext';
import type { RouteProps } from '../../navigation/routes';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';

function SessionList(): ReactElement {
  const { locale } = useDependencies().deviceLocale;
  // Deferred, so that a save renders the visible screen before this covered one.
  const overviews = useDeferredValue(useLedgerState((state) => state.overviews));
  const actions = useLedgerActions();
  const [hasPageError, setHasPageError] = useState(false);

  function loadNextPage(): void {
    void actions.loadNextPage().then((isLoaded) => setHasPageError(!isLoaded));
  }

  return (
    <FlatList
      testID="session-list"
      data={groupByMonth(overviews, locale)}
      keyExtractor={({ overview }) => overview.session.id}
      renderItem={({ item }) => <SessionListItem {...item} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      initialNumToRender={8}
      maxToRenderPerBatch={3}
      windowSize={3}
      contentContainerStyle={layout.scrollContent}
      ListFooterComponent={
        hasPageError ? (
          <View style={styles.pageError}>
            <Notice tone="warning" message="Couldn’t load older games" />
            <Button label="Try again" variant="neutral" onPress={loadNextPage} />
          </View>
        ) : null
      }
    />
  );
}

export function SessionListScreen({ navigation }: RouteProps<'SessionList'>): ReactElement {
  const isEmpty = useLedgerState(
    ({ overviews, nextPageCursor }) => overviews.length === 0 && !nextPageCursor,
  );
  const openNewSession = (): void => navigation.navigate('NewSession');

  return (
    <Screen
      header={
        <PinnedRegion style={[layout.row, styles.header]}>
          <BrandMark size={36} />
          <Text role="heading" variant="sheetTitle" style={layout.fill}>
            Feltbook
          </Text>
          <IconButton
            icon="settings-outline"
            aria-label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
          <IconButton
            icon="add"
            variant="primary"
            aria-label="New session"
            onPress={openNewSession}
          />
        </PinnedRegion>
      }
    >
      {isEmpty ? (
        <MessageView
          illustration={<BrandIllustration />}
          title="No games yet"
          message="Track buy-ins and cash-outs tonight, and know who owes what when it ends."
          actionLabel="Start a session"
          onAction={openNewSession}
          footnote={
            <View style={layout.row}>
              <Icon name="lock-closed" size={13} color="textSecondary" />
              <Text variant="caption" color="textSecondary" style={layout.shrink}>
                Everything stays on this phone
              </Text>
            </View>
          }
        />
      ) : (
        <SessionList />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  pageError: { gap: spacing.sm, paddingTop: spacing.lg },
});

import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CompactTotals } from './CompactTotals';
import { PlayerRow } from './PlayerRow';
import { TableSummary } from './TableSummary';
import type { SessionViewProps } from './viewProps';
import { SectionHeading } from '../../components/SectionHeading';
import { isSeated } from '../../domain/ledgerQueries';
import { colors } from '../../theme/colors';
import { layout } from '../../theme/layout';

/** The scroll offset at which the table's pot figure starts to leave the viewport. */
const POT_HIDDEN_OFFSET = 64;

/** Lets the last row's buttons scroll clear of a toast. */
const TOAST_CLEARANCE = 72;

export function PlayersView(props: SessionViewProps): ReactElement {
  const { ledger, totals, moneyFormat } = props;
  const [isPotHidden, setIsPotHidden] = useState(false);
  const [initialIds] = useState(() => new Set(ledger.players.map(({ id }) => id)));
  const seatedTotals = totals.playerTotals.filter(({ player }) => isSeated(player));
  const leftTotals = totals.playerTotals.filter(({ player }) => !isSeated(player));

  return (
    <View style={layout.fill}>
      {isPotHidden && (
        <View style={styles.pinnedTotals}>
          <CompactTotals totals={totals} moneyFormat={moneyFormat} />
        </View>
      )}
      <FlatList
        testID="player-list"
        data={[...seatedTotals, ...leftTotals]}
        keyExtractor={({ player }) => player.id}
        ListHeaderComponent={
          <View aria-hidden={isPotHidden}>
            <TableSummary {...props} />
          </View>
        }
        renderItem={({ item }) => (
          <>
            {item === leftTotals[0] && (
              <SectionHeading title={`Left the table · ${leftTotals.length}`} />
            )}
            <PlayerRow
              {...item}
              moneyFormat={moneyFormat}
              isNew={!initialIds.has(item.player.id)}
            />
          </>
        )}
        onScroll={(event) => setIsPotHidden(event.nativeEvent.contentOffset.y > POT_HIDDEN_OFFSET)}
        scrollEventThrottle={16}
        initialNumToRender={5}
        windowSize={5}
        contentContainerStyle={[layout.scrollContent, styles.content]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pinnedTotals: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: colors.background,
  },
  content: { paddingBottom: TOAST_CLEARANCE },
});

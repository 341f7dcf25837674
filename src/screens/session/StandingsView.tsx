import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { CompactTotals } from './CompactTotals';
import type { SessionViewProps } from './viewProps';
import { getSegmentPosition } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { StandingRow } from '../../components/StandingRow';
import { getMaxAbsoluteNet, sortByNet } from '../../domain/totals';
import { useStackNavigation } from '../../navigation/routes';
import { layout } from '../../theme/layout';

export function StandingsView({ ledger, totals, moneyFormat }: SessionViewProps): ReactElement {
  const sessionId = ledger.session.id;
  const navigation = useStackNavigation();
  const standings = sortByNet(totals.playerTotals);
  const maxNetCents = getMaxAbsoluteNet(standings);
  const openPlayer = (playerId: string): void =>
    navigation.navigate('PlayerDetail', { sessionId, playerId });

  return (
    <>
      <CompactTotals totals={totals} moneyFormat={moneyFormat} />
      <FlatList
        data={standings}
        keyExtractor={({ player }) => player.id}
        renderItem={({ item, index }) => (
          <StandingRow
            {...item}
            {...getSegmentPosition(index, standings.length)}
            maxNetCents={maxNetCents}
            moneyFormat={moneyFormat}
            isLive
            onPress={openPlayer}
          />
        )}
        ListFooterComponent={<Footnote>Chips in play count once they’re cashed out.</Footnote>}
        windowSize={5}
        contentContainerStyle={layout.scrollContent}
      />
    </>
  );
}

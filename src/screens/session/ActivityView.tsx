import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { CompactTotals } from './CompactTotals';
import { PotChart } from './PotChart';
import type { SessionViewProps } from './viewProps';
import { getSegmentPosition } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { TransactionRow } from '../../components/TransactionRow';
import { getPlayer } from '../../domain/ledgerQueries';
import { useStackNavigation } from '../../navigation/routes';
import { layout } from '../../theme/layout';

export function ActivityView({ ledger, totals, moneyFormat }: SessionViewProps): ReactElement {
  const { id: sessionId, startedAt } = ledger.session;
  const navigation = useStackNavigation();
  const editTransaction = (transactionId: string): void =>
    navigation.navigate('EditTransactionSheet', { sessionId, transactionId });

  return (
    <>
      <CompactTotals totals={totals} moneyFormat={moneyFormat} />
      <FlatList
        data={[...ledger.transactions].reverse()}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <PotChart transactions={ledger.transactions} moneyFormat={moneyFormat} />
        }
        renderItem={({ item, index }) => (
          <TransactionRow
            {...getSegmentPosition(index, ledger.transactions.length)}
            transaction={item}
            player={getPlayer(ledger, item.playerId)}
            sessionStartedAt={startedAt}
            moneyFormat={moneyFormat}
            onPress={editTransaction}
          />
        )}
        ListFooterComponent={<Footnote>Tap an entry to edit or delete it.</Footnote>}
        initialNumToRender={7}
        windowSize={5}
        contentContainerStyle={layout.scrollContent}
      />
    </>
  );
}

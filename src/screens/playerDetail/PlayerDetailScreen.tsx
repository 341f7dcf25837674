import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { MarkAsLeftCard } from './MarkAsLeftCard';
import { PlayerActions } from './PlayerActions';
import { PlayerSummary } from './PlayerSummary';
import { Button } from '../../components/Button';
import { getSegmentPosition } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { TransactionRow } from '../../components/TransactionRow';
import {
  canRemovePlayer,
  findPlayer,
  findPriorFullCashOut,
  isSeated,
  listPlayerTransactions,
} from '../../domain/ledgerQueries';
import { calculateBalance } from '../../domain/totals';
import { useLedger } from '../../hooks/useLedger';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import type { RouteProps } from '../../navigation/routes';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';
import { NotFoundScreen } from '../status/NotFoundScreen';

export function PlayerDetailScreen({
  navigation,
  route,
}: RouteProps<'PlayerDetail'>): ReactElement {
  const { sessionId, playerId } = route.params;
  const ledger = useLedger(sessionId);
  const moneyFormat = useMoneyFormat(ledger?.session.currencySymbol);
  const player = ledger && findPlayer(ledger, playerId);
  if (!player) return <NotFoundScreen subject="player" />;

  const isLive = ledger.session.status === 'active';
  const transactions = listPlayerTransactions(ledger, playerId);
  const priorCashOut = isSeated(player) && findPriorFullCashOut(ledger, playerId);
  const removableBuyIn = isLive && canRemovePlayer(ledger, playerId) && transactions[0];
  const editTransaction = (transactionId: string): void =>
    navigation.navigate('EditTransactionSheet', { sessionId, transactionId });

  return (
    <Screen
      header={
        <ScreenHeader
          title="Player"
          subtitle={ledger.session.name}
          onBack={() => navigation.goBack()}
          action={
            isLive && (
              <IconButton
                icon="pencil"
                aria-label="Rename player"
                onPress={() => navigation.navigate('RenamePlayerSheet', route.params)}
              />
            )
          }
        />
      }
      footer={isLive && <PlayerActions ledger={ledger} player={player} />}
    >
      <FlatList
        data={transactions}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <>
            <PlayerSummary
              player={player}
              balance={calculateBalance(transactions)}
              moneyFormat={moneyFormat}
              isLive={isLive}
            />
            {priorCashOut && (
              <MarkAsLeftCard
                player={player}
                priorCashOut={priorCashOut}
                moneyFormat={moneyFormat}
              />
            )}
            <SectionHeading title="Timeline" />
          </>
        }
        renderItem={({ item, index }) => (
          <TransactionRow
            {...getSegmentPosition(index, transactions.length)}
            transaction={item}
            sessionStartedAt={ledger.session.startedAt}
            moneyFormat={moneyFormat}
            onPress={isLive ? editTransaction : undefined}
          />
        )}
        ListFooterComponent={
          <View style={styles.listFooter}>
            <Footnote>
              {isLive
                ? 'Tap an entry to edit or delete it.'
                : 'This session has ended. Reopen it to make changes.'}
            </Footnote>
            {removableBuyIn && (
              <Button
                label="Remove player"
                variant="destructiveOutline"
                onPress={() =>
                  navigation.navigate('DeleteTransactionSheet', {
                    sessionId,
                    transactionId: removableBuyIn.id,
                  })
                }
              />
            )}
          </View>
        }
        contentContainerStyle={layout.scrollContent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listFooter: { gap: spacing.xl } });

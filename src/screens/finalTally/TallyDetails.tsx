import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { TallyHero } from './TallyHero';
import { TransferRow } from './TransferRow';
import { Card, CardSegment, getSegmentPosition } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { SectionHeading } from '../../components/SectionHeading';
import { StandingRow } from '../../components/StandingRow';
import { Text } from '../../components/Text';
import { formatAmount, type MoneyFormat } from '../../domain/money';
import { formatDiscrepancy, formatEmptySettlement, formatRemainder } from '../../domain/summary';
import type { Tally } from '../../domain/tally';
import { formatCount } from '../../domain/text';
import { getMaxAbsoluteNet } from '../../domain/totals';
import { useDeferredRows } from '../../hooks/useDeferredRows';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/spacing';

interface TallyProps {
  tally: Tally;
  moneyFormat: MoneyFormat;
}

function DiscrepancyCard({ tally, moneyFormat }: TallyProps): ReactElement {
  return (
    <View style={styles.discrepancy}>
      <Notice
        tone="warning"
        message={`Discrepancy ${formatDiscrepancy(tally.discrepancyCents, moneyFormat)}`}
      >
        {tally.remainders.map((remainder) => (
          <Text key={remainder.player.id}>{formatRemainder(remainder, moneyFormat)}</Text>
        ))}
        <Text variant="caption" color="textSecondary">
          {formatAmount(tally.inCents, moneyFormat)} was bought in and{' '}
          {formatAmount(tally.outCents, moneyFormat)} cashed out. Nobody’s result was adjusted.
        </Text>
      </Notice>
    </View>
  );
}

function SettlementList({ tally, moneyFormat }: TallyProps): ReactElement {
  const { transfers } = tally;
  const renderedTransfers = useDeferredRows(transfers, 2);
  if (transfers.length === 0) {
    return (
      <>
        <SectionHeading title="Settle up" />
        <Card style={styles.emptySettlement}>
          <Text isCentered>{formatEmptySettlement(tally)}</Text>
        </Card>
      </>
    );
  }
  return (
    <>
      <SectionHeading title="Settle up" detail={formatCount(transfers.length, 'payment')} />
      {renderedTransfers.map((transfer, index) => (
        <CardSegment
          key={transfer.payer.id + transfer.payee.id}
          {...getSegmentPosition(index, transfers.length)}
        >
          <TransferRow transfer={transfer} moneyFormat={moneyFormat} />
        </CardSegment>
      ))}
      <Footnote>
        Assumes no cash has changed hands yet. If buy-ins were paid up front, each player collects
        their stack.
      </Footnote>
    </>
  );
}

export function TallyDetails({
  tally,
  moneyFormat,
  onSelectPlayer,
}: TallyProps & { onSelectPlayer: (playerId: string) => void }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const settlementOffsetRef = useRef(0);
  const isMotionReduced = useReducedMotion();
  const renderedResults = useDeferredRows(tally.results, 9);
  const maxNetCents = getMaxAbsoluteNet(tally.results);

  function scrollToSettlement(): void {
    scrollViewRef.current?.scrollTo({ y: settlementOffsetRef.current, animated: !isMotionReduced });
  }

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={layout.scrollContent}>
      <View
        onLayout={(event) => {
          settlementOffsetRef.current = event.nativeEvent.layout.height;
        }}
      >
        <TallyHero tally={tally} moneyFormat={moneyFormat} onShowTransfers={scrollToSettlement} />
        {tally.discrepancyCents !== 0 && (
          <DiscrepancyCard tally={tally} moneyFormat={moneyFormat} />
        )}
        <SectionHeading title="Results" />
        {renderedResults.map((result, index) => (
          <StandingRow
            key={result.player.id}
            {...result}
            {...getSegmentPosition(index, tally.results.length)}
            maxNetCents={maxNetCents}
            moneyFormat={moneyFormat}
            isLive={false}
            onPress={onSelectPlayer}
          />
        ))}
      </View>
      <SettlementList tally={tally} moneyFormat={moneyFormat} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  discrepancy: { paddingTop: spacing.md },
  emptySettlement: { padding: spacing.lg },
});

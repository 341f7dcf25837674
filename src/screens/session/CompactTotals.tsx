import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SessionViewProps } from './viewProps';
import { PinnedRegion } from '../../components/PinnedRegion';
import { Stat, StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { NEGATIVE_POT_MESSAGE } from '../../domain/labels';
import { getPotColor } from '../../theme/colors';
import { spacing } from '../../theme/spacing';

export function CompactTotals({
  totals,
  moneyFormat,
}: Omit<SessionViewProps, 'ledger'>): ReactElement {
  const { potCents, inCents, outCents } = totals;
  return (
    <PinnedRegion style={styles.totals}>
      <StatRow>
        <Stat
          label="Total pot"
          amountCents={potCents}
          moneyFormat={moneyFormat}
          color={getPotColor(potCents)}
        />
        <Stat label="Bought in" amountCents={inCents} moneyFormat={moneyFormat} />
        <Stat label="Cashed out" amountCents={outCents} moneyFormat={moneyFormat} />
      </StatRow>
      {potCents < 0 && (
        <Text variant="caption" color="warning" isCentered>
          {NEGATIVE_POT_MESSAGE}
        </Text>
      )}
    </PinnedRegion>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

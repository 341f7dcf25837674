import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Stat, StatRow } from '../../components/StatRow';
import type { FinalStackTotals } from '../../domain/finalStacks';
import type { MoneyFormat } from '../../domain/money';
import { calculateBalance } from '../../domain/totals';
import type { Ledger } from '../../domain/types';
import { spacing } from '../../theme/spacing';

export interface BalanceProps {
  ledger: Ledger;
  totals: FinalStackTotals;
  moneyFormat: MoneyFormat;
}

/** The session's totals once the typed final stacks are included. */
export function BalanceCard({ ledger, totals, moneyFormat }: BalanceProps): ReactElement {
  const { inCents, outCents } = calculateBalance(ledger.transactions);
  const discrepancyCents = Math.abs(totals.uncountedCents);
  return (
    <Card style={styles.card}>
      <StatRow>
        <Stat label="Bought in" amountCents={inCents} moneyFormat={moneyFormat} />
        <Stat
          label="Cashed out"
          amountCents={outCents + totals.countedCents}
          moneyFormat={moneyFormat}
        />
        <Stat
          label="Discrepancy"
          amountCents={discrepancyCents}
          moneyFormat={moneyFormat}
          color={discrepancyCents === 0 ? 'textPrimary' : 'warning'}
        />
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });

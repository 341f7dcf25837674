import type { MoneyFormat } from '../../domain/money';
import type { LedgerTotals } from '../../domain/totals';
import type { Ledger } from '../../domain/types';

export interface SessionViewProps {
  ledger: Ledger;
  totals: LedgerTotals;
  moneyFormat: MoneyFormat;
}

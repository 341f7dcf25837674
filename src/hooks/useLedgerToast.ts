import { useWrite } from './useWrite';
import { showToast, type ToastAction } from '../components/toast';
import { formatAmount, type MoneyFormat } from '../domain/money';
import type { Result } from '../domain/result';
import { calculatePot } from '../domain/totals';
import type { Ledger } from '../domain/types';

interface WriteAction {
  readonly label: string;
  readonly write: () => Promise<Result<Ledger>>;
  readonly successMessage: string;
}

interface LedgerToast {
  /** Confirms a write. Screen readers also hear the pot of ledger. */
  readonly showLedgerToast: (ledger: Ledger, message: string, action?: ToastAction) => void;
  /** Creates a toast action that performs a write, such as Undo. */
  readonly createWriteAction: (action: WriteAction) => ToastAction;
}

export function useLedgerToast(moneyFormat: MoneyFormat): LedgerToast {
  const { runWrite } = useWrite();

  function showLedgerToast(ledger: Ledger, message: string, action?: ToastAction): void {
    const pot = formatAmount(calculatePot(ledger.transactions), moneyFormat);
    showToast({ message, action, announcement: `${message}. Total pot ${pot}` });
  }

  function createWriteAction({ label, write, successMessage }: WriteAction): ToastAction {
    const onSuccess = (ledger: Ledger): void => showLedgerToast(ledger, successMessage);
    return { label, onPress: () => runWrite({ write, onSuccess, hasRetryAction: true }) };
  }

  return { showLedgerToast, createWriteAction };
}

import type { ReactElement } from 'react';

import { ResultPreview } from './ResultPreview';
import { TransactionFormSheet } from './TransactionFormSheet';
import { useTransactionForm } from './useTransactionForm';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatPriorCashOut, getTransactionLabel } from '../../domain/labels';
import { findPlayer, findPriorFullCashOut, getDefaultRebuyCents } from '../../domain/ledgerQueries';
import { formatAmount, type MoneyFormat } from '../../domain/money';
import type { NewTransaction } from '../../domain/operations/transactionOperations';
import { isolateText } from '../../domain/text';
import type { Ledger, Player, Transaction } from '../../domain/types';
import { useLedgerActions } from '../../hooks/appContext';
import { useLedgerSnapshot } from '../../hooks/useLedger';
import { useLedgerToast } from '../../hooks/useLedgerToast';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useSheet } from '../../hooks/useSheet';
import { useWrite } from '../../hooks/useWrite';
import type { RouteProps } from '../../navigation/routes';
import { NotFoundScreen } from '../status/NotFoundScreen';

function formatSavedMessage(
  player: Player,
  transaction: Transaction,
  moneyFormat: MoneyFormat,
): string {
  const name = isolateText(player.name);
  const amount = formatAmount(transaction.amountCents, moneyFormat);
  if (transaction.kind === 'rebuy') return `${name} rebought for ${amount}`;
  if (!transaction.isFull) return `${name} cashed out ${amount}`;
  return transaction.amountCents === 0 ? `${name} busted` : `${name} left with ${amount}`;
}

interface Props {
  ledger: Ledger;
  player: Player;
  kind: NewTransaction['kind'];
  initialCents: number | undefined;
}

function NewTransactionContent({ ledger, player, kind, initialCents }: Props): ReactElement {
  const sessionId = ledger.session.id;
  const actions = useLedgerActions();
  const moneyFormat = useMoneyFormat(ledger.session.currencySymbol);
  const form = useTransactionForm({ amountCents: initialCents }, moneyFormat);
  const sheet = useSheet({ hasUnsavedInput: form.hasUnsavedInput });
  const { runWrite, errorMessage } = useWrite();
  const { showLedgerToast, createWriteAction } = useLedgerToast(moneyFormat);
  const target = { playerId: player.id, kind };

  function showSavedToast(savedLedger: Ledger): void {
    const transaction = savedLedger.transactions.at(-1);
    if (!transaction) return;
    const undoAction = createWriteAction({
      label: 'Undo',
      write: () => actions.deleteTransaction(sessionId, transaction.id),
      successMessage: `${getTransactionLabel(transaction)} undone`,
    });
    showLedgerToast(savedLedger, formatSavedMessage(player, transaction, moneyFormat), undoAction);
  }

  function submitForm(): void {
    const values = form.validateForm();
    if (!values) return;
    runWrite({
      write: () => actions.addTransaction(sessionId, { ...target, ...values }),
      onSuccess: (savedLedger) => sheet.closeSheet(() => showSavedToast(savedLedger)),
    });
  }

  const priorCashOut = kind === 'cashout' && findPriorFullCashOut(ledger, player.id);
  const cashOutLabel = form.isFull ? 'Save full cash-out' : 'Save partial cash-out';
  return (
    <TransactionFormSheet
      controller={sheet}
      title={kind === 'rebuy' ? 'Rebuy' : 'Cash out'}
      ledger={ledger}
      player={player}
      form={form}
      hasFullSwitch={kind === 'cashout'}
      errorMessage={errorMessage}
      onSubmit={submitForm}
      footer={
        <>
          <ResultPreview ledger={ledger} target={target} form={form} />
          <Button label={kind === 'rebuy' ? 'Save rebuy' : cashOutLabel} onPress={submitForm} />
        </>
      }
    >
      {priorCashOut && (
        <Notice tone="info" message={formatPriorCashOut(priorCashOut, moneyFormat)} />
      )}
    </TransactionFormSheet>
  );
}

export function NewTransactionSheet({ route }: RouteProps<'NewTransactionSheet'>): ReactElement {
  const { sessionId, playerId, kind, amountCents } = route.params;
  const ledger = useLedgerSnapshot(sessionId);
  const player = ledger && findPlayer(ledger, playerId);
  if (!player) return <NotFoundScreen subject="player" />;

  const initialCents =
    kind === 'rebuy' ? (amountCents ?? getDefaultRebuyCents(ledger, playerId)) : undefined;
  return (
    <NewTransactionContent
      ledger={ledger}
      player={player}
      kind={kind}
      initialCents={initialCents}
    />
  );
}

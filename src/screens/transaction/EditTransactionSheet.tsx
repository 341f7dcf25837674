import { useState, type ReactElement } from 'react';

import { DeleteTransactionConfirmation } from './DeleteTransactionSheet';
import { ResultPreview } from './ResultPreview';
import { TransactionFormSheet } from './TransactionFormSheet';
import { useTransactionForm } from './useTransactionForm';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { getTransactionLabel } from '../../domain/labels';
import {
  canConvertToFullCashOut,
  canRemovePlayer,
  findPriorFullCashOut,
  findTransaction,
  getPlayer,
  isSeated,
} from '../../domain/ledgerQueries';
import { isolateText } from '../../domain/text';
import type { Ledger, Transaction } from '../../domain/types';
import { useLedgerActions } from '../../hooks/appContext';
import { useLedgerSnapshot } from '../../hooks/useLedger';
import { useLedgerToast } from '../../hooks/useLedgerToast';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useSheet } from '../../hooks/useSheet';
import { useWrite } from '../../hooks/useWrite';
import type { RouteProps } from '../../navigation/routes';
import { NotFoundScreen } from '../status/NotFoundScreen';

interface Props {
  ledger: Ledger;
  transaction: Transaction;
}

function EditTransactionContent({ ledger, transaction }: Props): ReactElement {
  const { sessionId, playerId } = transaction;
  const player = getPlayer(ledger, playerId);
  const name = isolateText(player.name);
  const actions = useLedgerActions();
  const moneyFormat = useMoneyFormat(ledger.session.currencySymbol);
  const form = useTransactionForm(transaction, moneyFormat);
  const sheet = useSheet({ hasUnsavedInput: form.hasUnsavedInput });
  const { runWrite, errorMessage } = useWrite();
  const { showLedgerToast, createWriteAction } = useLedgerToast(moneyFormat);
  const [isDeletionRejected, setIsDeletionRejected] = useState(false);

  function showSavedToast(savedLedger: Ledger): void {
    if (!transaction.isFull) {
      showLedgerToast(savedLedger, 'Entry updated');
      return;
    }
    const markAsLeftAction =
      findPriorFullCashOut(savedLedger, playerId) &&
      createWriteAction({
        label: 'Mark as left',
        write: () => actions.setPlayerState(sessionId, playerId, 'left'),
        successMessage: `${name} marked as left`,
      });
    showLedgerToast(savedLedger, `Updated. ${name} is seated`, markAsLeftAction);
  }

  function submitForm(): void {
    const values = form.validateForm();
    if (!values) return;
    runWrite({
      write: () => actions.updateTransaction(sessionId, transaction.id, values),
      onSuccess: (savedLedger) => sheet.closeSheet(() => showSavedToast(savedLedger)),
    });
  }

  function requestDeletion(): void {
    if (transaction.kind === 'buyin' && !canRemovePlayer(ledger, playerId))
      setIsDeletionRejected(true);
    else sheet.openDeleteDialog();
  }

  if (sheet.dialog === 'delete') {
    return (
      <DeleteTransactionConfirmation controller={sheet} ledger={ledger} transaction={transaction} />
    );
  }
  return (
    <TransactionFormSheet
      controller={sheet}
      title={`Edit ${getTransactionLabel({ kind: transaction.kind, isFull: false }).toLowerCase()}`}
      ledger={ledger}
      player={player}
      form={form}
      hasFullSwitch={canConvertToFullCashOut(ledger, transaction)}
      errorMessage={errorMessage}
      onSubmit={submitForm}
      footer={
        <>
          {isDeletionRejected && (
            <Notice
              tone="warning"
              message={`Deleting the buy-in removes ${name}, so delete their other entries first.`}
            />
          )}
          <ResultPreview ledger={ledger} target={transaction} form={form} />
          <ButtonRow>
            <Button label="Delete entry" variant="destructiveOutline" onPress={requestDeletion} />
            <Button label="Save changes" onPress={submitForm} />
          </ButtonRow>
        </>
      }
    >
      {transaction.isFull && !isSeated(player) && (
        <Notice tone="info" message={`Saving sets ${name} back to Seated.`} />
      )}
    </TransactionFormSheet>
  );
}

export function EditTransactionSheet({ route }: RouteProps<'EditTransactionSheet'>): ReactElement {
  const ledger = useLedgerSnapshot(route.params.sessionId);
  const transaction = ledger && findTransaction(ledger, route.params.transactionId);
  if (!transaction) return <NotFoundScreen subject="entry" />;
  return <EditTransactionContent ledger={ledger} transaction={transaction} />;
}

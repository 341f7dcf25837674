import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/sheet/ConfirmationSheet';
import type { SheetController } from '../../components/sheet/Sheet';
import { getTransactionLabel } from '../../domain/labels';
import { findTransaction, getPlayer } from '../../domain/ledgerQueries';
import { formatAmount, type MoneyFormat } from '../../domain/money';
import { isolateText } from '../../domain/text';
import { previewTransaction } from '../../domain/transactionPreview';
import type { Ledger, Transaction } from '../../domain/types';
import { useLedgerActions } from '../../hooks/appContext';
import { useLedgerSnapshot } from '../../hooks/useLedger';
import { useLedgerToast } from '../../hooks/useLedgerToast';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useSheet } from '../../hooks/useSheet';
import { useWrite } from '../../hooks/useWrite';
import { useStackNavigation, type RouteProps } from '../../navigation/routes';
import { NotFoundScreen } from '../status/NotFoundScreen';

function formatConsequence(
  ledger: Ledger,
  transaction: Transaction,
  moneyFormat: MoneyFormat,
): string {
  const name = isolateText(getPlayer(ledger, transaction.playerId).name);
  const description = `${formatAmount(transaction.amountCents, moneyFormat)} ${getTransactionLabel(transaction).toLowerCase()}`;
  const pot = formatAmount(previewTransaction(ledger, transaction).availableCents, moneyFormat);

  const sentences = [`This deletes ${name}’s ${description}.`];
  if (transaction.kind === 'buyin') sentences.push(`${name} is removed from the game.`);
  if (transaction.isFull) sentences.push(`${name} goes back to Seated.`);
  return [...sentences, `The pot becomes ${pot}.`].join(' ');
}

interface Props {
  controller: SheetController;
  ledger: Ledger;
  transaction: Transaction;
}

export function DeleteTransactionConfirmation({
  controller,
  ledger,
  transaction,
}: Props): ReactElement {
  const { sessionId } = transaction;
  const navigation = useStackNavigation();
  const actions = useLedgerActions();
  const moneyFormat = useMoneyFormat(ledger.session.currencySymbol);
  const { runWrite, errorMessage } = useWrite();
  const { showLedgerToast } = useLedgerToast(moneyFormat);
  const removesPlayer = transaction.kind === 'buyin';

  function handleDeleted(savedLedger: Ledger): void {
    if (removesPlayer) {
      // Also pops the removed player's detail screen, if it is in the stack.
      navigation.popTo('Session', { sessionId });
      showLedgerToast(
        savedLedger,
        `${isolateText(getPlayer(ledger, transaction.playerId).name)} removed`,
      );
    } else {
      controller.closeSheet(() => showLedgerToast(savedLedger, 'Entry deleted'));
    }
  }

  return (
    <ConfirmationSheet
      controller={controller}
      kind="deletion"
      title={removesPlayer ? 'Remove this player?' : 'Delete this entry?'}
      message={formatConsequence(ledger, transaction, moneyFormat)}
      confirmLabel={removesPlayer ? 'Remove player' : 'Delete entry'}
      errorMessage={errorMessage}
      onConfirm={() =>
        runWrite({
          write: () => actions.deleteTransaction(sessionId, transaction.id),
          onSuccess: handleDeleted,
        })
      }
    />
  );
}

export function DeleteTransactionSheet({
  route,
}: RouteProps<'DeleteTransactionSheet'>): ReactElement {
  const sheet = useSheet();
  const ledger = useLedgerSnapshot(route.params.sessionId);
  const transaction = ledger && findTransaction(ledger, route.params.transactionId);
  if (!transaction) return <NotFoundScreen subject="entry" />;
  return (
    <DeleteTransactionConfirmation controller={sheet} ledger={ledger} transaction={transaction} />
  );
}

import type { ReactElement } from 'react';

import type { TransactionForm } from './useTransactionForm';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatAmount, formatNet } from '../../domain/money';
import { calculatePot } from '../../domain/totals';
import { previewTransaction } from '../../domain/transactionPreview';
import type { Ledger, Transaction } from '../../domain/types';

interface Props {
  ledger: Ledger;
  /** The stored transaction when editing; otherwise only the player and the kind. */
  target: Transaction | Pick<Transaction, 'playerId' | 'kind'>;
  form: TransactionForm;
}

function PreviewLine({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" isCentered>
      {text}
    </Text>
  );
}

/** The line above Save: the result of saving, or a warning that the amount exceeds the pot. */
export function ResultPreview({ ledger, target, form }: Props): ReactElement {
  const { result } = form.amount;
  const formatCents = (cents: number): string => formatAmount(cents, form.moneyFormat);
  if (!result.ok)
    return <PreviewLine text={`${formatCents(calculatePot(ledger.transactions))} on the table`} />;

  const amount = formatCents(result.value);
  const preview = previewTransaction(ledger, { ...target, amountCents: result.value });
  const pot = `pot ${formatCents(preview.potCents)}`;
  const warning = preview.exceedsPot && (
    <Notice
      tone="warning"
      message={`${amount} exceeds chips on table (${formatCents(preview.availableCents)})`}
    />
  );

  if ('id' in target) {
    return (
      <>
        {warning}
        <PreviewLine text={`${formatCents(target.amountCents)} → ${amount} · ${pot}`} />
      </>
    );
  }
  const { inCents, netCents } = preview.playerBalance;
  const playerResult =
    target.kind === 'cashout'
      ? `net ${formatNet(netCents, form.moneyFormat)}`
      : `in ${formatCents(inCents)}`;
  return warning || <PreviewLine text={`After this: ${playerResult} · ${pot}`} />;
}

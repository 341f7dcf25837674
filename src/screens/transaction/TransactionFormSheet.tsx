import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { LargeAmountField } from './LargeAmountField';
import type { TransactionForm } from './useTransactionForm';
import { Chip, ChipRow } from '../../components/Chip';
import { SwitchRow } from '../../components/form/SwitchRow';
import { TextField } from '../../components/form/TextField';
import { Sheet, type SheetController } from '../../components/sheet/Sheet';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import { getDefaultRebuyCents, listPlayerTransactions } from '../../domain/ledgerQueries';
import { formatAmount, formatAmountInput } from '../../domain/money';
import { listQuickAmounts } from '../../domain/suggestions';
import { isolateText } from '../../domain/text';
import { calculateBalance } from '../../domain/totals';
import type { Ledger, Player } from '../../domain/types';

interface Props extends PropsWithChildren {
  controller: SheetController;
  title: string;
  ledger: Ledger;
  player: Player;
  form: TransactionForm;
  hasFullSwitch: boolean;
  footer: ReactNode;
  errorMessage: string | null;
  onSubmit: () => void;
}

/** The fields that the sheets for a new and an edited transaction share. */
export function TransactionFormSheet({
  controller,
  title,
  ledger,
  player,
  form,
  hasFullSwitch,
  footer,
  errorMessage,
  onSubmit,
  children,
}: Props): ReactElement {
  const { amount, note, isFull, setIsFull, moneyFormat } = form;
  const name = isolateText(player.name);
  const { inCents, outCents } = calculateBalance(listPlayerTransactions(ledger, player.id));
  const subtitle = `${name} · In\u00A0${formatAmount(inCents, moneyFormat)} · Out\u00A0${formatAmount(outCents, moneyFormat)}`;
  const typedCents = amount.result.ok ? amount.result.value : null;

  function selectBusted(): void {
    amount.setText('0');
    setIsFull(true);
  }

  return (
    <Sheet
      controller={controller}
      aria-label={title}
      header={
        <SheetHeader
          title={title}
          subtitle={subtitle}
          player={player}
          onClose={controller.requestClose}
        />
      }
      footer={footer}
      errorMessage={errorMessage}
    >
      {children}
      <LargeAmountField
        field={amount}
        currencySymbol={moneyFormat.currencySymbol}
        onSubmit={onSubmit}
      />
      <ChipRow>
        {(hasFullSwitch || isFull) && (
          <Chip label="Busted" isSelected={typedCents === 0} onPress={selectBusted} />
        )}
        {listQuickAmounts(getDefaultRebuyCents(ledger, player.id) ?? 0).map((amountCents) => (
          <Chip
            key={amountCents}
            label={formatAmount(amountCents, moneyFormat)}
            isSelected={typedCents === amountCents}
            onPress={() => amount.setText(formatAmountInput(amountCents, moneyFormat))}
          />
        ))}
      </ChipRow>
      {hasFullSwitch && (
        <SwitchRow
          label="Full cash-out"
          description={isFull ? `${name} leaves the table` : `Off: ${name} keeps playing`}
          value={isFull}
          onChange={setIsFull}
        />
      )}
      <TextField
        label="Note (optional)"
        isLabelInline
        field={note}
        autoCorrect
        onSubmitEditing={onSubmit}
      />
    </Sheet>
  );
}

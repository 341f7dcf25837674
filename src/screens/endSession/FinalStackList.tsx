import { createRef, useMemo, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { FinalStackRow } from './FinalStackRow';
import { CardSegment, getSegmentPosition } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { FormScrollView } from '../../components/screen/FormScrollView';
import { SectionHeading } from '../../components/SectionHeading';
import { findPriorFullCashOut, isSeated } from '../../domain/ledgerQueries';
import type { MoneyFormat } from '../../domain/money';
import { formatNameList } from '../../domain/text';
import { calculateTotals } from '../../domain/totals';
import type { Ledger } from '../../domain/types';
import { useDeferredRows } from '../../hooks/useDeferredRows';

export function FinalStackList({
  ledger,
  moneyFormat,
}: {
  ledger: Ledger;
  moneyFormat: MoneyFormat;
}): ReactElement {
  const rows = useMemo(
    () =>
      calculateTotals(ledger)
        .playerTotals.filter(({ player }) => isSeated(player))
        .map((totals) => ({ totals, inputRef: createRef<TextInput>() })),
    [ledger],
  );
  const renderedRows = useDeferredRows(rows, 9);
  const leftNames = ledger.players.filter((player) => !isSeated(player)).map(({ name }) => name);

  function focusRow(index: number): void {
    const input = rows[index]?.inputRef.current;
    if (input) input.focus();
    else Keyboard.dismiss();
  }

  return (
    <FormScrollView>
      <SectionHeading title="Final chip counts" />
      {renderedRows.map(({ totals, inputRef }, index) => {
        const position = getSegmentPosition(index, rows.length);
        return (
          <CardSegment key={totals.player.id} {...position}>
            <FinalStackRow
              {...position}
              totals={totals}
              priorCashOut={findPriorFullCashOut(ledger, totals.player.id)}
              moneyFormat={moneyFormat}
              inputRef={inputRef}
              onNext={() => focusRow(index + 1)}
            />
          </CardSegment>
        );
      })}
      {leftNames.length > 0 && (
        <Footnote>
          {formatNameList(leftNames, 5)} {leftNames.length === 1 ? 'has' : 'have'} already left.
        </Footnote>
      )}
    </FormScrollView>
  );
}

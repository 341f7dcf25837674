import { useState, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { BalanceCard } from './BalanceCard';
import { useEndSession } from './useEndSession';
import { ConfirmationSheet } from '../../components/sheet/ConfirmationSheet';
import { sumFinalStacks } from '../../domain/finalStacks';
import { getAmountParts } from '../../domain/money';
import { useLedgerState } from '../../hooks/appContext';
import { useLedgerSnapshot } from '../../hooks/useLedger';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useSheet } from '../../hooks/useSheet';
import type { RouteProps } from '../../navigation/routes';
import { fontFamilies } from '../../theme/typography';
import { NotFoundScreen } from '../status/NotFoundScreen';

export function DiscrepancySheet({ route }: RouteProps<'DiscrepancySheet'>): ReactElement {
  const { sessionId } = route.params;
  const sheet = useSheet();
  const ledger = useLedgerSnapshot(sessionId);
  const [drafts] = useState(useLedgerState(({ finalStackDrafts }) => finalStackDrafts));
  const moneyFormat = useMoneyFormat(ledger?.session.currencySymbol);
  const { endSession, errorMessage } = useEndSession(sessionId);
  if (!ledger) return <NotFoundScreen subject="session" />;

  const totals = sumFinalStacks(ledger, drafts, moneyFormat);
  const isShort = totals.uncountedCents > 0;
  const { prefix, digits } = getAmountParts(Math.abs(totals.uncountedCents), moneyFormat);

  return (
    <ConfirmationSheet
      controller={sheet}
      kind="warning"
      title={
        <>
          The count is <NativeText style={styles.symbol}>{prefix}</NativeText>
          {digits} {isShort ? 'short' : 'over'}
        </>
      }
      message={`Recount the chips, or look for a ${isShort ? 'cash-out' : 'rebuy'} that wasn’t logged.`}
      confirmLabel="End anyway"
      errorMessage={errorMessage}
      onConfirm={() => endSession(totals.finalStacks)}
    >
      <BalanceCard ledger={ledger} totals={totals} moneyFormat={moneyFormat} />
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({ symbol: { fontFamily: fontFamilies.semibold, fontSize: 22 } });

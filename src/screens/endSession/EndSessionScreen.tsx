import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AllLeftSummary } from './AllLeftSummary';
import { CountProgress } from './CountProgress';
import { FinalStackList } from './FinalStackList';
import { useEndSession } from './useEndSession';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { sumFinalStacks } from '../../domain/finalStacks';
import { isSeated } from '../../domain/ledgerQueries';
import { useLedgerState } from '../../hooks/appContext';
import { useLedgerWithStatus } from '../../hooks/useLedger';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import type { RouteProps } from '../../navigation/routes';
import { NotFoundScreen } from '../status/NotFoundScreen';

export function EndSessionScreen({ navigation, route }: RouteProps<'EndSession'>): ReactElement {
  const { sessionId } = route.params;
  const ledger = useLedgerWithStatus(sessionId, 'active');
  const drafts = useLedgerState(({ finalStackDrafts }) => finalStackDrafts);
  const moneyFormat = useMoneyFormat(ledger?.session.currencySymbol);
  const { endSession, errorMessage } = useEndSession(sessionId);
  if (!ledger) return <NotFoundScreen subject="session" />;

  const totals = sumFinalStacks(ledger, drafts, moneyFormat);

  function submitFinalStacks(): void {
    Keyboard.dismiss();
    if (totals.uncountedCents === 0) endSession(totals.finalStacks);
    else navigation.navigate('DiscrepancySheet', { sessionId });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="End night"
          subtitle={ledger.session.name}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <>
          {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
          <Button
            label="End night"
            isDisabled={totals.missingCount > 0}
            onPress={submitFinalStacks}
          />
        </>
      }
    >
      {ledger.players.some(isSeated) ? (
        <>
          <CountProgress totals={totals} moneyFormat={moneyFormat} />
          <FinalStackList ledger={ledger} moneyFormat={moneyFormat} />
        </>
      ) : (
        <AllLeftSummary ledger={ledger} totals={totals} moneyFormat={moneyFormat} />
      )}
    </Screen>
  );
}

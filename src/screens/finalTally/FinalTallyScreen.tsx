import type { ReactElement } from 'react';

import { TallyDetails } from './TallyDetails';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { useIsNarrowWindow } from '../../components/screen/useIsNarrowWindow';
import { showToast } from '../../components/toast';
import { formatDate } from '../../domain/dates';
import { formatSummary } from '../../domain/summary';
import { calculateTally } from '../../domain/tally';
import { useDependencies, useLedgerActions } from '../../hooks/appContext';
import { useLedgerWithStatus } from '../../hooks/useLedger';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useWrite } from '../../hooks/useWrite';
import type { RouteProps } from '../../navigation/routes';
import { SessionMenuButton } from '../sessionMenu/SessionMenuButton';
import { NotFoundScreen } from '../status/NotFoundScreen';

function showCopyResult(isCopied: boolean): void {
  showToast({
    message: isCopied ? 'Summary copied' : "Couldn't copy, try again",
    isError: !isCopied,
  });
}

export function FinalTallyScreen({ navigation, route }: RouteProps<'FinalTally'>): ReactElement {
  const { sessionId } = route.params;
  const { copyText } = useDependencies();
  const actions = useLedgerActions();
  const ledger = useLedgerWithStatus(sessionId, 'ended');
  const moneyFormat = useMoneyFormat(ledger?.session.currencySymbol);
  const isNarrow = useIsNarrowWindow();
  const { runWrite } = useWrite();
  if (!ledger) return <NotFoundScreen subject="session" />;

  const { session } = ledger;
  const tally = calculateTally(ledger);

  function reopenSession(): void {
    runWrite({
      write: () => actions.reopenSession(sessionId),
      onSuccess: () => navigation.replace('Session', { sessionId }),
    });
  }

  function copySummary(): void {
    copyText(formatSummary(session, tally, moneyFormat.locale)).then(showCopyResult, () =>
      showCopyResult(false),
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={session.name}
          subtitle={formatDate(session.startedAt, 'weekdayAndDate', moneyFormat.locale)}
          action={<SessionMenuButton sessionId={sessionId} />}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <ButtonRow>
          <Button label="Reopen session" variant="outline" onPress={reopenSession} />
          <Button
            label="Copy summary"
            icon={isNarrow ? undefined : 'copy-outline'}
            onPress={copySummary}
          />
        </ButtonRow>
      }
    >
      <TallyDetails
        tally={tally}
        moneyFormat={moneyFormat}
        onSelectPlayer={(playerId) => navigation.navigate('PlayerDetail', { sessionId, playerId })}
      />
    </Screen>
  );
}

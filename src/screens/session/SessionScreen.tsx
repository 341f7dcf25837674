import { useState, type ReactElement } from 'react';

import { ActivityView } from './ActivityView';
import { EmptySessionView } from './EmptySessionView';
import { LiveStatus } from './LiveStatus';
import { PlayersView } from './PlayersView';
import { StandingsView } from './StandingsView';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { calculateTotals } from '../../domain/totals';
import type { Ledger } from '../../domain/types';
import { useLedgerWithStatus } from '../../hooks/useLedger';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import type { RouteProps } from '../../navigation/routes';
import { SessionMenuButton } from '../sessionMenu/SessionMenuButton';
import { NotFoundScreen } from '../status/NotFoundScreen';

const VIEW_NAMES = ['Players', 'Standings', 'Activity'] as const;
const VIEWS = { Players: PlayersView, Standings: StandingsView, Activity: ActivityView };

function SessionViews({ ledger }: { ledger: Ledger }): ReactElement {
  const [viewName, setViewName] = useState<keyof typeof VIEWS>('Players');
  const moneyFormat = useMoneyFormat(ledger.session.currencySymbol);
  const viewProps = { ledger, totals: calculateTotals(ledger), moneyFormat };
  if (ledger.players.length === 0) return <EmptySessionView {...viewProps} />;

  const SelectedView = VIEWS[viewName];
  return (
    <>
      <SegmentedControl options={VIEW_NAMES} selectedOption={viewName} onSelect={setViewName} />
      <SelectedView {...viewProps} />
    </>
  );
}

export function SessionScreen({ navigation, route }: RouteProps<'Session'>): ReactElement {
  const { sessionId } = route.params;
  const ledger = useLedgerWithStatus(sessionId, 'active');
  if (!ledger) return <NotFoundScreen subject="session" />;

  return (
    <Screen
      header={
        <ScreenHeader
          title={ledger.session.name}
          subtitle={<LiveStatus startedAt={ledger.session.startedAt} />}
          action={<SessionMenuButton sessionId={sessionId} />}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <ButtonRow>
          <Button
            label="End night"
            variant="outline"
            isDisabled={ledger.players.length === 0}
            onPress={() => navigation.navigate('EndSession', { sessionId })}
          />
          <Button
            label="Add player"
            icon="person-add"
            onPress={() => navigation.navigate('AddPlayerSheet', { sessionId })}
          />
        </ButtonRow>
      }
    >
      <SessionViews ledger={ledger} />
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';

import { SessionForm } from './SessionForm';
import { formatDate } from '../../domain/dates';
import { sortNewestFirst } from '../../domain/suggestions';
import { useDependencies, useLedgerActions, useLedgerState } from '../../hooks/appContext';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import type { RouteProps } from '../../navigation/routes';

export function NewSessionScreen({ navigation }: RouteProps<'NewSession'>): ReactElement {
  const { getTimeMs } = useDependencies();
  const { createSession } = useLedgerActions();
  const { locale, currencySymbol } = useMoneyFormat();
  const overviews = useLedgerState((state) => state.overviews);
  const [initialValues] = useState(() => ({
    name: `Game ${formatDate(getTimeMs(), 'date', locale)}`,
    currencySymbol,
    defaultBuyInCents: sortNewestFirst(overviews)[0]?.session.defaultBuyInCents ?? null,
  }));

  return (
    <SessionForm
      title="New session"
      submitLabel="Start session"
      initialValues={initialValues}
      saveSession={createSession}
      onSaved={({ session }) => navigation.replace('Session', { sessionId: session.id })}
    />
  );
}

import type { ReactElement } from 'react';

import { SessionForm } from './SessionForm';
import { showToast } from '../../components/toast';
import { useLedgerActions } from '../../hooks/appContext';
import { useLedger } from '../../hooks/useLedger';
import type { RouteProps } from '../../navigation/routes';
import { NotFoundScreen } from '../status/NotFoundScreen';

export function EditSessionScreen({ navigation, route }: RouteProps<'EditSession'>): ReactElement {
  const { sessionId } = route.params;
  const ledger = useLedger(sessionId);
  const { updateSession } = useLedgerActions();
  if (!ledger) return <NotFoundScreen subject="session" />;

  return (
    <SessionForm
      title="Edit session"
      submitLabel="Save changes"
      initialValues={ledger.session}
      saveSession={(values) => updateSession(sessionId, values)}
      onSaved={() => {
        navigation.goBack();
        showToast({ message: 'Session updated' });
      }}
    />
  );
}

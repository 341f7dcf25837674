import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/sheet/ConfirmationSheet';
import type { SheetController } from '../../components/sheet/Sheet';
import { showToast } from '../../components/toast';
import { isolateText } from '../../domain/text';
import { useLedgerActions } from '../../hooks/appContext';
import { useSheet } from '../../hooks/useSheet';
import { useWrite } from '../../hooks/useWrite';
import { useStackNavigation, type RouteProps } from '../../navigation/routes';

interface Props {
  controller: SheetController;
  sessionId: string;
  sessionName: string;
}

export function DeleteSessionConfirmation({
  controller,
  sessionId,
  sessionName,
}: Props): ReactElement {
  const navigation = useStackNavigation();
  const actions = useLedgerActions();
  const { runWrite, errorMessage } = useWrite();

  function deleteSession(): void {
    runWrite({
      write: () => actions.deleteSession(sessionId),
      onSuccess: () => {
        navigation.popToTop();
        showToast({ message: 'Session deleted' });
      },
    });
  }

  return (
    <ConfirmationSheet
      controller={controller}
      kind="deletion"
      title="Delete this session?"
      message={`“${isolateText(sessionName)}” and all of its players and entries will be deleted. This cannot be undone.`}
      confirmLabel="Delete session"
      errorMessage={errorMessage}
      onConfirm={deleteSession}
    />
  );
}

export function DeleteSessionSheet({ route }: RouteProps<'DeleteSessionSheet'>): ReactElement {
  const sheet = useSheet();
  return <DeleteSessionConfirmation controller={sheet} {...route.params} />;
}

import { CommonActions } from '@react-navigation/native';

import type { FinalStack } from '../../domain/operations/sessionOperations';
import { useLedgerActions } from '../../hooks/appContext';
import { useWrite } from '../../hooks/useWrite';
import { useStackNavigation } from '../../navigation/routes';

interface SessionEnder {
  readonly endSession: (finalStacks: readonly FinalStack[]) => void;
  readonly errorMessage: string | null;
}

export function useEndSession(sessionId: string): SessionEnder {
  const navigation = useStackNavigation();
  const actions = useLedgerActions();
  const { runWrite, errorMessage } = useWrite();

  // Only the session list stays under the tally, so that Back goes there.
  function showFinalTally(): void {
    const rootRoutes = navigation.getState().routes.slice(0, 1);
    navigation.dispatch(
      CommonActions.reset({
        index: 1,
        routes: [
          ...rootRoutes.map(({ key, name }) => ({ key, name })),
          { name: 'FinalTally', params: { sessionId } },
        ],
      }),
    );
  }

  return {
    endSession: (finalStacks) =>
      runWrite({
        write: () => actions.endSession(sessionId, finalStacks),
        onSuccess: showFinalTally,
      }),
    errorMessage,
  };
}

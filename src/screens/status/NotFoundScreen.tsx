import type { ReactElement } from 'react';

import { IconIllustration, MessageView } from '../../components/MessageView';
import { Screen } from '../../components/screen/Screen';
import { useStackNavigation } from '../../navigation/routes';

export function NotFoundScreen({
  subject,
}: {
  subject: 'session' | 'player' | 'entry';
}): ReactElement {
  const navigation = useStackNavigation();
  const isSession = subject === 'session';
  return (
    <Screen>
      <MessageView
        illustration={<IconIllustration name="search-outline" />}
        title={`This ${subject} no longer exists`}
        message="It may have just been deleted or undone. Nothing else has changed."
        actionLabel={isSession ? 'Back to your games' : 'Go back'}
        onAction={() => (isSession ? navigation.popToTop() : navigation.goBack())}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useStackNavigation } from '../../navigation/routes';

export function SessionMenuButton({ sessionId }: { sessionId: string }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon="ellipsis-horizontal"
      aria-label="Session menu"
      onPress={() => navigation.navigate('SessionMenuSheet', { sessionId })}
    />
  );
}

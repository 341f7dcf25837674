import type { ReactElement } from 'react';

import type { IconName } from '../../components/Icon';
import { IconIllustration, MessageView } from '../../components/MessageView';
import { Screen } from '../../components/screen/Screen';

const FAILURES = {
  databaseUnreadable: {
    icon: 'file-tray-full-outline',
    title: 'Couldn’t open your games',
    message:
      'Nothing has been deleted. Check that this phone has free storage and that Feltbook isn’t open twice, then try again.',
  },
  databaseTooNew: {
    icon: 'arrow-up-circle-outline',
    title: 'Update Feltbook',
    message:
      'Your games were saved by a newer version of the app. They’re untouched, and will open once you update.',
  },
  renderError: {
    icon: 'refresh-outline',
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Every entry you saved is still on this phone.',
  },
} satisfies Record<string, { icon: IconName; title: string; message: string }>;

interface Props {
  cause: keyof typeof FAILURES;
  onRetry: () => void;
}

export function FailureScreen({ cause, onRetry }: Props): ReactElement {
  const { icon, title, message } = FAILURES[cause];
  return (
    <Screen>
      <MessageView
        illustration={<IconIllustration name={icon} />}
        title={title}
        message={message}
        actionLabel="Try again"
        onAction={onRetry}
      />
    </Screen>
  );
}

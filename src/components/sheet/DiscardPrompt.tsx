import type { ReactElement } from 'react';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Notice } from '../Notice';

interface Props {
  onCancel: () => void;
  onDiscard: () => void;
}

export function DiscardPrompt({ onCancel, onDiscard }: Props): ReactElement {
  return (
    <>
      <Notice tone="warning" message="Not saved yet. Discard what you entered?" />
      <ButtonRow>
        <Button label="Discard" variant="destructiveOutline" onPress={onDiscard} />
        <Button label="Keep editing" variant="neutral" onPress={onCancel} />
      </ButtonRow>
    </>
  );
}

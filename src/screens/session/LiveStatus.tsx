import type { ReactElement } from 'react';

import { Text } from '../../components/Text';
import { formatDuration } from '../../domain/dates';
import { useElapsedTime } from '../../hooks/useElapsedTime';

/** Owns the timer state, so that a tick re-renders only this text. */
export function LiveStatus({ startedAt }: { startedAt: number }): ReactElement {
  const elapsedMs = useElapsedTime(startedAt);
  return (
    <>
      <Text variant="caption" color="accent">
        ● Live
      </Text>
      {` · ${formatDuration(elapsedMs)}`}
    </>
  );
}

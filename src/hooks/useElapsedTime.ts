import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from './appContext';
import { MINUTE_MS } from '../domain/dates';

/** Returns the milliseconds since startedAt, updated on each whole minute and on app resume. */
export function useElapsedTime(startedAt: number): number {
  const { getTimeMs } = useDependencies();
  const [nowMs, setNowMs] = useState(getTimeMs);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleUpdate(): void {
      timer = setTimeout(updateTime, MINUTE_MS - ((getTimeMs() - startedAt) % MINUTE_MS));
    }
    function updateTime(): void {
      clearTimeout(timer);
      setNowMs(getTimeMs());
      scheduleUpdate();
    }

    scheduleUpdate();
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [getTimeMs, startedAt]);

  return nowMs - startedAt;
}

import { useRef, useState } from 'react';

import { useDependencies, useLedgerState } from './appContext';
import { useMoneyFormat } from './useMoneyFormat';
import { dismissToast, showToast } from '../components/toast';
import { DOUBLE_TAP_TIMEOUT_MS, useBlockTouches } from '../components/TouchBlocker';
import { getErrorMessage } from '../domain/errorMessages';
import type { Result } from '../domain/result';

interface WriteRequest<Value> {
  readonly write: () => Promise<Result<Value>>;
  readonly onSuccess: (value: Value) => void;
  /** The form stays open and accepts another write as soon as this one succeeds. */
  readonly isRepeatable?: boolean;
  /** Adds a retry action to the failure toast, for a write whose own button is gone. */
  readonly hasRetryAction?: boolean;
}

interface Writer {
  readonly runWrite: <Value>(request: WriteRequest<Value>) => void;
  /** The message of the latest write, if it failed. */
  readonly errorMessage: string | null;
}

/** Runs a store action with double-tap protection, haptics and the failure toast. */
export function useWrite(): Writer {
  const { playHaptic, logError } = useDependencies();
  const isHapticsEnabled = useLedgerState(({ settings }) => settings.isHapticsEnabled);
  const moneyFormat = useMoneyFormat();
  const blockTouches = useBlockTouches();
  const isLockedRef = useRef(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function releaseLock(): void {
    isLockedRef.current = false;
  }

  const executeWrite = async <Value>(request: WriteRequest<Value>): Promise<void> => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    // Withdraws the Undo action of the previous write.
    dismissToast();

    const result = await request.write();
    if (isHapticsEnabled) playHaptic(result.ok ? 'saveSucceeded' : 'saveFailed').catch(logError);

    if (!result.ok) {
      releaseLock();
      const message = getErrorMessage(result.error, moneyFormat);
      const retryAction = { label: 'Retry', onPress: () => void executeWrite(request) };
      setErrorMessage(message);
      showToast({
        message,
        isError: true,
        action: request.hasRetryAction ? retryAction : undefined,
      });
      return;
    }

    if (request.isRepeatable) {
      releaseLock();
    } else {
      blockTouches();
      setTimeout(releaseLock, DOUBLE_TAP_TIMEOUT_MS);
    }
    setErrorMessage(null);
    request.onSuccess(result.value);
  };

  return { runWrite: (request) => void executeWrite(request), errorMessage };
}

import type { LedgerStorage } from './ledgerStorage';
import { createFailure, type Result } from '../domain/result';

type EnqueueTransaction = <Value>(
  failureCode: 'readFailed' | 'writeFailed',
  task: () => Promise<Result<Value>>,
) => Promise<Result<Value>>;

/**
 * Serializes tasks, because withTransactionAsync takes no lock on the shared connection.
 * A task's result is returned after COMMIT. An exception is logged and returned as failureCode.
 */
export function createTransactionQueue(
  storage: LedgerStorage,
  logError: (error: unknown) => void,
): EnqueueTransaction {
  let queueTail: Promise<unknown> = Promise.resolve();

  const runTask: EnqueueTransaction = async (failureCode, task) => {
    try {
      let result: Awaited<ReturnType<typeof task>> = createFailure(failureCode);
      await storage.runTransaction(async () => {
        result = await task();
      });
      return result;
    } catch (error) {
      logError(error);
      return createFailure(failureCode);
    }
  };

  return (failureCode, task) => {
    const result = queueTail.then(() => runTask(failureCode, task));
    queueTail = result;
    return result;
  };
}

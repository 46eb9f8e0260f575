import { Mutex } from 'async-mutex';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Runs sync passes one at a time, and repeats a failed pass with exponential backoff. */
export function createSyncScheduler() {
  const mutex = new Mutex();
  let waitingPass = null;
  let retryTimer = null;
  let failureCount = 0;
  let isStopped = false;

  /** Schedules `runPass`, which resolves to whether it succeeded. At most one pass waits. */
  function schedulePass(runPass) {
    waitingPass ??= mutex.runExclusive(async () => {
      waitingPass = null;
      clearTimeout(retryTimer);
      const hasSucceeded = isStopped || (await runPass());
      failureCount = hasSucceeded ? 0 : failureCount + 1;
      if (!hasSucceeded && !isStopped) {
        const delayMs = INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1);
        retryTimer = setTimeout(() => schedulePass(runPass), Math.min(delayMs, MAX_RETRY_DELAY_MS));
      }
    });
    return waitingPass;
  }

  function stopScheduling() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return {
    schedulePass,
    runBetweenPasses: (operation) => mutex.runExclusive(operation),
    stopScheduling,
  };
}

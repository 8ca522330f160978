import pLimit from 'p-limit';

/**
 * Runs every task to its end, then rejects with the first failure if there was one. The other
 * failures become its `suppressedErrors`, which the logger records with it.
 */
export async function settleAll(promises) {
  const results = await Promise.allSettled(promises);
  const errors = results
    .filter(({ status }) => status === 'rejected')
    .flatMap(({ reason }) => [reason, ...(reason?.suppressedErrors ?? [])]);
  if (errors.length === 0) return results.map((result) => result.value);
  const [firstError, ...suppressedErrors] = new Set(errors);
  if (firstError instanceof Object) firstError.suppressedErrors = suppressedErrors;
  throw firstError;
}

/** Returns a function that runs `task` after any run in progress. Calls that wait share one run. */
export function coalesceCalls(task) {
  const enqueue = pLimit(1);
  let waitingRun = null;
  return function requestRun() {
    waitingRun ??= enqueue(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}

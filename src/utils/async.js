import pLimit from 'p-limit';

/** Runs every task to its end, then rejects with the first failure if there was one. */
export async function settleAll(promises) {
  const results = await Promise.allSettled(promises);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  return results.map((result) => result.value);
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

import { AppError } from '../domain/errors';

/** Returns `enqueue(task)`, which runs tasks one at a time in order. */
export function createQueue() {
  let tail = Promise.resolve();
  return function enqueue(task) {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}

/** Runs every task to its end, then rejects with the first failure if there was one. */
export async function settleAll(promises) {
  const results = await Promise.allSettled(promises);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
  return results.map((result) => result.value);
}

export function applyTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('TIMEOUT', `No result within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Returns a function that runs `task` after any run in progress. Calls that wait share one run. */
export function coalesceCalls(task) {
  const enqueue = createQueue();
  let waitingRun = null;
  return function requestRun() {
    waitingRun ??= enqueue(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}

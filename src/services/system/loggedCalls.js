import pTimeout from 'p-timeout';

/** Resolves to the result of `promise`, or to `null` after logging its failure or its timeout. */
export function resolveOrLog({ logger }, promise, { scope, timeoutMs = Infinity }) {
  return pTimeout(promise, { milliseconds: timeoutMs }).catch((error) => {
    logger.logError(scope, error);
    return null;
  });
}

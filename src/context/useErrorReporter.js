import { useCallback } from 'react';

import { useServiceContext } from './ServiceContext';
import { showErrorToast } from './toasts';

/** Returns `reportError(error)`, which logs a failure under `scope` and shows it as a toast. */
export function useErrorReporter(scope) {
  const { logger } = useServiceContext();
  return useCallback(
    (error) => {
      logger.logError(scope, error);
      showErrorToast(error);
    },
    [logger, scope],
  );
}

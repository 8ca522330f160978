import { createContext, useCallback, useContext, useEffect, useState } from 'react';

import { openServiceContext } from '../services/serviceContext';

/** Provides `{ context, reopen }`, where `context` is the first argument of every service. */
export const ServiceContext = createContext(null);

export function useServiceContext() {
  return useContext(ServiceContext).context;
}

export function useReopenServices() {
  return useContext(ServiceContext).reopen;
}

/** Opens the service context. `context` and `error` are both `null` while it opens. */
export function useServiceStartup(adapters) {
  const [startup, setStartup] = useState({ attemptIndex: 0, context: null, error: null });
  const { attemptIndex, context, error } = startup;

  useEffect(() => {
    openServiceContext(adapters).then(
      (openedContext) => setStartup({ attemptIndex, context: openedContext, error: null }),
      (openError) => setStartup({ attemptIndex, context: null, error: openError }),
    );
  }, [adapters, attemptIndex]);

  const reopen = useCallback(
    () => setStartup({ attemptIndex: attemptIndex + 1, context: null, error: null }),
    [attemptIndex],
  );
  return { context, error, reopen };
}

import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';

import { openServiceContext } from '../services/system/serviceContext';

/** Provides `{ context, restartServices }`, where `context` is the first argument of every service. */
export const ServiceContext = createContext(null);

export function useServiceContext() {
  return useContext(ServiceContext).context;
}

export function useRestartServices() {
  return useContext(ServiceContext).restartServices;
}

/** Opens the service context. `context` and `error` are both `null` while it opens. */
export function useServiceStartup(adapters) {
  const [startup, setStartup] = useState({ attemptIndex: 0, context: null, error: null });
  const { attemptIndex, context, error } = startup;
  const links = useMemo(() => reportLaunchUrlOnce(adapters.links), [adapters]);

  useEffect(() => {
    openServiceContext(adapters).then(
      (opened) => setStartup({ attemptIndex, context: { ...opened, links }, error: null }),
      (openError) => setStartup({ attemptIndex, context: null, error: openError }),
    );
  }, [adapters, links, attemptIndex]);

  const restartServices = useCallback(
    () => setStartup({ attemptIndex: attemptIndex + 1, context: null, error: null }),
    [attemptIndex],
  );
  return { context, error, restartServices };
}

/**
 * The system reports the launch URL for as long as the app runs. The navigator asks for it on each
 * mount, so it would follow the link again after a deletion or a Retry.
 */
function reportLaunchUrlOnce(links) {
  let wasReported = false;
  async function getInitialURL() {
    if (wasReported) return null;
    wasReported = true;
    return links.getInitialURL();
  }
  return { ...links, getInitialURL };
}

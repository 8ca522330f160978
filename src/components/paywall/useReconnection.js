import { useEffect, useEffectEvent, useState } from 'react';

import { useServiceContext } from '../../context/ServiceContext';
import { SECOND_MS } from '../../domain/dates';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/**
 * Returns `error`, or `null` once it came from being offline and the phone has reconnected.
 * `onReconnect` runs at that moment.
 */
export function useReconnection(error, onReconnect) {
  const { network, logger } = useServiceContext();
  const [outdatedError, setOutdatedError] = useState(null);
  const isWaiting = Boolean(error?.details?.isOffline) && error !== outdatedError;

  const checkConnection = useEffectEvent(async () => {
    if (!(await network.isConnected())) return;
    setOutdatedError(error);
    onReconnect?.();
  });
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(
      () => checkConnection().catch((cause) => logger.logError('network', cause)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isWaiting, logger]);

  return error === outdatedError ? null : error;
}

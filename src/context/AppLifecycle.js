import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { showEarnedToast, showErrorToast } from '../components/toasts';
import { SECOND_MS } from '../domain/dates';
import { refreshEntitlement } from '../services/entitlementService';
import { handleAppOpen } from '../services/lifecycleService';
import { isSnapshotOutdated } from '../services/snapshotService';
import { syncSystemState } from '../services/systemSyncService';
import { useServiceContext } from './ServiceContext';
import { useReloadSnapshot, useSnapshot } from './SnapshotContext';

function reportError(error) {
  // Home shows a banner for a failed shield, and a closed database means that data was deleted.
  if (error.code !== 'SHIELD_FAILED' && error.code !== 'DATABASE_CLOSED') showErrorToast(error);
}

/** Runs the services that follow from time passing and from the app's visibility. */
export function AppLifecycle() {
  const context = useServiceContext();
  const snapshot = useSnapshot();
  const reloadSnapshot = useReloadSnapshot();

  const handleOpen = useCallback(() => {
    handleAppOpen(context).then(showEarnedToast, reportError);
    refreshEntitlement(context).catch(reportError);
    syncSystemState(context).catch(reportError);
    reloadSnapshot();
  }, [context, reloadSnapshot]);

  useEffect(() => {
    handleOpen();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleOpen();
    });
    return () => subscription.remove();
  }, [handleOpen]);

  useEffect(() => {
    const timer = setInterval(() => {
      const isInBackground = AppState.currentState === 'background';
      if (!isInBackground && isSnapshotOutdated(context, snapshot)) handleOpen();
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [context, snapshot, handleOpen]);

  const { balance, profile, session, dependsOnDeviceData } = snapshot;
  const { creditsPerMinute, notificationsOn } = profile;
  const endAt = session?.endAt;
  useEffect(() => {
    syncSystemState(context).catch(reportError);
  }, [context, balance, creditsPerMinute, notificationsOn, endAt, dependsOnDeviceData]);

  return null;
}

import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { SECOND_MS } from '../domain/dates';
import { refreshEarnings } from '../services/earning/refreshService';
import { handleAppOpen } from '../services/system/lifecycleService';
import { isSnapshotOutdated } from '../services/system/snapshotService';
import { useServiceContext } from './ServiceContext';
import { useSnapshot } from './SnapshotContext';
import { showEarnedToast, showErrorToast } from './toasts';

// Home shows a notice for a failed shield, and a closed database means that the data was deleted.
const SILENT_ERROR_CODES = ['SHIELD_FAILED', 'DATABASE_CLOSED'];

/** Runs the services that follow from time passing and from the app's visibility. */
export function AppLifecycle() {
  const context = useServiceContext();
  const snapshot = useSnapshot();

  function reportError(error) {
    context.logger.logError('appOpen', error);
    if (!SILENT_ERROR_CODES.includes(error.code)) showErrorToast(error);
  }

  const openApp = useEffectEvent(() => {
    if (isSnapshotOutdated(context, snapshot)) context.queryCache.reportChanges(['clock']);
    handleAppOpen(context).then(showEarnedToast, reportError);
  });

  const openIfOutdated = useEffectEvent(() => {
    if (AppState.currentState !== 'background' && isSnapshotOutdated(context, snapshot)) openApp();
  });

  useEffect(() => {
    // iOS mounts the app for a background launch too, which is not an open.
    if (AppState.currentState !== 'background') openApp();
    const timer = setInterval(() => openIfOutdated(), SECOND_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') openApp();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  // Pro sources are not read without Pro, so a purchase or a restore has to read them.
  const readProSources = useEffectEvent(() =>
    refreshEarnings(context).then(showEarnedToast, reportError),
  );
  const wasProRef = useRef(snapshot.isPro);
  useEffect(() => {
    if (snapshot.isPro && !wasProRef.current) readProSources();
    wasProRef.current = snapshot.isPro;
  }, [snapshot.isPro]);

  return null;
}

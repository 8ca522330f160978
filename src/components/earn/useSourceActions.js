import { useState } from 'react';

import { useOpenPaywall } from '../../context/ProGateContext';
import { useSnapshot } from '../../context/SnapshotContext';
import { showEarnedToast } from '../../context/toasts';
import { useAction } from '../../context/useAction';
import { AppError } from '../../domain/errors';
import { lacksRecentData } from '../../domain/sourceOffers';
import { isHealthSource } from '../../domain/sources';
import { refreshSource } from '../../services/earning/refreshService';
import { removeAppsFromSources, setSourceApps } from '../../services/earning/sourceAppsService';
import { setSourceEnabled } from '../../services/earning/sourceService';
import { requestScreenTimeAccess } from '../../services/system/permissionService';
import { fetchSnapshot } from '../../services/system/snapshotService';

/** The actions of Source Detail. Each first obtains what it needs: Pro, permission, then apps. */
export function useSourceActions(source) {
  const { id } = source;
  const openPaywall = useOpenPaywall();
  const { needsReselection } = useSnapshot().readingBySourceId[id];
  const { runAction, isPending, error } = useAction({ isErrorInline: true });
  // A refused selection stays the picker's initial value, so the user only removes the conflict.
  const [draftToken, setDraftToken] = useState(null);
  const [isConfirmingEnable, setIsConfirmingEnable] = useState(false);

  const runAndReport = (action) => runAction(action, showEarnedToast);
  const runAfterPurchase = (action) =>
    openPaywall('sources', () => runAndReport(action), { sourceId: id });
  const saveEnabled = (context) => setSourceEnabled(context, id, true);

  /** Resolves to the picked token, or to `null` when the picker was cancelled. */
  async function pickApps(context) {
    if (source.accessError && !(await requestScreenTimeAccess(context))) {
      throw new AppError('SCREEN_TIME_DENIED', 'screenTimeAccess.isGranted is false');
    }
    const storedToken = needsReselection ? null : source.appSelectionToken;
    return context.screenTime.pickApps({ token: draftToken ?? storedToken, purpose: 'earn' });
  }

  async function saveApps(context, token) {
    setDraftToken(token);
    const credits = await setSourceApps(context, id, token);
    setDraftToken(null);
    return credits;
  }

  async function pickAndSaveApps(context) {
    const token = await pickApps(context);
    if (token === null) return 0;
    try {
      return await saveApps(context, token);
    } catch (saveError) {
      // Removing apps is free, so only the picked token shows whether Pro is needed.
      if (saveError.code !== 'PRO_REQUIRED') throw saveError;
      runAfterPurchase(() => saveApps(context, token));
      return 0;
    }
  }

  async function pickAppsAndEnable(context) {
    const token = await pickApps(context);
    if (token === null) return 0;
    return (await saveApps(context, token)) + (await saveEnabled(context));
  }

  async function enableUnlessDataIsMissing(context) {
    if (!(await checkForMissingData(context, source))) return saveEnabled(context);
    setIsConfirmingEnable(true);
    return 0;
  }

  function enableSource() {
    const action = source.needsApps ? pickAppsAndEnable : enableUnlessDataIsMissing;
    return source.needsPro ? runAfterPurchase(action) : runAndReport(action);
  }

  function chooseApps() {
    const needsPurchase = source.needsPro && source.needsApps;
    return needsPurchase ? runAfterPurchase(pickAndSaveApps) : runAndReport(pickAndSaveApps);
  }

  function confirmEnable() {
    setIsConfirmingEnable(false);
    runAndReport(saveEnabled);
  }

  const isErrorResolved = error?.code === 'SCREEN_TIME_DENIED' && !source.accessError;
  return {
    isPending,
    error: isErrorResolved ? null : error,
    isConfirmingEnable,
    enableSource,
    confirmEnable,
    cancelEnable: () => setIsConfirmingEnable(false),
    disableSource: () => runAndReport((context) => setSourceEnabled(context, id, false)),
    chooseApps,
    removeApps: () =>
      runAction((context) => removeAppsFromSources(context, source.appSelectionToken)),
  };
}

/** Resolves to `lacksRecentData`, after reading a health source whose history is still unknown. */
async function checkForMissingData(context, source) {
  const { readingBySourceId } = await fetchSnapshot(context);
  if (isHealthSource(source) && readingBySourceId[source.id].hasRecentData === null) {
    await refreshSource(context, source.id);
  }
  const snapshot = await fetchSnapshot(context);
  return lacksRecentData(
    snapshot.sources.find(({ id }) => id === source.id),
    snapshot,
  );
}

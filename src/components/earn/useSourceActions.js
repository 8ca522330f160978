import { useState } from 'react';

import { useOpenPaywall } from '../../context/ProGateContext';
import { useAction } from '../../context/useAction';
import { AppError } from '../../domain/errors';
import { requestScreenTimeAccess } from '../../services/system/permissionService';
import { setSourceApps } from '../../services/earning/sourceAppsService';
import { setSourceEnabled } from '../../services/earning/sourceService';
import { showEarnedToast } from '../../context/toasts';

/** The actions of Source Detail. Each first obtains what it needs: Pro, permission, then apps. */
export function useSourceActions(source) {
  const openPaywall = useOpenPaywall();
  const { runAction, isPending, error } = useAction({ isErrorInline: true });
  // A refused selection stays the picker's starting point, so the user only removes the conflict.
  const [draftToken, setDraftToken] = useState(null);

  /** Resolves to the Credits earned, or to `null` when the picker was cancelled. */
  async function pickAndSaveApps(context) {
    if (source.accessError && !(await requestScreenTimeAccess(context))) {
      throw new AppError('SCREEN_TIME_DENIED', 'screenTimeAccess.isGranted is false');
    }
    const initialToken = draftToken ?? source.appSelectionToken;
    const token = await context.screenTime.pickApps({ token: initialToken, purpose: 'earn' });
    if (token === null) return null;
    setDraftToken(token);
    return setSourceApps(context, source.id, token);
  }

  async function pickAppsAndEnable(context) {
    const pickedCredits = source.needsApps ? await pickAndSaveApps(context) : 0;
    if (pickedCredits === null) return 0;
    return pickedCredits + (await setSourceEnabled(context, source.id, true));
  }

  function runWithPro(action) {
    const runProAction = () => runAction(action, showEarnedToast);
    if (source.needsPro) openPaywall('sources', runProAction);
    else runProAction();
  }

  return {
    isPending,
    error,
    chooseApps: () => runWithPro(pickAndSaveApps),
    enableSource: () => runWithPro(pickAppsAndEnable),
    disableSource: () =>
      runAction((context) => setSourceEnabled(context, source.id, false), showEarnedToast),
  };
}

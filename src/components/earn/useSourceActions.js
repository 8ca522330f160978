import { useState } from 'react';

import { useOpenPaywall } from '../../context/ProGateContext';
import { useAction } from '../../context/useAction';
import { AppError } from '../../domain/errors';
import { requestScreenTimeAccess } from '../../services/permissionService';
import { setSourceApps } from '../../services/sourceAppsService';
import { setSourceEnabled } from '../../services/sourceService';
import { showEarnedToast } from '../toasts';

/** The actions of Source Detail. Each first obtains what it needs: Pro, permission, then apps. */
export function useSourceActions(source) {
  const openPaywall = useOpenPaywall();
  const { perform, isPending, error } = useAction({ isErrorInline: true });
  // A refused selection stays the picker's starting point, so the user only removes the conflict.
  const [draftToken, setDraftToken] = useState(null);

  /** Resolves to the Credits booked, or to `null` when the picker was cancelled. */
  async function pickAndSaveApps(context) {
    if (source.accessProblem && !(await requestScreenTimeAccess(context))) {
      throw new AppError('SCREEN_TIME_DENIED', 'Picking apps requires screen-time access');
    }
    const initialToken = draftToken ?? source.appSelectionToken;
    const token = await context.screenTime.pickApps({ token: initialToken, purpose: 'earn' });
    if (token === null) return null;
    setDraftToken(token);
    return setSourceApps(context, source.id, token);
  }

  async function enableSource(context) {
    const pickedCredits = source.needsApps ? await pickAndSaveApps(context) : 0;
    if (pickedCredits === null) return 0;
    return pickedCredits + (await setSourceEnabled(context, source.id, true));
  }

  function performWithPro(action) {
    const run = () => perform(action, showEarnedToast);
    if (source.needsPro) openPaywall('sources', run);
    else run();
  }

  return {
    isPending,
    error,
    chooseApps: () => performWithPro(pickAndSaveApps),
    turnOn: () => performWithPro(enableSource),
    turnOff: () =>
      perform((context) => setSourceEnabled(context, source.id, false), showEarnedToast),
  };
}

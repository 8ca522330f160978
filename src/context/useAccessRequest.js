import { useState } from 'react';

import { describeError } from '../locales/describeError';
import { i18n } from '../locales/i18n';
import { requestScreenTimeAccess } from '../services/system/permissionService';
import { useSnapshot } from './SnapshotContext';
import { useAction } from './useAction';

/**
 * Requests the first `missingStep` of screen-time access with `requestAccess(onGranted)`.
 * `failureMessage` says why that step is still missing after a request, and is otherwise `null`.
 */
export function useAccessRequest() {
  const steps = useSnapshot().deviceStatus.screenTimeAccess?.steps ?? [];
  const { runAction, isPending, error } = useAction({ isErrorInline: true });
  const [requestedStepId, setRequestedStepId] = useState(null);
  const missingStep = steps.find((step) => !step.isGranted);

  function requestAccess(onGranted) {
    setRequestedStepId(missingStep?.id);
    runAction(requestScreenTimeAccess, (isGranted) => {
      if (!isGranted) return;
      setRequestedStepId(null);
      onGranted?.();
    });
  }

  function describeFailure() {
    if (isPending || !missingStep || missingStep.id !== requestedStepId) return null;
    return error ? describeError(error) : i18n.t(`lock.accessRefused.${missingStep.id}`);
  }

  return { steps, missingStep, isPending, requestAccess, failureMessage: describeFailure() };
}

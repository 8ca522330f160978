import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useInterruptedActionRef } from '../../context/ProGateContext';
import { showErrorToast, showToast } from '../../context/toasts';

/**
 * Completes the action that opened the Paywall, once the Paywall has closed with Pro active.
 * Returns `trackRequest(promise)` for a store request, whose result counts also after closing.
 */
export function useInterruptedAction(isPro) {
  const { t } = useTranslation();
  const interruptedActionRef = useInterruptedActionRef();
  const pendingRequestRef = useRef(null);

  const handleClose = useEffectEvent(() => {
    const action = interruptedActionRef.current;
    interruptedActionRef.current = null;
    if (isPro) return action?.();
    return pendingRequestRef.current?.then(
      (hasPro) => {
        if (!hasPro) return;
        showToast(t('paywall.active'));
        action?.();
      },
      (error) => error.code !== 'PURCHASE_CANCELLED' && showErrorToast(error),
    );
  });
  useEffect(() => () => void handleClose(), []);

  return function trackRequest(request) {
    pendingRequestRef.current = request;
    return request.finally(() => (pendingRequestRef.current = null));
  };
}

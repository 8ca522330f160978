import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { showErrorToast } from './toasts';
import { useServiceContext } from './ServiceContext';

/**
 * Runs a user's action once at a time. `runAction(action, onSuccess)` calls `action(context)`, waits
 * until the snapshot shows the change, then calls `onSuccess(result)`. A failure appears as a toast,
 * or only as `error` with `isErrorInline`. A change that strict mode refuses is not a failure: it
 * opens the Commitment sheet.
 */
export function useAction({ isErrorInline = false } = {}) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const [state, setState] = useState({ isPending: false, error: null });
  // State updates after the next render, which is too late for the second tap of a double tap.
  const isRunningRef = useRef(false);

  async function runAction(action, onSuccess) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isPending: true, error: null });
    try {
      const result = await action(context);
      await context.queryCache.flushChanges();
      setState({ isPending: false, error: null });
      onSuccess?.(result);
    } catch (error) {
      const isHeld = error.code === 'STRICT_MODE';
      if (!isHeld) context.logger.logError('action', error);
      setState({ isPending: false, error: isHeld ? null : error });
      if (isHeld) navigation.navigate('HeldChange', error.details);
      else if (!isErrorInline) showErrorToast(error);
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, runAction };
}

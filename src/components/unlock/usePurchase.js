import { useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { purchaseUnlock } from '../../services/unlock/unlockService';
import { createId } from '../../utils/createId';
import { useHasDraft } from './useHasDraft';

/**
 * Returns `confirmPurchase({ minutes, emergency })` with its state, and the `snapshot` to display.
 * That stays as it was at Confirm, so the sheet does not price a second purchase as it closes.
 */
export function usePurchase() {
  const navigation = useNavigation();
  const hasDraft = useHasDraft();
  const liveSnapshot = useSnapshot();
  const [confirmedSnapshot, setConfirmedSnapshot] = useState(null);
  const [purchaseId, setPurchaseId] = useState(createId);
  const { runAction, isPending, error } = useAction({ isErrorInline: true });
  const snapshot = confirmedSnapshot && !error ? confirmedSnapshot : liveSnapshot;

  async function submitPurchase(context, request) {
    try {
      await purchaseUnlock(context, { ...request, purchaseId });
    } catch (purchaseError) {
      // A refunded purchase keeps its id in the ledger, so the next attempt needs a new one.
      setPurchaseId(createId());
      throw purchaseError;
    }
  }

  function confirmPurchase(request) {
    setConfirmedSnapshot(snapshot);
    runAction(
      (context) => submitPurchase(context, request),
      () => {
        notificationAsync(NotificationFeedbackType.Success);
        if (hasDraft) navigation.goBack();
        else navigation.popTo('Main', { screen: 'Home' });
      },
    );
  }

  return { snapshot, confirmPurchase, isPending, error };
}

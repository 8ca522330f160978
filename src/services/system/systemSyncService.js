import { QueryObserver } from '@tanstack/query-core';

import { describeShieldText } from '../../locales/describeShield';
import { coalesceCalls, settleAll } from '../../utils/async';
import { syncBackgroundReading } from '../earning/backgroundService';
import { syncReminder } from '../earning/reminderService';
import { syncChangeWindowNotification } from '../unlock/changeWindowNotificationService';
import { syncUnlockNotifications } from '../unlock/unlockNotificationService';
import { createSnapshotQuery, fetchSnapshot } from './snapshotService';

/** Runs `syncSystemState` after each load of the snapshot. Returns the function that stops it. */
export function subscribeSystemSync(context) {
  const requestSync = coalesceCalls(() =>
    syncSystemState(context).catch((error) => context.logger.logError('systemSync', error)),
  );
  const observer = new QueryObserver(context.queryCache.client, {
    ...createSnapshotQuery(context),
    notifyOnChangeProps: ['dataUpdatedAt', 'data'],
  });
  return observer.subscribe(requestSync);
}

/** Makes the shield's text, the notifications and the background task agree with the snapshot. */
export function syncSystemState(context) {
  return context.enqueueSyncTask(async () => {
    const snapshot = await fetchSnapshot(context);
    await settleAll([
      syncShieldText(context, snapshot),
      syncUnlockNotifications(context, snapshot),
      syncChangeWindowNotification(context, snapshot),
      syncReminder(context, snapshot),
      syncBackgroundReading(context, snapshot),
    ]);
  });
}

async function syncShieldText({ screenTime, notifier }, snapshot) {
  const canNotify = await notifier.hasPermission();
  await screenTime.updateShieldText({ message: describeShieldText(snapshot), canNotify });
}

import { QueryObserver } from '@tanstack/query-core';

import { SECOND_MS } from '../../domain/dates';
import { describeShieldText } from '../../locales/describeShield';
import { coalesceCalls, settleAll } from '../../utils/async';
import { syncBackgroundReading } from '../earning/backgroundService';
import { syncReminder } from '../earning/reminderService';
import { syncChangeWindowNotification } from '../unlock/changeWindowNotificationService';
import { syncUnlockNotifications } from '../unlock/unlockNotificationService';
import { createAppliedCalls } from './appliedCalls';
import { resolveOrLog } from './loggedCalls';
import { createSnapshotQuery, fetchSnapshot } from './snapshotService';

const PERMISSION_WAIT_MS = SECOND_MS;

/** Makes the shield's text, the notifications and the background task agree with the snapshot. */
export async function syncSystemState({ systemSync }) {
  await systemSync.runParts();
}

/** Starts syncing after each load of the snapshot. Returns the value of `context.systemSync`. */
export function startSystemSync(context) {
  const appliedCalls = createAppliedCalls();
  let isPaused = false;
  let lastAccess = null;

  async function runPart(syncPart) {
    const snapshot = await fetchSnapshot(context);
    const { screenTimeAccess, healthAccess } = snapshot.deviceStatus;
    // The system can drop a registration when a permission changes.
    const access = JSON.stringify([screenTimeAccess, healthAccess]);
    if (access !== lastAccess) appliedCalls.clear();
    lastAccess = access;
    await syncPart(
      appliedCalls.wrapContext(context, () => isPaused),
      snapshot,
    );
  }

  // Each part has its own queue, so a hung one delays no other.
  const partRunners = [
    syncShieldText,
    syncUnlockNotifications,
    syncChangeWindowNotification,
    syncReminder,
    syncBackgroundReading,
  ].map((syncPart) => coalesceCalls(() => runPart(syncPart)));
  const runParts = () => settleAll(partRunners.map((requestRun) => requestRun()));

  function requestSync() {
    runParts().catch((error) => context.logger.logError('systemSync', error));
  }

  const observer = new QueryObserver(context.queryCache.client, {
    ...createSnapshotQuery(context),
    notifyOnChangeProps: ['dataUpdatedAt', 'data'],
  });
  const unsubscribe = observer.subscribe(requestSync);

  return {
    runParts,
    resetAppliedCalls: appliedCalls.clear,
    recordLateReply(call) {
      if (appliedCalls.recordCall(call)) requestSync();
    },
    pause() {
      isPaused = true;
    },
    resume() {
      isPaused = false;
      requestSync();
    },
    stop: unsubscribe,
  };
}

async function syncShieldText(context, snapshot) {
  const { screenTime, notifier } = context;
  const options = { scope: 'systemSync', timeoutMs: PERMISSION_WAIT_MS };
  const hasPermission = await resolveOrLog(context, notifier.hasPermission(), options);
  const canNotify = hasPermission ?? snapshot.profile.notificationsOn;
  await screenTime.updateShieldText({ message: describeShieldText(snapshot), canNotify });
}

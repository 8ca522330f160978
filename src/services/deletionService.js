import { AppError } from '../domain/errors';
import { runShieldOperation } from './shieldService';

const DELETION_FLAG = 'deletionPending';

/** Records the intent, lifts the shield and closes the database, so nothing can write afterwards. */
export function startDeletion(context) {
  return runShieldOperation(context, async () => {
    await context.flagStore.setItem(DELETION_FLAG, 'true');
    if (!(await clearScreenTimeOrAbort(context))) {
      throw new AppError('DELETION_FAILED', 'screenTime.clearAll failed; no data was deleted');
    }
    await context.database.close();
  });
}

/** Completes a deletion that was started, also when the process was killed part-way. */
export async function finishPendingDeletion(adapters) {
  const { flagStore, notifier, backgroundTask, databaseFile } = adapters;
  if (!(await flagStore.getItem(DELETION_FLAG))) return;
  if (!(await clearScreenTimeOrAbort(adapters))) return;
  // syncSystemState cancels these again on the empty database, so a failure must not stop the app.
  await Promise.allSettled([notifier.cancelAll(), backgroundTask.unregister()]);
  await databaseFile.remove();
  await flagStore.clear();
}

/** While the shield may be up, the data that can lift it must stay: a failure aborts the deletion. */
async function clearScreenTimeOrAbort({ screenTime, flagStore }) {
  try {
    await screenTime.clearAll();
    return true;
  } catch {
    await flagStore.removeItem(DELETION_FLAG);
    return false;
  }
}

import { AppError } from '../../domain/errors';
import { runShieldOperation } from '../unlock/shieldService';

const DELETION_FLAG = 'deletionPending';

/**
 * Lifts the shield, records the intent and closes the database, so nothing can write afterwards.
 * The shield is cleared first, because clearing it later would need the deleted data.
 */
export function startDeletion(context) {
  return runShieldOperation(context, async () => {
    await context.screenTime.clearAll().catch((cause) => {
      throw new AppError('DELETION_FAILED', 'screenTime.clearAll failed', { cause });
    });
    await context.flagStore.setItem(DELETION_FLAG, 'true');
    await context.database.close();
  });
}

/** Completes a deletion that was started, also when the process was killed part-way. */
export async function finishPendingDeletion(adapters) {
  const { flagStore, notifier, backgroundTask, databaseFile, logger } = adapters;
  if (!(await flagStore.getItem(DELETION_FLAG))) return;
  // syncSystemState cancels these again on the empty database, so a failure must not stop the app.
  await Promise.allSettled([notifier.cancelAll(), backgroundTask.unregister()]);
  await databaseFile.remove();
  await logger.clearEntries();
  await flagStore.clear();
}

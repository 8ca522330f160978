// Deletion writes nothing, so it works on a full disk. Removing the database file is the step that
// decides it: before that step all data is intact, and after it the next start erases the rest.

import { readStoredVersion } from '../../database/database';
import { AppError } from '../../domain/errors';
import { clearEnforcement, runShieldOperation } from '../unlock/shieldService';
import { readFlag } from './flagService';
import { resolveOrLog } from './loggedCalls';

const VERSION_1_DELETION_FLAG = 'deletionPending';

/** Lifts the shield and closes the database. After a failure, `context` continues to work. */
export async function closeForDeletion(context) {
  const { systemSync, database } = context;
  systemSync.pause();
  try {
    await runShieldOperation(context, async () => {
      await clearEnforcement(context).catch(throwDeletionError);
      // The database accepts no operation after a failed close either, so the deletion continues.
      await catchAndLog(context, database.close());
    });
  } catch (error) {
    systemSync.resume();
    throw error;
  }
  systemSync.stop();
}

export function throwDeletionError(cause) {
  throw new AppError('DELETION_FAILED', 'screenTime.clearAll failed', { cause });
}

/** Removes the closed database, then everything else that the app stored or registered. */
export async function eraseStoredData(adapters) {
  const { databaseFile, notifier, backgroundTask, healthSource } = adapters;
  await databaseFile.remove().catch((cause) => {
    throw new AppError('ERASE_FAILED', 'databaseFile.remove failed', { cause });
  });
  eraseFlagsAndLog(adapters);
  // `syncSystemState` repeats these on the new database.
  await Promise.all(
    [notifier.cancelAll(), backgroundTask.unregister(), healthSource.setBackgroundKinds([])].map(
      (request) => catchAndLog(adapters, request),
    ),
  );
}

/**
 * Also runs before each new database, which completes a deletion that was killed part-way. The flag
 * store runs its calls in order, so no caller has to wait for these.
 */
export function eraseFlagsAndLog(adapters) {
  catchAndLog(adapters, adapters.flagStore.clear());
  catchAndLog(adapters, adapters.logger.clearEntries());
}

/**
 * Version 1 lifted the shield, set a flag, and erased the data at its next start. The flag applies
 * only to a database of that version, so one that could not be cleared never erases newer data.
 */
export async function finishVersion1Deletion(adapters) {
  if ((await readStoredVersion(adapters.databaseFile)) !== 1) return;
  if (await readFlag(adapters, VERSION_1_DELETION_FLAG)) await eraseStoredData(adapters);
}

function catchAndLog(adapters, promise) {
  return resolveOrLog(adapters, promise, { scope: 'deletion' });
}

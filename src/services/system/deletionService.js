// Deletion writes nothing, so it works on a full disk. Removing the database file is the step that
// decides it: before that step all data is intact, and after it the next start erases the rest.

import { AppError } from '../../domain/errors';
import { clearEnforcement, runShieldOperation } from '../unlock/shieldService';

/** Lifts the shield and closes the database. After a failure, `context` continues to work. */
export async function closeForDeletion(context) {
  const { systemSync, database } = context;
  systemSync.pause();
  try {
    await runShieldOperation(context, async () => {
      await clearEnforcement(context).catch(throwDeletionError);
      await database.close();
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
  const { databaseFile, notifier, backgroundTask, healthSource, logger } = adapters;
  await databaseFile.remove().catch((cause) => {
    throw new AppError('ERASE_FAILED', 'databaseFile.remove failed', { cause });
  });
  // `syncSystemState` repeats the first three on the new database.
  await settleAndLog(logger, [
    notifier.cancelAll(),
    backgroundTask.unregister(),
    healthSource.setBackgroundKinds([]),
    eraseFlagsAndLog(adapters),
  ]);
}

/** Also runs before each new database, which completes a deletion that was killed part-way. */
export function eraseFlagsAndLog({ flagStore, logger }) {
  return settleAndLog(logger, [flagStore.clear(), logger.clearEntries()]);
}

function settleAndLog(logger, promises) {
  const logFailure = (error) => logger.logError('deletion', error);
  return Promise.all(promises.map((promise) => promise.catch(logFailure)));
}

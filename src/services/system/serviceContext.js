import pLimit from 'p-limit';

import { openDatabase } from '../../database/database';
import { configureTimeZone } from '../../domain/dates';
import { AppError } from '../../domain/errors';
import { getProfile, insertProfile } from '../../models/profileModel';
import { createStore } from '../../utils/store';
import { createEarningStatus } from '../earning/earningStatus';
import { INITIAL_LOCK_STATUS } from '../unlock/lockStatus';
import { createLateReplyReconciler } from '../unlock/shieldService';
import { applyAdapterTimeouts } from './adapterTimeouts';
import { getToday } from './clock';
import {
  closeForDeletion,
  eraseFlagsAndLog,
  eraseStoredData,
  finishVersion1Deletion,
  throwDeletionError,
} from './deletionService';
import { createQueryCache } from './queryCache';
import { startSystemSync } from './systemSyncService';

const contextPromisesByAdapters = new WeakMap();

/**
 * Resolves to the first argument of every service. The screens and the background task share one
 * context per `adapters` object.
 */
export function openServiceContext(adapters) {
  if (!contextPromisesByAdapters.has(adapters)) {
    const contextPromise = createServiceContext(adapters);
    contextPromisesByAdapters.set(adapters, contextPromise);
    contextPromise.catch((error) => {
      adapters.logger.logError('startup', error);
      contextPromisesByAdapters.delete(adapters);
    });
  }
  return contextPromisesByAdapters.get(adapters);
}

/**
 * Erases everything and closes `context` permanently. After `DELETION_FAILED` the data is intact
 * and `context` still works. After `ERASE_FAILED` the data is intact and needs a new context.
 */
export async function deleteAllData(context) {
  await closeForDeletion(context);
  await eraseStoredData(context).finally(() => contextPromisesByAdapters.delete(context.adapters));
}

/** `deleteAllData` for the error page, where the database may not open. */
export async function deleteUnreadableData(adapters) {
  const context = await findOpenContext(adapters);
  if (context) return deleteAllData(context);
  const timedAdapters = createTimedAdapters(adapters);
  await timedAdapters.screenTime.clearAll().catch(throwDeletionError);
  await eraseStoredData(timedAdapters);
}

/** Lifts the shield without the database. The next successful reconciliation restores it. */
export async function suspendLock(adapters) {
  await createTimedAdapters(adapters)
    .screenTime.clearAll()
    .catch((cause) => {
      throw new AppError('SHIELD_FAILED', 'screenTime.clearAll failed', { cause });
    });
  (await findOpenContext(adapters))?.systemSync.resetAppliedCalls();
}

async function findOpenContext(adapters) {
  // `openServiceContext` logs the failure.
  return contextPromisesByAdapters.get(adapters)?.catch(() => undefined);
}

/** A late reply goes to the context that is open by then, which a deletion may have replaced. */
function createTimedAdapters(adapters) {
  const reconcileLateReply = createLateReplyReconciler();
  return applyAdapterTimeouts(adapters, async (call) => {
    const context = await findOpenContext(adapters);
    if (!context) return;
    context.systemSync.recordLateReply(call);
    await reconcileLateReply(context, call).catch((error) =>
      context.logger.logError('lock', error),
    );
  });
}

async function createServiceContext(adapters) {
  configureTimeZone(adapters.clock.getUtcOffsetMs);
  const timedAdapters = createTimedAdapters(adapters);
  await finishVersion1Deletion(timedAdapters);
  const queryCache = createQueryCache(adapters.logger);
  const status = createStore({ ...INITIAL_LOCK_STATUS, ...createEarningStatus(adapters) });
  status.subscribe(() => queryCache.reportChanges(['status']));
  const database = await openDatabase(timedAdapters.databaseFile, queryCache.reportChanges);
  try {
    await ensureProfile(database, timedAdapters);
  } catch (error) {
    await database.close();
    throw error;
  }

  const context = {
    // Every adapter of src/adapters/README.md by its key, with the timeouts of adapterTimeouts.js.
    ...timedAdapters,
    // The argument of `openServiceContext`, which identifies this context.
    adapters,
    // `read`, `readCached`, `write` and `close`.
    database,
    // What the device last reported. It is observable, and is not stored.
    status,
    // The query client, and the invalidation of its queries.
    queryCache,
    // Serializes changes to the shield and the monitors.
    enqueueSystemTask: pLimit(1),
  };
  // Publishes the snapshot to the system, outside that queue so that it never delays a purchase.
  context.systemSync = startSystemSync(context);
  return context;
}

async function ensureProfile(database, adapters) {
  if (await database.read(getProfile)) return;
  eraseFlagsAndLog(adapters);
  const { clock } = adapters;
  await database.write((connection) =>
    insertProfile(connection, { createdAt: clock.getNowMs(), firstEarningDate: getToday(clock) }),
  );
}

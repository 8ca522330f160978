import pLimit from 'p-limit';

import { openDatabase } from '../../database/database';
import { configureTimeZone } from '../../domain/dates';
import { getProfile, insertProfile } from '../../models/profileModel';
import { createStore } from '../../utils/store';
import { INITIAL_BILLING_STATUS } from '../billing/billingStatus';
import { createEarningStatus } from '../earning/earningStatus';
import { INITIAL_LOCK_STATUS } from '../unlock/lockStatus';
import { getToday } from './clock';
import { finishPendingDeletion, startDeletion } from './deletionService';
import { createQueryCache } from './queryCache';
import { subscribeSystemSync } from './systemSyncService';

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

/** Closes `context` permanently. The next `openServiceContext` erases the data. */
export async function deleteAllData(context) {
  await context.enqueueSyncTask(async () => {
    await startDeletion(context);
    context.stopSystemSync();
  });
  contextPromisesByAdapters.delete(context.adapters);
}

async function createServiceContext(adapters) {
  configureTimeZone(adapters.clock.getUtcOffsetMs);
  await finishPendingDeletion(adapters);

  const queryCache = createQueryCache(adapters.logger);
  const status = createStore({
    ...INITIAL_LOCK_STATUS,
    ...INITIAL_BILLING_STATUS,
    ...createEarningStatus(adapters),
  });
  status.subscribe(() => queryCache.reportChanges(['status']));
  const database = await openDatabase(adapters.databaseFile, queryCache.reportChanges);
  try {
    await ensureProfile(database, adapters.clock);
  } catch (error) {
    await database.close();
    throw error;
  }

  const context = {
    // Every adapter of src/adapters/README.md, by its key.
    ...adapters,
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
    // Serializes `syncSystemState`, apart from the shield so that it never delays a purchase.
    enqueueSyncTask: pLimit(1),
    // Serializes store requests.
    enqueueStoreTask: pLimit(1),
  };
  context.stopSystemSync = subscribeSystemSync(context);
  return context;
}

async function ensureProfile(database, clock) {
  if (await database.read(getProfile)) return;
  await database.write((connection) =>
    insertProfile(connection, { createdAt: clock.getNowMs(), firstEarningDate: getToday(clock) }),
  );
}

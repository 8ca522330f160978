import { openDatabase } from '../database/database';
import { getProfile, insertProfile } from '../models/profileModel';
import { createQueue } from '../utils/async';
import { createStore } from '../utils/store';
import { getToday } from './clockService';
import { finishPendingDeletion, startDeletion } from './deletionService';

const contextPromisesByAdapters = new WeakMap();

/**
 * Returns the first argument of every service: the adapters, the database, two queues and the
 * `status` store. The screens and the background task share one context per `adapters` object.
 */
export function openServiceContext(adapters) {
  if (!contextPromisesByAdapters.has(adapters)) {
    const contextPromise = createServiceContext(adapters);
    contextPromisesByAdapters.set(adapters, contextPromise);
    contextPromise.catch(() => contextPromisesByAdapters.delete(adapters));
  }
  return contextPromisesByAdapters.get(adapters);
}

/** Closes `context` for good. The next `openServiceContext` erases the data and starts afresh. */
export async function deleteAllData(context) {
  await startDeletion(context);
  contextPromisesByAdapters.delete(context.adapters);
}

async function createServiceContext(adapters) {
  await finishPendingDeletion(adapters);

  // What the device last reported, with `null` for access that has not been read yet.
  const status = createStore({
    commitCount: 0,
    screenTimeAccess: null,
    healthAccess: null,
    usageStepMinutes: adapters.screenTime.capabilities.usageStepMinutes,
    failedSourceIds: [],
    hasShieldFailed: false,
    interruptedAt: null,
  });
  const database = await openDatabase(adapters.databaseFile, () =>
    status.update({ commitCount: status.getState().commitCount + 1 }),
  );
  try {
    await ensureProfile(database, adapters.clock);
  } catch (error) {
    await database.close();
    throw error;
  }

  return {
    ...adapters,
    adapters,
    database,
    status,
    // Serializes changes to the shield, the monitors and the notifications.
    enqueueSystemTask: createQueue(),
    enqueueStoreTask: createQueue(),
  };
}

async function ensureProfile(database, clock) {
  if (await database.read(getProfile)) return;
  await database.write((connection) =>
    insertProfile(connection, { createdAt: clock.getNowMs(), firstEarningDate: getToday(clock) }),
  );
}

import pLimit from 'p-limit';

import { coalesceCalls } from '../../utils/async';

const STORAGE_KEY = 'healthKitBackgroundTypes';
// HealthKit lowers this to hourly for the types that allow no more, such as steps.
const UPDATE_FREQUENCY_IMMEDIATE = 1;

/**
 * Runs a task when HealthKit wakes the app for new samples.
 *
 * The library registers the configured types at every launch and queues their events until
 * JavaScript subscribes. It does not reveal those types, so `system.storage` keeps a copy.
 */
export function createBackgroundDelivery(healthKit, { system, logger, wasAccessRequested }) {
  const enqueue = pLimit(1);
  let configuredTypes;
  let isConfigurationIncomplete = false;
  let subscriptions = [];
  let runTask = null;

  const logError = (error) => logger.logError('healthDelivery', error);

  async function loadConfiguredTypes() {
    configuredTypes ??= JSON.parse(await system.storage.getItem(STORAGE_KEY)) ?? [];
    return configuredTypes;
  }

  // An observer also fires when it starts. In the foreground, the app's open does that read.
  async function handleChange({ errorMessage }) {
    if (errorMessage) logError(new Error(errorMessage));
    else if (!system.isInForeground()) await runTask().catch(logError);
  }

  function replaceSubscriptions(types) {
    for (const subscription of subscriptions) subscription.remove();
    subscriptions = runTask
      ? types.map((type) => healthKit.subscribeToChanges(type, handleChange))
      : [];
  }

  async function configureTypes(types) {
    isConfigurationIncomplete = true;
    replaceSubscriptions([]);
    await healthKit.clearBackgroundTypes();
    await system.storage.removeItem(STORAGE_KEY);
    // Clearing stops the library's observers, but HealthKit would still wake the app.
    await healthKit.disableAllBackgroundDelivery();
    if (types.length > 0) {
      await healthKit.configureBackgroundTypes(types, UPDATE_FREQUENCY_IMMEDIATE);
      await system.storage.setItem(STORAGE_KEY, JSON.stringify(types));
    }
    configuredTypes = types;
    replaceSubscriptions(types);
    isConfigurationIncomplete = false;
  }

  return {
    /** Never rejects. Changes that arrive while `task` runs share one further run. */
    subscribe(task) {
      runTask = coalesceCalls(task);
      return enqueue(async () => replaceSubscriptions(await loadConfiguredTypes())).catch(logError);
    },

    /** `types` must be in a stable order. Unchanged types make no library call. */
    setTypes(types) {
      return enqueue(async () => {
        const isUnchanged = types.join() === (await loadConfiguredTypes()).join();
        if (isUnchanged && !isConfigurationIncomplete) return;
        if (types.length === 0 || (await wasAccessRequested())) await configureTypes(types);
      });
    },
  };
}

import { DAY_MS, HOUR_MS } from '../../src/domain/dates';
import { HEALTH_KIT_ENUMS, TYPE_BY_KIND } from './healthKitObjects';

const { immediate, hourly, daily } = HEALTH_KIT_ENUMS.UpdateFrequency;
const INTERVAL_MS_BY_FREQUENCY = { [immediate]: 0, [hourly]: HOUR_MS, [daily]: DAY_MS };
const HOURLY_TYPES = [TYPE_BY_KIND.steps, TYPE_BY_KIND.activeCalories, TYPE_BY_KIND.standHours];

/**
 * Simulates HealthKit's background delivery and the library's `BackgroundDeliveryManager`.
 *
 * HealthKit delivers nothing while the phone is locked or Background App Refresh is off, and
 * `HOURLY_TYPES` at most once an hour. The library keeps its configuration across processes, queues
 * events until a subscription, and drops the subscriptions when it is configured again.
 */
export function createDeliverySimulator(state, clock) {
  const changedTypes = new Set();
  const lastDeliveryMsByType = new Map();
  const callbacksByType = new Map();
  let queuedTypes = [];
  let callbackRuns = [];
  Object.assign(state, { observedTypes: [], frequencyByType: {}, observerErrorMessage: undefined });

  function emitEvent(type) {
    const callback = callbacksByType.get(type);
    if (!callback) return void queuedTypes.push(type);
    const errorMessage = state.requestedTypes.includes(type)
      ? state.observerErrorMessage
      : 'Authorization not determined';
    callbackRuns.push(Promise.resolve({ typeIdentifier: type, errorMessage }).then(callback));
  }

  // An observer query fires once when it starts.
  function startObservers(types) {
    callbacksByType.clear();
    state.observedTypes = types;
    types.forEach(emitEvent);
  }

  function isDeliveryDue(type) {
    if (state.isLocked || !state.isBackgroundRefreshOn || state.deniedTypes.includes(type)) {
      return false;
    }
    const intervalMs = Math.max(
      INTERVAL_MS_BY_FREQUENCY[state.frequencyByType[type]] ?? Infinity,
      HOURLY_TYPES.includes(type) ? HOUR_MS : 0,
    );
    return clock.getNowMs() - (lastDeliveryMsByType.get(type) ?? 0) >= intervalMs;
  }

  const library = {
    async configureBackgroundTypes(types, frequency) {
      for (const type of types) state.frequencyByType[type] = frequency;
      startObservers(types);
      return true;
    },
    async clearBackgroundTypes() {
      startObservers([]);
      return true;
    },
    async disableAllBackgroundDelivery() {
      state.frequencyByType = {};
      return true;
    },
    subscribeToChanges(type, callback) {
      // For any other type, the library starts an observer that no background delivery reaches.
      if (state.observedTypes.includes(type)) callbacksByType.set(type, callback);
      const matchingTypes = queuedTypes.filter((queuedType) => queuedType === type);
      queuedTypes = queuedTypes.filter((queuedType) => queuedType !== type);
      matchingTypes.forEach(emitEvent);
      return {
        remove() {
          state.callCount += 1;
          return callbacksByType.delete(type);
        },
      };
    },
  };

  return {
    library,
    recordChange: (type) => changedTypes.add(type),

    /** Delivers the changes that HealthKit allows now, and waits for every running callback. */
    async runDueDeliveries() {
      for (const type of [...changedTypes].filter(isDeliveryDue)) {
        changedTypes.delete(type);
        lastDeliveryMsByType.set(type, clock.getNowMs());
        emitEvent(type);
      }
      await Promise.all(callbackRuns.splice(0));
    },

    restartProcess() {
      queuedTypes = [];
      callbackRuns = [];
      startObservers(state.observedTypes);
    },
  };
}

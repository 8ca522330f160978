import { HOUR_MS } from '../../src/domain/dates';
import { createDeliverySimulator } from './healthKitDeliverySimulator';
import {
  HEALTH_KIT_ENUMS,
  matchesFilter,
  MINDFUL_TYPE,
  serializeSample,
  sumByPeriodAndSource,
  TYPE_BY_KIND,
  UNIT_BY_TYPE,
} from './healthKitObjects';
import { countCalls, waitForever } from './simulatorSupport';

const { AuthorizationRequestStatus, AuthorizationStatus } = HEALTH_KIT_ENUMS;

/**
 * Simulates the module `@kingstinct/react-native-healthkit` on a phone that was never asked for
 * access. While the phone is locked, every query fails.
 */
export function createHealthKitSimulator(clock) {
  const samples = [];
  const state = {
    isAvailable: true,
    isLocked: false,
    isInForeground: true,
    isBackgroundRefreshOn: true,
    failsReads: false,
    requestedTypes: [],
    deniedTypes: [],
    hangingTypes: [],
    unrequestedQueryCount: 0,
    mindfulSessions: [],
    callCount: 0,
  };
  const delivery = createDeliverySimulator(state, clock);

  async function querySamples(type, { filter, limit = 0 }) {
    if (!state.requestedTypes.includes(type)) {
      state.unrequestedQueryCount += 1;
      throw new Error('Error Domain=com.apple.healthkit Code=5 "Authorization not determined"');
    }
    if (state.hangingTypes.includes(type)) await waitForever();
    if (state.isLocked || state.failsReads) {
      throw new Error(
        'Error Domain=com.apple.healthkit Code=6 "Protected health data is inaccessible"',
      );
    }
    if (state.deniedTypes.includes(type)) return [];
    return samples
      .filter((sample) => sample.sampleType.identifier === type && matchesFilter(sample, filter))
      .slice(0, limit > 0 ? limit : undefined);
  }

  function getAuthorizationStatus(type) {
    if (!state.requestedTypes.includes(type)) return AuthorizationStatus.notDetermined;
    return state.deniedTypes.includes(type)
      ? AuthorizationStatus.sharingDenied
      : AuthorizationStatus.sharingAuthorized;
  }

  const library = {
    ...delivery.library,
    isHealthDataAvailable: () => state.isAvailable,
    authorizationStatusFor: getAuthorizationStatus,
    async getRequestStatusForAuthorization({ toRead = [], toShare = [] }) {
      return [...toRead, ...toShare].every((type) => state.requestedTypes.includes(type))
        ? AuthorizationRequestStatus.unnecessary
        : AuthorizationRequestStatus.shouldRequest;
    },
    async requestAuthorization({ toRead = [], toShare = [] }) {
      if (!state.isAvailable) throw new Error('Health data is unavailable on this device');
      state.requestedTypes.push(...toRead, ...toShare);
      // HealthKit resolves to true whatever the user chose.
      return true;
    },
    queryQuantitySamples: querySamples,
    queryCategorySamples: querySamples,
    queryWorkoutSamples: (options) => querySamples(TYPE_BY_KIND.workout, options),
    async queryStatisticsCollectionForQuantitySeparateBySource(
      type,
      statistics,
      anchorDate,
      { hour },
      { filter, unit },
    ) {
      if (unit !== UNIT_BY_TYPE[type]) throw new Error(`Unit ${unit} is incompatible with ${type}`);
      const matches = await querySamples(type, { filter });
      const sums = sumByPeriodAndSource(matches, anchorDate.getTime(), hour * HOUR_MS);
      return sums.map(({ quantity, ...response }) => ({
        ...response,
        sumQuantity: statistics.includes('cumulativeSum') ? { unit, quantity } : undefined,
      }));
    },
    async saveCategorySample(type, value, startDate, endDate) {
      if (getAuthorizationStatus(type) !== AuthorizationStatus.sharingAuthorized) {
        throw new Error('Error Domain=com.apple.healthkit Code=4 "Not authorized"');
      }
      if (type !== MINDFUL_TYPE || value !== 0) throw new Error(`Invalid ${type} value ${value}`);
      state.mindfulSessions.push({ start: startDate.getTime(), end: endDate.getTime() });
      return { categoryType: type, value, startDate, endDate, metadata: {} };
    },
  };

  return {
    library: countCalls(library, state),
    state,
    runDueDeliveries: delivery.runDueDeliveries,
    restartProcess: delivery.restartProcess,
    recordSample(sample) {
      samples.push(serializeSample(sample));
      delivery.recordChange(TYPE_BY_KIND[sample.kind]);
    },
  };
}

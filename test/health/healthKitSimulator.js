import {
  AuthorizationRequestStatus,
  AuthorizationStatus,
  CategoryValueAppleStandHour,
  CategoryValueSleepAnalysis,
  ComparisonPredicateOperator,
  WorkoutTypeIdentifier,
} from '@kingstinct/react-native-healthkit/types';

import { HOUR_MS, SECOND_MS } from '../../src/domain/dates';

export const MINDFUL_TYPE = 'HKCategoryTypeIdentifierMindfulSession';
export const TYPE_BY_KIND = {
  steps: 'HKQuantityTypeIdentifierStepCount',
  activeCalories: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  workout: WorkoutTypeIdentifier,
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  standHours: 'HKCategoryTypeIdentifierAppleStandHour',
};

const UNIT_BY_TYPE = { [TYPE_BY_KIND.steps]: 'count', [TYPE_BY_KIND.activeCalories]: 'kcal' };
const DEFAULT_VALUE_BY_KIND = {
  sleep: CategoryValueSleepAnalysis.asleepCore,
  standHours: CategoryValueAppleStandHour.stood,
};

const RECORDERS = {
  watch: {
    bundleIdentifier: 'com.apple.health.5A1C0D52-7E10-4B0E-9D55-0C6B8F3A2E41',
    productType: 'Watch7,1',
    device: { name: 'Apple Watch', model: 'Watch', hardwareVersion: 'Watch7,1' },
  },
  phone: {
    bundleIdentifier: 'com.apple.health.B93F6E07-21AD-4C88-8A14-7D2E5C9B1F60',
    device: { name: 'iPhone', model: 'iPhone', hardwareVersion: 'iPhone17,1' },
  },
  tracker: { bundleIdentifier: 'com.example.band', device: { name: 'Band', model: 'B2' } },
  watchApp: { bundleIdentifier: 'com.example.running', productType: 'Watch7,1' },
  appWithoutDevice: { bundleIdentifier: 'com.example.fitness' },
  healthApp: { bundleIdentifier: 'com.apple.Health' },
  shortcuts: { bundleIdentifier: 'com.apple.shortcuts' },
};

/**
 * Simulates the module `@kingstinct/react-native-healthkit` on a phone that was never asked for
 * access. Replies have the shapes of the library's Swift serializers.
 */
export function createHealthKitSimulator() {
  const samples = [];
  const state = {
    isAvailable: true,
    failsReads: false,
    requestedTypes: [],
    deniedTypes: [],
    stalledTypes: [],
    unrequestedQueryCount: 0,
    mindfulSessions: [],
  };

  async function querySamples(type, { filter, limit = 0 }) {
    if (!state.requestedTypes.includes(type)) {
      state.unrequestedQueryCount += 1;
      throw new Error('Error Domain=com.apple.healthkit Code=5 "Authorization not determined"');
    }
    if (state.stalledTypes.includes(type)) await new Promise(() => {});
    if (state.failsReads) {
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
    queryWorkoutSamples: (options) => querySamples(WorkoutTypeIdentifier, options),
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

  return { library, state, recordSample: (sample) => samples.push(serializeSample(sample)) };
}

function serializeSample({ kind, startMs, endMs, recorder = 'watch', isManual, ...fields }) {
  const { bundleIdentifier, productType = 'iPhone17,1', device } = RECORDERS[recorder];
  const type = TYPE_BY_KIND[kind];
  const sample = {
    sampleType: { identifier: type },
    startDate: new Date(startMs),
    endDate: new Date(endMs),
    metadata: isManual ? { HKWasUserEntered: true } : {},
    sourceRevision: { source: { name: recorder, bundleIdentifier }, productType },
    device,
  };
  if (type in UNIT_BY_TYPE) {
    return { ...sample, quantityType: type, quantity: fields.quantity, unit: UNIT_BY_TYPE[type] };
  }
  if (kind === 'workout') {
    const pausedMs = fields.pause ? fields.pause.endMs - fields.pause.startMs : 0;
    const quantity = (endMs - startMs - pausedMs) / SECOND_MS;
    return { ...sample, duration: { unit: 's', quantity } };
  }
  return { ...sample, categoryType: type, value: fields.value ?? DEFAULT_VALUE_BY_KIND[kind] };
}

function matchesFilter(sample, { date, metadata }) {
  if (date && (sample.endDate < date.startDate || sample.startDate >= date.endDate)) return false;
  if (!metadata) return true;
  const isEqual = sample.metadata[metadata.withMetadataKey] === metadata.value;
  return metadata.operatorType === ComparisonPredicateOperator.notEqualTo ? !isEqual : isEqual;
}

// As in HealthKit, a sample that spans several periods is divided among them by duration.
function sumByPeriodAndSource(samples, anchorMs, periodMs) {
  const sumsByKey = new Map();
  for (const { startDate, endDate, quantity, sourceRevision } of samples) {
    const { source } = sourceRevision;
    const firstStartMs = anchorMs + Math.floor((startDate - anchorMs) / periodMs) * periodMs;
    for (let startMs = firstStartMs; startMs < endDate; startMs += periodMs) {
      const key = `${startMs}/${source.bundleIdentifier}`;
      const overlapMs = Math.min(endDate, startMs + periodMs) - Math.max(startDate, startMs);
      const share = (quantity * overlapMs) / (endDate - startDate);
      sumsByKey.set(key, {
        source,
        startDate: new Date(startMs),
        endDate: new Date(startMs + periodMs),
        quantity: (sumsByKey.get(key)?.quantity ?? 0) + share,
      });
    }
  }
  return [...sumsByKey.values()];
}

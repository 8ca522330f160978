import { SECOND_MS } from '../../src/domain/dates';

// The library does not load in plain Node. `libraryExports.test.js` compares these with its enums.
export const HEALTH_KIT_ENUMS = {
  AuthorizationRequestStatus: { shouldRequest: 1, unnecessary: 2 },
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  CategoryValueAppleStandHour: { stood: 0 },
  CategoryValueSleepAnalysis: { asleepCore: 3 },
  ComparisonPredicateOperator: { notEqualTo: 5 },
  UpdateFrequency: { immediate: 1, hourly: 2, daily: 3 },
};
const { CategoryValueAppleStandHour, CategoryValueSleepAnalysis, ComparisonPredicateOperator } =
  HEALTH_KIT_ENUMS;

export const MINDFUL_TYPE = 'HKCategoryTypeIdentifierMindfulSession';
export const TYPE_BY_KIND = {
  steps: 'HKQuantityTypeIdentifierStepCount',
  activeCalories: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  workout: 'HKWorkoutTypeIdentifier',
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  standHours: 'HKCategoryTypeIdentifierAppleStandHour',
};

export const UNIT_BY_TYPE = {
  [TYPE_BY_KIND.steps]: 'count',
  [TYPE_BY_KIND.activeCalories]: 'kcal',
};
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
  tracker: {
    bundleIdentifier: 'com.example.band',
    name: 'Band',
    device: { name: 'Band', model: 'B2' },
  },
  watchApp: { bundleIdentifier: 'com.example.running', productType: 'Watch7,1' },
  appWithoutDevice: { bundleIdentifier: 'com.example.fitness' },
  healthApp: { bundleIdentifier: 'com.apple.Health' },
  shortcuts: { bundleIdentifier: 'com.apple.shortcuts' },
};

/** Returns a sample in the shape of the library's Swift serializers. */
export function serializeSample({ kind, startMs, endMs, recorder = 'watch', isManual, ...fields }) {
  const {
    bundleIdentifier,
    name = recorder,
    productType = 'iPhone17,1',
    device,
  } = RECORDERS[recorder];
  const type = TYPE_BY_KIND[kind];
  const sample = {
    sampleType: { identifier: type },
    startDate: new Date(startMs),
    endDate: new Date(endMs),
    metadata: isManual ? { HKWasUserEntered: true } : {},
    sourceRevision: { source: { name, bundleIdentifier }, productType },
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

export function matchesFilter(sample, { date, metadata }) {
  if (date && (sample.endDate < date.startDate || sample.startDate >= date.endDate)) return false;
  if (!metadata) return true;
  const isEqual = sample.metadata[metadata.withMetadataKey] === metadata.value;
  return metadata.operatorType === ComparisonPredicateOperator.notEqualTo ? !isEqual : isEqual;
}

// As in HealthKit, a sample that spans several periods is divided among them by duration.
export function sumByPeriodAndSource(samples, anchorMs, periodMs) {
  const sumsByKey = new Map();
  for (const { startDate, endDate, quantity, sourceRevision } of samples) {
    const { source } = sourceRevision;
    const endMs = Math.max(endDate, startDate.getTime() + 1);
    const firstStartMs = anchorMs + Math.floor((startDate - anchorMs) / periodMs) * periodMs;
    for (let startMs = firstStartMs; startMs < endMs; startMs += periodMs) {
      const key = `${startMs}/${source.bundleIdentifier}`;
      const overlapMs = Math.min(endMs, startMs + periodMs) - Math.max(startDate, startMs);
      const share = (quantity * overlapMs) / (endMs - startDate);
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

import { getDayBounds, getLocalDate, HOUR_MS, SECOND_MS } from '../../domain/dates';
import {
  calculateQuantityTotal,
  calculateSleepHours,
  calculateWorkoutMinutes,
  getSessionQueryRange,
} from '../healthTotals';

export const READ_TYPE_BY_KIND = {
  steps: 'HKQuantityTypeIdentifierStepCount',
  activeCalories: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  workout: 'HKWorkoutTypeIdentifier',
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  standHours: 'HKCategoryTypeIdentifierAppleStandHour',
};

const NO_LIMIT = 0;
const OPERATOR_NOT_EQUAL_TO = 5;
const STAND_HOUR_STOOD = 0;
const SLEEP_IN_BED = 0;
// Unspecified, core, deep and REM sleep.
const SLEEP_ASLEEP_VALUES = [1, 3, 4, 5];

// These apps save typed values. The iPhone's sensors use `com.apple.health.<UUID>` instead.
const MANUAL_ENTRY_BUNDLE_IDS = ['com.apple.Health', 'com.apple.shortcuts'];
const HANDHELD_DEVICE_PATTERN = /^(iPhone|iPad|iPod)/;

/** Each reader takes `(healthKit, date)` and resolves to the day's value, or `null` for no data. */
export const READER_BY_KIND = {
  steps: (healthKit, date) => readQuantity(healthKit, READ_TYPE_BY_KIND.steps, 'count', date),
  activeCalories: (healthKit, date) =>
    readQuantity(healthKit, READ_TYPE_BY_KIND.activeCalories, 'kcal', date),
  workout: readWorkoutMinutes,
  sleep: readSleepHours,
  standHours: readStandHours,
};

/** Starts one query per read type. Each resolves to at most one sample that overlaps `range`. */
export function probeReadTypes(healthKit, range) {
  const options = { filter: createDateFilter(range), limit: 1 };
  return [
    healthKit.queryQuantitySamples(READ_TYPE_BY_KIND.steps, { ...options, unit: 'count' }),
    healthKit.queryQuantitySamples(READ_TYPE_BY_KIND.activeCalories, { ...options, unit: 'kcal' }),
    healthKit.queryWorkoutSamples(options),
    healthKit.queryCategorySamples(READ_TYPE_BY_KIND.sleep, options),
    healthKit.queryCategorySamples(READ_TYPE_BY_KIND.standHours, options),
  ];
}

// HealthKit's merged total can add a phone to a watch once a metadata filter is set, so the
// statistics are read per source.
async function readQuantity(healthKit, type, unit, date) {
  const dayBounds = getDayBounds(date);
  const metadata = {
    withMetadataKey: 'HKWasUserEntered',
    operatorType: OPERATOR_NOT_EQUAL_TO,
    value: true,
  };
  const hourlyStatistics = await healthKit.queryStatisticsCollectionForQuantitySeparateBySource(
    type,
    ['cumulativeSum'],
    new Date(dayBounds.startMs),
    { hour: 1 },
    { filter: { ...createDateFilter(dayBounds), metadata }, unit },
  );
  const entries = hourlyStatistics
    // A sample that crosses midnight also produces an hour of the adjacent day.
    .filter(({ startDate }) => getLocalDate(startDate.getTime()) === date)
    .filter(({ source, sumQuantity }) => sumQuantity && !isManualEntrySource(source))
    .map(({ startDate, source, sumQuantity }) => ({
      periodKey: startDate.getTime(),
      recorderKey: `${source.bundleIdentifier}/${source.name}`,
      value: sumQuantity.quantity,
    }));
  return calculateQuantityTotal(entries);
}

async function readWorkoutMinutes(healthKit, date) {
  const workouts = await healthKit.queryWorkoutSamples({
    filter: createDateFilter(getDayBounds(date)),
    limit: NO_LIMIT,
  });
  const intervals = workouts
    .filter((workout) => !isManualEntry(workout) && isRecordedByWearable(workout))
    // `duration` excludes pauses and `endDate` does not.
    .map(({ startDate, duration }) => ({
      startMs: startDate.getTime(),
      endMs: startDate.getTime() + duration.quantity * SECOND_MS,
    }));
  return calculateWorkoutMinutes(intervals, date);
}

async function readSleepHours(healthKit, date) {
  const range = getSessionQueryRange(date);
  const samples = await queryNonManualSamples(healthKit, READ_TYPE_BY_KIND.sleep, range);
  const records = samples
    .filter(({ value }) => value !== SLEEP_IN_BED)
    .map(({ startDate, endDate, value }) => {
      const interval = { startMs: startDate.getTime(), endMs: endDate.getTime() };
      const asleepIntervals = SLEEP_ASLEEP_VALUES.includes(value) ? [interval] : [];
      return { ...interval, asleepIntervals };
    });
  return calculateSleepHours(records, date);
}

async function readStandHours(healthKit, date) {
  const dayBounds = getDayBounds(date);
  const samples = await queryNonManualSamples(healthKit, READ_TYPE_BY_KIND.standHours, dayBounds);
  const daySamples = samples.filter(({ startDate }) => getLocalDate(startDate.getTime()) === date);
  if (daySamples.length === 0) return null;
  const hourIndexes = daySamples
    .filter(({ value }) => value === STAND_HOUR_STOOD)
    .map(({ startDate }) => Math.floor((startDate.getTime() - dayBounds.startMs) / HOUR_MS));
  return new Set(hourIndexes).size;
}

async function queryNonManualSamples(healthKit, categoryType, range) {
  const samples = await healthKit.queryCategorySamples(categoryType, {
    filter: createDateFilter(range),
    limit: NO_LIMIT,
  });
  return samples.filter((sample) => !isManualEntry(sample));
}

function createDateFilter({ startMs, endMs }) {
  return { date: { startDate: new Date(startMs), endDate: new Date(endMs) } };
}

function isManualEntry({ metadata, sourceRevision }) {
  return Boolean(metadata.HKWasUserEntered) || isManualEntrySource(sourceRevision.source);
}

function isManualEntrySource(source) {
  return MANUAL_ENTRY_BUNDLE_IDS.includes(source.bundleIdentifier);
}

// `productType` is the hardware that saved the workout; `device` is the hardware that measured it.
function isRecordedByWearable({ sourceRevision, device }) {
  if (sourceRevision.productType?.startsWith('Watch')) return true;
  const deviceLabels = [device?.model, device?.hardwareVersion, device?.name].filter(Boolean);
  return (
    deviceLabels.length > 0 && !deviceLabels.some((label) => HANDHELD_DEVICE_PATTERN.test(label))
  );
}

import { clipIntervals, getEnclosingInterval, includesTimestamp } from '../../domain/intervals';
import { isRecentRange, summarizeDays } from '../healthBreakdown';
import {
  getSessionQueryRange,
  groupItems,
  listQuantityEntries,
  listSleepEntries,
  listWorkoutEntries,
  sumValues,
} from '../healthEntries';
import {
  parseQuantitySample,
  parseSleepSample,
  parseStandHour,
  parseStatistic,
  parseWorkout,
} from './healthKitSamples';

export const READ_TYPE_BY_KIND = {
  steps: 'HKQuantityTypeIdentifierStepCount',
  activeCalories: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  workout: 'HKWorkoutTypeIdentifier',
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  standHours: 'HKCategoryTypeIdentifierAppleStandHour',
};
const UNIT_BY_KIND = { steps: 'count', activeCalories: 'kcal' };

const NO_LIMIT = 0;
const OPERATOR_NOT_EQUAL_TO = 5;
const NOT_MANUAL_FILTER = {
  withMetadataKey: 'HKWasUserEntered',
  operatorType: OPERATOR_NOT_EQUAL_TO,
  value: true,
};

// Each reader resolves to a function that lists the entries of one date range.
const READER_BY_KIND = {
  steps: readQuantity,
  activeCalories: readQuantity,
  workout: readWorkouts,
  sleep: readSleep,
  standHours: readStandHours,
};

/** Resolves to the result of `readDays`, from one query, or two for a quantity with history. */
export async function readKind(healthKit, kind, dateRanges, options) {
  const listEntries = await READER_BY_KIND[kind](healthKit, kind, dateRanges, options);
  return summarizeDays(kind, dateRanges, listEntries);
}

/** Resolves to the library's objects of `kind` that overlap `range`. */
export function querySamples(healthKit, kind, range, limit = NO_LIMIT) {
  const type = READ_TYPE_BY_KIND[kind];
  const unit = UNIT_BY_KIND[kind];
  const options = { filter: createDateFilter(range), limit };
  if (unit) return healthKit.queryQuantitySamples(type, { ...options, unit });
  if (kind === 'workout') return healthKit.queryWorkoutSamples(options);
  return healthKit.queryCategorySamples(type, options);
}

// Only today and yesterday use raw samples, because a watch saves thousands in two weeks.
async function readQuantity(healthKit, kind, dateRanges) {
  const recentRanges = dateRanges.filter((range) => isRecentRange(range, dateRanges));
  const olderRanges = dateRanges.filter((range) => !recentRanges.includes(range));
  const [objects, statistics] = await Promise.all([
    querySamples(healthKit, kind, getEnclosingInterval(recentRanges)),
    olderRanges.length > 0 ? queryStatistics(healthKit, kind, olderRanges) : [],
  ]);
  const samples = objects.map(parseQuantitySample);
  return (range) =>
    recentRanges.includes(range)
      ? listQuantityEntries(samples.flatMap((sample) => clipSample(sample, range)))
      : selectLargestRecorder(filterByStart(statistics, range));
}

async function readWorkouts(healthKit, kind, dateRanges) {
  const objects = await querySamples(healthKit, kind, getEnclosingInterval(dateRanges));
  const samples = objects.map(parseWorkout);
  return (range) => listWorkoutEntries(samples, range);
}

async function readSleep(healthKit, kind, dateRanges, options) {
  const objects = await querySamples(healthKit, kind, getSessionQueryRange(dateRanges));
  const samples = objects.map(parseSleepSample);
  return (range) => listSleepEntries(samples, range, options);
}

async function readStandHours(healthKit, kind, dateRanges) {
  const objects = await querySamples(healthKit, kind, getEnclosingInterval(dateRanges));
  const samples = objects.map(parseStandHour);
  return (range) => listQuantityEntries(filterByStart(samples, range));
}

// HealthKit's merged total can add a phone to a watch once a metadata filter is set, so the
// statistics are per source. They are hourly because its days follow the current time zone, and
// `dateRanges` do not.
async function queryStatistics(healthKit, kind, dateRanges) {
  const range = getEnclosingInterval(dateRanges);
  const statistics = await healthKit.queryStatisticsCollectionForQuantitySeparateBySource(
    READ_TYPE_BY_KIND[kind],
    ['cumulativeSum'],
    new Date(range.startMs),
    { hour: 1 },
    {
      filter: { ...createDateFilter(range), metadata: NOT_MANUAL_FILTER },
      unit: UNIT_BY_KIND[kind],
    },
  );
  return statistics.filter(({ sumQuantity }) => sumQuantity).map(parseStatistic);
}

function selectLargestRecorder(statistics) {
  const verifiedStatistics = statistics.filter(({ exclusion }) => exclusion === null);
  const groups = groupItems(verifiedStatistics, ({ recorder }) => recorder.key);
  return groups.sort((first, second) => sumValues(second) - sumValues(first))[0] ?? [];
}

/** As in HealthKit's statistics, a sample that crosses midnight is divided by duration. */
function clipSample(sample, range) {
  const durationMs = sample.endMs - sample.startMs;
  if (durationMs === 0) return filterByStart([sample], range);
  return clipIntervals([sample], range).map((part) => ({
    ...sample,
    ...part,
    value: sample.value * ((part.endMs - part.startMs) / durationMs),
  }));
}

function filterByStart(samples, range) {
  return samples.filter(({ startMs }) => includesTimestamp(range, startMs));
}

function createDateFilter({ startMs, endMs }) {
  return { date: { startDate: new Date(startMs), endDate: new Date(endMs) } };
}

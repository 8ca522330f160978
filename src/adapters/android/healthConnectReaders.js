import { getDayBounds, getLocalDate } from '../../domain/dates';
import { clipIntervals, mergeIntervals } from '../../domain/intervals';
import {
  calculateQuantityTotal,
  calculateSleepHours,
  calculateWorkoutMinutes,
  getSessionQueryRange,
} from '../healthTotals';

export const RECORD_TYPE_BY_KIND = {
  steps: 'Steps',
  activeCalories: 'ActiveCaloriesBurned',
  workout: 'ExerciseSession',
  sleep: 'SleepSession',
};

export const DEVICE_TYPE_PHONE = 2;
const RECORDING_METHOD_MANUAL_ENTRY = 3;
const SEGMENT_TYPE_PAUSE = 39;
// Awake, out of bed, and awake in bed.
const AWAKE_SLEEP_STAGES = [1, 3, 7];

/** Each reader takes `(healthConnect, date)` and resolves to the day's value, or `null`. */
export const READER_BY_KIND = {
  steps: (healthConnect, date) =>
    readQuantity(healthConnect, 'steps', date, (record) => record.count),
  activeCalories: (healthConnect, date) =>
    readQuantity(healthConnect, 'activeCalories', date, (record) => record.energy.inKilocalories),
  workout: readWorkoutMinutes,
  sleep: readSleepHours,
};

// Some apps keep a single record for the whole day that ends in the future. A record therefore
// counts in full on the date it starts, and recorders are compared over the whole day.
async function readQuantity(healthConnect, kind, date, getValue) {
  const records = await readNonManualRecords(healthConnect, kind, getDayBounds(date));
  const entries = records
    .filter((record) => getLocalDate(parseInterval(record).startMs) === date)
    .map((record) => ({
      periodKey: date,
      recorderKey: getRecorderKey(record.metadata),
      value: getValue(record),
    }));
  return calculateQuantityTotal(entries);
}

async function readWorkoutMinutes(healthConnect, date) {
  const records = await readNonManualRecords(healthConnect, 'workout', getSessionQueryRange(date));
  const intervals = records
    // Many tracker apps omit `device`, so only an explicit phone is excluded.
    .filter((record) => record.metadata.device?.type !== DEVICE_TYPE_PHONE)
    .flatMap((record) => {
      const pauses = record.segments?.filter((part) => part.segmentType === SEGMENT_TYPE_PAUSE);
      return subtractParts(record, pauses);
    });
  return calculateWorkoutMinutes(intervals, date);
}

async function readSleepHours(healthConnect, date) {
  const records = await readNonManualRecords(healthConnect, 'sleep', getSessionQueryRange(date));
  const sleepRecords = records.map((record) => {
    const awakeStages = record.stages?.filter(({ stage }) => AWAKE_SLEEP_STAGES.includes(stage));
    return { ...parseInterval(record), asleepIntervals: subtractParts(record, awakeStages) };
  });
  return calculateSleepHours(sleepRecords, date);
}

// Reads raw records, because aggregates include manual entries and report no data as 0.
async function readNonManualRecords(healthConnect, kind, { startMs, endMs }) {
  const timeRangeFilter = {
    operator: 'between',
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
  };
  const records = [];
  let pageToken;
  // The last page's token is `null` or an empty string, depending on the Android version.
  do {
    const page = await healthConnect.readRecords(RECORD_TYPE_BY_KIND[kind], {
      timeRangeFilter,
      pageToken,
    });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records.filter(
    ({ metadata }) => metadata.recordingMethod !== RECORDING_METHOD_MANUAL_ENTRY,
  );
}

function getRecorderKey({ dataOrigin, device }) {
  return [dataOrigin, device?.type, device?.manufacturer, device?.model].join('/');
}

function parseInterval({ startTime, endTime }) {
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}

/** Returns the intervals of `record` outside `parts`, a subset of its stages or segments. */
function subtractParts(record, parts = []) {
  const bounds = parseInterval(record);
  const remainingIntervals = [];
  let startMs = bounds.startMs;
  for (const part of mergeIntervals(parts.map(parseInterval))) {
    remainingIntervals.push({ startMs, endMs: part.startMs });
    startMs = part.endMs;
  }
  remainingIntervals.push({ startMs, endMs: bounds.endMs });
  return clipIntervals(remainingIntervals, bounds);
}

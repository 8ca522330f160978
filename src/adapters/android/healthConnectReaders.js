import { DAY_MS, HOUR_MS, SECOND_MS, shiftDate } from '../../domain/dates';
import { getEnclosingInterval, includesTimestamp, subtractIntervals } from '../../domain/intervals';
import { summarizeDays } from '../healthBreakdown';
import {
  excludePreviousDate,
  getSessionQueryRange,
  groupItems,
  listQuantityEntries,
  listSleepEntries,
  listWorkoutEntries,
} from '../healthEntries';

export const DEVICE_TYPE_PHONE = 2;
const DEVICE_TYPE_WATCH = 1;
const RECORDING_METHOD_MANUAL_ENTRY = 3;
const SEGMENT_TYPE_PAUSE = 39;
// Awake, out of bed, and awake in bed.
const AWAKE_SLEEP_STAGES = [1, 3, 7];

const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

const RECORDER_TYPE_BY_DEVICE_TYPE = { [DEVICE_TYPE_WATCH]: 'watch', [DEVICE_TYPE_PHONE]: 'phone' };

const QUANTITY_READER = { getQueryRange: getQuantityQueryRange, listEntries: listDateEntries };

// Every kind uses raw records, because aggregates include manual entries and report no data as 0.
const READER_BY_KIND = {
  steps: {
    ...QUANTITY_READER,
    parseFields: (record) => parseQuantity(record, record.count),
  },
  activeCalories: {
    ...QUANTITY_READER,
    parseFields: (record) => parseQuantity(record, record.energy.inKilocalories),
  },
  workout: {
    getQueryRange: getSessionQueryRange,
    listEntries: listWorkoutEntries,
    parseFields: parseWorkout,
  },
  sleep: {
    getQueryRange: getSessionQueryRange,
    listEntries: listSleepEntries,
    parseFields: parseSleep,
  },
};

/** Returns the range of start times that holds every record of `kind` for `dateRanges`. */
export function getQueryRange(kind, dateRanges) {
  return READER_BY_KIND[kind].getQueryRange(dateRanges);
}

/** Returns the result of `readDays`. `getAppLabel(packageName)` names the app of a record. */
export function summarizeRecords(kind, records, dateRanges, { getAppLabel, paidAtTimes }) {
  const { parseFields, listEntries } = READER_BY_KIND[kind];
  const recordersByKey = createRecorders(records, getAppLabel);
  const samples = records.map((record) => {
    const { exclusion = null, ...fields } = parseFields(record);
    const isManual = record.metadata.recordingMethod === RECORDING_METHOD_MANUAL_ENTRY;
    return {
      ...parseInterval(record),
      ...fields,
      recorder: recordersByKey.get(getRecorderKey(record)),
      exclusion: isManual ? 'manual' : exclusion,
    };
  });
  return summarizeDays(kind, dateRanges, (range) => listEntries(samples, range, { paidAtTimes }));
}

// A record can belong to a date in any time zone, and can overlap a record of the date before.
function getQuantityQueryRange(dateRanges) {
  const rangesInAnyZone = dateRanges.map(({ date }) => ({
    startMs: getUtcMidnightMs(date) - MAX_UTC_OFFSET_MS,
    endMs: getUtcMidnightMs(date) + DAY_MS - MIN_UTC_OFFSET_MS,
  }));
  const { startMs, endMs } = getEnclosingInterval([...dateRanges, ...rangesInAnyZone]);
  return { startMs: startMs - DAY_MS, endMs };
}

// The date before may already have paid, so its records take precedence.
function listDateEntries(samples, range) {
  const previousRange = {
    date: shiftDate(range.date, -1),
    startMs: range.startMs - DAY_MS,
    endMs: range.startMs,
  };
  return excludePreviousDate(
    listQuantityEntries(selectDateSamples(samples, range)),
    listQuantityEntries(selectDateSamples(samples, previousRange)),
  );
}

// Some apps keep a single record for the whole day that ends in the future. A record therefore
// counts in full on the date it starts, in its own time zone if it names one.
function selectDateSamples(samples, range) {
  const midnightMs = getUtcMidnightMs(range.date);
  const wallTimeRange = { startMs: midnightMs, endMs: midnightMs + DAY_MS };
  return samples.filter(({ startMs, utcOffsetMs }) =>
    utcOffsetMs === null
      ? includesTimestamp(range, startMs)
      : includesTimestamp(wallTimeRange, startMs + utcOffsetMs),
  );
}

function parseQuantity({ startZoneOffset }, value) {
  return { value, utcOffsetMs: startZoneOffset ? startZoneOffset.totalSeconds * SECOND_MS : null };
}

function parseWorkout(record) {
  const pauses = record.segments?.filter(({ segmentType }) => segmentType === SEGMENT_TYPE_PAUSE);
  return {
    activeIntervals: subtractParts(record, pauses),
    // Many tracker apps omit `device`, so only an explicit phone is excluded.
    exclusion: getRecorderType(record) === 'phone' ? 'noWatch' : null,
  };
}

function parseSleep(record) {
  const awakeStages = record.stages?.filter(({ stage }) => AWAKE_SLEEP_STAGES.includes(stage));
  const activeIntervals = subtractParts(record, awakeStages);
  if (activeIntervals.length > 0) return { activeIntervals };
  return { activeIntervals: [parseInterval(record)], exclusion: 'inBedOnly' };
}

/** A watch or a phone gets its app's label only where that tells it apart from another one. */
function createRecorders(records, getAppLabel) {
  const firstRecords = groupItems(records, getRecorderKey).map(([record]) => record);
  return new Map(
    firstRecords.map((record) => {
      const key = getRecorderKey(record);
      const recorderType = getRecorderType(record);
      const needsLabel =
        recorderType === 'app' ||
        firstRecords.some((other) => other !== record && getRecorderType(other) === recorderType);
      const label = needsLabel ? getAppLabel(record.metadata.dataOrigin) : null;
      return [key, { key, label, recorderType }];
    }),
  );
}

function getRecorderKey({ metadata: { dataOrigin, device } }) {
  return [dataOrigin, device?.type, device?.manufacturer, device?.model].join('/');
}

function getRecorderType({ metadata }) {
  return RECORDER_TYPE_BY_DEVICE_TYPE[metadata.device?.type] ?? 'app';
}

function getUtcMidnightMs(date) {
  return Date.parse(`${date}T00:00:00Z`);
}

function parseInterval({ startTime, endTime }) {
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}

/** Returns the intervals of `record` outside `parts`, a subset of its stages or segments. */
function subtractParts(record, parts = []) {
  return subtractIntervals([parseInterval(record)], parts.map(parseInterval));
}

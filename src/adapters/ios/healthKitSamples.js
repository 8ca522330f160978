// Converts the library's objects to the samples that `healthEntries.js` describes.

import { SECOND_MS } from '../../domain/dates';

const STAND_HOUR_STOOD = 0;
const SLEEP_IN_BED = 0;
// Unspecified, core, deep and REM sleep.
const SLEEP_ASLEEP_VALUES = [1, 3, 4, 5];

// These apps save typed values. The sensors of an iPhone or a watch use `com.apple.health.<UUID>`.
const MANUAL_ENTRY_BUNDLE_IDS = ['com.apple.Health', 'com.apple.shortcuts'];
const SENSOR_BUNDLE_ID_PREFIX = 'com.apple.health.';
const HANDHELD_DEVICE_PATTERN = /^(iPhone|iPad|iPod)/;

export function parseQuantitySample(object) {
  return { ...parseSample(object), value: object.quantity };
}

export function parseStandHour(object) {
  return { ...parseSample(object), value: object.value === STAND_HOUR_STOOD ? 1 : 0 };
}

export function parseWorkout(object) {
  const sample = parseSample(object, isRecordedByWearable(object) ? null : 'noWatch');
  // `duration` excludes pauses and `endDate` does not.
  const endMs = sample.startMs + object.duration.quantity * SECOND_MS;
  return { ...sample, activeIntervals: [{ startMs: sample.startMs, endMs }] };
}

export function parseSleepSample(object) {
  const isInBed = object.value === SLEEP_IN_BED;
  const sample = parseSample(object, isInBed ? 'inBedOnly' : null);
  const isAwake = !isInBed && !SLEEP_ASLEEP_VALUES.includes(object.value);
  const { startMs, endMs } = sample;
  return { ...sample, activeIntervals: isAwake ? [] : [{ startMs, endMs }] };
}

/** `statistic` is the sum of one source over one period, without the samples flagged as manual. */
export function parseStatistic({ startDate, endDate, source, sumQuantity }) {
  return {
    startMs: startDate.getTime(),
    endMs: endDate.getTime(),
    value: sumQuantity.quantity,
    recorder: createRecorder({ source }),
    exclusion: isManualEntrySource(source) ? 'manual' : null,
  };
}

function parseSample({ startDate, endDate, metadata, sourceRevision }, exclusion = null) {
  const isManual = metadata.HKWasUserEntered || isManualEntrySource(sourceRevision.source);
  return {
    startMs: startDate.getTime(),
    endMs: endDate.getTime(),
    recorder: createRecorder(sourceRevision),
    exclusion: isManual ? 'manual' : exclusion,
  };
}

// A sensor's source is named after its owner, so its recorder has no label.
function createRecorder({ source, productType }) {
  const key = source.bundleIdentifier;
  if (!key.startsWith(SENSOR_BUNDLE_ID_PREFIX)) {
    return { key, label: source.name, recorderType: 'app' };
  }
  return { key, label: null, recorderType: isWatch(productType) ? 'watch' : 'phone' };
}

function isManualEntrySource(source) {
  return MANUAL_ENTRY_BUNDLE_IDS.includes(source.bundleIdentifier);
}

// `productType` is the hardware that saved the workout; `device` is the hardware that measured it.
function isRecordedByWearable({ sourceRevision, device }) {
  if (isWatch(sourceRevision.productType)) return true;
  const deviceLabels = [device?.model, device?.hardwareVersion, device?.name].filter(Boolean);
  return (
    deviceLabels.length > 0 && !deviceLabels.some((label) => HANDHELD_DEVICE_PATTERN.test(label))
  );
}

function isWatch(productType) {
  return Boolean(productType?.startsWith('Watch'));
}

import { getWallTimeMs, SECOND_MS } from '../../src/domain/dates';

export const RECORD_TYPE_BY_KIND = {
  steps: 'Steps',
  activeCalories: 'ActiveCaloriesBurned',
  workout: 'ExerciseSession',
  sleep: 'SleepSession',
};

// The library does not load in plain Node. `libraryExports.test.js` compares these with its enums.
export const HEALTH_CONNECT_ENUMS = {
  DeviceType: { TYPE_PHONE: 2, TYPE_FITNESS_BAND: 6 },
  ExerciseSegmentType: { PAUSE: 39 },
  RecordingMethod: { RECORDING_METHOD_AUTOMATICALLY_RECORDED: 2, RECORDING_METHOD_MANUAL_ENTRY: 3 },
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
};
const { DeviceType, ExerciseSegmentType, RecordingMethod } = HEALTH_CONNECT_ENUMS;

// The library's `DeviceType` omits this value of the Android SDK.
const DEVICE_TYPE_WATCH = 1;

const RECORDERS = {
  watch: { dataOrigin: 'com.example.health', device: createDevice(DEVICE_TYPE_WATCH, 'Watch 3') },
  phone: { dataOrigin: 'com.example.health', device: createDevice(DeviceType.TYPE_PHONE, 'P9') },
  otherPhoneApp: {
    dataOrigin: 'com.example.fitness',
    device: createDevice(DeviceType.TYPE_PHONE, 'P9'),
  },
  tracker: {
    dataOrigin: 'com.example.band',
    device: createDevice(DeviceType.TYPE_FITNESS_BAND, 'B2'),
  },
  appWithoutDevice: { dataOrigin: 'com.example.fitness', device: null },
  otherAppWithoutDevice: { dataOrigin: 'com.example.pedometer', device: null },
};

export const APP_LABEL_BY_PACKAGE_NAME = {
  'com.example.health': 'Wellness',
  'com.example.band': 'Band',
  'com.example.fitness': 'Fitness',
};

/**
 * Returns a record in the shape of the library's Kotlin serializers. `utcOffsetMs` defaults to the
 * current time zone's, and `null` omits it.
 */
export function serializeRecord({ kind, recorder = 'watch', isManual, ...fields }) {
  const defaultMethod = isManual
    ? RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY
    : RecordingMethod.RECORDING_METHOD_AUTOMATICALLY_RECORDED;
  const {
    startMs,
    quantity,
    pause,
    stages = [],
    recordingMethod = defaultMethod,
    utcOffsetMs = getWallTimeMs(startMs) - startMs,
  } = fields;
  const record = {
    ...serializeInterval(fields),
    startZoneOffset: utcOffsetMs === null ? null : { totalSeconds: utcOffsetMs / SECOND_MS },
    metadata: { ...RECORDERS[recorder], recordingMethod },
  };
  if (kind === 'steps') return { ...record, count: quantity };
  if (kind === 'activeCalories') {
    return { ...record, energy: { inKilocalories: quantity, inCalories: quantity * 1000 } };
  }
  if (kind === 'workout') {
    const segmentType = ExerciseSegmentType.PAUSE;
    return { ...record, segments: pause ? [{ ...serializeInterval(pause), segmentType }] : [] };
  }
  return {
    ...record,
    stages: stages.map(({ stage, ...interval }) => ({ ...serializeInterval(interval), stage })),
  };
}

// Java's `Instant.toString` omits a zero fraction.
function serializeInterval({ startMs, endMs }) {
  const formatInstant = (timeMs) => new Date(timeMs).toISOString().replace('.000', '');
  return { startTime: formatInstant(startMs), endTime: formatInstant(endMs) };
}

function createDevice(type, model) {
  return { type, manufacturer: 'Example', model };
}

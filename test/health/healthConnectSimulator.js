import {
  DeviceType,
  ExerciseSegmentType,
  RecordingMethod,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

export const RECORD_TYPE_BY_KIND = {
  steps: 'Steps',
  activeCalories: 'ActiveCaloriesBurned',
  workout: 'ExerciseSession',
  sleep: 'SleepSession',
};

const DEFAULT_PAGE_SIZE = 1000;
// The library's `DeviceType` omits this value of the Android SDK.
const DEVICE_TYPE_WATCH = 1;

const RECORDERS = {
  watch: { dataOrigin: 'com.example.health', device: createDevice(DEVICE_TYPE_WATCH, 'Watch 3') },
  phone: { dataOrigin: 'com.example.health', device: createDevice(DeviceType.TYPE_PHONE, 'P9') },
  tracker: {
    dataOrigin: 'com.example.band',
    device: createDevice(DeviceType.TYPE_FITNESS_BAND, 'B2'),
  },
  appWithoutDevice: { dataOrigin: 'com.example.fitness', device: null },
  otherAppWithoutDevice: { dataOrigin: 'com.example.pedometer', device: null },
};

/**
 * Simulates the module `react-native-health-connect` on a phone that was never asked for access.
 * Replies and error codes have the shapes of the library's Kotlin serializers.
 */
export function createHealthConnectSimulator() {
  const recordsByType = Object.fromEntries(
    Object.values(RECORD_TYPE_BY_KIND).map((recordType) => [recordType, []]),
  );
  const state = {
    sdkStatus: SdkAvailabilityStatus.SDK_AVAILABLE,
    isInitialized: false,
    showsPrompt: true,
    failsReads: false,
    // Android 14 and later match a time range by start time; earlier versions by overlap.
    matchesByOverlap: false,
    lastPageToken: null,
    grantedPermissions: [],
    deniedTypes: [],
    stalledTypes: [],
    insertedRecords: [],
    settingsOpenCount: 0,
  };

  function assertInitialized() {
    if (!state.isInitialized) {
      throw createError('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
    }
  }

  function assertPermission(accessType, recordType) {
    assertInitialized();
    const isGranted = state.grantedPermissions.some(
      (permission) => permission.accessType === accessType && permission.recordType === recordType,
    );
    if (!isGranted) throw createError('PERMISSION_ERROR', `Cannot ${accessType} ${recordType}`);
  }

  function matchesTimeRange(record, { startTime, endTime }) {
    if (Date.parse(record.startTime) >= Date.parse(endTime)) return false;
    const comparedTime = state.matchesByOverlap ? record.endTime : record.startTime;
    return Date.parse(comparedTime) >= Date.parse(startTime);
  }

  const library = {
    getSdkStatus: async () => state.sdkStatus,
    async initialize() {
      if (state.sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE) {
        throw createError('SERVICE_UNAVAILABLE', 'Service not available');
      }
      state.isInitialized = true;
      return true;
    },
    async requestPermission(permissions) {
      assertInitialized();
      if (!state.showsPrompt) return [];
      state.grantedPermissions = permissions.filter(
        ({ recordType }) => !state.deniedTypes.includes(recordType),
      );
      return state.grantedPermissions;
    },
    async getGrantedPermissions() {
      assertInitialized();
      return state.grantedPermissions;
    },
    async readRecords(recordType, { timeRangeFilter, pageToken, pageSize = DEFAULT_PAGE_SIZE }) {
      assertPermission('read', recordType);
      if (state.stalledTypes.includes(recordType)) await new Promise(() => {});
      if (state.failsReads) throw createError('UNDERLYING_ERROR', 'API call quota exceeded');
      if (pageToken === '') throw createError('ARGUMENT_VALIDATION_ERROR', 'Invalid page token');
      const matches = recordsByType[recordType].filter((record) =>
        matchesTimeRange(record, timeRangeFilter),
      );
      const startIndex = Number(pageToken ?? 0);
      const endIndex = startIndex + pageSize;
      return {
        records: matches.slice(startIndex, endIndex),
        pageToken: endIndex < matches.length ? String(endIndex) : state.lastPageToken,
      };
    },
    async insertRecords(records) {
      assertPermission('write', records[0].recordType);
      state.insertedRecords.push(...records);
      return records.map((_, index) => `record-${index}`);
    },
    openHealthConnectSettings() {
      state.settingsOpenCount += 1;
    },
  };

  function recordSample(sample) {
    recordsByType[RECORD_TYPE_BY_KIND[sample.kind]].push(serializeRecord(sample));
  }

  return { library, state, recordSample };
}

function serializeRecord({ kind, recorder = 'watch', isManual, recordingMethod, ...fields }) {
  const defaultMethod = isManual
    ? RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY
    : RecordingMethod.RECORDING_METHOD_AUTOMATICALLY_RECORDED;
  const record = {
    ...serializeInterval(fields),
    metadata: { ...RECORDERS[recorder], recordingMethod: recordingMethod ?? defaultMethod },
  };
  const { quantity, pause, stages = [] } = fields;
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

function createError(code, message) {
  return Object.assign(new Error(message), { code });
}

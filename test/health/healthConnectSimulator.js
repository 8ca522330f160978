import { DAY_MS, MINUTE_MS } from '../../src/domain/dates';
import { HEALTH_CONNECT_ENUMS, RECORD_TYPE_BY_KIND, serializeRecord } from './healthConnectRecords';
import { countCalls, waitForever } from './simulatorSupport';

const { SDK_AVAILABLE } = HEALTH_CONNECT_ENUMS.SdkAvailabilityStatus;
const BACKGROUND_RECORD_TYPE = 'BackgroundAccessPermission';

// These limits are the defaults of Android's open-source Health Connect service.
const DEFAULT_PAGE_SIZE = 1000;
const MAX_PAGE_SIZE = 5000;
const READ_QUOTAS = [
  { isInForeground: true, windowMs: 15 * MINUTE_MS, maxReadCount: 2000 },
  { isInForeground: true, windowMs: DAY_MS, maxReadCount: 16_000 },
  { isInForeground: false, windowMs: 15 * MINUTE_MS, maxReadCount: 1000 },
  { isInForeground: false, windowMs: DAY_MS, maxReadCount: 8000 },
];

/**
 * Simulates the module `react-native-health-connect` on a phone that was never asked for access.
 * Error codes are those of the library's Kotlin source.
 */
export function createHealthConnectSimulator(clock) {
  const storedRecords = [];
  const state = {
    sdkStatus: SDK_AVAILABLE,
    isInitialized: false,
    isInForeground: true,
    showsPrompt: true,
    failsReads: false,
    supportsBackgroundReads: true,
    // Android 14 and later return no record to a background read without the permission; earlier
    // versions reject it.
    rejectsBackgroundReads: false,
    // Android 14 and later match a time range by start time; earlier versions by overlap.
    matchesByOverlap: false,
    lastPageToken: null,
    grantedPermissions: [],
    deniedTypes: [],
    hangingTypes: [],
    insertedRecords: [],
    reads: [],
    settingsOpenCount: 0,
    callCount: 0,
  };

  function hasPermission(accessType, recordType) {
    return state.grantedPermissions.some(
      (permission) => permission.accessType === accessType && permission.recordType === recordType,
    );
  }

  function isGrantable({ recordType }) {
    if (recordType === BACKGROUND_RECORD_TYPE && !state.supportsBackgroundReads) return false;
    return !state.deniedTypes.includes(recordType);
  }

  function assertInitialized() {
    if (!state.isInitialized) {
      throw createError('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
    }
  }

  function assertPermission(accessType, recordType) {
    assertInitialized();
    if (!hasPermission(accessType, recordType)) {
      throw createError('PERMISSION_ERROR', `Cannot ${accessType} ${recordType}`);
    }
  }

  function consumeReadQuota() {
    const nowMs = clock.getNowMs();
    const { isInForeground } = state;
    state.reads = state.reads.filter(({ timeMs }) => nowMs - timeMs < DAY_MS);
    const countReads = (windowMs) =>
      state.reads.filter(
        (read) => read.isInForeground === isInForeground && nowMs - read.timeMs < windowMs,
      ).length;
    const isExceeded = READ_QUOTAS.some(
      (quota) =>
        quota.isInForeground === isInForeground && countReads(quota.windowMs) >= quota.maxReadCount,
    );
    if (isExceeded) throw createError('SERVICE_UNAVAILABLE', 'API call quota exceeded');
    state.reads.push({ timeMs: nowMs, isInForeground });
  }

  function findRecords(recordType, { startTime, endTime }) {
    if (!state.isInForeground && !hasPermission('read', BACKGROUND_RECORD_TYPE)) {
      if (!state.rejectsBackgroundReads) return [];
      throw createError('PERMISSION_ERROR', `Must be in foreground to read ${recordType}`);
    }
    const [rangeStartMs, rangeEndMs] = [startTime, endTime].map(Date.parse);
    return storedRecords
      .filter((stored) => stored.recordType === recordType && stored.startMs < rangeEndMs)
      .filter(({ startMs, endMs }) => (state.matchesByOverlap ? endMs : startMs) >= rangeStartMs)
      .sort((first, second) => first.startMs - second.startMs)
      .map(({ record }) => record);
  }

  const library = {
    getSdkStatus: async () => state.sdkStatus,
    async initialize() {
      if (state.sdkStatus !== SDK_AVAILABLE) {
        throw createError('SERVICE_UNAVAILABLE', 'Service not available');
      }
      state.isInitialized = true;
      return true;
    },
    async requestPermission(permissions) {
      assertInitialized();
      if (!state.showsPrompt) return [];
      const newPermissions = permissions
        .filter(isGrantable)
        .filter(({ accessType, recordType }) => !hasPermission(accessType, recordType));
      state.grantedPermissions = [...state.grantedPermissions, ...newPermissions];
      return newPermissions;
    },
    async getGrantedPermissions() {
      assertInitialized();
      return state.grantedPermissions;
    },
    async readRecords(recordType, { timeRangeFilter, pageToken, pageSize = DEFAULT_PAGE_SIZE }) {
      assertPermission('read', recordType);
      consumeReadQuota();
      if (state.hangingTypes.includes(recordType)) await waitForever();
      if (state.failsReads) throw createError('UNDERLYING_ERROR', 'Binder transaction failed');
      if (pageToken === '' || pageSize > MAX_PAGE_SIZE) {
        throw createError('ARGUMENT_VALIDATION_ERROR', 'Invalid pageToken or pageSize');
      }
      const matches = findRecords(recordType, timeRangeFilter);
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
    const { kind, startMs, endMs } = sample;
    const recordType = RECORD_TYPE_BY_KIND[kind];
    storedRecords.push({ recordType, startMs, endMs, record: serializeRecord(sample) });
  }

  return { library: countCalls(library, state), state, recordSample };
}

function createError(code, message) {
  return Object.assign(new Error(message), { code });
}

import { getDayBounds } from '../../domain/dates';
import { FOREGROUND_ONLY_SYSTEM } from '../healthSystemDefaults';
import { DEVICE_TYPE_PHONE, getQueryRange, summarizeRecords } from './healthConnectReaders';

const RECORD_TYPE_BY_KIND = {
  steps: 'Steps',
  activeCalories: 'ActiveCaloriesBurned',
  workout: 'ExerciseSession',
  sleep: 'SleepSession',
};
const SUPPORTED_KINDS = Object.keys(RECORD_TYPE_BY_KIND);

const SDK_PROVIDER_UPDATE_REQUIRED = 2;
const SDK_AVAILABLE = 3;
const RECORDING_METHOD_ACTIVELY_RECORDED = 1;
const MINDFULNESS_TYPE_BREATHING = 2;
// The largest page that Health Connect allows. Each page is one call against the read quota.
const PAGE_SIZE = 5000;

const MINDFUL_PERMISSION = { accessType: 'write', recordType: 'MindfulnessSession' };
const BACKGROUND_PERMISSION = { accessType: 'read', recordType: 'BackgroundAccessPermission' };

const STORE_LISTING_URL =
  'market://details?id=com.google.android.apps.healthdata&url=healthconnect%3A%2F%2Fonboarding';

/**
 * A `HealthSource` over the module `react-native-health-connect`. `openUrl` opens the store
 * listing, and `system` is `healthSystem`.
 */
export function createHealthConnectSource(
  healthConnect,
  { openUrl, system = FOREGROUND_ONLY_SYSTEM } = {},
) {
  let lastAccess = null;

  /** Initializes the client where Health Connect is available, and reads the permissions. */
  async function readAccess() {
    const sdkStatus = await healthConnect.getSdkStatus();
    const isAvailable = sdkStatus === SDK_AVAILABLE;
    if (isAvailable) await healthConnect.initialize();
    const permissions = isAvailable ? await healthConnect.getGrantedPermissions() : [];
    lastAccess = { sdkStatus, isAvailable, permissions };
    return lastAccess;
  }

  async function getLastAccess() {
    return lastAccess ?? readAccess();
  }

  async function getAccessStatus() {
    const access = await readAccess();
    if (!access.isAvailable) {
      // The SDK reports a missing app and an outdated app with the same status.
      const needsUpdate = access.sdkStatus === SDK_PROVIDER_UPDATE_REQUIRED;
      return { status: needsUpdate ? 'updateRequired' : 'unavailable', grantedKinds: [] };
    }
    const grantedKinds = SUPPORTED_KINDS.filter((kind) =>
      hasPermission(access, getReadPermission(kind)),
    );
    return { status: grantedKinds.length > 0 ? 'granted' : 'denied', grantedKinds };
  }

  // Without the background permission, Health Connect hides other apps' records from a background
  // read: depending on its version, it returns an empty page or a permission error.
  async function readPage(kind, options) {
    const startedInForeground = system.isInForeground();
    function assertRecordsVisible() {
      if (startedInForeground && system.isInForeground()) return;
      if (hasPermission(lastAccess, BACKGROUND_PERMISSION)) return;
      throw new Error(`A background read of ${kind} needs READ_HEALTH_DATA_IN_BACKGROUND`);
    }

    let page;
    try {
      page = await healthConnect.readRecords(RECORD_TYPE_BY_KIND[kind], options);
    } catch (error) {
      if (error.code !== 'PERMISSION_ERROR') throw error;
      assertRecordsVisible();
      return 'denied';
    }
    if (page.records.length === 0) assertRecordsVisible();
    return page;
  }

  async function readDays(kind, dateRanges, { paidAtTimes } = {}) {
    if (!(await getLastAccess()).isAvailable || !SUPPORTED_KINDS.includes(kind)) return 'denied';
    if (dateRanges.length === 0) return [];
    const timeRangeFilter = createTimeRangeFilter(getQueryRange(kind, dateRanges));
    let records = [];
    let pageToken;
    // The last page's token is `null` or an empty string, depending on the Android version.
    do {
      const page = await readPage(kind, { timeRangeFilter, pageSize: PAGE_SIZE, pageToken });
      if (page === 'denied') return page;
      records = records.concat(page.records);
      pageToken = page.pageToken;
    } while (pageToken);
    return summarizeRecords(kind, records, dateRanges, {
      getAppLabel: system.getAppLabel,
      paidAtTimes,
    });
  }

  async function getBackgroundStatus() {
    const access = await getLastAccess();
    if (hasPermission(access, BACKGROUND_PERMISSION)) return 'available';
    const isSupported =
      access.isAvailable && (await system.getBackgroundAvailability()) === 'available';
    return isSupported ? 'permissionOff' : 'unsupported';
  }

  return {
    getSupportedKinds: () => SUPPORTED_KINDS,
    getAccessStatus,
    readDays,
    getBackgroundStatus,

    async requestAccess() {
      if ((await readAccess()).isAvailable) {
        await healthConnect.requestPermission([
          ...SUPPORTED_KINDS.map(getReadPermission),
          MINDFUL_PERMISSION,
          BACKGROUND_PERMISSION,
        ]);
      }
      // The reply of `requestPermission` is empty when the system no longer shows the prompt.
      return (await getAccessStatus()).status;
    },

    async requestBackgroundAccess() {
      await readAccess();
      if ((await getBackgroundStatus()) !== 'permissionOff') return;
      await healthConnect.requestPermission([BACKGROUND_PERMISSION]);
      if (!hasPermission(await readAccess(), BACKGROUND_PERMISSION)) {
        healthConnect.openHealthConnectSettings();
      }
    },

    async openSettings() {
      const sdkStatus = await healthConnect.getSdkStatus();
      if (sdkStatus === SDK_AVAILABLE) healthConnect.openHealthConnectSettings();
      if (sdkStatus === SDK_PROVIDER_UPDATE_REQUIRED) await openUrl?.(STORE_LISTING_URL);
    },

    async readDaily(kind, date) {
      if (!(await getAccessStatus()).grantedKinds.includes(kind)) return 'denied';
      const days = await readDays(kind, [{ date, ...getDayBounds(date) }]);
      return days === 'denied' ? days : { value: days[0].value, verified: true };
    },

    async writeMindful(start, end) {
      if (!hasPermission(await readAccess(), MINDFUL_PERMISSION)) return false;
      await healthConnect.insertRecords([createMindfulRecord(start, end)]);
      return true;
    },

    // Health Connect announces no new records. The blocking service starts the background reads.
    async setBackgroundKinds() {},
    subscribeBackgroundDelivery() {},
  };
}

function getReadPermission(kind) {
  return { accessType: 'read', recordType: RECORD_TYPE_BY_KIND[kind] };
}

function hasPermission({ permissions }, { accessType, recordType }) {
  return permissions.some(
    (permission) => permission.accessType === accessType && permission.recordType === recordType,
  );
}

function createTimeRangeFilter({ startMs, endMs }) {
  return {
    operator: 'between',
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
  };
}

function createMindfulRecord(startMs, endMs) {
  return {
    recordType: MINDFUL_PERMISSION.recordType,
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
    mindfulnessSessionType: MINDFULNESS_TYPE_BREATHING,
    metadata: {
      recordingMethod: RECORDING_METHOD_ACTIVELY_RECORDED,
      device: { type: DEVICE_TYPE_PHONE },
    },
  };
}

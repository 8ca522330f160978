import { DEVICE_TYPE_PHONE, READER_BY_KIND, RECORD_TYPE_BY_KIND } from './healthConnectReaders';

const SUPPORTED_KINDS = Object.keys(RECORD_TYPE_BY_KIND);

const SDK_PROVIDER_UPDATE_REQUIRED = 2;
const SDK_AVAILABLE = 3;
const RECORDING_METHOD_ACTIVELY_RECORDED = 1;
const MINDFULNESS_TYPE_BREATHING = 2;

const MINDFUL_PERMISSION = { accessType: 'write', recordType: 'MindfulnessSession' };
const BACKGROUND_PERMISSION = { accessType: 'read', recordType: 'BackgroundAccessPermission' };

const STORE_LISTING_URL =
  'market://details?id=com.google.android.apps.healthdata&url=healthconnect%3A%2F%2Fonboarding';

/**
 * A `HealthSource` over the module `react-native-health-connect`. `openUrl` opens the store
 * listing. Every call connects and reads the permissions anew, so it works in a background task
 * and sees changes made in the system settings.
 */
export function createHealthConnectSource(healthConnect, { openUrl } = {}) {
  /** Initializes the client where Health Connect is available, and returns the SDK status. */
  async function connectClient() {
    const sdkStatus = await healthConnect.getSdkStatus();
    if (sdkStatus === SDK_AVAILABLE) await healthConnect.initialize();
    return sdkStatus;
  }

  async function getAccessStatus() {
    const sdkStatus = await connectClient();
    if (sdkStatus !== SDK_AVAILABLE) {
      // The SDK reports a missing app and an outdated app with the same status.
      const status = sdkStatus === SDK_PROVIDER_UPDATE_REQUIRED ? 'updateRequired' : 'unavailable';
      return { status, grantedKinds: [] };
    }
    const grantedPermissions = await healthConnect.getGrantedPermissions();
    const grantedKinds = SUPPORTED_KINDS.filter((kind) =>
      includesPermission(grantedPermissions, getReadPermission(kind)),
    );
    return { status: grantedKinds.length > 0 ? 'granted' : 'denied', grantedKinds };
  }

  return {
    getSupportedKinds: () => SUPPORTED_KINDS,
    getAccessStatus,

    async requestAccess() {
      if ((await connectClient()) === SDK_AVAILABLE) {
        await healthConnect.requestPermission([
          ...SUPPORTED_KINDS.map(getReadPermission),
          MINDFUL_PERMISSION,
          BACKGROUND_PERMISSION,
        ]);
      }
      // The reply of `requestPermission` is empty when the system no longer shows the prompt.
      return (await getAccessStatus()).status;
    },

    async openSettings() {
      const sdkStatus = await healthConnect.getSdkStatus();
      if (sdkStatus === SDK_AVAILABLE) healthConnect.openHealthConnectSettings();
      if (sdkStatus === SDK_PROVIDER_UPDATE_REQUIRED) await openUrl?.(STORE_LISTING_URL);
    },

    async readDaily(kind, date) {
      const { grantedKinds } = await getAccessStatus();
      if (!grantedKinds.includes(kind)) return 'denied';
      return { value: await READER_BY_KIND[kind](healthConnect, date), verified: true };
    },

    async writeMindful(start, end) {
      if ((await connectClient()) !== SDK_AVAILABLE) return false;
      const grantedPermissions = await healthConnect.getGrantedPermissions();
      if (!includesPermission(grantedPermissions, MINDFUL_PERMISSION)) return false;
      await healthConnect.insertRecords([
        {
          recordType: MINDFUL_PERMISSION.recordType,
          startTime: new Date(start).toISOString(),
          endTime: new Date(end).toISOString(),
          mindfulnessSessionType: MINDFULNESS_TYPE_BREATHING,
          metadata: {
            recordingMethod: RECORDING_METHOD_ACTIVELY_RECORDED,
            device: { type: DEVICE_TYPE_PHONE },
          },
        },
      ]);
      return true;
    },
  };
}

function getReadPermission(kind) {
  return { accessType: 'read', recordType: RECORD_TYPE_BY_KIND[kind] };
}

function includesPermission(permissions, { accessType, recordType }) {
  return permissions.some(
    (permission) => permission.accessType === accessType && permission.recordType === recordType,
  );
}

import { getDayBounds, getLocalDate, shiftDate } from '../../domain/dates';
import { probeReadTypes, READ_TYPE_BY_KIND, READER_BY_KIND } from './healthKitReaders';

const SUPPORTED_KINDS = Object.keys(READ_TYPE_BY_KIND);
const READ_TYPES = Object.values(READ_TYPE_BY_KIND);
const MINDFUL_TYPE = 'HKCategoryTypeIdentifierMindfulSession';

const REQUEST_STATUS_UNNECESSARY = 2;
const SHARING_AUTHORIZED = 2;
const CATEGORY_VALUE_NOT_APPLICABLE = 0;

const PROBE_DAY_COUNT = 14;
const HEALTH_APP_SOURCES_URL = 'x-apple-health://Sources/';

/**
 * A `HealthSource` over the module `@kingstinct/react-native-healthkit`.
 *
 * HealthKit reports a denied read as an empty result. Access therefore counts as denied when it was
 * never requested, or when every read type is empty for `PROBE_DAY_COUNT` days.
 */
export function createHealthKitSource(healthKit, { clock, openUrl }) {
  // Must be true before any query: querying a type that was never requested can crash.
  async function wasAccessRequested() {
    if (!healthKit.isHealthDataAvailable()) return false;
    const requestStatus = await healthKit.getRequestStatusForAuthorization({ toRead: READ_TYPES });
    return requestStatus === REQUEST_STATUS_UNNECESSARY;
  }

  // Resolves at the first sample found, without waiting for the other probes. A failed probe, as on
  // a locked phone, is not evidence of denial.
  function isEveryReadTypeEmpty() {
    const today = getLocalDate(clock.getNowMs());
    const probes = probeReadTypes(healthKit, {
      startMs: getDayBounds(shiftDate(today, -PROBE_DAY_COUNT)).startMs,
      endMs: getDayBounds(today).endMs,
    });
    return new Promise((resolve) => {
      const checks = probes.map(async (probe) => {
        if ((await probe).length > 0) resolve(false);
      });
      Promise.all(checks).then(
        () => resolve(true),
        () => resolve(false),
      );
    });
  }

  async function getAccessStatus() {
    if (!healthKit.isHealthDataAvailable()) return { status: 'unavailable', grantedKinds: [] };
    if (!(await wasAccessRequested()) || (await isEveryReadTypeEmpty())) {
      return { status: 'denied', grantedKinds: [] };
    }
    return { status: 'granted', grantedKinds: SUPPORTED_KINDS };
  }

  return {
    getSupportedKinds: () => SUPPORTED_KINDS,
    getAccessStatus,

    async requestAccess() {
      if (healthKit.isHealthDataAvailable()) {
        await healthKit.requestAuthorization({ toRead: READ_TYPES, toShare: [MINDFUL_TYPE] });
      }
      return (await getAccessStatus()).status;
    },

    async openSettings() {
      await openUrl(HEALTH_APP_SOURCES_URL);
    },

    async readDaily(kind, date) {
      if (!(await wasAccessRequested())) return 'denied';
      const value = await READER_BY_KIND[kind](healthKit, date);
      if (value === null && (await isEveryReadTypeEmpty())) return 'denied';
      return { value, verified: true };
    },

    async writeMindful(start, end) {
      if (!healthKit.isHealthDataAvailable()) return false;
      if (healthKit.authorizationStatusFor(MINDFUL_TYPE) !== SHARING_AUTHORIZED) return false;
      const savedSample = await healthKit.saveCategorySample(
        MINDFUL_TYPE,
        CATEGORY_VALUE_NOT_APPLICABLE,
        new Date(start),
        new Date(end),
      );
      return Boolean(savedSample);
    },
  };
}

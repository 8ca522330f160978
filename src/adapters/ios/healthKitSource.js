import { getDayBounds, getLocalDate, shiftDate } from '../../domain/dates';
import { FOREGROUND_ONLY_SYSTEM } from '../healthSystemDefaults';
import { createBackgroundDelivery } from './healthKitDelivery';
import { querySamples, READ_TYPE_BY_KIND, readKind } from './healthKitReaders';

const SUPPORTED_KINDS = Object.keys(READ_TYPE_BY_KIND);
const READ_TYPES = Object.values(READ_TYPE_BY_KIND);
const MINDFUL_TYPE = 'HKCategoryTypeIdentifierMindfulSession';

const REQUEST_STATUS_UNNECESSARY = 2;
const SHARING_AUTHORIZED = 2;
const CATEGORY_VALUE_NOT_APPLICABLE = 0;

const PROBE_DAY_COUNT = 14;
const HEALTH_APP_SOURCES_URL = 'x-apple-health://Sources/';

/**
 * A `HealthSource` over the module `@kingstinct/react-native-healthkit`. Background delivery needs
 * `logger`, and `healthSystem` as `system`.
 *
 * HealthKit reports a denied read as an empty result. Access therefore counts as denied when it was
 * never requested, or when every read type is empty for `PROBE_DAY_COUNT` days.
 */
export function createHealthKitSource(
  healthKit,
  { clock, openUrl, logger, system = FOREGROUND_ONLY_SYSTEM },
) {
  const delivery = createBackgroundDelivery(healthKit, { system, logger, wasAccessRequested });
  let isRequestConfirmed = false;
  let lastStatus = null;

  // Must be true before any query: querying a type that was never requested can crash.
  async function wasAccessRequested() {
    isRequestConfirmed ||=
      healthKit.isHealthDataAvailable() &&
      (await healthKit.getRequestStatusForAuthorization({ toRead: READ_TYPES })) ===
        REQUEST_STATUS_UNNECESSARY;
    return isRequestConfirmed;
  }

  // Resolves at the first sample found, without waiting for the other probes. A failed probe, as on
  // a locked phone, is not evidence of denial.
  function isEveryReadTypeEmpty() {
    const today = getLocalDate(clock.getNowMs());
    const range = {
      startMs: getDayBounds(shiftDate(today, -PROBE_DAY_COUNT)).startMs,
      endMs: getDayBounds(today).endMs,
    };
    return new Promise((resolve) => {
      const probes = SUPPORTED_KINDS.map(async (kind) => {
        if ((await querySamples(healthKit, kind, range, 1)).length > 0) resolve(false);
      });
      Promise.all(probes).then(
        () => resolve(true),
        () => resolve(false),
      );
    });
  }

  async function readStatus() {
    if (await wasAccessRequested()) return (await isEveryReadTypeEmpty()) ? 'denied' : 'granted';
    return healthKit.isHealthDataAvailable() ? 'denied' : 'unavailable';
  }

  async function getAccessStatus() {
    const status = await readStatus();
    lastStatus = status;
    return { status, grantedKinds: status === 'granted' ? SUPPORTED_KINDS : [] };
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

    async readDays(kind, dateRanges, options) {
      if (!(await wasAccessRequested())) return 'denied';
      if (dateRanges.length === 0) return [];
      const days = await readKind(healthKit, kind, dateRanges, options);
      const isEmpty = days.every((day) => day.value === null && day.breakdown.length === 0);
      return isEmpty && lastStatus === 'denied' ? 'denied' : days;
    },

    async readDaily(kind, date) {
      if (!(await wasAccessRequested())) return 'denied';
      const [{ value }] = await readKind(healthKit, kind, [{ date, ...getDayBounds(date) }]);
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

    getBackgroundStatus: () => system.getBackgroundAvailability(),

    async requestBackgroundAccess() {
      if ((await system.getBackgroundAvailability()) === 'refreshDisabled') {
        await system.openAppSettings();
      }
    },

    setBackgroundKinds: (kinds) =>
      delivery.setTypes(kinds.map((kind) => READ_TYPE_BY_KIND[kind]).sort()),

    subscribeBackgroundDelivery: delivery.subscribe,
  };
}

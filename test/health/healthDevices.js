import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createHealthConnectSource } from '../../src/adapters/android/healthConnectSource';
import { createHealthKitSource } from '../../src/adapters/ios/healthKitSource';
import { APP_LABEL_BY_PACKAGE_NAME, RECORD_TYPE_BY_KIND } from './healthConnectRecords';
import { createHealthConnectSimulator } from './healthConnectSimulator';
import { MINDFUL_TYPE, TYPE_BY_KIND } from './healthKitObjects';
import { createHealthKitSimulator } from './healthKitSimulator';
import { createDailySampleWriter, createInterval, parseTime } from './healthSamples';

// Each device pairs an adapter with its simulator and has the controls of the `HealthSource`
// contract. `createSource` returns the adapter of a new process on the same phone. This module
// loads in plain Node.

const EVENING_CLOCK = { getNowMs: () => parseTime('20:00') };

export function createHealthKitDevice({ clock = EVENING_CLOCK, hasHistory = true } = {}) {
  const simulator = createHealthKitSimulator(clock);
  const { library, state, recordSample } = simulator;
  const openedUrls = [];
  const loggedErrors = [];
  const options = {
    clock,
    openUrl: async (url) => void openedUrls.push(url),
    logger: { logError: (_scope, error) => void loggedErrors.push(error) },
    system: {
      isInForeground: () => state.isInForeground,
      getBackgroundAvailability: async () =>
        state.isBackgroundRefreshOn ? 'available' : 'refreshDisabled',
      openAppSettings: async () => void openedUrls.push('app-settings:'),
      storage: createFakeStorage(),
    },
  };
  // Without any recent sample, granted access is indistinguishable from denied access.
  if (hasHistory) {
    recordSample({ kind: 'steps', ...createInterval('09:00', '10:00', '2027-01-02'), quantity: 1 });
  }
  return {
    healthSource: createHealthKitSource(library, options),
    createSource() {
      simulator.restartProcess();
      return createHealthKitSource(library, options);
    },
    library,
    state,
    openedUrls,
    loggedErrors,
    recordSample,
    runDueDeliveries: simulator.runDueDeliveries,
    addSample: createDailySampleWriter(recordSample),
    denyAccess() {
      state.deniedTypes = [...Object.values(TYPE_BY_KIND), MINDFUL_TYPE];
    },
    failReads() {
      state.failsReads = true;
    },
    hangReads: (kind) => state.hangingTypes.push(TYPE_BY_KIND[kind]),
    getMindfulSessions: () => state.mindfulSessions,
  };
}

export function createHealthConnectDevice({ clock = EVENING_CLOCK } = {}) {
  const { library, state, recordSample } = createHealthConnectSimulator(clock);
  const openedUrls = [];
  const options = {
    openUrl: async (url) => void openedUrls.push(url),
    system: {
      isInForeground: () => state.isInForeground,
      getBackgroundAvailability: async () =>
        state.supportsBackgroundReads ? 'available' : 'unsupported',
      getAppLabel: (packageName) => APP_LABEL_BY_PACKAGE_NAME[packageName] ?? null,
    },
  };
  return {
    healthSource: createHealthConnectSource(library, options),
    createSource() {
      state.isInitialized = false;
      return createHealthConnectSource(library, options);
    },
    library,
    state,
    openedUrls,
    recordSample,
    addSample: createDailySampleWriter(recordSample),
    denyAccess() {
      state.grantedPermissions = [];
      state.showsPrompt = false;
    },
    failReads() {
      state.failsReads = true;
    },
    hangReads: (kind) => state.hangingTypes.push(RECORD_TYPE_BY_KIND[kind]),
    getMindfulSessions: () =>
      state.insertedRecords.map(({ startTime, endTime }) => ({
        start: Date.parse(startTime),
        end: Date.parse(endTime),
      })),
  };
}

/** `[name, createDevice]` for `describe.each`. */
export const HEALTH_DEVICES = [
  ['HealthKit', createHealthKitDevice],
  ['Health Connect', createHealthConnectDevice],
];

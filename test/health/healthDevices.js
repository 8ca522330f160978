import { createHealthConnectSource } from '../../src/adapters/android/healthConnectSource';
import { createHealthKitSource } from '../../src/adapters/ios/healthKitSource';
import { createHealthConnectSimulator, RECORD_TYPE_BY_KIND } from './healthConnectSimulator';
import { createHealthKitSimulator, MINDFUL_TYPE, TYPE_BY_KIND } from './healthKitSimulator';
import { createDailySampleWriter, createInterval, parseTime } from './healthSamples';

// Each device pairs an adapter with its simulator and has the controls of the `HealthSource`
// contract. `createSource` returns another adapter over the same simulator.

export function createHealthKitDevice({ hasHistory = true } = {}) {
  const { library, state, recordSample } = createHealthKitSimulator();
  const openUrl = jest.fn();
  const clock = { getNowMs: () => parseTime('20:00') };
  const createSource = () => createHealthKitSource(library, { clock, openUrl });
  // Without any recent sample, granted access is indistinguishable from denied access.
  if (hasHistory) {
    recordSample({ kind: 'steps', ...createInterval('09:00', '10:00', '2027-01-02'), quantity: 1 });
  }
  return {
    healthSource: createSource(),
    createSource,
    state,
    openUrl,
    recordSample,
    addSample: createDailySampleWriter(recordSample),
    denyAccess() {
      state.deniedTypes = [...Object.values(TYPE_BY_KIND), MINDFUL_TYPE];
    },
    failReads() {
      state.failsReads = true;
    },
    stallReads: (kind) => state.stalledTypes.push(TYPE_BY_KIND[kind]),
    getMindfulSessions: () => state.mindfulSessions,
  };
}

export function createHealthConnectDevice() {
  const { library, state, recordSample } = createHealthConnectSimulator();
  const openUrl = jest.fn();
  return {
    healthSource: createHealthConnectSource(library, { openUrl }),
    createSource() {
      // A background task can start in a new process, whose client is not initialized.
      state.isInitialized = false;
      return createHealthConnectSource(library);
    },
    state,
    openUrl,
    recordSample,
    addSample: createDailySampleWriter(recordSample),
    denyAccess() {
      state.grantedPermissions = [];
      state.showsPrompt = false;
    },
    failReads() {
      state.failsReads = true;
    },
    stallReads: (kind) => state.stalledTypes.push(RECORD_TYPE_BY_KIND[kind]),
    getMindfulSessions: () =>
      state.insertedRecords.map(({ startTime, endTime }) => ({
        start: Date.parse(startTime),
        end: Date.parse(endTime),
      })),
  };
}

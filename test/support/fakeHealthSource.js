import { isRecentRange } from '../../src/adapters/healthBreakdown';

const HEALTH_KINDS = ['steps', 'activeCalories', 'workout', 'sleep', 'standHours'];
const DEVICE_RECORDERS = ['watch', 'phone'];

export function createHealthState() {
  return {
    status: 'denied',
    grantsRequests: true,
    supportedKinds: HEALTH_KINDS,
    deniedKinds: [],
    failsReads: false,
    backgroundStatus: 'available',
    backgroundKinds: [],
    samples: [],
    mindfulSessions: [],
  };
}

/** A `HealthSource` over scripted samples. `state` is serializable. */
export function createFakeHealthSource(state) {
  let backgroundTask = null;

  function getGrantedKinds() {
    if (state.status !== 'granted') return [];
    return state.supportedKinds.filter((kind) => !state.deniedKinds.includes(kind));
  }

  async function readDays(kind, dateRanges) {
    if (!getGrantedKinds().includes(kind)) return 'denied';
    if (state.failsReads) throw new Error(`Scripted read failure for ${kind}`);
    return dateRanges.map(({ date }) => {
      const rows = createBreakdown(
        state.samples.filter((sample) => sample.kind === kind && sample.date === date),
      );
      const countedRows = rows.filter((row) => row.exclusion === null);
      return {
        date,
        value: countedRows.length > 0 ? countedRows.reduce((sum, row) => sum + row.value, 0) : null,
        breakdown: isRecentRange({ date }, dateRanges) ? rows : [],
      };
    });
  }

  return {
    getSupportedKinds: () => state.supportedKinds,
    async getAccessStatus() {
      return { status: state.status, grantedKinds: getGrantedKinds() };
    },
    async requestAccess() {
      if (state.status === 'denied' && state.grantsRequests) state.status = 'granted';
      return state.status;
    },
    async openSettings() {},
    readDays,
    async readDaily(kind, date) {
      const days = await readDays(kind, [{ date }]);
      return days === 'denied' ? days : { value: days[0].value, verified: true };
    },
    async writeMindful(start, end) {
      if (state.status !== 'granted') return false;
      state.mindfulSessions.push({ start, end });
      return true;
    },
    getBackgroundStatus: async () => state.backgroundStatus,
    async requestBackgroundAccess() {
      if (state.backgroundStatus !== 'unsupported' && state.grantsRequests) {
        state.backgroundStatus = 'available';
      }
    },
    async setBackgroundKinds(kinds) {
      state.backgroundKinds = kinds;
    },
    subscribeBackgroundDelivery(task) {
      backgroundTask = task;
    },

    // Controls of the fake, outside the interface.

    /**
     * `recorder` is `watch`, `phone` or an app's name. `exclusion` is the breakdown's reason for a
     * sample that does not count, such as `overlap`.
     */
    addSample({ kind, date, value, isManual, recorder = 'watch', endMs = null, exclusion = null }) {
      state.samples.push({
        kind,
        date,
        value,
        recorder: isManual ? null : recorder,
        endMs,
        exclusion: isManual ? 'manual' : exclusion,
      });
    },

    /** Runs the subscribed task, as the system does after a new sample of `kind`. */
    async deliverInBackground(kind) {
      if (state.backgroundKinds.includes(kind)) await backgroundTask?.();
    },
  };
}

function createBreakdown(samples) {
  const rowsByKey = new Map();
  for (const { recorder, exclusion, value, endMs } of samples) {
    const key = `${exclusion}/${recorder}`;
    const row = rowsByKey.get(key);
    rowsByKey.set(key, {
      key,
      ...describeRecorder(recorder),
      value: (row?.value ?? 0) + value,
      lastEndMs: endMs ?? row?.lastEndMs ?? null,
      exclusion,
    });
  }
  const rows = [...rowsByKey.values()];
  return [...rows.filter((row) => !row.exclusion), ...rows.filter((row) => row.exclusion)];
}

function describeRecorder(recorder) {
  if (recorder === null || DEVICE_RECORDERS.includes(recorder)) {
    return { label: null, recorderType: recorder };
  }
  return { label: recorder, recorderType: 'app' };
}

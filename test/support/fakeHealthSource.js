const HEALTH_KINDS = ['steps', 'activeCalories', 'workout', 'sleep', 'standHours'];

export function createHealthState() {
  return {
    status: 'denied',
    grantsRequests: true,
    supportedKinds: HEALTH_KINDS,
    deniedKinds: [],
    failsReads: false,
    samples: [],
    mindfulSessions: [],
  };
}

/** A `HealthSource` over scripted samples. `state` is serializable. */
export function createFakeHealthSource(state) {
  function getGrantedKinds() {
    if (state.status !== 'granted') return [];
    return state.supportedKinds.filter((kind) => !state.deniedKinds.includes(kind));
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
    async readDaily(kind, date) {
      if (!getGrantedKinds().includes(kind)) return 'denied';
      if (state.failsReads) throw new Error(`Scripted read failure for ${kind} on ${date}`);
      const values = state.samples
        .filter((sample) => sample.kind === kind && sample.date === date && !sample.isManual)
        .map((sample) => sample.value);
      const value = values.length > 0 ? values.reduce((sum, addend) => sum + addend) : null;
      return { value, verified: true };
    },
    async writeMindful(start, end) {
      if (state.status !== 'granted') return false;
      state.mindfulSessions.push({ start, end });
      return true;
    },

    // A control of the fake, outside the interface.
    addSample({ kind, date, value, isManual = false }) {
      state.samples.push({ kind, date, value, isManual });
    },
  };
}

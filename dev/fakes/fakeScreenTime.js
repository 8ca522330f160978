import { createSelectionQueries } from '../../src/adapters/appListSelection';
import { createPickerRequests } from '../../src/adapters/pickerRequests';
import { AppError } from '../../src/domain/errors';
import { filterSelectedApps, serializeSelection } from '../../src/domain/selectionToken';
import {
  CLEARED_USAGE_STATE,
  createFakeUsage,
  createUsageState,
  USAGE_CAPABILITIES,
} from './fakeUsage';
import { createFakeUsageHistory } from './fakeUsageHistory';
import { getPackageName, INSTALLED_APPS } from './installedApps';

const CLEARED_STATE = {
  shieldedToken: null,
  schedule: null,
  shieldMessage: null,
  ...CLEARED_USAGE_STATE,
};

export function createScreenTimeState() {
  return {
    ...CLEARED_STATE,
    isGranted: false,
    grantsRequests: true,
    interruptedAt: null,
    installedApps: INSTALLED_APPS,
    ...createUsageState(),
  };
}

export function createToken(...appLabels) {
  return serializeSelection({ packageNames: appLabels.map(getPackageName) });
}

/** A `ScreenTime`. `state` is serializable and stands for the system's state. */
export function createFakeScreenTime(state, clock) {
  const listApps = async () => state.installedApps;

  function assertAccess() {
    if (!state.isGranted) throw new AppError('SCREEN_TIME_DENIED', 'Screen-time access is denied');
  }

  function applyDueSchedule() {
    const { schedule } = state;
    if (!schedule) return;
    if (clock.getNowMs() >= schedule.endAt || clock.getUptimeMs() >= schedule.endUptimeMs) {
      Object.assign(state, { shieldedToken: schedule.token, schedule: null });
    }
  }

  function setAccess(isGranted) {
    state.isGranted = isGranted;
    if (!isGranted) Object.assign(state, { shieldedToken: null, schedule: null });
  }

  return {
    ...createSelectionQueries(listApps),
    ...createPickerRequests(),
    ...createFakeUsage(state, clock),
    ...createFakeUsageHistory(state, clock),
    listApps,
    capabilities: {
      ...USAGE_CAPABILITIES,
      invalidatesTokensOnRevoke: false,
    },

    async getAccessStatus() {
      const { isGranted } = state;
      return { isGranted, steps: [{ id: 'screenTime', isGranted }] };
    },
    async requestAccess() {
      if (state.grantsRequests) setAccess(true);
      return state.isGranted ? 'granted' : 'denied';
    },
    async openSettings() {},

    async shield(token) {
      assertAccess();
      Object.assign(state, { shieldedToken: token, schedule: null });
    },
    async scheduleEnd(endAt, token) {
      assertAccess();
      applyDueSchedule();
      const endUptimeMs = clock.getUptimeMs() + endAt - clock.getNowMs();
      state.schedule = { endAt, endUptimeMs, token };
    },
    async unshield() {
      assertAccess();
      state.shieldedToken = null;
    },
    async consumeInterruption() {
      const { interruptedAt } = state;
      state.interruptedAt = null;
      return interruptedAt;
    },
    async updateShieldText({ message }) {
      state.shieldMessage = message;
    },
    async clearAll() {
      Object.assign(state, CLEARED_STATE);
    },

    // The members below are controls of the fake, outside the interface.
    setAccess,
    isShielded(appLabel) {
      applyDueSchedule();
      const shieldedApps = filterSelectedApps(state.installedApps, state.shieldedToken);
      return shieldedApps.some((app) => app.label === appLabel);
    },
  };
}

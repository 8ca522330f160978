import {
  createSelectionQueries,
  filterSelectedApps,
  serializeSelection,
} from '../../src/adapters/appListSelection';
import { AppError } from '../../src/domain/errors';
import { getPackageName, INSTALLED_APPS } from './installedApps';

const CLEARED_STATE = {
  shieldedToken: null,
  schedule: null,
  shieldMessage: null,
  trackedSelections: [],
};

export function createScreenTimeState() {
  return {
    ...CLEARED_STATE,
    isGranted: false,
    grantsRequests: true,
    interruptedAt: null,
    installedApps: INSTALLED_APPS,
    minutesByDate: {},
  };
}

export function createToken(...appLabels) {
  return serializeSelection({ packageNames: appLabels.map(getPackageName) });
}

/** A `ScreenTime` without the picker. `state` is serializable and stands for the system's state. */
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
    capabilities: {
      usageStepMinutes: 1,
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

    async trackUsage(selections) {
      state.trackedSelections = selections;
    },
    async usage(token, date) {
      const minutesByPackageName = state.minutesByDate[date];
      if (!state.isGranted || !minutesByPackageName) return null;
      return filterSelectedApps(state.installedApps, token).reduce(
        (totalMinutes, app) => totalMinutes + (minutesByPackageName[app.packageName] ?? 0),
        0,
      );
    },

    // The members below are controls of the fake, outside the interface.
    listApps,
    setAccess,
    isShielded(appLabel) {
      applyDueSchedule();
      const shieldedApps = filterSelectedApps(state.installedApps, state.shieldedToken);
      return shieldedApps.some((app) => app.label === appLabel);
    },
    addUsage(appLabel, date, minutes) {
      const packageName = getPackageName(appLabel);
      state.minutesByDate[date] ??= {};
      const minutesByPackageName = state.minutesByDate[date];
      minutesByPackageName[packageName] = (minutesByPackageName[packageName] ?? 0) + minutes;
    },
  };
}

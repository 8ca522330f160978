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

const NO_REPLY = new Promise(() => {});

const CLEARED_STATE = {
  shieldedToken: null,
  schedule: null,
  lastEndedAt: null,
  lastLiftedEndAt: null,
  shieldMessage: null,
  unlockNotices: null,
  coverFailure: null,
  voidedTokens: [],
  ...CLEARED_USAGE_STATE,
};

export function createScreenTimeState() {
  return {
    ...CLEARED_STATE,
    isGranted: false,
    grantsRequests: true,
    // The code with which `requestAccess` rejects, or `null`.
    accessErrorCode: null,
    failsShield: false,
    // `shield`, `scheduleEnd` or `unshield`, which then never replies, or `null`.
    hungMethodName: null,
    isBatteryOptimized: null,
    openedSettingsPage: null,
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
  const picker = createPickerRequests();

  function assertAccess() {
    if (!state.isGranted) throw new AppError('SCREEN_TIME_DENIED', 'Screen-time access is denied');
  }

  function applyDueSchedule() {
    const { schedule } = state;
    if (!schedule) return;
    const isDueByUptime =
      schedule.bootId === clock.getBootId() && clock.getUptimeMs() >= schedule.endUptimeMs;
    if (clock.getNowMs() < schedule.endAt && !isDueByUptime) return;
    const { token, endAt } = schedule;
    Object.assign(state, { shieldedToken: token, schedule: null, lastEndedAt: endAt });
  }

  function setAccess(isGranted) {
    state.isGranted = isGranted;
    if (!isGranted) Object.assign(state, { shieldedToken: null, schedule: null });
  }

  return {
    ...createSelectionQueries(listApps),
    ...picker,
    ...createFakeUsage(state, clock),
    ...createFakeUsageHistory(state, clock),
    listApps,
    capabilities: {
      ...USAGE_CAPABILITIES,
      invalidatesTokensOnRevoke: false,
      postsUnlockNotices: false,
    },

    async getAccessStatus() {
      const { isGranted } = state;
      return { isGranted, steps: [{ id: 'screenTime', isGranted }] };
    },
    async requestAccess() {
      if (state.accessErrorCode) throw new AppError(state.accessErrorCode, 'Authorization failed');
      if (state.grantsRequests) setAccess(true);
      return state.isGranted ? 'granted' : 'denied';
    },
    async openSettings(page = 'access') {
      state.openedSettingsPage = page;
    },

    async pickApps(request) {
      const token = await picker.pickApps(request);
      // iOS issues new tokens for the same apps. The fake's are equal to the voided ones.
      state.voidedTokens = state.voidedTokens.filter((voidedToken) => voidedToken !== token);
      return token;
    },
    isSelectionValid: async (token) => !state.voidedTokens.includes(token),

    async shield(token) {
      if (state.hungMethodName === 'shield') await NO_REPLY;
      assertAccess();
      if (state.failsShield) throw new Error('state.failsShield is set');
      applyDueSchedule();
      Object.assign(state, { shieldedToken: token, schedule: null });
    },
    async scheduleEnd(endAt, token) {
      if (state.hungMethodName === 'scheduleEnd') await NO_REPLY;
      assertAccess();
      applyDueSchedule();
      const endUptimeMs = clock.getUptimeMs() + endAt - clock.getNowMs();
      state.schedule = { endAt, endUptimeMs, bootId: clock.getBootId(), token };
    },
    async unshield() {
      if (state.hungMethodName === 'unshield') await NO_REPLY;
      assertAccess();
      state.shieldedToken = null;
      state.lastLiftedEndAt = state.schedule?.endAt ?? null;
    },
    async getEnforcementStatus() {
      applyDueSchedule();
      const { shieldedToken, schedule } = state;
      return {
        isRunning: shieldedToken !== null || schedule !== null,
        isShieldUp: shieldedToken !== null,
        scheduledEndAt: schedule?.endAt ?? null,
        lastEndedAt: state.lastEndedAt,
        lastLiftedEndAt: state.lastLiftedEndAt,
        coverFailure: state.coverFailure,
        isBatteryOptimized: state.isBatteryOptimized,
      };
    },
    async consumeInterruption() {
      const { interruptedAt } = state;
      state.interruptedAt = null;
      return interruptedAt;
    },
    async updateShieldText({ message }) {
      state.shieldMessage = message;
    },
    async setUnlockNotices(notices) {
      state.unlockNotices = notices;
    },
    async clearAll() {
      Object.assign(state, CLEARED_STATE);
    },

    // The members below are controls of the fake, outside the interface.
    setAccess,
    /** Does what iOS does when access is turned off and on: every token in use becomes void. */
    voidSelections() {
      const trackedTokens = state.trackedSelections.map(({ token }) => token);
      const tokens = [state.shieldedToken, state.schedule?.token, ...trackedTokens];
      state.voidedTokens = [...state.voidedTokens, ...tokens.filter(Boolean)];
      Object.assign(state, { shieldedToken: null, schedule: null });
    },
    uninstallApp(appLabel) {
      state.installedApps = state.installedApps.filter((app) => app.label !== appLabel);
    },
    isShielded(appLabel) {
      applyDueSchedule();
      const shieldedApps = filterSelectedApps(state.installedApps, state.shieldedToken);
      return shieldedApps.some((app) => app.label === appLabel);
    },
  };
}

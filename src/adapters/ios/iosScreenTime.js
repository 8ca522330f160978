import pLimit from 'p-limit';
import { AppState, Linking } from 'react-native';

import { createPickerRequests } from '../pickerRequests';
import { createAuthorization } from './authorization';
import { createInterruptionLog } from './interruptionLog';
import { createMonitors } from './monitors';
import { createRelockMonitors } from './relockMonitors';
import {
  createEmptyToken,
  findSelectionError,
  getSelectionSummary,
  hasOverlap,
  isSameSelection,
  subtractSelection,
} from './selection';
import { createSelectionValidity } from './selectionValidity';
import { applyShield, assertLockable, removeShield } from './shield';
import { updateOwnShieldAppearance, updateShieldAppearance } from './shieldAppearance';
import { createTrialShield } from './trialShield';
import { USAGE_STEP_MINUTES } from './usageCounter';
import { createUsageMonitors } from './usageMonitors';

/**
 * The iOS `screenTime` adapter. `deviceActivity` is the react-native-device-activity module, and
 * `nativeModule` is modules/fairtime-ios.
 */
export function createIosScreenTime({ deviceActivity, nativeModule, clock }) {
  const monitors = createMonitors(deviceActivity);
  const relockMonitors = createRelockMonitors({ deviceActivity, monitors, clock });
  const isEnforcing = () => deviceActivity.isShieldActive() || relockMonitors.isRelockScheduled();
  const authorization = createAuthorization({ deviceActivity, nativeModule, isEnforcing });
  const interruptionLog = createInterruptionLog({ deviceActivity, clock, isEnforcing });
  const { hasEnforcedBefore } = interruptionLog;
  const validity = createSelectionValidity({ deviceActivity, hasEnforcedBefore });
  const { isSelectionValid } = validity;
  const usageMonitors = createUsageMonitors({ deviceActivity, monitors, clock, isSelectionValid });
  const { pickApps, pickerRequests } = createPickerRequests();
  // A registration spans several native calls, which another operation must not interleave. It is
  // the only asynchronous native call in the queue, and has a timeout.
  const enqueueOperation = pLimit(1);

  /**
   * A background launch can follow a reboot closely, before the system's state can be read. Voiding
   * a selection is permanent, so there a suspected revocation rejects and waits for the next open.
   */
  function assertStateReliable(hasAccess) {
    if (AppState.currentState === 'background' && validity.isRevocationSuspected(hasAccess)) {
      throw new Error(
        `Screen Time state is inconclusive in the background: hasAccess=${hasAccess}`,
      );
    }
  }

  /** Runs `operation(hasAccess)` in the queue, after checking for a revocation. */
  function runOperation(operation) {
    return enqueueOperation(async () => {
      const hasAccess = await authorization.hasAccess();
      assertStateReliable(hasAccess);
      validity.detectRevocation();
      return operation(hasAccess);
    });
  }

  async function changeSystem(applyChange) {
    try {
      await applyChange();
    } finally {
      validity.recordActivity();
    }
  }

  function changeEnforcement(applyChange) {
    return runOperation(async () => {
      await authorization.assertAccess();
      interruptionLog.recordEnforcementState();
      await changeSystem(applyChange);
      interruptionLog.recordEnforcementState();
    });
  }

  return {
    capabilities: {
      usageStepMinutes: USAGE_STEP_MINUTES,
      invalidatesTokensOnRevoke: true,
      postsUnlockNotices: false,
      reportsAppUsage: false,
    },

    async getAccessStatus() {
      const access = await authorization.getAccessStatus();
      assertStateReliable(access.isGranted);
      return access;
    },
    requestAccess: authorization.requestAccess,
    openSettings: () => Linking.openSettings(),

    pickerRequests,
    trialShield: createTrialShield({ deviceActivity, nativeModule }),
    async pickApps({ token, purpose }) {
      // The system's list would keep voided items in the new selection without showing them.
      const draftToken = await runOperation(() =>
        token && isSelectionValid(token) ? token : null,
      );
      const pickedToken = await pickApps({ token: draftToken, purpose });
      if (pickedToken === null) return null;
      // A new string would restart the count of an unchanged source.
      if (draftToken && isSameSelection(deviceActivity, draftToken, pickedToken)) return draftToken;
      validity.recordValidToken(pickedToken);
      return pickedToken;
    },
    inspectSelection(token, purpose) {
      const summary = getSelectionSummary(deviceActivity, token);
      return { summary, error: findSelectionError(summary, purpose) };
    },
    createEmptyToken: () => createEmptyToken(deviceActivity),
    getSelectionSummary: async (token) => getSelectionSummary(deviceActivity, token),
    isSelectionValid: (token) => runOperation(() => isSelectionValid(token)),
    hasOverlap: async (firstToken, secondToken) =>
      hasOverlap(deviceActivity, firstToken, secondToken),
    async subtractSelection(firstToken, secondToken) {
      const token = subtractSelection(deviceActivity, firstToken, secondToken);
      if (isSelectionValid(firstToken)) validity.recordValidToken(token);
      return token;
    },

    shield: (token) =>
      changeEnforcement(() => {
        assertLockable(deviceActivity, token);
        updateOwnShieldAppearance(deviceActivity);
        validity.recordInactivity();
        applyShield(deviceActivity, token);
        relockMonitors.cancelRelock();
        usageMonitors.recordRelock();
      }),
    scheduleEnd: (endAt, token) =>
      changeEnforcement(async () => {
        assertLockable(deviceActivity, token);
        updateOwnShieldAppearance(deviceActivity);
        await relockMonitors.scheduleRelock(endAt, token);
        usageMonitors.recordUnlock(endAt, token);
      }),
    unshield: () =>
      changeEnforcement(() => {
        removeShield(deviceActivity);
        relockMonitors.saveLastLiftedEndAt();
      }),
    getEnforcementStatus: () =>
      runOperation(() => ({
        isRunning: isEnforcing(),
        isShieldUp: deviceActivity.isShieldActive(),
        ...relockMonitors.getRelockStatus(),
        coverFailure: null,
        isBatteryOptimized: null,
      })),
    consumeInterruption: () => runOperation(interruptionLog.consumeInterruption),
    updateShieldText: (text) =>
      enqueueOperation(() => updateShieldAppearance(deviceActivity, text)),

    trackUsage: (selections) =>
      runOperation(async (hasAccess) => {
        if (hasAccess) await changeSystem(() => usageMonitors.trackUsage(selections));
      }),
    usage: (token, date) =>
      runOperation((hasAccess) => (hasAccess ? usageMonitors.readUsage(token, date) : null)),
    listStoredReadings: () => enqueueOperation(usageMonitors.listStoredReadings),
    removeStoredReadings: (throughDate) =>
      enqueueOperation(() => usageMonitors.removeStoredReadings(throughDate)),

    // The monitor extension takes the readings, so app time needs no background run on iOS.
    subscribeBackgroundRefresh() {},
    async setBackgroundRefresh() {},
    getBackgroundStatus: async () => 'available',

    clearAll: () =>
      enqueueOperation(() => {
        // The storage holds the block actions, which stopping a monitor would otherwise run.
        deviceActivity.userDefaultsClear();
        deviceActivity.stopMonitoring();
        deviceActivity.clearAllManagedSettingsStoreSettings();
      }),
  };
}

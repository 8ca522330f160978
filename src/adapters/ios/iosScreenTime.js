import pLimit from 'p-limit';
import { Linking } from 'react-native';

import { createPickerRequests } from '../pickerRequests';
import { createAuthorization } from './authorization';
import { createInterruptionLog } from './interruptionLog';
import { createRelockMonitors } from './relockMonitors';
import { createEmptyToken, findSelectionError, getSelectionSummary, hasOverlap } from './selection';
import { applyShield, assertLockable, removeShield } from './shield';
import { updateShieldAppearance } from './shieldAppearance';
import { createUsageMonitors } from './usageMonitors';
import { USAGE_STEP_MINUTES } from './usageCounter';

/**
 * The iOS `screenTime` adapter. `deviceActivity` is the react-native-device-activity module.
 */
export function createIosScreenTime({ deviceActivity, clock }) {
  const relockMonitors = createRelockMonitors(deviceActivity, clock);
  const usageMonitors = createUsageMonitors(deviceActivity, clock);
  const isEnforcing = () => deviceActivity.isShieldActive() || relockMonitors.isRelockScheduled();
  const authorization = createAuthorization({ deviceActivity, isEnforcing });
  const interruptionLog = createInterruptionLog({ deviceActivity, clock, isEnforcing });
  // A registration spans several native calls, which another operation must not interleave.
  const enqueueOperation = pLimit(1);

  function changeEnforcement(applyChange) {
    return enqueueOperation(async () => {
      await authorization.assertAccess();
      interruptionLog.recordEnforcementState();
      await applyChange();
      interruptionLog.recordEnforcementState();
    });
  }

  return {
    capabilities: {
      usageStepMinutes: USAGE_STEP_MINUTES,
      invalidatesTokensOnRevoke: true,
    },

    getAccessStatus: authorization.getAccessStatus,
    requestAccess: authorization.requestAccess,
    openSettings: () => Linking.openSettings(),

    ...createPickerRequests(),
    inspectSelection(token, purpose) {
      const summary = getSelectionSummary(deviceActivity, token);
      return { summary, error: findSelectionError(summary, purpose) };
    },
    createEmptyToken: () => createEmptyToken(deviceActivity),
    getSelectionSummary: async (token) => getSelectionSummary(deviceActivity, token),
    hasOverlap: async (firstToken, secondToken) =>
      hasOverlap(deviceActivity, firstToken, secondToken),

    shield: (token) =>
      changeEnforcement(() => {
        assertLockable(deviceActivity, token);
        applyShield(deviceActivity, token);
        relockMonitors.cancelRelock();
      }),
    scheduleEnd: (endAt, token) =>
      changeEnforcement(() => {
        assertLockable(deviceActivity, token);
        return relockMonitors.scheduleRelock(endAt, token);
      }),
    unshield: () => changeEnforcement(() => removeShield(deviceActivity)),
    consumeInterruption: () => enqueueOperation(interruptionLog.consumeInterruption),
    updateShieldText: (text) =>
      enqueueOperation(() => updateShieldAppearance(deviceActivity, text)),

    trackUsage: (selections) =>
      enqueueOperation(async () => {
        if (await authorization.hasAccess()) await usageMonitors.trackUsage(selections);
      }),
    usage: (token, date) =>
      enqueueOperation(async () =>
        (await authorization.hasAccess()) ? usageMonitors.readUsage(token, date) : null,
      ),

    clearAll: () =>
      enqueueOperation(() => {
        // The storage holds the block actions, which stopping a monitor would otherwise run.
        deviceActivity.userDefaultsClear();
        deviceActivity.stopMonitoring();
        deviceActivity.clearAllManagedSettingsStoreSettings();
      }),
  };
}

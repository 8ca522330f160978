import { filterSelectedApps } from '../../src/domain/selectionToken';
import { getPackageName } from './installedApps';

export const USAGE_CAPABILITIES = { usageStepMinutes: 1 };

/** The fields that `clearAll` resets. */
export const CLEARED_USAGE_STATE = { trackedSelections: [] };

export function createUsageState() {
  return { minutesByDate: {} };
}

/** The app-time members of the fake `ScreenTime`. */
export function createFakeUsage(state) {
  return {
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

    // A control of the fake, outside the interface.
    addUsage(appLabel, date, minutes) {
      const packageName = getPackageName(appLabel);
      state.minutesByDate[date] ??= {};
      const minutesByPackageName = state.minutesByDate[date];
      minutesByPackageName[packageName] = (minutesByPackageName[packageName] ?? 0) + minutes;
    },
  };
}

import { getDayBounds, MINUTE_MS } from '../../src/domain/dates';
import { clipIntervals } from '../../src/domain/intervals';
import { clamp } from '../../src/domain/rounding';
import { filterSelectedApps } from '../../src/domain/selectionToken';
import { getPackageName } from './installedApps';

export const USAGE_CAPABILITIES = { usageStepMinutes: 1, reportsAppUsage: true };

/** The fields that `clearAll` resets. */
export const CLEARED_USAGE_STATE = {
  trackedSelections: [],
  storedReadings: [],
  isBackgroundRefreshEnabled: false,
};

export function createUsageState() {
  return { minutesByDate: {}, usageTimesByDate: {}, backgroundStatus: 'available' };
}

/** The app-time members of the fake `ScreenTime`. */
export function createFakeUsage(state, clock) {
  /** Lays out each date's minutes, one app after another, up to the time of its last `addUsage`. */
  function listIntervals() {
    return Object.entries(state.minutesByDate).flatMap(([date, minutesByPackageName]) => {
      const { dayBounds, lastAddedAt } = state.usageTimesByDate[date];
      const totalMs = sumValues(Object.values(minutesByPackageName)) * MINUTE_MS;
      let endMs = clamp(lastAddedAt, dayBounds.startMs + totalMs, dayBounds.endMs) - totalMs;
      return Object.entries(minutesByPackageName).map(([packageName, minutes]) => {
        const startMs = endMs;
        endMs += minutes * MINUTE_MS;
        return { packageName, startMs, endMs };
      });
    });
  }

  function findFirstEventMs() {
    const startTimes = Object.values(state.usageTimesByDate).map((day) => day.dayBounds.startMs);
    return startTimes.length > 0 ? Math.min(...startTimes) : null;
  }

  return {
    async trackUsage(selections) {
      state.trackedSelections = selections;
    },
    async usage(token, date) {
      const minutesByPackageName = state.minutesByDate[date];
      if (!state.isGranted || !minutesByPackageName) return null;
      const apps = filterSelectedApps(state.installedApps, token);
      return sumValues(apps.map((app) => minutesByPackageName[app.packageName] ?? 0));
    },
    async listAppUsage(token, range) {
      if (!state.isGranted) return null;
      const intervals = listIntervals();
      const apps = filterSelectedApps(state.installedApps, token).map(({ packageName, label }) => ({
        packageName,
        label,
        intervals: clipIntervals(
          intervals.filter((interval) => interval.packageName === packageName),
          range,
        ),
      }));
      return { firstEventMs: findFirstEventMs(), apps };
    },
    listStoredReadings: async () => state.storedReadings,
    async removeStoredReadings(throughDate) {
      state.storedReadings = state.storedReadings.filter(({ date }) => date > throughDate);
    },
    subscribeBackgroundRefresh() {},
    async setBackgroundRefresh(isEnabled) {
      state.isBackgroundRefreshEnabled = isEnabled;
    },
    getBackgroundStatus: async () => state.backgroundStatus,

    // A control of the fake, outside the interface.
    addUsage(appLabel, date, minutes) {
      const packageName = getPackageName(appLabel);
      state.minutesByDate[date] ??= {};
      const minutesByPackageName = state.minutesByDate[date];
      minutesByPackageName[packageName] = (minutesByPackageName[packageName] ?? 0) + minutes;
      state.usageTimesByDate[date] = {
        dayBounds: getDayBounds(date),
        lastAddedAt: clock.getNowMs(),
      };
    },
  };
}

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

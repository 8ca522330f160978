import { MINUTE_MS } from '../../domain/dates';
import { clipIntervals, mergeIntervals, sumDurationsMs } from '../../domain/intervals';

/** The values of `android.app.usage.UsageEvents.Event`. */
export const EVENT_TYPES = {
  resumed: 1,
  paused: 2,
  screenOff: 16,
  keyguardShown: 17,
  stopped: 23,
  shutdown: 26,
  startup: 27,
};

const DEVICE_EVENT_TYPES = new Set([
  EVENT_TYPES.screenOff,
  EVENT_TYPES.keyguardShown,
  EVENT_TYPES.shutdown,
  EVENT_TYPES.startup,
]);

// Limits the time counted for an app left on screen, or for an interval whose end was not logged.
const MAX_INTERVAL_MS = 180 * MINUTE_MS;

/**
 * Returns the whole minutes between `startMs` and `endMs` with any of `packageNames` on screen.
 * `events` are `{ type, timestampMs, packageName, className }` in any order, and must begin before
 * `startMs` to include an app that was already open.
 */
export function calculateUsageMinutes({ events, packageNames, startMs, endMs }) {
  const selectedPackages = new Set(packageNames);
  const relevantEvents = events
    .filter(
      ({ type, timestampMs, packageName }) =>
        timestampMs <= endMs && (DEVICE_EVENT_TYPES.has(type) || selectedPackages.has(packageName)),
    )
    .sort((first, second) => first.timestampMs - second.timestampMs);

  const intervals = mergeIntervals(buildIntervals(relevantEvents, endMs));
  return Math.floor(sumDurationsMs(clipIntervals(intervals, { startMs, endMs })) / MINUTE_MS);
}

function buildIntervals(sortedEvents, endMs) {
  const intervals = [];
  const resumedAtMsByKey = new Map();
  const pendingStopCountByKey = new Map();

  function closeInterval(key, closedAtMs) {
    if (!resumedAtMsByKey.has(key)) return;
    const startMs = resumedAtMsByKey.get(key);
    intervals.push({ startMs, endMs: Math.min(closedAtMs, startMs + MAX_INTERVAL_MS) });
    resumedAtMsByKey.delete(key);
  }

  function closeAllIntervals(closedAtMs) {
    for (const key of [...resumedAtMsByKey.keys()]) closeInterval(key, closedAtMs);
  }

  // The stop of a paused activity can be logged after another instance of its class has resumed.
  function applyStop(key, stoppedAtMs) {
    const pendingStopCount = pendingStopCountByKey.get(key) ?? 0;
    if (resumedAtMsByKey.has(key) && pendingStopCount > 0) {
      pendingStopCountByKey.set(key, pendingStopCount - 1);
    } else {
      closeInterval(key, stoppedAtMs);
      pendingStopCountByKey.delete(key);
    }
  }

  for (const { type, timestampMs, packageName, className } of sortedEvents) {
    const key = `${packageName}/${className}`;
    switch (type) {
      case EVENT_TYPES.resumed:
        resumedAtMsByKey.set(key, timestampMs);
        break;
      case EVENT_TYPES.paused:
        closeInterval(key, timestampMs);
        pendingStopCountByKey.set(key, (pendingStopCountByKey.get(key) ?? 0) + 1);
        break;
      case EVENT_TYPES.stopped:
        applyStop(key, timestampMs);
        break;
      case EVENT_TYPES.screenOff:
      case EVENT_TYPES.keyguardShown:
      case EVENT_TYPES.shutdown:
        closeAllIntervals(timestampMs);
        break;
      case EVENT_TYPES.startup:
        // The device lost power at an unknown time, so the open intervals have no end.
        resumedAtMsByKey.clear();
        pendingStopCountByKey.clear();
        break;
    }
  }
  closeAllIntervals(endMs);
  return intervals;
}

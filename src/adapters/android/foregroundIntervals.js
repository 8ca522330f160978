import { MINUTE_MS, SECOND_MS } from '../../domain/dates';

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

// Limits the time counted for an app left on screen, or for an interval whose end was not logged.
const MAX_INTERVAL_MS = 180 * MINUTE_MS;

// A pause this close before a resume of the same activity may have been logged out of order.
const REORDERING_WINDOW_MS = SECOND_MS;

const getActivityKey = ({ packageName, className }) => `${packageName}/${className}`;

/**
 * Returns `[{ packageName, startMs, endMs }]`, the times up to `endMs` at which an activity was
 * resumed. Intervals can overlap. `events` are `{ type, timestampMs, packageName, className }` in
 * any order, and must include every app's, since one app's resume can end another's interval.
 */
export function listForegroundIntervals(events, endMs) {
  const sortedEvents = events
    .filter(({ timestampMs }) => timestampMs <= endMs)
    .sort((first, second) => first.timestampMs - second.timestampMs);
  const stopsBeforePause = findStopsBeforePause(sortedEvents);
  const builder = createIntervalBuilder();

  for (const event of sortedEvents) {
    switch (event.type) {
      case EVENT_TYPES.resumed:
        builder.applyResume(event);
        break;
      case EVENT_TYPES.paused:
        builder.applyPause(event);
        break;
      case EVENT_TYPES.stopped:
        builder.applyStop(event, stopsBeforePause.has(event));
        break;
      case EVENT_TYPES.screenOff:
      case EVENT_TYPES.keyguardShown:
      case EVENT_TYPES.shutdown:
        builder.closeAllIntervals(event.timestampMs);
        break;
      case EVENT_TYPES.startup:
        // The device lost power at an unknown time, so the open intervals have no end.
        builder.discardOpenIntervals();
        break;
    }
  }
  builder.closeAllIntervals(endMs);
  return builder.intervals;
}

/** Returns the stop events after which their activity is paused, which proves it was still resumed. */
function findStopsBeforePause(sortedEvents) {
  const stops = new Set();
  const nextResumeMsByKey = new Map();
  const keysBeforePause = new Set();

  for (const event of [...sortedEvents].reverse()) {
    const key = getActivityKey(event);
    if (event.type === EVENT_TYPES.resumed) {
      nextResumeMsByKey.set(key, event.timestampMs);
      keysBeforePause.delete(key);
    } else if (event.type === EVENT_TYPES.paused) {
      const gapMs = (nextResumeMsByKey.get(key) ?? Infinity) - event.timestampMs;
      if (gapMs > REORDERING_WINDOW_MS) keysBeforePause.add(key);
    } else if (event.type === EVENT_TYPES.stopped && keysBeforePause.has(key)) {
      stops.add(event);
    }
  }
  return stops;
}

function createIntervalBuilder() {
  const intervals = [];
  const openIntervalsByKey = new Map();
  const pendingStopCountByKey = new Map();

  function closeInterval(key, closedAtMs) {
    if (!openIntervalsByKey.has(key)) return;
    const { packageName, startMs } = openIntervalsByKey.get(key);
    const endMs = Math.min(closedAtMs, startMs + MAX_INTERVAL_MS);
    intervals.push({ packageName, startMs, endMs });
    openIntervalsByKey.delete(key);
  }

  // A pause that is logged before its own resume makes a real stop look late. An unconfirmed late
  // stop and another app's resume, in either order, therefore end the interval.
  function closeIfReplaced(key, timestampMs) {
    const { hasUnconfirmedStop, hasOtherAppResumed } = openIntervalsByKey.get(key);
    if (hasUnconfirmedStop && hasOtherAppResumed) closeInterval(key, timestampMs);
  }

  return {
    intervals,

    applyResume(event) {
      const { packageName, timestampMs } = event;
      for (const [key, interval] of openIntervalsByKey) {
        if (interval.packageName !== packageName) interval.hasOtherAppResumed = true;
        closeIfReplaced(key, timestampMs);
      }
      openIntervalsByKey.set(getActivityKey(event), {
        packageName,
        startMs: timestampMs,
        hasUnconfirmedStop: false,
        hasOtherAppResumed: false,
      });
    },

    applyPause(event) {
      const key = getActivityKey(event);
      closeInterval(key, event.timestampMs);
      pendingStopCountByKey.set(key, (pendingStopCountByKey.get(key) ?? 0) + 1);
    },

    // The stop of a paused activity can be logged after another instance of its class has resumed.
    applyStop(event, isBeforePause) {
      const key = getActivityKey(event);
      const pendingStopCount = pendingStopCountByKey.get(key) ?? 0;
      if (openIntervalsByKey.has(key) && pendingStopCount > 0) {
        pendingStopCountByKey.set(key, pendingStopCount - 1);
        openIntervalsByKey.get(key).hasUnconfirmedStop = !isBeforePause;
        closeIfReplaced(key, event.timestampMs);
      } else {
        closeInterval(key, event.timestampMs);
        pendingStopCountByKey.delete(key);
      }
    },

    closeAllIntervals(closedAtMs) {
      for (const key of [...openIntervalsByKey.keys()]) closeInterval(key, closedAtMs);
    },

    discardOpenIntervals() {
      openIntervalsByKey.clear();
      pendingStopCountByKey.clear();
    },
  };
}

import { MINUTE_MS, SECOND_MS } from '../../../src/domain/dates';
import { decodeSelection, isSelectionEmpty } from './simulatedSelections';

const MAX_ACTIVITY_COUNT = 20;
const MIN_INTERVAL_MS = 15 * MINUTE_MS;

/**
 * Simulates DeviceActivityCenter. `sendCallback(activityName, callbackName, eventName)` stands for
 * the system calling the monitor extension.
 */
export function createSimulatedActivityCenter({ clock, sendCallback }) {
  const activities = new Map();

  function startMonitoring(name, schedule, events) {
    const otherNames = [...activities.keys()].filter((otherName) => otherName !== name);
    assertValidNames([...otherNames, name]);
    assertValidNames(events.map((event) => event.eventName));
    if (otherNames.length >= MAX_ACTIVITY_COUNT) throw new Error('excessiveActivities');
    const interval = findInterval(schedule, clock.getNowMs());
    if (!interval) throw new Error('invalidDateComponents');
    if (interval.endMs - interval.startMs < MIN_INTERVAL_MS) throw new Error('intervalTooShort');

    stopMonitoring([name]);
    const activity = { name, schedule, events, interval, isRunning: false };
    activities.set(name, activity);
    updateInterval(activity);
  }

  function stopMonitoring(names) {
    for (const name of names?.length ? names : [...activities.keys()]) {
      const wasRunning = activities.get(name)?.isRunning;
      activities.delete(name);
      if (wasRunning) sendCallback(name, 'intervalDidEnd');
    }
  }

  function updateInterval(activity) {
    const nowMs = clock.getNowMs();
    if (activity.isRunning) {
      const { warningTime } = activity.schedule;
      if (warningTime && nowMs === activity.interval.endMs - getDurationMs(warningTime)) {
        sendCallback(activity.name, 'intervalWillEndWarning');
      }
      if (nowMs < activity.interval.endMs) return;
      Object.assign(activity, {
        isRunning: false,
        interval: activity.schedule.repeats ? findInterval(activity.schedule, nowMs) : null,
      });
      sendCallback(activity.name, 'intervalDidEnd');
    }
    if (activity.interval && nowMs >= activity.interval.startMs) {
      Object.assign(activity, { isRunning: true, usedMsByEvent: new Map(), firedNames: new Set() });
      sendCallback(activity.name, 'intervalDidStart');
    }
  }

  function addUsageSecond(activity, appLabel) {
    for (const event of activity.events) {
      const selection = decodeSelection(event.token);
      if (!isSelectionEmpty(selection) && !selection.apps.includes(appLabel)) continue;
      const usedMs = (activity.usedMsByEvent.get(event) ?? 0) + SECOND_MS;
      activity.usedMsByEvent.set(event, usedMs);
      if (usedMs >= getDurationMs(event.threshold)) fireEventOnce(activity, event);
    }
  }

  function fireEventOnce(activity, { eventName }) {
    if (activity.firedNames.has(eventName)) return;
    activity.firedNames.add(eventName);
    sendCallback(activity.name, 'eventDidReachThreshold', eventName);
  }

  return {
    startMonitoring,
    stopMonitoring,
    listNames: () => [...activities.keys()],
    removeAll: () => activities.clear(),

    /** Passes one second with `appLabel` in the foreground, or `null` for no app. */
    advanceSecond(appLabel) {
      clock.advance(SECOND_MS);
      for (const activity of activities.values()) {
        if (appLabel && activity.isRunning) addUsageSecond(activity, appLabel);
        updateInterval(activity);
      }
    },

    /** Simulates the iOS fault that sends every remaining threshold at once. */
    fireAllThresholds() {
      for (const activity of activities.values()) {
        if (activity.isRunning) activity.events.forEach((event) => fireEventOnce(activity, event));
      }
    },
  };
}

function assertValidNames(names) {
  names.forEach((name, index) => {
    if (name.includes('_')) throw new Error(`Name ${name} contains an underscore`);
    if (names.some((otherName, otherIndex) => otherIndex !== index && otherName.startsWith(name))) {
      throw new Error(`Name ${name} is a duplicate or a prefix of another name`);
    }
  });
}

/** Returns the first interval of `schedule` that ends after `nowMs`, or `undefined`. */
function findInterval({ intervalStart, intervalEnd }, nowMs) {
  const spansMidnight = getDurationMs(intervalEnd) <= getDurationMs(intervalStart);
  return [-1, 0, 1]
    .map((dayOffset) => ({
      startMs: resolveComponents(intervalStart, nowMs, dayOffset),
      endMs: resolveComponents(intervalEnd, nowMs, dayOffset + (spansMidnight ? 1 : 0)),
    }))
    .find((interval) => interval.endMs > nowMs);
}

// `Date` resolves a repeated local time to its first occurrence, as Foundation does by default.
function resolveComponents({ year, month, day, hour, minute, second }, nowMs, dayOffset) {
  if (year !== undefined) return new Date(year, month - 1, day, hour, minute, second).getTime();
  const now = new Date(nowMs);
  const dayOfMonth = now.getDate() + dayOffset;
  return new Date(now.getFullYear(), now.getMonth(), dayOfMonth, hour, minute, second).getTime();
}

function getDurationMs({ hour = 0, minute = 0, second = 0 }) {
  return ((hour * 60 + minute) * 60 + second) * SECOND_MS;
}

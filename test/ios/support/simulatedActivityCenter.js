import { MINUTE_MS } from '../../../src/domain/dates';
import { findInterval, getDurationMs } from './simulatedSchedules';
import { decodeSelection, isSelectionEmpty } from './simulatedSelections';

const MAX_ACTIVITY_COUNT = 20;
const MIN_INTERVAL_MS = 15 * MINUTE_MS;

/**
 * Simulates DeviceActivityCenter. `sendCallback(activityName, callbackName, eventName)` stands for
 * the system calling the monitor extension, which it does only while the phone is in use.
 */
export function createSimulatedActivityCenter({ clock, system, sendCallback }) {
  const activities = new Map();

  function startMonitoring(name, schedule, events) {
    const otherNames = [...activities.keys()].filter((otherName) => otherName !== name);
    assertValidNames([...otherNames, name]);
    assertValidNames(events.map((event) => event.eventName));
    if (otherNames.length >= MAX_ACTIVITY_COUNT) throw new Error('excessiveActivities');
    const interval = findInterval(schedule, { clock, system });
    if (!interval) throw new Error('invalidDateComponents');
    if (interval.endMs - interval.startMs < MIN_INTERVAL_MS) throw new Error('intervalTooShort');

    stopMonitoring([name]);
    const activity = { name, schedule, events, runningId: null, isFinished: false };
    activities.set(name, activity);
    updateActivity(activity);
  }

  function stopMonitoring(names) {
    for (const name of names?.length ? names : [...activities.keys()]) {
      const wasRunning = activities.has(name) && isRunning(activities.get(name));
      activities.delete(name);
      if (wasRunning) sendCallback(name, 'intervalDidEnd');
    }
  }

  /** Sends the interval callbacks that are due, also after a change of the clock or the zone. */
  function updateActivity(activity) {
    const nowMs = clock.getNowMs();
    const { name, schedule } = activity;
    let interval = activity.isFinished ? undefined : findInterval(schedule, { clock, system });
    const isInside = interval?.startMs <= nowMs;
    if (isRunning(activity) && !(isInside && interval.id === activity.runningId)) {
      Object.assign(activity, { runningId: null, isFinished: !schedule.repeats });
      if (activity.isFinished) interval = undefined;
      sendCallback(name, 'intervalDidEnd');
    }
    activity.interval = interval;
    if (!interval || !isInside) return;
    if (!isRunning(activity)) {
      Object.assign(activity, {
        runningId: interval.id,
        usedMsByEvent: new Map(),
        firedNames: new Set(),
        hasWarned: false,
      });
      sendCallback(name, 'intervalDidStart');
    }
    if (!activity.hasWarned && nowMs >= getWarningMs(activity)) {
      activity.hasWarned = true;
      sendCallback(name, 'intervalWillEndWarning');
    }
  }

  /** Returns the time until the next callback of `activity`, with `appItem` in the foreground. */
  function getNextCallbackDelayMs(activity, appItem) {
    const { interval } = activity;
    const timestamps = interval ? [interval.startMs, getWarningMs(activity), interval.endMs] : [];
    const delaysMs = [
      ...timestamps.map((timestampMs) => timestampMs - clock.getNowMs()),
      ...listMatchingEvents(activity, appItem).map(
        (event) => getDurationMs(event.threshold) - (activity.usedMsByEvent.get(event) ?? 0),
      ),
    ];
    return Math.min(...delaysMs.filter((delayMs) => delayMs > 0));
  }

  function addUsage(activity, appItem, durationMs) {
    for (const event of listMatchingEvents(activity, appItem)) {
      const usedMs = (activity.usedMsByEvent.get(event) ?? 0) + durationMs;
      activity.usedMsByEvent.set(event, usedMs);
      if (usedMs >= getDurationMs(event.threshold)) fireEventOnce(activity, event);
    }
  }

  function fireEventOnce(activity, { eventName }) {
    if (activity.firedNames.has(eventName)) return;
    activity.firedNames.add(eventName);
    sendCallback(activity.name, 'eventDidReachThreshold', eventName);
  }

  const updateActivities = () => activities.forEach(updateActivity);

  return {
    startMonitoring,
    stopMonitoring,
    listNames: () => [...activities.keys()],
    removeAll: () => activities.clear(),

    /** Passes time with the phone in use. `getAppItem()` is the foreground app, or `null`. */
    advance(durationMs, getAppItem) {
      updateActivities();
      for (let remainingMs = durationMs; remainingMs > 0;) {
        const appItem = getAppItem();
        const delaysMs = [...activities.values()].map((activity) =>
          getNextCallbackDelayMs(activity, appItem),
        );
        const stepMs = Math.min(remainingMs, ...delaysMs);
        clock.advance(stepMs);
        remainingMs -= stepMs;
        activities.forEach((activity) => addUsage(activity, appItem, stepMs));
        updateActivities();
      }
    },

    /** Simulates the iOS fault that sends every remaining threshold at once. */
    fireAllThresholds() {
      for (const activity of [...activities.values()].filter(isRunning)) {
        activity.events.forEach((event) => fireEventOnce(activity, event));
      }
    },
  };
}

function isRunning(activity) {
  return activity.runningId !== null;
}

function getWarningMs({ schedule, interval }) {
  return schedule.warningTime ? interval.endMs - getDurationMs(schedule.warningTime) : Infinity;
}

function listMatchingEvents(activity, appItem) {
  if (appItem === null || !isRunning(activity)) return [];
  return activity.events.filter(({ token }) => {
    const selection = decodeSelection(token);
    return isSelectionEmpty(selection) || selection.apps.includes(appItem);
  });
}

function assertValidNames(names) {
  names.forEach((name, index) => {
    if (name.includes('_')) throw new Error(`Name ${name} contains an underscore`);
    if (names.some((otherName, otherIndex) => otherIndex !== index && otherName.startsWith(name))) {
      throw new Error(`Name ${name} is a duplicate or a prefix of another name`);
    }
  });
}

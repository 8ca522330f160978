import { MINUTE_MS } from '../../domain/dates';
import { clamp } from '../../domain/rounding';
import { readValue, writeValue } from './appGroupStorage';
import { listLatestCallbacks, listLoggedCallbacks } from './callbackLog';
import { buildThreshold } from './monitors';
import { calculateUsedMs, listProgressSteps } from './relockProgress';
import { buildRelockSchedules, FALLBACK_DURATION_MS } from './relockSchedules';

// The value is `{ slotIndex, registeredAt, endAt, token, utcOffsetMs }`.
const REGISTRATION_KEY = 'relockRegistration';
const LAST_ENDED_KEY = 'lastEndedAt';
const LAST_LIFTED_KEY = 'lastLiftedEndAt';
const FIRST_USE_EVENT = 'lockedAppUsed';
const FIRST_USE_THRESHOLD = { eventName: FIRST_USE_EVENT, minutes: 1 };
const ALL_TIME_USED_EVENT = 'unlockTimeUsed';
// Callbacks earlier than this before the end are ignored, as iOS also sends them on registration.
const EARLY_CALLBACK_TOLERANCE_MS = MINUTE_MS;
// FairtimeMonitorExtension.swift also runs the actions of a callback's name with this suffix.
const UPTIME_CALLBACK_SUFFIX = 'ByUptime';

// Registrations alternate between two slots, so a new one is complete before the old one stops.
const SLOTS = ['A', 'B'].map((suffix) => ({
  primaryName: `relockPrimary${suffix}`,
  fallbackName: `relockFallback${suffix}`,
  selectionId: `relockSelection${suffix}`,
}));

/**
 * Makes the monitor extension restore the shield while the app is closed. The extension can miss a
 * callback, so a fallback monitor follows the primary one.
 */
export function createRelockMonitors({ deviceActivity, monitors, clock }) {
  const readRegistration = () => readValue(deviceActivity, REGISTRATION_KEY);

  async function scheduleRelock(endAt, token) {
    // Schedules hold local times, so a change of time zone needs a new registration.
    const utcOffsetMs = clock.getUtcOffsetMs(endAt);
    const previous = readRegistration();
    const isUnchanged =
      previous?.endAt === endAt && previous.token === token && previous.utcOffsetMs === utcOffsetMs;
    if (isUnchanged && isSlotRegistered(SLOTS[previous.slotIndex])) return;

    const slotIndex = previous?.slotIndex === 0 ? 1 : 0;
    const registration = { slotIndex, registeredAt: clock.getNowMs(), endAt, token, utcOffsetMs };
    try {
      await startSlot(SLOTS[slotIndex], registration);
    } catch (error) {
      stopSlot(SLOTS[slotIndex]);
      throw error;
    }
    saveLastEndedAt();
    writeValue(deviceActivity, REGISTRATION_KEY, registration);
    stopSlot(SLOTS[1 - slotIndex]);
  }

  function cancelRelock() {
    saveLastEndedAt();
    SLOTS.forEach(stopSlot);
    deviceActivity.userDefaultsRemove(REGISTRATION_KEY);
  }

  function isRelockScheduled() {
    return SLOTS.some(({ fallbackName }) => monitors.isMonitorRegistered(fallbackName));
  }

  /** Returns the pending end with its remainder, the last end that ran, and the last one lifted. */
  function getRelockStatus() {
    const registration = readRegistration();
    const hasEnded = registration !== null && hasRelocked(registration);
    const isPending = registration !== null && !hasEnded && isRelockScheduled();
    return {
      scheduledEndAt: isPending ? registration.endAt : null,
      remainingMs: isPending ? calculateRemainingMs(registration) : null,
      lastEndedAt: hasEnded ? registration.endAt : readValue(deviceActivity, LAST_ENDED_KEY),
      lastLiftedEndAt: readValue(deviceActivity, LAST_LIFTED_KEY),
    };
  }

  /** Returns the time left by the wall clock, and at most the time that has not been used. */
  function calculateRemainingMs(registration) {
    const { slotIndex, registeredAt, endAt } = registration;
    const callbacks = listLatestCallbacks(deviceActivity, SLOTS[slotIndex].primaryName);
    const thresholdTimestamps = listPrimaryThresholds(registration)
      .map(({ eventName }) => callbacks.find((callback) => callback.eventName === eventName))
      .filter(Boolean)
      .map(({ firedAt }) => firedAt);
    const usedMs = calculateUsedMs([registeredAt, ...thresholdTimestamps]);
    return Math.max(0, endAt - Math.max(clock.getNowMs(), registeredAt + usedMs));
  }

  function saveLastLiftedEndAt() {
    writeValue(deviceActivity, LAST_LIFTED_KEY, readRegistration()?.endAt ?? null);
  }

  // Stopping a slot deletes the callbacks that show its end has run.
  function saveLastEndedAt() {
    const { lastEndedAt } = getRelockStatus();
    if (lastEndedAt !== null) writeValue(deviceActivity, LAST_ENDED_KEY, lastEndedAt);
  }

  function hasRelocked({ slotIndex, endAt }) {
    return Object.entries(getTriggersByActivity(SLOTS[slotIndex])).some(([name, triggers]) =>
      [...listLoggedCallbacks(deviceActivity, name), ...listLatestCallbacks(deviceActivity, name)]
        .filter(({ firedAt }) => firedAt >= endAt - EARLY_CALLBACK_TOLERANCE_MS)
        .some(({ callbackName }) => triggers.some((item) => item.callbackName === callbackName)),
    );
  }

  function isSlotRegistered({ primaryName, fallbackName }) {
    return [primaryName, fallbackName].every(monitors.isMonitorRegistered);
  }

  async function startSlot(slot, registration) {
    const { registeredAt, endAt, token } = registration;
    // Stopping this slot earlier left a final callback, which must not count for the new end.
    stopSlot(slot);
    deviceActivity.setFamilyActivitySelectionId({
      id: slot.selectionId,
      familyActivitySelection: token,
    });
    configureBlockActions(slot, endAt);
    const schedules = buildRelockSchedules({ endAt, nowMs: registeredAt });
    const buildEvents = (thresholds) => thresholds.map((threshold) => buildEvent(threshold, token));
    await monitors.startMonitor({
      activityName: slot.primaryName,
      schedule: schedules.primary,
      events: buildEvents(listPrimaryThresholds(registration)),
    });
    await monitors.startMonitor({
      activityName: slot.fallbackName,
      schedule: schedules.fallback,
      events: buildEvents([FIRST_USE_THRESHOLD, getAllTimeThreshold(registration)]),
    });
  }

  /** Each trigger restores the shield once the end has come by the wall clock or by uptime. */
  function configureBlockActions(slot, endAt) {
    const blockAction = { type: 'blockSelection', familyActivitySelectionId: slot.selectionId };
    const earliestMs = endAt - EARLY_CALLBACK_TOLERANCE_MS;
    const uptimeMs = clock.getUptimeMs();
    const skipUntilUptimeMs = uptimeMs + earliestMs - clock.getNowMs();
    const uptimeCondition = { skipFromUptimeMs: 0, skipUntilUptimeMs };
    // After a reboot, only the time in use shows the end. Another id or a lower uptime proves one.
    const sameBootCondition = { skipFromUptimeMs: uptimeMs, skipInBootId: clock.getBootId() };
    for (const [activityName, triggers] of Object.entries(getTriggersByActivity(slot))) {
      for (const { callbackName, eventName } of triggers) {
        const configureAction = (name, condition) =>
          deviceActivity.configureActions({
            activityName,
            callbackName: name,
            eventName,
            actions: [{ ...blockAction, ...condition }],
          });
        configureAction(callbackName, { neverTriggerBefore: new Date(earliestMs) });
        configureAction(callbackName + UPTIME_CALLBACK_SUFFIX, {
          ...uptimeCondition,
          ...(eventName === ALL_TIME_USED_EVENT && sameBootCondition),
        });
      }
    }
  }

  function stopSlot({ primaryName, fallbackName }) {
    monitors.stopMonitor(primaryName);
    monitors.stopMonitor(fallbackName);
  }

  return { scheduleRelock, cancelRelock, isRelockScheduled, getRelockStatus, saveLastLiftedEndAt };
}

/** Returns the callbacks that restore the shield, for each monitor of a slot. */
function getTriggersByActivity({ primaryName, fallbackName }) {
  return {
    [primaryName]: [
      { callbackName: 'intervalWillEndWarning' },
      { callbackName: 'intervalDidEnd' },
      { callbackName: 'eventDidReachThreshold', eventName: ALL_TIME_USED_EVENT },
    ],
    [fallbackName]: [
      { callbackName: 'intervalDidStart' },
      { callbackName: 'intervalDidEnd' },
      { callbackName: 'eventDidReachThreshold', eventName: FIRST_USE_EVENT },
      { callbackName: 'eventDidReachThreshold', eventName: ALL_TIME_USED_EVENT },
    ],
  };
}

/** Time in use depends on neither the zone nor the clock, so it limits an unlock when they change. */
function getAllTimeThreshold({ registeredAt, endAt }) {
  const remainingMs = clamp(endAt - registeredAt, MINUTE_MS, FALLBACK_DURATION_MS);
  return { eventName: ALL_TIME_USED_EVENT, minutes: Math.ceil(remainingMs / MINUTE_MS) };
}

function listPrimaryThresholds(registration) {
  const allTimeThreshold = getAllTimeThreshold(registration);
  return [...listProgressSteps(allTimeThreshold.minutes), allTimeThreshold];
}

function buildEvent({ eventName, minutes }, token) {
  return {
    eventName,
    familyActivitySelection: token,
    threshold: buildThreshold(minutes),
    includesPastActivity: false,
  };
}

import { MINUTE_MS } from '../../domain/dates';
import { readValue, writeValue } from './appGroupStorage';
import { listLatestCallbacks, listLoggedCallbacks } from './callbackLog';
import { buildThreshold } from './monitors';
import { buildRelockSchedules, FALLBACK_DURATION_MS } from './relockSchedules';

// The value is `{ slotIndex, endAt, token, utcOffsetMs }`.
const REGISTRATION_KEY = 'relockRegistration';
const LAST_ENDED_KEY = 'lastEndedAt';
const LAST_LIFTED_KEY = 'lastLiftedEndAt';
const FIRST_USE_EVENT = 'lockedAppUsed';
const ALL_TIME_USED_EVENT = 'unlockTimeUsed';
// Callbacks earlier than this before the end are ignored, as iOS also sends them on registration.
const EARLY_CALLBACK_TOLERANCE_MS = MINUTE_MS;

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
    try {
      await startSlot(SLOTS[slotIndex], endAt, token);
    } catch (error) {
      stopSlot(SLOTS[slotIndex]);
      throw error;
    }
    saveLastEndedAt();
    writeValue(deviceActivity, REGISTRATION_KEY, { slotIndex, endAt, token, utcOffsetMs });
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

  /** Returns the end that the extension has yet to run, the last that it ran, and the last lifted. */
  function getRelockStatus() {
    const registration = readRegistration();
    const hasEnded = registration !== null && hasRelocked(registration);
    const isPending = registration !== null && !hasEnded && isRelockScheduled();
    return {
      scheduledEndAt: isPending ? registration.endAt : null,
      lastEndedAt: hasEnded ? registration.endAt : readValue(deviceActivity, LAST_ENDED_KEY),
      lastLiftedEndAt: readValue(deviceActivity, LAST_LIFTED_KEY),
    };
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

  async function startSlot(slot, endAt, token) {
    // Stopping this slot earlier left a final callback, which must not count for the new end.
    stopSlot(slot);
    deviceActivity.setFamilyActivitySelectionId({
      id: slot.selectionId,
      familyActivitySelection: token,
    });
    configureBlockActions(slot, endAt);
    const nowMs = clock.getNowMs();
    const schedules = buildRelockSchedules({ endAt, nowMs });
    // Time in use does not depend on the zone, so it limits an unlock whose schedule has moved.
    const remainingMs = Math.min(Math.max(endAt - nowMs, MINUTE_MS), FALLBACK_DURATION_MS);
    const allTimeUsed = buildEvent(ALL_TIME_USED_EVENT, token, Math.ceil(remainingMs / MINUTE_MS));
    await monitors.startMonitor({
      activityName: slot.primaryName,
      schedule: schedules.primary,
      events: [allTimeUsed],
    });
    await monitors.startMonitor({
      activityName: slot.fallbackName,
      schedule: schedules.fallback,
      events: [buildEvent(FIRST_USE_EVENT, token, 1), allTimeUsed],
    });
  }

  function configureBlockActions(slot, endAt) {
    const blockAction = {
      type: 'blockSelection',
      familyActivitySelectionId: slot.selectionId,
      neverTriggerBefore: new Date(endAt - EARLY_CALLBACK_TOLERANCE_MS),
    };
    for (const [activityName, triggers] of Object.entries(getTriggersByActivity(slot))) {
      for (const trigger of triggers) {
        deviceActivity.configureActions({ activityName, ...trigger, actions: [blockAction] });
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

function buildEvent(eventName, token, minutes) {
  return {
    eventName,
    familyActivitySelection: token,
    threshold: buildThreshold(minutes),
    includesPastActivity: false,
  };
}

import { MINUTE_MS } from '../../domain/dates';
import { readValue, writeValue } from './appGroupStorage';
import { isMonitorRegistered, startMonitor, stopMonitor } from './monitors';
import { buildRelockSchedules } from './relockSchedules';

const STORAGE_KEY = 'relockRegistration';
const USAGE_EVENT_NAME = 'lockedAppUsed';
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
export function createRelockMonitors(deviceActivity, clock) {
  async function scheduleRelock(endAt, token) {
    // Schedules hold local times, so a change of time zone needs a new registration.
    const utcOffsetMinutes = new Date(endAt).getTimezoneOffset();
    const previous = readValue(deviceActivity, STORAGE_KEY);
    const isUnchanged =
      previous?.endAt === endAt &&
      previous.token === token &&
      previous.utcOffsetMinutes === utcOffsetMinutes;
    if (isUnchanged && isSlotRegistered(SLOTS[previous.slotIndex])) return;

    const slotIndex = previous?.slotIndex === 0 ? 1 : 0;
    try {
      await startSlot(SLOTS[slotIndex], endAt, token);
    } catch (error) {
      stopSlot(SLOTS[slotIndex]);
      throw error;
    }
    writeValue(deviceActivity, STORAGE_KEY, { slotIndex, endAt, token, utcOffsetMinutes });
    stopSlot(SLOTS[1 - slotIndex]);
  }

  function cancelRelock() {
    SLOTS.forEach(stopSlot);
    deviceActivity.userDefaultsRemove(STORAGE_KEY);
  }

  function isRelockScheduled() {
    return SLOTS.some(({ fallbackName }) => isMonitorRegistered(deviceActivity, fallbackName));
  }

  function isSlotRegistered({ primaryName, fallbackName }) {
    return [primaryName, fallbackName].every((name) => isMonitorRegistered(deviceActivity, name));
  }

  async function startSlot(slot, endAt, token) {
    deviceActivity.setFamilyActivitySelectionId({
      id: slot.selectionId,
      familyActivitySelection: token,
    });
    configureBlockActions(slot, endAt);
    const schedules = buildRelockSchedules({ endAt, nowMs: clock.getNowMs() });
    await startMonitor(deviceActivity, {
      activityName: slot.primaryName,
      schedule: schedules.primary,
      events: [],
    });
    await startMonitor(deviceActivity, {
      activityName: slot.fallbackName,
      schedule: schedules.fallback,
      events: [
        {
          eventName: USAGE_EVENT_NAME,
          familyActivitySelection: token,
          threshold: { minute: 1 },
          includesPastActivity: false,
        },
      ],
    });
  }

  function configureBlockActions({ primaryName, fallbackName, selectionId }, endAt) {
    const blockAction = {
      type: 'blockSelection',
      familyActivitySelectionId: selectionId,
      neverTriggerBefore: new Date(endAt - EARLY_CALLBACK_TOLERANCE_MS),
    };
    const triggers = [
      { activityName: primaryName, callbackName: 'intervalWillEndWarning' },
      { activityName: primaryName, callbackName: 'intervalDidEnd' },
      { activityName: fallbackName, callbackName: 'intervalDidStart' },
      { activityName: fallbackName, callbackName: 'intervalDidEnd' },
      {
        activityName: fallbackName,
        callbackName: 'eventDidReachThreshold',
        eventName: USAGE_EVENT_NAME,
      },
    ];
    for (const trigger of triggers) {
      deviceActivity.configureActions({ ...trigger, actions: [blockAction] });
    }
  }

  function stopSlot({ primaryName, fallbackName }) {
    stopMonitor(deviceActivity, primaryName);
    stopMonitor(deviceActivity, fallbackName);
  }

  return { scheduleRelock, cancelRelock, isRelockScheduled };
}

import pTimeout from 'p-timeout';

import { SECOND_MS } from '../../domain/dates';
import { clearCallbackLog } from './callbackLog';

export const REGISTRATION_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Starts and stops DeviceActivity monitors. The library joins activity and event names with
 * underscores into storage keys, and matches those keys by prefix. A name therefore has no
 * underscore, and no name is a prefix of another.
 */
export function createMonitors(deviceActivity) {
  const latestRegistrationByName = new Map();

  function isMonitorRegistered(activityName) {
    return deviceActivity.getActivities().includes(activityName);
  }

  async function startMonitor({ activityName, schedule, events }) {
    const registration = deviceActivity.startMonitoring(activityName, schedule, events);
    latestRegistrationByName.set(activityName, registration);
    await pTimeout(registration, {
      milliseconds: REGISTRATION_TIMEOUT_MS,
      fallback() {
        // The caller receives the timeout, so a late rejection has nothing left to report.
        Promise.allSettled([registration]).then(() => stopLateMonitor(activityName, registration));
        throw new Error(`Activity ${activityName} timed out after ${REGISTRATION_TIMEOUT_MS} ms`);
      },
    });
    if (!isMonitorRegistered(activityName)) {
      throw new Error(`Activity ${activityName} is not registered after startMonitoring`);
    }
  }

  // Native registrations run in order, so a newer one replaces the late one by itself.
  function stopLateMonitor(activityName, registration) {
    if (latestRegistrationByName.get(activityName) === registration) stopMonitor(activityName);
  }

  /** Stops one monitor, and deletes its actions and recorded callbacks. */
  function stopMonitor(activityName) {
    // Stopping a running interval fires `intervalDidEnd`, so the actions are deleted first.
    deviceActivity.cleanUpAfterActivity(activityName);
    clearCallbackLog(deviceActivity, activityName);
    deviceActivity.stopMonitoring([activityName]);
  }

  return { isMonitorRegistered, startMonitor, stopMonitor };
}

/** Returns the threshold components of a duration in whole `minutes`. */
export function buildThreshold(minutes) {
  return { hour: Math.floor(minutes / 60), minute: minutes % 60 };
}

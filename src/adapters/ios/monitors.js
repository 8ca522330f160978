// The library joins activity and event names with underscores into storage keys, and matches those
// keys by prefix. A name therefore has no underscore, and no name is a prefix of another.

export function isMonitorRegistered(deviceActivity, activityName) {
  return deviceActivity.getActivities().includes(activityName);
}

export async function startMonitor(deviceActivity, { activityName, schedule, events }) {
  await deviceActivity.startMonitoring(activityName, schedule, events);
  if (!isMonitorRegistered(deviceActivity, activityName)) {
    throw new Error(`Activity ${activityName} is not registered after startMonitoring`);
  }
}

/** Stops one monitor, and deletes its actions and recorded events. */
export function stopMonitor(deviceActivity, activityName) {
  // Stopping a running interval fires `intervalDidEnd`, so the actions are deleted first.
  deviceActivity.cleanUpAfterActivity(activityName);
  deviceActivity.stopMonitoring([activityName]);
}

// The library keeps only the latest time of each callback, so FairtimeMonitorExtension.swift also
// records every callback as a library event of its own, with the activity name
// `log/<activityName>/<local date>/<unique id>`. The extension only adds keys and the app only
// removes them, so neither process can overwrite the other's change.

const getLogPrefix = (activityName) => `log/${activityName}/`;

/** Returns `[{ storageKey, date, callbackName, eventName, firedAt }]`, oldest first. */
export function listLoggedCallbacks(deviceActivity, activityName) {
  return deviceActivity.getEvents(getLogPrefix(activityName)).map((event) => ({
    ...parseCallback(event),
    date: event.activityName.split('/')[2],
    storageKey: ['events', event.activityName, event.callbackName, event.eventName]
      .filter(Boolean)
      .join('_'),
  }));
}

/** Returns the latest callback of each name. Version 1.0 recorded no others. */
export function listLatestCallbacks(deviceActivity, activityName) {
  return deviceActivity.getEvents(activityName).map(parseCallback);
}

export function removeLoggedCallbacks(deviceActivity, callbacks) {
  for (const { storageKey } of callbacks) deviceActivity.userDefaultsRemove(storageKey);
}

export function clearCallbackLog(deviceActivity, activityName) {
  deviceActivity.cleanUpAfterActivity(getLogPrefix(activityName));
}

function parseCallback({ callbackName, eventName, lastCalledAt }) {
  return { callbackName, eventName, firedAt: lastCalledAt.getTime() };
}

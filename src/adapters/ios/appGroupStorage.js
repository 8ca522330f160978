// Values are stored as JSON text, because UserDefaults crashes on `null`.

/** Returns the value of `key` in the app group's UserDefaults, or `null`. */
export function readValue(deviceActivity, key) {
  return JSON.parse(deviceActivity.userDefaultsGet(key) ?? 'null');
}

export function writeValue(deviceActivity, key, value) {
  deviceActivity.userDefaultsSet(key, JSON.stringify(value));
}

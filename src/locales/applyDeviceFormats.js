import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { configureFormats } from './format';

/** Applies the device's formats now, and again whenever the user returns from the system settings. */
export function applyDeviceFormats() {
  readDeviceFormats();
  AppState.addEventListener('change', readDeviceFormats);
}

function readDeviceFormats() {
  const [{ languageTag }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  configureFormats({
    // An extension such as -u-ca-buddhist would select another calendar or other digits.
    languageTag: languageTag.replace(/-u-.*/, ''),
    uses24HourClock: Boolean(uses24hourClock),
    // expo-localization numbers the weekdays from 1 for Sunday.
    firstWeekday: (firstWeekday ?? 1) - 1,
  });
}

import { getCalendars, getLocales } from 'expo-localization';

import { configureFormats } from './format';

export function applyDeviceFormats() {
  const [{ languageTag, decimalSeparator }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  configureFormats({
    languageTag,
    decimalSeparator: decimalSeparator ?? '.',
    uses24HourClock: Boolean(uses24hourClock),
    // expo-localization numbers the weekdays from 1 for Sunday.
    firstWeekday: (firstWeekday ?? 1) - 1,
  });
}

import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { MINUTE_MS, shiftDate } from '../domain/dates';
import { i18n } from './i18n';

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  fullWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
};
const REFERENCE_SUNDAY = { year: 2023, monthIndex: 0, day: 1 };

let settings = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  uses24HourClock: false,
  firstWeekday: 0,
};
// Constructing an Intl formatter takes about a millisecond on a phone.
const formatterCache = new Map();

/** Applies the device's regional settings. `firstWeekday` is 0 for Sunday. */
export function configureFormats(deviceSettings) {
  settings = deviceSettings;
  formatterCache.clear();
}

export function getFormatSettings() {
  return settings;
}

export function formatNumber(value, maximumFractionDigits = 0) {
  return getFormatter(Intl.NumberFormat, { maximumFractionDigits }).format(value);
}

export function formatSignedNumber(value) {
  return `${value < 0 ? '−' : '+'}${formatNumber(Math.abs(value))}`;
}

export function formatPercent(fraction) {
  return getFormatter(Intl.NumberFormat, { style: 'percent' }).format(fraction);
}

export function formatPrice(price, currency) {
  return getFormatter(Intl.NumberFormat, { style: 'currency', currency }).format(price);
}

export function formatCredits(count) {
  return i18n.t('common.credits', { count, amount: formatNumber(count, 1) });
}

export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('common.duration.minutes', { minutes });
  const key = minutes === 0 ? 'common.duration.hours' : 'common.duration.hoursAndMinutes';
  return i18n.t(key, { hours: formatNumber(hours), minutes });
}

/** Formats as "4h 15m", and in whole hours from 100 hours up. */
export function formatCompactDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  if (hours === 0) return formatDuration(totalMinutes);
  if (hours >= 100 || totalMinutes % 60 === 0) return formatDuration(hours * 60);
  return i18n.t('common.duration.compact', { hours, minutes: totalMinutes % 60 });
}

/** Formats as m:ss, or as h:mm:ss from one hour up. */
export function formatCountdown(totalSeconds) {
  const padDigits = (number) => String(number).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats a source's value without its unit. Only hours have decimals. */
export function formatValue(value, unit) {
  return formatNumber(value, unit === 'h' ? 2 : 0);
}

export function formatQuantity(value, unit) {
  return i18n.t(`common.quantity.${unit}`, { count: value, amount: formatValue(value, unit) });
}

export function formatTime(timestampMs) {
  // With Intl's h23 cycle, Hermes on Android prints five past midnight as "24:05".
  if (settings.uses24HourClock) return lightFormat(timestampMs, 'HH:mm');
  const options = { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  return formatWallTime(new Date(timestampMs), options);
}

/** Formats a yyyy-MM-dd `date` in one of `DATE_STYLES`. */
export function formatDate(date, style) {
  return formatWallTime(parseISO(date), DATE_STYLES[style]);
}

export function formatRelativeDate(date, today) {
  if (date === today) return i18n.t('common.today');
  if (date === shiftDate(today, -1)) return i18n.t('common.yesterday');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'full' : 'fullWithYear');
}

export function formatWeekday(weekday, style) {
  const { year, monthIndex, day } = REFERENCE_SUNDAY;
  return formatWallTime(new Date(year, monthIndex, day + weekday, 12), DATE_STYLES[style]);
}

export function listWeekdaysInLocaleOrder() {
  return Array.from({ length: 7 }, (_, index) => (settings.firstWeekday + index) % 7);
}

/** Joins names as "A", "A and B" or "A, B and C". */
export function formatList(names) {
  if (names.length <= 1) return names.join('');
  const head = names.slice(0, -1).join(', ');
  return i18n.t('common.list', { head, last: names[names.length - 1] });
}

// A formatter keeps the time zone it was created in, so the cached ones use UTC and shifted times.
function formatWallTime(time, options) {
  const wallTimeMs = time.getTime() - time.getTimezoneOffset() * MINUTE_MS;
  return getFormatter(Intl.DateTimeFormat, { ...options, timeZone: 'UTC' }).format(wallTimeMs);
}

function getFormatter(Formatter, options) {
  const key = JSON.stringify(options);
  if (!formatterCache.has(key)) {
    formatterCache.set(key, new Formatter(settings.languageTag, options));
  }
  return formatterCache.get(key);
}

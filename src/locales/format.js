import { getMinuteOfDay, shiftDate } from '../domain/dates';
import { convertToLatinDigits } from '../domain/digits';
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
// A `date` is Gregorian, and `Date.parse` reads it as midnight UTC.
const CALENDAR_OPTIONS = { calendar: 'gregory', timeZone: 'UTC' };
const REFERENCE_SUNDAY = '2023-01-01';
const padDigits = (number) => String(number).padStart(2, '0');

let settings = {
  languageTag: 'en-US',
  uses24HourClock: false,
  firstWeekday: 0,
};
// Constructing an Intl formatter takes about a millisecond on a phone.
const formatterCache = new Map();

/** Applies the device's regional settings. `firstWeekday` is 0 for Sunday. */
export function configureFormats(deviceSettings) {
  settings = deviceSettings;
}

export function getFormatSettings() {
  return settings;
}

export function formatNumber(value, maximumFractionDigits = 0) {
  return formatWithOptions(value, { maximumFractionDigits });
}

/** Returns the separator that `formatNumber` writes, so that a field accepts its own text. */
export function getDecimalSeparator() {
  return formatNumber(1.5, 1).charAt(1);
}

export function formatSignedNumber(value) {
  return `${value < 0 ? '−' : '+'}${formatNumber(Math.abs(value))}`;
}

export function formatPercent(fraction) {
  return formatWithOptions(fraction, { style: 'percent' });
}

export function formatPrice(price, currency) {
  return formatWithOptions(price, { style: 'currency', currency });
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

/** Formats as m:ss, or as h:mm:ss from one hour up. */
export function formatCountdown(totalSeconds) {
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
  return formatMinuteOfDay(getMinuteOfDay(timestampMs));
}

/** Formats a time of day given in minutes after midnight. */
export function formatMinuteOfDay(minuteOfDay) {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minute = padDigits(minuteOfDay % 60);
  if (settings.uses24HourClock) return `${padDigits(hour)}:${minute}`;
  return i18n.t(hour < 12 ? 'common.time.am' : 'common.time.pm', { hour: hour % 12 || 12, minute });
}

/** Formats a whole hour for a chart's axis, as "6 PM" or "18:00". */
export function formatHour(hour) {
  if (settings.uses24HourClock) return formatMinuteOfDay(hour * 60);
  return i18n.t(hour < 12 ? 'common.hour.am' : 'common.hour.pm', { hour: hour % 12 || 12 });
}

/** Formats a yyyy-MM-dd `date` in one of `DATE_STYLES`. */
export function formatDate(date, style) {
  const options = { ...DATE_STYLES[style], ...CALENDAR_OPTIONS };
  return getFormatter(Intl.DateTimeFormat, getDateLocale(), options).format(Date.parse(date));
}

export function formatRelativeDate(date, today) {
  if (date === today) return i18n.t('common.today');
  if (date === shiftDate(today, -1)) return i18n.t('common.yesterday');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'full' : 'fullWithYear');
}

export function formatWeekday(weekday, style) {
  return formatDate(shiftDate(REFERENCE_SUNDAY, weekday), style);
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

/** Joins whole sentences into a paragraph. Not every language separates them with a space. */
export function formatSentences(sentences) {
  return sentences.reduce((head, last) => i18n.t('common.sentences', { head, last }));
}

/** The text is in English, so numbers have Latin digits, with the device's separators. */
function formatWithOptions(value, options) {
  return convertToLatinDigits(
    getFormatter(Intl.NumberFormat, settings.languageTag, options).format(value),
  );
}

/** Returns the English locale whose dates have the day and the month in the device's order. */
function getDateLocale() {
  if (settings.languageTag.startsWith('en')) return settings.languageTag;
  const options = { day: 'numeric', month: 'numeric', ...CALENDAR_OPTIONS };
  const formatter = getFormatter(Intl.DateTimeFormat, settings.languageTag, options);
  const sampleText = convertToLatinDigits(formatter.format(Date.parse('2023-11-22')));
  return sampleText.indexOf('22') < sampleText.indexOf('11') ? 'en-GB' : 'en-US';
}

function getFormatter(Formatter, locale, options) {
  const key = JSON.stringify([locale, options]);
  if (!formatterCache.has(key)) formatterCache.set(key, new Formatter(locale, options));
  return formatterCache.get(key);
}

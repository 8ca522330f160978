import { configureTimeZone, HOUR_MS } from '../../src/domain/dates';
import { describeRule } from '../../src/locales/describeRule';
import {
  configureFormats,
  formatCountdown,
  formatCredits,
  formatDate,
  formatDuration,
  formatHour,
  formatList,
  formatMinuteOfDay,
  formatNumber,
  formatQuantity,
  formatRelativeDate,
  formatSignedNumber,
  formatTime,
  getFormatSettings,
} from '../../src/locales/format';

const DEFAULT_SETTINGS = getFormatSettings();
const GERMAN_SETTINGS = {
  languageTag: 'de-DE',
  uses24HourClock: true,
  firstWeekday: 1,
};
const READING_RULE = { sourceId: 'reading', threshold: 30, unit: 'min', rewardCredits: 15 };

afterEach(() => {
  configureFormats(DEFAULT_SETTINGS);
  configureTimeZone();
});

test.each([
  ['1 Credit', formatCredits, [1]],
  ['123,456 Credits', formatCredits, [123_456]],
  ['+10', formatSignedNumber, [10]],
  ['−1,200', formatSignedNumber, [-1200]],
  ['59 min', formatDuration, [59]],
  ['1 h', formatDuration, [60]],
  ['2 h 5 min', formatDuration, [125]],
  ['0:09', formatCountdown, [9]],
  ['59:59', formatCountdown, [3599]],
  ['1:00:00', formatCountdown, [3600]],
  ['1 step', formatQuantity, [1, 'steps']],
  ['7.25 h', formatQuantity, [7.25, 'h']],
  ['Clips', formatList, [['Clips']]],
  ['Clips, Feed and Mail', formatList, [['Clips', 'Feed', 'Mail']]],
  ['Today', formatRelativeDate, ['2027-01-10', '2027-01-10']],
  ['Yesterday', formatRelativeDate, ['2026-12-31', '2027-01-01']],
  ['Friday, January 8', formatRelativeDate, ['2027-01-08', '2027-01-10']],
  ['Wednesday, December 30, 2026', formatRelativeDate, ['2026-12-30', '2027-01-10']],
])('formats "%s"', (expected, formatFunction, args) => {
  expect(formatFunction(...args)).toBe(expected);
});

test('numbers follow a change of locale', () => {
  expect(formatNumber(7000.5, 1)).toBe('7,000.5');
  configureFormats(GERMAN_SETTINGS);
  expect(formatNumber(7000.5, 1)).toBe('7.000,5');
});

test('times follow the 24-hour setting', () => {
  const timestampMs = new Date(2027, 0, 10, 21, 5).getTime();
  expect(formatTime(timestampMs)).toMatch(/^9:05\sPM$/);
  configureFormats(GERMAN_SETTINGS);
  expect(formatTime(timestampMs)).toBe('21:05');
});

test('times follow a change of time zone', () => {
  const timestampMs = Date.UTC(2027, 0, 10, 14);
  expect(formatTime(timestampMs)).toMatch(/^9:00\sAM$/);
  setTimeZone('Asia/Kolkata');
  expect(formatTime(timestampMs)).toMatch(/^7:30\sPM$/);
});

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])('a date keeps its day in %s', (timeZone) => {
  setTimeZone(timeZone);
  expect(formatDate('2027-01-10', 'dayMonth')).toBe('Jan 10');
});

test('times follow the zone that the system reports while the engine keeps its own', () => {
  configureTimeZone(() => -8 * HOUR_MS);
  expect(formatTime(Date.UTC(2027, 0, 10, 14))).toMatch(/^6:00\sAM$/);
});

test.each([
  [5, /^12:05\sAM$/],
  [12 * 60, /^12:00\sPM$/],
])('minute %d of the day is %s on a 12-hour clock', (minuteOfDay, expected) => {
  expect(formatMinuteOfDay(minuteOfDay)).toMatch(expected);
});

test.each(['ar-EG', 'fa-IR', 'bn-BD'])('a duration in %s has Latin digits only', (languageTag) => {
  configureFormats({ ...DEFAULT_SETTINGS, languageTag });
  expect(formatDuration(135)).toBe('2 h 15 min');
});

test.each([
  ['de-DE', '10 Jan'],
  ['ar-EG', '10 Jan'],
  ['fa-IR', 'Jan 10'],
  ['ja-JP', 'Jan 10'],
  ['th-TH', '10 Jan'],
])('a date in %s has the English Gregorian month, as "%s"', (languageTag, expected) => {
  configureFormats({ ...DEFAULT_SETTINGS, languageTag });
  expect(formatDate('2027-01-10', 'dayMonth')).toBe(expected);
});

test('a rule reads as a sentence', () => {
  expect(describeRule({ ...READING_RULE, weekdays: [1, 2, 3, 4, 5] })).toBe(
    'Read 30 min on weekdays, earn 15 Credits',
  );
});

test("a rule lists its weekdays in the locale's order", () => {
  configureFormats({ ...DEFAULT_SETTINGS, firstWeekday: 1 });
  expect(describeRule({ ...READING_RULE, weekdays: [0, 1, 3] })).toContain('Mon, Wed and Sun');
});

describe('formatHour', () => {
  test('omits the minutes on a 12-hour clock', () => {
    expect([6, 12, 18].map(formatHour)).toEqual(['6 AM', '12 PM', '6 PM']);
  });

  test('keeps the minutes on a 24-hour clock', () => {
    configureFormats(GERMAN_SETTINGS);
    expect(formatHour(18)).toBe('18:00');
  });
});

import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A `date` is a local Gregorian date formatted as yyyy-MM-dd, so dates compare as strings.
// A wall time is a timestamp plus its UTC offset, so its UTC fields are the local ones.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

let getUtcOffsetMs = getEngineUtcOffsetMs;

/** Sets the source of UTC offsets. Hermes keeps its first time zone, so a phone asks the system. */
export function configureTimeZone(getOffsetMs = getEngineUtcOffsetMs) {
  getUtcOffsetMs = getOffsetMs;
}

export function getEngineUtcOffsetMs(timestampMs) {
  return -new Date(timestampMs).getTimezoneOffset() * MINUTE_MS;
}

export function getWallTimeMs(timestampMs) {
  return timestampMs + getUtcOffsetMs(timestampMs);
}

export function getLocalDate(timestampMs) {
  return new Date(getWallTimeMs(timestampMs)).toISOString().slice(0, 10);
}

/** Returns the local time of day in whole minutes, from 0 to 1439. */
export function getMinuteOfDay(timestampMs) {
  const wallTime = new Date(getWallTimeMs(timestampMs));
  return wallTime.getUTCHours() * 60 + wallTime.getUTCMinutes();
}

/**
 * Returns the timestamp of a local time. A time that daylight saving repeats gives the earlier
 * timestamp, and one that it skips moves forward by the gap.
 */
export function getTimestampMs(date, minuteOfDay = 0) {
  const wallTimeMs = Date.parse(`${date}T00:00:00Z`) + minuteOfDay * MINUTE_MS;
  const candidates = [-DAY_MS, DAY_MS].map(
    (shiftMs) => wallTimeMs - getUtcOffsetMs(wallTimeMs + shiftMs),
  );
  return candidates.find((candidate) => getWallTimeMs(candidate) === wallTimeMs) ?? candidates[0];
}

export function shiftDate(date, dayCount) {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

export function countDaysBetween(earlierDate, laterDate) {
  return differenceInCalendarDays(parseISO(laterDate), parseISO(earlierDate));
}

/** Returns the local midnight that starts `date` and the one that ends it (exclusive). */
export function getDayBounds(date) {
  return { startMs: getTimestampMs(date), endMs: getTimestampMs(shiftDate(date, 1)) };
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return parseISO(date).getDay();
}

/** Returns the `dayCount` dates before `date`, oldest first. */
export function listDatesBefore(date, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(date, index - dayCount));
}

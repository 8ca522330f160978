import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A `date` is a local calendar date formatted as yyyy-MM-dd, so dates compare as strings.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export function getLocalDate(timestampMs) {
  return lightFormat(timestampMs, 'yyyy-MM-dd');
}

export function shiftDate(date, dayCount) {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(earlierDate, laterDate) {
  return differenceInCalendarDays(parseISO(laterDate), parseISO(earlierDate));
}

/** Returns the local midnight that starts `date` and the one that ends it (exclusive). */
export function getDayBounds(date) {
  return { startMs: parseISO(date).getTime(), endMs: parseISO(shiftDate(date, 1)).getTime() };
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return parseISO(date).getDay();
}

/** Returns the `dayCount` dates before `date`, oldest first. */
export function listDatesBefore(date, dayCount) {
  const dayStart = parseISO(date);
  return Array.from({ length: dayCount }, (_, index) =>
    getLocalDate(addDays(dayStart, index - dayCount)),
  );
}

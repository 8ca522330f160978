import { countDaysBetween, getWeekday, shiftDate } from './dates';

const MAX_DAYS_SHOWN_BY_DAY = 31;
const MAX_DAYS_SHOWN_BY_WEEK = 26 * 7;

/** Returns the period that keeps a chart of the range readable: `day`, `week` or `month`. */
export function choosePeriodUnit(fromDate, toDate) {
  const dayCount = countDaysBetween(fromDate, toDate) + 1;
  if (dayCount <= MAX_DAYS_SHOWN_BY_DAY) return 'day';
  return dayCount <= MAX_DAYS_SHOWN_BY_WEEK ? 'week' : 'month';
}

/**
 * Returns the periods that cover the range, oldest first. `key` is the period's first calendar
 * date; `fromDate`, `toDate` and `dayCount` describe the part of it inside the range.
 */
export function listPeriods({ fromDate, toDate, unit, firstWeekday }) {
  const periods = [];
  for (let key = getPeriodKey(fromDate, unit, firstWeekday); key <= toDate;) {
    const nextKey = getNextPeriodKey(key, unit);
    const periodFromDate = key < fromDate ? fromDate : key;
    const periodToDate = nextKey > toDate ? toDate : shiftDate(nextKey, -1);
    periods.push({
      key,
      fromDate: periodFromDate,
      toDate: periodToDate,
      dayCount: countDaysBetween(periodFromDate, periodToDate) + 1,
    });
    key = nextKey;
  }
  return periods;
}

export function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}

/** Returns how many days of `period` are on or after `startDate`. */
export function countDaysFrom(startDate, { fromDate, toDate, dayCount }) {
  if (startDate <= fromDate) return dayCount;
  return Math.max(0, countDaysBetween(startDate, toDate) + 1);
}

function getPeriodKey(date, unit, firstWeekday) {
  if (unit === 'month') return getMonthStart(date);
  if (unit === 'week') return shiftDate(date, -((getWeekday(date) - firstWeekday + 7) % 7));
  return date;
}

function getNextPeriodKey(key, unit) {
  if (unit === 'month') return getMonthStart(shiftDate(key, 31));
  return shiftDate(key, unit === 'week' ? 7 : 1);
}

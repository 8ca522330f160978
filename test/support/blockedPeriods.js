import * as fc from 'fast-check';

import { getLocalDate, getMinuteOfDay, getWeekday } from '../../src/domain/dates';
import { ALL_WEEKDAYS } from '../../src/domain/rules';

const minuteArbitrary = fc.nat(95).map((slotIndex) => slotIndex * 15);

export const periodArbitrary = fc
  .record({
    name: fc.constant('Random'),
    startMinute: minuteArbitrary,
    endMinute: minuteArbitrary,
    weekdays: fc.subarray(ALL_WEEKDAYS, { minLength: 1 }),
  })
  .filter(({ startMinute, endMinute }) => startMinute !== endMinute);

/** The reference for `findBlockedInterval`, written directly from the definition of a period. */
export function isBlockedAt(periods, timestampMs) {
  const minute = getMinuteOfDay(timestampMs);
  const weekday = getWeekday(getLocalDate(timestampMs));
  return periods.some(({ startMinute, endMinute, weekdays }) => {
    const hasStartedToday = weekdays.includes(weekday) && minute >= startMinute;
    if (startMinute < endMinute) return hasStartedToday && minute < endMinute;
    return hasStartedToday || (weekdays.includes((weekday + 6) % 7) && minute < endMinute);
  });
}

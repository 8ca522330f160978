import * as fc from 'fast-check';

import {
  coversPreviousPeriods,
  findBlockedInterval,
  listInvalidFields,
} from '../../src/domain/blockedPeriods';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { ALL_WEEKDAYS } from '../../src/domain/rules';
import { isBlockedAt, periodArbitrary } from '../support/blockedPeriods';
import { NIGHT, WORK } from '../support/unlockPolicy';

function createPeriod(startHour, endHour, weekdays = ALL_WEEKDAYS) {
  return { name: 'Test', startMinute: startHour * 60, endMinute: endHour * 60, weekdays };
}

/** Returns a local time in the week of Monday, 11 January 2027. */
const getTimeMs = (dayOfMonth, hour) => new Date(2027, 0, dayOfMonth, hour).getTime();

describe('findBlockedInterval', () => {
  test('includes the start of a period', () => {
    expect(findBlockedInterval([NIGHT], getTimeMs(11, 23)).isActive).toBe(true);
  });

  test('excludes the end of a period', () => {
    expect(findBlockedInterval([NIGHT], getTimeMs(11, 7)).isActive).toBe(false);
  });

  test('skips the weekdays on which a period does not start', () => {
    expect(findBlockedInterval([WORK], getTimeMs(15, 18)).startMs).toBe(getTimeMs(18, 9));
  });

  test('continues a Saturday night into Sunday', () => {
    const saturdayNight = createPeriod(23, 7, [6]);
    expect(findBlockedInterval([saturdayNight], getTimeMs(17, 3)).endMs).toBe(getTimeMs(17, 7));
  });

  test.each([
    ['adjacent', 7],
    ['overlapping', 6],
  ])('treats %s periods as one', (_, startHour) => {
    const periods = [NIGHT, createPeriod(startHour, 9)];
    expect(findBlockedInterval(periods, getTimeMs(11, 23)).endMs).toBe(getTimeMs(12, 9));
  });

  test('has no end when the whole week is covered', () => {
    const periods = [NIGHT, createPeriod(7, 23)];
    expect(findBlockedInterval(periods, getTimeMs(11, 12)).endMs).toBeNull();
  });

  test.each([
    ['starts', new Date('2027-03-13T23:00-05:00'), 7],
    ['ends', new Date('2027-11-06T23:00-04:00'), 9],
  ])('follows the wall clock on the night that daylight saving %s', (_, start, hourCount) => {
    const { endMs } = findBlockedInterval([NIGHT], start.getTime());
    expect(endMs - start.getTime()).toBe(hourCount * HOUR_MS);
  });

  test('starts a period at the transition when daylight saving skips its start', () => {
    const { startMs } = findBlockedInterval(
      [createPeriod(2.5, 7)],
      Date.parse('2027-03-14T06:00Z'),
    );
    expect(startMs).toBe(Date.parse('2027-03-14T03:00-04:00'));
  });

  test('repeats a period in the hour that daylight saving repeats', () => {
    const nowMs = Date.parse('2027-11-07T01:45-04:00');
    const { startMs } = findBlockedInterval([createPeriod(1, 1.5)], nowMs);
    expect(startMs).toBe(Date.parse('2027-11-07T01:00-05:00'));
  });

  test.each([
    ['America/New_York', '2027-03-12'],
    ['America/New_York', '2027-11-05'],
    ['Australia/Lord_Howe', '2027-04-01'],
    ['Asia/Kathmandu', '2027-01-10'],
  ])('agrees with a scan of the wall clock in %s after %s', (timeZone, date) => {
    setTimeZone(timeZone);
    const periodsArbitrary = fc.array(periodArbitrary, { minLength: 1, maxLength: 3 });
    const property = fc.property(periodsArbitrary, fc.nat(3 * 24 * 60), (periods, minuteOffset) => {
      const nowMs = Date.parse(date) + minuteOffset * MINUTE_MS;
      const { isActive, startMs, endMs } = findBlockedInterval(periods, nowMs);
      fc.pre(endMs !== null);
      let changeMs = nowMs - (nowMs % (15 * MINUTE_MS));
      while (isBlockedAt(periods, changeMs) === isActive) changeMs += 15 * MINUTE_MS;
      expect(isActive ? endMs : startMs).toBe(changeMs);
    });
    fc.assert(property, { seed: 13, numRuns: 150 });
  });
});

describe('coversPreviousPeriods', () => {
  test.each([
    ['a longer period', [createPeriod(22, 7)], true],
    ['the same hours as two periods', [createPeriod(23, 0), createPeriod(0, 7)], true],
    ['a period that is 15 min shorter', [createPeriod(23, 6.75)], false],
    ['a longer period that starts later', [createPeriod(23.25, 12)], false],
    ['a period without one weekday', [createPeriod(23, 7, [0, 1, 2, 3, 4, 5])], false],
  ])('compares Night with %s', (_, periods, expected) => {
    expect(coversPreviousPeriods(periods, [NIGHT])).toBe(expected);
  });
});

test.each([
  [{}, []],
  [{ name: '  ' }, ['name']],
  [{ name: 'x'.repeat(31) }, ['name']],
  [{ endMinute: NIGHT.startMinute }, ['times']],
  [{ startMinute: 10 }, ['times']],
  [{ endMinute: 1440 }, ['times']],
  [{ weekdays: [] }, ['weekdays']],
  [{ weekdays: [7] }, ['weekdays']],
])('Night with %j has the invalid fields %j', (changes, expected) => {
  expect(listInvalidFields({ ...NIGHT, ...changes })).toEqual(expected);
});

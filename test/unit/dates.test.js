import {
  countDaysBetween,
  getDayBounds,
  getLocalDate,
  HOUR_MS,
  listDatesBefore,
  shiftDate,
} from '../../src/domain/dates';
import { choosePeriodUnit, listPeriods } from '../../src/domain/periods';

describe('local dates', () => {
  test.each([
    ['Pacific/Pago_Pago', '2027-01-09'],
    ['Europe/London', '2027-01-10'],
    ['Pacific/Kiritimati', '2027-01-11'],
  ])('one instant in %s is on %s', (timeZone, expected) => {
    setTimeZone(timeZone);
    expect(getLocalDate(Date.UTC(2027, 0, 10, 10, 30))).toBe(expected);
  });

  test.each([
    ['America/New_York', '2027-03-14', 23],
    ['America/New_York', '2027-11-07', 25],
    ['America/Havana', '2027-03-14', 23],
    ['Australia/Lord_Howe', '2027-10-03', 23.5],
  ])('in %s, %s has %d hours', (timeZone, date, expected) => {
    setTimeZone(timeZone);
    const { startMs, endMs } = getDayBounds(date);
    expect((endMs - startMs) / HOUR_MS).toBe(expected);
  });

  test.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-11-07', 1, '2027-11-08'],
  ])('%s shifted by %d is %s', (date, dayCount, expected) => {
    expect(shiftDate(date, dayCount)).toBe(expected);
    expect(countDaysBetween(date, expected)).toBe(dayCount);
  });

  test('a list of dates includes one whose midnight does not exist', () => {
    setTimeZone('America/Havana');
    expect(listDatesBefore('2027-03-16', 3)).toEqual(['2027-03-13', '2027-03-14', '2027-03-15']);
  });
});

describe('chart periods', () => {
  test.each([
    [31, 'day'],
    [32, 'week'],
    [182, 'week'],
    [183, 'month'],
  ])('%d days are shown by %s', (dayCount, expected) => {
    expect(choosePeriodUnit('2027-01-01', shiftDate('2027-01-01', dayCount - 1))).toBe(expected);
  });

  test.each([
    [0, ['2027-01-03', '2027-01-10', '2027-01-17']],
    [1, ['2027-01-04', '2027-01-11']],
    [6, ['2027-01-02', '2027-01-09', '2027-01-16']],
  ])('weeks start on weekday %d', (firstWeekday, expectedKeys) => {
    const range = { fromDate: '2027-01-06', toDate: '2027-01-17' };
    const periods = listPeriods({ ...range, unit: 'week', firstWeekday });
    expect(periods.map((period) => period.key)).toEqual(expectedKeys);
  });

  test('the first and last months are cut to the range', () => {
    expect(listPeriods({ fromDate: '2028-01-31', toDate: '2028-03-01', unit: 'month' })).toEqual([
      { key: '2028-01-01', fromDate: '2028-01-31', toDate: '2028-01-31', dayCount: 1 },
      { key: '2028-02-01', fromDate: '2028-02-01', toDate: '2028-02-29', dayCount: 29 },
      { key: '2028-03-01', fromDate: '2028-03-01', toDate: '2028-03-01', dayCount: 1 },
    ]);
  });

  test.each(['day', 'week', 'month'])('periods by %s cover each date exactly once', (unit) => {
    const periods = listPeriods({
      fromDate: '2027-02-10',
      toDate: '2028-03-20',
      unit,
      firstWeekday: 1,
    });
    const coveredDates = periods.flatMap(({ toDate, dayCount }) =>
      listDatesBefore(shiftDate(toDate, 1), dayCount),
    );
    expect(coveredDates).toEqual(listDatesBefore('2028-03-21', 405));
  });
});

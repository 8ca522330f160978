import { countDaysFrom } from '../../src/domain/periods';

const WEEK = { fromDate: '2027-01-04', toDate: '2027-01-10', dayCount: 7 };

test.each([
  ['2026-12-01', 7],
  ['2027-01-08', 3],
  ['2027-01-10', 1],
  ['2027-02-01', 0],
])('from %s, the week of 4 January has %d days', (startDate, expectedCount) => {
  expect(countDaysFrom(startDate, WEEK)).toBe(expectedCount);
});

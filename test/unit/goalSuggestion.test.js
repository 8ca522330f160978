import { suggestGoal } from '../../src/domain/goalSuggestion';

function suggestForMedian(median, { dayCount = 14, kind = 'steps', goal = 7000 } = {}) {
  const dailyValues = Array.from({ length: 14 }, (_, index) => (index < dayCount ? median : null));
  return suggestGoal({ kind, goal, dailyValues, targetCredits: 60 });
}

test.each([
  [1500, 1700, 47],
  [14_000, 15_500, 49],
])('a median of %d steps suggests %d, under which it earns %d', (median, goal, medianCredits) => {
  expect(suggestForMedian(median)).toEqual({ goal, median, medianCredits, goalCredits: 60 });
});

test.each([3700, 7000, 8100])(
  'a median of %d steps earns 35 to 140% and suggests nothing',
  (median) => {
    expect(suggestForMedian(median)).toBeNull();
  },
);

test.each([
  [3600, 4000],
  [8200, 9000],
])('a median of %d steps is just outside that range and suggests %d', (median, goal) => {
  expect(suggestForMedian(median).goal).toBe(goal);
});

test('6 days with data are too few', () => {
  expect(suggestForMedian(1500, { dayCount: 6 })).toBeNull();
});

test('7 days with data are enough', () => {
  expect(suggestForMedian(1500, { dayCount: 7 }).goal).toBe(1700);
});

test.each([
  { kind: 'activeCalories', goal: 400, median: 130, expected: 140 },
  { kind: 'activeCalories', goal: 400, median: 840, expected: 900 },
  { kind: 'appTime', goal: 20, median: 7, expected: 8 },
  { kind: 'workout', goal: 30, median: 62, expected: 70 },
  { kind: 'breathwork', goal: 5, median: 10, expected: 11 },
  { kind: 'standHours', goal: 10, median: 4, expected: 4 },
])('a $kind median of $median rounds to $expected', ({ median, expected, ...source }) => {
  expect(suggestForMedian(median, source).goal).toBe(expected);
});

test.each([
  [200, 500],
  [60_000, 50_000],
])('a median of %d steps is clamped to the limit of %d', (median, goal) => {
  expect(suggestForMedian(median).goal).toBe(goal);
});

test('a goal that is already at its limit is not suggested again', () => {
  expect(suggestForMedian(150, { goal: 500 })).toBeNull();
});

test('a median of 0 suggests nothing', () => {
  expect(suggestForMedian(0, { kind: 'appTime', goal: 20 })).toBeNull();
});

test('sleep has no suggestion', () => {
  expect(suggestForMedian(2, { kind: 'sleep', goal: 7 })).toBeNull();
});

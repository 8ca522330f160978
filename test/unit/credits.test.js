import { calculateBaseline, evaluateBaseline } from '../../src/domain/baseline';
import {
  calculateDailyMaximum,
  calculatePreload,
  calculateSourceCredits,
  calculateRatePoints,
} from '../../src/domain/credits';

describe('baseline for a goal of 7,000', () => {
  test.each([
    [[], 3500, 'default'],
    [[9000, 9000], 3500, 'default'],
    [[9000, null, null, 9000], 3500, 'default'],
    [[5000, null, 8000, 6000], 6000, 'median'],
    [[9000, 10000, 4001, 6000], 7500, 'median'],
    [[0, 0, 0], 2800, 'lowerLimit'],
    [[20000, 20000, 20000], 10500, 'upperLimit'],
  ])('%j gives %d, based on %s', (dailyValues, baseline, basis) => {
    expect(calculateBaseline({ dailyValues, goal: 7000 })).toBe(baseline);
    expect(evaluateBaseline({ dailyValues, goal: 7000 }).basis).toBe(basis);
  });
});

describe('source Credits', () => {
  test.each([
    [6500, 7000, 6000, 30, 26],
    [3066, 7000, 6000, 30, 0],
    [3067, 7000, 6000, 30, 1],
    [7100, 7000, 6000, 60, 62],
    [40000, 7000, 6000, 15, 23],
    [3, 5, 2.5, 60, 28],
    [0, 7000, 6000, 30, 0],
  ])(
    'value %d, goal %d, baseline %d and target %d pay %d',
    (value, goal, baseline, targetCredits, expected) => {
      expect(calculateSourceCredits({ value, goal, baseline, targetCredits })).toBe(expected);
    },
  );

  test('the rate names where earning starts and stops', () => {
    expect(calculateRatePoints({ goal: 7000, baseline: 6000, targetCredits: 30 })).toEqual({
      ratePerUnit: 0.0075,
      startValue: 3000,
      maxValue: 9000,
      goalCredits: 30,
      maxCredits: 45,
    });
  });

  test.each([
    [0, 0],
    [1, 90],
    [4, 92],
  ])('the daily maximum of %d sources sharing 60 Credits is %d', (enabledCount, expected) => {
    const profile = { dailyUnlockTargetMin: 60, creditsPerMinute: 1 };
    expect(calculateDailyMaximum(profile, enabledCount)).toBe(expected);
  });
});

describe('preload', () => {
  test.each([
    [504, 60, 1, 12],
    [503, 60, 1, 0],
    [462, 50, 1.1, 11],
    [189, 45, 0.5, 5],
  ])(
    'a week of %d Credits, a target of %d min and a rate of %d give %d',
    (weekEarnedCredits, dailyUnlockTargetMin, creditsPerMinute, expected) => {
      const inputs = { weekEarnedCredits, dailyUnlockTargetMin, creditsPerMinute };
      expect(calculatePreload(inputs)).toBe(expected);
    },
  );
});

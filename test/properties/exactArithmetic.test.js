import * as fc from 'fast-check';

import { calculateBaseline } from '../../src/domain/baseline';
import {
  calculatePreload,
  calculateSourceCredits,
  calculateTargetCredits,
} from '../../src/domain/credits';
import { GOAL_LIMITS_BY_KIND, UNLOCK_TARGET_LIMITS } from '../../src/domain/inputLimits';
import { calculateUnlockCost } from '../../src/domain/unlockPolicy';
import { evaluatePolicy } from '../support/unlockPolicy';

// The expected results use BigInt only. A rate is in tenths of a Credit per minute.

const RATES_IN_TENTHS = listIntegers(5, 30);
const UNLOCK_LENGTHS = listIntegers(1, 48).map((index) => index * 5);

function listIntegers(min, max) {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

function divideRoundingUp(numerator, denominator) {
  return Number((numerator + denominator - 1n) / denominator);
}

function divideRoundingHalfUp(numerator, denominator) {
  return Number((2n * numerator + denominator) / (2n * denominator));
}

function clampBigInt(value, min, max) {
  if (value < min) return min;
  return value > max ? max : value;
}

/** `value`, `goal` and the four sorted `history` values are integers in the source's least unit. */
function calculateExactCredits({ value, goal, history, targetMin, rateInTenths, sourceCount }) {
  // Scaling by 20 makes half of every possible baseline an integer.
  const scaledGoal = BigInt(goal) * 20n;
  const scaledMedian = BigInt(history[1] + history[2]) * 10n;
  const scaledStart = clampBigInt(scaledMedian, BigInt(goal) * 8n, BigInt(goal) * 30n) / 2n;
  const span = scaledGoal - scaledStart;
  const doubledProgress = clampBigInt(2n * (BigInt(value) * 20n - scaledStart), 0n, 3n * span);
  return divideRoundingHalfUp(
    BigInt(targetMin * rateInTenths) * doubledProgress,
    BigInt(10 * sourceCount) * 2n * span,
  );
}

function createSourceDayArbitrary({ min, max }, scale) {
  return fc.integer({ min: min * scale, max: max * scale }).chain((goal) => {
    const valueArbitrary = fc.integer({ min: 0, max: 2 * goal });
    return fc.record({
      goal: fc.constant(goal),
      value: valueArbitrary,
      history: fc
        .array(valueArbitrary, { minLength: 4, maxLength: 4 })
        .map((values) => values.sort((first, second) => first - second)),
      targetMin: fc.integer(UNLOCK_TARGET_LIMITS),
      rateInTenths: fc.constantFrom(...RATES_IN_TENTHS),
      sourceCount: fc.integer({ min: 1, max: 10 }),
    });
  });
}

test.each(Object.entries(GOAL_LIMITS_BY_KIND))('%s Credits are exact', (kind, limits) => {
  const scale = 10 ** limits.decimalCount;
  const property = fc.property(createSourceDayArbitrary(limits, scale), (day) => {
    const goal = day.goal / scale;
    const dailyValues = day.history.map((value) => value / scale);
    const profile = {
      dailyUnlockTargetMin: day.targetMin,
      creditsPerMinute: day.rateInTenths / 10,
    };
    const credits = calculateSourceCredits({
      value: day.value / scale,
      goal,
      baseline: calculateBaseline({ dailyValues, goal }),
      targetCredits: calculateTargetCredits(profile, day.sourceCount),
    });
    return credits === calculateExactCredits(day);
  });
  fc.assert(property, { numRuns: 1500 });
});

test('every unlock cost is exact', () => {
  for (const rateInTenths of RATES_IN_TENTHS) {
    const creditsPerMinute = rateInTenths / 10;
    expect(
      UNLOCK_LENGTHS.map((minutes) => calculateUnlockCost({ minutes, creditsPerMinute })),
    ).toEqual(
      UNLOCK_LENGTHS.map((minutes) => divideRoundingUp(BigInt(minutes * rateInTenths), 10n)),
    );
  }
});

test('the affordable minutes are exact for every balance up to 720', () => {
  const balances = listIntegers(0, 720);
  for (const rateInTenths of RATES_IN_TENTHS) {
    const creditsPerMinute = rateInTenths / 10;
    expect(
      balances.map((balance) => evaluatePolicy({ balance, creditsPerMinute }).affordableMinutes),
    ).toEqual(balances.map((balance) => Number((BigInt(balance) * 2n) / BigInt(rateInTenths)) * 5));
  }
});

test('the preload is exact on both sides of every threshold', () => {
  for (const dailyUnlockTargetMin of listIntegers(5, 720)) {
    const results = [];
    const expectedResults = [];
    for (const rateInTenths of RATES_IN_TENTHS) {
      const profile = { dailyUnlockTargetMin, creditsPerMinute: rateInTenths / 10 };
      const targetInTenths = BigInt(dailyUnlockTargetMin * rateInTenths);
      const threshold = divideRoundingUp(84n * targetInTenths, 100n);
      results.push(
        calculatePreload({ ...profile, weekEarnedCredits: threshold - 1 }),
        calculatePreload({ ...profile, weekEarnedCredits: threshold }),
      );
      expectedResults.push(0, divideRoundingHalfUp(targetInTenths, 50n));
    }
    expect(results).toEqual(expectedResults);
  }
});

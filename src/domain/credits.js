import { clamp, roundHalfUp, roundUp } from './rounding';

export const DAILY_CREDITS = 10;
export const PRELOAD_DAY_COUNT = 7;

const MAX_TARGET_MULTIPLE = 1.5;
const PRELOAD_THRESHOLD_MULTIPLE = 1.2;
const PRELOAD_SHARE = 0.2;

export function calculateDailyTarget({ dailyUnlockTargetMin, creditsPerMinute }) {
  return dailyUnlockTargetMin * creditsPerMinute;
}

/**
 * Returns the settings that give a date's daily target: `profile`, unless its target is above that
 * of `targetCap`, the settings at the date's first payment.
 */
export function applyTargetCap(profile, targetCap) {
  if (!targetCap) return profile;
  const excessCredits = calculateDailyTarget(profile) - calculateDailyTarget(targetCap);
  // `roundUp` discards the floating-point error between two products that are equal.
  return roundUp(excessCredits) > 0 ? targetCap : profile;
}

/** Returns one source's unrounded share of the daily target. */
export function calculateTargetCredits(profile, enabledCount) {
  return calculateDailyTarget(profile) / enabledCount;
}

/** Returns the multiple of `targetCredits` that `value` earns, from 0 to 1.5. */
export function calculateTargetMultiple({ value, goal, baseline }) {
  const startValue = baseline / 2;
  return clamp((value - startValue) / (goal - startValue), 0, MAX_TARGET_MULTIPLE);
}

export function calculateSourceCredits({ value, goal, baseline, targetCredits }) {
  return roundHalfUp(targetCredits * calculateTargetMultiple({ value, goal, baseline }));
}

/** Returns the slope of `calculateSourceCredits`, and its value at the start, goal and maximum. */
export function calculateRatePoints({ goal, baseline, targetCredits }) {
  const startValue = baseline / 2;
  const ratePerUnit = targetCredits / (goal - startValue);
  return {
    ratePerUnit,
    startValue,
    maxValue: startValue + MAX_TARGET_MULTIPLE * (goal - startValue),
    goalCredits: roundHalfUp(targetCredits),
    maxCredits: roundHalfUp(MAX_TARGET_MULTIPLE * targetCredits),
  };
}

/** Returns the most that all sources together pay on one date. */
export function calculateDailyMaximum(profile, enabledCount) {
  if (enabledCount === 0) return 0;
  const targetCredits = calculateTargetCredits(profile, enabledCount);
  return enabledCount * roundHalfUp(MAX_TARGET_MULTIPLE * targetCredits);
}

export function calculatePreload({ weekEarnedCredits, dailyUnlockTargetMin, creditsPerMinute }) {
  const dailyTarget = calculateDailyTarget({ dailyUnlockTargetMin, creditsPerMinute });
  const thresholdCredits = roundUp(PRELOAD_THRESHOLD_MULTIPLE * PRELOAD_DAY_COUNT * dailyTarget);
  return weekEarnedCredits >= thresholdCredits ? roundHalfUp(PRELOAD_SHARE * dailyTarget) : 0;
}

import { clamp, roundHalfUp, roundUp } from './rounding';

export const DAILY_CREDITS = 10;
export const PRELOAD_DAY_COUNT = 7;

const MAX_TARGET_MULTIPLE = 1.5;
const PRELOAD_THRESHOLD_MULTIPLE = 1.2;
const PRELOAD_SHARE = 0.2;

export function calculateDailyTarget({ dailyUnlockTargetMin, creditsPerMinute }) {
  return dailyUnlockTargetMin * creditsPerMinute;
}

/** Returns one source's unrounded share of the daily target. */
export function calculateTargetCredits(profile, enabledCount) {
  return calculateDailyTarget(profile) / enabledCount;
}

export function calculateSourceCredits({ value, goal, baseline, targetCredits }) {
  const startValue = baseline / 2;
  const progress = (value - startValue) / (goal - startValue);
  return roundHalfUp(targetCredits * clamp(progress, 0, MAX_TARGET_MULTIPLE));
}

/** Returns the notable points on the line that `calculateSourceCredits` follows. */
export function calculateRatePoints({ goal, baseline, targetCredits }) {
  const startValue = baseline / 2;
  const ratePerUnit = targetCredits / (goal - startValue);
  return {
    ratePerUnit,
    startValue,
    firstCreditValue: startValue + 0.5 / ratePerUnit,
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

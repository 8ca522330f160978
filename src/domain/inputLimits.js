// The accepted range of every number that the user enters. Forms and services both check these.

export const UNLOCK_TARGET_LIMITS = { min: 5, max: 720, decimalCount: 0 };
export const CONVERSION_RATE_LIMITS = { min: 0.5, max: 3, decimalCount: 1 };
export const RULE_REWARD_LIMITS = { min: 1, max: 240, decimalCount: 0 };

export const GOAL_LIMITS_BY_KIND = {
  breathwork: { min: 3, max: 60, decimalCount: 0 },
  appTime: { min: 5, max: 120, decimalCount: 0 },
  steps: { min: 500, max: 50_000, decimalCount: 0 },
  activeCalories: { min: 50, max: 3000, decimalCount: 0 },
  workout: { min: 5, max: 240, decimalCount: 0 },
  sleep: { min: 4, max: 12, decimalCount: 2 },
  standHours: { min: 2, max: 18, decimalCount: 0 },
};

export const THRESHOLD_LIMITS_BY_KIND = {
  breathwork: { min: 1, max: 120, decimalCount: 0 },
  // iOS measures at most 180 minutes of a source's app time a day.
  appTime: { min: 1, max: 180, decimalCount: 0 },
  steps: { min: 1, max: 100_000, decimalCount: 0 },
  activeCalories: { min: 1, max: 10_000, decimalCount: 0 },
  workout: { min: 1, max: 720, decimalCount: 0 },
  sleep: { min: 0.25, max: 16, decimalCount: 2 },
  standHours: { min: 1, max: 24, decimalCount: 0 },
};

export const FREE_RULE_COUNT = 1;
export const FREE_HISTORY_DAY_COUNT = 7;

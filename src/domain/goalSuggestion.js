import { calculateBaseline, calculateMedian } from './baseline';
import { calculateSourceCredits, calculateTargetCredits, calculateTargetMultiple } from './credits';
import { GOAL_LIMITS_BY_KIND } from './inputLimits';
import { clamp, roundHalfUp } from './rounding';

const MIN_MEASURED_DAY_COUNT = 7;
const MIN_TARGET_MULTIPLE = 0.35;
const MAX_TARGET_MULTIPLE = 1.4;
const MEDIAN_MULTIPLE = 1.1;

// A goal rounds to `fineStep` below `coarseFrom`, and to `coarseStep` from there on.
const MINUTE_STEPS = { fineStep: 1, coarseFrom: 20, coarseStep: 5 };
const STEPS_BY_KIND = {
  steps: { fineStep: 100, coarseFrom: 10_000, coarseStep: 500 },
  activeCalories: { fineStep: 10, coarseFrom: 500, coarseStep: 50 },
  standHours: { fineStep: 1, coarseFrom: Infinity },
  breathwork: MINUTE_STEPS,
  appTime: MINUTE_STEPS,
  workout: MINUTE_STEPS,
};

/**
 * Returns a better-fitting `{ goal, median, medianCredits, goalCredits }`, or `null`. `dailyValues`
 * are those of the last 14 days, and `medianCredits` is what the median earns under the new goal.
 */
export function suggestGoal({ kind, goal: currentGoal, dailyValues, targetCredits }) {
  const measuredValues = dailyValues.filter((value) => value !== null);
  if (kind === 'sleep' || measuredValues.length < MIN_MEASURED_DAY_COUNT) return null;

  const median = calculateMedian(measuredValues);
  const createMedianDay = (goal) => ({
    value: median,
    goal,
    baseline: calculateBaseline({ dailyValues, goal }),
  });
  const targetMultiple = calculateTargetMultiple(createMedianDay(currentGoal));
  if (targetMultiple >= MIN_TARGET_MULTIPLE && targetMultiple <= MAX_TARGET_MULTIPLE) return null;

  const goal = roundGoal(kind, MEDIAN_MULTIPLE * median);
  // A median of 0 earns nothing under any goal.
  if (goal === currentGoal || median === 0) return null;
  return {
    goal,
    median,
    medianCredits: calculateSourceCredits({ ...createMedianDay(goal), targetCredits }),
    goalCredits: roundHalfUp(targetCredits),
  };
}

/** Calls `suggestGoal` for a source of the snapshot, with the target of a day without a cap. */
export function suggestSourceGoal(source, profile) {
  return suggestGoal({
    ...source,
    targetCredits: calculateTargetCredits(profile, source.shareCount),
  });
}

function roundGoal(kind, value) {
  const { fineStep, coarseFrom, coarseStep } = STEPS_BY_KIND[kind];
  const { min, max } = GOAL_LIMITS_BY_KIND[kind];
  const step = value < coarseFrom ? fineStep : coarseStep;
  return clamp(roundHalfUp(value / step) * step, min, max);
}

// "Usage before" is the minutes a day that the user spent in the locked apps before Fairtime.

export const USAGE_BEFORE_LIMITS = { min: 1, max: 1440, decimalCount: 0, isOptional: true };

/** The id under which `dismissalDates` records that the figure was given, measured or skipped. */
export const USAGE_BEFORE_NOTICE_ID = 'usageBefore';

/**
 * Compares `averageMinutes` with the usage before Fairtime, or with the daily target while that is
 * unknown. `changePercent` is a whole number, negative for a fall.
 */
export function compareAverage(averageMinutes, { usageBeforeMin, dailyUnlockTargetMin }) {
  const referenceMinutes = usageBeforeMin ?? dailyUnlockTargetMin;
  return {
    reference: usageBeforeMin === null ? 'target' : 'before',
    referenceMinutes,
    changePercent: Math.round((100 * averageMinutes) / referenceMinutes) - 100,
  };
}

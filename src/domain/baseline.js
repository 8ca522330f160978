import { clamp } from './rounding';

export const BASELINE_DAY_COUNT = 14;

const MIN_MEASURED_DAY_COUNT = 3;

export function calculateBaseline({ dailyValues, goal }) {
  return evaluateBaseline({ dailyValues, goal }).baseline;
}

/** Returns the baseline and its `basis`: `default`, `median`, `lowerLimit` or `upperLimit`. */
export function evaluateBaseline({ dailyValues, goal }) {
  const measuredValues = dailyValues.filter((value) => value !== null);
  if (measuredValues.length < MIN_MEASURED_DAY_COUNT) {
    return { baseline: goal / 2, basis: 'default' };
  }
  const median = calculateMedian(measuredValues);
  const baseline = clamp(median, (goal * 40) / 100, (goal * 150) / 100);
  if (baseline === median) return { baseline, basis: 'median' };
  return { baseline, basis: baseline > median ? 'lowerLimit' : 'upperLimit' };
}

export function calculateMedian(values) {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

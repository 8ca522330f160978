const MAX_INTERVAL_COUNT = 3;
const STEP_FACTORS = [1, 2, 3, 5, 10];

/**
 * Returns evenly spaced round values, highest first, that include 0 and cover `minValue` (0 or
 * less) through `maxValue`. At most `MAX_INTERVAL_COUNT` intervals lie on either side of 0.
 */
export function listAxisTicks(minValue, maxValue) {
  const minStep = Math.max(1, Math.max(maxValue, -minValue) / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * STEP_FACTORS.find((factor) => factor * magnitude >= minStep);
  const upperCount = Math.max(1, Math.ceil(maxValue / step));
  const lowerCount = Math.ceil(-minValue / step);
  return Array.from(
    { length: upperCount + lowerCount + 1 },
    (_, index) => (upperCount - index) * step,
  );
}

// After a reboot, only the wall clock tells how much of an unlock is left, and it can be set back.
// Thresholds of use give a lower bound of the elapsed time that depends on neither clock's value.

import { MINUTE_MS } from '../../domain/dates';

const STEP_MINUTES = 5;

/** Returns one `{ eventName, minutes }` for each step of use before `totalMinutes`, in order. */
export function listProgressSteps(totalMinutes) {
  return Array.from({ length: Math.ceil(totalMinutes / STEP_MINUTES) - 1 }, (_, index) => {
    const minutes = (index + 1) * STEP_MINUTES;
    // The padding keeps one name from being a prefix of another.
    return { eventName: `minutesUsed${String(minutes).padStart(3, '0')}`, minutes };
  });
}

/**
 * Returns the time in use that `timestamps` prove: the registration, then each threshold in order.
 * A threshold counts for at most the time since the previous one, since iOS can send them in a burst.
 */
export function calculateUsedMs(timestamps) {
  const gapsMs = timestamps.slice(1).map((timestampMs, index) => timestampMs - timestamps[index]);
  return gapsMs.reduce(
    (sum, gapMs) => sum + Math.min(Math.abs(gapMs), STEP_MINUTES * MINUTE_MS),
    0,
  );
}

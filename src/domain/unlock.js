import { SECOND_MS } from './dates';
import { roundDown, roundUp } from './rounding';

export const UNLOCK_MINUTES = { min: 5, max: 240, step: 5 };

const DEFAULT_UNLOCK_MINUTES = 15;
const CLOCK_DRIFT_TOLERANCE_MS = 2 * SECOND_MS;

export function isValidUnlockLength(minutes) {
  const { min, max, step } = UNLOCK_MINUTES;
  return minutes >= min && minutes <= max && minutes % step === 0;
}

export function calculateUnlockCost({ minutes, creditsPerMinute }) {
  return roundUp(minutes * creditsPerMinute);
}

export function quoteUnlock({ minutes, creditsPerMinute, balance }) {
  const cost = calculateUnlockCost({ minutes, creditsPerMinute });
  return { cost, missingCredits: Math.max(0, cost - balance), remainingBalance: balance - cost };
}

/** Suggests a short unlock that the balance covers, so that Confirm works at once. */
export function chooseDefaultMinutes(affordableMinutes) {
  return affordableMinutes >= DEFAULT_UNLOCK_MINUTES ? DEFAULT_UNLOCK_MINUTES : UNLOCK_MINUTES.min;
}

/** Returns the most minutes that `balance` buys, in whole slider steps. */
export function calculateAffordableMinutes({ balance, creditsPerMinute }) {
  return roundDown(balance / creditsPerMinute / UNLOCK_MINUTES.step) * UNLOCK_MINUTES.step;
}

/** Expresses a deadline `remainingMs` from now on both the wall clock and the uptime clock. */
export function createDeadline({ nowMs, uptimeMs }, remainingMs) {
  return {
    endAt: nowMs + remainingMs,
    anchorUptimeMs: uptimeMs,
    endUptimeMs: uptimeMs + remainingMs,
  };
}

/** Takes the smaller remainder of the two clocks, so setting the wall clock back adds no time. */
export function calculateRemainingMs(deadline, { nowMs, uptimeMs }) {
  const wallRemainderMs = deadline.endAt - nowMs;
  return Math.max(0, Math.min(wallRemainderMs, calculateUptimeRemainderMs(deadline, uptimeMs)));
}

/** Whether the two clocks disagree about the deadline, after a clock change or a reboot. */
export function hasDeadlineDrifted(deadline, { nowMs, uptimeMs }) {
  const driftMs = deadline.endAt - nowMs - (deadline.endUptimeMs - uptimeMs);
  return Math.abs(driftMs) > CLOCK_DRIFT_TOLERANCE_MS;
}

function calculateUptimeRemainderMs({ anchorUptimeMs, endUptimeMs }, uptimeMs) {
  const hasRebooted = uptimeMs < anchorUptimeMs;
  // After a reboot, the new uptime is a lower bound of the time since the anchor.
  const elapsedMs = hasRebooted ? uptimeMs : uptimeMs - anchorUptimeMs;
  return endUptimeMs - anchorUptimeMs - elapsedMs;
}

import { SECOND_MS } from './dates';

const CLOCK_DRIFT_TOLERANCE_MS = 2 * SECOND_MS;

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

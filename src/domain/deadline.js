import { MINUTE_MS, SECOND_MS } from './dates';

export const DEADLINE_TOLERANCE_MS = 2 * SECOND_MS;

const MAX_ANCHOR_AGE_MS = MINUTE_MS;

/** Expresses a deadline `remainingMs` from now on both the wall clock and the uptime clock. */
export function createDeadline({ nowMs, uptimeMs, bootId }, remainingMs) {
  return {
    endAt: nowMs + remainingMs,
    bootId,
    anchorUptimeMs: uptimeMs,
    endUptimeMs: uptimeMs + remainingMs,
  };
}

/**
 * Within the deadline's boot only uptime counts, so a clock change neither adds nor removes time.
 * After a reboot the wall clock counts, limited by the time that has certainly elapsed.
 */
export function calculateRemainingMs(deadline, clocks) {
  const { endAt, anchorUptimeMs, endUptimeMs } = deadline;
  const { nowMs, uptimeMs } = clocks;
  if (isSameBoot(deadline, clocks)) return Math.max(0, endUptimeMs - uptimeMs);
  // A deadline of version 1 has no `bootId`, so only a lower uptime proves a reboot.
  const canBeSameBoot = deadline.bootId === null && uptimeMs >= anchorUptimeMs;
  const minElapsedMs = canBeSameBoot ? uptimeMs - anchorUptimeMs : uptimeMs;
  return Math.max(0, Math.min(endAt - nowMs, endUptimeMs - anchorUptimeMs - minElapsedMs));
}

export function isSameBoot(deadline, { bootId }) {
  return deadline.bootId === bootId;
}

/**
 * Returns the deadline that ends `remainingMs` from now, or `null` if `deadline` needs no update.
 * A recent anchor limits what a reboot can hide. `endAt` moves only when the clocks disagree.
 */
export function realignDeadline(deadline, clocks, remainingMs) {
  const alignedDeadline = createDeadline(clocks, remainingMs);
  if (Math.abs(alignedDeadline.endAt - deadline.endAt) > DEADLINE_TOLERANCE_MS) {
    return alignedDeadline;
  }
  const isAnchorRecent =
    isSameBoot(deadline, clocks) && clocks.uptimeMs - deadline.anchorUptimeMs < MAX_ANCHOR_AGE_MS;
  return isAnchorRecent ? null : { ...alignedDeadline, endAt: deadline.endAt };
}

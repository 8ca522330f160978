// Within one boot, uptime shows whether the wall clock was changed. An offset is the wall clock
// minus the uptime, and `clocks` is `{ nowMs, uptimeMs, bootId }`. A clock anchor holds:
//   bootId             the boot that the other fields describe
//   trustedOffsetMs    the offset at the boot's first run, or of a clock kept for 24 hours since
//   wallOffsetMs       the offset last seen, and keptSinceUptimeMs, when it was first seen
//   waitedMs           the time for which an earlier clock has been kept, carried over a reboot
//   grantBootId, grantOffsetMs, grantDate    the trusted clock and date of the last daily grant

import { DAY_MS, getLocalDate, MINUTE_MS } from './dates';

export const CLOCK_ACCEPTANCE_MS = DAY_MS;

// Network time corrects a clock by seconds.
const OFFSET_TOLERANCE_MS = MINUTE_MS;

/** Returns `anchor` updated with what `clocks` show. */
export function advanceAnchor(anchor, { nowMs, uptimeMs, bootId }) {
  const offsetMs = nowMs - uptimeMs;
  if (anchor.bootId !== bootId) {
    const keptSinceUptimeMs = anchor.waitedMs > 0 ? -anchor.waitedMs : uptimeMs;
    return {
      ...anchor,
      bootId,
      trustedOffsetMs: offsetMs,
      wallOffsetMs: offsetMs,
      keptSinceUptimeMs,
    };
  }
  if (!isSameOffset(offsetMs, anchor.wallOffsetMs)) {
    return { ...anchor, wallOffsetMs: offsetMs, keptSinceUptimeMs: uptimeMs };
  }
  const isAccepted = uptimeMs - anchor.keptSinceUptimeMs >= CLOCK_ACCEPTANCE_MS;
  return isAccepted ? { ...anchor, trustedOffsetMs: anchor.wallOffsetMs } : anchor;
}

/** Returns the wall clock, or the time that uptime predicts while a change is not yet accepted. */
export function getTrustedNowMs(anchor, clocks) {
  const { trustedOffsetMs } = advanceAnchor(anchor, clocks);
  const predictedMs = clocks.uptimeMs + trustedOffsetMs;
  return isSameOffset(clocks.nowMs, predictedMs) ? clocks.nowMs : predictedMs;
}

/** Returns the uptime for which the wall clock has not been changed. */
export function getKeptDurationMs(anchor, clocks) {
  return clocks.uptimeMs - advanceAnchor(anchor, clocks).keptSinceUptimeMs;
}

/** Returns the anchor's fields for a daily grant made now. */
export function createGrantStamp(anchor, clocks) {
  const trustedNowMs = getTrustedNowMs(anchor, clocks);
  return {
    grantBootId: clocks.bootId,
    grantOffsetMs: trustedNowMs - clocks.uptimeMs,
    grantDate: getLocalDate(trustedNowMs),
  };
}

/** Uptime cannot tell after a reboot, and the date alone then decides. */
export function hasDayBegunSinceGrant({ grantBootId, grantOffsetMs, grantDate }, clocks) {
  if (grantBootId !== clocks.bootId) return true;
  const predictedMs = clocks.uptimeMs + grantOffsetMs;
  return (
    getLocalDate(isSameOffset(clocks.nowMs, predictedMs) ? clocks.nowMs : predictedMs) > grantDate
  );
}

function isSameOffset(firstMs, secondMs) {
  return Math.abs(firstMs - secondMs) <= OFFSET_TOLERANCE_MS;
}

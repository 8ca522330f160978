// What the system's `enforcement` status proves about a session. It is `null` when unreadable.

import { calculateRemainingMs, isSameBoot } from './deadline';

/** After a reboot the wall clock can be wrong, so the system's record of the end takes priority. */
export function calculateEnforcedRemainingMs(session, clocks, enforcement) {
  const remainingMs = calculateRemainingMs(session, clocks);
  if (!enforcement || isSameBoot(session, clocks)) return remainingMs;
  const isScheduled = enforcement.scheduledEndAt === session.endAt;
  if (isScheduled && Number.isFinite(enforcement.remainingMs)) {
    // The system's remainder allows for the clock changes since `endAt` was set, so it replaces it.
    const endAt = clocks.nowMs + enforcement.remainingMs;
    return calculateRemainingMs({ ...session, endAt }, clocks);
  }
  return !isScheduled && enforcement.lastEndedAt === session.endAt ? 0 : remainingMs;
}

/** Whether the apps are open, or were opened, until the end of `session`. */
export function hasSystemLiftedShield(session, enforcement) {
  if (!enforcement) return false;
  const { lastLiftedEndAt, scheduledEndAt, isShieldUp } = enforcement;
  return lastLiftedEndAt === session.endAt || (scheduledEndAt === session.endAt && !isShieldUp);
}

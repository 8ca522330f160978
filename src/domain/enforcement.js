// What the system's `enforcement` status proves about a session. It is `null` when unreadable.

import { calculateRemainingMs, isSameBoot } from './deadline';

/** After a reboot the wall clock can be wrong, so the system's record of the end takes priority. */
export function calculateEnforcedRemainingMs(session, clocks, enforcement) {
  const remainingMs = calculateRemainingMs(session, clocks);
  if (!enforcement || isSameBoot(session, clocks)) return remainingMs;
  if (enforcement.scheduledEndAt === session.endAt) {
    return Math.min(remainingMs, enforcement.remainingMs ?? Infinity);
  }
  return enforcement.lastEndedAt === session.endAt ? 0 : remainingMs;
}

/** Whether the apps are open, or were opened, until the end of `session`. */
export function hasSystemLiftedShield(session, enforcement) {
  if (!enforcement) return false;
  const { lastLiftedEndAt, scheduledEndAt, isShieldUp } = enforcement;
  return lastLiftedEndAt === session.endAt || (scheduledEndAt === session.endAt && !isShieldUp);
}

import { getLocalDate } from '../../domain/dates';
import { calculateRemainingMs } from '../../domain/deadline';

export function getToday(clock) {
  return getLocalDate(clock.getNowMs());
}

export function readClocks(clock) {
  return {
    nowMs: Math.round(clock.getNowMs()),
    uptimeMs: Math.round(clock.getUptimeMs()),
    bootId: clock.getBootId(),
  };
}

/** Returns the time left in an unlock `session`, or 0 when `session` is `null`. */
export function getRemainingMs(clock, session) {
  return session ? calculateRemainingMs(session, readClocks(clock)) : 0;
}

/** Returns the `at` and `date` fields of a ledger entry written now. */
export function createEntryTimestamp(clock) {
  const at = clock.getNowMs();
  return { at, date: getLocalDate(at) };
}

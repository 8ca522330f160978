import { getLocalDate, getTimestampMs, HOUR_MS, MINUTE_MS, shiftDate } from './dates';

export const CHANGE_WINDOW = { startMinute: 9 * 60, endMinute: 18 * 60, minDelayHours: 6 };
export const STRICT_MODE_UNDO_MINUTES = 15;

const STRICT_MODE_OFF = {
  isOn: false,
  isHoldingChanges: false,
  undoEndAt: null,
  windowState: 'unrequested',
  changeWindow: null,
};

export function isStrictModeOn(profile) {
  return profile.strictModeStartAt !== null;
}

/** Returns the `{ startAt, endAt }` of the change window for a request made at `nowMs`. */
export function calculateChangeWindow(nowMs) {
  const { startMinute, endMinute, minDelayHours } = CHANGE_WINDOW;
  const earliestMs = nowMs + minDelayHours * HOUR_MS;
  const earliestDate = getLocalDate(earliestMs);
  const isTooSoon = getTimestampMs(earliestDate, startMinute) < earliestMs;
  const date = isTooSoon ? shiftDate(earliestDate, 1) : earliestDate;
  return { startAt: getTimestampMs(date, startMinute), endAt: getTimestampMs(date, endMinute) };
}

/**
 * Returns the state of strict mode at `nowMs`. `windowState` is `unrequested`, `waiting` or `open`.
 * `changeWindow` is the requested window, or else the one that a request would open. `undoEndAt` is
 * `null` unless turning strict mode on can still be undone.
 */
export function evaluateStrictMode(profile, nowMs) {
  if (!isStrictModeOn(profile)) return STRICT_MODE_OFF;
  const { strictModeStartAt, changeWindowStartAt: startAt, changeWindowEndAt: endAt } = profile;
  const undoEndAt = strictModeStartAt + STRICT_MODE_UNDO_MINUTES * MINUTE_MS;
  const isRequested = endAt !== null && nowMs < endAt;
  const isOpen = isRequested && nowMs >= startAt;
  const closedState = isRequested ? 'waiting' : 'unrequested';
  return {
    isOn: true,
    isHoldingChanges: !isOpen,
    undoEndAt: nowMs >= strictModeStartAt && nowMs < undoEndAt ? undoEndAt : null,
    windowState: isOpen ? 'open' : closedState,
    changeWindow: isRequested ? { startAt, endAt } : calculateChangeWindow(nowMs),
  };
}

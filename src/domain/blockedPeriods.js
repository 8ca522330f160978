// A blocked period is `{ id, name, startMinute, endMinute, weekdays }`. The minutes are local times
// of day, and `weekdays` are the days on which it starts. A slot is one 15-minute step of the week,
// indexed from Sunday 00:00.

import { getWallTimeMs, MINUTE_MS } from './dates';
import { ALL_WEEKDAYS, WORKING_WEEKDAYS } from './rules';

export const MINUTES_PER_DAY = 24 * 60;
export const PERIOD_MINUTES = { min: 0, max: MINUTES_PER_DAY - 15, step: 15 };
export const MAX_PERIOD_COUNT = 10;
export const MAX_PERIOD_NAME_LENGTH = 30;

export const PERIOD_PRESETS = {
  night: { startMinute: 23 * 60, endMinute: 7 * 60, weekdays: ALL_WEEKDAYS },
  work: { startMinute: 9 * 60, endMinute: 17 * 60, weekdays: WORKING_WEEKDAYS },
};

const SLOT_MS = PERIOD_MINUTES.step * MINUTE_MS;
const SLOTS_PER_DAY = MINUTES_PER_DAY / PERIOD_MINUTES.step;
const SLOTS_PER_WEEK = 7 * SLOTS_PER_DAY;
// 1 January 1970 was a Thursday.
const EPOCH_SLOT_INDEX = 4 * SLOTS_PER_DAY;

/** Returns the invalid fields of `period`, of `name`, `times` and `weekdays`. */
export function listInvalidFields({ name, startMinute, endMinute, weekdays }) {
  const { min, max, step } = PERIOD_MINUTES;
  const isValidMinute = (minute) => minute >= min && minute <= max && minute % step === 0;
  const nameLength = name.trim().length;
  const isValidByField = {
    name: nameLength > 0 && nameLength <= MAX_PERIOD_NAME_LENGTH,
    times: isValidMinute(startMinute) && isValidMinute(endMinute) && startMinute !== endMinute,
    weekdays: weekdays.length > 0 && weekdays.every((weekday) => ALL_WEEKDAYS.includes(weekday)),
  };
  return Object.keys(isValidByField).filter((field) => !isValidByField[field]);
}

export function calculatePeriodMinutes({ startMinute, endMinute }) {
  return (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Whether `period` covers 03:00 on some day. */
export function isNightPeriod(period) {
  const minutesBefore = calculatePeriodMinutes({ ...period, endMinute: 3 * 60 });
  return minutesBefore < calculatePeriodMinutes(period);
}

/** Returns the `{ startMinute, endMinute }` parts of `period` that fall on `weekday`. */
export function listPeriodParts({ startMinute, endMinute, weekdays }, weekday) {
  const startsToday = weekdays.includes(weekday);
  if (startMinute <= endMinute) return startsToday ? [{ startMinute, endMinute }] : [];
  const continuesToday = endMinute > 0 && weekdays.includes((weekday + 6) % 7);
  return [
    continuesToday && { startMinute: 0, endMinute },
    startsToday && { startMinute, endMinute: MINUTES_PER_DAY },
  ].filter(Boolean);
}

/** Whether `periods` cover every minute of the week that `previousPeriods` cover. */
export function coversPreviousPeriods(periods, previousPeriods) {
  const coverage = createCoverage(periods);
  return createCoverage(previousPeriods).every((isCovered, index) => !isCovered || coverage[index]);
}

/**
 * Returns the run of overlapping or adjacent periods that covers `nowMs`, or else the next one, as
 * `{ isActive, startMs, endMs }`. An active run has no `startMs`, and its `endMs` is `null` when the
 * whole week is covered. Returns `null` without periods.
 */
export function findBlockedInterval(periods, nowMs) {
  if (periods.length === 0) return null;
  const coverage = createCoverage(periods);
  if (coverage[getSlotIndex(nowMs)]) {
    const endMs = coverage.every(Boolean) ? null : findCoverageChangeMs(coverage, nowMs);
    return { isActive: true, startMs: null, endMs };
  }
  const startMs = findCoverageChangeMs(coverage, nowMs);
  return { isActive: false, startMs, endMs: findCoverageChangeMs(coverage, startMs) };
}

/** Returns one boolean per slot: whether a period covers it. */
function createCoverage(periods) {
  const coverage = new Array(SLOTS_PER_WEEK).fill(false);
  for (const period of periods) {
    for (const weekday of ALL_WEEKDAYS) {
      const toSlotIndex = (minute) => weekday * SLOTS_PER_DAY + minute / PERIOD_MINUTES.step;
      for (const { startMinute, endMinute } of listPeriodParts(period, weekday)) {
        coverage.fill(true, toSlotIndex(startMinute), toSlotIndex(endMinute));
      }
    }
  }
  return coverage;
}

function getSlotIndex(timestampMs) {
  return (Math.floor(getWallTimeMs(timestampMs) / SLOT_MS) + EPOCH_SLOT_INDEX) % SLOTS_PER_WEEK;
}

/** Returns the first timestamp after `fromMs` whose coverage differs from that of `fromMs`. */
function findCoverageChangeMs(coverage, fromMs) {
  const fromIndex = getSlotIndex(fromMs);
  const isCovered = coverage[fromIndex];
  let slotCount = 1;
  while (coverage[(fromIndex + slotCount) % SLOTS_PER_WEEK] === isCovered) slotCount += 1;

  const slotStartMs = fromMs - (getWallTimeMs(fromMs) % SLOT_MS);
  const changeMs = slotStartMs + slotCount * SLOT_MS;
  const transitionMs = findOffsetTransitionMs(slotStartMs, changeMs);
  if (transitionMs === null) return changeMs;
  // Daylight saving skips or repeats slots, so the search restarts at the transition.
  const changesAtTransition = coverage[getSlotIndex(transitionMs)] !== isCovered;
  return changesAtTransition ? transitionMs : findCoverageChangeMs(coverage, transitionMs);
}

/** Bisects the slots up to `endMs` for the first with another UTC offset than `startMs`, if any. */
function findOffsetTransitionMs(startMs, endMs) {
  const getOffsetMs = (timestampMs) => getWallTimeMs(timestampMs) - timestampMs;
  const startOffsetMs = getOffsetMs(startMs);
  if (getOffsetMs(endMs) === startOffsetMs) return null;
  let [lowMs, highMs] = [startMs, endMs];
  while (highMs - lowMs > SLOT_MS) {
    const middleMs = lowMs + Math.floor((highMs - lowMs) / SLOT_MS / 2) * SLOT_MS;
    if (getOffsetMs(middleMs) === startOffsetMs) lowMs = middleMs;
    else highMs = middleMs;
  }
  return highMs;
}

import { getDayBounds, getLocalDate, MINUTE_MS } from '../../domain/dates';

// A tally is one selection's count for one date:
//
//   date               the local date
//   minutes            the minutes counted so far, across registrations
//   registeredAt       when the selection's monitor was last registered
//   lastCountedAt      the time of the last counted event, or of the start of the count
//   countedEventNames  the thresholds counted on this date since `registeredAt`

export const USAGE_STEP_MINUTES = 5;
const MIN_EVENT_GAP_MS = 4 * MINUTE_MS;
// Registering again discards the step in progress, which a single rejected event does not justify.
const MIN_BURST_EVENT_COUNT = 2;

/** Returns the tally of a monitor registered at `nowMs`, with the minutes already counted today. */
export function createUsageCounter(nowMs, minutes) {
  return {
    date: getLocalDate(nowMs),
    minutes,
    registeredAt: nowMs,
    lastCountedAt: nowMs,
    countedEventNames: [],
  };
}

/**
 * Adds the plausible `events` (`{ eventName, firedAt }`, oldest first) to `tally`. Each threshold
 * counts once, and only if enough time has passed for a step of real use.
 */
export function updateUsageCounter(tally, events, nowMs) {
  let updatedTally = advanceCounterDate(tally, getLocalDate(nowMs));
  for (const { eventName, firedAt } of listUncountedEvents(updatedTally, events, nowMs)) {
    if (firedAt - updatedTally.lastCountedAt < MIN_EVENT_GAP_MS) continue;
    updatedTally = {
      ...updatedTally,
      minutes: updatedTally.minutes + USAGE_STEP_MINUTES,
      lastCountedAt: firedAt,
      countedEventNames: [...updatedTally.countedEventNames, eventName],
    };
  }
  return updatedTally;
}

/** Whether thresholds fired without counting. iOS does not send those again on the same date. */
export function hasBurst(updatedTally, events, nowMs) {
  return listUncountedEvents(updatedTally, events, nowMs).length >= MIN_BURST_EVENT_COUNT;
}

function advanceCounterDate(tally, date) {
  if (tally.date === date) return tally;
  const lastCountedAt = getCountStartMs(tally.registeredAt, date);
  return { ...tally, date, minutes: 0, lastCountedAt, countedEventNames: [] };
}

function listUncountedEvents({ date, registeredAt, countedEventNames }, events, nowMs) {
  const startMs = getCountStartMs(registeredAt, date);
  return events.filter(
    ({ eventName, firedAt }) =>
      firedAt >= startMs && firedAt <= nowMs && !countedEventNames.includes(eventName),
  );
}

function getCountStartMs(registeredAt, date) {
  return Math.max(registeredAt, getDayBounds(date).startMs);
}

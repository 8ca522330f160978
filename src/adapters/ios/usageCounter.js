import { MINUTE_MS } from '../../domain/dates';

// A counter turns one monitor's callbacks into minutes:
//
//   registeredAt    when the monitor was last registered
//   lastCountedAt   the time of the last counted threshold, or of the start of the count
//   readingsByDate  for each local date:
//     minutes             the minutes counted, across registrations
//     readAt              when `minutes` was reached
//     countedEventNames   the thresholds counted since `registeredAt`
//     rejectedEventNames  the thresholds that fired too soon since `registeredAt`

export const USAGE_STEP_MINUTES = 5;
const MIN_EVENT_GAP_MS = 4 * MINUTE_MS;
// Registering again discards the step in progress, which a single rejected event does not justify.
const MIN_BURST_EVENT_COUNT = 2;

/** Returns the counter of a monitor registered at `nowMs`, which keeps the minutes counted before. */
export function createUsageCounter(nowMs, readingsByDate = {}) {
  const entries = Object.entries(readingsByDate).map(([date, { minutes, readAt }]) => [
    date,
    createReading(minutes, readAt),
  ]);
  return { registeredAt: nowMs, lastCountedAt: nowMs, readingsByDate: Object.fromEntries(entries) };
}

/**
 * Adds the plausible `callbacks` (oldest first) to `counter`. Each threshold counts once a date, and
 * only if enough time has passed for a step of real use. Adding a callback again changes nothing.
 * A callback with `isExcluded` uses up its threshold and adds no minutes.
 */
export function countCallbacks(counter, callbacks, nowMs) {
  return callbacks
    .filter(({ firedAt }) => firedAt >= counter.registeredAt && firedAt <= nowMs)
    .reduce(countCallback, counter);
}

/** Whether thresholds fired without counting. iOS does not send those again on the same date. */
export function hasBurst(counter, date) {
  return counter.readingsByDate[date]?.rejectedEventNames.length >= MIN_BURST_EVENT_COUNT;
}

function countCallback(counter, callback) {
  if (callback.callbackName === 'intervalDidStart') return startDate(counter, callback);
  if (callback.callbackName === 'eventDidReachThreshold') return countThreshold(counter, callback);
  return counter;
}

// iOS starts an interval at the first use of the phone, so a date without thresholds is a true zero.
function startDate(counter, { date, firedAt }) {
  if (counter.readingsByDate[date]) return counter;
  return setReading({ ...counter, lastCountedAt: firedAt }, date, createReading(0, firedAt));
}

function countThreshold(counter, { date, eventName, firedAt, isExcluded }) {
  const reading = counter.readingsByDate[date] ?? createReading(0, firedAt);
  if (reading.countedEventNames.includes(eventName)) return counter;
  const otherRejectedNames = reading.rejectedEventNames.filter((name) => name !== eventName);
  if (firedAt - counter.lastCountedAt < MIN_EVENT_GAP_MS) {
    const rejectedEventNames = [...otherRejectedNames, eventName];
    return setReading(counter, date, { ...reading, rejectedEventNames });
  }
  return setReading({ ...counter, lastCountedAt: firedAt }, date, {
    minutes: reading.minutes + (isExcluded ? 0 : USAGE_STEP_MINUTES),
    readAt: firedAt,
    countedEventNames: [...reading.countedEventNames, eventName],
    rejectedEventNames: otherRejectedNames,
  });
}

export function createReading(minutes, readAt) {
  return { minutes, readAt, countedEventNames: [], rejectedEventNames: [] };
}

function setReading(counter, date, reading) {
  return { ...counter, readingsByDate: { ...counter.readingsByDate, [date]: reading } };
}

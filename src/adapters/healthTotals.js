import { getDayBounds, getLocalDate, HOUR_MS, MINUTE_MS } from '../domain/dates';
import { clipIntervals, mergeIntervals, sumDurationsMs } from '../domain/intervals';

const SESSION_QUERY_MARGIN_MS = 24 * HOUR_MS;
const MAX_SLEEP_GAP_MS = HOUR_MS;

/** Returns the range to query so that a session that crosses a midnight of `date` is complete. */
export function getSessionQueryRange(date) {
  const { startMs, endMs } = getDayBounds(date);
  return { startMs: startMs - SESSION_QUERY_MARGIN_MS, endMs: endMs + SESSION_QUERY_MARGIN_MS };
}

/**
 * Totals `[{ periodKey, recorderKey, value }]`, rounded to an integer; `null` without entries.
 * Recorders measure the same activity, so only the largest recorder of each period counts.
 */
export function calculateQuantityTotal(entries) {
  if (entries.length === 0) return null;
  const periodTotals = groupEntries(entries, 'periodKey').map((periodEntries) =>
    Math.max(...groupEntries(periodEntries, 'recorderKey').map(sumEntryValues)),
  );
  return Math.round(periodTotals.reduce((total, periodTotal) => total + periodTotal));
}

/** Returns the whole minutes of `date` that `intervals` cover; `null` if they cover none of it. */
export function calculateWorkoutMinutes(intervals, date) {
  const dayIntervals = clipIntervals(mergeIntervals(intervals), getDayBounds(date));
  if (dayIntervals.length === 0) return null;
  return Math.floor(sumDurationsMs(dayIntervals) / MINUTE_MS);
}

/**
 * Returns the hours asleep, rounded down to two decimals, in the sessions that end on `date`;
 * `null` without any. `records` is `[{ startMs, endMs, asleepIntervals }]`. Records at most
 * `MAX_SLEEP_GAP_MS` apart form one session, so waking before midnight does not split a night.
 */
export function calculateSleepHours(records, date) {
  const asleepIntervals = mergeIntervals(records.flatMap((record) => record.asleepIntervals));
  const countedIntervals = findSleepSessions(records)
    .filter((session) => getLocalDate(session.endMs) === date)
    .flatMap((session) => clipIntervals(asleepIntervals, session));
  if (countedIntervals.length === 0) return null;
  return Math.floor(sumDurationsMs(countedIntervals) / (HOUR_MS / 100)) / 100;
}

function findSleepSessions(records) {
  const paddedRecords = records.map((record) => shiftEnd(record, MAX_SLEEP_GAP_MS));
  return mergeIntervals(paddedRecords).map((session) => shiftEnd(session, -MAX_SLEEP_GAP_MS));
}

function shiftEnd({ startMs, endMs }, offsetMs) {
  return { startMs, endMs: endMs + offsetMs };
}

function groupEntries(entries, keyName) {
  const groupsByKey = new Map();
  for (const entry of entries) {
    const key = entry[keyName];
    if (!groupsByKey.has(key)) groupsByKey.set(key, []);
    groupsByKey.get(key).push(entry);
  }
  return [...groupsByKey.values()];
}

function sumEntryValues(entries) {
  return entries.reduce((total, entry) => total + entry.value, 0);
}

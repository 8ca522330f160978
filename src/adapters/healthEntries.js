// Decides what counts on one date, for both platforms.
//
// A sample is `{ startMs, endMs, recorder: { key, label, recorderType }, exclusion }`, with a
// `value` (steps, calories, stand hours) or `activeIntervals` (workouts, sleep). An entry is
// `{ recorder, value, endMs, exclusion }`, and counts if its `exclusion` is `null`.

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/dates';
import {
  clipIntervals,
  getEnclosingInterval,
  includesTimestamp,
  mergeIntervals,
  splitInterval,
  subtractIntervals,
  sumDurationsMs,
} from '../domain/intervals';
import { measureSharedValue, selectNonOverlappingSamples } from './healthOverlap';

const MAX_SLEEP_GAP_MS = HOUR_MS;

/** Returns the range to query so that a session that crosses an end of `dateRanges` is complete. */
export function getSessionQueryRange(dateRanges) {
  const { startMs, endMs } = getEnclosingInterval(dateRanges);
  return { startMs: startMs - DAY_MS, endMs: endMs + DAY_MS };
}

/** `samples` belong to one date. Those outside the largest non-overlapping total do not count. */
export function listQuantityEntries(samples) {
  const selectedSamples = new Set(selectNonOverlappingSamples(samples.filter(isVerified)));
  return samples.map((sample) => ({
    ...sample,
    exclusion: sample.exclusion ?? (selectedSamples.has(sample) ? null : 'overlap'),
  }));
}

/** Excludes the part of each of `entries` that `previousEntries`, of the date before, have counted. */
export function excludePreviousDate(entries, previousEntries) {
  const { startMs } = getEnclosingInterval(entries);
  const countedEntries = previousEntries.filter(
    (entry) => isVerified(entry) && entry.endMs > startMs - MINUTE_MS,
  );
  return entries.flatMap((entry) => {
    const sharedValue = isVerified(entry) ? measureSharedValue(entry, countedEntries) : 0;
    if (sharedValue === 0) return [entry];
    return [
      { ...entry, value: entry.value - sharedValue },
      { ...entry, value: sharedValue, exclusion: 'overlap' },
    ];
  });
}

/** Returns the active milliseconds inside `range`, so a workout is split at midnight. */
export function listWorkoutEntries(samples, range) {
  return listDurationEntries(samples, (intervals) => clipIntervals(intervals, range));
}

/**
 * Returns the milliseconds asleep in the sessions that end inside `range`. A session also ends at
 * each of `paidAtTimes`, so sleep that an earlier date has paid for stays on that date.
 */
export function listSleepEntries(samples, range, { paidAtTimes = [] } = {}) {
  const verifiedSamples = samples.filter(isVerified);
  const entries = listSessionEntries(verifiedSamples, range, paidAtTimes);
  const excludedEntries = groupItems(
    samples.filter((sample) => !isVerified(sample)),
    (sample) => sample.exclusion,
  ).flatMap((excludedSamples) => listSessionEntries(excludedSamples, range, []));

  // A tracker stores time in bed beside its sleep stages, and nothing of that night is left out.
  const asleepRecorderKeys = new Set(entries.map(({ recorder }) => recorder.key));
  const isRedundant = ({ exclusion, recorder }) =>
    exclusion === 'inBedOnly' && asleepRecorderKeys.has(recorder.key);
  return [...entries, ...excludedEntries.filter((entry) => !isRedundant(entry))];
}

/** Returns the groups of `items` that share a `getKey(item)`. */
export function groupItems(items, getKey) {
  const groupsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groupsByKey.has(key)) groupsByKey.set(key, []);
    groupsByKey.get(key).push(item);
  }
  return [...groupsByKey.values()];
}

export function sumValues(entries) {
  return entries.reduce((total, entry) => total + entry.value, 0);
}

// Samples at most `MAX_SLEEP_GAP_MS` apart form one session, so waking before midnight does not
// split a night.
function listSessionEntries(samples, range, paidAtTimes) {
  const sessions = mergeIntervals(samples.map((sample) => shiftEnd(sample, MAX_SLEEP_GAP_MS)))
    .map((session) => shiftEnd(session, -MAX_SLEEP_GAP_MS))
    .flatMap((session) => splitInterval(session, paidAtTimes))
    .filter((session) => includesTimestamp(range, session.endMs));
  return listDurationEntries(samples, (intervals) =>
    sessions.flatMap((session) => clipIntervals(intervals, session)),
  );
}

/** Time that several recorders cover counts once, for the one with the longest duration. */
function listDurationEntries(samples, clipToDate) {
  const groups = groupItems(samples, ({ exclusion, recorder }) => `${exclusion}/${recorder.key}`)
    .map((groupSamples) => ({
      recorder: groupSamples[0].recorder,
      exclusion: groupSamples[0].exclusion,
      intervals: clipToDate(mergeIntervals(groupSamples.flatMap((item) => item.activeIntervals))),
    }))
    .sort((first, second) => sumDurationsMs(second.intervals) - sumDurationsMs(first.intervals));

  const entries = [];
  const countedIntervals = [];
  function addEntry(recorder, intervals, exclusion) {
    if (intervals.length === 0) return;
    const { endMs } = getEnclosingInterval(intervals);
    entries.push({ recorder, value: sumDurationsMs(intervals), endMs, exclusion });
  }

  for (const { recorder, exclusion, intervals } of groups) {
    if (exclusion === null) {
      const uncoveredIntervals = subtractIntervals(intervals, countedIntervals);
      countedIntervals.push(...uncoveredIntervals);
      addEntry(recorder, uncoveredIntervals, null);
      addEntry(recorder, subtractIntervals(intervals, uncoveredIntervals), 'overlap');
    } else {
      addEntry(recorder, intervals, exclusion);
    }
  }
  return entries;
}

function isVerified(sample) {
  return sample.exclusion === null;
}

function shiftEnd({ startMs, endMs }, offsetMs) {
  return { startMs, endMs: endMs + offsetMs };
}

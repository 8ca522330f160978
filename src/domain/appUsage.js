// A usage row is `{ packageName, label, durationMs, exclusion }`. It counts when `exclusion` is
// `null`. `packageName` and `label` are `null` where the platform does not reveal the app.
//
// A change of apps stores offset rows, which are added to what is measured for the rest of that
// date. They keep what the previous apps counted, and subtract the new apps' earlier use.

import { MINUTE_MS } from './dates';
import { clipIntervals, mergeIntervals, sumDurationsMs } from './intervals';

export function createUnnamedRow(minutes) {
  return { packageName: null, label: null, durationMs: minutes * MINUTE_MS, exclusion: null };
}

/** Returns a row for each of the `apps` used in `range`. Split-screen time counts for one only. */
export function measureApps(apps, range) {
  // The order is fixed, so that shared time belongs to the same app in every read.
  const sortedApps = [...apps].sort((first, second) =>
    first.packageName < second.packageName ? -1 : 1,
  );
  let countedIntervals = [];
  const rows = sortedApps.map(({ packageName, label, intervals }) => {
    const countedMs = sumDurationsMs(countedIntervals);
    countedIntervals = mergeIntervals([...countedIntervals, ...clipIntervals(intervals, range)]);
    const durationMs = sumDurationsMs(countedIntervals) - countedMs;
    return { packageName, label, durationMs, exclusion: null };
  });
  return rows.filter((row) => row.durationMs > 0);
}

/** Adds the `source`'s offset rows to the `measuredRows` of `date`, if they are for that date. */
export function applyUsageOffset(source, date, measuredRows) {
  if (source.usageOffsetDate !== date) return sumRows(measuredRows);
  // Version 1 stored its offset as one number.
  const version1Row = createUnnamedRow(source.usageOffsetMin);
  return sumRows([...measuredRows, ...source.usageOffsetRows, version1Row]);
}

export function countMinutes(rows) {
  const countedMs = sumRowDurationsMs(rows.filter((row) => row.exclusion === null));
  return Math.max(0, Math.floor(countedMs / MINUTE_MS));
}

/**
 * Returns the `offsetRows` of a change of apps, and whether they leave out earlier use.
 * `previousRows` is the source's usage so far, and `measuredRows` is the new selection's.
 * `findExclusion(packageName)` decides on the time that `previousRows` does not hold.
 */
export function createUsageOffset({ previousRows, measuredRows, findExclusion }) {
  const earlierRows = measuredRows
    .map((row) => {
      const knownRows = previousRows.filter(({ packageName }) => packageName === row.packageName);
      const durationMs = row.durationMs - sumRowDurationsMs(knownRows);
      return { ...row, durationMs, exclusion: findExclusion(row.packageName) };
    })
    .filter((row) => row.durationMs > 0);
  const subtractedRows = measuredRows.map((row) => ({ ...row, durationMs: -row.durationMs }));
  return {
    offsetRows: sumRows([...previousRows, ...earlierRows, ...subtractedRows]),
    excludesEarlierUse: earlierRows.some((row) => row.exclusion && row.durationMs >= MINUTE_MS),
  };
}

/** Returns `rows` in whole minutes, in the shape of a health breakdown. It is empty on iOS. */
export function createUsageBreakdown(rows) {
  if (rows.some((row) => row.packageName === null || row.durationMs < 0)) return [];
  const sortedRows = [...rows].sort((first, second) => second.durationMs - first.durationMs);
  const countedRows = sortedRows.filter((row) => row.exclusion === null);
  return [
    // Rounding the running total makes the counted rows add up to `countMinutes(rows)`.
    ...countedRows.map((row, index) =>
      createBreakdownRow(
        row,
        countMinutes(countedRows.slice(0, index + 1)) - countMinutes(countedRows.slice(0, index)),
      ),
    ),
    ...sortedRows
      .filter((row) => row.exclusion !== null)
      .map((row) => createBreakdownRow(row, Math.floor(row.durationMs / MINUTE_MS))),
  ].filter((row) => row.value > 0);
}

function createBreakdownRow(row, value) {
  const { label, exclusion } = row;
  return { key: getRowKey(row), label, recorderType: 'app', value, lastEndMs: null, exclusion };
}

function getRowKey({ packageName, exclusion }) {
  return `${exclusion}/${packageName}`;
}

/** Returns one row for each app and exclusion, without those that add up to zero. */
function sumRows(rows) {
  const rowsByKey = new Map();
  for (const row of rows) {
    const durationMs = row.durationMs + (rowsByKey.get(getRowKey(row))?.durationMs ?? 0);
    rowsByKey.set(getRowKey(row), { ...row, durationMs });
  }
  return [...rowsByKey.values()].filter((row) => row.durationMs !== 0);
}

function sumRowDurationsMs(rows) {
  return rows.reduce((totalMs, row) => totalMs + row.durationMs, 0);
}

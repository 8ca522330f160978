import { MINUTE_MS } from '../../domain/dates';
import { clipIntervals, mergeIntervals, sumDurationsMs } from '../../domain/intervals';
import { listForegroundIntervals } from './foregroundIntervals';

/**
 * Returns the whole minutes between `startMs` and `endMs` with any of `packageNames` on screen.
 * `events` are `{ type, timestampMs, packageName, className }` in any order, and must begin before
 * `startMs` to include an app that was already open.
 */
export function calculateUsageMinutes({ events, packageNames, startMs, endMs }) {
  const selectedPackages = new Set(packageNames);
  const intervals = listForegroundIntervals(events, endMs).filter(({ packageName }) =>
    selectedPackages.has(packageName),
  );
  const countedIntervals = clipIntervals(mergeIntervals(intervals), { startMs, endMs });
  return Math.floor(sumDurationsMs(countedIntervals) / MINUTE_MS);
}

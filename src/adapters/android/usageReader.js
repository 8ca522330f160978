import {
  DAY_MS,
  getDayBounds,
  getLocalDate,
  getTimestampMs,
  listDatesBefore,
  MINUTE_MS,
  SECOND_MS,
  shiftDate,
} from '../../domain/dates';
import { clipIntervals, mergeIntervals, sumDurationsMs } from '../../domain/intervals';
import { createExpiringCache } from './expiringCache';
import { listForegroundIntervals } from './foregroundIntervals';
import { calculateUsageMinutes } from './usageMinutes';

// Long enough for every source of one refresh to share a query.
const EVENTS_MAX_AGE_MS = 15 * SECOND_MS;

// Earlier events show an app that was already open, and that the system's history covers the range.
const LOOKBACK_MS = DAY_MS;

const AVERAGE_DAY_COUNT = 7;

/** Reads app time from the system's usage events. */
export function createUsageReader({ nativeModule, clock }) {
  const cache = createExpiringCache({ clock, maxAgeMs: EVENTS_MAX_AGE_MS });

  function readDay(date) {
    return cache.getOrLoad(date, async () => {
      const { startMs, endMs: midnightMs } = getDayBounds(date);
      const endMs = Math.min(midnightMs, clock.getNowMs());
      return { startMs, endMs, events: await nativeModule.queryEvents(startMs, endMs) };
    });
  }

  /** Resolves to `{ firstEventMs, intervalsByPackage }`, with merged intervals inside the range. */
  function readRange({ startMs, endMs }) {
    return cache.getOrLoad(`${startMs}-${endMs}`, async () => {
      const range = { startMs, endMs: Math.min(endMs, clock.getNowMs()) };
      const events = await nativeModule.queryEvents(startMs - LOOKBACK_MS, range.endMs);
      return {
        firstEventMs: findFirstEventMs(events),
        intervalsByPackage: groupIntervals(listForegroundIntervals(events, range.endMs), range),
      };
    });
  }

  return {
    readRange,

    /** Resolves to `{ [packageName]: minutes }` over the whole days that the system's events cover. */
    async readDailyAverages() {
      const today = getLocalDate(clock.getNowMs());
      const dayStartsMs = listDatesBefore(today, AVERAGE_DAY_COUNT).map((date) =>
        getTimestampMs(date),
      );
      const endMs = getTimestampMs(today);
      const { firstEventMs, intervalsByPackage } = await readRange({
        startMs: dayStartsMs[0],
        endMs,
      });
      const coveredStartsMs = dayStartsMs.filter(
        (startMs) => startMs >= (firstEventMs ?? Infinity),
      );
      if (coveredStartsMs.length === 0) return {};

      const averages = [...intervalsByPackage].map(([packageName, intervals]) => {
        const totalMs = sumDurationsMs(
          clipIntervals(intervals, { startMs: coveredStartsMs[0], endMs }),
        );
        return [packageName, Math.round(totalMs / coveredStartsMs.length / MINUTE_MS)];
      });
      return Object.fromEntries(averages.filter(([, minutes]) => minutes > 0));
    },

    /** Resolves to null for a day that the system's events do not cover. */
    async readMinutes(packageNames, date) {
      const today = getLocalDate(clock.getNowMs());
      if (date > today) return null;

      const [previousDay, day] = await Promise.all([readDay(shiftDate(date, -1)), readDay(date)]);
      // The system does not delete old events at midnight, so the oldest day can be incomplete.
      const isOldestDay = date < today && previousDay.events.length === 0;
      if (day.events.length === 0 || isOldestDay) return null;

      const events = previousDay.events.concat(day.events);
      return calculateUsageMinutes({
        events,
        packageNames,
        startMs: day.startMs,
        endMs: day.endMs,
      });
    },

    clearCache: cache.clear,
  };
}

function findFirstEventMs(events) {
  if (events.length === 0) return null;
  return events.reduce((firstMs, { timestampMs }) => Math.min(firstMs, timestampMs), Infinity);
}

function groupIntervals(intervals, range) {
  const intervalsByPackage = new Map();
  for (const interval of intervals) {
    if (!intervalsByPackage.has(interval.packageName))
      intervalsByPackage.set(interval.packageName, []);
    intervalsByPackage.get(interval.packageName).push(interval);
  }
  return new Map(
    [...intervalsByPackage].map(([packageName, packageIntervals]) => [
      packageName,
      clipIntervals(mergeIntervals(packageIntervals), range),
    ]),
  );
}

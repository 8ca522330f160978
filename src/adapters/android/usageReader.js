import { getDayBounds, getLocalDate, SECOND_MS, shiftDate } from '../../domain/dates';
import { createExpiringCache } from './expiringCache';
import { calculateUsageMinutes } from './usageMinutes';

// Long enough for every source of one refresh to share a day's query.
const EVENTS_MAX_AGE_MS = 15 * SECOND_MS;

/** Reads daily app time from the system's usage events. */
export function createUsageReader({ nativeModule, clock }) {
  const cache = createExpiringCache({ clock, maxAgeMs: EVENTS_MAX_AGE_MS });

  function readDay(date) {
    return cache.getOrLoad(date, async () => {
      const { startMs, endMs: midnightMs } = getDayBounds(date);
      const endMs = Math.min(midnightMs, clock.getNowMs());
      return { startMs, endMs, events: await nativeModule.queryEvents(startMs, endMs) };
    });
  }

  return {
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

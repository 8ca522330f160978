import { parseISO } from 'date-fns/parseISO';

import { getDayBounds, HOUR_MS, MINUTE_MS } from '../../src/domain/dates';

export const YESTERDAY = '2027-01-09';
export const TODAY = '2027-01-10';
export const TOMORROW = '2027-01-11';

/** Returns the timestamp of the local `time` (HH:mm) on `date`. */
export function parseTime(time, date = TODAY) {
  return parseISO(`${date}T${time}`).getTime();
}

/** Returns the interval between two local times. It ends on `endDate`, by default `startDate`. */
export function createInterval(startTime, endTime, startDate = TODAY, endDate = startDate) {
  return { startMs: parseTime(startTime, startDate), endMs: parseTime(endTime, endDate) };
}

/**
 * Returns the contract's `addSample` for a simulator. Each `{ kind, date, value, isManual }` is
 * recorded by the watch, after the samples already added for its kind and date.
 */
export function createDailySampleWriter(recordSample) {
  const nextStartMsByKey = new Map();
  return function addSample({ kind, date, value, isManual }) {
    const key = `${kind}/${date}`;
    let startMs = nextStartMsByKey.get(key) ?? getDayBounds(date).startMs;
    const sampleCount = kind === 'standHours' ? value : 1;
    const durationMs = { workout: value * MINUTE_MS, sleep: value * HOUR_MS }[kind] ?? HOUR_MS;
    for (let index = 0; index < sampleCount; index += 1) {
      const quantity = ['steps', 'activeCalories'].includes(kind) ? value : undefined;
      recordSample({ kind, startMs, endMs: startMs + durationMs, quantity, isManual });
      startMs += durationMs;
    }
    nextStartMsByKey.set(key, startMs);
  };
}

/** Returns the `dateRanges` of `readDays` for `dates` in the current time zone. */
export function createDateRanges(...dates) {
  return dates.map((date) => ({ date, ...getDayBounds(date) }));
}

import { DAY_MS, SECOND_MS } from '../../../src/domain/dates';

/**
 * Returns the first interval of `schedule` that ends in the future as `{ id, startMs, endMs }`, or
 * `undefined`. The `id` is its local end time, which a change of time zone does not move.
 */
export function findInterval({ intervalStart, intervalEnd }, { clock, system }) {
  const nowMs = clock.getNowMs();
  const todayMs = Math.floor(nowMs / DAY_MS) * DAY_MS;
  const spansMidnight = getDurationMs(intervalEnd) <= getDurationMs(intervalStart);

  function getWallTimeMs({ year, month, day, ...time }, dayOffset) {
    const dateMs =
      year === undefined
        ? todayMs + dayOffset * DAY_MS
        : Date.UTC(year - system.calendarYearOffset, month - 1, day);
    return dateMs + getDurationMs(time);
  }

  // Like Foundation, resolves a repeated local time to its first occurrence.
  function resolveWallTime(wallTimeMs, { timeZoneOffsetInSeconds }) {
    if (timeZoneOffsetInSeconds !== undefined && !system.isScheduleZoneIgnored) {
      return wallTimeMs - timeZoneOffsetInSeconds * SECOND_MS;
    }
    const candidates = [-DAY_MS, DAY_MS].map(
      (shiftMs) => wallTimeMs - clock.getUtcOffsetMs(wallTimeMs + shiftMs),
    );
    const isMatch = (timestampMs) => timestampMs + clock.getUtcOffsetMs(timestampMs) === wallTimeMs;
    return candidates.find(isMatch) ?? candidates[0];
  }

  for (let dayOffset = -2; dayOffset <= 2; dayOffset += 1) {
    const id = getWallTimeMs(intervalEnd, dayOffset + (spansMidnight ? 1 : 0));
    const endMs = resolveWallTime(id, intervalEnd);
    if (endMs <= nowMs) continue;
    const startMs = resolveWallTime(getWallTimeMs(intervalStart, dayOffset), intervalStart);
    return { id, startMs, endMs };
  }
  return undefined;
}

export function getDurationMs({ hour = 0, minute = 0, second = 0 }) {
  return ((hour * 60 + minute) * 60 + second) * SECOND_MS;
}

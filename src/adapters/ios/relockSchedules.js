import {
  getLocalDate,
  getMinuteOfDay,
  getTimestampMs,
  getWallTimeMs,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../domain/dates';

// iOS reads a year, month and day in the user's calendar, which may not be Gregorian. A schedule
// therefore holds only times of day and repeats daily; its actions ignore the earlier days.

// An interval that ends before its registration completes gets no callback.
const MIN_LEAD_TIME_MS = 10 * SECOND_MS;
// iOS rejects an interval under 15 minutes, and skips one in which the phone was not used.
const PRIMARY_DURATION_MS = 22 * HOUR_MS;
const FALLBACK_DELAY_MS = MINUTE_MS;
export const FALLBACK_DURATION_MS = 12 * HOUR_MS;

/** Returns the `primary` and `fallback` DeviceActivity schedules for an unlock ending at `endAt`. */
export function buildRelockSchedules({ endAt, nowMs }) {
  const relockMs = Math.ceil(Math.max(endAt, nowMs + MIN_LEAD_TIME_MS) / SECOND_MS) * SECOND_MS;
  return { primary: buildPrimarySchedule(relockMs), fallback: buildFallbackSchedule(relockMs) };
}

function buildPrimarySchedule(relockMs) {
  const endMs = skipRepeatedHour(relockMs);
  const schedule = {
    intervalStart: getTimeComponents(endMs, -PRIMARY_DURATION_MS),
    intervalEnd: getTimeComponents(endMs),
    repeats: true,
  };
  if (endMs === relockMs) return schedule;
  // The interval ends late, so `intervalWillEndWarning` marks the exact time.
  return { ...schedule, warningTime: { minute: (endMs - relockMs) / MINUTE_MS } };
}

function buildFallbackSchedule(relockMs) {
  const startMs = skipRepeatedHour(relockMs + FALLBACK_DELAY_MS);
  return {
    intervalStart: getTimeComponents(startMs),
    intervalEnd: getTimeComponents(startMs, FALLBACK_DURATION_MS),
    repeats: true,
  };
}

/**
 * When daylight saving ends, an hour of local times occurs twice, and date components name the
 * first occurrence. Moves a time in the second occurrence forward by the length of the overlap.
 */
function skipRepeatedHour(timestampMs) {
  const minuteStartMs = timestampMs - (timestampMs % MINUTE_MS);
  const firstOccurrenceMs = getTimestampMs(getLocalDate(timestampMs), getMinuteOfDay(timestampMs));
  return timestampMs + (minuteStartMs - firstOccurrenceMs);
}

/**
 * Returns the local time of `timestampMs`, plus `shiftMs`. The UTC offset fixes the instant during
 * travel, and the local time is still right at home if iOS ignores the offset.
 */
function getTimeComponents(timestampMs, shiftMs = 0) {
  const wallTimeMs = getWallTimeMs(timestampMs);
  const wallTime = new Date(wallTimeMs + shiftMs);
  return {
    hour: wallTime.getUTCHours(),
    minute: wallTime.getUTCMinutes(),
    second: wallTime.getUTCSeconds(),
    timeZoneOffsetInSeconds: (wallTimeMs - timestampMs) / SECOND_MS,
  };
}

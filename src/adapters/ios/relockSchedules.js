import { getDayBounds, getLocalDate, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/dates';

// iOS rejects an interval under 15 minutes, so a short unlock needs a start in the past.
const MIN_BACKDATE_MS = 20 * MINUTE_MS;
// An interval that ends before its registration completes gets no callback.
const MIN_LEAD_TIME_MS = 10 * SECOND_MS;
const FALLBACK_DELAY_MS = MINUTE_MS;
const FALLBACK_DURATION_MS = 12 * HOUR_MS;

/** Returns the `primary` and `fallback` DeviceActivity schedules for an unlock ending at `endAt`. */
export function buildRelockSchedules({ endAt, nowMs }) {
  const relockMs = Math.ceil(Math.max(endAt, nowMs + MIN_LEAD_TIME_MS) / SECOND_MS) * SECOND_MS;
  return {
    primary: buildPrimarySchedule(relockMs, nowMs),
    fallback: buildFallbackSchedule(relockMs),
  };
}

function buildPrimarySchedule(relockMs, nowMs) {
  const startMs = Math.min(getDayBounds(getLocalDate(nowMs)).startMs, nowMs - MIN_BACKDATE_MS);
  const endMs = skipRepeatedHour(relockMs);
  const schedule = {
    intervalStart: getDateTimeComponents(startMs),
    intervalEnd: getDateTimeComponents(endMs),
    repeats: false,
  };
  if (endMs === relockMs) return schedule;
  // The interval ends late, so `intervalWillEndWarning` marks the exact time.
  return { ...schedule, warningTime: { minute: (endMs - relockMs) / MINUTE_MS } };
}

function buildFallbackSchedule(relockMs) {
  const startMs = skipRepeatedHour(relockMs + FALLBACK_DELAY_MS);
  return {
    intervalStart: getTimeComponents(startMs),
    intervalEnd: getTimeComponents(startMs + FALLBACK_DURATION_MS),
    repeats: true,
  };
}

/**
 * When daylight saving ends, an hour of local times occurs twice, and date components name the
 * first occurrence. Moves a time in the second occurrence forward by the length of the overlap.
 */
function skipRepeatedHour(timestampMs) {
  const { year, month, day, hour, minute, second } = getDateTimeComponents(timestampMs);
  const firstOccurrenceMs = new Date(year, month - 1, day, hour, minute, second).getTime();
  return timestampMs + (timestampMs - firstOccurrenceMs);
}

function getTimeComponents(timestampMs) {
  const time = new Date(timestampMs);
  return { hour: time.getHours(), minute: time.getMinutes(), second: time.getSeconds() };
}

function getDateTimeComponents(timestampMs) {
  const time = new Date(timestampMs);
  return {
    year: time.getFullYear(),
    month: time.getMonth() + 1,
    day: time.getDate(),
    ...getTimeComponents(timestampMs),
  };
}

import { getDayBounds, getLocalDate, MINUTE_MS, shiftDate } from '../../domain/dates';
import { clamp } from '../../domain/rounding';
import {
  advanceAnchor,
  CLOCK_ACCEPTANCE_MS,
  createGrantStamp,
  getKeptDurationMs,
  getTrustedNowMs,
  hasDayBegunSinceGrant,
} from '../../domain/trustedTime';
import {
  closeDatesBefore,
  findLastReadingTime,
  getCalendar,
  listDateEnds,
  saveMissingDateEnd,
  saveOpenDate,
} from '../../models/calendarDayModel';
import { getClockAnchor, updateClockAnchor } from '../../models/clockAnchorModel';
import { hasEntry } from '../../models/ledgerEntryModel';
import { getToday, readClocks } from '../system/clock';
import { saveChangedAnchor } from '../system/trustedTimeTransactions';

/** Records the clocks and the date that time has really reached, which closes the earlier dates. */
export async function recordDate(connection, clock) {
  const calendar = await getCalendar(connection);
  const clocks = readClocks(clock);
  const waitedMs = await measureWaitMs(connection, calendar, clocks);
  const isAccepted = waitedMs >= CLOCK_ACCEPTANCE_MS;
  await saveChangedAnchor(connection, calendar.clockAnchor, {
    ...advanceAnchor(calendar.clockAnchor, clocks),
    waitedMs: isAccepted ? 0 : (waitedMs ?? 0),
  });

  const trustedNowMs = getTrustedNowMs(calendar.clockAnchor, clocks);
  const date = getLocalDate(trustedNowMs);
  const { currentDate, currentEndMs } = calendar;
  const { startMs, endMs } = getDayBounds(date);
  if (date < currentDate && !isAccepted) return;
  if (date === currentDate && endMs === currentEndMs) return;
  if (date > currentDate && currentEndMs > trustedNowMs) {
    await shortenDate(connection, currentDate, trustedNowMs);
  }
  // Without a stored end of the previous date, this one's start would move with the time zone.
  await saveMissingDateEnd(connection, { date: shiftDate(date, -1), endMs: startMs });
  await saveOpenDate(connection, { date, endMs });
  await closeDatesBefore(connection, date);
}

/** Whether `date` can earn. A past date stays open until `recordDate` has seen a later one. */
export async function isDateOpen(connection, clock, date) {
  return isOpen(await getCalendar(connection), readClocks(clock), date);
}

/** Whether today's daily credits have yet to be granted, and can be. */
export async function isGrantDue(connection, clock) {
  const today = getToday(clock);
  if (await hasEntry(connection, getGrantKey(today))) return false;
  const calendar = await getCalendar(connection);
  const clocks = readClocks(clock);
  return isOpen(calendar, clocks, today) && hasDayBegunSinceGrant(calendar.clockAnchor, clocks);
}

export async function recordGrant(connection, clock) {
  const anchor = await getClockAnchor(connection);
  await updateClockAnchor(connection, createGrantStamp(anchor, readClocks(clock)));
}

/** Returns the `idempotencyKey` of the daily credits of `date`. */
export function getGrantKey(date) {
  return `dailyCredits:${date}`;
}

/**
 * Returns `{ date, startMs, endMs }` for each of the ascending `dates`. A range starts where the
 * previous date's ended, in the time zone of that time. `recordDate` must have seen the current zone.
 */
export async function listDateRanges(connection, dates) {
  if (dates.length === 0) return [];
  const rows = await listDateEnds(connection, {
    fromDate: shiftDate(dates[0], -2),
    toDate: dates.at(-1),
  });
  const storedEndsByDate = new Map(rows.map(({ date, endMs }) => [date, endMs]));
  const getOwnEndMs = (date) => storedEndsByDate.get(date) ?? getDayBounds(date).endMs;
  // Time zones differ by up to 26 hours, so a date's own end can precede the previous date's.
  const getEndMs = (date) => Math.max(getOwnEndMs(date), getOwnEndMs(shiftDate(date, -1)));
  return dates.map((date) => ({
    date,
    startMs: getEndMs(shiftDate(date, -1)),
    endMs: getEndMs(date),
  }));
}

/** Returns the wall time at which today starts to earn if the clock is kept, or `null`. */
export async function findEarningResumeTime(connection, clock) {
  const calendar = await getCalendar(connection);
  const clocks = readClocks(clock);
  if (isOpen(calendar, clocks, getToday(clock))) return null;
  const { wallOffsetMs, keptSinceUptimeMs } = advanceAnchor(calendar.clockAnchor, clocks);
  const acceptedAt = wallOffsetMs + keptSinceUptimeMs + CLOCK_ACCEPTANCE_MS;
  const isBeforeCurrentDate = getToday(clock) < calendar.currentDate;
  const openDate = isBeforeCurrentDate ? calendar.currentDate : calendar.latestDate;
  const openDateStartMs = getDayBounds(openDate).startMs;
  return acceptedAt > clocks.nowMs ? Math.min(acceptedAt, openDateStartMs) : openDateStartMs;
}

/** Below the latest date, only the date of the trusted clock earns, not one set by a change. */
function isOpen({ clockAnchor, currentDate, latestDate }, clocks, date) {
  if (date < currentDate) return false;
  return date >= latestDate || date <= getLocalDate(getTrustedNowMs(clockAnchor, clocks));
}

/** Returns how long a clock before the current date has been kept, in whole minutes, or `null`. */
async function measureWaitMs(connection, { clockAnchor, currentDate }, clocks) {
  if (getLocalDate(clocks.nowMs) >= currentDate) return null;
  // Travel to the west also shows an earlier date, but its instant is inside the current range.
  const [{ startMs }] = await listDateRanges(connection, [currentDate]);
  if (clocks.nowMs >= startMs) return null;
  return Math.floor(getKeptDurationMs(clockAnchor, clocks) / MINUTE_MS) * MINUTE_MS;
}

/** Travel to the east ends `date` early: at the new zone's midnight, or at its last reading. */
async function shortenDate(connection, date, nowMs) {
  const lastReadingMs = (await findLastReadingTime(connection, date)) ?? 0;
  const endMs = clamp(lastReadingMs, getDayBounds(date).endMs, nowMs);
  await saveOpenDate(connection, { date, endMs });
}

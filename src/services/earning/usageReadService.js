import {
  applyUsageOffset,
  countMinutes,
  createUnnamedRow,
  createUsageBreakdown,
  measureApps,
} from '../../domain/appUsage';

/** Reads an app-time `source` like `healthSource.readDays`. The last range is today's. */
export async function readUsageDays(context, source, dateRanges) {
  const rowsByIndex = await measureSelection(context, source.appSelectionToken, dateRanges);
  return dateRanges.map(({ date }, index) => {
    if (rowsByIndex[index] === null) return { date, value: null, breakdown: [] };
    // Past dates no longer earn, and show all the use of the current apps.
    const isToday = index === dateRanges.length - 1;
    const rows = isToday ? applyUsageOffset(source, date, rowsByIndex[index]) : rowsByIndex[index];
    return { date, value: countMinutes(rows), breakdown: createUsageBreakdown(rows) };
  });
}

/** Resolves to the usage rows of `token` in each of `dateRanges`, or `null` for one without data. */
export function measureSelection({ screenTime }, token, dateRanges) {
  const measure = screenTime.capabilities.reportsAppUsage ? measureIntervals : measureToday;
  return measure(screenTime, token, dateRanges);
}

async function measureIntervals(screenTime, token, dateRanges) {
  const lastRange = dateRanges.at(-1);
  const { startMs } = dateRanges[0];
  const usage =
    startMs < lastRange.endMs
      ? await screenTime.listAppUsage(token, { startMs, endMs: lastRange.endMs })
      : null;
  return dateRanges.map((range) => {
    if (usage === null || usage.firstEventMs === null) return null;
    // The system does not delete old events at midnight, so its oldest day is incomplete.
    const isCovered = range === lastRange || usage.firstEventMs <= range.startMs;
    return isCovered ? measureApps(usage.apps, range) : null;
  });
}

/** iOS counts today's minutes only, and does not reveal the apps. */
async function measureToday(screenTime, token, dateRanges) {
  const minutes = await screenTime.usage(token, dateRanges.at(-1).date);
  const pastRows = dateRanges.slice(0, -1).map(() => null);
  return [...pastRows, minutes === null ? null : [createUnnamedRow(minutes)]];
}

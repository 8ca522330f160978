import {
  applyUsageOffset,
  countMinutes,
  createUnnamedRow,
  createUsageBreakdown,
  measureApps,
} from '../../domain/appUsage';
import { listBlockSetTokensSince } from './overlapTransactions';

/** Reads an app-time `source` like `healthSource.readDays`. The last range is today's. */
export async function readUsageDays(context, source, dateRanges) {
  const rowsByIndex = await measureSelection(context, source.appSelectionToken, dateRanges);
  // Past dates no longer earn, and show all the use of the current apps.
  const todayRows = rowsByIndex.pop();
  rowsByIndex.push(
    todayRows && (await applyExclusions(context, source, dateRanges.at(-1), todayRows)),
  );
  return dateRanges.map(({ date }, index) => {
    const rows = rowsByIndex[index];
    return { date, value: rows && countMinutes(rows), breakdown: createUsageBreakdown(rows ?? []) };
  });
}

/**
 * Turns the `measuredRows` of a source's apps into its usage in `range`. Besides a change of apps,
 * this covers an earning app that has joined a locked category, by a reinstallation or an update.
 */
export async function applyExclusions(context, source, range, measuredRows) {
  const sinceMs = Math.max(range.startMs, source.appsSelectedAt);
  const lockedTokens = await context.database.readCached((connection) =>
    listBlockSetTokensSince(connection, sinceMs),
  );
  const usage = { token: source.appSelectionToken, range, rows: measuredRows };
  const lockedNames = [];
  for (const lockedToken of lockedTokens) {
    lockedNames.push(...(await listSharedPackageNames(context, usage, lockedToken)));
  }
  const rows = measuredRows.map((row) =>
    lockedNames.includes(row.packageName) ? { ...row, exclusion: 'usedWhileLocked' } : row,
  );
  return applyUsageOffset(source, range.date, rows);
}

/** Resolves to the apps among the measured `rows` of `token` that `otherToken` also covers. */
export async function listSharedPackageNames(context, { token, range, rows }, otherToken) {
  const { screenTime } = context;
  const packageNames = rows.flatMap((row) => row.packageName ?? []);
  if (packageNames.length === 0 || !(await screenTime.hasOverlap(token, otherToken))) return [];
  const exclusiveToken = await screenTime.subtractSelection(token, otherToken);
  const [exclusiveRows] = await measureSelection(context, exclusiveToken, [range]);
  return packageNames.filter((name) => !exclusiveRows?.some((row) => row.packageName === name));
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

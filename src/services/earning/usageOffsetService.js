import { applyUsageOffset, createUnnamedRow, createUsageOffset } from '../../domain/appUsage';
import { AppError } from '../../domain/errors';
import { readScreenTimeAccess } from '../system/accessService';
import { applyExclusions, listSharedPackageNames, measureSelection } from './usageReadService';

/**
 * Resolves to the `{ date, rows, countsFromMs }` offset for replacing a source's apps with `token`.
 * `inputs` is the result of `loadAppsChangeInputs`. Only a first selection counts today's earlier
 * use, and never that of an app which was locked or belonged to another source.
 */
export async function measureUsageOffset(context, inputs, token) {
  const { source, range, areReleasesComplete } = inputs;
  const hasOffset = source.usageOffsetDate === range.date;
  const countsEarlierUse = source.appSelectionToken === null && !hasOffset && areReleasesComplete;
  const previousRows = await measurePreviousRows(context, inputs);
  const measuredRows = token === null ? [] : await measureNewRows(context, token, range);
  const exclusionsByPackageName = await listExclusions(context, inputs, { token, measuredRows });

  const { offsetRows, excludesEarlierUse } = createUsageOffset({
    previousRows,
    measuredRows,
    findExclusion: (packageName) =>
      exclusionsByPackageName.get(packageName) ?? (countsEarlierUse ? null : 'beforeSelection'),
  });
  // iOS starts to measure only now.
  const startsNow = excludesEarlierUse || !context.screenTime.capabilities.reportsAppUsage;
  const previousCountsFromMs = hasOffset ? source.usageCountsFromMs : null;
  const countsFromMs = startsNow ? context.clock.getNowMs() : previousCountsFromMs;
  return { date: range.date, rows: offsetRows, countsFromMs: token && countsFromMs };
}

/** Without data from the system, the stored value stands for the previous apps. */
async function measurePreviousRows(context, { source, range }) {
  if (source.needsApps) return applyUsageOffset(source, range.date, []);
  const [rows] = await measureSelection(context, source.appSelectionToken, [range]);
  return rows
    ? applyExclusions(context, source, range, rows)
    : [createUnnamedRow(source.value ?? 0)];
}

async function measureNewRows(context, token, range) {
  const [rows] = await measureSelection(context, token, [range]);
  if (rows) return rows;
  // Use that cannot be measured now would count once access is granted.
  const { isGranted } = await readScreenTimeAccess(context);
  if (isGranted || !context.screenTime.capabilities.reportsAppUsage) return [];
  throw new AppError('SCREEN_TIME_DENIED', 'The use of token cannot be measured without access');
}

/** Maps each used app of `token` that was locked or in another source today to its exclusion. */
async function listExclusions(context, { range, releasedSelections }, { token, measuredRows }) {
  const usage = { token, range, rows: measuredRows };
  const exclusionsByPackageName = new Map();
  for (const selection of releasedSelections) {
    const exclusion = selection.sourceId === null ? 'usedWhileLocked' : 'otherSource';
    for (const packageName of await listSharedPackageNames(context, usage, selection.token)) {
      exclusionsByPackageName.set(packageName, exclusion);
    }
  }
  return exclusionsByPackageName;
}

import { listEarningSources } from '../../domain/reading';
import { findAccessError, isAppTimeSource, isHealthSource } from '../../domain/sources';
import { getProfile } from '../../models/profileModel';
import { settleAll } from '../../utils/async';
import { commitWithEarnings } from './earningService';
import { readSource } from './metricReadService';
import { prepareHealthReads, prepareUsageReads } from './readingAccessService';
import { createReadingBatch } from './readingBatchService';
import { loadReadingPlan } from './readingTransactions';

const SOURCE_GROUPS = [
  { includesSource: isAppTimeSource, prepareReads: prepareUsageReads },
  { includesSource: isHealthSource, prepareReads: prepareHealthReads },
];

/**
 * Checks the permissions, reads the sources that can earn, and pays what they earned. Before
 * onboarding ends it does nothing. `isAway` marks a run while Fairtime is not on screen.
 * Resolves to the Credits earned.
 */
export async function refreshEarnings(context, { isAway = false } = {}) {
  // HealthKit's permission check queries samples, so even that waits for onboarding.
  const { onboardingDone } = await context.database.readCached(getProfile);
  if (!onboardingDone) return 0;
  return runRefresh(context, { selectSources: listEarningSources, isAway, isRequested: false });
}

/** Reads one source with its history, also one that cannot earn. Resolves to the Credits earned. */
export function refreshSource(context, sourceId) {
  return refreshSources(context, [sourceId]);
}

/** Like `refreshSource`, with one permission check for all of `sourceIds`. */
export function refreshSources(context, sourceIds) {
  const selectSources = (plan) => plan.sources.filter(({ id }) => sourceIds.includes(id));
  return runRefresh(context, { selectSources, isAway: false, isRequested: true });
}

/** A failed or slow read keeps the stored metric, marks its source, and delays no other source. */
async function runRefresh(context, { selectSources, isAway, isRequested }) {
  // This commit applies a new date or a lapse, which decide what is read.
  const dueCredits = await commitWithEarnings(context, undefined, { isAway });
  const plan = await context.database.readCached((connection) =>
    loadReadingPlan(connection, context),
  );
  const batch = createReadingBatch(context, { isAway });

  async function readAndAdd(source) {
    let reading;
    try {
      reading = await readSource(context, plan, source, needsHistory(plan, source, isRequested));
    } catch (error) {
      reportFailure(context, [source], error);
      return;
    }
    // In the background, a missing permission looks like a day without data.
    if (isAway && reading.value === null && !reading.history?.length) return;
    clearFailure(context, source);
    await batch.add(reading);
  }

  async function refreshGroup({ includesSource, prepareReads }) {
    const sources = selectSources(plan).filter(includesSource);
    if (isRequested && sources.length === 0) return;
    try {
      await prepareReads(context);
    } catch (error) {
      reportFailure(context, sources, error);
      return;
    }
    await settleAll(sources.filter((source) => isReadable(context, source)).map(readAndAdd));
  }

  await settleAll(SOURCE_GROUPS.map(refreshGroup));
  return dueCredits + (await batch.finish());
}

/** The history is read once a day, for data that synced late, and for as long as there is none. */
function needsHistory(plan, source, isRequested) {
  // Usage events that a clock change has moved would be stored under the wrong dates.
  if (isAppTimeSource(source) && plan.clockSkewMs !== 0) return false;
  const hasHistory = plan.sourceIdsWithHistory.includes(source.id);
  return isRequested || source.historyReadDate !== plan.today || !hasHistory;
}

function isReadable({ status }, source) {
  const deviceStatus = status.getState();
  return (
    !source.needsApps &&
    !findAccessError(source, deviceStatus) &&
    !deviceStatus.voidedSourceIds.includes(source.id)
  );
}

function reportFailure({ status, logger }, sources, error) {
  logger.logError('refresh', error);
  const sourceIds = [...status.getState().failedSourceIds, ...sources.map(({ id }) => id)];
  status.update({ failedSourceIds: [...new Set(sourceIds)] });
}

function clearFailure({ status }, source) {
  const { failedSourceIds } = status.getState();
  status.update({ failedSourceIds: failedSourceIds.filter((id) => id !== source.id) });
}

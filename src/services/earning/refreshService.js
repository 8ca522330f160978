import pTimeout from 'p-timeout';

import { findAccessError, isHealthSource } from '../../domain/sources';
import { saveMetrics } from '../../models/dailyMetricModel';
import { invalidateBaselines, listSources } from '../../models/earnSourceModel';
import { coalesceCalls, settleAll } from '../../utils/async';
import { READ_TIMEOUT_MS, readHealthAccess, readScreenTimeAccess } from '../system/accessService';
import { loadBaselineDays } from './baselineTransactions';
import { getToday } from '../system/clock';
import { commitWithEarnings } from './earningService';
import { readSourceMetrics } from './metricReadService';

const APP_TIME_GROUP = { includesSource: hasSelectedApps, prepareReads: prepareUsageReads };
const HEALTH_GROUP = { includesSource: isHealthSource, prepareReads: readHealthAccess };

/**
 * Reads every health and app-time source and pays what it earned. A failed or slow read keeps the
 * stored metric, marks its source in `failedSourceIds`, and delays no other source. Resolves to the
 * Credits earned.
 */
export function refreshEarnings(context) {
  return refreshGroups(context, [APP_TIME_GROUP, HEALTH_GROUP]);
}

export function refreshAppTime(context) {
  return refreshGroups(context, [APP_TIME_GROUP]);
}

async function refreshGroups(context, groups) {
  const today = getToday(context.clock);
  const { sources, daysBySourceId } = await context.database.read(async (connection) => {
    const storedSources = await listSources(connection, today);
    return {
      sources: storedSources,
      daysBySourceId: await loadBaselineDays(connection, storedSources, today),
    };
  });
  const batch = createCommitBatch(context);

  async function refreshSource(source) {
    const reading = await readSourceMetrics(context, source, daysBySourceId[source.id], today);
    setSourceFailed(context, source, reading.metric === null);
    await batch.add(reading);
  }

  async function refreshGroup(group) {
    const readableSources = await prepareGroup(context, group, sources);
    await settleAll(readableSources.map(refreshSource));
  }

  // The first flush applies a new date or a lapse, even when there is nothing to read.
  await settleAll([batch.flush(), ...groups.map(refreshGroup)]);
  return batch.getEarnedCredits();
}

/** Resolves to the group's sources that can be read now. */
async function prepareGroup(context, { includesSource, prepareReads }, sources) {
  const groupSources = sources.filter(includesSource);
  try {
    await prepareReads(context);
  } catch (error) {
    context.logger.logError('refresh', error);
    for (const source of groupSources) setSourceFailed(context, source, true);
    return [];
  }
  return groupSources.filter((source) => !findAccessError(source, context.status.getState()));
}

/** Readings that arrive during a commit share the next transaction, which keeps the queue short. */
function createCommitBatch(context) {
  const readings = [];
  let earnedCredits = 0;
  const flush = coalesceCalls(async () => {
    earnedCredits += await commitWithEarnings(context, (connection) =>
      storeReadings(connection, readings.splice(0)),
    );
  });
  return {
    flush,
    add(reading) {
      readings.push(reading);
      return flush();
    },
    getEarnedCredits: () => earnedCredits,
  };
}

async function storeReadings(connection, readings) {
  const history = readings.flatMap((reading) => reading.history);
  const metrics = [...history, ...readings.flatMap((reading) => reading.metric ?? [])];
  if (metrics.length > 0) await saveMetrics(connection, metrics);
  if (history.length > 0) await invalidateBaselines(connection);
}

function hasSelectedApps(source) {
  return source.appSelectionToken !== null;
}

async function prepareUsageReads(context) {
  const { isGranted } = await readScreenTimeAccess(context);
  if (isGranted) await trackSelectedApps(context);
}

/** Makes the system measure exactly the stored app selections. */
function trackSelectedApps(context) {
  const { database, screenTime, clock } = context;
  // Reading inside the queue guarantees that no monitor starts after "Delete all data".
  return context.enqueueSystemTask(async () => {
    const sources = await database.read((connection) => listSources(connection, getToday(clock)));
    const selections = sources
      .filter(hasSelectedApps)
      .map((source) => ({ sourceId: source.id, token: source.appSelectionToken }));
    await pTimeout(screenTime.trackUsage(selections), { milliseconds: READ_TIMEOUT_MS });
  });
}

function setSourceFailed({ status }, { id }, hasFailed) {
  const { failedSourceIds } = status.getState();
  if (failedSourceIds.includes(id) === hasFailed) return;
  const otherIds = failedSourceIds.filter((failedId) => failedId !== id);
  status.update({ failedSourceIds: hasFailed ? [...otherIds, id] : otherIds });
}

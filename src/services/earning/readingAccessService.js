import { listSources } from '../../models/earnSourceModel';
import { readHealthAccess, readScreenTimeAccess } from '../system/accessService';
import { getToday } from '../system/clock';

/** Checks the health permissions, once for all the reads of a refresh. */
export async function prepareHealthReads(context) {
  const { grantedKinds } = await readHealthAccess(context);
  if (grantedKinds.length === 0) return;
  await readBackgroundStatus(context, context.healthSource, 'healthBackgroundStatus');
}

/** Checks the screen-time permission, and makes the system measure the stored app selections. */
export async function prepareUsageReads(context) {
  const { isGranted } = await readScreenTimeAccess(context);
  if (isGranted) await trackSelectedApps(context);
  await readBackgroundStatus(context, context.screenTime, 'usageBackgroundStatus');
}

/** A failure keeps the last status, since no read depends on it. */
async function readBackgroundStatus({ status, logger }, adapter, statusKey) {
  try {
    status.update({ [statusKey]: await adapter.getBackgroundStatus() });
  } catch (error) {
    logger.logError('refresh', error);
  }
}

async function trackSelectedApps(context) {
  const { screenTime, status } = context;
  const voidedSourceIds = [];
  for (const { sourceId, token } of await loadSelections(context)) {
    if (!(await screenTime.isSelectionValid(token))) voidedSourceIds.push(sourceId);
  }
  status.update({ voidedSourceIds });

  // Starting inside the queue guarantees that no monitor starts after "Delete all data". The reply
  // is awaited outside it, so that a slow one delays no purchase.
  const { reply } = await context.enqueueSystemTask(async () => {
    const selections = await loadSelections(context);
    const isValid = ({ sourceId }) => !voidedSourceIds.includes(sourceId);
    return { reply: screenTime.trackUsage(selections.filter(isValid)) };
  });
  await reply;
}

async function loadSelections({ database, clock }) {
  const sources = await database.readCached((connection) =>
    listSources(connection, getToday(clock)),
  );
  return sources
    .filter((source) => source.appSelectionToken !== null)
    .map((source) => ({ sourceId: source.id, token: source.appSelectionToken }));
}

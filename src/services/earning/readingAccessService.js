import pTimeout from 'p-timeout';

import { listSources } from '../../models/earnSourceModel';
import { READ_TIMEOUT_MS, readHealthAccess, readScreenTimeAccess } from '../system/accessService';
import { getToday } from '../system/clock';

const TIMEOUT_OPTIONS = { milliseconds: READ_TIMEOUT_MS };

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
    status.update({ [statusKey]: await pTimeout(adapter.getBackgroundStatus(), TIMEOUT_OPTIONS) });
  } catch (error) {
    logger.logError('refresh', error);
  }
}

function trackSelectedApps(context) {
  const { database, screenTime, clock, status } = context;
  // Reading inside the queue guarantees that no monitor starts after "Delete all data".
  return context.enqueueSystemTask(async () => {
    const sources = await database.readCached((connection) =>
      listSources(connection, getToday(clock)),
    );
    const selections = [];
    const voidedSourceIds = [];
    for (const { id, appSelectionToken: token } of sources) {
      if (token === null) continue;
      if (await isSelectionValid(context, token)) selections.push({ sourceId: id, token });
      else voidedSourceIds.push(id);
    }
    status.update({ voidedSourceIds });
    await pTimeout(screenTime.trackUsage(selections), TIMEOUT_OPTIONS);
  });
}

export function isSelectionValid({ screenTime }, token) {
  return pTimeout(screenTime.isSelectionValid(token), TIMEOUT_OPTIONS);
}

import { AppError } from '../domain/errors';
import { getBlockSet, replaceBlockSet } from '../models/blockSetModel';
import { listSources } from '../models/earnSourceModel';
import { getToday } from './clockService';
import { reconcileShield } from './shieldService';

export function countSelectedItems({ appCount, categoryCount, webDomainCount }) {
  return appCount + categoryCount + webDomainCount;
}

/** Replaces the lock list. During an unlock, the new list is the one that locks at the end. */
export async function saveLockList(context, token) {
  const { database, screenTime, clock } = context;
  const summary = token && (await screenTime.getSelectionSummary(token));
  if (!summary || countSelectedItems(summary) === 0) {
    throw new AppError('EMPTY_SELECTION', 'token selects nothing');
  }
  await assertNoSourceOverlap(context, token);
  await database.write((connection) =>
    replaceBlockSet(connection, { ...summary, selectionToken: token, updatedAt: clock.getNowMs() }),
  );
  await reconcileShield(context);
}

export async function assertNoLockListOverlap({ database, screenTime }, token) {
  const blockSet = await database.read(getBlockSet);
  if (blockSet && (await screenTime.hasOverlap(token, blockSet.selectionToken))) {
    throw new AppError('OVERLAPS_LOCK_LIST', 'token overlaps the block set');
  }
}

/** Rejects when `token` shares an app with an earning source other than `ownSourceId`. */
export async function assertNoSourceOverlap({ database, screenTime, clock }, token, ownSourceId) {
  const sources = await database.read((connection) => listSources(connection, getToday(clock)));
  for (const { id, appSelectionToken } of sources) {
    if (id === ownSourceId || appSelectionToken === null) continue;
    if (await screenTime.hasOverlap(token, appSelectionToken)) {
      const code = ownSourceId ? 'OVERLAPS_SOURCE' : 'LOCKS_EARNING_APP';
      throw new AppError(code, `token overlaps source ${id}`, { details: { sourceId: id } });
    }
  }
}

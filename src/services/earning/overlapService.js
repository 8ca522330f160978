import { AppError } from '../../domain/errors';
import { getBlockSet } from '../../models/blockSetModel';
import { listSources } from '../../models/earnSourceModel';
import { getToday } from '../system/clock';

export async function assertNoBlockSetOverlap({ database, screenTime }, token) {
  const blockSet = await database.read(getBlockSet);
  if (blockSet && (await screenTime.hasOverlap(token, blockSet.selectionToken))) {
    throw new AppError('OVERLAPS_BLOCK_SET', 'token overlaps the BlockSet');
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

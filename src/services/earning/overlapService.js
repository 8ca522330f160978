import { AppError } from '../../domain/errors';
import { getBlockSet } from '../../models/blockSetModel';
import { listSources } from '../../models/earnSourceModel';
import { getToday } from '../system/clock';
import { releaseSelection } from './sourceAppsTransactions';

export async function assertNoBlockSetOverlap({ database, screenTime }, token) {
  const blockSet = await database.read(getBlockSet);
  if (blockSet && (await screenTime.hasOverlap(token, blockSet.selectionToken))) {
    throw new AppError('OVERLAPS_BLOCK_SET', 'token overlaps the BlockSet');
  }
}

/** Rejects when `token` shares an app with an earning source other than `ownSourceId`. */
export async function assertNoSourceOverlap(context, token, ownSourceId) {
  const { screenTime } = context;
  const sources = await listOverlappingSources(context, token);
  const source = sources.find(({ id }) => id !== ownSourceId);
  if (!source) return;
  const otherAppsToken = await screenTime.subtractSelection(source.appSelectionToken, token);
  const sharedToken = await screenTime.subtractSelection(source.appSelectionToken, otherAppsToken);
  const { appLabels } = await screenTime.getSelectionSummary(sharedToken);
  const code = ownSourceId ? 'OVERLAPS_SOURCE' : 'LOCKS_EARNING_APP';
  const details = { sourceId: source.id, appLabels };
  throw new AppError(code, `token overlaps source ${source.id}`, { details });
}

/** Resolves to the sources that share an app with `token`. A voided selection holds none. */
export async function listOverlappingSources(context, token) {
  const { database, screenTime, clock } = context;
  const sources = await database.read((connection) => listSources(connection, getToday(clock)));
  const overlappingSources = [];
  for (const source of sources) {
    const sourceToken = source.appSelectionToken;
    if (sourceToken === null || !(await screenTime.isSelectionValid(sourceToken))) continue;
    if (await screenTime.hasOverlap(token, sourceToken)) overlappingSources.push(source);
  }
  return overlappingSources;
}

/** Must precede a change of the BlockSet, so that today's use of `previousToken` never earns. */
export async function recordBlockSetChange({ database, clock }, { previousToken, token }) {
  if (!previousToken || previousToken === token) return;
  await database.write((connection) =>
    releaseSelection(connection, clock, { token: previousToken, sourceId: null }),
  );
}

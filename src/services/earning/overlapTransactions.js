import { getBlockSet } from '../../models/blockSetModel';
import { listReleasedSelections } from '../../models/releasedSelectionModel';

/** Returns the BlockSet's token, and those that it still had after `sinceMs`. */
export async function listBlockSetTokensSince(connection, sinceMs) {
  const blockSet = await getBlockSet(connection);
  const releasedTokens = (await listReleasedSelections(connection))
    .filter(({ sourceId, releasedAt }) => sourceId === null && releasedAt > sinceMs)
    .map(({ token }) => token);
  return blockSet ? [blockSet.selectionToken, ...releasedTokens] : releasedTokens;
}

import { insertRow } from '../database/rows';

/** `sourceId` is the source that held `token`, or `null` for the BlockSet. */
export function insertReleasedSelection(connection, { token, sourceId, releasedAt }) {
  return insertRow(connection, 'releasedSelection', { token, sourceId, releasedAt });
}

/** Returns the selections released at or after `fromMs`, oldest first. */
export function listReleasedSelections(connection, fromMs) {
  return connection.getAllAsync(
    'SELECT token, sourceId FROM releasedSelection WHERE releasedAt >= ? ORDER BY rowid',
    [fromMs],
  );
}

export function removeReleasedSelectionsBefore(connection, timestampMs) {
  return connection.runAsync('DELETE FROM releasedSelection WHERE releasedAt < ?', [timestampMs]);
}

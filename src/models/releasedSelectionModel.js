import { insertRow } from '../database/rows';

/** `sourceId` is the source that held `token`, or `null` for the BlockSet. */
export function insertReleasedSelection(connection, { token, sourceId, releasedAt }) {
  return insertRow(connection, 'releasedSelection', { token, sourceId, releasedAt });
}

/** Returns the selections of the last few days, oldest first. */
export function listReleasedSelections(connection) {
  return connection.getAllAsync('SELECT * FROM releasedSelection ORDER BY rowid');
}

export function removeReleasedSelectionsBefore(connection, timestampMs) {
  return connection.runAsync('DELETE FROM releasedSelection WHERE releasedAt < ?', [timestampMs]);
}

import { insertRow, updateRow } from '../database/rows';

export function getActiveSession(connection) {
  return connection.getFirstAsync("SELECT * FROM unlockSession WHERE state = 'active'");
}

export function insertSession(connection, session) {
  return insertRow(connection, 'unlockSession', session);
}

export function updateSession(connection, id, changes) {
  return updateRow(connection, 'unlockSession', changes, id);
}

import { insertRow, updateRow } from '../database/rows';

export function getActiveSession(connection) {
  return connection.getFirstAsync("SELECT * FROM unlockSession WHERE state = 'active'");
}

/** Whether any unlock that opened the apps has ended or was cancelled. */
export async function hasFinishedSession(connection) {
  const sql = "SELECT 1 FROM unlockSession WHERE state != 'active' AND minutes > 0 LIMIT 1";
  return (await connection.getFirstAsync(sql)) !== null;
}

export function insertSession(connection, session) {
  return insertRow(connection, 'unlockSession', session);
}

export function updateSession(connection, id, changes) {
  return updateRow(connection, 'unlockSession', changes, id);
}

import { insertRow, updateRow } from '../database/rows';

/** Returns every period, oldest first. */
export async function listBlockedPeriods(connection) {
  const rows = await connection.getAllAsync('SELECT * FROM blockedPeriod ORDER BY rowid');
  return rows.map((row) => ({ ...row, weekdays: JSON.parse(row.weekdays) }));
}

export function insertBlockedPeriod(connection, period) {
  return insertRow(connection, 'blockedPeriod', { id: period.id, ...serializePeriod(period) });
}

export function updateBlockedPeriod(connection, period) {
  return updateRow(connection, 'blockedPeriod', serializePeriod(period), period.id);
}

export function removeBlockedPeriod(connection, id) {
  return connection.runAsync('DELETE FROM blockedPeriod WHERE id = ?', [id]);
}

function serializePeriod({ name, startMinute, endMinute, weekdays }) {
  return { name, startMinute, endMinute, weekdays: JSON.stringify(weekdays) };
}

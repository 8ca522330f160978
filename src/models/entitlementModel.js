import { parseBooleans, updateRow } from '../database/rows';

export async function getEntitlement(connection) {
  const row = await connection.getFirstAsync('SELECT * FROM entitlement');
  return parseBooleans(row, ['isPro', 'isLapseAcknowledged', 'isLapseUnconfirmed']);
}

export function updateEntitlement(connection, changes) {
  return updateRow(connection, 'entitlement', changes);
}

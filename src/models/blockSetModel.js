import { parseBooleans, updateRow } from '../database/rows';

export async function getBlockSet(connection) {
  const row = await connection.getFirstAsync('SELECT * FROM blockSet');
  return parseBooleans(row, ['needsReselection']);
}

export function replaceBlockSet(connection, blockSet) {
  const { selectionToken, appCount, categoryCount, webDomainCount, updatedAt } = blockSet;
  return connection.runAsync(
    `REPLACE INTO blockSet (id, selectionToken, appCount, categoryCount, webDomainCount, updatedAt)
     VALUES ('main', ?, ?, ?, ?, ?)`,
    [selectionToken, appCount, categoryCount, webDomainCount, updatedAt],
  );
}

export function updateBlockSet(connection, changes) {
  return updateRow(connection, 'blockSet', changes);
}

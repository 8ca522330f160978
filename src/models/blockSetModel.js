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

/** Applies `changes`, unless another token than `selectionToken` has been saved meanwhile. */
export function updateBlockSet(connection, changes, selectionToken) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  return connection.runAsync(
    `UPDATE blockSet SET ${assignments.join(', ')} WHERE selectionToken = ?`,
    [...Object.values(changes), selectionToken],
  );
}

export function setInterruptedAt(connection, interruptedAt) {
  return updateRow(connection, 'blockSet', { interruptedAt });
}

/** Returns `{ fromDate, toDate, settings }`, oldest first. */
export async function listDeferredRanges(connection) {
  const rows = await connection.getAllAsync('SELECT * FROM deferredDateRange ORDER BY fromDate');
  return rows.map((row) => ({ ...row, settings: JSON.parse(row.settings) }));
}

export function saveDeferredRange(connection, { fromDate, toDate, settings }) {
  return connection.runAsync(
    'REPLACE INTO deferredDateRange (fromDate, toDate, settings) VALUES (?, ?, ?)',
    [fromDate, toDate, JSON.stringify(settings)],
  );
}

export function removeDeferredRanges(connection) {
  return connection.runAsync('DELETE FROM deferredDateRange WHERE true');
}

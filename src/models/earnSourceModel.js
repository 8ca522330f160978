import { parseBooleans, updateRow } from '../database/rows';

/** Returns every source with its `value`, `fetchedAt` and `paidCredits` on `date`. */
export async function listSources(connection, date) {
  const rows = await connection.getAllAsync(
    `SELECT earnSource.*, metric.value, metric.fetchedAt, coalesce(total.amount, 0) AS paidCredits
     FROM earnSource
     LEFT JOIN dailyMetric AS metric ON metric.sourceId = earnSource.id AND metric.date = ?
     LEFT JOIN ledgerTotal AS total ON total.origin = earnSource.id AND total.date = ?
     ORDER BY earnSource.rowid`,
    [date, date],
  );
  return rows.map((row) => ({
    ...parseBooleans(row, ['proOnly', 'enabled']),
    usageOffsetRows: JSON.parse(row.usageOffsetRows),
  }));
}

export function updateSource(connection, id, changes) {
  return updateRow(connection, 'earnSource', changes, id);
}

/** Stores what a change of apps adds to the app time that is measured on `date`. */
export function saveUsageOffset(connection, id, { date, rows, countsFromMs }) {
  return updateSource(connection, id, {
    usageOffsetDate: date,
    usageOffsetMin: 0,
    usageOffsetRows: JSON.stringify(rows),
    usageCountsFromMs: countsFromMs,
  });
}

/** Remembers which sources are enabled, then leaves only the free one on. */
export function suspendProSources(connection) {
  return connection.runAsync(
    'UPDATE earnSource SET enabledBeforeLapse = enabled, enabled = NOT proOnly',
  );
}

export function restoreSuspendedSources(connection) {
  return connection.runAsync(
    'UPDATE earnSource SET enabled = enabledBeforeLapse, enabledBeforeLapse = NULL',
  );
}

import { insertRow } from '../database/rows';

export function listMetrics(connection, { sourceId, fromDate, toDate }) {
  return connection.getAllAsync(
    'SELECT date, value, fetchedAt FROM dailyMetric WHERE sourceId = ? AND date BETWEEN ? AND ?',
    [sourceId, fromDate, toDate],
  );
}

/** Stores a reading. A `null` value keeps the stored one, and app time never decreases. */
export function saveMetric(connection, { source, date, value, fetchedAt }) {
  return insertRow(
    connection,
    'dailyMetric',
    { sourceId: source.id, sourceKind: source.kind, date, value, verified: true, fetchedAt },
    `ON CONFLICT (sourceId, date) DO UPDATE SET
       fetchedAt = excluded.fetchedAt,
       value = CASE
         WHEN excluded.value IS NULL THEN value
         WHEN sourceKind = 'appTime' AND value > excluded.value THEN value
         ELSE excluded.value
       END`,
  );
}

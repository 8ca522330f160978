export function listMetrics(connection, { sourceIds, fromDate, toDate }) {
  return connection.getAllAsync(
    `SELECT sourceId, date, value, fetchedAt FROM dailyMetric
     WHERE sourceId IN (SELECT value FROM json_each(?)) AND date BETWEEN ? AND ?`,
    [JSON.stringify(sourceIds), fromDate, toDate],
  );
}

/** Returns `{ sourceId, measuredDayCount, activeDayCount }` for each source with a metric. */
export function countMetricDays(connection, { sourceIds, fromDate, toDate }) {
  return connection.getAllAsync(
    `SELECT sourceId, count(value) AS measuredDayCount, total(value > 0) AS activeDayCount
     FROM dailyMetric
     WHERE sourceId IN (SELECT value FROM json_each(?)) AND date BETWEEN ? AND ?
     GROUP BY sourceId`,
    [JSON.stringify(sourceIds), fromDate, toDate],
  );
}

/** Returns the dates from `fromDate` on which the source's value has reached `threshold`. */
export async function listThresholdDates(connection, { sourceId, threshold }, fromDate) {
  const rows = await connection.getAllAsync(
    'SELECT date FROM dailyMetric WHERE sourceId = ? AND date >= ? AND value >= ?',
    [sourceId, fromDate, threshold],
  );
  return rows.map(({ date }) => date);
}

/**
 * Stores `{ source, date, value, fetchedAt }` readings in one statement. A `null` value keeps the
 * stored one, and app time never decreases.
 */
export function saveMetrics(connection, metrics) {
  const rows = metrics.map(({ source, date, value, fetchedAt }) => [
    source.id,
    source.kind,
    date,
    value,
    fetchedAt,
  ]);
  // SQLite needs the WHERE clause to parse ON CONFLICT after a SELECT.
  return connection.runAsync(
    `INSERT INTO dailyMetric (sourceId, sourceKind, date, value, fetchedAt, verified)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, 1
     FROM json_each(?) WHERE true
     ON CONFLICT (sourceId, date) DO UPDATE SET
       fetchedAt = excluded.fetchedAt,
       value = CASE
         WHEN excluded.value IS NULL THEN value
         WHEN sourceKind = 'appTime' AND value > excluded.value THEN value
         ELSE excluded.value
       END`,
    [JSON.stringify(rows)],
  );
}

export function removeMetricsBefore(connection, sourceId, date) {
  return connection.runAsync('DELETE FROM dailyMetric WHERE sourceId = ? AND date < ?', [
    sourceId,
    date,
  ]);
}

// The table holds the dates that time really reached. The earliest open one is the current date.

/**
 * Returns the `clockAnchor`, the `currentDate` with its stored `currentEndMs`, and the `latestDate`
 * ever reached. Both dates are at least the installation date until one has been recorded.
 */
export async function getCalendar(connection) {
  const { currentDate, currentEndMs, latestDate, ...clockAnchor } = await connection.getFirstAsync(
    `SELECT clockAnchor.*, coalesce(day.date, firstEarningDate) AS currentDate,
       day.endMs AS currentEndMs,
       max(firstEarningDate, coalesce((SELECT max(date) FROM calendarDay), '')) AS latestDate
     FROM clockAnchor, profile
     LEFT JOIN calendarDay AS day ON day.date = (SELECT min(date) FROM calendarDay WHERE isClosed = 0)`,
  );
  return { clockAnchor, currentDate, currentEndMs, latestDate };
}

export function listDateEnds(connection, { fromDate, toDate }) {
  return connection.getAllAsync('SELECT date, endMs FROM calendarDay WHERE date BETWEEN ? AND ?', [
    fromDate,
    toDate,
  ]);
}

export function saveOpenDate(connection, { date, endMs }) {
  return connection.runAsync('REPLACE INTO calendarDay (date, isClosed, endMs) VALUES (?, 0, ?)', [
    date,
    endMs,
  ]);
}

/** Stores `endMs` unless `date` already has one. A date that was never seen is stored as closed. */
export function saveMissingDateEnd(connection, { date, endMs }) {
  return connection.runAsync(
    `INSERT INTO calendarDay (date, isClosed, endMs) VALUES (?, 1, ?)
     ON CONFLICT (date) DO UPDATE SET endMs = excluded.endMs WHERE endMs IS NULL`,
    [date, endMs],
  );
}

export function closeDatesBefore(connection, date) {
  return connection.runAsync(
    'UPDATE calendarDay SET isClosed = 1 WHERE isClosed = 0 AND date < ?',
    [date],
  );
}

/** Returns the time of the latest reading that was taken for `date`, or `null`. */
export async function findLastReadingTime(connection, date) {
  const row = await connection.getFirstAsync(
    'SELECT max(fetchedAt) AS fetchedAt FROM dailyMetric WHERE date = ?',
    [date],
  );
  return row.fetchedAt;
}

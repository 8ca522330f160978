// An outage is a range of dates on which the lock was off. `toDate` is null while it lasts.

export async function hasOpenOutage(connection) {
  return Boolean(await connection.getFirstAsync('SELECT 1 FROM lockOutage WHERE toDate IS NULL'));
}

export function insertOutage(connection, { fromDate, toDate }) {
  return connection.runAsync('INSERT INTO lockOutage (fromDate, toDate) VALUES (?, ?)', [
    fromDate,
    toDate,
  ]);
}

export function closeOutage(connection, toDate) {
  return connection.runAsync('UPDATE lockOutage SET toDate = ? WHERE toDate IS NULL', [toDate]);
}

/** Returns the dates of the range that lie in an outage and have no unlock, in no set order. */
export async function listOutageDatesWithoutUnlock(connection, { fromDate, toDate }) {
  const rows = await connection.getAllAsync(
    `WITH RECURSIVE outageDay (day, lastDay) AS (
       SELECT max(fromDate, ?1), min(coalesce(toDate, ?2), ?2) FROM lockOutage
       UNION SELECT date(day, '+1 day'), lastDay FROM outageDay WHERE day < lastDay
     )
     SELECT DISTINCT day FROM outageDay WHERE day <= lastDay AND NOT EXISTS (
       SELECT 1 FROM ledgerEntry WHERE type = 'spend' AND coalesce(countedDate, date) = day
     )`,
    [fromDate, toDate],
  );
  return rows.map((row) => row.day);
}

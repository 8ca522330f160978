/** Returns one timestamp for each date on which the source or one of its rules paid: the last. */
export async function listLastPaymentTimes(connection, { sourceId, fromDate, toDate }) {
  const rows = await connection.getAllAsync(
    `SELECT max(at) AS paidAt FROM ledgerEntry
     WHERE date BETWEEN ? AND ? AND type = 'earn' AND sourceId = ?
     GROUP BY date`,
    [fromDate, toDate, sourceId],
  );
  return rows.map(({ paidAt }) => paidAt);
}

/** Returns the dates from `fromDate` on which a source or a rule has paid. */
export async function listPaymentDates(connection, fromDate) {
  const rows = await connection.getAllAsync(
    'SELECT DISTINCT date FROM ledgerEntry WHERE date >= ? AND sourceId IS NOT NULL',
    [fromDate],
  );
  return rows.map(({ date }) => date);
}

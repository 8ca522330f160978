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

// Reads the sums that the ledger's trigger maintains. An `origin` is a source id, `dailyCredits`,
// `rules`, or the type of an entry that is not an earning.

const TOTAL_COLUMNS = `
  coalesce(sum(amount) FILTER (WHERE type = 'earn'), 0) AS earned,
  coalesce(-sum(amount) FILTER (WHERE type IN ('spend', 'refundExpired')), 0) AS spent,
  coalesce(sum(minutes), 0) AS minutes`;

export async function getBalance(connection) {
  const row = await connection.getFirstAsync('SELECT amount FROM ledgerBalance');
  return row.amount;
}

export function getTotals(connection, { fromDate, toDate }) {
  return connection.getFirstAsync(
    `SELECT ${TOTAL_COLUMNS} FROM ledgerTotal WHERE date BETWEEN ? AND ?`,
    [fromDate, toDate],
  );
}

/** Returns the totals of each `{ fromDate, toDate }` in `ranges`, in the same order. */
export function listTotals(connection, ranges) {
  return connection.getAllAsync(
    `WITH bounds AS MATERIALIZED (
       SELECT key AS rangeIndex, value ->> 0 AS fromDate, value ->> 1 AS toDate FROM json_each(?)
     )
     SELECT ${TOTAL_COLUMNS} FROM bounds
     LEFT JOIN ledgerTotal ON date BETWEEN fromDate AND toDate
     GROUP BY rangeIndex ORDER BY rangeIndex`,
    [JSON.stringify(ranges.map(({ fromDate, toDate }) => [fromDate, toDate]))],
  );
}

export function listEarningsByOrigin(connection, { fromDate, toDate }) {
  return connection.getAllAsync(
    `SELECT origin, sum(amount) AS amount FROM ledgerTotal
     WHERE date BETWEEN ? AND ? AND type = 'earn'
     GROUP BY origin ORDER BY amount DESC, origin`,
    [fromDate, toDate],
  );
}

export async function findFirstDate(connection) {
  const row = await connection.getFirstAsync('SELECT min(date) AS date FROM ledgerTotal');
  return row.date;
}

export async function hasActivityBeyondDailyCredits(connection) {
  const row = await connection.getFirstAsync(
    "SELECT 1 FROM ledgerTotal WHERE origin != 'dailyCredits' LIMIT 1",
  );
  return row !== null;
}

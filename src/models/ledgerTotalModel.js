// Reads the sums that the ledger's trigger maintains, by date and by the entries' `origin`.

import { getMonthStart } from '../domain/periods';

// Every entry counts in exactly one column, so `earned - spent` is the change of the balance.
const CREDIT_COLUMNS = `
  coalesce(sum(amount) FILTER (WHERE type IN ('earn', 'preload')), 0) AS earned,
  coalesce(-sum(amount) FILTER (WHERE type IN ('spend', 'refundExpired')), 0) AS spent`;

// The sums by month from ?1 until before ?2, then the sums by date from ?2 through ?3.
const RANGE_TOTALS = `
  SELECT date, origin, type, amount FROM ledgerTotalByMonth WHERE date >= ?1 AND date < ?2
  UNION ALL
  SELECT date, origin, type, amount FROM ledgerTotal WHERE date BETWEEN ?2 AND ?3`;

export async function getBalance(connection) {
  const row = await connection.getFirstAsync('SELECT amount FROM ledgerBalance');
  return row.amount;
}

/** Returns the balance that the entries dated before `date` left. */
export async function getBalanceBefore(connection, date) {
  const row = await connection.getFirstAsync(
    `SELECT (SELECT amount FROM ledgerBalance) - coalesce(sum(amount), 0) AS amount
     FROM ledgerTotal WHERE date >= ?`,
    [date],
  );
  return row.amount;
}

/** Returns `{ earned, spent }`. `earned` includes preloads. */
export function getCreditTotals(connection, { fromDate, toDate }) {
  return connection.getFirstAsync(
    `SELECT ${CREDIT_COLUMNS} FROM ledgerTotal WHERE date BETWEEN ? AND ?`,
    [fromDate, toDate],
  );
}

/** Returns the Credits earned without preloads, which must not count towards the next preload. */
export async function sumEarnings(connection, { fromDate, toDate }) {
  const row = await connection.getFirstAsync(
    `SELECT coalesce(sum(amount), 0) AS amount FROM ledgerTotal
     WHERE date BETWEEN ? AND ? AND type = 'earn'`,
    [fromDate, toDate],
  );
  return row.amount;
}

/** Returns `{ date, earned, spent }` rows, oldest first. See `getRangeParameters` for `range`. */
export function listCreditTotals(connection, range) {
  return connection.getAllAsync(
    `SELECT date, ${CREDIT_COLUMNS} FROM (${RANGE_TOTALS}) GROUP BY date ORDER BY date`,
    getRangeParameters(range),
  );
}

/** Returns `{ origin, amount }` rows of the earnings and preloads, largest first. */
export function listEarningsByOrigin(connection, range) {
  return connection.getAllAsync(
    `SELECT origin, sum(amount) AS amount FROM (${RANGE_TOTALS})
     WHERE type IN ('earn', 'preload') GROUP BY origin ORDER BY amount DESC, origin`,
    getRangeParameters(range),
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

/** With the `unit` month, each month before that of `toDate` is read whole, as its first date. */
function getRangeParameters({ fromDate, toDate, unit }) {
  if (unit !== 'month') return [fromDate, fromDate, toDate];
  return [getMonthStart(fromDate), getMonthStart(toDate), toDate];
}

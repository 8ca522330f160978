import { loadSnapshot } from '../../src/services/system/snapshotService';

// The functions that take `{ databaseFile }` read the tables directly, not through the models.

export function queryBalance({ databaseFile }) {
  return databaseFile.query('SELECT coalesce(sum(amount), 0) AS total FROM ledgerEntry')[0].total;
}

/** Returns the ledger entries that match the SQL `condition`, oldest first. */
export function queryEntries({ databaseFile }, condition = 'true') {
  return databaseFile.query(`SELECT * FROM ledgerEntry WHERE ${condition} ORDER BY sequence`);
}

export function queryAmounts(context, condition) {
  return queryEntries(context, condition).map((entry) => entry.amount);
}

export function queryGrantDates(context) {
  return queryEntries(context, "type = 'earn' AND sourceId IS NULL").map((entry) => entry.date);
}

export function querySessions({ databaseFile }) {
  return databaseFile.query('SELECT * FROM unlockSession ORDER BY rowid');
}

/** Returns the rows of every table, by table name. */
export function dumpTables({ databaseFile }) {
  const tables = databaseFile.query("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(
    tables.map(({ name }) => [name, databaseFile.query(`SELECT * FROM ${name}`)]),
  );
}

export async function loadSourceState(context, sourceId) {
  const { sources } = await loadSnapshot(context);
  return sources.find((source) => source.id === sourceId);
}

export async function loadEnabledSourceIds(context) {
  const { sources } = await loadSnapshot(context);
  return sources.filter((source) => source.enabled).map((source) => source.id);
}

/** Checks the running sums against the entries, and the Credits spent against the sessions. */
export function expectConsistentLedger(context) {
  const { query } = context.databaseFile;
  const balance = queryBalance(context);
  expect(balance).toBeGreaterThanOrEqual(0);
  expect(query('SELECT amount FROM ledgerBalance')).toEqual([{ amount: balance }]);

  const sumByDate = (table) =>
    query(`SELECT date, type, sum(amount), sum(minutes) FROM ${table} GROUP BY date, type`);
  expect(sumByDate('ledgerTotal')).toEqual(sumByDate('ledgerEntry'));

  expect(query('SELECT total(cost) AS cost, total(minutes) AS minutes FROM unlockSession')).toEqual(
    query(`SELECT total(-amount) AS cost, total(minutes) AS minutes FROM ledgerEntry
           WHERE type IN ('spend', 'refundExpired')`),
  );
}

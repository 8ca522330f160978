import { insertRow } from '../database/rows';

/** Appends `entry`, unless the ledger already holds its `idempotencyKey`. */
export function appendEntry(connection, entry) {
  return insertRow(connection, 'ledgerEntry', entry, 'ON CONFLICT (idempotencyKey) DO NOTHING');
}

export async function hasEntry(connection, idempotencyKey) {
  const row = await connection.getFirstAsync('SELECT 1 FROM ledgerEntry WHERE idempotencyKey = ?', [
    idempotencyKey,
  ]);
  return row !== null;
}

export function listLatestEntries(connection, limit) {
  return connection.getAllAsync('SELECT * FROM ledgerEntry ORDER BY sequence DESC LIMIT ?', [
    limit,
  ]);
}

export function findLatestSpend(connection) {
  return connection.getFirstAsync(
    "SELECT * FROM ledgerEntry WHERE type = 'spend' ORDER BY sequence DESC LIMIT 1",
  );
}

/** Returns entries from `fromDate` on, newest first, that follow the entry `cursor`. */
export function listEntries(connection, { fromDate, cursor, limit }) {
  const { date, sequence } = cursor ?? { date: '9999-12-31', sequence: 0 };
  return connection.getAllAsync(
    `SELECT * FROM ledgerEntry
     WHERE date BETWEEN ? AND ? AND (date < ? OR sequence < ?)
     ORDER BY date DESC, sequence DESC LIMIT ?`,
    [fromDate, date, date, sequence, limit],
  );
}

export async function listPaidRuleIds(connection, date) {
  const rows = await connection.getAllAsync(
    'SELECT ruleId FROM ledgerEntry WHERE date = ? AND ruleId IS NOT NULL',
    [date],
  );
  return rows.map((row) => row.ruleId);
}

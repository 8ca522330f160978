/** Returns `{ origin, amount }`, largest first. `origin` is a source's id or `rules`. */
export function listAwayEarnings(connection) {
  return connection.getAllAsync('SELECT origin, amount FROM awayEarning ORDER BY amount DESC');
}

export async function getLastLedgerSequence(connection) {
  const row = await connection.getFirstAsync('SELECT max(sequence) AS sequence FROM ledgerEntry');
  return row.sequence ?? 0;
}

/** Adds the source and rule earnings that follow the ledger's `sequence`. */
export function addAwayEarnings(connection, sequence) {
  return connection.runAsync(
    `INSERT INTO awayEarning (origin, amount)
     SELECT iif(ruleId IS NULL, sourceId, 'rules') AS origin, sum(amount) FROM ledgerEntry
     WHERE sequence > ? AND type = 'earn' AND sourceId IS NOT NULL GROUP BY origin
     ON CONFLICT (origin) DO UPDATE SET amount = amount + excluded.amount`,
    [sequence],
  );
}

export function removeAwayEarnings(connection) {
  return connection.runAsync('DELETE FROM awayEarning');
}

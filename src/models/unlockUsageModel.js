// Minutes unlocked: the minutes of each spend that was not refunded, less those left unused.

const COUNTED_SPENDS = `
  SELECT sequence, coalesce(countedDate, date) AS date, isExtension, isEmergency,
    ledgerEntry.minutes - coalesce(unusedUnlockTime.minutes, 0) AS minutes
  FROM ledgerEntry LEFT JOIN unusedUnlockTime USING (sequence)
  WHERE type = 'spend' AND isRefunded IS NOT 1`;

/** Returns one `{ minutes, isEmergency }` per unlock, in order. An extension joins its unlock. */
export async function listUnlocks(connection, date) {
  const spends = await connection.getAllAsync(
    `SELECT * FROM (${COUNTED_SPENDS}) WHERE date = ? ORDER BY sequence`,
    [date],
  );
  const unlocks = [];
  for (const { minutes, isExtension, isEmergency } of spends) {
    if (!isExtension || unlocks.length === 0) unlocks.push({ minutes: 0, isEmergency: false });
    const unlock = unlocks[unlocks.length - 1];
    unlock.minutes += minutes;
    unlock.isEmergency ||= Boolean(isEmergency);
  }
  return unlocks;
}

/** Returns `{ minutes, unlockCount }` for each `{ fromDate, toDate }` in `ranges`, in order. */
export function listUnlockTotals(connection, ranges) {
  return connection.getAllAsync(
    `WITH rangeTotals AS MATERIALIZED (
       SELECT key AS rangeIndex, (
         SELECT json_array(coalesce(sum(minutes), 0), count(*) FILTER (WHERE NOT isExtension))
         FROM (${COUNTED_SPENDS}) WHERE date BETWEEN value ->> 0 AND value ->> 1
       ) AS totals FROM json_each(?)
     )
     SELECT totals ->> 0 AS minutes, totals ->> 1 AS unlockCount FROM rangeTotals
     ORDER BY rangeIndex`,
    [JSON.stringify(ranges.map(({ fromDate, toDate }) => [fromDate, toDate]))],
  );
}

/** Takes `minutes` off the latest spends, newest first, since those minutes come last. */
export async function recordUnusedMinutes(connection, { minutes, isRefunded }) {
  let remainingMinutes = minutes;
  while (remainingMinutes > 0) {
    const spend = await connection.getFirstAsync(
      `SELECT sequence, minutes FROM ledgerEntry
       WHERE type = 'spend' AND sequence NOT IN (SELECT sequence FROM unusedUnlockTime)
       ORDER BY sequence DESC LIMIT 1`,
    );
    const unusedMinutes = Math.min(remainingMinutes, spend.minutes);
    await connection.runAsync(
      'INSERT INTO unusedUnlockTime (sequence, minutes, isRefunded) VALUES (?, ?, ?)',
      [spend.sequence, unusedMinutes, isRefunded],
    );
    remainingMinutes -= unusedMinutes;
  }
}

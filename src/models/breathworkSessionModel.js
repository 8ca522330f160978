import { insertRow } from '../database/rows';

/** Resolves to `false` when a session with this `id` is already stored. */
export async function insertBreathworkSession(connection, session) {
  const { id, startAt, date, lengthMin, completed } = session;
  const row = { id, startAt, date, lengthMin, completed };
  const result = await insertRow(connection, 'breathworkSession', row, 'ON CONFLICT DO NOTHING');
  return result.changes > 0;
}

/** Returns `null` for a date without a completed session. */
export async function sumCompletedMinutes(connection, date) {
  const row = await connection.getFirstAsync(
    'SELECT sum(lengthMin) AS minutes FROM breathworkSession WHERE date = ? AND completed',
    [date],
  );
  return row.minutes;
}

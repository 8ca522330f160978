import { insertRow } from '../database/rows';

export function insertBreathworkSession(connection, { id, startAt, date, lengthMin, completed }) {
  const row = { id, startAt, date, lengthMin, completed };
  return insertRow(connection, 'breathworkSession', row, 'ON CONFLICT (id) DO NOTHING');
}

/** Returns `null` for a date without a completed session. */
export async function sumCompletedMinutes(connection, date) {
  const row = await connection.getFirstAsync(
    'SELECT sum(lengthMin) AS minutes FROM breathworkSession WHERE date = ? AND completed',
    [date],
  );
  return row.minutes;
}

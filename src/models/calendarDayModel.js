import { insertRow } from '../database/rows';

export async function isDateClosed(connection, date) {
  const row = await connection.getFirstAsync('SELECT isClosed FROM calendarDay WHERE date = ?', [
    date,
  ]);
  return Boolean(row?.isClosed);
}

/** Returns the latest recorded date on or before `date`, or `null`. */
export async function findLatestDate(connection, date) {
  const row = await connection.getFirstAsync(
    'SELECT max(date) AS date FROM calendarDay WHERE date <= ?',
    [date],
  );
  return row.date;
}

export function insertDate(connection, date) {
  return insertRow(connection, 'calendarDay', { date, isClosed: false }, 'ON CONFLICT DO NOTHING');
}

export function closeDatesBefore(connection, date) {
  return connection.runAsync(
    'UPDATE calendarDay SET isClosed = 1 WHERE isClosed = 0 AND date < ?',
    [date],
  );
}

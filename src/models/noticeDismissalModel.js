export async function getDismissalDates(connection) {
  const rows = await connection.getAllAsync('SELECT id, date FROM noticeDismissal');
  return Object.fromEntries(rows.map(({ id, date }) => [id, date]));
}

export function saveDismissal(connection, { id, date }) {
  return connection.runAsync('REPLACE INTO noticeDismissal (id, date) VALUES (?, ?)', [id, date]);
}

export async function getLastBackgroundRunTime(connection) {
  const row = await connection.getFirstAsync('SELECT at FROM backgroundRun');
  return row?.at ?? null;
}

export function saveLastBackgroundRunTime(connection, at) {
  return connection.runAsync("REPLACE INTO backgroundRun (id, at) VALUES ('last', ?)", [at]);
}

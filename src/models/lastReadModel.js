/** Maps each source's id to the time of its latest stored read, or to `null`. */
export async function getLastReadTimes(connection) {
  const rows = await connection.getAllAsync(
    `SELECT id, (SELECT fetchedAt FROM dailyMetric WHERE sourceId = id ORDER BY date DESC LIMIT 1) AS readAt
     FROM earnSource`,
  );
  return Object.fromEntries(rows.map(({ id, readAt }) => [id, readAt]));
}

// Table and column names come from the models' own code; only values are bound as parameters.

/** Inserts `row`. `conflictClause` is an optional SQL suffix such as `ON CONFLICT DO NOTHING`. */
export function insertRow(connection, table, row, conflictClause = '') {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return connection.runAsync(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})
     ${conflictClause}`,
    Object.values(row),
  );
}

/** Updates the row with this `id`, or every row when `id` is omitted. */
export function updateRow(connection, table, changes, id) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  const statement = `UPDATE ${table} SET ${assignments.join(', ')}`;
  const values = Object.values(changes);
  return id === undefined
    ? connection.runAsync(statement, values)
    : connection.runAsync(`${statement} WHERE id = ?`, [...values, id]);
}

/** Returns `row` with the given 0 or 1 columns as booleans. A missing row stays `null`. */
export function parseBooleans(row, columns) {
  if (!row) return null;
  const parsedRow = { ...row };
  for (const column of columns) parsedRow[column] = Boolean(row[column]);
  return parsedRow;
}

const WRITTEN_TABLE_PATTERN = /^\s*(?:INSERT INTO|REPLACE INTO|UPDATE|DELETE FROM)\s+(\w+)/;
const TRIGGER_TABLES_BY_TABLE = {
  ledgerEntry: ['ledgerBalance', 'ledgerTotal', 'ledgerTotalByMonth'],
};

/**
 * Wraps an expo-sqlite `connection` for one task. `changedTables` collects the tables in which the
 * task changed a row, and `isIdle()` is true while none of its statements is running.
 */
export function trackConnection(connection) {
  const changedTables = new Set();
  let runningCount = 0;

  async function runStatement(methodName, sql, parameters = []) {
    runningCount += 1;
    try {
      return await connection[methodName](sql, parameters);
    } finally {
      runningCount -= 1;
    }
  }

  return {
    changedTables,
    isIdle: () => runningCount === 0,
    getAllAsync: (sql, parameters) => runStatement('getAllAsync', sql, parameters),
    getFirstAsync: (sql, parameters) => runStatement('getFirstAsync', sql, parameters),
    async runAsync(sql, parameters) {
      const tables = listWrittenTables(sql);
      const result = await runStatement('runAsync', sql, parameters);
      if (result.changes > 0) tables.forEach((table) => changedTables.add(table));
      return result;
    },
  };
}

function listWrittenTables(sql) {
  const table = sql.match(WRITTEN_TABLE_PATTERN)?.[1];
  if (!table) throw new Error(`sql does not start with the table that it writes: ${sql}`);
  return [table, ...(TRIGGER_TABLES_BY_TABLE[table] ?? [])];
}

/** Keeps the result of each SELECT until a commit changes a table that its SQL names. */
export function createResultCache() {
  const resultsByKey = new Map();

  function wrapMethod(connection, methodName) {
    return async (sql, parameters) => {
      const key = JSON.stringify([methodName, sql, parameters]);
      if (!resultsByKey.has(key)) {
        resultsByKey.set(key, await connection[methodName](sql, parameters));
      }
      return resultsByKey.get(key);
    };
  }

  return {
    /** Returns a read-only connection. Its rows are shared, so callers must not mutate them. */
    wrapConnection: (connection) => ({
      getAllAsync: wrapMethod(connection, 'getAllAsync'),
      getFirstAsync: wrapMethod(connection, 'getFirstAsync'),
    }),
    invalidateTables(tables) {
      for (const key of resultsByKey.keys()) {
        if (tables.some((table) => key.includes(table))) resultsByKey.delete(key);
      }
    },
  };
}

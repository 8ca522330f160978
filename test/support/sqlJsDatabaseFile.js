import initSqlJs from 'sql.js';

let sqlModulePromise;

/**
 * A `databaseFile` adapter over sql.js, which is real SQLite in memory. The contents outlive each
 * connection, as a file's do. `bytes` optionally holds an existing database.
 */
export async function createSqlJsDatabaseFile(bytes) {
  sqlModulePromise ??= initSqlJs();
  const { Database } = await sqlModulePromise;
  let database = new Database(bytes);
  return {
    open: async () => createConnection(database),
    async remove() {
      database.close();
      database = new Database();
    },

    // The members below are for tests, outside the interface.
    query: (sql, parameters) => selectRows(database, sql, parameters),
    exportBytes: () => database.export(),
  };
}

function selectRows(database, sql, parameters) {
  const [result] = database.exec(sql, parameters);
  if (!result) return [];
  return result.values.map((values) => {
    const row = {};
    result.columns.forEach((column, index) => (row[column] = values[index]));
    return row;
  });
}

/** Implements the part of expo-sqlite's `SQLiteDatabase` that the app uses. */
function createConnection(database) {
  const connection = {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },
    getAllAsync: async (sql, parameters) => selectRows(database, sql, parameters),
    getFirstAsync: async (sql, parameters) => selectRows(database, sql, parameters)[0] ?? null,
    async withTransactionAsync(task) {
      try {
        await connection.execAsync('BEGIN');
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        await connection.execAsync('ROLLBACK');
        throw error;
      }
    },
    async closeAsync() {},
  };
  return connection;
}

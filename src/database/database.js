import pLimit from 'p-limit';

import { AppError } from '../domain/errors';
import { migrateDatabase } from './migrate';
import { MIGRATIONS } from './migrations';
import { createResultCache } from './resultCache';
import { trackConnection } from './trackedConnection';

/** Resolves to the schema version of `databaseFile` without migrating it. A new file has 0. */
export async function readStoredVersion(databaseFile) {
  const connection = await databaseFile.open();
  try {
    return (await connection.getFirstAsync('PRAGMA user_version')).user_version;
  } finally {
    await connection.closeAsync();
  }
}

/**
 * Opens and migrates the database. Every operation goes through one queue, because expo-sqlite
 * lets a concurrent query join an open transaction. A task may await nothing but its `connection`.
 * `onChange(tables)` runs after each commit that changed a row.
 */
export async function openDatabase(databaseFile, onChange) {
  const connection = await databaseFile.open();
  try {
    await migrateDatabase(connection, MIGRATIONS);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const enqueue = pLimit(1);
  const resultCache = createResultCache();
  let activeConnection = null;
  let isClosed = false;

  async function runTask(task, trackedConnection = trackConnection(connection)) {
    activeConnection = trackedConnection;
    try {
      return await task(trackedConnection);
    } finally {
      activeConnection = null;
    }
  }

  async function runTransaction(task) {
    const trackedConnection = trackConnection(connection);
    let result;
    await connection.withTransactionAsync(async () => {
      result = await runTask(task, trackedConnection);
    });
    const changedTables = [...trackedConnection.changedTables];
    if (changedTables.length > 0) {
      resultCache.invalidateTables(changedTables);
      onChange(changedTables);
    }
    return result;
  }

  /** A task that runs no statement for a whole timer tick is waiting for the operation it started. */
  function enqueueUnlessNested(operation) {
    const outerConnection = activeConnection;
    if (!outerConnection?.isIdle()) return enqueue(operation);
    return new Promise((resolve, reject) => {
      let isNested = false;
      const timer = setTimeout(() => {
        isNested = activeConnection === outerConnection && outerConnection.isIdle();
        if (isNested) reject(new Error('A database operation was started inside another'));
      });
      enqueue(() => {
        clearTimeout(timer);
        return isNested ? undefined : operation();
      }).then(resolve, reject);
    });
  }

  function runOperation(failureCode, operation) {
    return enqueueUnlessNested(async () => {
      if (isClosed) throw new AppError('DATABASE_CLOSED', 'The database is closed');
      try {
        return await operation();
      } catch (cause) {
        if (cause instanceof AppError) throw cause;
        throw new AppError(failureCode, `Database operation failed: ${cause.message}`, { cause });
      }
    });
  }

  return {
    read: (task) => runOperation('READ_FAILED', () => runTask(task)),

    /** Like `read`, but runs only the statements whose tables changed since they last ran. */
    readCached: (task) =>
      runOperation('READ_FAILED', () =>
        runTask((trackedConnection) => task(resultCache.wrapConnection(trackedConnection))),
      ),

    /** Runs `task(connection)` in a transaction. */
    write: (task) => runOperation('WRITE_FAILED', () => runTransaction(task)),

    close: () =>
      enqueue(() => {
        isClosed = true;
        return connection.closeAsync();
      }),
  };
}

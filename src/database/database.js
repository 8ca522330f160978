import { AppError } from '../domain/errors';
import { createQueue } from '../utils/async';
import { migrateDatabase } from './migrate';
import { MIGRATIONS } from './migrations';

/**
 * Opens and migrates the database. Every operation goes through one queue, because expo-sqlite
 * lets a concurrent query join an open transaction. `onCommit` runs after each write.
 */
export async function openDatabase(databaseFile, onCommit) {
  const connection = await databaseFile.open();
  try {
    await migrateDatabase(connection, MIGRATIONS);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const enqueue = createQueue();
  let isClosed = false;

  function runOperation(failureCode, operation) {
    return enqueue(async () => {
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
    read: (task) => runOperation('READ_FAILED', () => task(connection)),

    /** Runs `task(connection)` in a transaction. The task must not call `read` or `write`. */
    write: (task) =>
      runOperation('WRITE_FAILED', async () => {
        let result;
        await connection.withTransactionAsync(async () => {
          result = await task(connection);
        });
        onCommit();
        return result;
      }),

    close: () =>
      enqueue(() => {
        isClosed = true;
        return connection.closeAsync();
      }),
  };
}

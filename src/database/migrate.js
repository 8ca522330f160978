import { AppError } from '../domain/errors';

/** Applies the pending `migrations` in one transaction, so a failure leaves the old version. */
export async function migrateDatabase(connection, migrations) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion === migrations.length) return;
  if (storedVersion > migrations.length) {
    throw new AppError(
      'DATABASE_TOO_NEW',
      `Database version ${storedVersion} is newer than supported version ${migrations.length}`,
    );
  }
  await connection.withTransactionAsync(async () => {
    for (const migration of migrations.slice(storedVersion)) {
      await connection.execAsync(migration);
    }
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}

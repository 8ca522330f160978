import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'fairtime.db';

export const databaseFile = {
  open: () => openDatabaseAsync(DATABASE_NAME),
  async remove() {
    // deleteDatabaseAsync rejects for a missing file, and opening creates one.
    const connection = await openDatabaseAsync(DATABASE_NAME);
    await connection.closeAsync();
    await deleteDatabaseAsync(DATABASE_NAME);
  },
};

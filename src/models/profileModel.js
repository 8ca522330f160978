import { insertRow, parseBooleans, updateRow } from '../database/rows';

export async function getProfile(connection) {
  const row = await connection.getFirstAsync('SELECT * FROM profile');
  return parseBooleans(row, ['onboardingDone', 'notificationsOn', 'reminderOn']);
}

export function insertProfile(connection, { createdAt, firstEarningDate }) {
  return insertRow(connection, 'profile', { id: 'owner', createdAt, firstEarningDate });
}

export function updateProfile(connection, changes) {
  return updateRow(connection, 'profile', changes);
}

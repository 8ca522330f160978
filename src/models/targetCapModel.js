import { insertRow } from '../database/rows';

/** Returns the settings under which a source first paid on `date`, or `null`. */
export function getTargetCap(connection, date) {
  return connection.getFirstAsync(
    'SELECT dailyUnlockTargetMin, creditsPerMinute FROM targetCap WHERE date = ?',
    [date],
  );
}

export function insertTargetCap(connection, date, { dailyUnlockTargetMin, creditsPerMinute }) {
  return insertRow(connection, 'targetCap', { date, dailyUnlockTargetMin, creditsPerMinute });
}

import { updateRow } from '../database/rows';

export function getClockAnchor(connection) {
  return connection.getFirstAsync('SELECT * FROM clockAnchor');
}

export function updateClockAnchor(connection, changes) {
  return updateRow(connection, 'clockAnchor', changes);
}

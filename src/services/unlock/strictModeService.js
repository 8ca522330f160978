import { isStrictModeOn } from '../../domain/strictMode';
import { getProfile, updateProfile } from '../../models/profileModel';
import { loadTrustedTime } from '../system/trustedTimeTransactions';
import { commitSettingsChange } from './settingsService';
import { loadStrictMode } from './strictModeTransactions';

const NO_CHANGE_WINDOW = { changeWindowStartAt: null, changeWindowEndAt: null };

export function setStrictModeOn(context, isOn) {
  return commitSettingsChange(context, async (connection) => {
    // Turning it on a second time must not restart the time in which it can be undone.
    if (isStrictModeOn(await getProfile(connection)) === isOn) return;
    const { nowMs } = await loadTrustedTime(connection, context.clock);
    await updateProfile(connection, {
      ...NO_CHANGE_WINDOW,
      strictModeStartAt: isOn ? nowMs : null,
    });
  });
}

/** Schedules the next change window. A window that is already requested or open stays as it is. */
export function requestChangeWindow({ database, clock }) {
  return database.write(async (connection) => {
    const { isOn, windowState, changeWindow } = await loadStrictMode(connection, clock);
    if (!isOn || windowState !== 'unrequested') return;
    await updateProfile(connection, {
      changeWindowStartAt: changeWindow.startAt,
      changeWindowEndAt: changeWindow.endAt,
    });
  });
}

/** Withdraws a request, or closes an open window early. */
export function cancelChangeWindow({ database }) {
  return database.write((connection) => updateProfile(connection, NO_CHANGE_WINDOW));
}

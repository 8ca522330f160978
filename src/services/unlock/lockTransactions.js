import { evaluateLockState } from '../../domain/lockState';
import { getBlockSet } from '../../models/blockSetModel';
import { getActiveSession, hasFinishedSession } from '../../models/unlockSessionModel';
import { getRemainingMs } from '../system/clock';

/**
 * Loads the `blockSet`, the `lockState`, the `session` if an unlock has time left, and whether that
 * `isFirstUnlock`.
 */
export async function loadLock(connection, { clock, status }) {
  const blockSet = await getBlockSet(connection);
  const activeSession = await getActiveSession(connection);
  const session = getRemainingMs(clock, activeSession) > 0 ? activeSession : null;
  return {
    blockSet,
    lockState: evaluateLockState({ blockSet, deviceStatus: status.getState() }),
    session,
    isFirstUnlock: session !== null && !(await hasFinishedSession(connection)),
  };
}

import { evaluateLockState } from '../../domain/lockState';
import { getBlockSet } from '../../models/blockSetModel';
import { getActiveSession } from '../../models/unlockSessionModel';
import { getRemainingMs } from '../system/clock';

/** Loads the `blockSet`, the `lockState`, and the `session` if an unlock has time left. */
export async function loadLock(connection, { clock, status }) {
  const blockSet = await getBlockSet(connection);
  const session = await getActiveSession(connection);
  return {
    blockSet,
    lockState: evaluateLockState({ blockSet, deviceStatus: status.getState() }),
    session: getRemainingMs(clock, session) > 0 ? session : null,
  };
}

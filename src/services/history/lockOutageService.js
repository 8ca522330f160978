import { evaluateLockState } from '../../domain/lockState';
import { getBlockSet } from '../../models/blockSetModel';
import { closeOutage, hasOpenOutage, insertOutage } from '../../models/lockOutageModel';
import { getProfile } from '../../models/profileModel';
import { getToday } from '../system/clock';

// Uninstalled apps cannot be used, and a failed reconciliation leaves the last shield in place.
const OUTAGE_STATUSES = ['noAccess', 'noSelection', 'selectionVoided'];

/** Opens or closes an outage when the lock has gone off or come back. Otherwise writes nothing. */
export async function recordLockOutage({ database, clock, status }) {
  const findChange = (connection) => findOutageChange(connection, status.getState());
  if (!(await database.readCached(findChange))) return;
  await database.write(async (connection) => {
    // A concurrent call may have recorded the change since the read.
    const change = await findChange(connection);
    const today = getToday(clock);
    if (change === 'start') await insertOutage(connection, { fromDate: today, toDate: null });
    if (change === 'end') await closeOutage(connection, today);
  });
}

/** Returns `start`, `end`, or `null` if the stored outages agree with the lock. */
async function findOutageChange(connection, deviceStatus) {
  if (deviceStatus.screenTimeAccess === null) return null;
  if (!(await getProfile(connection)).onboardingDone) return null;
  const { status } = evaluateLockState({ blockSet: await getBlockSet(connection), deviceStatus });
  const isLockOff = OUTAGE_STATUSES.includes(status);
  if (isLockOff === (await hasOpenOutage(connection))) return null;
  return isLockOff ? 'start' : 'end';
}

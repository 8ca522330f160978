import { evaluateStrictMode } from '../../domain/strictMode';
import { evaluateUnlockPolicy } from '../../domain/unlockPolicy';
import { getProfile } from '../../models/profileModel';
import { hasFinishedSession } from '../../models/unlockSessionModel';
import { loadUnlockInputs, readPolicyTime } from './policyTransactions';

/**
 * Loads the `unlockPolicy` for the suggested duration, with its `unlockInputs` for other ones, the
 * `blockedPeriods`, `hasFinishedUnlock`, and the `strictMode` of `evaluateStrictMode`.
 */
export async function loadPolicySnapshot(connection, context, lock) {
  const unlockInputs = await loadUnlockInputs(connection, context, lock);
  return {
    unlockInputs,
    unlockPolicy: evaluateUnlockPolicy(unlockInputs),
    hasFinishedUnlock: await hasFinishedSession(connection),
    blockedPeriods: unlockInputs.blockedPeriods,
    strictMode: evaluateStrictMode(await getProfile(connection), unlockInputs.nowMs),
  };
}

/** Whether the current time gives another `unlockPolicy` or `strictMode` than `snapshot` holds. */
export function isPolicyOutdated(clock, snapshot) {
  const { unlockInputs, unlockPolicy, strictMode, profile, session } = snapshot;
  const time = readPolicyTime(clock, { clockAnchor: unlockInputs.clockAnchor, session });
  const currentResults = [
    evaluateUnlockPolicy({ ...unlockInputs, ...time }),
    evaluateStrictMode(profile, time.nowMs),
  ];
  return JSON.stringify(currentResults) !== JSON.stringify([unlockPolicy, strictMode]);
}

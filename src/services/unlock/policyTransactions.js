import { getLocalDate } from '../../domain/dates';
import { calculateRemainingMs } from '../../domain/deadline';
import { isStrictModeOn } from '../../domain/strictMode';
import { getTrustedNowMs } from '../../domain/trustedTime';
import { listBlockedPeriods } from '../../models/blockedPeriodModel';
import { getBalance } from '../../models/ledgerTotalModel';
import { getProfile } from '../../models/profileModel';
import { listUnlocks } from '../../models/unlockUsageModel';
import { readClocks } from '../system/clock';
import { loadTrustedTime } from '../system/trustedTimeTransactions';

/** Loads the `inputs` of `evaluateUnlockPolicy`. `lock` is the result of `loadLock`. */
export async function loadUnlockInputs(connection, { clock }, { lockState, session }) {
  const profile = await getProfile(connection);
  const clockAnchor = isStrictModeOn(profile)
    ? (await loadTrustedTime(connection, clock)).clockAnchor
    : null;
  const time = readPolicyTime(clock, { clockAnchor, session });
  return {
    ...time,
    clockAnchor,
    lockState,
    balance: await getBalance(connection),
    creditsPerMinute: profile.creditsPerMinute,
    dailyLimitMin: profile.dailyLimitMin,
    blockedPeriods: await listBlockedPeriods(connection),
    unlocks: await listUnlocks(connection, getLocalDate(time.nowMs)),
  };
}

/**
 * Returns the `nowMs` that the limits follow, and the `remainingMs` of `session`. With a
 * `clockAnchor`, as under strict mode, `nowMs` ignores a recent clock change.
 */
export function readPolicyTime(clock, { clockAnchor, session }) {
  const clocks = readClocks(clock);
  return {
    nowMs: clockAnchor ? getTrustedNowMs(clockAnchor, clocks) : clocks.nowMs,
    remainingMs: session ? calculateRemainingMs(session, clocks) : 0,
  };
}

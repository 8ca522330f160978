import { getBalance } from '../../models/ledgerTotalModel';
import { getProfile } from '../../models/profileModel';

/** Loads the `inputs` of `evaluateUnlockPolicy`. `lock` is the result of `loadLock`. */
export async function loadUnlockInputs(connection, context, lock) {
  const { creditsPerMinute } = await getProfile(connection);
  return { balance: await getBalance(connection), creditsPerMinute, lockState: lock.lockState };
}

import { evaluateUnlockPolicy } from '../../domain/unlockPolicy';
import { loadUnlockInputs } from './policyTransactions';

/** Loads the `unlockPolicy` for the suggested duration, with its `unlockInputs` for other ones. */
export async function loadPolicySnapshot(connection, context, lock) {
  const unlockInputs = await loadUnlockInputs(connection, context, lock);
  return { unlockInputs, unlockPolicy: evaluateUnlockPolicy(unlockInputs) };
}

export function isPolicyOutdated() {
  return false;
}

import { AppError } from '../../domain/errors';
import { evaluateUnlockPolicy } from '../../domain/unlockPolicy';
import { readClocks } from '../system/clock';
import { loadLock } from './lockTransactions';
import { loadUnlockInputs } from './policyTransactions';

/**
 * Resolves to `{ cost, token, countedDate }` for `minutes` that follow the `remainingMs` of the
 * running unlock, or rejects with the code of the policy's refusal. For an emergency unlock,
 * `emergency` is the result of `readClocks` at the start of the wait.
 */
export async function quotePurchase(connection, context, { minutes, emergency, remainingMs }) {
  if (!Number.isInteger(minutes)) {
    throw new AppError('INVALID_INPUT', `minutes is not an integer: ${minutes}`);
  }
  const lock = await loadLock(connection, context);
  const inputs = { ...(await loadUnlockInputs(connection, context, lock)), remainingMs };
  const wait = emergency && { waitedMs: measureWaitMs(emergency, readClocks(context.clock)) };
  const { cost, date, refusal } = evaluateUnlockPolicy(inputs, minutes, wait);
  if (refusal) throw new AppError(refusal.code, `The unlock policy refused minutes=${minutes}`);
  return { cost, token: lock.blockSet.selectionToken, countedDate: date };
}

function measureWaitMs(startClocks, clocks) {
  return startClocks.bootId === clocks.bootId ? clocks.uptimeMs - startClocks.uptimeMs : 0;
}

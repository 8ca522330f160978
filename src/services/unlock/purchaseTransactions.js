import { AppError } from '../../domain/errors';
import { evaluateUnlockPolicy } from '../../domain/unlockPolicy';
import { getActiveSession } from '../../models/unlockSessionModel';
import { getToday } from '../system/clock';
import { loadLock } from './lockTransactions';
import { loadUnlockInputs } from './policyTransactions';

/**
 * Resolves to `{ cost, token, session, countedDate }` for the `request` of `purchaseUnlock`, or
 * rejects with the code of the policy's refusal.
 */
export async function quotePurchase(connection, context, request) {
  const { minutes } = request;
  if (!Number.isInteger(minutes)) {
    throw new AppError('INVALID_INPUT', `minutes is not an integer: ${minutes}`);
  }
  const lock = await loadLock(connection, context);
  const inputs = await loadUnlockInputs(connection, context, lock);
  const { cost, refusal } = evaluateUnlockPolicy(inputs, minutes);
  if (refusal) {
    const message = `The unlock policy refused minutes=${minutes}`;
    throw new AppError(refusal.code, message, { details: refusal });
  }
  return {
    cost,
    token: lock.blockSet.selectionToken,
    session: await getActiveSession(connection),
    countedDate: getToday(context.clock),
  };
}

import { evaluateUnlockPolicy } from '../../src/domain/unlockPolicy';

const DEFAULT_INPUTS = { balance: 200, creditsPerMinute: 1, lockState: { status: 'enforced' } };

/** Evaluates the unlock policy for a default user, with `changes` applied to the inputs. */
export function evaluatePolicy(changes, minutes) {
  return evaluateUnlockPolicy({ ...DEFAULT_INPUTS, ...changes }, minutes);
}

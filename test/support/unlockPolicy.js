import { PERIOD_PRESETS } from '../../src/domain/blockedPeriods';
import { evaluateUnlockPolicy } from '../../src/domain/unlockPolicy';

export const NIGHT = { id: 'night', name: 'Night', ...PERIOD_PRESETS.night };
export const WORK = { id: 'work', name: 'Work', ...PERIOD_PRESETS.work };

const DEFAULT_INPUTS = {
  balance: 200,
  creditsPerMinute: 1,
  lockState: { status: 'enforced' },
  nowMs: Date.UTC(2027, 0, 10, 17),
  remainingMs: 0,
  dailyLimitMin: null,
  blockedPeriods: [],
  unlocks: [],
};

/** Evaluates the unlock policy for a default user, with `changes` applied to the inputs. */
export function evaluatePolicy(changes, minutes, emergency) {
  return evaluateUnlockPolicy({ ...DEFAULT_INPUTS, ...changes }, minutes, emergency);
}

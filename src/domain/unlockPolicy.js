import { roundDown, roundUp } from './rounding';

export const UNLOCK_MINUTES = { min: 5, max: 240, step: 5 };

const DEFAULT_UNLOCK_MINUTES = 15;

export function calculateUnlockCost({ minutes, creditsPerMinute }) {
  return roundUp(minutes * creditsPerMinute);
}

/**
 * Decides what can be bought, at what cost, and why not. `inputs` come from `loadUnlockInputs`.
 * Without `minutes`, it quotes a short unlock that the balance covers. `refusal` is `null`, or
 * `{ code }` with the code of the `AppError` that the purchase throws.
 */
export function evaluateUnlockPolicy(inputs, requestedMinutes) {
  const { balance, creditsPerMinute, lockState } = inputs;
  const { min, step } = UNLOCK_MINUTES;
  const affordableMinutes = roundDown(balance / creditsPerMinute / step) * step;
  const defaultMinutes = affordableMinutes >= DEFAULT_UNLOCK_MINUTES ? DEFAULT_UNLOCK_MINUTES : min;
  const minutes = requestedMinutes ?? defaultMinutes;
  const cost = calculateUnlockCost({ minutes, creditsPerMinute });
  const missingCredits = Math.max(0, cost - balance);
  const refusalCode = findRefusalCode({ minutes, missingCredits, lockState });
  return {
    affordableMinutes,
    minutes,
    cost,
    missingCredits,
    remainingBalance: balance - cost,
    refusal: refusalCode && { code: refusalCode },
  };
}

function findRefusalCode({ minutes, missingCredits, lockState }) {
  const { min, max, step } = UNLOCK_MINUTES;
  if (!(minutes >= min && minutes <= max && minutes % step === 0)) return 'INVALID_INPUT';
  if (lockState.status === 'noAccess') return 'SCREEN_TIME_DENIED';
  if (lockState.status !== 'enforced') return 'EMPTY_SELECTION';
  return missingCredits > 0 ? 'INSUFFICIENT_CREDITS' : null;
}

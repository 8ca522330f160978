import { findBlockedInterval } from './blockedPeriods';
import { getDayBounds, getLocalDate, MINUTE_MS, SECOND_MS } from './dates';
import { clamp, roundDown, roundUp } from './rounding';

export const UNLOCK_MINUTES = { min: 5, max: 240, step: 5 };
export const DAILY_LIMIT_MINUTES = { min: 5, max: 720, step: 5 };
export const EMERGENCY_UNLOCK = { minutes: 5, waitMs: 30 * SECOND_MS };

const DEFAULT_UNLOCK_MINUTES = 15;
const REFUSAL_CODE_BY_LOCK_STATUS = {
  noAccess: 'SCREEN_TIME_DENIED',
  noSelection: 'EMPTY_SELECTION',
  selectionVoided: 'SELECTION_VOIDED',
  appsUninstalled: 'APPS_UNINSTALLED',
  shieldFailed: 'SHIELD_FAILED',
};

export function calculateUnlockCost({ minutes, creditsPerMinute }) {
  return roundUp(minutes * creditsPerMinute);
}

export function isInRange(minutes, { min, max, step }) {
  return Number.isInteger(minutes) && minutes >= min && minutes <= max && minutes % step === 0;
}

/** Returns the daily unlock target, rounded down to a valid daily limit. */
export function proposeDailyLimit({ dailyUnlockTargetMin }) {
  const { min, max } = DAILY_LIMIT_MINUTES;
  return clamp(roundDownToStep(dailyUnlockTargetMin), min, max);
}

/**
 * Decides what can be bought, at what cost, and why not. `inputs` come from `loadUnlockInputs`.
 * Without `requestedMinutes`, it quotes a short unlock that the balance and the limits allow.
 * `emergency` is `{ waitedMs }` for an emergency unlock. `refusal` is `null`, or `{ code }` with the
 * code of the `AppError` that the purchase throws. `evaluateLimits` documents the other fields.
 */
export function evaluateUnlockPolicy(inputs, requestedMinutes, emergency) {
  const { balance, creditsPerMinute, lockState } = inputs;
  const limits = evaluateLimits(inputs);
  const affordableMinutes = roundDownToStep(balance / creditsPerMinute);
  const minutes = requestedMinutes ?? suggestMinutes(affordableMinutes, limits.maxMinutes);
  const cost = calculateUnlockCost({ minutes, creditsPerMinute });
  const missingCredits = Math.max(0, cost - balance);
  const refusalCode = findRefusalCode({ lockState, limits, minutes, missingCredits, emergency });
  return {
    ...limits,
    affordableMinutes,
    minutes,
    cost,
    missingCredits,
    remainingBalance: balance - cost,
    refusal: refusalCode && { code: refusalCode },
  };
}

function evaluateLimits({ nowMs, remainingMs, dailyLimitMin, blockedPeriods, unlocks }) {
  const date = getLocalDate(nowMs);
  const unlockedMinutes = unlocks.reduce((total, unlock) => total + unlock.minutes, 0);
  const dailyMinutesLeft =
    dailyLimitMin === null ? null : roundDownToStep(Math.max(0, dailyLimitMin - unlockedMinutes));
  const blockedInterval = findBlockedInterval(blockedPeriods, nowMs);
  const limit = selectStricterLimit(
    dailyMinutesLeft === null ? null : createDailyLimit(dailyMinutesLeft, date, blockedPeriods),
    blockedInterval && createPeriodLimit(blockedInterval, nowMs + remainingMs),
  );
  const maxMinutes = Math.min(UNLOCK_MINUTES.max, limit?.maxMinutes ?? Infinity);
  const isLimited = maxMinutes < UNLOCK_MINUTES.max;
  const isEmergencyUsed = unlocks.some((unlock) => unlock.isEmergency);
  return {
    // The date on which a purchase counts, and the minutes that count on it so far.
    date,
    unlockedMinutes,
    // What the daily limit still allows, or `null` without one.
    dailyMinutesLeft,
    // The result of `findBlockedInterval`.
    blockedInterval,
    // The longest purchase that the limits allow, whatever the balance. It can be 0.
    maxMinutes,
    // `DAILY_LIMIT` or `BLOCKED_PERIOD` when that limit sets `maxMinutes`, and when it ends.
    limitCode: isLimited ? limit.code : null,
    limitEndMs: isLimited ? limit.endMs : null,
    isEmergencyUsed,
    isEmergencyAvailable: maxMinutes === 0 && !isEmergencyUsed,
  };
}

/** The limit resets at midnight, but a blocked period that covers midnight delays the next sale. */
function createDailyLimit(maxMinutes, date, blockedPeriods) {
  const resetMs = getDayBounds(date).endMs;
  const intervalAtReset = findBlockedInterval(blockedPeriods, resetMs);
  const endMs = intervalAtReset?.isActive ? intervalAtReset.endMs : resetMs;
  return { code: 'DAILY_LIMIT', maxMinutes, endMs };
}

/** `purchaseStartMs` is the end of the running unlock, or now. */
function createPeriodLimit({ isActive, startMs, endMs }, purchaseStartMs) {
  const availableMs = isActive ? 0 : Math.max(0, startMs - purchaseStartMs);
  return { code: 'BLOCKED_PERIOD', maxMinutes: roundDownToStep(availableMs / MINUTE_MS), endMs };
}

/** Of two limits that allow the same minutes, the one that ends later is the stricter. */
function selectStricterLimit(dailyLimit, periodLimit) {
  if (!dailyLimit || !periodLimit) return dailyLimit ?? periodLimit;
  if (dailyLimit.maxMinutes !== periodLimit.maxMinutes) {
    return dailyLimit.maxMinutes < periodLimit.maxMinutes ? dailyLimit : periodLimit;
  }
  return dailyLimit.endMs > periodLimit.endMs ? dailyLimit : periodLimit;
}

function suggestMinutes(affordableMinutes, maxMinutes) {
  const allowsDefault = Math.min(affordableMinutes, maxMinutes) >= DEFAULT_UNLOCK_MINUTES;
  return allowsDefault ? DEFAULT_UNLOCK_MINUTES : UNLOCK_MINUTES.min;
}

function findRefusalCode({ lockState, limits, minutes, missingCredits, emergency }) {
  if (!isInRange(minutes, UNLOCK_MINUTES)) return 'INVALID_INPUT';
  if (lockState.status !== 'enforced') return REFUSAL_CODE_BY_LOCK_STATUS[lockState.status];
  if (emergency) {
    if (minutes !== EMERGENCY_UNLOCK.minutes) return 'INVALID_INPUT';
    if (!limits.isEmergencyAvailable) return 'EMERGENCY_UNAVAILABLE';
    const hasWaited = emergency.waitedMs >= EMERGENCY_UNLOCK.waitMs;
    if (!hasWaited) return 'EMERGENCY_TOO_EARLY';
  } else if (minutes > limits.maxMinutes) {
    return limits.limitCode;
  }
  return missingCredits > 0 ? 'INSUFFICIENT_CREDITS' : null;
}

function roundDownToStep(minutes) {
  return roundDown(minutes / UNLOCK_MINUTES.step) * UNLOCK_MINUTES.step;
}

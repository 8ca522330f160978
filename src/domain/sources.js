import { calculateSourceCredits, calculateTargetCredits, calculateRatePoints } from './credits';
import { roundUp } from './rounding';

export const BREATHWORK_SOURCE_ID = 'breathwork';
export const STEPS_SOURCE_ID = 'steps';
export const BREATHWORK_LENGTHS_MIN = [3, 5, 10];
export const DEFAULT_BREATHWORK_LENGTH_MIN = 5;

const SLEEP_STEP_HOURS = 0.1;

const ERROR_BY_HEALTH_STATUS = {
  updateRequired: 'healthUpdateRequired',
  unavailable: 'healthUnavailable',
};

export function isAppTimeSource(source) {
  return source.kind === 'appTime';
}

export function isHealthSource(source) {
  return source.kind !== 'appTime' && source.kind !== 'breathwork';
}

export function findHealthStatusError(status) {
  return ERROR_BY_HEALTH_STATUS[status] ?? 'healthOff';
}

/** Returns the permission problem that stops `source` from being read. Unknown access is none. */
export function findAccessError(source, { screenTimeAccess, healthAccess }) {
  if (isAppTimeSource(source)) {
    return screenTimeAccess?.isGranted === false ? 'screenTimeOff' : null;
  }
  if (isHealthSource(source) && healthAccess && !healthAccess.grantedKinds.includes(source.kind)) {
    return findHealthStatusError(healthAccess.status);
  }
  return null;
}

/**
 * Adds what follows from a source's stored fields and today's `value`. The rate of a disabled
 * source is the one it would have once enabled.
 */
export function evaluateSource(source, { profile, isPro, enabledCount, deviceStatus }) {
  const shareCount = source.enabled ? enabledCount : enabledCount + 1;
  const targetCredits = calculateTargetCredits(profile, shareCount);
  const rate = calculateRatePoints({ ...source, targetCredits });
  return {
    ...source,
    ...rate,
    shareCount,
    targetCredits,
    computedCredits: calculateSourceCredits({ ...source, value: source.value ?? 0, targetCredits }),
    valueToFirstCredit: calculateValueToFirstCredit(source, rate, deviceStatus.usageStepMinutes),
    needsPro: source.proOnly && !isPro,
    needsApps: isAppTimeSource(source) && source.appSelectionToken === null,
    accessError: findAccessError(source, deviceStatus),
    isStale: deviceStatus.failedSourceIds.includes(source.id),
  };
}

/** Returns why an evaluated source is unavailable to the user, or `null`. */
export function findUnavailableReason(source) {
  if (source.needsPro) return 'needsPro';
  return source.accessError ?? (source.needsApps ? 'needsApps' : null);
}

function calculateValueToFirstCredit(source, { firstCreditValue }, usageStepMinutes) {
  const step = { appTime: usageStepMinutes, sleep: SLEEP_STEP_HOURS }[source.kind] ?? 1;
  return Math.max(0, roundUp((firstCreditValue - (source.value ?? 0)) / step) * step);
}

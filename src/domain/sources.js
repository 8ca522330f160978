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

/** Whether the evaluated `source` has device data that Fairtime is allowed to read. */
export function isReadableSource({ id, accessError, needsApps }) {
  return id !== BREATHWORK_SOURCE_ID && !accessError && !needsApps;
}

export function findHealthStatusError(status) {
  return ERROR_BY_HEALTH_STATUS[status] ?? 'healthOff';
}

/** Returns the permission error that prevents reading `source`. Unknown access gives `null`. */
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
 * Adds the fields that derive from a source's stored fields and today's `value`. `shareCount` is
 * the number of sources that share the daily target of `targetSettings` while this one is enabled.
 */
export function evaluateSource(source, { targetSettings, shareCount, isPro, deviceStatus }) {
  const targetCredits = calculateTargetCredits(targetSettings, shareCount);
  const rate = calculateRatePoints({ ...source, targetCredits });
  return {
    ...source,
    ...rate,
    shareCount,
    targetCredits,
    computedCredits: calculateSourceCredits({ ...source, value: source.value ?? 0, targetCredits }),
    valueToNextCredit: calculateValueToNextCredit(source, rate, deviceStatus.usageStepMinutes),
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

function calculateValueToNextCredit(source, { startValue, ratePerUnit }, usageStepMinutes) {
  const step = { appTime: usageStepMinutes, sleep: SLEEP_STEP_HOURS }[source.kind] ?? 1;
  // Credits round half up, so the next one is due half a Credit above `paidCredits`.
  const nextCreditValue = startValue + (source.paidCredits + 0.5) / ratePerUnit;
  return Math.max(0, roundUp((nextCreditValue - (source.value ?? 0)) / step) * step);
}

import { FREE_RULE_COUNT } from './inputLimits';

export function hasExpired({ expiresAt }, nowMs) {
  return expiresAt !== null && expiresAt <= nowMs;
}

/** Whether `entitlement` is a subscription, current or lapsed, that had not expired at `atMs`. */
export function coversTime(entitlement, atMs) {
  return entitlement.productId !== null && !hasExpired(entitlement, atMs);
}

/**
 * Returns whether Pro covered the past time `atMs`, or `null` until the store has responded.
 * `earlier` is the entitlement that was stored then, and `current` is the one stored now.
 */
export function evaluatePastProStatus({ earlier, current }, atMs) {
  const canHaveRenewed = ({ isPro, isLapseUnconfirmed }) => isPro || isLapseUnconfirmed;
  if (coversTime(earlier, atMs)) return true;
  if (!canHaveRenewed(earlier)) return false;
  if (coversTime(current, atMs)) return true;
  return canHaveRenewed(current) ? null : false;
}

/**
 * An expiry ends Pro only once the store has responded or failed to, because most subscriptions
 * renew. Until then `isRenewalPending` is true.
 */
export function evaluateProStatus(entitlement, nowMs) {
  const { isPro, productId } = entitlement;
  return {
    isPro,
    isRenewalPending: isPro && hasExpired(entitlement, nowMs),
    hasLapsed: !isPro && productId !== null,
  };
}

/** Returns the `earnings` that are due whether or not Pro renews. `rules` are oldest first. */
export function selectFreeEarnings(earnings, rules) {
  const freeRules = rules.slice(0, FREE_RULE_COUNT);
  return earnings.filter(
    ({ source, rule }) => !source.proOnly && (!rule || freeRules.includes(rule)),
  );
}

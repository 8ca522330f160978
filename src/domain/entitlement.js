import { FREE_RULE_COUNT } from './inputLimits';

export function hasExpired({ expiresAt }, nowMs) {
  return expiresAt !== null && expiresAt <= nowMs;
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

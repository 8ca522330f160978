import { getDayBounds } from '../../domain/dates';
import { evaluateProStatus, hasExpired } from '../../domain/entitlement';
import { getTrustedNowMs } from '../../domain/trustedTime';
import { getCalendar } from '../../models/calendarDayModel';
import { restoreSuspendedSources, suspendProSources } from '../../models/earnSourceModel';
import { getEntitlement } from '../../models/entitlementModel';
import { readClocks } from '../system/clock';
import { loadTrustedTime } from '../system/trustedTimeTransactions';

/** Loads the `entitlement`, the `clockAnchor` and the result of `evaluateProStatus`. */
export async function loadProStatus(connection, { clock }) {
  const entitlement = await getEntitlement(connection);
  const { clockAnchor, nowMs } = await loadTrustedTime(connection, clock);
  return { entitlement, clockAnchor, ...evaluateProStatus(entitlement, nowMs) };
}

/**
 * Returns the changes that the store's `response` makes to the `stored` entitlement, or `null`.
 * `response` is `null` when the store could not be reached.
 */
export async function findEntitlementChanges(connection, clock, { stored, response }) {
  const { clockAnchor, currentDate } = await getCalendar(connection);
  const trustedNowMs = getTrustedNowMs(clockAnchor, readClocks(clock));
  // A clock set back across a reboot is trusted, but it stays before the current date.
  const { startMs, endMs } = getDayBounds(currentDate);
  const earliestMs = stored.isPro ? startMs : endMs;
  const nowMs = trustedNowMs < startMs ? earliestMs : trustedNowMs;
  if (!response) {
    return stored.isPro && hasExpired(stored, nowMs)
      ? { isPro: false, isLapseUnconfirmed: true }
      : null;
  }
  const lastCheckedAt = clock.getNowMs();
  const isPro = response.isPro && !hasExpired(response, nowMs);
  if (isPro) {
    const { productId, expiresAt } = response;
    const flags = { isLapseAcknowledged: false, isLapseUnconfirmed: false };
    return { isPro, productId, expiresAt, lastCheckedAt, ...flags };
  }
  // After a lapse the stored productId stays: it tells a former subscriber from a free user.
  const expiresAt = stored.isPro ? Math.min(stored.expiresAt ?? nowMs, nowMs) : stored.expiresAt;
  const isLapseAcknowledged = stored.isLapseAcknowledged && !stored.isLapseUnconfirmed;
  return { isPro, expiresAt, lastCheckedAt, isLapseAcknowledged, isLapseUnconfirmed: false };
}

/** Suspends the Pro sources after a lapse, or restores them. Resolves to whether it did either. */
export async function applyEntitlementToSources(connection, { sources, entitlement, isPro }) {
  const isSuspended = sources.some((source) => source.enabledBeforeLapse !== null);
  const hasLapsed = !isPro && entitlement.productId !== null && !isSuspended;
  const hasRenewed = isPro && isSuspended;
  if (hasLapsed) await suspendProSources(connection);
  if (hasRenewed) await restoreSuspendedSources(connection);
  return hasLapsed || hasRenewed;
}

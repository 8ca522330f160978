import { isProActive } from '../../domain/entitlement';
import { restoreSuspendedSources, suspendProSources } from '../../models/earnSourceModel';
import { getEntitlement } from '../../models/entitlementModel';

/** Loads the `entitlement`, and whether the user has Pro at `atMs` or has had it and lost it. */
export async function loadProStatus(connection, { clock }, atMs = clock.getNowMs()) {
  const entitlement = await getEntitlement(connection);
  const isPro = isProActive(entitlement, atMs);
  return { entitlement, isPro, hasLapsed: !isPro && entitlement.productId !== null };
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

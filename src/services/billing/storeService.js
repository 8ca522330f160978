import pTimeout from 'p-timeout';

import { HOUR_MS, SECOND_MS } from '../../domain/dates';
import { AppError } from '../../domain/errors';
import { getEntitlement, updateEntitlement } from '../../models/entitlementModel';
import { findEntitlementChanges } from './entitlementTransactions';

export const STORE_TIMEOUT_MS = 15 * SECOND_MS;

// A check that changes nothing else is recorded at this interval, since every write reloads Home.
const CHECK_RECORDING_INTERVAL_MS = HOUR_MS;

/** Resolves to `request(billing)`. Any failure but a cancellation becomes `STORE_UNAVAILABLE`. */
export async function callStore({ network, billing }, request, timeoutMs = STORE_TIMEOUT_MS) {
  let isOffline = false;
  try {
    isOffline = !(await network.isConnected());
    if (isOffline) throw new Error('network.isConnected returned false');
    return await pTimeout(request(billing), { milliseconds: timeoutMs });
  } catch (cause) {
    if (cause.code === 'PURCHASE_CANCELLED') throw cause;
    throw new AppError('STORE_UNAVAILABLE', 'Store request failed', {
      cause,
      details: { isOffline },
    });
  }
}

/**
 * Stores the result of `loadResponse()`: an entitlement, or `null` for an unreachable store.
 * Requests run concurrently, so a hung one blocks no other. Resolves to whether Pro changed.
 */
export async function storeEntitlement({ database, clock }, loadResponse) {
  const atRequest = await database.read(getEntitlement);
  const response = await loadResponse();
  const changes = await database.read((connection) =>
    findEntitlementChanges(connection, clock, { stored: atRequest, response }),
  );
  if (!changes) return false;
  const { lastCheckedAt, ...otherChanges } = changes;
  const hasChanged = Object.entries(otherChanges).some(([key, value]) => atRequest[key] !== value);
  const checkAgeMs = Math.abs(lastCheckedAt - atRequest.lastCheckedAt);
  if (!hasChanged && checkAgeMs < CHECK_RECORDING_INTERVAL_MS) return false;

  await database.write(async (connection) => {
    const stored = await getEntitlement(connection);
    const wasProGranted =
      stored.isPro && (!atRequest.isPro || stored.expiresAt !== atRequest.expiresAt);
    const isStale = wasProGranted && !changes.isPro;
    if (!isStale) await updateEntitlement(connection, changes);
  });
  return hasChanged;
}

/** Stores a renewal, a refund or a lapse, and pays nothing. Resolves to whether Pro changed. */
export function checkEntitlement(context) {
  return storeEntitlement(context, () =>
    callStore(context, (billing) => billing.getEntitlement()).catch((error) => {
      context.logger.logError('billing', error);
      return null;
    }),
  );
}

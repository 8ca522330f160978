import { MINUTE_MS } from '../../domain/dates';
import { getEntitlement, updateEntitlement } from '../../models/entitlementModel';
import { commitWithEarnings } from '../earning/earningService';
import { enterDeferredReadings, enterStoredReadings } from '../earning/storedReadingService';
import { callStore, checkEntitlement, storeEntitlement } from './storeService';

// The store can ask the user to sign in first. The next check picks up a later response.
const RESTORE_TIMEOUT_MS = MINUTE_MS;

export function loadPlans(context) {
  return callStore(context, (billing) => billing.getPlans());
}

/** Waits for the user, so it has no timeout. Resolves to whether the user has Pro afterwards. */
export function purchasePlan(context, productId) {
  return applyStoreRequest(context, (billing) => billing.purchase(productId), Infinity);
}

/** Resolves to whether the user has Pro afterwards. */
export function restorePurchases(context) {
  return applyStoreRequest(context, (billing) => billing.restore(), RESTORE_TIMEOUT_MS);
}

/** Applies a renewal, a refund or a lapse. Resolves to the Credits earned. */
export async function refreshEntitlement(context, { isAway = false } = {}) {
  // Stored readings are judged by the entitlement of their dates, which the check replaces.
  await enterStoredReadings(context);
  const hasChanged = await checkEntitlement(context);
  const hasNewReadings = await enterDeferredReadings(context);
  return hasChanged || hasNewReadings ? commitWithEarnings(context, undefined, { isAway }) : 0;
}

export function acknowledgeLapse({ database }) {
  return database.write((connection) =>
    updateEntitlement(connection, { isLapseAcknowledged: true }),
  );
}

async function applyStoreRequest(context, request, timeoutMs) {
  await storeEntitlement(context, () => callStore(context, request, timeoutMs));
  await enterDeferredReadings(context);
  await commitWithEarnings(context);
  return (await context.database.read(getEntitlement)).isPro;
}

import pTimeout from 'p-timeout';

import { isProActive } from '../../domain/entitlement';
import { AppError } from '../../domain/errors';
import { updateEntitlement } from '../../models/entitlementModel';
import { commitWithEarnings } from '../earning/earningService';

const STORE_TIMEOUT_MS = 15_000;

export function loadPlans(context) {
  return callStore(context, (billing) =>
    pTimeout(billing.getPlans(), { milliseconds: STORE_TIMEOUT_MS }),
  );
}

/** Resolves to whether the user has Pro afterwards. */
export function purchasePlan(context, productId) {
  return storeEntitlementFrom(context, (billing) => billing.purchase(productId));
}

/** Resolves to whether the user has Pro afterwards. */
export function restorePurchases(context) {
  return storeEntitlementFrom(context, (billing) => billing.restore());
}

/** Picks up a renewal or a refund. An unreachable store leaves the stored entitlement as it is. */
export async function refreshEntitlement(context) {
  try {
    await storeEntitlementFrom(context, (billing) =>
      pTimeout(billing.getEntitlement(), { milliseconds: STORE_TIMEOUT_MS }),
    );
  } catch (error) {
    if (error.code !== 'STORE_UNAVAILABLE') throw error;
    context.logger.logError('billing', error);
  }
}

export function acknowledgeLapse({ database }) {
  return database.write((connection) =>
    updateEntitlement(connection, { isLapseAcknowledged: true }),
  );
}

function storeEntitlementFrom(context, request) {
  // The queue keeps a stale response from overwriting a purchase.
  return context.enqueueStoreTask(async () => {
    const entitlement = await callStore(context, request);
    const lastCheckedAt = context.clock.getNowMs();
    // The store's own isPro is saved, so that a wrong clock suspends Pro only while it is wrong.
    const { isPro, productId, expiresAt } = entitlement;
    // After a lapse the stored productId stays: it tells a former subscriber from a free user.
    const changes = isPro ? { productId, expiresAt, isLapseAcknowledged: false } : {};
    await commitWithEarnings(context, (connection) =>
      updateEntitlement(connection, { ...changes, isPro, lastCheckedAt }),
    );
    return isProActive(entitlement, lastCheckedAt);
  });
}

async function callStore({ network, billing }, request) {
  try {
    if (!(await network.isConnected())) throw new Error('network.isConnected returned false');
    return await request(billing);
  } catch (cause) {
    if (cause.code === 'PURCHASE_CANCELLED') throw cause;
    throw new AppError('STORE_UNAVAILABLE', `Store request failed: ${cause.message}`, { cause });
  }
}

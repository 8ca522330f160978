import { getProfile } from '../../models/profileModel';
import { settleAll } from '../../utils/async';
import { grantDailyCredits } from '../earning/dailyGrantService';
import { refreshEntitlement } from '../billing/entitlementService';
import { refreshEarnings } from '../earning/refreshService';
import { openServiceContext } from './serviceContext';
import { maintainLock } from '../unlock/shieldService';
import { syncSystemState } from './systemSyncService';

/**
 * Handles a launch, a return to the foreground, midnight, or a pull to refresh. No step's failure
 * stops another. Resolves to the Credits that sources and rules earned.
 */
export async function handleAppOpen(context) {
  const [, , credits] = await settleAll([
    grantDailyCredits(context),
    maintainLock(context),
    refreshEarnings(context),
  ]).finally(() => context.queryCache.reportChanges(['appOpen']));
  return credits;
}

/** Pays source and rule earnings without an open: it grants no daily credits and no preload. */
export async function runBackgroundRefresh(adapters) {
  const context = await openServiceContext(adapters);
  const { onboardingDone } = await context.database.read(getProfile);
  if (!onboardingDone) return;
  // Without the store's response, a subscription renewed in the background would count as lapsed.
  await refreshEntitlement(context);
  await refreshEarnings(context);
  await syncSystemState(context);
}

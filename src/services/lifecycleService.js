import { getProfile } from '../models/profileModel';
import { settleAll } from '../utils/async';
import { grantDailyCredits } from './dailyGrantService';
import { refreshEntitlement } from './entitlementService';
import { refreshEarnings } from './refreshService';
import { openServiceContext } from './serviceContext';
import { checkForInterruption, reconcileShield } from './shieldService';
import { syncSystemState } from './systemSyncService';

/**
 * Handles a launch, a return to the foreground, midnight, or a pull to refresh. No step's failure
 * stops another. Resolves to the Credits that sources and rules earned.
 */
export async function handleAppOpen(context) {
  const [, , credits] = await settleAll([
    grantDailyCredits(context),
    // Reconciling restarts enforcement, which would hide that it had stopped.
    checkForInterruption(context).finally(() => reconcileShield(context)),
    refreshEarnings(context),
  ]);
  return credits;
}

/** Books source and rule earnings without an open: it grants no daily credits and no preload. */
export async function runBackgroundRefresh(adapters) {
  const context = await openServiceContext(adapters);
  const { onboardingDone } = await context.database.read(getProfile);
  if (!onboardingDone) return;
  // Without the store's answer, a subscription that renewed while the app was closed would lapse.
  await refreshEntitlement(context);
  await refreshEarnings(context);
  await syncSystemState(context);
}

import pTimeout from 'p-timeout';

import { saveLastBackgroundRunTime } from '../../models/backgroundRunModel';
import { getEntitlement } from '../../models/entitlementModel';
import { getProfile } from '../../models/profileModel';
import { coalesceCalls, settleAll } from '../../utils/async';
import { refreshEntitlement } from '../billing/entitlementService';
import { grantDailyCredits } from '../earning/dailyGrantService';
import { refreshEarnings } from '../earning/refreshService';
import { maintainLock } from '../unlock/shieldService';
import { openServiceContext } from './serviceContext';
import { syncSystemState } from './systemSyncService';

export const STORE_WAIT_MS = 3000;

const backgroundRunnersByContext = new WeakMap();

/**
 * Handles a launch, a return to the foreground, midnight, or a pull to refresh. No step's failure
 * stops another. Resolves to the Credits that sources and rules earned.
 */
export async function handleAppOpen(context) {
  const [, , readCredits, renewalCredits] = await settleAll([
    grantDailyCredits(context),
    maintainLock(context),
    refreshEarnings(context),
    checkStore(context),
  ]).finally(() => {
    context.queryCache.reportChanges(['appOpen']);
    // Android pauses timers once the user leaves, which would leave the shield's text outdated.
    context.queryCache.flushChanges();
  });
  return readCredits + renewalCredits;
}

/**
 * Restores a missed lock and pays sources and rules, for every background trigger. It grants no
 * daily credits and no preload. Triggers that arrive during a run share the next one.
 * `isOnScreen()` tells whether the user sees the result, which Home otherwise reports later.
 */
export async function runBackgroundRefresh(adapters, isOnScreen = () => false) {
  const context = await openServiceContext(adapters);
  if (!backgroundRunnersByContext.has(context)) {
    const requestRun = coalesceCalls(() => runBackgroundSteps(context, { isAway: !isOnScreen() }));
    backgroundRunnersByContext.set(context, requestRun);
  }
  await backgroundRunnersByContext.get(context)();
}

async function runBackgroundSteps(context, { isAway }) {
  const { database, clock, logger } = context;
  const { onboardingDone } = await database.readCached(getProfile);
  if (!onboardingDone) return;
  try {
    await settleAll([
      maintainLock(context),
      refreshEarnings(context, { isAway }),
      checkStoreAndReadProSources(context, { isAway }),
      database.write((connection) => saveLastBackgroundRunTime(connection, clock.getNowMs())),
    ]).finally(() => syncSystemState(context));
  } catch (error) {
    logger.logError('backgroundRefresh', error);
    throw error;
  }
}

/** The concurrent refresh reads no Pro source while Pro is off, and no later run may precede midnight. */
async function checkStoreAndReadProSources(context, options) {
  const loadIsPro = async () => (await context.database.readCached(getEntitlement)).isPro;
  const wasPro = await loadIsPro();
  await checkStore(context, options);
  if (!wasPro && (await loadIsPro())) await refreshEarnings(context, options);
}

/** Waits briefly for the store. A later response is still applied. Resolves to the Credits earned. */
function checkStore(context, options) {
  const check = refreshEntitlement(context, options).catch((error) => {
    context.logger.logError('billing', error);
    throw error;
  });
  return pTimeout(check, { milliseconds: STORE_WAIT_MS, fallback: () => 0 });
}

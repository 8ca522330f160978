import { createToken } from '../../dev/fakes/fakeScreenTime';
import {
  loadPlans,
  purchasePlan,
  refreshEntitlement,
  restorePurchases,
} from '../../src/services/billing/entitlementService';
import { handleAppOpen, runBackgroundRefresh } from '../../src/services/system/lifecycleService';
import { isSnapshotOutdated, loadSnapshot } from '../../src/services/system/snapshotService';
import { setSourceApps } from '../../src/services/earning/sourceAppsService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { createDeferred, deferNextCall, flushPromises } from '../support/faultInjection';
import {
  dumpTables,
  loadEnabledSourceIds,
  queryAmounts,
  queryBalance,
} from '../support/storedData';
import {
  addSteps,
  advanceDays,
  advanceMinutes,
  completeBreathworkSession,
  openAfterDays,
  saveTestRule,
  shiftWallClock,
} from '../support/userActions';
import { createFreeUser, createProUser } from '../support/users';

const MONTHLY_PLAN = 'pro.monthly';
const DAYS_UNTIL_EXPIRY = 31;

let context;
let state;

const loadIsPro = async () => (await loadSnapshot(context)).isPro;

describe('a free user', () => {
  beforeEach(async () => {
    ({ context, state } = await createFreeUser());
  });

  test('has Pro after a purchase', async () => {
    expect(await purchasePlan(context, MONTHLY_PLAN)).toBe(true);
    expect(await loadIsPro()).toBe(true);
  });

  test('stays free after a cancelled purchase', async () => {
    state.billing.outcome = 'cancelled';
    await expect(purchasePlan(context, MONTHLY_PLAN)).rejects.toMatchObject({
      code: 'PURCHASE_CANCELLED',
    });
    expect(await loadIsPro()).toBe(false);
  });

  test('restores a subscription bought on another phone', async () => {
    await context.billing.purchase(MONTHLY_PLAN);
    expect(await restorePurchases(context)).toBe(true);
  });

  test('with nothing to restore has not lapsed', async () => {
    expect(await restorePurchases(context)).toBe(false);
    expect((await loadSnapshot(context)).hasLapsed).toBe(false);
  });

  test.each([
    ['loading plans', loadPlans],
    ['a purchase', (currentContext) => purchasePlan(currentContext, MONTHLY_PLAN)],
    ['restoring', restorePurchases],
  ])('gets STORE_UNAVAILABLE for %s while offline', async (_, callStore) => {
    const tables = dumpTables(context);
    state.isConnected = false;
    await expect(callStore(context)).rejects.toMatchObject({ code: 'STORE_UNAVAILABLE' });
    expect(dumpTables(context)).toEqual(tables);
  });

  test('keeps a purchase without an expiry when a stale check responds late', async () => {
    const releaseCheck = deferNextCall(context.billing, 'getEntitlement');
    const entitlement = { isPro: true, productId: MONTHLY_PLAN, expiresAt: null };
    jest.spyOn(context.billing, 'purchase').mockResolvedValue(entitlement);
    const check = refreshEntitlement(context);
    await flushPromises();
    await purchasePlan(context, MONTHLY_PLAN);
    releaseCheck();
    await check;
    expect(await loadIsPro()).toBe(true);
  });

  test('keeps a purchase when a stale check responds late', async () => {
    const delayedResponse = createDeferred();
    jest.spyOn(context.billing, 'getEntitlement').mockReturnValueOnce(delayedResponse.promise);
    const requests = [refreshEntitlement(context), purchasePlan(context, MONTHLY_PLAN)];
    await flushPromises();
    delayedResponse.resolve({ isPro: false, productId: null, expiresAt: null });
    await Promise.all(requests);
    expect(await loadIsPro()).toBe(true);
  });
});

describe('a monthly subscriber', () => {
  beforeEach(async () => {
    ({ context, state } = await createProUser(['reading', 'steps'], { productId: MONTHLY_PLAN }));
  });

  test('keeps Pro until the expiry while the store is unavailable', async () => {
    state.billing.outcome = 'unavailable';
    advanceDays(context, DAYS_UNTIL_EXPIRY);
    advanceMinutes(context, -1);
    await refreshEntitlement(context);
    expect(await loadIsPro()).toBe(true);
    advanceMinutes(context, 1);
    await refreshEntitlement(context);
    expect(await loadIsPro()).toBe(false);
  });

  test('loses Pro when the store reports a refund', async () => {
    state.billing.expiresAt = null;
    await refreshEntitlement(context);
    expect(await loadSnapshot(context)).toMatchObject({ isPro: false, hasLapsed: true });
  });

  test('keeps Pro offline after a clock that was a year ahead is corrected', async () => {
    const entitlement = await context.billing.getEntitlement();
    jest.spyOn(context.billing, 'getEntitlement').mockResolvedValue(entitlement);
    shiftWallClock(context, { days: 365 });
    await refreshEntitlement(context);
    shiftWallClock(context, { days: -365 });
    state.isConnected = false;
    await handleAppOpen(context);
    expect(await loadEnabledSourceIds(context)).toEqual(['reading', 'steps']);
  });

  test('has an outdated snapshot at the expiry', async () => {
    advanceDays(context, DAYS_UNTIL_EXPIRY);
    advanceMinutes(context, -1);
    const snapshot = await loadSnapshot(context);
    advanceMinutes(context, 1);
    expect(isSnapshotOutdated(context, snapshot)).toBe(true);
  });

  test('keeps earning in the background when the store renews with the app closed', async () => {
    advanceDays(context, DAYS_UNTIL_EXPIRY);
    await context.billing.purchase(MONTHLY_PLAN);
    addSteps(context, 7000);
    await runBackgroundRefresh({ ...context.adapters });
    expect(queryAmounts(context, "sourceId = 'steps'")).toEqual([30]);
    expect(state.isBackgroundTaskRegistered).toBe(true);
  });
});

describe('after a lapse', () => {
  beforeEach(async () => {
    ({ context, state } = await createProUser(['reading', 'steps'], { productId: MONTHLY_PLAN }));
    await saveTestRule(context, { id: 'oldestRule', sourceId: 'breathwork', threshold: 3 });
    await saveTestRule(context, { id: 'newerRule', sourceId: 'breathwork', threshold: 3 });
    await openAfterDays(context, DAYS_UNTIL_EXPIRY);
  });

  test('breathwork is the only enabled source', async () => {
    expect(await loadEnabledSourceIds(context)).toEqual(['breathwork']);
  });

  test('the Credits stay and Pro sources earn no more', async () => {
    addSteps(context, 7000);
    await handleAppOpen(context);
    expect(queryBalance(context)).toBe(20);
  });

  test('only the oldest rule pays, and the others are paused', async () => {
    await completeBreathworkSession(context, 3);
    expect((await loadSnapshot(context)).rules).toMatchObject([
      { id: 'oldestRule', state: 'paid' },
      { id: 'newerRule', state: 'paused', pauseReason: 'freeLimit' },
    ]);
  });

  test('breathwork can be turned off', async () => {
    await setSourceEnabled(context, 'breathwork', false);
    await openAfterDays(context, 1);
    expect(await loadEnabledSourceIds(context)).toEqual([]);
  });

  test('a renewal restores the sources and the rules', async () => {
    await openAfterDays(context, 1);
    await purchasePlan(context, MONTHLY_PLAN);
    expect(await loadEnabledSourceIds(context)).toEqual(['reading', 'steps']);
    expect((await loadSnapshot(context)).rules.map((rule) => rule.state)).toEqual([
      'active',
      'active',
    ]);
  });

  test('a renewal does not enable a source whose apps were removed', async () => {
    await setSourceApps(context, 'reading', createToken());
    await purchasePlan(context, MONTHLY_PLAN);
    expect(await loadEnabledSourceIds(context)).toEqual(['steps']);
  });
});

test('a lapse enables breathwork for a user who had every source off', async () => {
  ({ context } = await createProUser([], { productId: MONTHLY_PLAN }));
  await openAfterDays(context, DAYS_UNTIL_EXPIRY);
  expect(await loadEnabledSourceIds(context)).toEqual(['breathwork']);
});

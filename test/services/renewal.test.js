import {
  acknowledgeLapse,
  purchasePlan,
  refreshEntitlement,
  restorePurchases,
} from '../../src/services/billing/entitlementService';
import { STORE_TIMEOUT_MS } from '../../src/services/billing/storeService';
import { refreshEarnings } from '../../src/services/earning/refreshService';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { createDeferred, flushPromises } from '../support/faultInjection';
import { queryAmounts } from '../support/storedData';
import {
  addSteps,
  advanceDays,
  completeBreathworkSession,
  saveTestRule,
  shiftWallClock,
} from '../support/userActions';
import { createProUser } from '../support/users';

let context;
let state;

beforeEach(async () => {
  ({ context, state } = await createProUser(['breathwork', 'steps'], { productId: 'pro.monthly' }));
  advanceDays(context, 31);
});

afterEach(() => jest.useRealTimers());

describe('at the expiry, before the store has responded', () => {
  test('Pro has not lapsed', async () => {
    await refreshEarnings(context);
    expect((await loadSnapshot(context)).hasLapsed).toBe(false);
  });

  test('breathwork still shares the target', async () => {
    expect(await completeBreathworkSession(context, 5)).toBe(30);
  });

  test('only the rule that a free user has is paid', async () => {
    await saveTestRule(context, { sourceId: 'breathwork', threshold: 5 });
    await saveTestRule(context, { id: 'second', sourceId: 'breathwork', threshold: 5 });
    await completeBreathworkSession(context, 5);
    expect(queryAmounts(context, 'ruleId IS NOT NULL')).toEqual([15]);
  });

  test('a Pro source is not paid', async () => {
    addSteps(context, 7000);
    expect(await refreshEarnings(context)).toBe(0);
  });
});

test('a confirmed renewal pays what was held', async () => {
  addSteps(context, 7000);
  await refreshEarnings(context);
  await context.billing.purchase('pro.monthly');
  expect(await refreshEntitlement(context)).toBe(30);
});

test('a confirmed lapse pays breathwork its full share', async () => {
  await completeBreathworkSession(context, 5);
  await refreshEntitlement(context);
  expect(queryAmounts(context, "sourceId = 'breathwork'")).toEqual([30, 30]);
});

test.each([
  [true, false],
  [false, true],
])('with isConnected=%s, isLapseUnconfirmed is %s', async (isConnected, isLapseUnconfirmed) => {
  state.isConnected = isConnected;
  await refreshEntitlement(context);
  expect((await loadSnapshot(context)).entitlement).toMatchObject({
    isPro: false,
    isLapseUnconfirmed,
  });
});

test('a lapse is announced again when the store confirms it', async () => {
  state.isConnected = false;
  await refreshEntitlement(context);
  await acknowledgeLapse(context);
  state.isConnected = true;
  await refreshEntitlement(context);
  expect((await loadSnapshot(context)).entitlement.isLapseAcknowledged).toBe(false);
});

test('a late response from before a renewal does not end Pro', async () => {
  const delayedResponse = createDeferred();
  jest.spyOn(context.billing, 'getEntitlement').mockReturnValueOnce(delayedResponse.promise);
  const check = refreshEntitlement(context);
  await flushPromises();
  await purchasePlan(context, 'pro.monthly');
  delayedResponse.resolve({ isPro: false, productId: null, expiresAt: null });
  await check;
  expect((await loadSnapshot(context)).isPro).toBe(true);
});

test('a hung store lapses Pro at its timeout', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(context.billing, 'getEntitlement').mockReturnValue(createDeferred().promise);
  const refreshPromise = refreshEntitlement(context);
  await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
  await refreshPromise;
  expect((await loadSnapshot(context)).hasLapsed).toBe(true);
});

test('a hung restore does not block a purchase', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(context.billing, 'restore').mockReturnValue(createDeferred().promise);
  restorePurchases(context);
  expect(await purchasePlan(context, 'pro.monthly')).toBe(true);
});

test.each([
  ['within one boot', () => {}],
  ['with a reboot', (clock) => clock.reboot()],
])('an expired subscription does not return when the clock goes back %s', async (_, changeBoot) => {
  await handleAppOpen(context);
  shiftWallClock(context, { days: -10 });
  changeBoot(context.clock);
  await handleAppOpen(context);
  expect((await loadSnapshot(context)).isPro).toBe(false);
});

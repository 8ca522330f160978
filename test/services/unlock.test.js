import { createToken } from '../../dev/fakes/fakeScreenTime';
import { MINUTE_MS } from '../../src/domain/dates';
import { getRemainingMs } from '../../src/services/system/clock';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { requestScreenTimeAccess } from '../../src/services/system/permissionService';
import { saveConversionRate } from '../../src/services/earning/targetService';
import { saveBlockSet } from '../../src/services/unlock/blockSetService';
import { isSnapshotOutdated, loadSnapshot } from '../../src/services/system/snapshotService';
import { cancelUnlock, purchaseUnlock } from '../../src/services/unlock/unlockService';
import { queryAmounts, queryBalance, querySessions } from '../support/storedData';
import {
  addCredits,
  advanceMinutes,
  buyUnlock,
  relaunchApp,
  shiftWallClock,
} from '../support/userActions';
import { createFreeUser, createNewUser } from '../support/users';

let context;
let state;

beforeEach(async () => {
  ({ context, state } = await createFreeUser());
  await addCredits(context, 40);
});

const isLocked = (appLabel = 'Clips') => context.screenTime.isShielded(appLabel);

async function loadRemainingMinutes() {
  const { session } = await loadSnapshot(context);
  return getRemainingMs(context.clock, session) / MINUTE_MS;
}

/** Checks that the apps stay open for exactly `minutes` more, without the app running. */
function expectLockAfter(minutes, appLabel) {
  context.clock.advance(minutes * MINUTE_MS - 1);
  expect(isLocked(appLabel)).toBe(false);
  context.clock.advance(1);
  expect(isLocked(appLabel)).toBe(true);
}

describe('a purchase with a balance of 50', () => {
  test('charges the cost at the current rate', async () => {
    await saveConversionRate(context, 1.5);
    await buyUnlock(context, 15);
    expect(queryBalance(context)).toBe(27);
  });

  test('opens the apps for the minutes bought', async () => {
    await buyUnlock(context, 30);
    expectLockAfter(30);
  });

  test('can spend the whole balance', async () => {
    await buyUnlock(context, 50);
    expect(queryBalance(context)).toBe(0);
  });

  test.each([
    [55, 'INSUFFICIENT_CREDITS'],
    [0, 'INVALID_INPUT'],
    [-5, 'INVALID_INPUT'],
    [7, 'INVALID_INPUT'],
    [245, 'INVALID_INPUT'],
    [NaN, 'INVALID_INPUT'],
  ])('of %d min is refused with %s', async (minutes, code) => {
    await expect(buyUnlock(context, minutes)).rejects.toMatchObject({ code });
    expect(queryBalance(context)).toBe(50);
    expect(isLocked()).toBe(true);
  });

  test('is refused without a BlockSet', async () => {
    const newUser = await createNewUser();
    await expect(buyUnlock(newUser.context, 5)).rejects.toMatchObject({ code: 'EMPTY_SELECTION' });
  });

  test('is made once on a double tap', async () => {
    const purchase = { minutes: 15, purchaseId: 'samePurchase' };
    await Promise.all([purchaseUnlock(context, purchase), purchaseUnlock(context, purchase)]);
    expect(querySessions(context)).toMatchObject([{ minutes: 15, cost: 15 }]);
    expect(queryBalance(context)).toBe(35);
  });

  test('concurrent with others shares one session and never overspends', async () => {
    const results = await Promise.allSettled([20, 20, 20].map((min) => buyUnlock(context, min)));
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected']);
    expect(querySessions(context)).toMatchObject([{ minutes: 40, cost: 40 }]);
  });
});

describe('10 minutes into a 30-minute unlock', () => {
  beforeEach(async () => {
    await buyUnlock(context, 30);
    advanceMinutes(context, 10);
  });

  test('an extension charges only the added minutes', async () => {
    await buyUnlock(context, 15);
    expect(queryAmounts(context, "type = 'spend'")).toEqual([-30, -15]);
  });

  test('an extension moves the end by the added minutes', async () => {
    await buyUnlock(context, 15);
    expectLockAfter(35);
  });

  test('extensions can take the session past 240 minutes', async () => {
    await addCredits(context, 240);
    await buyUnlock(context, 240);
    expect(await loadRemainingMinutes()).toBe(260);
  });

  test('a purchase after the end starts a new session', async () => {
    advanceMinutes(context, 25);
    await buyUnlock(context, 15);
    expect(querySessions(context)).toMatchObject([{ state: 'ended' }, { state: 'active' }]);
    expectLockAfter(15);
  });

  test('cancelling locks the apps without a refund', async () => {
    await cancelUnlock(context);
    expect(isLocked()).toBe(true);
    expect(querySessions(context)).toMatchObject([{ state: 'cancelled' }]);
    expect(queryBalance(context)).toBe(20);
  });

  test('a relaunch keeps the end time', async () => {
    await relaunchApp(context);
    expectLockAfter(20);
  });

  test('the snapshot becomes outdated at the end', async () => {
    const snapshot = await loadSnapshot(context);
    expect(isSnapshotOutdated(context, snapshot)).toBe(false);
    advanceMinutes(context, 20);
    expect(isSnapshotOutdated(context, snapshot)).toBe(true);
  });

  test('the next open ends and locks a session whose schedule the system lost', async () => {
    state.screenTime.schedule = null;
    advanceMinutes(context, 20);
    await relaunchApp(context);
    expect(querySessions(context)).toMatchObject([{ state: 'ended' }]);
    expect(isLocked()).toBe(true);
  });

  test('setting the clock back adds no time', async () => {
    shiftWallClock(context, { minutes: -120 });
    await relaunchApp(context);
    expect(await loadRemainingMinutes()).toBe(20);
    expectLockAfter(20);
  });

  test('an extension after setting the clock back adds only the minutes bought', async () => {
    shiftWallClock(context, { minutes: -120 });
    await buyUnlock(context, 5);
    expectLockAfter(25);
  });

  test('setting the clock back does not reactivate an ended session', async () => {
    advanceMinutes(context, 20);
    shiftWallClock(context, { minutes: -25 });
    await relaunchApp(context);
    expect(isLocked()).toBe(true);
  });

  test('a reboot keeps the end time', async () => {
    context.clock.reboot();
    advanceMinutes(context, 2);
    await relaunchApp(context);
    expectLockAfter(18);
  });

  test('setting the clock back after a reboot and an open adds no time', async () => {
    context.clock.reboot();
    await relaunchApp(context);
    shiftWallClock(context, { minutes: -120 });
    expect(await loadRemainingMinutes()).toBe(20);
  });

  test('a change of time zone keeps the end time', async () => {
    setTimeZone('America/Los_Angeles');
    await relaunchApp(context);
    expectLockAfter(20);
  });

  test('a newly saved BlockSet is the one that locks at the unchanged end', async () => {
    await saveBlockSet(context, createToken('Forum'));
    expectLockAfter(20, 'Forum');
    expect(isLocked('Clips')).toBe(false);
  });

  test('revoking and granting access keeps the end time', async () => {
    context.screenTime.setAccess(false);
    await handleAppOpen(context);
    await requestScreenTimeAccess(context);
    expectLockAfter(20);
  });
});

describe('the BlockSet', () => {
  test('locks exactly the newly saved apps', async () => {
    await saveBlockSet(context, createToken('Forum'));
    expect([isLocked('Forum'), isLocked('Clips')]).toEqual([true, false]);
  });

  test.each([
    ['an empty selection', createToken()],
    ['no selection', null],
  ])('is kept when %s is saved', async (_, token) => {
    await expect(saveBlockSet(context, token)).rejects.toMatchObject({ code: 'EMPTY_SELECTION' });
    expect((await loadSnapshot(context)).blockSet.appCount).toBe(2);
  });
});

describe('with screen-time access revoked', () => {
  beforeEach(() => context.screenTime.setAccess(false));

  test('an open reports that access is off', async () => {
    await handleAppOpen(context);
    expect((await loadSnapshot(context)).isScreenTimeOff).toBe(true);
  });

  test('a purchase is refused without a charge', async () => {
    await expect(buyUnlock(context, 5)).rejects.toMatchObject({ code: 'SCREEN_TIME_DENIED' });
    expect(queryBalance(context)).toBe(50);
  });

  test('the first open after access returns restores the shield', async () => {
    await handleAppOpen(context);
    context.screenTime.setAccess(true);
    await handleAppOpen(context);
    expect(isLocked()).toBe(true);
  });

  test('an invalidated BlockSet needs reselection until it is saved again', async () => {
    const loadNeedsReselection = async () =>
      (await loadSnapshot(context)).blockSet.needsReselection;
    context.screenTime.capabilities.invalidatesTokensOnRevoke = true;
    await handleAppOpen(context);
    await requestScreenTimeAccess(context);
    expect(await loadNeedsReselection()).toBe(true);
    await saveBlockSet(context, createToken('Clips'));
    expect(await loadNeedsReselection()).toBe(false);
  });
});

import { MINUTE_MS } from '../../src/domain/dates';
import { readHealthAccess } from '../../src/services/system/accessService';
import { suspendLock } from '../../src/services/system/serviceContext';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { saveConversionRate } from '../../src/services/earning/targetService';
import { setNotificationsOn } from '../../src/services/system/notificationService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { syncSystemState } from '../../src/services/system/systemSyncService';
import { cancelUnlock } from '../../src/services/unlock/unlockService';
import { addCredits, advanceMinutes, buyUnlock, shiftWallClock } from '../support/userActions';
import { createProUser } from '../support/users';

let context;
let state;

beforeEach(async () => {
  ({ context, state } = await createProUser(['breathwork'], { productId: 'pro.monthly' }));
});

async function syncNotifications() {
  await syncSystemState(context);
  return state.notifier.scheduledById;
}

async function syncUnlockNotificationIds() {
  return Object.keys(await syncNotifications()).filter((id) => id.startsWith('unlock'));
}

describe('notification permission', () => {
  test('is requested when notifications are turned on', async () => {
    await setNotificationsOn(context, true);
    expect(state.notifier.hasPermission).toBe(true);
  });

  test('when denied leaves notifications off', async () => {
    state.notifier.grantsRequests = false;
    await expect(setNotificationsOn(context, true)).rejects.toMatchObject({
      code: 'NOTIFICATIONS_DENIED',
    });
    expect((await loadSnapshot(context)).profile.notificationsOn).toBe(false);
  });
});

describe('the notice for a 5-minute unlock at 9:00', () => {
  const expectNoticeAfter = async (minutes) =>
    expect((await syncNotifications()).unlockEnded.at).toBe(
      context.clock.getNowMs() + minutes * MINUTE_MS,
    );

  beforeEach(async () => {
    await setNotificationsOn(context, true);
    await buyUnlock(context, 5);
    await syncSystemState(context);
  });

  test('is due at the end and names its time', async () => {
    await expectNoticeAfter(5);
    expect(state.notifier.scheduledById.unlockEnded.body).toMatch(/ended at 9:05\sAM/);
  });

  test('moves on an extension', async () => {
    await buyUnlock(context, 5);
    await expectNoticeAfter(10);
  });

  test('moves when the clock is set back', async () => {
    shiftWallClock(context, { minutes: -60 });
    await handleAppOpen(context);
    await expectNoticeAfter(5);
  });

  test('follows a warning one minute earlier', async () => {
    const { unlockWarning, unlockEnded } = await syncNotifications();
    expect(unlockEnded.at - unlockWarning.at).toBe(MINUTE_MS);
  });

  test.each(['unlockWarning', 'unlockEnded'])('%s opens the Unlock sheet', async (id) => {
    expect((await syncNotifications())[id].url).toBe('fairtime://unlock');
  });

  test('has no warning in the last minute', async () => {
    advanceMinutes(context, 4.5);
    expect(await syncUnlockNotificationIds()).toEqual(['unlockEnded']);
  });

  test('is removed on a cancellation', async () => {
    await cancelUnlock(context);
    expect(await syncUnlockNotificationIds()).toEqual([]);
  });

  test('is removed when access is revoked', async () => {
    context.screenTime.setAccess(false);
    await handleAppOpen(context);
    expect(await syncUnlockNotificationIds()).toEqual([]);
  });

  test('is left to a system that posts it', async () => {
    context.screenTime.capabilities.postsUnlockNotices = true;
    expect(await syncNotifications()).not.toHaveProperty('unlockEnded');
    expect(state.screenTime.unlockNotices).toMatchObject({ warningTitle: 'One minute left' });
  });

  test('is turned off in a system that posts it', async () => {
    context.screenTime.capabilities.postsUnlockNotices = true;
    await syncSystemState(context);
    await setNotificationsOn(context, false);
    await syncSystemState(context);
    expect(state.screenTime.unlockNotices).toBeNull();
  });

  test('is removed with the reminder when notifications are turned off', async () => {
    await setSourceEnabled(context, 'steps', true);
    await syncSystemState(context);
    await setNotificationsOn(context, false);
    expect(await syncNotifications()).toEqual({});
  });
});

describe('the shield text', () => {
  test('names the balance and the time it buys', async () => {
    await addCredits(context, 1240);
    await saveConversionRate(context, 2);
    await syncSystemState(context);
    expect(state.screenTime.shieldMessage).toBe('You have 1,250 Credits, enough for 10 h 25 min.');
  });

  test('says to earn more when the shortest unlock costs too much', async () => {
    await saveConversionRate(context, 3);
    await syncSystemState(context);
    expect(state.screenTime.shieldMessage).toBe(
      'Each day starts with 10 Credits, and activity earns more.',
    );
  });
});

describe('a repeated sync', () => {
  beforeEach(() => syncSystemState(context));

  test.each([
    ['screenTime', 'updateShieldText'],
    ['notifier', 'cancel'],
    ['backgroundTask', 'unregister'],
  ])('skips %s.%s when nothing changed', async (adapterName, methodName) => {
    const spy = jest.spyOn(context[adapterName], methodName);
    await syncSystemState(context);
    expect(spy).not.toHaveBeenCalled();
  });

  test('retries a call that failed', async () => {
    const spy = jest.spyOn(context.screenTime, 'updateShieldText');
    spy.mockRejectedValue(new Error('updateShieldText failed'));
    await addCredits(context, 5);
    await expect(syncSystemState(context)).rejects.toThrow('updateShieldText failed');
    spy.mockRestore();
    await syncSystemState(context);
    expect(state.screenTime.shieldMessage).toMatch(/15 Credits/);
  });

  test('repeats its calls after a permission changed', async () => {
    const spy = jest.spyOn(context.screenTime, 'updateShieldText');
    state.health.status = 'denied';
    await readHealthAccess(context);
    await syncSystemState(context);
    expect(spy).toHaveBeenCalledTimes(1);
  });

  test('restores the shield text after the lock was suspended', async () => {
    await suspendLock(context.adapters);
    await syncSystemState(context);
    expect(state.screenTime.shieldMessage).toMatch(/10 Credits/);
  });
});

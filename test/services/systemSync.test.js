import { MINUTE_MS } from '../../src/domain/dates';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { saveConversionRate } from '../../src/services/earning/targetService';
import { setNotificationsOn } from '../../src/services/system/notificationService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { syncSystemState } from '../../src/services/system/systemSyncService';
import { cancelUnlock } from '../../src/services/unlock/unlockService';
import {
  addCredits,
  buyUnlock,
  openAfterDays,
  saveTestRule,
  shiftWallClock,
} from '../support/userActions';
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

  test('is removed on a cancellation', async () => {
    await cancelUnlock(context);
    expect(await syncNotifications()).toEqual({});
  });

  test('is removed with the reminder when notifications are turned off', async () => {
    await setSourceEnabled(context, 'steps', true);
    await syncSystemState(context);
    await setNotificationsOn(context, false);
    expect(await syncNotifications()).toEqual({});
  });
});

describe('the 21:00 reminder and the background task', () => {
  const ACTIVE = { reminderHour: 21, isTaskRegistered: true };
  const INACTIVE = { reminderHour: undefined, isTaskRegistered: false };

  async function syncCollection() {
    const { eveningReminder } = await syncNotifications();
    return {
      reminderHour: eveningReminder?.hour,
      isTaskRegistered: state.isBackgroundTaskRegistered,
    };
  }

  beforeEach(() => setNotificationsOn(context, true));

  test('are inactive with breathwork alone', async () => {
    expect(await syncCollection()).toEqual(INACTIVE);
  });

  test('are active for a health source', async () => {
    await setSourceEnabled(context, 'steps', true);
    expect(await syncCollection()).toEqual(ACTIVE);
  });

  test('are active for a health rule', async () => {
    await saveTestRule(context);
    expect(await syncCollection()).toEqual(ACTIVE);
  });

  test('are inactive for a paused rule', async () => {
    await saveTestRule(context, { sourceId: 'reading', threshold: 30 });
    expect(await syncCollection()).toEqual(INACTIVE);
  });

  test('stop after a lapse', async () => {
    await setSourceEnabled(context, 'steps', true);
    await syncSystemState(context);
    await openAfterDays(context, 31);
    expect(await syncCollection()).toEqual(INACTIVE);
  });

  test('only the task runs with notifications off', async () => {
    await setNotificationsOn(context, false);
    await setSourceEnabled(context, 'steps', true);
    expect(await syncCollection()).toEqual({ ...INACTIVE, isTaskRegistered: true });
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
    expect(state.screenTime.shieldMessage).toBe('You have 10 Credits. Earn more to unlock.');
  });
});

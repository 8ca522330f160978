import { passTimeUntil } from '../../dev/scenarios/passTime';
import { HOUR_MS } from '../../src/domain/dates';
import { calculateChangeWindow } from '../../src/domain/strictMode';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { setNotificationsOn } from '../../src/services/system/notificationService';
import { deleteAllData, openServiceContext } from '../../src/services/system/serviceContext';
import { isSnapshotOutdated, loadSnapshot } from '../../src/services/system/snapshotService';
import { syncSystemState } from '../../src/services/system/systemSyncService';
import { setDailyLimit } from '../../src/services/unlock/limitService';
import {
  cancelChangeWindow,
  requestChangeWindow,
  setStrictModeOn,
} from '../../src/services/unlock/strictModeService';
import {
  buyEmergencyUnlock,
  enableLimits,
  enableStrictMode,
  openChangeWindow,
} from '../support/limits';
import { advanceMinutes, buyUnlock, relaunchApp, shiftWallClock } from '../support/userActions';
import { createFreeUser } from '../support/users';

const HELD = { code: 'STRICT_MODE' };

/** Returns a local time in January 2027, in which the 11th is a Monday. */
const getTimeMs = (day, hour, minute = 0) => new Date(2027, 0, day, hour, minute).getTime();
const loadStrictMode = async (context) => (await loadSnapshot(context)).strictMode;
const raiseLimit = (context) => setDailyLimit(context, 120);

async function createStrictUser() {
  const user = await createFreeUser();
  await enableLimits(user.context);
  await enableStrictMode(user.context);
  return user;
}

test.each([
  ['Monday 23:30', [11, 23, 30], 12],
  ['Tuesday 01:00', [12, 1], 12],
  ['Tuesday 03:00', [12, 3], 12],
  ['Tuesday 03:01', [12, 3, 1], 13],
  ['Tuesday 08:00', [12, 8], 13],
])('a request on %s opens from 09:00 to 18:00 on the first day 6 h away', (_, time, day) => {
  expect(calculateChangeWindow(getTimeMs(...time))).toEqual({
    startAt: getTimeMs(day, 9),
    endAt: getTimeMs(day, 18),
  });
});

describe('a requested window', () => {
  test('holds changes until it opens', async () => {
    const { context } = await createStrictUser();
    await requestChangeWindow(context);
    passTimeUntil(context.clock, 8, 59);
    await expect(raiseLimit(context)).rejects.toMatchObject(HELD);
  });

  test('applies no change by itself', async () => {
    const { context } = await createStrictUser();
    await expect(raiseLimit(context)).rejects.toMatchObject(HELD);
    await openChangeWindow(context);
    expect((await loadSnapshot(await relaunchApp(context))).profile.dailyLimitMin).toBe(60);
  });

  test('holds changes again from 18:00', async () => {
    const { context } = await createStrictUser();
    await openChangeWindow(context);
    passTimeUntil(context.clock, 18);
    await expect(raiseLimit(context)).rejects.toMatchObject(HELD);
  });

  test('can be requested again after it has passed', async () => {
    const { context } = await createStrictUser();
    await openChangeWindow(context);
    passTimeUntil(context.clock, 18);
    await openChangeWindow(context);
    expect((await loadStrictMode(context)).windowState).toBe('open');
  });

  test('is not postponed by a second request', async () => {
    const { context } = await createStrictUser();
    await requestChangeWindow(context);
    passTimeUntil(context.clock, 8);
    await requestChangeWindow(context);
    expect((await loadStrictMode(context)).changeWindow.startAt).toBe(getTimeMs(11, 9));
  });

  test('does not open after it was withdrawn', async () => {
    const { context } = await createStrictUser();
    await requestChangeWindow(context);
    await cancelChangeWindow(context);
    passTimeUntil(context.clock, 9);
    await expect(raiseLimit(context)).rejects.toMatchObject(HELD);
  });

  test('does not stay open when strict mode is turned off and on', async () => {
    const { context } = await createStrictUser();
    await openChangeWindow(context);
    await setStrictModeOn(context, false);
    await setStrictModeOn(context, true);
    await expect(raiseLimit(context)).rejects.toMatchObject(HELD);
  });

  test('outdates the snapshot when it opens', async () => {
    const { context } = await createStrictUser();
    await requestChangeWindow(context);
    passTimeUntil(context.clock, 8, 59);
    const snapshot = await loadSnapshot(context);
    advanceMinutes(context, 1);
    expect(isSnapshotOutdated(context, snapshot)).toBe(true);
  });
});

describe('turning strict mode on', () => {
  test('can be undone within 15 min', async () => {
    const { context } = await createFreeUser();
    await setStrictModeOn(context, true);
    advanceMinutes(context, 14.9);
    await setStrictModeOn(context, false);
    expect((await loadStrictMode(context)).isOn).toBe(false);
  });

  test('holds other changes at once', async () => {
    const { context } = await createFreeUser();
    await enableLimits(context);
    await setStrictModeOn(context, true);
    await expect(raiseLimit(context)).rejects.toMatchObject(HELD);
  });

  test('cannot be undone under a clock set to an earlier time after a reboot', async () => {
    const { context } = await createStrictUser();
    shiftWallClock(context, { days: -1 });
    context.clock.reboot();
    await expect(setStrictModeOn(context, false)).rejects.toMatchObject(HELD);
  });

  test('a second time does not allow another undo', async () => {
    const { context } = await createStrictUser();
    await setStrictModeOn(context, true);
    await expect(setStrictModeOn(context, false)).rejects.toMatchObject(HELD);
  });
});

describe('within one boot, a clock change', () => {
  async function changeClock(context, shift) {
    shiftWallClock(context, shift);
    await handleAppOpen(context);
  }

  test('does not open a window', async () => {
    const { context } = await createStrictUser();
    await requestChangeWindow(context);
    await changeClock(context, { days: 1 });
    await expect(raiseLimit(context)).rejects.toMatchObject(HELD);
  });

  test('does not bring the undo back', async () => {
    const { context } = await createStrictUser();
    await changeClock(context, { minutes: -10 });
    await expect(setStrictModeOn(context, false)).rejects.toMatchObject(HELD);
  });

  test('does not end a blocked period', async () => {
    const { context } = await createStrictUser();
    passTimeUntil(context.clock, 23, 30);
    await changeClock(context, { minutes: 600 });
    await expect(buyUnlock(context, 5)).rejects.toMatchObject({ code: 'BLOCKED_PERIOD' });
  });

  test('does not reset the daily limit, for time bought before or after it', async () => {
    const { context } = await createStrictUser();
    await buyUnlock(context, 30);
    await changeClock(context, { days: 1 });
    await buyUnlock(context, 30);
    await expect(buyUnlock(context, 5)).rejects.toMatchObject({ code: 'DAILY_LIMIT' });
  });

  test('does not allow a second emergency unlock', async () => {
    const { context } = await createStrictUser();
    passTimeUntil(context.clock, 1);
    await buyEmergencyUnlock(context);
    await changeClock(context, { days: 1 });
    await expect(buyEmergencyUnlock(context)).rejects.toMatchObject({
      code: 'EMERGENCY_UNAVAILABLE',
    });
  });

  test('is followed once it has been kept for 24 hours', async () => {
    const { context } = await createStrictUser();
    await changeClock(context, { minutes: 14 * 60 });
    context.clock.advance(24 * HOUR_MS);
    await expect(buyUnlock(context, 5)).rejects.toMatchObject({ code: 'BLOCKED_PERIOD' });
  });

  test('is followed at once without strict mode', async () => {
    const { context } = await createFreeUser();
    await enableLimits(context);
    await changeClock(context, { minutes: 14 * 60 });
    await expect(buyUnlock(context, 5)).rejects.toMatchObject({ code: 'BLOCKED_PERIOD' });
  });
});

test('all data can be deleted while strict mode holds changes', async () => {
  const { context } = await createStrictUser();
  await deleteAllData(context);
  expect((await loadStrictMode(await openServiceContext(context.adapters))).isOn).toBe(false);
});

describe('the notification', () => {
  async function requestWithNotifications(notificationsOn) {
    const user = await createStrictUser();
    await setNotificationsOn(user.context, notificationsOn);
    await requestChangeWindow(user.context);
    return user;
  }

  async function readNotification({ context, state }) {
    await syncSystemState(context);
    return state.notifier.scheduledById.changeWindow;
  }

  test('marks the start of the window, and opens Limits', async () => {
    expect(await readNotification(await requestWithNotifications(true))).toMatchObject({
      at: getTimeMs(11, 9),
      url: 'fairtime://limits',
    });
  });

  test('is not scheduled while notifications are off', async () => {
    expect(await readNotification(await requestWithNotifications(false))).toBeUndefined();
  });

  test('is not scheduled anew once the window is open', async () => {
    const user = await requestWithNotifications(true);
    passTimeUntil(user.context.clock, 9);
    const schedule = jest.spyOn(user.context.adapters.notifier, 'schedule');
    await syncSystemState(await relaunchApp(user.context));
    expect(schedule).not.toHaveBeenCalled();
  });

  test('is cancelled with the request', async () => {
    const user = await requestWithNotifications(true);
    await syncSystemState(user.context);
    await cancelChangeWindow(user.context);
    expect(await readNotification(user)).toBeUndefined();
  });

  test('follows the real start of the window after a clock change', async () => {
    const user = await requestWithNotifications(true);
    shiftWallClock(user.context, { minutes: 120 });
    await handleAppOpen(user.context);
    expect((await readNotification(user)).at).toBe(getTimeMs(11, 11));
  });
});

import { readFileSync } from 'node:fs';

import { createToken } from '../../dev/fakes/fakeScreenTime';
import { passTimeUntil } from '../../dev/scenarios/passTime';
import { SCENARIOS } from '../../dev/scenarios/scenarios';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/dates';
import { getRemainingMs, readClocks } from '../../src/services/system/clock';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { isSnapshotOutdated, loadSnapshot } from '../../src/services/system/snapshotService';
import { saveBlockSet } from '../../src/services/unlock/blockSetService';
import {
  deleteBlockedPeriod,
  saveBlockedPeriod,
  setDailyLimit,
} from '../../src/services/unlock/limitService';
import { cancelUnlock, purchaseUnlock } from '../../src/services/unlock/unlockService';
import { buyEmergencyUnlock, enableLimits } from '../support/limits';
import { createTestDevice } from '../support/testDevice';
import { NIGHT, WORK } from '../support/unlockPolicy';
import { advanceMinutes, buyUnlock, relaunchApp } from '../support/userActions';
import { createFreeUser, createNewUser } from '../support/users';

async function createLimitedUser(hour = 12, minute = 0) {
  const { context } = await createFreeUser();
  await enableLimits(context);
  passTimeUntil(context.clock, hour, minute);
  return context;
}

const loadPolicy = async (context) => (await loadSnapshot(context)).unlockPolicy;

describe('the daily limit', () => {
  test('refuses an extension past it, and charges nothing', async () => {
    const context = await createLimitedUser();
    await buyUnlock(context, 35);
    await expect(buyUnlock(context, 30)).rejects.toMatchObject({ code: 'DAILY_LIMIT' });
    expect((await loadSnapshot(context)).balance).toBe(165);
  });

  test('admits only one of two concurrent purchases that together exceed it', async () => {
    const context = await createLimitedUser();
    const results = await Promise.allSettled([buyUnlock(context, 40), buyUnlock(context, 40)]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  test('counts 3 min of a 30-minute unlock that was locked after 2 min 10 s', async () => {
    const context = await createLimitedUser();
    await buyUnlock(context, 30);
    context.clock.advance(130 * SECOND_MS);
    await cancelUnlock(context);
    expect(await loadPolicy(context)).toMatchObject({ unlockedMinutes: 3, maxMinutes: 55 });
  });

  test('is not reset by a restart', async () => {
    const context = await createLimitedUser();
    await buyUnlock(context, 60);
    expect((await loadPolicy(await relaunchApp(context))).maxMinutes).toBe(0);
  });

  test('is not reset by replacing the BlockSet during an unlock', async () => {
    const context = await createLimitedUser();
    await buyUnlock(context, 60);
    await saveBlockSet(context, createToken('Forum'));
    await expect(buyUnlock(context, 5)).rejects.toMatchObject({ code: 'DAILY_LIMIT' });
  });

  test('is reset at midnight, also during an unlock', async () => {
    const context = await createLimitedUser(23, 30);
    await deleteBlockedPeriod(context, NIGHT.id);
    await buyUnlock(context, 60);
    advanceMinutes(context, 30);
    expect((await loadPolicy(context)).maxMinutes).toBe(60);
  });

  test('does not shorten a running unlock when it is lowered', async () => {
    const context = await createLimitedUser();
    await buyUnlock(context, 30);
    await setDailyLimit(context, 5);
    const { session } = await loadSnapshot(await relaunchApp(context));
    expect(getRemainingMs(context.clock, session)).toBe(30 * MINUTE_MS);
  });

  test.each([0, 7, 725, NaN, '60', undefined])('rejects the value %p', async (value) => {
    const context = await createLimitedUser();
    await expect(setDailyLimit(context, value)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  });
});

describe('a blocked period', () => {
  test('admits an extension that ends exactly at its start', async () => {
    const context = await createLimitedUser(22, 30);
    await buyUnlock(context, 20);
    await buyUnlock(context, 10);
    expect((await loadSnapshot(context)).session.endAt).toBe(new Date(2027, 0, 10, 23).getTime());
  });

  test('refuses an extension that reaches into it', async () => {
    const context = await createLimitedUser(22, 30);
    await buyUnlock(context, 20);
    await expect(buyUnlock(context, 15)).rejects.toMatchObject({ code: 'BLOCKED_PERIOD' });
  });

  test('does not shorten time that was paid for before it was added', async () => {
    const context = await createLimitedUser();
    await buyUnlock(context, 30);
    await saveBlockedPeriod(context, { ...WORK, weekdays: [0] });
    await relaunchApp(context);
    expect(context.screenTime.isShielded('Clips')).toBe(false);
  });

  test('follows the local time after travel', async () => {
    const context = await createLimitedUser(18);
    context.clock.setUtcOffset(HOUR_MS);
    await expect(buyUnlock(context, 5)).rejects.toMatchObject({ code: 'BLOCKED_PERIOD' });
  });

  test('outdates the snapshot when it lowers the longest purchase', async () => {
    const context = await createLimitedUser(22, 37);
    const snapshot = await loadSnapshot(context);
    advanceMinutes(context, 3);
    expect(isSnapshotOutdated(context, snapshot)).toBe(false);
    advanceMinutes(context, 1);
    expect(isSnapshotOutdated(context, snapshot)).toBe(true);
  });

  test('is rejected when invalid', async () => {
    const context = await createLimitedUser();
    await expect(saveBlockedPeriod(context, { ...WORK, weekdays: [] })).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });

  describe('with ten stored', () => {
    async function createFullUser() {
      const context = await createLimitedUser();
      for (let index = 1; index < 10; index += 1) {
        await saveBlockedPeriod(context, { ...WORK, id: `period${index}` });
      }
      return context;
    }

    test('cannot be added', async () => {
      await expect(saveBlockedPeriod(await createFullUser(), WORK)).rejects.toMatchObject({
        code: 'TOO_MANY_PERIODS',
      });
    });

    test('can still be edited', async () => {
      const context = await createFullUser();
      await saveBlockedPeriod(context, { ...NIGHT, name: ' Sleep ' });
      expect((await loadSnapshot(context)).blockedPeriods[0].name).toBe('Sleep');
    });
  });
});

describe('an emergency unlock', () => {
  test('opens the apps in a blocked period', async () => {
    const context = await createLimitedUser(0, 10);
    await buyEmergencyUnlock(context);
    expect(context.screenTime.isShielded('Clips')).toBe(false);
  });

  test('is refused a second time on a date, also after "Lock now"', async () => {
    const context = await createLimitedUser(0, 10);
    await buyEmergencyUnlock(context);
    await cancelUnlock(context);
    await expect(buyEmergencyUnlock(context)).rejects.toMatchObject({
      code: 'EMERGENCY_UNAVAILABLE',
    });
  });

  test('is available again on the next date', async () => {
    const context = await createLimitedUser(23, 10);
    await buyEmergencyUnlock(context);
    passTimeUntil(context.clock, 0);
    expect((await loadPolicy(context)).isEmergencyAvailable).toBe(true);
  });

  test('is not used up by a refunded purchase', async () => {
    const context = await createLimitedUser(0, 10);
    jest
      .spyOn(context.adapters.screenTime, 'unshield')
      .mockRejectedValueOnce(new Error('Scripted'));
    await expect(buyEmergencyUnlock(context)).rejects.toMatchObject({ code: 'UNLOCK_REFUNDED' });
    expect((await loadPolicy(context)).isEmergencyAvailable).toBe(true);
  });

  test.each([
    ['setting the clock forward', (clock) => clock.setWallTime(clock.getNowMs() + MINUTE_MS)],
    ['a reboot', (clock) => [clock.reboot(), clock.advance(20 * HOUR_MS)]],
  ])('does not count %s as waiting', async (_, changeClock) => {
    const context = await createLimitedUser(0, 10);
    await saveBlockedPeriod(context, { ...NIGHT, id: 'day', startMinute: 420, endMinute: 1380 });
    const emergency = readClocks(context.clock);
    changeClock(context.clock);
    await expect(
      purchaseUnlock(context, { minutes: 5, purchaseId: 'urgent', emergency }),
    ).rejects.toMatchObject({ code: 'EMERGENCY_TOO_EARLY' });
  });
});

test('a version 1 database opens with every limit off', async () => {
  const databaseBytes = readFileSync(require.resolve('../fixtures/version1.sqlite'));
  const { context } = await createNewUser({ databaseBytes });
  expect(await loadSnapshot(context)).toMatchObject({
    profile: { dailyLimitMin: null },
    blockedPeriods: [],
    strictMode: { isOn: false },
  });
});

test('the limits scenario has a 60-minute limit, Night and strict mode past its undo', async () => {
  const device = await createTestDevice();
  await SCENARIOS.limits(device);
  expect(await loadSnapshot(await openServiceContext(device.adapters))).toMatchObject({
    isPro: true,
    profile: { dailyLimitMin: 60 },
    blockedPeriods: [NIGHT],
    strictMode: { isHoldingChanges: true, undoEndAt: null },
  });
}, 120_000);

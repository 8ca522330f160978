// The services over the Android adapter and its simulator.

import { onboardFreeUser } from '../../dev/scenarios/setUpUser';
import { HOUR_MS } from '../../src/domain/dates';
import { handleAppOpen, runBackgroundRefresh } from '../../src/services/system/lifecycleService';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { saveBlockedPeriod } from '../../src/services/unlock/limitService';
import { createTestDevice } from '../support/testDevice';
import { NIGHT } from '../support/unlockPolicy';
import { addCredits, buyUnlock, relaunchApp } from '../support/userActions';
import { createSimulatedPhone } from './simulatedPhone';

let phone;
let context;

function shiftClock(offsetMs) {
  phone.setWallTime(phone.clock.getNowMs() + offsetMs);
}

async function rebootAndOpen() {
  phone.reboot();
  phone.openFairtime();
  context = await relaunchApp(context);
}

async function countUnlockedMinutes() {
  let minutes = 0;
  for (; minutes < 600 && !phone.isShielded('Clips'); minutes++) await phone.advanceMinutes(1);
  return minutes;
}

async function getLockStatus() {
  return (await loadSnapshot(context)).lockState.status;
}

beforeEach(async () => {
  const { adapters } = await createTestDevice();
  phone = createSimulatedPhone(adapters.clock.getNowMs(), { clock: adapters.clock });
  context = await openServiceContext({ ...adapters, screenTime: phone.screenTime });
  await onboardFreeUser(context);
  await addCredits(context, 500);
});

test('a purchase opens the apps for the minutes bought', async () => {
  await buyUnlock(context, 30);
  expect(await countUnlockedMinutes()).toBe(30);
});

test('an unlock that the system ended stays ended after a clock change and a reboot', async () => {
  await buyUnlock(context, 240);
  await phone.advanceMinutes(240);
  shiftClock(-4 * HOUR_MS);
  await rebootAndOpen();
  expect(phone.isShielded('Clips')).toBe(true);
});

test('a clock set back and a reboot restore no used time', async () => {
  await buyUnlock(context, 240);
  await phone.advanceMinutes(230);
  shiftClock(-4 * HOUR_MS);
  await rebootAndOpen();
  expect(await countUnlockedMinutes()).toBe(10);
});

test('correcting a slow clock loses no paid time', async () => {
  await buyUnlock(context, 30);
  shiftClock(HOUR_MS);
  await handleAppOpen(context);
  expect(await countUnlockedMinutes()).toBe(30);
});

test('correcting a slow clock and then rebooting loses no paid time', async () => {
  await buyUnlock(context, 30);
  shiftClock(HOUR_MS);
  await rebootAndOpen();
  expect(await countUnlockedMinutes()).toBe(30);
});

test('an extension after a corrected clock and a reboot stops at quiet hours', async () => {
  await saveBlockedPeriod(context, { ...NIGHT, startMinute: 11 * 60, endMinute: 12 * 60 });
  await buyUnlock(context, 30);
  shiftClock(HOUR_MS);
  phone.reboot();
  await expect(buyUnlock(context, 60)).rejects.toMatchObject({ code: 'BLOCKED_PERIOD' });
});

describe('after the service is stopped', () => {
  beforeEach(async () => {
    phone.stopService();
    await runBackgroundRefresh(context.adapters).catch(() => {});
  });

  test('a refused restart is not shown as a lock', async () => {
    expect(await getLockStatus()).toBe('shieldFailed');
  });

  test('opening Fairtime restores the lock', async () => {
    phone.openFairtime();
    await handleAppOpen(context);
    expect(await getLockStatus()).toBe('enforced');
  });
});

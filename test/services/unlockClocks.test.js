import { MINUTE_MS } from '../../src/domain/dates';
import { getRemainingMs } from '../../src/services/system/clock';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { instrumentAdapters } from '../support/faultInjection';
import { queryBalance } from '../support/storedData';
import {
  addCredits,
  advanceMinutes,
  buyUnlock,
  relaunchApp,
  shiftWallClock,
} from '../support/userActions';
import { createFreeUser } from '../support/users';

let context;
let state;

beforeEach(async () => {
  ({ context, state } = await createFreeUser());
  await addCredits(context, 290);
});

const isLocked = () => context.screenTime.isShielded('Clips');

async function loadRemainingMinutes() {
  const { session } = await loadSnapshot(context);
  return getRemainingMs(context.clock, session) / MINUTE_MS;
}

/** Advances the clock without the app running, and returns when the system locked the apps. */
function measureOpenMinutes() {
  let minutes = 0;
  for (; !isLocked() && minutes < 1000; minutes += 1) advanceMinutes(context, 1);
  return minutes;
}

describe('after the system ended 240 minutes, a clock set back and a reboot', () => {
  beforeEach(async () => {
    await buyUnlock(context, 240);
    measureOpenMinutes();
    shiftWallClock(context, { minutes: -240 });
    context.clock.reboot();
    advanceMinutes(context, 1);
  });

  test('an open keeps the apps locked', async () => {
    await relaunchApp(context);
    expect(isLocked()).toBe(true);
  });

  test('an open that cannot read the record of the end keeps the apps locked', async () => {
    jest
      .spyOn(context.screenTime, 'getEnforcementStatus')
      .mockRejectedValue(new Error('No status'));
    await expect(relaunchApp(context)).rejects.toMatchObject({ code: 'SHIELD_FAILED' });
    expect(isLocked()).toBe(true);
  });

  test('a purchase that cannot read the record of the end is refused', async () => {
    jest
      .spyOn(context.screenTime, 'getEnforcementStatus')
      .mockRejectedValue(new Error('No status'));
    await expect(buyUnlock(context, 5)).rejects.toMatchObject({ code: 'SHIELD_FAILED' });
  });

  test('a purchase opens the apps for the minutes bought only', async () => {
    await buyUnlock(context, 5);
    expect(measureOpenMinutes()).toBe(5);
  });
});

test('an unlock with the same endAt as an ended one continues after a reboot', async () => {
  await buyUnlock(context, 30);
  measureOpenMinutes();
  shiftWallClock(context, { minutes: -30 });
  await buyUnlock(context, 30);
  context.clock.reboot();
  await relaunchApp(context);
  expect(measureOpenMinutes()).toBe(30);
});

describe('a 240-minute unlock bought after an hour of uptime', () => {
  beforeEach(() => buyUnlock(context, 240));

  test('counts the uptime since a reboot as elapsed', async () => {
    context.clock.reboot();
    advanceMinutes(context, 20);
    shiftWallClock(context, { minutes: -120 });
    expect(await loadRemainingMinutes()).toBe(220);
  });

  test('recognises a reboot when the new uptime is the higher one', async () => {
    context.clock.reboot();
    advanceMinutes(context, 100);
    shiftWallClock(context, { minutes: -120 });
    expect(await loadRemainingMinutes()).toBe(140);
  });

  test('counts the time that the phone was off', async () => {
    shiftWallClock(context, { minutes: 100 });
    context.clock.reboot();
    expect(await loadRemainingMinutes()).toBe(140);
  });

  test('does not regain the time before the last open through a reboot', async () => {
    advanceMinutes(context, 200);
    await relaunchApp(context);
    shiftWallClock(context, { minutes: -200 });
    context.clock.reboot();
    expect(await loadRemainingMinutes()).toBe(40);
  });

  test('is locked after its end and a reboot, even with the status unreadable', async () => {
    state.screenTime.schedule = null;
    advanceMinutes(context, 240);
    context.clock.reboot();
    jest
      .spyOn(context.screenTime, 'getEnforcementStatus')
      .mockRejectedValue(new Error('No status'));
    await relaunchApp(context);
    expect(isLocked()).toBe(true);
  });

  test('takes a smaller remainder from the system after a reboot', async () => {
    context.clock.reboot();
    const enforcement = await context.screenTime.getEnforcementStatus();
    jest
      .spyOn(context.screenTime, 'getEnforcementStatus')
      .mockResolvedValueOnce({ ...enforcement, remainingMs: 3 * MINUTE_MS });
    await relaunchApp(context);
    expect(measureOpenMinutes()).toBe(3);
  });

  test.each([60, 600])(
    'keeps its time when a clock slow by %i min is corrected',
    async (minutes) => {
      advanceMinutes(context, 10);
      shiftWallClock(context, { minutes });
      await context.screenTime.getEnforcementStatus();
      await relaunchApp(context);
      expect(measureOpenMinutes()).toBe(230);
    },
  );

  test('keeps its time when a refunded extension is subtracted', async () => {
    jest.spyOn(context.screenTime, 'unshield').mockRejectedValueOnce(new Error('unshield failed'));
    state.screenTime.shieldedToken = state.screenTime.schedule.token;
    await expect(buyUnlock(context, 30)).rejects.toMatchObject({ code: 'UNLOCK_REFUNDED' });
    expect(measureOpenMinutes()).toBe(240);
  });

  test('is locked when it ends during a reconciliation', async () => {
    advanceMinutes(context, 239);
    const { unshield } = context.adapters.screenTime;
    jest.spyOn(context.screenTime, 'unshield').mockImplementationOnce(async () => {
      advanceMinutes(context, 1);
      await context.screenTime.getEnforcementStatus();
      await unshield();
    });
    await relaunchApp(context);
    expect(isLocked()).toBe(true);
  });
});

describe('when scheduleEnd returns late', () => {
  function delayScheduleEnd(minutes) {
    const { scheduleEnd } = context.adapters.screenTime;
    jest.spyOn(context.screenTime, 'scheduleEnd').mockImplementationOnce(async (...args) => {
      await scheduleEnd(...args);
      advanceMinutes(context, minutes);
    });
  }

  test('the apps open for all the minutes bought', async () => {
    delayScheduleEnd(3);
    await buyUnlock(context, 5);
    expect(measureOpenMinutes()).toBe(5);
  });

  test('an extension does not add the delay, during which the apps were open', async () => {
    await buyUnlock(context, 10);
    delayScheduleEnd(3);
    await buyUnlock(context, 5);
    expect(measureOpenMinutes()).toBe(12);
  });

  test('after the end, nothing is charged', async () => {
    delayScheduleEnd(6);
    await expect(buyUnlock(context, 5)).rejects.toMatchObject({ code: 'UNLOCK_FAILED' });
    expect(queryBalance(context)).toBe(300);
  });
});

describe('a purchase killed right after unshield', () => {
  beforeEach(async () => {
    let isKilled = false;
    const adapters = instrumentAdapters(context.adapters, (stepName) => {
      if (isKilled) throw new Error(`Killed before ${stepName}`);
      isKilled = stepName === 'screenTime.unshield';
    });
    await buyUnlock(await openServiceContext(adapters), 30);
  });

  test('is not refunded after its time was used', async () => {
    advanceMinutes(context, 30);
    await relaunchApp(context);
    expect(queryBalance(context)).toBe(270);
  });

  test('is not refunded when a later unshield fails', async () => {
    advanceMinutes(context, 20);
    jest.spyOn(context.screenTime, 'unshield').mockRejectedValue(new Error('unshield failed'));
    await expect(relaunchApp(context)).rejects.toMatchObject({ code: 'SHIELD_FAILED' });
    expect(queryBalance(context)).toBe(270);
  });
});

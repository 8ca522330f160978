import { createSimulatedUser, PLATFORMS } from '../support/simulatedPlatforms';

import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { addCredits, buyUnlock, relaunchApp } from '../support/userActions';

const START_MS = Date.parse('2027-01-10T12:00:00-05:00');
const MAX_USE_MINUTES = 200;

let user;
let context;

async function buyHour(platform) {
  user = await createSimulatedUser(platform, START_MS);
  ({ context } = user);
  await addCredits(context, 100);
  await buyUnlock(context, 60);
}

function shiftClock(offsetMs) {
  user.setWallTime(context.clock.getNowMs() + offsetMs);
}

async function openInNewProcess() {
  user.showFairtime();
  context = await relaunchApp(context);
}

/** Uses Clips until it is locked. Resolves to the minutes for which it was open. */
async function measureUseMinutes() {
  let minutes = 0;
  for (; minutes < MAX_USE_MINUTES && !user.phone.isShielded('Clips'); minutes += 1) {
    await user.runApp('Clips', 1);
  }
  return minutes;
}

describe.each(PLATFORMS)('on %s, 50 minutes into the use of a 60-minute unlock', (platform) => {
  beforeEach(async () => {
    await buyHour(platform);
    await user.runApp('Clips', 50);
  });

  test.each([1, 8])('setting the clock back %i h adds no time, without an open', async (hours) => {
    shiftClock(-hours * HOUR_MS);
    expect(await measureUseMinutes()).toBe(10);
  });

  test('setting the clock back and rebooting adds no time, without an open', async () => {
    shiftClock(-HOUR_MS);
    user.reboot();
    expect(await measureUseMinutes()).toBe(10);
  });

  test('setting the clock back, rebooting and opening Fairtime adds no time', async () => {
    shiftClock(-HOUR_MS);
    user.reboot();
    await openInNewProcess();
    expect(await measureUseMinutes()).toBe(10);
  });

  test('an open restores the time that a clock set forward cut short', async () => {
    shiftClock(HOUR_MS);
    await user.advanceTo(context.clock.getNowMs());
    await openInNewProcess();
    expect(await measureUseMinutes()).toBe(10);
  });

  test('a reboot alone keeps the remaining time', async () => {
    user.reboot();
    await openInNewProcess();
    expect(await measureUseMinutes()).toBe(10);
  });
});

describe.each(PLATFORMS)('on %s, at the start of a 60-minute unlock', (platform) => {
  beforeEach(() => buyHour(platform));

  test.each([20, 24 * 365])('setting the clock back %i h adds no time', async (hours) => {
    shiftClock(-hours * HOUR_MS);
    expect(await measureUseMinutes()).toBe(60);
  });

  test('a clock set back and a reboot do not lock early', async () => {
    shiftClock(-20 * HOUR_MS);
    user.reboot();
    expect(await measureUseMinutes()).toBe(60);
  });

  test('a clock set back, full use and a reboot leave nothing for the next open', async () => {
    shiftClock(-8 * HOUR_MS);
    await measureUseMinutes();
    user.reboot();
    await openInNewProcess();
    expect(await measureUseMinutes()).toBe(0);
  });
});

test("on ios, a lower uptime shows a reboot when the boot's id is unreadable", async () => {
  await buyHour('ios');
  user.phone.system.isBootSessionIdReadable = false;
  await user.runApp('Clips', 50);
  shiftClock(-HOUR_MS);
  user.reboot();
  expect(await measureUseMinutes()).toBe(10);
});

describe('on ios, a false burst of thresholds 2 minutes into a 60-minute unlock', () => {
  beforeEach(async () => {
    await buyHour('ios');
    await user.advanceTo(START_MS + 2 * MINUTE_MS);
  });

  test('costs no time after a reboot', async () => {
    user.phone.system.center.fireAllThresholds();
    user.reboot();
    await openInNewProcess();
    expect(await measureUseMinutes()).toBe(58);
  });

  test('that follows a reboot costs no time once Fairtime is opened', async () => {
    user.reboot();
    user.phone.system.center.fireAllThresholds();
    await openInNewProcess();
    expect(await measureUseMinutes()).toBe(58);
  });
});

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { createSimulatedIphone } from './support/simulatedIphone';
import { createToken } from './support/simulatedSelections';
import { startUnlock } from './support/startUnlock';

const token = createToken('Clips');
let iphone;
let endAt;

const readStatus = () => iphone.restartAdapter().getEnforcementStatus();

beforeEach(async () => {
  iphone = createSimulatedIphone(Date.parse('2027-01-10T12:00:00-05:00'));
  endAt = await startUnlock(iphone, 240);
});

test('reports a running unlock', async () => {
  expect(await readStatus()).toEqual({
    isRunning: true,
    isShieldUp: false,
    scheduledEndAt: endAt,
    remainingMs: 240 * MINUTE_MS,
    lastEndedAt: null,
    lastLiftedEndAt: endAt,
    coverFailure: null,
    isBatteryOptimized: null,
  });
});

test('reports an end that the extension has run', async () => {
  iphone.advanceMinutes(240);
  expect(await readStatus()).toMatchObject({ scheduledEndAt: null, lastEndedAt: endAt });
});

test('reports an end that only the fallback monitor has run', async () => {
  iphone.system.isCallbackLost = (activityName) => activityName.includes('Primary');
  iphone.advanceMinutes(241);
  expect(await readStatus()).toMatchObject({ lastEndedAt: endAt });
});

test('reports no end while every callback is lost', async () => {
  iphone.system.isCallbackLost = () => true;
  iphone.advanceMinutes(300);
  expect(await readStatus()).toMatchObject({ scheduledEndAt: endAt, lastEndedAt: null });
});

test('does not take a false early threshold for the end', async () => {
  iphone.system.center.fireAllThresholds();
  expect(await readStatus()).toMatchObject({ isShieldUp: false, lastEndedAt: null });
});

test('does not take "Lock now" for the end', async () => {
  await iphone.screenTime.shield(token);
  expect(await readStatus()).toMatchObject({ scheduledEndAt: null, lastEndedAt: null });
});

test('keeps the end after the clock goes back and the phone restarts', async () => {
  iphone.advanceMinutes(6 * 60);
  // The monitors enter an earlier interval, which overwrites the library's time of each callback.
  iphone.clock.setWallTime(endAt - DAY_MS + 2 * HOUR_MS);
  iphone.clock.reboot();
  iphone.advanceMinutes(1);
  expect(await readStatus()).toMatchObject({ lastEndedAt: endAt });
});

test('keeps the end after the monitors are stopped', async () => {
  iphone.advanceMinutes(240);
  await iphone.screenTime.shield(token);
  expect(await readStatus()).toMatchObject({ lastEndedAt: endAt });
});

test('keeps the end when the next one is scheduled', async () => {
  iphone.advanceMinutes(240);
  await iphone.screenTime.scheduleEnd(endAt + HOUR_MS, token);
  expect(await readStatus()).toMatchObject({ scheduledEndAt: endAt + HOUR_MS, lastEndedAt: endAt });
});

test("ignores a stopped monitor's last callback after the clock goes back", async () => {
  await iphone.screenTime.scheduleEnd(endAt + HOUR_MS, token);
  iphone.clock.setWallTime(endAt - DAY_MS);
  await iphone.screenTime.scheduleEnd(endAt - DAY_MS + 5 * MINUTE_MS, token);
  expect(await readStatus()).toMatchObject({ lastEndedAt: null });
});

test('does not report an extension as lifted before unshield', async () => {
  await iphone.screenTime.scheduleEnd(endAt + HOUR_MS, token);
  expect(await readStatus()).toMatchObject({ lastLiftedEndAt: endAt });
});

test('reports nothing running after a revocation', async () => {
  iphone.revokeAccess();
  expect(await readStatus()).toMatchObject({ isRunning: false, scheduledEndAt: null });
});

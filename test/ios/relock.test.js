import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/dates';
import { createSimulatedIphone } from './support/simulatedIphone';
import { createToken } from './support/simulatedSelections';

const NOON = '2027-01-10T12:00:00-05:00';
const token = createToken('Clips');
let iphone;

/** Starts an unlock and returns its end. The tests then pass time without calling the adapter. */
async function startUnlock(startTime, durationMs) {
  const startMs = Date.parse(startTime);
  iphone = createSimulatedIphone(startMs);
  await iphone.screenTime.shield(token);
  await iphone.screenTime.scheduleEnd(startMs + durationMs, token);
  await iphone.screenTime.unshield();
  return startMs + durationMs;
}

const measureSecondsUntilShielded = (foregroundApp) =>
  iphone.measureSecondsUntilShielded('Clips', foregroundApp);
const isPrimary = (activityName) => activityName.includes('Primary');
const isFallback = (activityName) => activityName.includes('Fallback');

describe.each([
  ['at noon', NOON, 5],
  ['just after midnight', '2027-01-10T00:02:00-05:00', 5],
  ['ending at midnight', '2027-01-10T23:55:00-05:00', 5],
  ['ending after midnight', '2027-01-10T23:50:00-05:00', 30],
  ['across the new year', '2027-12-31T23:50:00-05:00', 30],
  ['longer than 12 hours', NOON, 900],
  ['longer than a day', NOON, 1500],
  ['across the start of daylight saving', '2027-03-14T01:45:00-05:00', 30],
  ['across the end of daylight saving', '2027-11-07T00:30:00-04:00', 240],
  ['ending in the first of the repeated hours', '2027-11-07T01:10:00-04:00', 30],
])('an unlock %s', (_, startTime, minutes) => {
  test('ends on time with no JavaScript running', async () => {
    await startUnlock(startTime, minutes * MINUTE_MS);
    expect(measureSecondsUntilShielded()).toBe(minutes * 60);
  });

  test('ends one minute late when the primary callback is lost', async () => {
    await startUnlock(startTime, minutes * MINUTE_MS);
    iphone.system.isCallbackLost = isPrimary;
    expect(measureSecondsUntilShielded()).toBe((minutes + 1) * 60);
  });
});

describe('an unlock ending in the second of the repeated hours', () => {
  beforeEach(() => startUnlock('2027-11-07T01:50:00-04:00', 30 * MINUTE_MS));

  test('ends on time', () => {
    expect(measureSecondsUntilShielded()).toBe(30 * 60);
  });

  test('ends 61 minutes late when the primary callbacks are lost', () => {
    iphone.system.isCallbackLost = isPrimary;
    expect(measureSecondsUntilShielded()).toBe(91 * 60);
  });
});

test('locks after a minute of use when both interval callbacks are lost', async () => {
  await startUnlock(NOON, 5 * MINUTE_MS);
  iphone.system.isCallbackLost = (_, callbackName) => callbackName.startsWith('interval');
  iphone.advanceMinutes(10);
  expect(measureSecondsUntilShielded('Clips')).toBe(60);
});

test.each([
  [30, 30],
  [2, 10],
  [-1, 10],
])('an end %i seconds away locks after %i seconds', async (seconds, expectedSeconds) => {
  await startUnlock(NOON, seconds * SECOND_MS);
  expect(measureSecondsUntilShielded()).toBe(expectedSeconds);
});

test('rounds an end between two seconds up', async () => {
  await startUnlock(NOON, 5 * MINUTE_MS + 400);
  expect(measureSecondsUntilShielded()).toBe(301);
});

test('keeps the apps open on an extension in the last minute', async () => {
  const endAt = await startUnlock(NOON, 5 * MINUTE_MS);
  iphone.advanceSeconds(290);
  await iphone.screenTime.scheduleEnd(endAt + 15 * MINUTE_MS, token);
  expect(measureSecondsUntilShielded()).toBe(10 + 15 * 60);
});

test('keeps two monitors after 30 extensions', async () => {
  const endAt = await startUnlock(NOON, 5 * MINUTE_MS);
  for (let minutes = 1; minutes <= 30; minutes += 1) {
    await iphone.screenTime.scheduleEnd(endAt + minutes * MINUTE_MS, token);
  }
  expect(iphone.system.center.listNames()).toHaveLength(2);
});

test('applies concurrent calls in order', async () => {
  const endAt = await startUnlock(NOON, 5 * MINUTE_MS);
  await Promise.all([
    iphone.screenTime.scheduleEnd(endAt + 5 * MINUTE_MS, token),
    iphone.screenTime.shield(token),
  ]);
  expect(iphone.system.center.listNames()).toEqual([]);
});

test('replaces the monitors of an earlier launch', async () => {
  const endAt = await startUnlock(NOON, 5 * MINUTE_MS);
  await iphone.restartAdapter().scheduleEnd(endAt + 15 * MINUTE_MS, token);
  expect(measureSecondsUntilShielded()).toBe(20 * 60);
});

test('ignores the fallback monitor of a finished unlock', async () => {
  await startUnlock(NOON, 5 * MINUTE_MS);
  iphone.advanceMinutes(10);
  await iphone.screenTime.scheduleEnd(iphone.clock.getNowMs() + 30 * MINUTE_MS, token);
  await iphone.screenTime.unshield();
  expect(measureSecondsUntilShielded('Clips')).toBe(30 * 60);
});

test('does not register an unchanged end again', async () => {
  const endAt = await startUnlock(NOON, 30 * MINUTE_MS);
  const activityNames = iphone.system.center.listNames();
  await iphone.screenTime.scheduleEnd(endAt, token);
  expect(iphone.system.center.listNames()).toEqual(activityNames);
});

test('registers an unchanged end again when iOS dropped the monitors', async () => {
  const endAt = await startUnlock(NOON, 30 * MINUTE_MS);
  iphone.system.center.removeAll();
  await iphone.screenTime.scheduleEnd(endAt, token);
  expect(measureSecondsUntilShielded()).toBe(30 * 60);
});

test('registers an unchanged end again in a new time zone', async () => {
  const endAt = await startUnlock(NOON, 30 * MINUTE_MS);
  const activityNames = iphone.system.center.listNames();
  iphone.clock.setUtcOffset(-6 * HOUR_MS);
  await iphone.screenTime.scheduleEnd(endAt, token);
  expect(iphone.system.center.listNames()).not.toEqual(activityNames);
});

test('keeps the app-time monitors when an unlock is cancelled', async () => {
  await startUnlock(NOON, 30 * MINUTE_MS);
  await iphone.screenTime.trackUsage([{ sourceId: 'reading', token: createToken('Books') }]);
  await iphone.screenTime.shield(token);
  expect(iphone.system.center.listNames()).toEqual(['usage(reading)']);
});

describe.each([
  ['rejects the primary monitor', { isRegistrationRejected: isPrimary }, 'Registration rejected'],
  ['rejects the fallback monitor', { isRegistrationRejected: isFallback }, 'Registration rejected'],
  ['ignores a registration', { isRegistrationIgnored: isFallback }, 'is not registered'],
])('when iOS %s', (_, fault, expectedMessage) => {
  test('scheduleEnd rejects, and the earlier end and selection stay', async () => {
    const endAt = await startUnlock(NOON, 30 * MINUTE_MS);
    Object.assign(iphone.system, fault);
    await expect(
      iphone.screenTime.scheduleEnd(endAt - 10 * MINUTE_MS, createToken('Feed')),
    ).rejects.toThrow(expectedMessage);
    expect(measureSecondsUntilShielded()).toBe(30 * 60);
    expect(iphone.isShielded('Feed')).toBe(false);
  });
});

import { createToken } from '../../dev/fakes/fakeScreenTime';
import { getMinuteOfDay, getTimestampMs, HOUR_MS } from '../../src/domain/dates';
import { createSimulatedPhone } from './simulatedPhone';

const TODAY = '2027-01-10';
const MIDNIGHT_MS = getTimestampMs('2027-01-11');

let phone;
let screenTime;
let task;
let runTimesMs;

const getTimeMs = (hour, minute = 0) => getTimestampMs(TODAY, hour * 60 + minute);

async function readAndTurnScreenOff(minutes) {
  await phone.runApp('Books', minutes);
  await phone.turnScreenOff();
}

function expectLastRunInAlarmWindow(midnightMs) {
  const minutesBeforeMidnight = (midnightMs - runTimesMs.at(-1)) / 60_000;
  expect(minutesBeforeMidnight).toBeGreaterThanOrEqual(5);
  expect(minutesBeforeMidnight).toBeLessThanOrEqual(21);
}

beforeEach(async () => {
  phone = createSimulatedPhone(getTimeMs(12));
  screenTime = phone.screenTime;
  runTimesMs = [];
  task = jest.fn(async () => runTimesMs.push(phone.clock.getNowMs()));
  screenTime.subscribeBackgroundRefresh(task);
  await screenTime.shield(createToken('Clips'));
  await screenTime.setBackgroundRefresh(true);
});

test('a screen-off runs the task at most every 15 minutes', async () => {
  for (const minutes of [5, 10, 5]) await readAndTurnScreenOff(minutes);
  expect(runTimesMs).toEqual([getTimeMs(12, 5), getTimeMs(12, 20)]);
});

test('every screen-off after 22:00 runs the task', async () => {
  await phone.advanceTo(getTimeMs(22));
  for (const minutes of [1, 1]) await readAndTurnScreenOff(minutes);
  expect(runTimesMs.slice(-2)).toEqual([getTimeMs(22, 1), getTimeMs(22, 2)]);
});

test('an alarm runs the task shortly before midnight while the screen is off', async () => {
  await phone.turnScreenOff();
  await phone.advanceTo(MIDNIGHT_MS);
  expectLastRunInAlarmWindow(MIDNIGHT_MS);
});

test('the alarm runs the task while the service is stopped', async () => {
  phone.stopService();
  await phone.advanceTo(MIDNIGHT_MS);
  expectLastRunInAlarmWindow(MIDNIGHT_MS);
});

test('the alarm follows a flight to the east', async () => {
  phone.setUtcOffset(phone.clock.getUtcOffsetMs(MIDNIGHT_MS) + 6 * HOUR_MS);
  await phone.turnScreenOff();
  await phone.advanceTo(MIDNIGHT_MS - 6 * HOUR_MS);
  expectLastRunInAlarmWindow(MIDNIGHT_MS - 6 * HOUR_MS);
});

test('the task runs at 23:59 while an app stays on screen', async () => {
  await phone.advanceTo(getTimeMs(23, 30));
  await phone.runApp('Books', 60);
  expect(getMinuteOfDay(runTimesMs.at(-1))).toBe(23 * 60 + 59);
});

test.each([
  ['setBackgroundRefresh(false)', () => screenTime.setBackgroundRefresh(false)],
  ['clearAll', () => screenTime.clearAll()],
])('the task does not run after %s', async (_, turnRefreshOff) => {
  await turnRefreshOff();
  await readAndTurnScreenOff(5);
  await phone.advanceTo(MIDNIGHT_MS);
  expect(task).not.toHaveBeenCalled();
});

test('a failing task is logged and finishes', async () => {
  const error = new Error('database is locked');
  task.mockRejectedValue(error);
  await phone.turnScreenOff();
  expect(phone.system.loggedErrors).toEqual([{ scope: 'backgroundRefresh', error }]);
});

test('the status is available while the service runs', async () => {
  expect(await screenTime.getBackgroundStatus()).toBe('available');
});

test('the status reports a stopped service', async () => {
  phone.stopService();
  expect(await screenTime.getBackgroundStatus()).toBe('serviceStopped');
});

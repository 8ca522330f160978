import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { createSimulatedIphone } from './support/simulatedIphone';
import { createToken } from './support/simulatedSelections';

const START_MS = Date.parse('2027-01-10T20:00:00-05:00');
const booksToken = createToken('Books');
let iphone;
let screenTime;

const trackReading = (token = booksToken) =>
  screenTime.trackUsage([{ sourceId: 'reading', token }]);

/** Reads for `minutes`, and leaves the phone unused until the same time tomorrow. */
function readThenWaitOneDay(minutes) {
  iphone.runApp('Books', minutes);
  iphone.advanceIdleMinutes(24 * 60 - minutes);
}

async function listMinutesByDate() {
  const readings = await screenTime.listStoredReadings();
  return readings.map(({ date, minutes }) => [date, minutes]);
}

beforeEach(() => {
  iphone = createSimulatedIphone(START_MS);
  screenTime = iphone.screenTime;
  return trackReading();
});

test('hands over a reading with the time of its last threshold', async () => {
  readThenWaitOneDay(32);
  expect(await iphone.restartAdapter().listStoredReadings()).toEqual([
    {
      sourceId: 'reading',
      token: booksToken,
      date: '2027-01-10',
      minutes: 30,
      readAt: START_MS + 30 * MINUTE_MS,
    },
  ]);
});

test('keeps each date although later dates repeat its thresholds', async () => {
  [45, 20, 60].forEach(readThenWaitOneDay);
  expect(await listMinutesByDate()).toEqual([
    ['2027-01-10', 45],
    ['2027-01-11', 20],
    ['2027-01-12', 60],
  ]);
});

test('leaves out today', async () => {
  iphone.runApp('Books', 30);
  expect(await listMinutesByDate()).toEqual([]);
});

test('adds the evening to what an open had already counted', async () => {
  iphone.runApp('Books', 10);
  await screenTime.usage(booksToken, '2027-01-10');
  readThenWaitOneDay(20);
  expect(await listMinutesByDate()).toEqual([['2027-01-10', 30]]);
});

test('splits use across midnight between the two dates', async () => {
  iphone.advanceMinutes(3 * 60 + 38);
  iphone.runApp('Books', 22 + 15);
  iphone.advanceIdleMinutes(24 * 60);
  expect(await listMinutesByDate()).toEqual([
    ['2027-01-10', 20],
    ['2027-01-11', 15],
  ]);
});

test('reads zero for a date on which only other apps were used', async () => {
  [30, 0].forEach(readThenWaitOneDay);
  expect(await listMinutesByDate()).toContainEqual(['2027-01-11', 0]);
});

test('has no reading for a date on which the phone was not used', async () => {
  iphone.advanceIdleMinutes(48 * 60);
  expect(await listMinutesByDate()).toEqual([['2027-01-10', 0]]);
});

test('counts nothing for a burst at the first use of the day', async () => {
  readThenWaitOneDay(0);
  iphone.system.center.fireAllThresholds();
  readThenWaitOneDay(0);
  expect(await listMinutesByDate()).toContainEqual(['2027-01-11', 0]);
});

test('counts a threshold that repeats with the next one while the app is closed', async () => {
  iphone.runApp('Books', 10);
  iphone.system.sendCallback('usage(reading)', 'eventDidReachThreshold', 'minutes005');
  readThenWaitOneDay(0);
  expect(await listMinutesByDate()).toEqual([['2027-01-10', 10]]);
});

test('keeps the step in progress when iOS announces the interval again', async () => {
  iphone.runApp('Books', 8);
  iphone.system.sendCallback('usage(reading)', 'intervalDidStart');
  readThenWaitOneDay(2);
  expect(await listMinutesByDate()).toEqual([['2027-01-10', 10]]);
});

test('counts nothing twice when the app is killed before it empties the log', async () => {
  readThenWaitOneDay(30);
  const { userDefaults } = iphone.system;
  const logEntries = [...userDefaults].filter(([key]) => key.startsWith('events_log/'));
  await screenTime.listStoredReadings();
  logEntries.forEach(([key, value]) => userDefaults.set(key, value));
  expect(await listMinutesByDate()).toEqual([['2027-01-10', 30]]);
});

test("empties the extension's log once it is counted", async () => {
  readThenWaitOneDay(30);
  await screenTime.listStoredReadings();
  const keys = [...iphone.system.userDefaults.keys()];
  expect(keys.filter((key) => key.startsWith('events_log/'))).toEqual([]);
});

describe('an earlier date survives', () => {
  beforeEach(() => readThenWaitOneDay(30));

  test.each([
    ['listing it', () => screenTime.listStoredReadings()],
    ['a change of apps', () => trackReading(createToken('News'))],
    ['the end of tracking', () => screenTime.trackUsage([])],
    ['a revocation', () => iphone.revokeAccess()],
    [
      'a new registration',
      () => {
        iphone.system.center.fireAllThresholds();
        return trackReading();
      },
    ],
  ])('%s', async (_, applyChange) => {
    await applyChange();
    expect(await screenTime.listStoredReadings()).toMatchObject([
      { token: booksToken, minutes: 30 },
    ]);
  });
});

test('hands over only the latest selection of a date', async () => {
  const newsToken = createToken('News');
  iphone.runApp('Books', 30);
  await trackReading(newsToken);
  iphone.runApp('News', 10);
  iphone.advanceIdleMinutes(24 * 60);
  expect(await screenTime.listStoredReadings()).toMatchObject([{ token: newsToken, minutes: 10 }]);
});

describe('removeStoredReadings', () => {
  beforeEach(() => [45, 20].forEach(readThenWaitOneDay));

  test('erases the readings through a date', async () => {
    await screenTime.removeStoredReadings('2027-01-10');
    expect(await listMinutesByDate()).toEqual([['2027-01-11', 20]]);
  });

  test("never erases today's count", async () => {
    iphone.runApp('Books', 10);
    await screenTime.removeStoredReadings('2027-01-12');
    expect(await screenTime.usage(booksToken, '2027-01-12')).toBe(10);
  });

  test('erases the token of a selection that is no longer tracked', async () => {
    await screenTime.trackUsage([]);
    await screenTime.removeStoredReadings('2027-01-11');
    expect(JSON.stringify([...iphone.system.userDefaults])).not.toContain(booksToken);
  });
});

describe('after travel', () => {
  test('a reading stays on the date on which it was taken', async () => {
    iphone.runApp('Books', 30);
    iphone.clock.setUtcOffset(HOUR_MS);
    expect(await listMinutesByDate()).toEqual([['2027-01-10', 30]]);
  });

  test('the new date does not count the same use again', async () => {
    iphone.runApp('Books', 30);
    iphone.clock.setUtcOffset(HOUR_MS);
    await trackReading();
    expect(await screenTime.usage(booksToken, '2027-01-11')).toBe(0);
  });

  test('the monitor is registered again in the new zone', async () => {
    iphone.system.waitBeforeRegistration = jest.fn();
    iphone.clock.setUtcOffset(-8 * HOUR_MS);
    await trackReading();
    expect(iphone.system.waitBeforeRegistration.mock.calls).toEqual([['usage(reading)']]);
  });

  test("today's count continues", async () => {
    iphone.runApp('Books', 30);
    iphone.clock.setUtcOffset(-8 * HOUR_MS);
    await trackReading();
    iphone.runApp('Books', 15);
    expect(await screenTime.usage(booksToken, '2027-01-10')).toBe(45);
  });
});

import { getLocalDate, HOUR_MS } from '../../src/domain/dates';
import { createSimulatedIphone } from './support/simulatedIphone';
import { createToken, encodeSelection } from './support/simulatedSelections';

const START_MS = Date.parse('2027-01-10T20:00:00-05:00');
const booksToken = createToken('Books');
let iphone;

const trackReading = (token = booksToken) =>
  iphone.screenTime.trackUsage([{ sourceId: 'reading', token }]);
const readToday = (token = booksToken) =>
  iphone.screenTime.usage(token, getLocalDate(iphone.clock.getNowMs()));
const advanceToNextMorning = () => iphone.advanceMinutes(11 * 60);
const repeatThreshold = (eventName) =>
  iphone.system.sendCallback('usage(reading)', 'eventDidReachThreshold', eventName);

beforeEach(() => {
  iphone = createSimulatedIphone(START_MS);
  return trackReading();
});

test.each([
  [0, 0],
  [4, 0],
  [5, 5],
  [14, 10],
  [65, 65],
  [200, 180],
])('%i minutes of use count as %i', async (minutes, expectedMinutes) => {
  iphone.runApp('Books', minutes);
  expect(await readToday()).toBe(expectedMinutes);
});

test('keeps the step in progress when the same selection is tracked again', async () => {
  iphone.runApp('Books', 3);
  await trackReading();
  iphone.runApp('Books', 2);
  expect(await readToday()).toBe(5);
});

test('keeps the count across a relaunch', async () => {
  iphone.runApp('Books', 10);
  expect(await iphone.restartAdapter().usage(booksToken, '2027-01-10')).toBe(10);
});

test('has no data for an untracked selection', async () => {
  expect(await readToday(createToken('Feed'))).toBeNull();
});

test('counts sources separately when one id has an underscore and extends another', async () => {
  const notesToken = createToken('Notes');
  await iphone.screenTime.trackUsage([
    { sourceId: 'reading', token: booksToken },
    { sourceId: 'reading_2', token: notesToken },
  ]);
  iphone.runApp('Notes', 10);
  expect([await readToday(booksToken), await readToday(notesToken)]).toEqual([0, 10]);
});

test('does not monitor an empty selection', async () => {
  await trackReading(encodeSelection({}));
  expect(iphone.system.center.listNames()).toEqual([]);
});

test('keeps the relock monitors when no source is tracked', async () => {
  await iphone.screenTime.scheduleEnd(START_MS + HOUR_MS, createToken('Clips'));
  await iphone.screenTime.trackUsage([]);
  expect(iphone.system.center.listNames()).toEqual(['relockPrimaryA', 'relockFallbackA']);
});

test('registers nothing without access', async () => {
  iphone.revokeAccess();
  await trackReading();
  expect(iphone.system.center.listNames()).toEqual([]);
});

test('counts a changed selection from zero', async () => {
  const changedToken = createToken('Books', 'News');
  iphone.runApp('Books', 10);
  await trackReading(changedToken);
  iphone.runApp('News', 5);
  expect(await readToday(changedToken)).toBe(5);
});

test('has no data for a selection that is no longer tracked', async () => {
  iphone.runApp('Books', 10);
  await iphone.screenTime.trackUsage([]);
  expect(await readToday()).toBeNull();
});

describe("today's minutes are kept after", () => {
  beforeEach(async () => {
    await iphone.screenTime.shield(createToken('Clips'));
    iphone.runApp('Books', 10);
  });

  test('a monitor that iOS dropped', async () => {
    iphone.system.center.removeAll();
    await trackReading();
    iphone.runApp('Books', 5);
    expect(await readToday()).toBe(15);
  });

  test('a failed registration', async () => {
    iphone.system.center.removeAll();
    iphone.system.isRegistrationRejected = () => true;
    await expect(trackReading()).rejects.toThrow('Registration rejected');
    iphone.system.isRegistrationRejected = () => false;
    await trackReading();
    expect(await readToday()).toBe(10);
  });
});

describe('a burst of thresholds', () => {
  test('counts nothing just after the registration', async () => {
    iphone.advanceMinutes(1);
    iphone.system.center.fireAllThresholds();
    expect(await readToday()).toBe(0);
  });

  test('counts one step hours after the interval started', async () => {
    advanceToNextMorning();
    iphone.system.center.fireAllThresholds();
    expect(await readToday()).toBe(5);
  });

  test('does not stop the rest of the day from counting', async () => {
    advanceToNextMorning();
    iphone.system.center.fireAllThresholds();
    await trackReading();
    iphone.runApp('Books', 20);
    expect(await readToday()).toBe(25);
  });
});

describe('a duplicate threshold', () => {
  test('counts once when it repeats later', async () => {
    iphone.runApp('Books', 5);
    await readToday();
    iphone.advanceMinutes(30);
    repeatThreshold('minutes005');
    expect(await readToday()).toBe(5);
  });

  test('does not lower the count when it coincides with the next threshold', async () => {
    iphone.runApp('Books', 10);
    await readToday();
    repeatThreshold('minutes005');
    expect(await readToday()).toBe(10);
  });
});

describe('on the next day', () => {
  beforeEach(async () => {
    iphone.runApp('Books', 30);
    await readToday();
    advanceToNextMorning();
  });

  test('the count starts from zero', async () => {
    expect(await readToday()).toBe(0);
  });

  test('only the new thresholds count', async () => {
    iphone.runApp('Books', 10);
    expect(await readToday()).toBe(10);
  });

  test('the previous day has no data', async () => {
    expect(await iphone.screenTime.usage(booksToken, '2027-01-10')).toBeNull();
  });
});

describe('after the clock is set back', () => {
  test('events in the future do not count', async () => {
    iphone.runApp('Books', 20);
    iphone.clock.setWallTime(START_MS);
    expect(await readToday()).toBe(0);
  });

  test('counting continues from the minutes already read', async () => {
    iphone.runApp('Books', 20);
    await readToday();
    iphone.clock.setWallTime(START_MS);
    await trackReading();
    iphone.runApp('Books', 10);
    expect(await readToday()).toBe(30);
  });

  test('a monitor registered in the future is replaced', async () => {
    iphone.clock.setWallTime(Date.parse('2026-01-10T12:00:00-05:00'));
    await trackReading();
    iphone.runApp('Books', 10);
    expect(await readToday()).toBe(10);
  });
});

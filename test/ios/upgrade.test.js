import { HOUR_MS } from '../../src/domain/dates';
import { createSimulatedIphone, deviceActivity } from './support/simulatedIphone';
import { createToken } from './support/simulatedSelections';
import version1State from './support/version1State.json';

// version1State.json is what the adapter of version 1.0 wrote on the simulator: at 19:00 it tracked
// Books and unlocked Clips for an hour, and at 19:10 it counted 10 minutes of reading.

const START_MS = Date.parse('2027-01-10T19:00:00-05:00');
const END_AT = START_MS + HOUR_MS;
const lockToken = createToken('Clips');
const booksToken = createToken('Books');
let iphone;
let screenTime;

const readToday = () => screenTime.usage(booksToken, '2027-01-10');

function installUpdate() {
  iphone.system.hasCallbackLog = true;
}

beforeEach(async () => {
  iphone = createSimulatedIphone(START_MS);
  screenTime = iphone.screenTime;
  iphone.system.hasCallbackLog = false;
  for (const { activityName, schedule, events } of version1State.monitors) {
    await deviceActivity.startMonitoring(activityName, schedule, events);
  }
  iphone.runApp('Books', 10);
  for (const [key, value] of Object.entries(version1State.userDefaults)) {
    iphone.system.userDefaults.set(key, value);
  }
});

describe('a running unlock', () => {
  test('is reported with its end', async () => {
    installUpdate();
    expect(await screenTime.getEnforcementStatus()).toMatchObject({ scheduledEndAt: END_AT });
  });

  test('ends on time without an open', () => {
    installUpdate();
    expect(iphone.measureSecondsUntilShielded('Clips')).toBe(50 * 60);
  });

  test('ends on time after an open', async () => {
    installUpdate();
    await screenTime.scheduleEnd(END_AT, lockToken);
    expect(iphone.measureSecondsUntilShielded('Clips')).toBe(50 * 60);
  });

  test('gets new monitors at the first open', async () => {
    installUpdate();
    await screenTime.scheduleEnd(END_AT, lockToken);
    expect(iphone.system.center.listNames()).toEqual([
      'usage(reading)',
      'relockPrimaryB',
      'relockFallbackB',
    ]);
  });
});

test('an unlock that ended before the update is reported as ended', async () => {
  iphone.advanceMinutes(60);
  installUpdate();
  expect(await screenTime.getEnforcementStatus()).toMatchObject({ lastEndedAt: END_AT });
});

describe('app time', () => {
  test('keeps the stored count', async () => {
    installUpdate();
    expect(await readToday()).toBe(10);
  });

  test('counts the use before and after the update once', async () => {
    iphone.runApp('Books', 15);
    installUpdate();
    iphone.runApp('Books', 20);
    expect(await readToday()).toBe(45);
  });

  test('keeps its monitor and the step in progress', async () => {
    iphone.runApp('Books', 3);
    installUpdate();
    await screenTime.trackUsage([{ sourceId: 'reading', token: booksToken }]);
    iphone.runApp('Books', 2);
    expect(await readToday()).toBe(15);
  });

  test('keeps every step of the days between the update and the first open', async () => {
    installUpdate();
    iphone.runApp('Books', 20);
    iphone.advanceIdleMinutes(12 * 60);
    iphone.runApp('Books', 20);
    expect(await screenTime.listStoredReadings()).toMatchObject([{ minutes: 30 }]);
  });

  test('hands over the last evening before the update', async () => {
    iphone.runApp('Books', 20);
    iphone.advanceIdleMinutes(12 * 60);
    installUpdate();
    expect(await screenTime.listStoredReadings()).toMatchObject([
      { date: '2027-01-10', minutes: 30 },
    ]);
  });
});

test('the selections stay valid', async () => {
  installUpdate();
  expect(await screenTime.isSelectionValid(lockToken)).toBe(true);
});

test('turning access off and on before the update voids the selections', async () => {
  iphone.revokeAccess();
  iphone.grantAccess();
  installUpdate();
  expect(await screenTime.isSelectionValid(lockToken)).toBe(false);
});

import {
  CategoryValueAppleStandHour,
  CategoryValueSleepAnalysis,
} from '@kingstinct/react-native-healthkit/types';

import { shiftDate } from '../../src/domain/dates';
import { createHealthKitDevice } from './healthDevices';
import { MINDFUL_TYPE, TYPE_BY_KIND } from './healthKitObjects';
import { createDateRanges, createInterval, parseTime, TODAY, YESTERDAY } from './healthSamples';

let device;
let healthSource;

function recordSample(kind, interval, fields) {
  device.recordSample({ kind, ...interval, ...fields });
}

async function readValue(kind, date = TODAY) {
  return (await healthSource.readDaily(kind, date)).value;
}

function writeMindfulSession() {
  return healthSource.writeMindful(parseTime('12:00'), parseTime('12:05'));
}

describe('access', () => {
  beforeEach(() => {
    device = createHealthKitDevice({ hasHistory: false });
    healthSource = device.healthSource;
  });

  test('queries no type before access was requested', async () => {
    await healthSource.getAccessStatus();
    await healthSource.readDaily('steps', TODAY);
    expect(device.state.unrequestedQueryCount).toBe(0);
  });

  test('reports unavailable on a device without HealthKit', async () => {
    device.state.isAvailable = false;
    expect(await healthSource.requestAccess()).toBe('unavailable');
  });

  test.each([
    [14, 'granted'],
    [15, 'denied'],
  ])('with the last sample %i days ago, reports %s', async (dayCount, expectedStatus) => {
    device.addSample({ kind: 'steps', date: shiftDate(TODAY, -dayCount), value: 100 });
    expect(await healthSource.requestAccess()).toBe(expectedStatus);
  });

  test.each(Object.keys(TYPE_BY_KIND))('reports granted when only %s has data', async (kind) => {
    device.addSample({ kind, date: YESTERDAY, value: 2 });
    expect(await healthSource.requestAccess()).toBe('granted');
  });

  test('reads a range whose first sample arrived after a denied status', async () => {
    await healthSource.requestAccess();
    device.addSample({ kind: 'steps', date: TODAY, value: 100 });
    const days = await healthSource.readDays('steps', createDateRanges(TODAY));
    expect(days).toMatchObject([{ value: 100 }]);
  });

  test('reports one denied type as no data', async () => {
    device.addSample({ kind: 'steps', date: TODAY, value: 100 });
    device.addSample({ kind: 'sleep', date: TODAY, value: 7 });
    device.state.deniedTypes = [TYPE_BY_KIND.sleep];
    await healthSource.requestAccess();
    expect(await readValue('sleep')).toBeNull();
  });

  test('writes a mindful session with every read denied', async () => {
    device.state.deniedTypes = Object.values(TYPE_BY_KIND);
    await healthSource.requestAccess();
    expect(await writeMindfulSession()).toBe(true);
  });

  test('declines to write when only mindful sessions are denied', async () => {
    device.addSample({ kind: 'steps', date: TODAY, value: 100 });
    device.state.deniedTypes = [MINDFUL_TYPE];
    await healthSource.requestAccess();
    expect(await writeMindfulSession()).toBe(false);
  });

  test('opens the Health app as the settings', async () => {
    await healthSource.openSettings();
    expect(device.openedUrls).toEqual(['x-apple-health://Sources/']);
  });
});

describe('reads', () => {
  beforeEach(async () => {
    device = createHealthKitDevice();
    healthSource = device.healthSource;
    await healthSource.requestAccess();
  });

  test('adds the steps of a phone and a watch in different hours', async () => {
    recordSample('steps', createInterval('09:00', '09:30'), { quantity: 800, recorder: 'phone' });
    recordSample('steps', createInterval('18:00', '18:30'), { quantity: 3000 });
    expect(await readValue('steps')).toBe(3800);
  });

  test.each([
    ['steps', 'healthApp'],
    ['steps', 'shortcuts'],
    ['sleep', 'healthApp'],
    ['sleep', 'shortcuts'],
  ])('drops %s from %s without a manual flag', async (kind, recorder) => {
    recordSample(kind, createInterval('01:00', '02:00'), { quantity: 5000, recorder });
    expect(await readValue(kind)).toBeNull();
  });

  test('counts a workout saved by a watch app that names no device', async () => {
    recordSample('workout', createInterval('07:00', '07:30'), { recorder: 'watchApp' });
    expect(await readValue('workout')).toBe(30);
  });

  test('drops a workout saved by a phone app that names no device', async () => {
    recordSample('workout', createInterval('07:00', '07:30'), { recorder: 'appWithoutDevice' });
    expect(await readValue('workout')).toBeNull();
  });

  test.each([
    ['asleepUnspecified', 1],
    ['asleepCore', 1],
    ['asleepDeep', 1],
    ['asleepREM', 1],
    ['awake', null],
    ['inBed', null],
  ])('reads an hour of the sleep value %s as %s', async (valueName, expectedHours) => {
    const value = CategoryValueSleepAnalysis[valueName];
    recordSample('sleep', createInterval('01:00', '02:00'), { value });
    expect(await readValue('sleep')).toBe(expectedHours);
  });

  test('keeps a night whole across a long awake stage', async () => {
    const value = CategoryValueSleepAnalysis.awake;
    recordSample('sleep', createInterval('22:00', '23:00', YESTERDAY));
    recordSample('sleep', createInterval('23:00', '01:00', YESTERDAY, TODAY), { value });
    recordSample('sleep', createInterval('01:00', '06:00'));
    expect(await readValue('sleep')).toBe(6);
  });

  test('counts a stand hour from two recorders once', async () => {
    recordSample('standHours', createInterval('09:00', '10:00'));
    recordSample('standHours', createInterval('09:00', '10:00'), { recorder: 'watchApp' });
    recordSample('standHours', createInterval('10:00', '11:00'));
    expect(await readValue('standHours')).toBe(2);
  });

  test('reports idle hours as zero stand hours', async () => {
    const value = CategoryValueAppleStandHour.idle;
    recordSample('standHours', createInterval('09:00', '10:00'), { value });
    expect(await readValue('standHours')).toBe(0);
  });

  test('excludes the stand hour that ends at the start of the date', async () => {
    recordSample('standHours', createInterval('23:00', '00:00', YESTERDAY, TODAY));
    expect(await readValue('standHours')).toBeNull();
  });

  test('drops a hand-entered stand hour', async () => {
    recordSample('standHours', createInterval('09:00', '10:00'), { isManual: true });
    expect(await readValue('standHours')).toBeNull();
  });
});

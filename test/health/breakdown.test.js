import { CategoryValueSleepAnalysis } from '@kingstinct/react-native-healthkit/types';
import { SleepStageType } from 'react-native-health-connect';

import { SECOND_MS } from '../../src/domain/dates';
import { createHealthConnectDevice, createHealthKitDevice, HEALTH_DEVICES } from './healthDevices';
import { createDateRanges, createInterval, parseTime, TODAY, YESTERDAY } from './healthSamples';

let device;

function useDevice(createDevice) {
  beforeEach(async () => {
    device = createDevice();
    await device.healthSource.requestAccess();
  });
}

function recordSample(kind, startTime, endTime, fields) {
  device.recordSample({ kind, ...createInterval(startTime, endTime), ...fields });
}

async function readToday(kind) {
  const [day] = await device.healthSource.readDays(kind, createDateRanges(TODAY));
  return day;
}

/** Returns today's breakdown as `[label or recorderType, value, exclusion]`. */
async function readRows(kind) {
  const { breakdown } = await readToday(kind);
  return breakdown.map((row) => [row.label ?? row.recorderType, row.value, row.exclusion]);
}

describe.each(HEALTH_DEVICES)('%s', (_, createDevice) => {
  useDevice(createDevice);

  describe.each(['steps', 'activeCalories'])('overlapping %s', (kind) => {
    test("counts an app's daily total once beside its own parts", async () => {
      const recorder = 'appWithoutDevice';
      recordSample(kind, '00:00', '23:59', { quantity: 7600, recorder });
      recordSample(kind, '08:00', '09:00', { quantity: 3000, recorder });
      recordSample(kind, '17:00', '18:00', { quantity: 2800, recorder });
      expect((await readToday(kind)).value).toBe(7600);
    });

    test('adds a watch and a phone that recorded at different times', async () => {
      recordSample(kind, '07:00', '08:00', { quantity: 5000 });
      recordSample(kind, '17:00', '18:00', { quantity: 4000, recorder: 'phone' });
      expect((await readToday(kind)).value).toBe(9000);
    });

    test("counts a band's long sample instead of the phone's samples inside it", async () => {
      recordSample(kind, '00:00', '20:00', { quantity: 8000, recorder: 'tracker' });
      recordSample(kind, '08:00', '09:00', { quantity: 4000, recorder: 'phone' });
      recordSample(kind, '17:00', '18:00', { quantity: 3500, recorder: 'phone' });
      expect((await readToday(kind)).value).toBe(8000);
    });
  });

  test('lists the counted recorder before those left out', async () => {
    recordSample('steps', '12:00', '12:01', { quantity: 20_000, isManual: true });
    recordSample('steps', '17:00', '18:00', { quantity: 9120, recorder: 'phone' });
    recordSample('steps', '17:00', '18:10', { quantity: 13_840 });
    expect(await readRows('steps')).toEqual([
      ['watch', 13_840, null],
      [null, 20_000, 'manual'],
      ['phone', 9120, 'overlap'],
    ]);
  });

  test("reports the end of a recorder's last sample", async () => {
    recordSample('steps', '18:00', '18:10', { quantity: 100 });
    recordSample('steps', '09:00', '09:10', { quantity: 100 });
    expect((await readToday('steps')).breakdown[0].lastEndMs).toBe(parseTime('18:10'));
  });

  test('gives the counted and overlapping parts of a recorder different keys', async () => {
    recordSample('steps', '09:00', '10:00', { quantity: 900 });
    recordSample('steps', '09:00', '10:00', { quantity: 800, recorder: 'phone' });
    recordSample('steps', '15:00', '16:00', { quantity: 300, recorder: 'phone' });
    const keys = (await readToday('steps')).breakdown.map((row) => row.key);
    expect(new Set(keys).size).toBe(3);
  });

  test('combines the manual entries of all recorders in one row', async () => {
    recordSample('steps', '09:00', '10:00', { quantity: 100, isManual: true });
    recordSample('steps', '11:00', '12:00', { quantity: 200, isManual: true, recorder: 'tracker' });
    expect(await readRows('steps')).toEqual([[null, 300, 'manual']]);
  });

  test('keeps a measured sample that a larger manual entry overlaps', async () => {
    recordSample('steps', '09:00', '10:00', { quantity: 100 });
    recordSample('steps', '00:00', '23:00', { quantity: 9000, isManual: true });
    expect((await readToday('steps')).value).toBe(100);
  });

  test('lists no row for a recorder that measured nothing', async () => {
    recordSample('steps', '09:00', '10:00', { quantity: 100 });
    recordSample('steps', '09:00', '10:00', { quantity: 0, recorder: 'phone' });
    expect(await readRows('steps')).toEqual([['watch', 100, null]]);
  });

  test('names a tracker by its app', async () => {
    recordSample('steps', '09:00', '10:00', { quantity: 100, recorder: 'tracker' });
    const { breakdown } = await readToday('steps');
    expect(breakdown).toMatchObject([{ label: 'Band', recorderType: 'app' }]);
  });

  test('rounds the rows of calories so that they add up to the value', async () => {
    recordSample('activeCalories', '09:00', '10:00', { quantity: 100.4 });
    recordSample('activeCalories', '11:00', '12:00', { quantity: 50.4, recorder: 'phone' });
    const day = await readToday('activeCalories');
    expect(day).toMatchObject({ value: 151, breakdown: [{ value: 100 }, { value: 51 }] });
  });

  test('rounds the rows of workouts so that they add up to the value', async () => {
    recordSample('workout', '07:00', '07:30', { endMs: parseTime('07:30') + 40 * SECOND_MS });
    const endMs = parseTime('18:10') + 40 * SECOND_MS;
    recordSample('workout', '18:00', '18:10', { endMs, recorder: 'tracker' });
    const day = await readToday('workout');
    expect(day).toMatchObject({ value: 41, breakdown: [{ value: 30 }, { value: 11 }] });
  });

  test("leaves out a phone's workout for lack of a watch", async () => {
    recordSample('workout', '07:00', '07:30', { recorder: 'phone' });
    expect(await readRows('workout')).toEqual([['phone', 30, 'noWatch']]);
  });

  test('gives the shared minutes of two workouts to the longer one', async () => {
    recordSample('workout', '06:50', '07:10', { recorder: 'tracker' });
    recordSample('workout', '07:00', '07:45');
    expect(await readRows('workout')).toEqual([
      ['watch', 45, null],
      ['Band', 10, null],
      ['Band', 10, 'overlap'],
    ]);
  });

  test('lists sleep entered by hand in full on the date it ends', async () => {
    const night = createInterval('23:00', '07:00', YESTERDAY, TODAY);
    device.recordSample({ kind: 'sleep', ...night, isManual: true });
    expect(await readRows('sleep')).toEqual([[null, 8, 'manual']]);
  });
});

describe('HealthKit', () => {
  useDevice(createHealthKitDevice);
  const inBed = { value: CategoryValueSleepAnalysis.inBed };

  test("leaves out an iPhone's time in bed", async () => {
    recordSample('sleep', '00:00', '07:30', { ...inBed, recorder: 'phone' });
    expect(await readRows('sleep')).toEqual([['phone', 7.5, 'inBedOnly']]);
  });

  test('lists no time in bed for a recorder that also measured sleep', async () => {
    recordSample('sleep', '00:00', '08:00', inBed);
    recordSample('sleep', '00:30', '07:30');
    expect(await readRows('sleep')).toEqual([['watch', 7, null]]);
  });

  test('reads an older date as the total of its largest source', async () => {
    const date = '2027-01-08';
    const morning = createInterval('07:00', '08:00', date);
    const evening = createInterval('17:00', '19:00', date);
    device.recordSample({ kind: 'steps', ...morning, quantity: 4000, recorder: 'phone' });
    device.recordSample({ kind: 'steps', ...evening, quantity: 5000 });
    const [day] = await device.healthSource.readDays('steps', createDateRanges(date, TODAY));
    expect(day.value).toBe(5000);
  });

  test.each([{ isManual: true }, { recorder: 'shortcuts' }])(
    'drops %j from an older date',
    async (fields) => {
      const date = '2027-01-08';
      const interval = createInterval('07:00', '08:00', date);
      device.recordSample({ kind: 'steps', ...interval, quantity: 4000, ...fields });
      const [day] = await device.healthSource.readDays('steps', createDateRanges(date, TODAY));
      expect(day.value).toBeNull();
    },
  );

  test('counts a sample without a duration', async () => {
    recordSample('steps', '09:00', '09:00', { quantity: 40 });
    expect((await readToday('steps')).value).toBe(40);
  });
});

describe('Health Connect', () => {
  useDevice(createHealthConnectDevice);

  test('leaves out a session without any sleep as time in bed', async () => {
    const stages = [{ ...createInterval('00:00', '02:00'), stage: SleepStageType.AWAKE }];
    recordSample('sleep', '00:00', '02:00', { stages });
    expect(await readRows('sleep')).toEqual([['watch', 2, 'inBedOnly']]);
  });

  test('names two recorders on the phone by their apps', async () => {
    recordSample('steps', '09:00', '10:00', { quantity: 900, recorder: 'phone' });
    recordSample('steps', '09:00', '10:00', { quantity: 880, recorder: 'otherPhoneApp' });
    expect(await readRows('steps')).toEqual([
      ['Wellness', 900, null],
      ['Fitness', 880, 'overlap'],
    ]);
  });
});

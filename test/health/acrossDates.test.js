import { HOUR_MS } from '../../src/domain/dates';
import { createHealthConnectDevice, HEALTH_DEVICES } from './healthDevices';
import { createDateRanges, createInterval, parseTime, TODAY, YESTERDAY } from './healthSamples';

let device;

function useDevice(createDevice) {
  beforeEach(async () => {
    setTimeZone('America/New_York');
    device = createDevice();
    await device.healthSource.requestAccess();
  });
}

async function readValues(kind, options) {
  const dateRanges = createDateRanges(YESTERDAY, TODAY);
  return (await device.healthSource.readDays(kind, dateRanges, options)).map((day) => day.value);
}

describe.each(HEALTH_DEVICES)('sleep in %s', (_, createDevice) => {
  useDevice(createDevice);

  const recordSleep = (...interval) =>
    device.recordSample({ kind: 'sleep', ...createInterval(...interval) });
  const readAfterPayment = (time) =>
    readValues('sleep', { paidAtTimes: [parseTime(time, YESTERDAY)] });

  test('stays on the date that paid for it when the night resumes', async () => {
    recordSleep('22:00', '23:30', YESTERDAY);
    recordSleep('00:15', '06:15');
    expect(await readAfterPayment('23:40')).toEqual([1.5, 6]);
  });

  test('stays on the date that paid for it when its record is extended', async () => {
    recordSleep('22:00', '06:00', YESTERDAY, TODAY);
    expect(await readAfterPayment('23:30')).toEqual([1.5, 6.5]);
  });

  test('counts whole on the morning after a payment made before bedtime', async () => {
    recordSleep('22:00', '23:30', YESTERDAY);
    recordSleep('00:15', '06:15');
    expect(await readAfterPayment('07:00')).toEqual([null, 7.5]);
  });
});

describe.each(['steps', 'activeCalories'])('%s in Health Connect', (kind) => {
  useDevice(createHealthConnectDevice);

  const record = (recorder, quantity, interval, fields) =>
    device.recordSample({ kind, recorder, quantity, ...interval, ...fields });
  const recordLateWalk = (fields) =>
    record('watch', 3000, createInterval('23:50', '00:20', YESTERDAY, TODAY), fields);
  const readToday = async () =>
    (await device.healthSource.readDays(kind, createDateRanges(TODAY)))[0];

  test('count a walk once when two records of it start on different dates', async () => {
    recordLateWalk();
    record('phone', 2100, createInterval('00:00', '00:20'));
    expect(await readValues(kind)).toEqual([3000, 0]);
  });

  test('count the part of a walk that only the later record covers', async () => {
    recordLateWalk();
    record('phone', 4000, createInterval('00:00', '00:40'));
    expect(await readValues(kind)).toEqual([3000, 2000]);
  });

  test('list the shared part as an overlap when only today is read', async () => {
    recordLateWalk();
    record('phone', 3000, createInterval('00:00', '00:30'));
    expect((await readToday()).breakdown).toMatchObject([
      { value: 1000, exclusion: null },
      { value: 2000, exclusion: 'overlap' },
    ]);
  });

  test("take an evening walk out of the next date's whole-day record from another zone", async () => {
    record('phone', 3000, createInterval('23:00', '23:30', YESTERDAY));
    const wholeDay = createInterval('23:00', '22:59', YESTERDAY, TODAY);
    record('tracker', 8200, wholeDay, { utcOffsetMs: -4 * HOUR_MS });
    expect(await readValues(kind)).toEqual([3000, 5200]);
  });

  test("find the previous date's whole-day record when only today is read", async () => {
    const wholeDay = createInterval('01:00', '00:59', YESTERDAY, TODAY);
    record('tracker', 8200, wholeDay, { utcOffsetMs: -6 * HOUR_MS });
    record('phone', 3000, createInterval('00:00', '00:30'));
    expect((await readToday()).value).toBe(0);
  });

  test('count a record that starts a few seconds before the earlier one ends', async () => {
    recordLateWalk();
    record('phone', 2000, createInterval('00:19:57', '00:40'));
    expect(await readValues(kind)).toEqual([3000, 2000]);
  });

  test('lose nothing to a record entered by hand', async () => {
    recordLateWalk({ isManual: true });
    record('phone', 2000, createInterval('00:00', '00:20'));
    expect(await readValues(kind)).toEqual([null, 2000]);
  });

  test("keep both of one recorder's whole days across a change of zone", async () => {
    record('tracker', 7000, createInterval('00:00', '23:59', YESTERDAY));
    const wholeDay = createInterval('23:00', '22:59', YESTERDAY, TODAY);
    record('tracker', 8200, wholeDay, { utcOffsetMs: -4 * HOUR_MS });
    expect(await readValues(kind)).toEqual([7000, 8200]);
  });
});

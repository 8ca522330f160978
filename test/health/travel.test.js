import { HOUR_MS } from '../../src/domain/dates';
import { createHealthConnectDevice, createHealthKitDevice, HEALTH_DEVICES } from './healthDevices';
import { createDateRanges, TODAY, TOMORROW, YESTERDAY } from './healthSamples';

function parseInterval(startTime, endTime) {
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}

// Yesterday was spent in New York and today in Paris, so today starts at 06:00 in Paris.
const EASTWARD_RANGES = [
  { date: YESTERDAY, ...parseInterval('2027-01-09T00:00-05:00', '2027-01-10T00:00-05:00') },
  { date: TODAY, ...parseInterval('2027-01-10T00:00-05:00', '2027-01-11T00:00+01:00') },
];
// Yesterday was spent in Paris and today in New York, so today lasts 30 hours.
const WESTWARD_RANGES = [
  { date: YESTERDAY, ...parseInterval('2027-01-09T00:00+01:00', '2027-01-10T00:00+01:00') },
  { date: TODAY, ...parseInterval('2027-01-10T00:00+01:00', '2027-01-11T00:00-05:00') },
];
const NEW_YORK_EVENING = parseInterval('2027-01-09T19:00-05:00', '2027-01-09T20:30-05:00');

let device;

function useDevice(createDevice) {
  beforeEach(async () => {
    setTimeZone('America/New_York');
    device = createDevice();
    await device.healthSource.requestAccess();
  });
}

async function readValues(kind, dateRanges) {
  return (await device.healthSource.readDays(kind, dateRanges)).map((day) => day.value);
}

describe.each(HEALTH_DEVICES)('%s', (_, createDevice) => {
  useDevice(createDevice);

  test.each([
    ['steps', 9000],
    ['activeCalories', 9000],
    ['workout', 90],
    ['sleep', 1.5],
  ])('keeps %s of a New York evening on its date in Paris', async (kind, expectedValue) => {
    device.recordSample({ kind, ...NEW_YORK_EVENING, quantity: 9000 });
    setTimeZone('Europe/Paris');
    expect(await readValues(kind, EASTWARD_RANGES)).toEqual([expectedValue, null]);
  });

  test.each([
    ['steps', 9000],
    ['workout', 120],
    ['sleep', 2],
  ])('keeps %s of a Paris morning on its date in New York', async (kind, expectedValue) => {
    setTimeZone('Europe/Paris');
    const interval = parseInterval('2027-01-10T03:00+01:00', '2027-01-10T05:00+01:00');
    device.recordSample({ kind, ...interval, quantity: 9000 });
    setTimeZone('America/New_York');
    expect(await readValues(kind, WESTWARD_RANGES)).toEqual([null, expectedValue]);
  });
});

describe('HealthKit', () => {
  useDevice(createHealthKitDevice);

  test('keeps a stand hour of a New York evening on its date in Paris', async () => {
    const { startMs } = NEW_YORK_EVENING;
    device.recordSample({ kind: 'standHours', startMs, endMs: startMs + HOUR_MS });
    setTimeZone('Europe/Paris');
    expect(await readValues('standHours', EASTWARD_RANGES)).toEqual([1, null]);
  });

  test('keeps the steps of an older date on it', async () => {
    device.recordSample({ kind: 'steps', ...NEW_YORK_EVENING, quantity: 9000 });
    setTimeZone('Europe/Paris');
    const dateRanges = [...EASTWARD_RANGES, ...createDateRanges(TOMORROW, '2027-01-12')];
    expect(await readValues('steps', dateRanges)).toEqual([9000, null, null, null]);
  });
});

describe('Health Connect', () => {
  useDevice(createHealthConnectDevice);

  function recordWholeDay(offset, utcOffsetMs) {
    const interval = parseInterval(`${TODAY}T00:00${offset}`, `${TODAY}T23:59${offset}`);
    device.recordSample({ kind: 'steps', ...interval, quantity: 8200, utcOffsetMs });
  }

  test('counts a whole-day record from +08:00 on its date at +07:00', async () => {
    recordWholeDay('+08:00', 8 * HOUR_MS);
    setTimeZone('Asia/Bangkok');
    expect(await device.healthSource.readDaily('steps', TODAY)).toHaveProperty('value', 8200);
  });

  test('does not count that record on the date before', async () => {
    recordWholeDay('+08:00', 8 * HOUR_MS);
    setTimeZone('Asia/Bangkok');
    expect(await readValues('steps', createDateRanges(YESTERDAY))).toEqual([null]);
  });

  test('finds a record from the earliest time zone', async () => {
    recordWholeDay('+14:00', 14 * HOUR_MS);
    expect(await readValues('steps', createDateRanges(TODAY))).toEqual([8200]);
  });

  test("finds a record that starts after the date's range", async () => {
    device.recordSample({ kind: 'steps', ...NEW_YORK_EVENING, quantity: 9000 });
    setTimeZone('Europe/Paris');
    expect(await readValues('steps', createDateRanges(YESTERDAY))).toEqual([9000]);
  });

  test('assigns a record without an offset by the date ranges', async () => {
    device.recordSample({ kind: 'steps', ...NEW_YORK_EVENING, quantity: 9000, utcOffsetMs: null });
    setTimeZone('Europe/Paris');
    expect(await readValues('steps', EASTWARD_RANGES)).toEqual([9000, null]);
  });
});

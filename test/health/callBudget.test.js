import { DAY_MS, getDayBounds, listDatesBefore, MINUTE_MS } from '../../src/domain/dates';
import { HEALTH_DEVICES } from './healthDevices';
import { createDateRanges, TODAY, TOMORROW, YESTERDAY } from './healthSamples';

const DAILY_SAMPLE_COUNT = 500;
const ALL_DATES = listDatesBefore(TOMORROW, 15);

describe.each(HEALTH_DEVICES)('%s with 500 samples a day of each quantity', (_, createDevice) => {
  let device;
  let kinds;

  function recordDay(date) {
    for (let index = 0; index < DAILY_SAMPLE_COUNT; index += 1) {
      const startMs = getDayBounds(date).startMs + (index * DAY_MS) / DAILY_SAMPLE_COUNT;
      const sample = { startMs, endMs: startMs + MINUTE_MS, quantity: 10 };
      device.recordSample({ kind: 'steps', ...sample });
      device.recordSample({ kind: 'activeCalories', ...sample });
    }
  }

  /** Makes the adapter calls of one refresh. */
  async function refreshDates(healthSource, dates) {
    await healthSource.getAccessStatus();
    await healthSource.getBackgroundStatus();
    await healthSource.setBackgroundKinds(kinds);
    await Promise.all(kinds.map((kind) => healthSource.readDays(kind, createDateRanges(...dates))));
  }

  beforeEach(async () => {
    device = createDevice();
    kinds = device.healthSource.getSupportedKinds();
    ALL_DATES.forEach(recordDay);
    await device.healthSource.requestAccess();
    await device.healthSource.setBackgroundKinds(kinds);
  });

  test('reads 15 dates in a new process with at most 30 library calls', async () => {
    device.state.callCount = 0;
    const healthSource = device.createSource();
    healthSource.subscribeBackgroundDelivery(async () => {});
    await refreshDates(healthSource, ALL_DATES);
    expect(device.state.callCount).toBeLessThanOrEqual(30);
  });

  test('reads today and yesterday with at most 15 library calls', async () => {
    device.state.callCount = 0;
    await refreshDates(device.healthSource, [YESTERDAY, TODAY]);
    expect(device.state.callCount).toBeLessThanOrEqual(15);
  });

  test('makes no permission check for a range read', async () => {
    device.state.callCount = 0;
    await device.healthSource.readDays('steps', createDateRanges(TODAY));
    expect(device.state.callCount).toBe(1);
  });

  test('loses no sample of the 15 dates', async () => {
    const days = await device.healthSource.readDays(
      'activeCalories',
      createDateRanges(...ALL_DATES),
    );
    expect(days.map((day) => day.value)).toEqual(ALL_DATES.map(() => 5000));
  });
});

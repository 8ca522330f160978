import { onboardProUser } from '../../dev/scenarios/setUpUser';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { refreshEarnings } from '../../src/services/earning/refreshService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { HEALTH_DEVICES } from '../health/healthDevices';
import { createInterval, parseTime, TODAY, TOMORROW } from '../health/healthSamples';
import { createTestDevice } from '../support/testDevice';

// The services over the real adapters. The night is 22:00 to 23:30, then 00:15 to 06:15.

describe.each(HEALTH_DEVICES)('%s', (_, createDevice) => {
  let device;
  let context;

  const recordSleep = (...interval) =>
    device.recordSample({ kind: 'sleep', ...createInterval(...interval) });

  async function readAt2340() {
    recordSleep('22:00', '23:30');
    context.clock.advance(160 * MINUTE_MS);
    await refreshEarnings(context);
  }

  async function readNextMorning() {
    recordSleep('00:15', '06:15', TOMORROW);
    context.clock.advance(8 * HOUR_MS);
    await refreshEarnings(context);
    return (await loadSnapshot(context)).sources.find(({ id }) => id === 'sleep').value;
  }

  beforeEach(async () => {
    const { adapters } = await createTestDevice({ nowMs: parseTime('21:00', TODAY) });
    device = createDevice({ clock: adapters.clock });
    await device.healthSource.requestAccess();
    context = await openServiceContext({ ...adapters, healthSource: device.healthSource });
    await onboardProUser(context);
    await setSourceEnabled(context, 'sleep', true);
  });

  test('sleep that was paid before midnight is left out of the night that resumes', async () => {
    recordSleep('01:00', '06:00');
    await refreshEarnings(context);
    await readAt2340();
    expect(await readNextMorning()).toBe(6);
  });

  test('sleep that was read before midnight but paid nothing counts in that night', async () => {
    recordSleep('01:00', '13:00');
    await refreshEarnings(context);
    await readAt2340();
    expect(await readNextMorning()).toBe(7.5);
  });
});

import { openServiceContext } from '../../src/services/system/serviceContext';
import { HEALTH_DEVICES } from '../health/healthDevices';
import { createInterval, TODAY } from '../health/healthSamples';
import { createTestDevice } from '../support/testDevice';
import { pullToRefresh } from '../support/ui/gestures';
import { readBalance, readGroup } from '../support/ui/queries';
import { renderApp } from '../support/ui/renderApp';
import { enableSteps, seedProUser } from '../support/ui/seeds';

const BASELINE_DATES = ['2027-01-07', '2027-01-08', '2027-01-09'];

/** Starts the app over a real health adapter, for a Pro user with a baseline of 6,000 steps. */
async function launchAppOverAdapter(createHealthDevice) {
  const device = await createTestDevice();
  const healthDevice = createHealthDevice({ clock: device.adapters.clock, hasHistory: false });
  device.adapters.healthSource = healthDevice.healthSource;
  for (const date of BASELINE_DATES) healthDevice.addSample({ kind: 'steps', date, value: 6000 });
  await healthDevice.healthSource.requestAccess();
  for (const seed of [seedProUser, enableSteps]) {
    await seed(await openServiceContext(device.adapters), device);
  }
  await renderApp(device);
  return healthDevice;
}

test.each(HEALTH_DEVICES)(
  'check 8 over %s: a step sample entered by hand adds no Credits',
  async (_, createHealthDevice) => {
    const { recordSample } = await launchAppOverAdapter(createHealthDevice);
    recordSample({ kind: 'steps', ...createInterval('07:00', '08:00', TODAY), quantity: 6500 });
    const laterInterval = createInterval('08:30', '08:45', TODAY);
    recordSample({ kind: 'steps', ...laterInterval, quantity: 5000, isManual: true });
    await pullToRefresh();

    expect(readGroup('6,500 / 7,000')).toContain('26 cr');
    expect(readBalance()).toBe('36');
  },
);

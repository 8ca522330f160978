import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/domain/dates';
import { openSource, toggleApps } from '../support/ui/flows';
import { sendEvent, pressControl, typeText } from '../support/ui/gestures';
import { getButton, readGroup } from '../support/ui/queries';
import { launchApp } from '../support/ui/renderApp';
import {
  denyHealthAccess,
  enableReading,
  enableSteps,
  recordSteps,
  recordReading,
  revokeScreenTimeAccess,
  seedFreeUser,
  seedProUser,
} from '../support/ui/seeds';
import { cycleAppState } from '../support/ui/systemEvents';
import { addSteps } from '../support/userActions';

const getSourceSwitch = (name) => screen.getByRole('switch', { name: `Earn from ${name}` });

async function launchSourceDetail(sourceName, ...seeds) {
  const device = await launchApp(...seeds);
  await openSource(sourceName);
  return device;
}

describe('Earn', () => {
  test('marks the Pro sources for a free user', async () => {
    await launchApp(seedFreeUser);
    await pressControl('Earn');
    expect(readGroup('Steps')).toContain('Pro');
    expect(readGroup('Breathwork')).not.toContain('Pro');
  });

  test('shows the progress, the rate and the Credits of an enabled source', async () => {
    await launchApp(seedProUser, enableReading, recordReading(12));
    await pressControl('Earn');
    expect(readGroup('Reading')).toEqual([
      'Reading',
      '12 / 20 min today',
      '14 cr',
      '1 min earns 2 Credits',
    ]);
  });
});

describe('Source Detail of an app-time source', () => {
  test.each([
    { minutes: 3, status: '3 more min to start earning' },
    { minutes: 20, status: 'Goal reached' },
    { minutes: 60, status: 'Daily maximum reached' },
  ])('says "$status" after $minutes min', async ({ minutes, status }) => {
    await launchSourceDetail('Reading', seedProUser, enableReading, recordReading(minutes));
    expect(screen.getByText(status)).toBeVisible();
  });

  test('previews how the target will be shared', async () => {
    await launchSourceDetail('Reading', seedProUser);
    expect(screen.getByText(/2 sources share .* 60 Credits: 30 Credits a day each/)).toBeVisible();
  });

  test('asks for apps before it turns on, and tracks them', async () => {
    const { state } = await launchSourceDetail('Reading', seedProUser);
    await pressControl('Choose apps and turn on');
    await toggleApps('Books');

    expect(getSourceSwitch('Reading')).toBeChecked();
    expect(state.screenTime.trackedSelections).toMatchObject([{ sourceId: 'reading' }]);
  });

  test('stays off when the picker is cancelled', async () => {
    await launchSourceDetail('Reading', seedProUser);
    await pressControl('Choose apps and turn on');
    await pressControl('Cancel');
    expect(getSourceSwitch('Reading')).not.toBeChecked();
  });

  test.each([
    { appLabel: 'Clips', reason: /a locked app can’t earn/ },
    { appLabel: 'Books', reason: /already counts for Reading/ },
  ])('refuses $appLabel, with the reason', async ({ appLabel, reason }) => {
    await launchSourceDetail('Language', seedProUser, enableReading);
    await pressControl('Choose apps and turn on');
    await toggleApps(appLabel);

    expect(screen.getByText(reason)).toBeVisible();
    expect(getSourceSwitch('Language')).not.toBeChecked();
  });

  test('offers screen-time access when it is off', async () => {
    await launchSourceDetail('Reading', seedProUser, enableReading, revokeScreenTimeAccess);
    expect(getButton('Allow access')).toBeVisible();
  });

  test('applies a new goal at once', async () => {
    await launchSourceDetail('Reading', seedProUser, enableReading, recordReading(10));
    await pressControl('Daily goal');
    await typeText('Daily goal', '10');
    await pressControl('Save');
    expect(screen.getByText('Goal reached')).toBeVisible();
    expect(screen.getByText('+30 cr')).toBeVisible();
  });
});

describe('Source Detail of a health source', () => {
  test('says when today has no data yet', async () => {
    await launchSourceDetail('Steps', seedProUser, enableSteps);
    expect(screen.getByText(/^No data yet today/)).toBeVisible();
  });

  test('draws the last 14 days with a summary for a screen reader', async () => {
    const history = [recordSteps(8000, -1), recordSteps(5000, -2)];
    await launchSourceDetail('Steps', seedProUser, enableSteps, ...history);
    const chart = screen.getByRole('img', { name: /2 days have data and 1 reached the goal/ });
    await sendEvent(chart, 'layout', { nativeEvent: { layout: { width: 320, height: 156 } } });
    expect(chart).not.toBeEmptyElement();
  });

  test('keeps the stored value after a failed read, until Retry succeeds', async () => {
    const seeds = [seedProUser, enableSteps, recordSteps(4000)];
    const { state, adapters } = await launchSourceDetail('Steps', ...seeds);
    state.health.failsReads = true;
    addSteps(adapters, 1000);
    await cycleAppState(() => adapters.clock.advance(HOUR_MS));
    expect(screen.getByText('Couldn’t update. Last read at 9:00 AM')).toBeVisible();
    expect(readGroup('of 7,000 today')).toContain('4,000');

    state.health.failsReads = false;
    await pressControl('Retry');
    expect(readGroup('of 7,000 today')).toContain('5,000');
  });

  test('links to the system settings when health access is off', async () => {
    const { adapters } = await launchSourceDetail('Steps', seedProUser, denyHealthAccess);
    const openSettings = jest.spyOn(adapters.healthSource, 'openSettings');
    await pressControl('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('offers Health Connect when it is out of date', async () => {
    const { state } = await launchSourceDetail('Steps', seedProUser);
    await cycleAppState(() => Object.assign(state.health, { status: 'updateRequired' }));
    expect(getButton('Get Health Connect')).toBeVisible();
  });
});

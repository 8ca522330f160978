import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { runBackgroundRefresh } from '../../src/services/system/lifecycleService';
import { queryAmounts } from '../support/storedData';
import { pressSubscribe } from '../support/ui/flows';
import { pressControl } from '../support/ui/gestures';
import { getHeading } from '../support/ui/queries';
import { createSeededDevice, launchApp, renderApp, restartApp } from '../support/ui/renderApp';
import {
  enableReading,
  enableSteps,
  recordReading,
  recordSteps,
  seedFreeUser,
  seedProUser,
  skipDays,
} from '../support/ui/seeds';
import { cycleAppState } from '../support/ui/systemEvents';

describe('after a background run has earned Credits', () => {
  const TITLE = 'You earned 40 Credits while away';
  let device;

  beforeEach(async () => {
    const activity = [recordReading(25), recordSteps(5250)];
    const runRefresh = ({ adapters }) => runBackgroundRefresh(adapters);
    device = await launchApp(seedProUser, enableSteps, enableReading, ...activity, runRefresh);
  });

  test('Home reports the total and its origins', () => {
    expect(screen.getByText(TITLE)).toBeVisible();
    expect(screen.getByText('Reading 27 · Steps 13')).toBeVisible();
  });

  test('a dismissed notice does not return after a restart', async () => {
    await pressControl('Dismiss');
    await restartApp(device);
    expect(screen.queryByText(TITLE)).toBeNull();
  });

  test('the notice is gone after the user leaves and returns', async () => {
    await cycleAppState();
    expect(screen.queryByText(TITLE)).toBeNull();
  });
});

test('a voided source leads to its Source Detail', async () => {
  const { state } = await launchApp(seedProUser, enableReading);
  await cycleAppState(() => {
    state.screenTime.voidedTokens = state.screenTime.trackedSelections.map(({ token }) => token);
  });
  expect(screen.getByText('Choose your Reading apps again')).toBeVisible();
  await pressControl('Choose apps');
  expect(getHeading('Reading')).toBeVisible();
});

test('renewing Pro reads the restored sources at once', async () => {
  const { adapters } = await launchApp(seedProUser, enableSteps, skipDays(40), recordSteps(7000));
  await pressControl('Renew Pro');
  await pressSubscribe();
  expect(queryAmounts(adapters, "sourceId = 'steps'")).toEqual([30]);
});

test('a launch in the background grants no daily credits', async () => {
  const device = await createSeededDevice(seedFreeUser, skipDays(1));
  AppState.currentState = 'background';
  await renderApp(device);
  expect(queryAmounts(device.adapters)).toEqual([10]);
});

test('the reminder switch cancels the reminder and leaves notifications on', async () => {
  const { state } = await launchApp(seedFreeUser);
  await pressControl('Settings');
  await pressControl('Notifications', 'switch');
  await pressControl('Evening reminder', 'switch');
  expect(state.notifier.scheduledById.eveningReminder).toBeUndefined();
  expect(screen.getByRole('switch', { name: 'Notifications' })).toBeChecked();
});

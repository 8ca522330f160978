import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/domain/dates';
import { createDeferred } from '../support/faultInjection';
import { openSource, pressSubscribe, toggleApps } from '../support/ui/flows';
import { sendEvent, pressControl, typeText } from '../support/ui/gestures';
import { getButton, getHeading, readGroup } from '../support/ui/queries';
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
import { finishTransitions, cycleAppState } from '../support/ui/systemEvents';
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
    expect(readGroup('Reading')).toEqual(['Reading', '12 / 20 min · 2 cr per min', '14 cr']);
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
    expect(screen.getByText(/2 sources share .* 60 Credits\. Each earns 30 Credits/)).toBeVisible();
  });

  test('asks for apps before it turns on, then says that tracking started', async () => {
    const { state } = await launchSourceDetail('Reading', seedProUser);
    await pressControl('Choose apps and turn on');
    await toggleApps('Books');

    expect(getSourceSwitch('Reading')).toBeChecked();
    expect(screen.getByText('Tracking started today at 9:00 AM.')).toBeVisible();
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
    expect(readGroup('of 7,000 steps today')).toContain('4,000');

    state.health.failsReads = false;
    await pressControl('Retry');
    expect(readGroup('of 7,000 steps today')).toContain('5,000');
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

describe('Paywall', () => {
  async function openPaywall(prepareDevice) {
    const device = await launchSourceDetail('Steps', seedFreeUser);
    await prepareDevice?.(device);
    await pressControl('Turn on');
    return device;
  }

  test('cannot be bought from while the plans load', async () => {
    await openPaywall(({ adapters }) => {
      adapters.billing.getPlans = () => createDeferred().promise;
    });
    expect(screen.getByLabelText('Loading')).toBeVisible();
    expect(getButton('Subscribe')).toBeDisabled();
  });

  test('buys the selected plan', async () => {
    const { state } = await openPaywall();
    await pressControl('Monthly', 'radio');
    await pressControl('Subscribe for $4.99 a month');
    expect(state.billing.productId).toBe('pro.monthly');
  });

  test('is busy until the store answers', async () => {
    const { adapters } = await openPaywall();
    const { purchase } = adapters.billing;
    const storeResponse = createDeferred();
    adapters.billing.purchase = (productId) =>
      storeResponse.promise.then(() => purchase(productId));
    await pressSubscribe();
    expect(getButton(/^Subscribe for/)).toBeBusy();
    expect(getButton('Restore purchases')).toBeDisabled();

    await act(async () => storeResponse.resolve());
    await finishTransitions();
    expect(screen.getByText('Pro is active')).toBeOnTheScreen();
  });

  test('returns to the source and turns it on after a purchase', async () => {
    await openPaywall();
    await pressSubscribe();
    expect(getSourceSwitch('Steps')).toBeChecked();
  });

  test('returns to the source and turns it on after a restore', async () => {
    await openPaywall(({ adapters }) => adapters.billing.purchase('pro.yearly'));
    await pressControl('Restore purchases');
    expect(getSourceSwitch('Steps')).toBeChecked();
  });

  test('continues to the app list when the source needs apps', async () => {
    await launchSourceDetail('Reading', seedFreeUser);
    await pressControl('Choose apps and turn on');
    await pressSubscribe();
    await toggleApps('Books');
    expect(getSourceSwitch('Reading')).toBeChecked();
  });

  test('forgets the interrupted action when it is closed', async () => {
    await openPaywall();
    await pressControl('Close');
    await pressControl('Back');
    await pressControl('Home');
    await pressControl('Settings');
    await pressControl('Get Fairtime Pro');
    await pressSubscribe();
    await pressControl('Back');
    await openSource('Steps');
    expect(getSourceSwitch('Steps')).not.toBeChecked();
  });

  test('stays open after a cancelled purchase', async () => {
    const { state } = await openPaywall();
    state.billing.outcome = 'cancelled';
    await pressSubscribe();
    expect(screen.getByText('Purchase cancelled. You weren’t charged.')).toBeVisible();
    expect(getHeading('Fairtime Pro')).toBeVisible();
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();
    await pressControl('Restore purchases');
    expect(screen.getByText('No subscription to restore')).toBeVisible();
  });

  test('says when the store refuses a purchase', async () => {
    const { state } = await openPaywall();
    state.billing.outcome = 'unavailable';
    await pressSubscribe();
    expect(screen.getByText('Store unavailable, try later')).toBeVisible();
  });

  test('loads the plans on Retry after being offline', async () => {
    const { state } = await openPaywall((device) => (device.state.isConnected = false));
    expect(screen.getByText('Store unavailable, try later')).toBeVisible();

    state.isConnected = true;
    await pressControl('Retry');
    expect(getButton('Subscribe for $29.99 a year')).toBeEnabled();
  });

  test('completes the action when a deferred purchase arrives while Privacy is open', async () => {
    const { adapters } = await openPaywall();
    await pressControl('Privacy');
    await adapters.billing.purchase('pro.yearly');
    await cycleAppState();
    expect(getHeading('Privacy')).toBeVisible();

    await pressControl('Back');
    expect(getSourceSwitch('Steps')).toBeChecked();
  });
});

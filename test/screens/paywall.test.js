import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createDeferred } from '../support/faultInjection';
import { openSource, pressSubscribe, toggleApps } from '../support/ui/flows';
import { pressControl } from '../support/ui/gestures';
import { getButton, getHeading } from '../support/ui/queries';
import { launchApp } from '../support/ui/renderApp';
import { recordSteps, seedFreeUser, seedProUser, skipDays } from '../support/ui/seeds';
import { advanceTimers, finishTransitions, cycleAppState } from '../support/ui/systemEvents';

const getSourceSwitch = (name) => screen.getByRole('switch', { name: `Earn from ${name}` });

async function launchSourceDetail(sourceName, ...seeds) {
  const device = await launchApp(...seeds);
  await openSource(sourceName);
  return device;
}

/** Holds each purchase until the returned deferred is resolved. */
function delayPurchase(billing) {
  const { purchase } = billing;
  const storeResponse = createDeferred();
  billing.purchase = (productId) => storeResponse.promise.then(() => purchase(productId));
  return storeResponse;
}

describe('Paywall', () => {
  async function openPaywall(prepareDevice) {
    const device = await launchSourceDetail('Steps', seedFreeUser, recordSteps(3000, -1));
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

  test('is busy until the store responds', async () => {
    const { adapters } = await openPaywall();
    const storeResponse = delayPurchase(adapters.billing);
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

  test('discards the interrupted action when it is closed', async () => {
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

  test('completes the action when it is closed during a slow purchase', async () => {
    const { adapters } = await openPaywall();
    const storeResponse = delayPurchase(adapters.billing);
    await pressSubscribe();
    await pressControl('Close');
    await act(async () => storeResponse.resolve());
    await finishTransitions();
    expect(getSourceSwitch('Steps')).toBeChecked();
  });

  test('loads the plans by itself after reconnecting', async () => {
    const { state } = await openPaywall((device) => (device.state.isConnected = false));
    state.isConnected = true;
    await advanceTimers(2000);
    await finishTransitions();
    expect(screen.queryByText('Store unavailable, try later')).toBeNull();
  });

  test('says when a Retry fails again', async () => {
    await openPaywall((device) => (device.state.isConnected = false));
    await pressControl('Retry');
    expect(screen.getByText('That still didn’t work.')).toBeOnTheScreen();
  });

  test('says what the source would have earned in the last 7 days', async () => {
    await launchSourceDetail('Steps', seedFreeUser, recordSteps(7000, -1));
    await pressControl('Turn on');
    expect(
      screen.getByText('Steps would have earned you 30 Credits in the last 7 days.'),
    ).toBeVisible();
  });

  test('links to the Terms of Use', async () => {
    await openPaywall();
    await pressControl('Terms of Use');
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('stdeula'));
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

describe('the Paywall after an expiry', () => {
  const WARNING_TEXT = /^If your subscription renewed, don’t subscribe again/;
  const failStore = (context, { state }) => (state.billing.outcome = 'unavailable');

  test('warns against subscribing again while the renewal is unconfirmed', async () => {
    await launchSourceDetail('Steps', seedProUser, skipDays(32), failStore);
    await pressControl('Turn on');
    expect(screen.getByText(WARNING_TEXT)).toBeVisible();
  });

  test('has no such warning once the store has confirmed the lapse', async () => {
    await launchSourceDetail('Steps', seedProUser, skipDays(32));
    await pressControl('Turn on');
    expect(screen.queryByText(WARNING_TEXT)).toBeNull();
  });
});

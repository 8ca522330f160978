import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/dates';
import * as textModule from '../../src/components/Text';
import { failNextCall } from '../support/ui/faults';
import { pressSubscribe, toggleApps } from '../support/ui/flows';
import { pullToRefresh, pressControl, typeText } from '../support/ui/gestures';
import {
  getButton,
  getHeading,
  queryButton,
  readBalance,
  readGroup,
  readTimer,
} from '../support/ui/queries';
import { launchApp, restartApp } from '../support/ui/renderApp';
import {
  addRule,
  startUnlock,
  enableReading,
  enableSteps,
  revokeScreenTimeAccess,
  seedFreeUser,
  seedProUser,
  skipDays,
} from '../support/ui/seeds';
import { advanceClock, cycleAppState, pressSystemBack } from '../support/ui/systemEvents';
import { addAppTime } from '../support/userActions';

describe('without screen-time access', () => {
  test('shows a banner and no Unlock button', async () => {
    await launchApp(seedFreeUser, revokeScreenTimeAccess);
    expect(screen.getByText('Screen-time access off')).toBeVisible();
    expect(queryButton('Unlock')).toBeNull();
  });

  test('locks the apps again once the banner has obtained access', async () => {
    const { adapters } = await launchApp(seedFreeUser, revokeScreenTimeAccess);
    await pressControl('Allow access');
    expect(getButton('Unlock')).toBeVisible();
    expect(adapters.screenTime.isShielded('Clips')).toBe(true);
  });

  test('notices a revocation on returning to the app', async () => {
    const { adapters } = await launchApp(seedFreeUser);
    await cycleAppState(() => revokeScreenTimeAccess(adapters));
    expect(screen.getByText('Screen-time access off')).toBeVisible();
  });
});

describe('when nothing is locked', () => {
  test.each([
    ['a voided selection', ({ screenTime }) => screenTime.voidSelections()],
    ['uninstalled apps', ({ screenTime }) => ['Clips', 'Feed'].forEach(screenTime.uninstallApp)],
  ])('after %s, Home offers the picker instead of Unlock', async (_, changeDevice) => {
    await launchApp(seedFreeUser, changeDevice);
    expect(screen.queryByText('2 apps locked')).toBeNull();
    expect(queryButton('Unlock')).toBeNull();
    expect(getButton('Choose apps to lock')).toBeVisible();
  });

  test('after a failed shield, Home sells no time', async () => {
    const { adapters } = await launchApp(seedFreeUser);
    await cycleAppState(() => failNextCall(adapters.screenTime, 'shield'));
    expect(screen.queryByText('2 apps locked')).toBeNull();
    expect(queryButton('Unlock')).toBeNull();
  });
});

describe('during an unlock', () => {
  const launchUnlockedApp = () => launchApp(seedFreeUser, startUnlock(10));

  test('each tick renders only the countdown', async () => {
    const device = await launchUnlockedApp();
    const renderText = jest.spyOn(textModule, 'Text');
    await restartApp(device);
    renderText.mockClear();
    await advanceClock(device, SECOND_MS);

    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(['9', ':59']);
    renderText.mockRestore();
  });

  test('the locked state returns when the countdown ends', async () => {
    const device = await launchUnlockedApp();
    await advanceClock(device, 10 * MINUTE_MS);
    expect(screen.getByText('2 apps locked')).toBeVisible();
    expect(device.adapters.screenTime.isShielded('Clips')).toBe(true);
  });

  test('"Lock now" names the minutes given back, then locks without a refund', async () => {
    const device = await launchUnlockedApp();
    await advanceClock(device, 3 * MINUTE_MS);
    await pressControl('Lock now');
    expect(screen.getByText(/^You get 7 min back/)).toBeVisible();
    await pressControl('Lock apps');

    expect(readBalance()).toBe('0');
    expect(device.adapters.screenTime.isShielded('Clips')).toBe(true);
  });

  test('the minutes in the "Lock now" dialog stay current', async () => {
    const device = await launchUnlockedApp();
    await pressControl('Lock now');
    await advanceClock(device, 130 * SECOND_MS);
    expect(screen.getByText(/^You get 7 min back.*aren’t refunded\.$/)).toBeVisible();
  });

  test('declining "Lock now" keeps the apps open', async () => {
    const { adapters } = await launchUnlockedApp();
    await pressControl('Lock now');
    await pressControl('Keep them open');
    expect(readTimer()).toBe('10:00');
    expect(adapters.screenTime.isShielded('Clips')).toBe(false);
  });
});

describe('refreshing', () => {
  test('a pull pays new app time and says what it added', async () => {
    const { adapters } = await launchApp(seedProUser, enableReading);
    addAppTime(adapters, 'Books', 20);
    await pullToRefresh();

    expect(screen.getByText('30 Credits added')).toBeOnTheScreen();
    expect(readGroup('20 / 20 min')).toEqual(expect.arrayContaining(['30 cr', 'Goal reached']));
    expect(readBalance()).toBe('40');
  });

  test('a pull that finds nothing new only updates the read time', async () => {
    const device = await launchApp(seedProUser, enableReading);
    await advanceClock(device, 5 * MINUTE_MS);
    await pullToRefresh();

    expect(screen.getByText(/^Read at 9:05 AM/)).toBeVisible();
    expect(screen.queryByText(/added$/)).toBeNull();
  });

  test('midnight starts the new day while Home is visible', async () => {
    const device = await launchApp(seedFreeUser);
    await advanceClock(device, 15 * HOUR_MS);
    expect(screen.getByText('Monday, January 11')).toBeVisible();
    expect(readBalance()).toBe('20');
  });
});

describe('banners', () => {
  test('an interruption of locking is reported until it is dismissed', async () => {
    const { state } = await launchApp(seedFreeUser);
    await cycleAppState(() => {
      state.screenTime.interruptedAt = new Date(2027, 0, 10, 8, 15).getTime();
    });
    expect(screen.getByText(/^It stopped after 8:15 AM on Jan 10/)).toBeVisible();

    await pressControl('Dismiss');
    expect(screen.queryByText('Locking had stopped')).toBeNull();
  });

  test('a shield that the phone refused can be retried', async () => {
    const { adapters } = await launchApp(seedFreeUser);
    await cycleAppState(() => failNextCall(adapters.screenTime, 'shield'));
    expect(screen.getByText('The lock may be out of date')).toBeVisible();

    await pressControl('Retry');
    expect(screen.queryByText('The lock may be out of date')).toBeNull();
  });
});

describe('after Pro has lapsed', () => {
  const launchLapsedApp = () =>
    launchApp(seedProUser, enableSteps, addRule(), addRule({ id: 'secondRule' }), skipDays(32));

  test('a notice names what stopped', async () => {
    await launchLapsedApp();
    expect(screen.getByText(/^Now paused: Steps and 1 rule\./)).toBeVisible();
  });

  test('a dismissed notice stays dismissed after a restart', async () => {
    const device = await launchLapsedApp();
    await pressControl('Dismiss');
    await restartApp(device);
    expect(getHeading('Today')).toBeVisible();
    expect(screen.queryByText('Pro has ended')).toBeNull();
  });

  test('renewing re-enables the sources', async () => {
    await launchLapsedApp();
    expect(screen.queryByText('0 / 7,000')).toBeNull();
    await pressControl('Renew Pro');
    await pressSubscribe();
    expect(screen.getByText('0 / 7,000')).toBeVisible();
  });
});

describe('App Picker', () => {
  async function openAppList(...seeds) {
    const device = await launchApp(...seeds);
    await pressControl('2 apps locked');
    await pressControl('Change selection');
    return device;
  }

  test('an empty selection keeps the previous list', async () => {
    const { adapters } = await openAppList(seedFreeUser);
    await toggleApps('Clips', 'Feed');
    expect(getHeading('Nothing locked yet')).toBeVisible();
    expect(queryButton('Save')).toBeNull();

    await pressControl('Back');
    expect(screen.getByText('2 apps locked')).toBeVisible();
    expect(adapters.screenTime.isShielded('Clips')).toBe(true);
  });

  test('search says when no app matches', async () => {
    await openAppList(seedFreeUser);
    await typeText('Search apps', 'zzz');
    expect(getHeading('No app found')).toBeVisible();
  });

  test('a category locks each of its apps', async () => {
    const { adapters } = await openAppList(seedFreeUser);
    await pressControl('Lock category: Games');
    await pressControl('Done');
    await pressControl('Save');

    expect(screen.getByText(/1 category locked$/)).toBeVisible();
    expect(['Block Puzzle', 'Word Grid'].map(adapters.screenTime.isShielded)).toEqual([true, true]);
  });

  test('an unsaved selection is discarded only after confirmation', async () => {
    await openAppList(seedFreeUser);
    await toggleApps('Forum');
    await pressSystemBack();
    await pressControl('Discard');
    expect(screen.getByText('2 apps locked')).toBeVisible();
  });
});

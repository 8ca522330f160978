import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/dates';
import { toggleApps } from '../support/ui/flows';
import { pressControl } from '../support/ui/gestures';
import { getButton, queryButton } from '../support/ui/queries';
import { launchApp, restartApp } from '../support/ui/renderApp';
import { revokeScreenTimeAccess, seedFreeUser, startUnlock } from '../support/ui/seeds';
import { advanceClock, cycleAppState } from '../support/ui/systemEvents';

const OFFER_TITLE = 'Get a warning before time is up';

const setSystemState =
  (changes) =>
  (context, { state }) =>
    Object.assign(state.screenTime, changes);
const voidSelections = ({ screenTime }) => screenTime.voidSelections();
const uninstallApps = ({ screenTime }) => ['Clips', 'Feed'].forEach(screenTime.uninstallApp);

describe.each([
  ['Choose your apps again', voidSelections],
  ['Your locked apps are uninstalled', uninstallApps],
  ['The lock may be out of date', setSystemState({ failsShield: true })],
])('the notice "%s"', (title, seedFault) => {
  beforeEach(() => launchApp(seedFreeUser, seedFault));

  test('replaces the claim that apps are locked', () => {
    expect(screen.getByText(title)).toBeVisible();
    expect(screen.queryByText('2 apps locked')).toBeNull();
  });

  test('comes without a claim of what the balance buys', () => {
    expect(screen.queryByText(/^buys /)).toBeNull();
  });

  test('comes without an Unlock button', () => {
    expect(queryButton('Unlock')).toBeNull();
  });
});

test('choosing the same apps after a voided selection locks them again', async () => {
  const { adapters } = await launchApp(seedFreeUser, voidSelections);
  await pressControl('Choose apps to lock');
  await pressControl('Choose apps');
  await toggleApps('Clips', 'Feed');
  await pressControl('Save');
  expect(adapters.screenTime.isShielded('Clips')).toBe(true);
});

test('a Retry of the lock that fails again says so', async () => {
  await launchApp(seedFreeUser, setSystemState({ failsShield: true }));
  await pressControl('Retry');
  expect(screen.getByText(/^Your phone still didn’t accept/)).toBeVisible();
});

test.each(['backgroundStart', 'overlay', 'floatingWindow'])(
  'a %s failure opens its setting',
  async (coverFailure) => {
    const { state } = await launchApp(seedFreeUser, setSystemState({ coverFailure }));
    await pressControl('Open Settings');
    expect(state.screenTime.openedSettingsPage).toBe(coverFailure);
  },
);

describe('the battery step', () => {
  test('opens from the interruption notice', async () => {
    const seed = setSystemState({ interruptedAt: 1, isBatteryOptimized: true });
    const { state } = await launchApp(seedFreeUser, seed);
    await pressControl('Open battery settings');
    expect(state.screenTime.openedSettingsPage).toBe('battery');
  });

  test('is not in the interruption notice once it is done', async () => {
    await launchApp(seedFreeUser, setSystemState({ interruptedAt: 1, isBatteryOptimized: false }));
    expect(screen.getByText('Locking had stopped')).toBeVisible();
    expect(queryButton('Open battery settings')).toBeNull();
  });

  test('opens from Settings', async () => {
    const { state } = await launchApp(seedFreeUser, setSystemState({ isBatteryOptimized: true }));
    await pressControl('Settings');
    await pressControl(/^Battery optimisation/);
    expect(state.screenTime.openedSettingsPage).toBe('battery');
  });

  test('is not in Settings on a phone without it', async () => {
    await launchApp(seedFreeUser);
    await pressControl('Settings');
    expect(screen.queryByText('Battery optimisation')).toBeNull();
  });
});

describe('"Allow access" on Home', () => {
  async function requestAccess(changes) {
    await launchApp(seedFreeUser, revokeScreenTimeAccess, setSystemState(changes));
    await pressControl('Allow access');
  }

  test('says when it was refused', async () => {
    await requestAccess({ grantsRequests: false });
    expect(screen.getByText(/^Access wasn’t allowed/)).toBeVisible();
  });

  test.each([
    ['PASSCODE_REQUIRED', /needs a passcode/],
    ['NETWORK_REQUIRED', /needs to be online/],
    ['ICLOUD_REQUIRED', /iCloud account/],
    ['SCREEN_TIME_RESTRICTED', /^A restriction/],
    ['SCREEN_TIME_UNAVAILABLE', /isn’t available right now/],
  ])('names the cause %s', async (accessErrorCode, expectedText) => {
    await requestAccess({ accessErrorCode });
    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

test('"needs screen-time access" disappears once access is granted', async () => {
  const { adapters } = await launchApp(seedFreeUser);
  await pressControl('Unlock');
  jest.spyOn(adapters.screenTime, 'scheduleEnd').mockImplementationOnce(async () => {
    adapters.screenTime.setAccess(false);
    await adapters.screenTime.unshield();
  });
  await pressControl('Confirm');
  await cycleAppState(() => adapters.screenTime.setAccess(true));
  expect(getButton('Confirm')).toBeEnabled();
  expect(screen.queryByText(/needs screen-time access/)).toBeNull();
});

describe('the offer of notifications', () => {
  test('is absent before the first unlock', async () => {
    await launchApp(seedFreeUser);
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('schedules the warning of the running unlock when accepted', async () => {
    const { state } = await launchApp(seedFreeUser, startUnlock(5));
    await pressControl('Turn on notifications');
    expect(state.notifier.scheduledById).toHaveProperty('unlockWarning');
  });

  test('names the evening reminder that comes with them', async () => {
    await launchApp(seedFreeUser, startUnlock(5));
    expect(screen.getByText(/You also get an evening reminder/)).toBeVisible();
  });

  test('ends when the permission is refused', async () => {
    const { state } = await launchApp(seedFreeUser, startUnlock(5));
    state.notifier.grantsRequests = false;
    await pressControl('Turn on notifications');
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('stays dismissed after a restart', async () => {
    const device = await launchApp(seedFreeUser, startUnlock(5));
    await pressControl('Dismiss');
    await restartApp(device);
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('is not repeated in the second unlock', async () => {
    const device = await launchApp(seedFreeUser, startUnlock(5));
    await advanceClock(device, 5 * MINUTE_MS);
    await pressControl('Unlock');
    await pressControl('Confirm');
    expect(screen.getByRole('timer')).toBeVisible();
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

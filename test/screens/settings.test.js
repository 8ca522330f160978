import { screen } from '@testing-library/react-native';

import { version } from '../../package.json';
import { setNotificationsOn } from '../../src/services/system/notificationService';
import { failNextCall } from '../support/ui/faults';
import { confirmUnlock } from '../support/ui/flows';
import { dragSlider, pressControl, typeText } from '../support/ui/gestures';
import { getHeading, readBalance, readGroup } from '../support/ui/queries';
import { createSeededDevice, launchApp, renderApp } from '../support/ui/renderApp';
import { enableReading, seedFreeUser, seedProUser } from '../support/ui/seeds';
import { cycleAppState, pressSystemBack } from '../support/ui/systemEvents';

const FIRST_PANEL_TITLE = 'Lock the apps that take your time';

const turnOnNotifications = (context) => setNotificationsOn(context, true);

async function openSettings(...seeds) {
  const device = await launchApp(...seeds);
  await pressControl('Settings');
  return device;
}

test('shows the version', async () => {
  await openSettings(seedFreeUser);
  expect(screen.getByText(`Fairtime ${version}`)).toBeVisible();
});

test('counts no locked apps after the phone has voided the selection', async () => {
  await openSettings(seedFreeUser, ({ screenTime }) => screenTime.voidSelections());
  expect(readGroup('Locked apps')).toContain('Nothing is locked');
});

test('says that no limit is set', async () => {
  await openSettings(seedFreeUser);
  expect(readGroup('Limits')).toContain('None set');
});

describe('goals', () => {
  async function editStepGoal(text) {
    await openSettings(seedFreeUser);
    await pressControl('Daily goals');
    await typeText('Daily step goal', text);
  }

  test('show their new values after saving', async () => {
    await editStepGoal('8,500');
    await pressControl('Save');
    expect(readGroup('Daily goals')).toContain('8,500 steps · 1 h unlock target');
  });

  test('refuse text that is not a number', async () => {
    await editStepGoal('many');
    await pressControl('Save');
    expect(screen.getByText(/^That isn’t a number/)).toBeVisible();
  });

  test('ask before a change is discarded', async () => {
    await editStepGoal('8500');
    await pressSystemBack();
    await pressControl('Discard');
    expect(readGroup('Daily goals')).toContain('7,000 steps · 1 h unlock target');
  });
});

describe('the conversion rate', () => {
  async function dragRateToTenths(tenths) {
    await openSettings(seedFreeUser);
    await pressControl('Conversion rate');
    await dragSlider('Conversion rate', tenths);
  }

  test('shows an example of its effect', async () => {
    await dragRateToTenths(5);
    expect(screen.getByText(/30 min costs 15 Credits, your balance buys 20 min/)).toBeVisible();
  });

  test('prices the next unlock', async () => {
    await dragRateToTenths(15);
    await pressControl('Save');
    await pressControl('Back');
    await pressControl('Unlock');
    expect(readGroup('Cost')).toContain('8 Credits · 2 left');
  });
});

describe('permissions', () => {
  test('follow a change in the system settings', async () => {
    const { state } = await openSettings(seedFreeUser);
    expect(readGroup('Health data')).toContain('Allowed');
    await cycleAppState(() => (state.health.deniedKinds = ['sleep']));
    expect(readGroup('Health data')).toContain('4 of 5 types allowed');
  });

  test.each([
    { row: 'Screen time', adapterName: 'screenTime', method: 'openSettings' },
    { row: 'Health data', adapterName: 'healthSource', method: 'openSettings' },
    { row: 'Manage subscription', adapterName: 'links', method: 'openSubscriptionSettings' },
  ])('"$row" opens the system settings', async ({ row, adapterName, method }) => {
    const openSystemSettings = jest.fn();
    await openSettings(seedFreeUser, (context) => {
      context[adapterName][method] = openSystemSettings;
    });
    await pressControl(row);
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('notifications', () => {
  describe('after a denial', () => {
    let adapters;

    beforeEach(async () => {
      const device = await openSettings(seedFreeUser);
      adapters = device.adapters;
      device.state.notifier.grantsRequests = false;
      await pressControl('Notifications', 'switch');
    });

    test('stay off', () => {
      expect(screen.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
    });

    test('link to the system settings', async () => {
      const openSystemSettings = jest.spyOn(adapters.notifier, 'openSettings');
      await pressControl('Open Settings');
      expect(openSystemSettings).toHaveBeenCalledTimes(1);
    });
  });

  test('schedule the evening reminder when they are turned on', async () => {
    const { state } = await openSettings(seedProUser, enableReading);
    await pressControl('Notifications', 'switch');
    expect(state.notifier.scheduledById).toHaveProperty('eveningReminder');
  });

  test('being off shows the evening reminder as off', async () => {
    await openSettings(seedFreeUser);
    expect(screen.getByRole('switch', { name: 'Evening reminder' })).not.toBeChecked();
  });

  test('are turned on with the evening reminder', async () => {
    const { state } = await openSettings(seedFreeUser);
    await pressControl('Evening reminder', 'switch');
    expect(state.notifier.scheduledById).toHaveProperty('eveningReminder');
  });

  test('cancel the evening reminder when they are turned off', async () => {
    const { state } = await openSettings(seedProUser, enableReading, turnOnNotifications);
    await pressControl('Notifications', 'switch');
    expect(state.notifier.scheduledById).toEqual({});
  });

  describe('during an unlock until 9:05', () => {
    let state;
    const getNoticeText = () => state.notifier.scheduledById.unlockEnded?.body;

    beforeEach(async () => {
      ({ state } = await launchApp(seedFreeUser, turnOnNotifications));
      await pressControl('Unlock');
      await confirmUnlock('5 min');
    });

    test('name its end', () => {
      expect(getNoticeText()).toContain('9:05');
    });

    test('follow an extension', async () => {
      await pressControl('Add time');
      await confirmUnlock('5 min');
      expect(getNoticeText()).toContain('9:10');
    });

    test('follow a cancellation', async () => {
      await pressControl('Lock now');
      await pressControl('Lock apps');
      expect(getNoticeText()).toBeUndefined();
    });
  });
});

describe('deleting all data', () => {
  async function deleteAllData() {
    await pressControl('Delete all data');
    await pressControl('Delete everything');
  }

  describe('once confirmed', () => {
    let device;

    beforeEach(async () => {
      device = await openSettings(seedProUser, enableReading, turnOnNotifications);
      await deleteAllData();
    });

    test('returns to onboarding', () => {
      expect(getHeading(FIRST_PANEL_TITLE)).toBeVisible();
    });

    test('erases the ledger', () => {
      expect(device.adapters.databaseFile.query('SELECT * FROM ledgerEntry')).toEqual([]);
    });

    test('removes the shield and the monitors', () => {
      expect(device.state.screenTime).toMatchObject({ shieldedToken: null, trackedSelections: [] });
    });

    test('cancels the notifications', () => {
      expect(device.state.notifier.scheduledById).toEqual({});
    });

    test('unregisters the background task', () => {
      expect(device.state.isBackgroundTaskRegistered).toBe(false);
    });
  });

  test('does not reopen the link that launched the app', async () => {
    await renderApp(await createSeededDevice(seedFreeUser), 'fairtime://privacy');
    await pressControl('Back');
    await pressControl('Settings');
    await deleteAllData();
    expect(getHeading(FIRST_PANEL_TITLE)).toBeVisible();
  });

  test('does nothing when it is cancelled', async () => {
    await openSettings(seedFreeUser);
    await pressControl('Delete all data');
    await pressControl('Cancel');
    await pressControl('Back');
    expect(readBalance()).toBe('10');
  });

  test('keeps the data when the shield cannot be lifted', async () => {
    const { adapters } = await openSettings(seedFreeUser);
    failNextCall(adapters.screenTime, 'clearAll');
    await deleteAllData();
    expect(screen.getByText(/so nothing was deleted/)).toBeOnTheScreen();
    await pressControl('Back');
    expect(readBalance()).toBe('10');
  });
});

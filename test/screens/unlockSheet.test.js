import { screen } from '@testing-library/react-native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { passTimeUntil } from '../../dev/scenarios/passTime';
import { MINUTE_MS } from '../../src/domain/dates';
import { failNextCall } from '../support/ui/faults';
import { confirmUnlock, runBreathwork, toggleApps } from '../support/ui/flows';
import { doubleTap, dragSlider, pressControl, typeText } from '../support/ui/gestures';
import {
  getButton,
  getHeading,
  queryButton,
  readBalance,
  readGroup,
  readTimer,
} from '../support/ui/queries';
import { createSeededDevice, launchApp, renderApp } from '../support/ui/renderApp';
import {
  finishBreathwork,
  startUnlock,
  revokeScreenTimeAccess,
  seedFreeUser,
} from '../support/ui/seeds';
import { advanceClock, openLink, pressSystemBack } from '../support/ui/systemEvents';

const UNLOCK_LINK = 'fairtime://unlock';

async function openSheet() {
  const device = await launchApp(seedFreeUser);
  await pressControl('Unlock');
  return device;
}

describe('buying time', () => {
  test('takes two taps from Home', async () => {
    const { adapters } = await openSheet();
    await pressControl('Confirm');
    expect(readTimer()).toBe('5:00');
    expect(adapters.screenTime.isShielded('Clips')).toBe(false);
  });

  test('names the locked apps', async () => {
    await openSheet();
    expect(screen.getByText('Clips and Feed')).toBeVisible();
  });

  test('charges once for a double tap', async () => {
    await openSheet();
    await doubleTap('Confirm');
    expect(readTimer()).toBe('5:00');
    expect(screen.getByText('5 Credits')).toBeVisible();
  });

  test('is confirmed by one haptic', async () => {
    await openSheet();
    await pressControl('Confirm');
    expect(notificationAsync.mock.calls).toEqual([[NotificationFeedbackType.Success]]);
  });

  test('starts a new session if the old one ended while the sheet was open', async () => {
    const device = await launchApp(seedFreeUser, startUnlock(5));
    await pressControl('Add time');
    await advanceClock(device, 6 * MINUTE_MS);
    await pressControl('Confirm');
    expect(screen.getByText('Unlocked until 9:11 AM')).toBeVisible();
  });

  test('costs nothing after "Not now"', async () => {
    await openSheet();
    await pressControl('Not now');
    expect(readBalance()).toBe('10');
  });
});

describe.each([
  { method: 'scheduleEnd', message: /you weren’t charged/ },
  { method: 'unshield', message: /your Credits were returned/ },
])('when $method fails', ({ method, message }) => {
  async function failPurchase() {
    const device = await openSheet();
    failNextCall(device.adapters.screenTime, method);
    await pressControl('Confirm');
    return device;
  }

  test('the sheet says so, and the apps and the Credits stay as they were', async () => {
    const { adapters } = await failPurchase();
    expect(screen.getByText(message)).toBeVisible();
    expect(readGroup('Cost')).toContain('5 Credits · 5 left');
    expect(adapters.screenTime.isShielded('Clips')).toBe(true);
    expect(notificationAsync).not.toHaveBeenCalled();
  });

  test('Confirm works on the next attempt', async () => {
    const { adapters } = await failPurchase();
    await pressControl('Confirm');
    expect(screen.getByText('5 Credits')).toBeVisible();
    expect(adapters.screenTime.isShielded('Clips')).toBe(false);
  });
});

describe('the slider', () => {
  test('runs from 5 to 240 min in steps of 5', async () => {
    await openSheet();
    expect(screen.getByLabelText('Unlock duration').props).toMatchObject({
      minimumValue: 5,
      maximumValue: 240,
      step: 5,
    });
  });

  test('gives a phone’s screen reader its label and its value in words', async () => {
    await openSheet();
    // React Native translates aria-* props only for its own components.
    expect(screen.getByLabelText('Unlock duration').props).toMatchObject({
      accessibilityLabel: 'Unlock duration',
      accessibilityValue: { text: '5 min' },
    });
  });

  test('updates the cost and the time at which the apps lock again', async () => {
    await openSheet();
    await dragSlider('Unlock duration', 95);
    expect(readGroup('Cost')).toContain('95 Credits');
    expect(screen.getByText('Locks again at 10:35 AM')).toBeVisible();
  });
});

test('an end on another day names the day', async () => {
  await launchApp(seedFreeUser, ({ clock }) => passTimeUntil(clock, 23, 30));
  await pressControl('Unlock');
  await pressControl('1 h', 'radio');
  expect(screen.getByText('Locks again at 12:30 AM tomorrow')).toBeVisible();
});

describe('a shortfall', () => {
  test('says when more Credits come once the day’s maximum is earned', async () => {
    await launchApp(seedFreeUser, finishBreathwork(10));
    await pressControl('Unlock');
    await dragSlider('Unlock duration', 240);
    expect(readGroup('Need 140 more Credits')).toContain('More come at midnight');
  });

  test('offers the shortest breathwork that covers it, then returns to the sheet', async () => {
    const device = await openSheet();
    await pressControl('1 h', 'radio');
    await pressControl('Breathe 5 min, +60');
    expect(screen.getByRole('radio', { name: '5 min' })).toBeChecked();
    await runBreathwork(device, { lengthMin: 5 });
    await pressControl('Done');

    expect(screen.getByRole('radio', { name: '1 h' })).toBeChecked();
    await confirmUnlock('1 h');
    expect(readTimer()).toBe('1:00:00');
  });

  test('leads to Earn when no breathwork covers it', async () => {
    await openSheet();
    await dragSlider('Unlock duration', 240);
    await pressControl('See ways to earn');
    expect(getHeading('Earn')).toBeVisible();
  });
});

describe(UNLOCK_LINK, () => {
  test('launches the app with the sheet over Home', async () => {
    await renderApp(await createSeededDevice(seedFreeUser), UNLOCK_LINK);
    expect(getHeading('Unlock 2 apps')).toBeVisible();
    await pressSystemBack();
    expect(getButton('Unlock')).toBeVisible();
  });

  test('opens the sheet over any page of the running app, and Confirm ends on Home', async () => {
    const device = await launchApp(seedFreeUser);
    await pressControl('Settings');
    await openLink(device, UNLOCK_LINK);
    await pressControl('Confirm');
    expect(readTimer()).toBe('5:00');
  });

  test('returns to an unsaved form after Confirm, with its draft', async () => {
    const device = await launchApp(seedFreeUser);
    await pressControl('Settings');
    await pressControl(/^Daily goals/);
    await typeText('Daily unlock target', '45');
    await openLink(device, UNLOCK_LINK);
    await pressControl('Confirm');

    expect(device.adapters.screenTime.isShielded('Clips')).toBe(false);
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('Daily unlock target')).toHaveDisplayValue('45');
  });

  test('does not lead away from an open app list after a shortfall', async () => {
    const device = await launchApp(seedFreeUser);
    await pressControl('2 apps locked');
    await pressControl('Change selection');
    await openLink(device, UNLOCK_LINK);
    await dragSlider('Unlock duration', 240);
    expect(readGroup('Need 230 more Credits')).toContain('Activity earns more');
  });

  test('opens above the app list, and returns to its draft', async () => {
    const device = await launchApp(seedFreeUser);
    await pressControl('2 apps locked');
    await pressControl('Change selection');
    await typeText('Search apps', 'Forum');
    await pressControl('Forum', 'checkbox');
    await openLink(device, UNLOCK_LINK);
    await pressControl('Confirm');
    await toggleApps();
    expect(screen.getByText('3 apps selected')).toBeVisible();
  });

  test('opens above a breathwork session that an earlier sheet started, which continues', async () => {
    const device = await openSheet();
    await pressControl('1 h', 'radio');
    await pressControl('Breathe 5 min, +60');
    await runBreathwork(device, { lengthMin: 5, elapsedMin: 1 });
    await openLink(device, UNLOCK_LINK);
    await pressControl('Confirm');
    expect(readTimer()).toBe('4:00 left');
  });

  test('offers the picker instead of a purchase when the selection was voided', async () => {
    const voidSelections = ({ screenTime }) => screenTime.voidSelections();
    await renderApp(await createSeededDevice(seedFreeUser, voidSelections), UNLOCK_LINK);
    expect(queryButton('Confirm')).toBeNull();
    expect(getButton('Choose apps to lock')).toBeVisible();
  });

  test('hides an open dialog until the sheet closes', async () => {
    const device = await launchApp(seedFreeUser, startUnlock(5));
    await pressControl('Lock now');
    await openLink(device, UNLOCK_LINK);
    expect(screen.queryByText('Lock your apps now?', { includeHiddenElements: true })).toBeNull();
    await pressControl('Not now');
    expect(getHeading('Lock your apps now?')).toBeVisible();
  });

  test('opens no second sheet', async () => {
    const device = await openSheet();
    await openLink(device, UNLOCK_LINK);
    await pressSystemBack();
    expect(getButton('Unlock')).toBeVisible();
  });

  test('offers no purchase without screen-time access', async () => {
    await renderApp(await createSeededDevice(seedFreeUser, revokeScreenTimeAccess), UNLOCK_LINK);
    expect(screen.getByText('Screen-time access off')).toBeVisible();
    expect(queryButton('Confirm')).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { skipIntroPanels, toggleApps } from '../support/ui/flows';
import { doubleTap, pressControl, typeText } from '../support/ui/gestures';
import { getButton, getHeading, queryButton, readBalance } from '../support/ui/queries';
import { createSeededDevice, launchApp, renderApp, restartApp } from '../support/ui/renderApp';
import { openLink, pressSystemBack } from '../support/ui/systemEvents';

const FIRST_PANEL_TITLE = 'Lock the apps that take your time';
const SECOND_PANEL_TITLE = 'Earn Credits for time well spent';

async function skipToGoals() {
  await skipIntroPanels();
  await pressControl('Skip for now');
  await pressControl('Skip for now');
}

describe('steps', () => {
  test('resume where the app was killed', async () => {
    const device = await launchApp();
    await skipIntroPanels();
    await pressControl('Allow screen-time access');
    await restartApp(device);
    expect(getButton('Allow health access')).toBeVisible();
  });

  test('advance once on a double tap', async () => {
    await launchApp();
    await doubleTap('Continue');
    expect(getHeading(SECOND_PANEL_TITLE)).toBeVisible();
  });
});

describe('the Android back button', () => {
  let platformName;
  beforeEach(() => {
    platformName = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => platformName.restore());

  test('goes back one step', async () => {
    await launchApp();
    await pressControl('Continue');
    expect(await pressSystemBack()).toBe(true);
    expect(getHeading(FIRST_PANEL_TITLE)).toBeVisible();
  });

  test('is left to the system on the first panel', async () => {
    await launchApp();
    expect(await pressSystemBack()).toBe(false);
  });
});

describe('permissions', () => {
  test('can both be skipped on the way to Home', async () => {
    await launchApp();
    await skipToGoals();
    await pressControl('Continue');
    expect(getButton('Choose apps')).toBeDisabled();
    await pressControl('Skip for now');

    expect(readBalance()).toBe('10');
    expect(screen.getByText('Screen-time access off')).toBeVisible();
    expect(queryButton('Unlock')).toBeNull();
  });

  test('explain a refusal of screen-time access and offer it again', async () => {
    const { state } = await launchApp();
    state.screenTime.grantsRequests = false;
    await skipIntroPanels();
    await pressControl('Allow screen-time access');

    expect(screen.getByText(/^Access wasn’t allowed/)).toBeVisible();
    expect(getButton('Allow screen-time access')).toBeEnabled();
  });
});

describe('goals', () => {
  test('default to 7,000 steps and 60 min', async () => {
    await launchApp();
    await skipToGoals();
    expect(screen.getByLabelText('Daily step goal')).toHaveDisplayValue('7,000');
    expect(screen.getByLabelText('Daily unlock target')).toHaveDisplayValue('60');
  });

  test('show each invalid value beside its field instead of continuing', async () => {
    await launchApp();
    await skipToGoals();
    await typeText('Daily step goal', '12');
    await typeText('Daily unlock target', '');
    await pressControl('Continue');

    expect(screen.getByText('That’s out of range. Enter 500 to 50,000.')).toBeVisible();
    expect(screen.getByText('Enter a number from 5 to 720.')).toBeVisible();
    expect(getHeading('Set your daily goals')).toBeVisible();
  });

  test('appear in Settings afterwards', async () => {
    await launchApp();
    await skipToGoals();
    await typeText('Daily step goal', '9000');
    await typeText('Daily unlock target', '45');
    await pressControl('Continue');
    await pressControl('Skip for now');
    await pressControl('Settings');
    expect(screen.getByText('9,000 steps · 45 min unlock target')).toBeVisible();
  });
});

test('an empty first selection says "Nothing locked yet" and offers the picker again', async () => {
  await launchApp();
  await skipIntroPanels();
  await pressControl('Allow screen-time access');
  await pressControl('Skip for now');
  await pressControl('Continue');
  await pressControl('Choose apps');
  await toggleApps();

  expect(getHeading('Nothing locked yet')).toBeVisible();
  expect(getButton('Choose apps')).toBeEnabled();
});

describe('links', () => {
  test('fairtime://privacy opens over the current step, and back returns to it', async () => {
    const device = await launchApp();
    await pressControl('Continue');
    await openLink(device, 'fairtime://privacy');
    expect(getHeading('Privacy')).toBeVisible();

    await pressSystemBack();
    expect(getHeading(SECOND_PANEL_TITLE)).toBeVisible();
  });

  test('fairtime://privacy launches a fresh install with onboarding beneath', async () => {
    await renderApp(await createSeededDevice(), 'fairtime://privacy');
    expect(getHeading('Privacy')).toBeVisible();

    await pressControl('Back');
    expect(getHeading(FIRST_PANEL_TITLE)).toBeVisible();
  });

  test('fairtime://unlock is ignored', async () => {
    const device = await launchApp();
    await openLink(device, 'fairtime://unlock');
    expect(getHeading(FIRST_PANEL_TITLE)).toBeVisible();
  });
});

import { screen } from '@testing-library/react-native';

import { saveOnboardingStepIndex } from '../../src/services/system/onboardingService';
import { toggleApps } from '../support/ui/flows';
import { pressControl } from '../support/ui/gestures';
import { launchApp, restartApp } from '../support/ui/renderApp';
import {
  enableReading,
  seedFreeUser,
  seedProUser,
  skipDays,
  startUnlock,
} from '../support/ui/seeds';

const APPS_STEP_INDEX = 6;

async function editBlockSet(...appLabels) {
  await pressControl('2 apps locked');
  await pressControl('Change selection');
  await toggleApps(...appLabels);
}

describe('apps chosen during onboarding', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp((context) => {
      context.screenTime.setAccess(true);
      return saveOnboardingStepIndex(context, APPS_STEP_INDEX);
    });
    await pressControl('Choose apps');
    await toggleApps('Clips', 'Feed');
  });

  test('are kept on Back', async () => {
    await pressControl('Back');
    await pressControl('Continue');
    expect(screen.getByText('2 apps selected')).toBeVisible();
  });

  test('are removed from the flag store once saved', async () => {
    await pressControl('Save');
    expect(await device.adapters.flagStore.getItem('onboardingDraftToken')).toBeNull();
  });

  test('are kept on a restart', async () => {
    await restartApp(device);
    expect(screen.getByText('2 apps selected')).toBeVisible();
  });
});

describe('after every app is deselected', () => {
  beforeEach(async () => {
    await launchApp(seedFreeUser);
    await editBlockSet('Clips', 'Feed');
  });

  test('the picker says that the saved apps are still locked', () => {
    expect(screen.getByText('Still locked: 2 apps')).toBeVisible();
  });

  test('the saved selection can be restored', async () => {
    await pressControl('Go back to the saved list');
    expect(screen.getByText('2 apps selected')).toBeVisible();
  });
});

test('an emptied list is not said to lock when the unlock ends', async () => {
  await launchApp(seedFreeUser, startUnlock(5));
  await pressControl('Settings');
  await pressControl(/^Locked apps/);
  await pressControl('Change selection');
  await toggleApps('Clips', 'Feed');
  expect(screen.queryByText(/This list locks when it ends/)).toBeNull();
});

test.each([
  ['voided', ({ screenTime }) => screenTime.voidSelections(), /^Your phone forgot/],
  [
    'uninstalled',
    ({ screenTime }) => ['Clips', 'Feed'].forEach(screenTime.uninstallApp),
    /no longer installed/,
  ],
])('the picker says why the %s apps are gone', async (_, seedFault, expectedText) => {
  await launchApp(seedFreeUser, seedFault);
  await pressControl('Choose apps to lock');
  expect(screen.getByText(expectedText)).toBeVisible();
});

describe.each([
  ['with Pro', []],
  ['after Pro has lapsed', [skipDays(40)]],
])('locking an app that earns %s', (_, seeds) => {
  let adapters;

  beforeEach(async () => {
    ({ adapters } = await launchApp(seedProUser, enableReading, ...seeds));
    await editBlockSet('Books');
    await pressControl('Save');
  });

  test('names the app and its source, and locks nothing yet', () => {
    expect(screen.getByText(/^Books earns Credits for Reading/)).toBeVisible();
    expect(adapters.screenTime.isShielded('Books')).toBe(false);
  });

  test('can move it from the source to the BlockSet', async () => {
    await pressControl('Stop earning and lock');
    expect(adapters.screenTime.isShielded('Books')).toBe(true);
    expect(
      adapters.databaseFile.query("SELECT appSelectionToken FROM earnSource WHERE id = 'reading'"),
    ).toEqual([{ appSelectionToken: null }]);
  });
});

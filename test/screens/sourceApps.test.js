import { screen } from '@testing-library/react-native';

import { pressSubscribe, toggleApps } from '../support/ui/flows';
import { pressControl } from '../support/ui/gestures';
import { getButton, getHeading, readGroup } from '../support/ui/queries';
import {
  enableReading,
  recordReading,
  revokeScreenTimeAccess,
  seedProUser,
  skipDays,
} from '../support/ui/seeds';
import { getSourceSwitch, launchSourceDetail } from '../support/ui/sourceScreens';
import { cycleAppState } from '../support/ui/systemEvents';
import { addAppTime } from '../support/userActions';

describe('turning an app-time source on', () => {
  test('asks for apps first', async () => {
    await launchSourceDetail('Reading', seedProUser);
    await pressControl('Choose apps and turn on');
    await toggleApps('Books');
    expect(getSourceSwitch('Reading')).toBeChecked();
  });

  test('stops when the picker is cancelled', async () => {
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
});

describe('without screen-time access', () => {
  test('the source offers the permission', async () => {
    await launchSourceDetail('Reading', seedProUser, enableReading, revokeScreenTimeAccess);
    expect(getButton('Allow access')).toBeVisible();
  });

  test('the message of a refusal disappears once access is granted', async () => {
    const { state, adapters } = await launchSourceDetail(
      'Reading',
      seedProUser,
      revokeScreenTimeAccess,
    );
    state.screenTime.grantsRequests = false;
    await pressControl('Choose apps and turn on');
    expect(screen.getByText(/needs screen-time access for this/)).toBeVisible();

    await cycleAppState(() => adapters.screenTime.setAccess(true));
    expect(screen.queryByText(/needs screen-time access for this/)).toBeNull();
  });
});

describe('an app that is added after it was used today', () => {
  beforeEach(async () => {
    const useDrafts = (context) => addAppTime(context, 'Drafts', 30);
    await launchSourceDetail('Reading', seedProUser, enableReading, recordReading(12), useDrafts);
    await pressControl(/^1 app counts/);
    await toggleApps('Drafts');
  });

  test('counts from the time that the screen names', () => {
    expect(screen.getByText('The apps you added today count from 9:00 AM.')).toBeVisible();
  });

  test('has its earlier use listed as excluded', () => {
    expect(readGroup('Used before you added it')).toEqual([
      'Drafts',
      'Used before you added it',
      '30 min',
    ]);
  });
});

test.each([
  [13, false],
  [14, true],
])(
  'apps that are unused %d days after they were chosen have a warning: %s',
  async (dayCount, isShown) => {
    const useOtherApp = (context) => addAppTime(context, 'Drafts', 30, -20);
    await launchSourceDetail(
      'Reading',
      seedProUser,
      useOtherApp,
      enableReading,
      skipDays(dayCount),
    );
    expect(screen.queryByText('Reading: no data in 14 days') !== null).toBe(isShown);
  },
);

describe('apps that the system has voided', () => {
  beforeEach(async () => {
    const { adapters } = await launchSourceDetail('Reading', seedProUser, enableReading);
    await cycleAppState(() => adapters.screenTime.voidSelections());
  });

  test('are reported', () => {
    expect(screen.getByText(/forgot which apps count here/)).toBeVisible();
  });

  test('can be chosen again from an empty picker', async () => {
    await pressControl('Choose apps');
    await toggleApps('Books');
    expect(screen.queryByText(/forgot which apps count here/)).toBeNull();
    expect(getButton(/^1 app counts/)).toBeVisible();
  });
});

describe('after a lapse', () => {
  beforeEach(() => launchSourceDetail('Reading', seedProUser, enableReading, skipDays(40)));

  test('one tap removes the apps without the Paywall', async () => {
    await pressControl(/^Remove these apps/);
    expect(getButton(/^Choose the apps that count/)).toBeVisible();
  });

  test('the picker removes an app without the Paywall', async () => {
    await pressControl(/^1 app counts/);
    await toggleApps('Books');
    expect(getButton(/^Choose the apps that count/)).toBeVisible();
  });

  test('an added app is saved once Pro is bought again', async () => {
    await pressControl(/^1 app counts/);
    await toggleApps('Drafts');
    expect(getHeading('Fairtime Pro')).toBeVisible();
    await pressSubscribe();
    expect(getButton(/^2 apps count/)).toBeVisible();
  });
});

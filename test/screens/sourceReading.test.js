import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { HOUR_MS } from '../../src/domain/dates';
import { createDeferred } from '../support/faultInjection';
import { openSource, pressSubscribe } from '../support/ui/flows';
import { pressControl, sendEvent } from '../support/ui/gestures';
import { getButton, getHeading, queryButton, readGroup } from '../support/ui/queries';
import { launchApp, restartApp } from '../support/ui/renderApp';
import {
  denyHealthAccess,
  enableReading,
  enableSteps,
  recordReading,
  recordSteps,
  seedFreeUser,
  seedProUser,
} from '../support/ui/seeds';
import { getSourceSwitch, launchSourceDetail, recordSample } from '../support/ui/sourceScreens';
import { cycleAppState } from '../support/ui/systemEvents';
import { addSteps } from '../support/userActions';

const STEP_SEEDS = [seedProUser, recordSteps(4000), enableSteps];

const readStepCount = () => readGroup('of 7,000 today')[0];

describe('reading', () => {
  test('happens when a source that cannot earn is shown', async () => {
    const { adapters } = await launchApp(seedFreeUser);
    await pressControl('Earn');
    addSteps(adapters, 4000);
    await pressControl('Steps');
    expect(readStepCount()).toBe('4,000');
  });

  test.each([
    ['the Refresh button', () => pressControl(/^Refresh/)],
    // Home's own control stays mounted under this page.
    ['a pull', () => sendEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh')],
  ])('happens again after %s', async (_, requestRefresh) => {
    const { adapters } = await launchSourceDetail('Steps', ...STEP_SEEDS);
    addSteps(adapters, 1000);
    await requestRefresh();
    expect(readStepCount()).toBe('5,000');
  });

  test('that hangs leaves the stored value on screen', async () => {
    const { adapters } = await launchApp(...STEP_SEEDS);
    adapters.healthSource.readDays = () => createDeferred().promise;
    await openSource('Steps');
    expect(getButton('Refresh. Reading…')).toBeVisible();
    expect(readStepCount()).toBe('4,000');
  });
});

describe('a failed read', () => {
  let state;

  beforeEach(async () => {
    const device = await launchSourceDetail('Steps', ...STEP_SEEDS);
    ({ state } = device);
    state.health.failsReads = true;
    addSteps(device.adapters, 1000);
    await cycleAppState(() => device.adapters.clock.advance(HOUR_MS));
  });

  test('keeps the stored value and names its time', () => {
    expect(screen.getByText('Couldn’t update. Last read at 9:00 AM')).toBeVisible();
    expect(readStepCount()).toBe('4,000');
  });

  test('is replaced by a successful Retry', async () => {
    state.health.failsReads = false;
    await pressControl('Retry');
    expect(readStepCount()).toBe('5,000');
  });

  test('is reported when Retry fails again', async () => {
    await pressControl('Retry');
    expect(screen.getByText(/^Today’s data couldn’t be read/)).toBeOnTheScreen();
  });
});

describe('health access', () => {
  test('that is off links to the system settings', async () => {
    const { adapters } = await launchSourceDetail('Steps', seedProUser, denyHealthAccess);
    const openSettings = jest.spyOn(adapters.healthSource, 'openSettings');
    await pressControl('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('offers Health Connect when that is out of date', async () => {
    const { state } = await launchSourceDetail('Steps', seedProUser);
    await cycleAppState(() => Object.assign(state.health, { status: 'updateRequired' }));
    expect(getButton('Get Health Connect')).toBeVisible();
  });
});

describe('What counted today', () => {
  test('lists each recorder, and each exclusion with its reason', async () => {
    await launchSourceDetail(
      'Steps',
      seedProUser,
      recordSample({ value: 13_840, endMs: new Date(2027, 0, 10, 8, 10).getTime() }),
      recordSample({ value: 9120, recorder: 'phone', exclusion: 'overlap' }),
      recordSample({ value: 2000, isManual: true }),
    );
    expect(['Watch', 'Phone', 'Entered by hand'].map(readGroup)).toEqual([
      ['Watch', 'Recorded until 8:10 AM', '13,840'],
      ['Phone', 'The same walks as your watch', '9,120'],
      ['Entered by hand', 'Never counts', '2,000'],
    ]);
  });

  test.each([
    ['Workouts', 'workout', 'noWatch', ['Not recorded by a watch or tracker', '8 min']],
    ['Sleep', 'sleep', 'inBedOnly', ['Time in bed only, not sleep', '8 h']],
    [
      'Active calories',
      'activeCalories',
      'overlap',
      ['Overlaps time that already counts', '8 kcal'],
    ],
  ])('explains an exclusion of %s', async (sourceName, kind, exclusion, expectedTexts) => {
    const sample = recordSample({ kind, value: 8, recorder: 'phone', exclusion });
    await launchSourceDetail(sourceName, seedProUser, sample);
    expect(readGroup('Phone')).toEqual(['Phone', ...expectedTexts]);
  });

  test('lists the apps of an app-time source', async () => {
    await launchSourceDetail('Reading', seedProUser, enableReading, recordReading(12));
    expect(readGroup('Time on screen')).toEqual(['Books', 'Time on screen', '12 min']);
  });

  test('has one row where the system does not reveal the apps', async () => {
    const hideApps = ({ adapters }) => {
      const { screenTime } = adapters;
      screenTime.capabilities.reportsAppUsage = false;
    };
    await launchSourceDetail('Reading', seedProUser, hideApps, enableReading, recordReading(12));
    expect(readGroup('Your chosen apps')).toContain('12 min');
  });

  test('says when today has no data yet', async () => {
    await launchSourceDetail('Steps', seedProUser, recordSteps(4000, -1), enableSteps);
    expect(screen.getByText(/^No data yet today/)).toBeVisible();
  });
});

describe('background reading', () => {
  async function launchWithBackgroundStatus(backgroundStatus, seeds = STEP_SEEDS) {
    const setStatus = (context, { state }) => Object.assign(state.health, { backgroundStatus });
    return launchSourceDetail('Steps', ...seeds, setStatus);
  }

  test('that works asks for no open before midnight', async () => {
    await launchWithBackgroundStatus('available');
    expect(screen.queryByText(/midnight/)).toBeNull();
  });

  test('is not mentioned for a source that cannot earn', async () => {
    await launchWithBackgroundStatus('permissionOff', [seedProUser, recordSteps(4000)]);
    expect(screen.queryByText(/midnight/)).toBeNull();
  });

  test('without its permission is fixed from the notice', async () => {
    await launchWithBackgroundStatus('permissionOff');
    await pressControl('Allow background access');
    expect(screen.queryByText(/midnight/)).toBeNull();
  });

  test('reports a fix that was refused', async () => {
    const { state } = await launchWithBackgroundStatus('permissionOff');
    state.health.grantsRequests = false;
    await pressControl('Allow background access');
    expect(screen.getByText('Background reading is still off')).toBeOnTheScreen();
  });

  test('that the phone does not support asks for an open before midnight', async () => {
    await launchWithBackgroundStatus('unsupported');
    expect(screen.getByText(/doesn’t share .* Open Fairtime before midnight/)).toBeVisible();
  });

  test('with a stopped service opens the battery settings', async () => {
    const { state } = await launchSourceDetail('Reading', seedProUser, enableReading);
    await cycleAppState(() => (state.screenTime.backgroundStatus = 'serviceStopped'));
    await pressControl('Let Fairtime run');
    expect(state.screenTime.openedSettingsPage).toBe('battery');
  });
});

describe('a source without data in 14 days', () => {
  test('names the likely cause', async () => {
    await launchSourceDetail('Active calories', seedProUser);
    expect(screen.getByText(/Samsung Health and Google Fit/)).toBeVisible();
  });

  test.each([
    ['Leave it off', false],
    ['Turn on anyway', true],
  ])('asks before it is turned on, and "%s" decides', async (buttonLabel, isChecked) => {
    await launchSourceDetail('Steps', seedProUser);
    await pressControl('Turn on');
    await pressControl(buttonLabel);
    expect(getSourceSwitch('Steps').props.accessibilityState.checked).toBe(isChecked);
  });

  test('opens the Paywall before the question for a free user', async () => {
    await launchSourceDetail('Steps', seedFreeUser);
    await pressControl('Turn on');
    await pressSubscribe();
    expect(getHeading('Turn on Steps without data?')).toBeVisible();
  });

  test('is not assumed while health access is off', async () => {
    const { state } = await launchSourceDetail('Steps', seedProUser);
    await cycleAppState(() => (state.health.status = 'denied'));
    await pressControl('Turn on');
    expect(getSourceSwitch('Steps')).toBeChecked();
  });

  test('can be turned off from Home', async () => {
    await launchApp(seedProUser, enableSteps);
    await pressControl('Turn off Steps');
    await openSource('Steps');
    expect(getSourceSwitch('Steps')).not.toBeChecked();
  });

  test('stays dismissed on Home after a restart', async () => {
    const device = await launchApp(seedProUser, enableSteps);
    await pressControl('Dismiss');
    await restartApp(device);
    expect(queryButton('Turn off Steps')).toBeNull();
  });
});

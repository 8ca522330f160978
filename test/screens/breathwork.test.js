import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/dates';
import { setSourceGoal } from '../../src/services/earning/sourceService';
import { failNextCall, injectSqlFault } from '../support/ui/faults';
import { runBreathwork, openBreathwork } from '../support/ui/flows';
import { pressControl } from '../support/ui/gestures';
import { getHeading, readBalance, readGroup, readTimer } from '../support/ui/queries';
import { launchApp } from '../support/ui/renderApp';
import { finishBreathwork, seedFreeUser } from '../support/ui/seeds';
import { disableBreathwork } from '../support/ui/sourceScreens';
import {
  advanceClock,
  cycleAppState,
  pressSystemBack,
  setAppState,
} from '../support/ui/systemEvents';

async function openSetup(...seeds) {
  const device = await launchApp(seedFreeUser, ...seeds);
  await openBreathwork();
  return device;
}

async function startSession(...seeds) {
  const device = await openSetup(...seeds);
  await runBreathwork(device, { lengthMin: 3, elapsedMin: 0 });
  return device;
}

describe('set-up', () => {
  test('shows what each length pays', async () => {
    await openSetup();
    expect(['3 min', '5 min', '10 min'].map((length) => readGroup(length)[1])).toEqual([
      '+28 cr',
      '+60 cr',
      '+90 cr',
    ]);
  });

  test('says when the source is off', async () => {
    await openSetup(disableBreathwork);
    expect(screen.getByText(/^Breathwork is off as a source/)).toBeVisible();
  });

  test('does not promise a reward when no length pays', async () => {
    await openSetup(disableBreathwork);
    expect(screen.queryByText(/Stay until the end to earn|^\+0 cr$/)).toBeNull();
  });

  test('turns a disabled source on', async () => {
    await openSetup(disableBreathwork);
    await pressControl('Turn on');
    expect(readGroup('5 min')).toContain('+60 cr');
  });

  test('says when only several sessions would pay', async () => {
    await openSetup((context) => setSourceGoal(context, 'breathwork', 60));
    expect(screen.getByText(/pays after another 16 min today/)).toBeVisible();
  });
});

describe('at 23:53, after 3 minutes that day', () => {
  let device;

  beforeEach(async () => {
    const waitUntilNight = ({ clock }) => clock.advance(14 * HOUR_MS + 50 * MINUTE_MS);
    device = await openSetup(waitUntilNight, finishBreathwork(3));
  });

  test('the set-up reprices a session once it would end after midnight', async () => {
    expect(readGroup('3 min')).toContain('+48 cr');
    await advanceClock(device, 5 * MINUTE_MS);
    expect(readGroup('3 min')).toContain('+28 cr');
  });

  test('the set-up says that a 10-minute session counts for tomorrow', async () => {
    await pressControl('10 min', 'radio');
    expect(screen.getByText(/ends after midnight, so it counts for tomorrow/)).toBeVisible();
  });

  test('the guide keeps the amount of a session that ends before midnight', async () => {
    await runBreathwork(device, { lengthMin: 5, elapsedMin: 4 });
    expect(screen.getByText('+62 cr when you finish')).toBeVisible();
  });
});

describe('the guide', () => {
  test('marks each phase with one haptic and one announcement', async () => {
    const device = await startSession();
    for (const seconds of [3, 1, 5, 1]) await advanceClock(device, seconds * SECOND_MS);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
      'Breathe in',
      'Breathe out',
      'Breathe in',
    ]);
    expect(impactAsync).toHaveBeenCalledTimes(3);
  });

  test('keeps the screen awake only once it has started', async () => {
    await openSetup();
    expect(useKeepAwake).not.toHaveBeenCalled();
    await pressControl('Start');
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('ignores a wall clock that was set forward', async () => {
    const device = await startSession();
    const { clock } = device.adapters;
    clock.setWallTime(clock.getNowMs() + HOUR_MS);
    await advanceClock(device, SECOND_MS);
    expect(readTimer()).toBe('2:59 left');
  });
});

describe('leaving', () => {
  test.each([
    ['the Close button', () => pressControl('Close')],
    ['the Android back button', pressSystemBack],
  ])('by %s asks first, and the session can continue', async (name, leave) => {
    const device = await startSession();
    await leave();
    expect(getHeading('End this session?')).toBeVisible();

    await pressControl('Keep breathing');
    await advanceClock(device, 3 * MINUTE_MS);
    expect(getHeading('28 Credits earned')).toBeVisible();
  });

  test('the app ends the session without Credits, even after its full length', async () => {
    const { adapters } = await startSession();
    await cycleAppState(() => adapters.clock.advance(3 * MINUTE_MS));
    expect(getHeading('Session ended early')).toBeVisible();

    await pressControl('Done');
    await pressControl('Home');
    expect(readBalance()).toBe('10');
  });

  test('does not include a system overlay such as Control Centre', async () => {
    const device = await startSession();
    await setAppState('inactive');
    await setAppState('active');
    await advanceClock(device, 3 * MINUTE_MS);
    expect(getHeading('28 Credits earned')).toBeVisible();
  });
});

describe('saving', () => {
  async function failToSave() {
    const fault = { pattern: /INTO breathworkSession/ };
    const device = await startSession(injectSqlFault(fault));
    await advanceClock(device, 3 * MINUTE_MS);
    fault.pattern = null;
  }

  test('can be retried after a failure, and then pays in full', async () => {
    await failToSave();
    expect(getHeading('Session not saved yet')).toBeVisible();
    await pressControl('Retry');
    expect(screen.getByText('You breathed for 3 min. Your balance is 38 Credits.')).toBeVisible();
  });

  test('asks before an unsaved session is closed', async () => {
    await failToSave();
    await pressControl('Close');
    expect(getHeading('End this session?')).toBeVisible();
  });

  test('pays even if the mindful session cannot be written', async () => {
    const device = await startSession();
    failNextCall(device.adapters.healthSource, 'writeMindful');
    await advanceClock(device, 3 * MINUTE_MS);
    expect(getHeading('28 Credits earned')).toBeVisible();
  });
});

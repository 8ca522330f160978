import { screen } from '@testing-library/react-native';

import { passTimeUntil } from '../../dev/scenarios/passTime';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/dates';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { saveBlockedPeriod, setDailyLimit } from '../../src/services/unlock/limitService';
import { buyEmergencyUnlock, enableLimits } from '../support/limits';
import { pressControl } from '../support/ui/gestures';
import { getButton, getHeading, queryButton, readGroup, readTimer } from '../support/ui/queries';
import { launchApp, restartApp } from '../support/ui/renderApp';
import { seedFreeUser, startUnlock } from '../support/ui/seeds';
import { advanceClock, advanceTimers, cycleAppState } from '../support/ui/systemEvents';
import { NIGHT } from '../support/unlockPolicy';
import { advanceMinutes, buyUnlock } from '../support/userActions';

const EMERGENCY_BUTTON = 'Unlock 5 min for 5 Credits';

const waitUntil = (hour, minute) => (context) => passTimeUntil(context.clock, hour, minute);
const launchLimitedApp = (...seeds) => launchApp(seedFreeUser, enableLimits, ...seeds);

function completeUnlock(minutes) {
  return async (context) => {
    await buyUnlock(context, minutes);
    advanceMinutes(context, minutes);
  };
}

describe('Home', () => {
  test('shows today’s minutes against the limit, and the next quiet hours', async () => {
    await launchLimitedApp(completeUnlock(35));
    expect(screen.getByText('35 of 60 min unlocked')).toBeVisible();
    expect(screen.getByText('Quiet from 11:00 PM')).toBeVisible();
  });

  test('shows today’s minutes against the target when there is no limit', async () => {
    await launchApp(seedFreeUser, completeUnlock(5));
    expect(screen.getByText('5 of 60 min target')).toBeVisible();
  });

  test('says what is left today instead of what the balance buys', async () => {
    await launchLimitedApp(completeUnlock(35));
    expect(readGroup('25 min left today')).toContain('165');
  });

  test('says how much of the limit a smaller balance buys', async () => {
    await launchApp(seedFreeUser, (context) => setDailyLimit(context, 60));
    expect(screen.getByText('buys 10 min of the 1 h left today')).toBeVisible();
  });

  test('counts only the time that fits before quiet hours', async () => {
    await launchLimitedApp(waitUntil(22, 42));
    expect(screen.getByText('15 min left before quiet hours')).toBeVisible();
  });

  test('follows the start of quiet hours while it is visible', async () => {
    const device = await launchLimitedApp(waitUntil(22, 50));
    await advanceClock(device, 10 * MINUTE_MS);
    expect(getButton('Quiet hours')).toBeVisible();
    expect(screen.getByText('safe until morning')).toBeVisible();
  });

  test('"Lock now" says that the unused minutes return to the limit', async () => {
    await launchLimitedApp(startUnlock(30));
    await pressControl('Lock now');
    expect(screen.getByText(/^You get 30 min back in today’s limit/)).toBeVisible();
  });

  test('"Lock now" does not promise today’s limit the minutes bought yesterday', async () => {
    const setLimit = (context) => setDailyLimit(context, 60);
    await launchApp(seedFreeUser, setLimit, waitUntil(23, 58), startUnlock(10), waitUntil(0, 1));
    await pressControl('Lock now');
    expect(screen.getByText(/^You get 7 min back: it won’t count/)).toBeVisible();
  });
});

describe('the offer of Limits', () => {
  const queryOffer = () => screen.queryByText('Set a limit before next time?');

  test('is not shown before the first unlock', async () => {
    await launchApp(seedFreeUser);
    expect(queryOffer()).toBeNull();
  });

  test('sets the daily limit and Night with one tap each', async () => {
    const { adapters } = await launchApp(seedFreeUser, completeUnlock(5));
    await pressControl('1 h a day');
    await pressControl('Night');
    expect(await loadSnapshot(await openServiceContext({ ...adapters }))).toMatchObject({
      profile: { dailyLimitMin: 60 },
      blockedPeriods: [{ name: 'Night', startMinute: 23 * 60 }],
    });
    expect(queryOffer()).toBeNull();
  });

  test('stops proposing Night once it is saved', async () => {
    await launchApp(seedFreeUser, completeUnlock(5));
    await pressControl('Night');
    expect(screen.getByText('You can also cap the time you buy each day.')).toBeVisible();
  });

  test('does not return after it was dismissed', async () => {
    const device = await launchApp(seedFreeUser, completeUnlock(5));
    await pressControl('Dismiss');
    await restartApp(device);
    expect(queryOffer()).toBeNull();
  });
});

describe('the Unlock sheet', () => {
  async function openSheet(...seeds) {
    const device = await launchLimitedApp(...seeds);
    await pressControl('Unlock');
    return device;
  }

  test('names the unlock of the day and the total that it would reach', async () => {
    await openSheet(completeUnlock(20), completeUnlock(15));
    expect(readGroup('Third unlock today')).toContain('50 of 60 min');
  });

  test('ends the slider and the presets at what is left', async () => {
    await openSheet(completeUnlock(35));
    expect(screen.getByLabelText('Unlock duration').props.maximumValue).toBe(25);
    expect(screen.getAllByRole('radio')).toHaveLength(3);
    expect(screen.getByRole('radio', { name: '25 min' })).toBeVisible();
  });

  test('shortens the chosen duration as quiet hours approach', async () => {
    const device = await openSheet(waitUntil(22, 44));
    await advanceClock(device, 3 * MINUTE_MS);
    await pressControl('Confirm');
    expect(readTimer()).toBe('10:00');
  });

  test('explains a reached daily limit and its reset', async () => {
    await launchLimitedApp(completeUnlock(60));
    await pressControl('Daily limit reached');
    expect(screen.getByText(/60 of 60 min\. Your limit resets at midnight/)).toBeVisible();
    expect(queryButton('Confirm')).toBeNull();
  });

  test.each([
    [22, 57, 'Quiet hours start at 11:00 PM'],
    [23, 30, 'Quiet hours until 7:00 AM tomorrow'],
    [0, 10, 'Quiet hours until 7:00 AM'],
  ])('at %d:%d says "%s"', async (hour, minute, title) => {
    await launchLimitedApp(waitUntil(hour, minute));
    await pressControl('Quiet hours');
    expect(getHeading(title)).toBeVisible();
  });

  test('says so when quiet hours cover the whole week', async () => {
    const dayPeriod = { ...NIGHT, id: 'day', startMinute: 7 * 60, endMinute: 23 * 60 };
    await launchLimitedApp((context) => saveBlockedPeriod(context, dayPeriod));
    await pressControl('Quiet hours');
    expect(getHeading('Quiet hours all week')).toBeVisible();
  });
});

describe('"Something urgent"', () => {
  async function startWait() {
    const device = await launchLimitedApp(waitUntil(0, 10));
    await pressControl('Quiet hours');
    await pressControl('Something urgent');
    return device;
  }

  test('is not offered while time can be bought', async () => {
    await launchLimitedApp();
    await pressControl('Unlock');
    expect(queryButton('Something urgent')).toBeNull();
  });

  test('cannot be confirmed after 29 seconds', async () => {
    await advanceClock(await startWait(), 29 * SECOND_MS);
    expect(getButton(EMERGENCY_BUTTON)).toBeDisabled();
  });

  test('buys 5 min after 30 seconds', async () => {
    await advanceClock(await startWait(), 30 * SECOND_MS);
    await pressControl(EMERGENCY_BUTTON);
    expect(readTimer()).toBe('5:00');
  });

  test('is not hastened by setting the clock forward', async () => {
    const { clock } = (await startWait()).adapters;
    clock.setWallTime(clock.getNowMs() + MINUTE_MS);
    await advanceTimers(SECOND_MS);
    expect(readTimer()).toBe('30');
  });

  test('restarts the wait after a time in the background', async () => {
    const device = await startWait();
    await advanceClock(device, 10 * SECOND_MS);
    await cycleAppState(() => device.adapters.clock.advance(MINUTE_MS));
    expect(readTimer()).toBe('30');
  });

  test('is not offered a second time on a date', async () => {
    await launchLimitedApp(
      waitUntil(0, 10),
      (context) => buyEmergencyUnlock(context),
      waitUntil(1),
    );
    await pressControl('Quiet hours');
    expect(screen.getByText('You’ve used today’s urgent unlock.')).toBeVisible();
    expect(queryButton('Something urgent')).toBeNull();
  });

  test('names the missing Credits before any wait', async () => {
    const addNight = (context) => saveBlockedPeriod(context, NIGHT);
    await launchApp(seedFreeUser, completeUnlock(10), addNight, waitUntil(23, 30));
    await pressControl('Quiet hours');
    expect(screen.getByText(/You need 5 more\.$/)).toBeVisible();
    expect(queryButton('Something urgent')).toBeNull();
  });
});

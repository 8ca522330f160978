import { screen } from '@testing-library/react-native';

import { HOUR_MS, SECOND_MS } from '../../src/domain/dates';
import { setStrictModeOn } from '../../src/services/unlock/strictModeService';
import { hangMethod } from '../support/faultInjection';
import { failNextCall } from '../support/ui/faults';
import { pressControl } from '../support/ui/gestures';
import { getButton, getHeading, queryButton, readBalance } from '../support/ui/queries';
import { launchApp } from '../support/ui/renderApp';
import { seedFreeUser } from '../support/ui/seeds';
import { advanceClock, advanceTimers } from '../support/ui/systemEvents';

async function openDeletionDialog(...seeds) {
  const device = await launchApp(seedFreeUser, ...seeds);
  await pressControl('Settings');
  await pressControl('Delete all data');
  return device;
}

test('a slow deletion shows progress and cannot be cancelled', async () => {
  const { adapters } = await openDeletionDialog();
  hangMethod(adapters.screenTime, 'clearAll');
  await pressControl('Delete everything');
  expect(getButton('Deleting…')).toBeBusy();
  expect(queryButton('Cancel')).toBeNull();
});

describe('when the database file cannot be removed', () => {
  let adapters;

  beforeEach(async () => {
    ({ adapters } = await openDeletionDialog());
    failNextCall(adapters.databaseFile, 'remove');
    await pressControl('Delete everything');
  });

  test('the app says so and continues with the data', () => {
    expect(screen.getByText(/^Your data couldn’t be erased/)).toBeOnTheScreen();
    expect(readBalance()).toBe('10');
  });

  test('the apps are locked again', () => {
    expect(adapters.screenTime.isShielded('Clips')).toBe(true);
  });
});

describe('under strict mode', () => {
  let device;

  beforeEach(async () => {
    device = await openDeletionDialog(async (context) => {
      await setStrictModeOn(context, true);
      context.clock.advance(HOUR_MS);
    });
  });

  test('deletion is disabled after 59 seconds', async () => {
    await advanceClock(device, 59 * SECOND_MS);
    expect(getButton('Available in 1 s')).toBeDisabled();
  });

  test('deletion works after 60 seconds', async () => {
    await advanceClock(device, 60 * SECOND_MS);
    await pressControl('Delete everything');
    expect(getHeading('Lock the apps that take your time')).toBeVisible();
  });

  test('a clock change does not shorten the wait', async () => {
    const { clock } = device.adapters;
    clock.setWallTime(clock.getNowMs() + HOUR_MS);
    await advanceTimers(SECOND_MS);
    expect(getButton('Available in 60 s')).toBeDisabled();
  });

  test('reopening the dialog restarts the wait', async () => {
    await advanceClock(device, 50 * SECOND_MS);
    await pressControl('Cancel');
    await pressControl('Delete all data');
    expect(getButton('Available in 60 s')).toBeDisabled();
  });
});

import { screen } from '@testing-library/react-native';

import { APP_LIST_VIEWS } from '../../src/components/picker/appListViews';
import { queryBalance } from '../support/storedData';
import { failNextCall, injectSqlFault } from '../support/ui/faults';
import { pressControl } from '../support/ui/gestures';
import { getHeading, readBalance } from '../support/ui/queries';
import { launchApp } from '../support/ui/renderApp';
import { seedFreeUser } from '../support/ui/seeds';
import { cycleAppState } from '../support/ui/systemEvents';
import { advanceDays } from '../support/userActions';

const ERROR_TITLE = 'Fairtime couldn’t open';

/** Runs `action`, and returns the errors that React reported because a boundary caught them. */
async function captureBoundaryErrors(action) {
  const errors = [];
  await console.error.withImplementation((format, error) => errors.push(error), action);
  console.error.mockClear();
  return errors;
}

test('a database that fails to open shows the error page, and Retry finds the data', async () => {
  await launchApp(seedFreeUser, ({ databaseFile }) => failNextCall(databaseFile, 'open'));
  expect(getHeading(ERROR_TITLE)).toBeVisible();
  await pressControl('Retry');
  expect(readBalance()).toBe('10');
});

describe('with a damaged database', () => {
  let device;

  /** Makes opening fail until the file is removed. */
  function damageDatabase({ adapters: { databaseFile } }) {
    const { open, remove } = databaseFile;
    databaseFile.open = () => Promise.reject(new Error('file is not a database'));
    databaseFile.remove = () => remove().then(() => void (databaseFile.open = open));
  }

  const isLocked = () => device.adapters.screenTime.isShielded('Clips');

  beforeEach(async () => {
    device = await launchApp(seedFreeUser, damageDatabase);
  });

  test('a Retry that fails again says so', async () => {
    await pressControl('Retry');
    expect(getHeading('Fairtime still couldn’t open')).toBeVisible();
  });

  test('the apps can be unlocked', async () => {
    await pressControl('Unlock my apps');
    expect(isLocked()).toBe(false);
    expect(screen.getByText(/^Your apps are unlocked/)).toBeVisible();
  });

  test('unlocking the apps keeps the data', async () => {
    await pressControl('Unlock my apps');
    expect(queryBalance(device.adapters)).toBe(10);
  });

  test('a failure to unlock is not reported as a success', async () => {
    failNextCall(device.adapters.screenTime, 'clearAll');
    await pressControl('Unlock my apps');
    expect(screen.getByText(/^Your phone didn’t update the lock/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Your apps are unlocked/)).toBeNull();
  });

  test('starting again erases nothing before it is confirmed', async () => {
    await pressControl('Start again');
    await pressControl('Cancel');
    expect(queryBalance(device.adapters)).toBe(10);
  });

  test('starting again leads to onboarding with the apps unlocked', async () => {
    await pressControl('Start again');
    await pressControl('Delete everything');
    expect(getHeading('Lock the apps that take your time')).toBeVisible();
    expect(isLocked()).toBe(false);
  });
});

test('apps that were unlocked from the error page lock again after a Retry', async () => {
  const { adapters } = await launchApp(seedFreeUser, ({ databaseFile }) =>
    failNextCall(databaseFile, 'open'),
  );
  await pressControl('Unlock my apps');
  await pressControl('Retry');
  expect(adapters.screenTime.isShielded('Clips')).toBe(true);
});

test('a read that fails while the app runs shows the error page until Retry', async () => {
  const fault = { pattern: null };
  const device = await launchApp(seedFreeUser, injectSqlFault(fault));
  fault.pattern = /ORDER BY sequence DESC/;
  const errors = await captureBoundaryErrors(() =>
    cycleAppState(() => advanceDays(device.adapters, 1)),
  );
  expect(errors).toMatchObject([{ code: 'READ_FAILED' }]);
  expect(getHeading(ERROR_TITLE)).toBeVisible();

  fault.pattern = null;
  await pressControl('Retry');
  expect(readBalance()).toBe('20');
});

test('a screen that throws shows the error page, and Retry returns to Home', async () => {
  const renderError = new Error('Injected failure for SelectionIcons');
  jest.spyOn(APP_LIST_VIEWS, 'SelectionIcons').mockImplementation(() => {
    throw renderError;
  });
  await launchApp(seedFreeUser);
  expect(await captureBoundaryErrors(() => pressControl('Unlock'))).toEqual([renderError]);
  expect(getHeading(ERROR_TITLE)).toBeVisible();

  await pressControl('Retry');
  expect(readBalance()).toBe('10');
});

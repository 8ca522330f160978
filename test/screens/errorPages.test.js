import { APP_LIST_VIEWS } from '../../src/components/picker/appListViews';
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

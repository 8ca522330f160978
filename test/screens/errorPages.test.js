import { failNextCall, injectSqlFault } from '../support/ui/faults';
import { tap } from '../support/ui/gestures';
import { getHeading, readBalance } from '../support/ui/queries';
import { launchApp } from '../support/ui/renderApp';
import { seedFreeUser } from '../support/ui/seeds';
import { leaveAndReturn } from '../support/ui/systemEvents';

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
  await tap('Retry');
  expect(readBalance()).toBe('10');
});

test('a read that fails while the app runs shows the error page until Retry', async () => {
  const fault = { pattern: null };
  await launchApp(seedFreeUser, injectSqlFault(fault));
  fault.pattern = /ORDER BY sequence DESC/;
  const errors = await captureBoundaryErrors(() => leaveAndReturn());
  expect(errors).toMatchObject([{ code: 'READ_FAILED' }]);
  expect(getHeading(ERROR_TITLE)).toBeVisible();

  fault.pattern = null;
  await tap('Retry');
  expect(readBalance()).toBe('10');
});

test('a screen that throws shows the error page, and Retry returns to Home', async () => {
  const renderError = new Error('Injected failure for SelectionIcons');
  await launchApp(seedFreeUser, ({ screenTime }) => {
    screenTime.SelectionIcons = function FailingSelectionIcons() {
      throw renderError;
    };
  });
  expect(await captureBoundaryErrors(() => tap('Unlock'))).toEqual([renderError]);
  expect(getHeading(ERROR_TITLE)).toBeVisible();

  await tap('Retry');
  expect(readBalance()).toBe('10');
});

import { registerApp } from '../../registerApp';
import { defineBackgroundTask } from '../../src/adapters/backgroundTask';
import { queryAmounts } from '../support/storedData';
import { addSteps } from '../support/userActions';
import { createProUser } from '../support/users';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('../../App', () => ({ App: () => null }));
jest.mock('../../src/adapters/backgroundTask', () => ({ defineBackgroundTask: jest.fn() }));
jest.mock('../../src/locales/applyDeviceFormats', () => ({ applyDeviceFormats: jest.fn() }));
jest.mock('../../src/platformPickerViews', () => ({ PICKER_VIEWS: {} }));

test.each([
  ['the scheduled task', () => defineBackgroundTask],
  [
    "Android's headless task",
    ({ screenTime }) => jest.spyOn(screenTime, 'subscribeBackgroundRefresh'),
  ],
  [
    'HealthKit delivery',
    ({ healthSource }) => jest.spyOn(healthSource, 'subscribeBackgroundDelivery'),
  ],
])('%s pays without a mounted component', async (_, spyOnSubscription) => {
  const { context } = await createProUser(['steps']);
  const subscribe = spyOnSubscription(context.adapters);
  registerApp(context.adapters);
  addSteps(context, 7000);
  const [runTask] = subscribe.mock.lastCall;
  await runTask();
  expect(queryAmounts(context, "sourceId = 'steps'")).toEqual([60]);
});

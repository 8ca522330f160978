import { createSimulatedIphone } from './support/simulatedIphone';
import { AUTHORIZATION_STATUS } from './support/simulatedScreenTimeSystem';

let screenTime;
let system;

beforeEach(() => {
  jest.useFakeTimers();
  ({ screenTime, system } = createSimulatedIphone(Date.now()));
  system.authorizationStatus = AUTHORIZATION_STATUS.notDetermined;
});

afterEach(() => jest.useRealTimers());

async function readStatusAfterPolling() {
  const status = screenTime.getAccessStatus();
  await jest.runAllTimersAsync();
  return status;
}

test('waits for a status that loads after launch', async () => {
  setTimeout(() => (system.authorizationStatus = AUTHORIZATION_STATUS.approved), 1000);
  expect(await readStatusAfterPolling()).toEqual({
    isGranted: true,
    steps: [{ id: 'screenTime', isGranted: true }],
  });
});

test('reports no access when it was never requested', async () => {
  expect(await readStatusAfterPolling()).toMatchObject({ isGranted: false });
});

test('polls only once while access stays unrequested', async () => {
  await readStatusAfterPolling();
  const startMs = Date.now();
  await readStatusAfterPolling();
  expect(Date.now()).toBe(startMs);
});

test('sees access that arrives after the poll', async () => {
  await readStatusAfterPolling();
  system.authorizationStatus = AUTHORIZATION_STATUS.approved;
  expect(await screenTime.getAccessStatus()).toMatchObject({ isGranted: true });
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('requestAccess with grantsRequests %s resolves to %s', async (grantsRequests, expected) => {
  system.grantsRequests = grantsRequests;
  expect(await screenTime.requestAccess()).toBe(expected);
});

test.each(['scheduleEnd', 'unshield'])('%s rejects without access', async (methodName) => {
  system.revokeAccess();
  await expect(screenTime[methodName]()).rejects.toMatchObject({ code: 'SCREEN_TIME_DENIED' });
});

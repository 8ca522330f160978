import { MINUTE_MS } from '../../src/domain/dates';
import { createSimulatedIphone } from './support/simulatedIphone';
import { AUTHORIZATION_STATUS } from './support/simulatedScreenTimeSystem';
import { createToken } from './support/simulatedSelections';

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

describe('a status that is still notDetermined after the poll', () => {
  const token = createToken('Clips');

  beforeEach(async () => {
    system.authorizationStatus = AUTHORIZATION_STATUS.approved;
    await screenTime.shield(token);
  });

  function readUndeterminedStatus() {
    system.authorizationStatus = AUTHORIZATION_STATUS.notDetermined;
    return readStatusAfterPolling();
  }

  test('counts as access while the shield is up', async () => {
    expect(await readUndeterminedStatus()).toMatchObject({ isGranted: true });
  });

  test('counts as access during an unlock', async () => {
    await screenTime.scheduleEnd(Date.now() + 30 * MINUTE_MS, token);
    await screenTime.unshield();
    expect(await readUndeterminedStatus()).toMatchObject({ isGranted: true });
  });

  test('counts as revoked once iOS has removed the shield', async () => {
    system.revokeAccess();
    expect(await readUndeterminedStatus()).toMatchObject({ isGranted: false });
  });
});

test.each([
  ['success', 'granted'],
  ['authorizationCanceled', 'denied'],
])('requestAccess resolves %s to %s', async (authorizationResult, expected) => {
  system.authorizationResult = authorizationResult;
  expect(await screenTime.requestAccess()).toBe(expected);
});

test.each([
  ['authenticationMethodUnavailable', 'PASSCODE_REQUIRED'],
  ['networkError', 'NETWORK_REQUIRED'],
  ['invalidAccountType', 'ICLOUD_REQUIRED'],
  ['restricted', 'SCREEN_TIME_RESTRICTED'],
  ['authorizationConflict', 'SCREEN_TIME_RESTRICTED'],
  ['unavailable', 'SCREEN_TIME_UNAVAILABLE'],
])('requestAccess rejects %s as %s', async (authorizationResult, code) => {
  system.authorizationResult = authorizationResult;
  await expect(screenTime.requestAccess()).rejects.toMatchObject({ code });
});

test.each(['scheduleEnd', 'unshield'])('%s rejects without access', async (methodName) => {
  system.revokeAccess();
  await expect(screenTime[methodName]()).rejects.toMatchObject({ code: 'SCREEN_TIME_DENIED' });
});

import { REGISTRATION_TIMEOUT_MS } from '../../src/adapters/ios/monitors';
import { MINUTE_MS } from '../../src/domain/dates';
import { createSimulatedIphone } from './support/simulatedIphone';
import { createToken } from './support/simulatedSelections';
import { startUnlock } from './support/startUnlock';

const START_MS = Date.parse('2027-01-10T12:00:00-05:00');
const token = createToken('Clips');
const selections = [{ sourceId: 'reading', token: createToken('Books') }];
let iphone;

beforeEach(() => {
  jest.useFakeTimers();
  iphone = createSimulatedIphone(START_MS);
});

afterEach(() => jest.useRealTimers());

/** Blocks the native queue until the returned function is called. */
function blockRegistrations() {
  let releaseQueue;
  const release = new Promise((resolve) => (releaseQueue = resolve));
  iphone.system.waitBeforeRegistration = () => release;
  return async () => {
    releaseQueue();
    await jest.advanceTimersByTimeAsync(0);
  };
}

async function waitForTimeout(operation) {
  const settlement = operation.catch((error) => error);
  await jest.advanceTimersByTimeAsync(REGISTRATION_TIMEOUT_MS);
  return settlement;
}

const scheduleEnd = (minutes) =>
  iphone.screenTime.scheduleEnd(START_MS + minutes * MINUTE_MS, token);

test('scheduleEnd rejects at the timeout', async () => {
  blockRegistrations();
  expect((await waitForTimeout(scheduleEnd(30))).message).toContain('timed out after 5000 ms');
});

test('a slow registration succeeds', async () => {
  const releaseQueue = blockRegistrations();
  const operation = scheduleEnd(30);
  await jest.advanceTimersByTimeAsync(REGISTRATION_TIMEOUT_MS - 1);
  await releaseQueue();
  await operation;
  expect(iphone.measureSecondsUntilShielded('Clips')).toBe(30 * 60);
});

test('a shield that waits behind a hung trackUsage is applied', async () => {
  blockRegistrations();
  await waitForTimeout(
    Promise.allSettled([iphone.screenTime.trackUsage(selections), iphone.screenTime.shield(token)]),
  );
  expect(iphone.isShielded('Clips')).toBe(true);
});

test('a hung extension keeps the earlier end', async () => {
  await startUnlock(iphone, 15);
  blockRegistrations();
  await waitForTimeout(scheduleEnd(30));
  expect(iphone.measureSecondsUntilShielded('Clips')).toBe(15 * 60);
});

test('a registration that completes after clearAll is stopped', async () => {
  const releaseQueue = blockRegistrations();
  await waitForTimeout(iphone.screenTime.trackUsage(selections));
  await iphone.screenTime.clearAll();
  await releaseQueue();
  expect(iphone.system.center.listNames()).toEqual([]);
});

test('a late registration does not stop the retry that follows it', async () => {
  const releaseQueue = blockRegistrations();
  await waitForTimeout(scheduleEnd(30));
  const retry = scheduleEnd(45);
  await jest.advanceTimersByTimeAsync(0);
  await releaseQueue();
  await retry;
  expect(iphone.measureSecondsUntilShielded('Clips')).toBe(45 * 60);
});

test('a registration that completes late voids no selection', async () => {
  const releaseQueue = blockRegistrations();
  await waitForTimeout(scheduleEnd(30));
  await releaseQueue();
  expect(await iphone.screenTime.isSelectionValid(token)).toBe(true);
});

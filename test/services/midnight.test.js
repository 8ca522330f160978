import { getTimestampMs, MINUTE_MS } from '../../src/domain/dates';
import { refreshEarnings } from '../../src/services/earning/refreshService';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { createDeferred } from '../support/faultInjection';
import { queryAmounts } from '../support/storedData';
import { addAppTime, addSteps, openAfterDays, saveTestRule } from '../support/userActions';
import { createProUser } from '../support/users';

// Steps and Reading share the target, so each pays 30 Credits at its goal.

const DATE = '2027-01-10';

let context;

beforeEach(async () => {
  ({ context } = await createProUser(['steps', 'reading'], {
    nowMs: getTimestampMs(DATE, 23 * 60 + 59),
  }));
});

const queryEarnings = () => queryAmounts(context, `sourceId IS NOT NULL AND date = '${DATE}'`);
const passMidnight = () => context.clock.advance(2 * MINUTE_MS);

test('activity that was not read by midnight earns nothing', async () => {
  await saveTestRule(context);
  addSteps(context, 7000);
  addAppTime(context, 'Books', 20);
  await openAfterDays(context, 1);
  expect(queryAmounts(context, 'sourceId IS NOT NULL')).toEqual([]);
});

test('a read that starts after a slow permission check has passed midnight earns nothing', async () => {
  const { getAccessStatus } = context.healthSource;
  jest.spyOn(context.healthSource, 'getAccessStatus').mockImplementationOnce(() => {
    passMidnight();
    return getAccessStatus();
  });
  addSteps(context, 7000);
  await refreshEarnings(context);
  expect(queryEarnings()).toEqual([]);
});

describe('a read that starts before midnight and ends after it', () => {
  /** Starts a refresh whose health read stays pending. Resolves to the function that ends it. */
  async function startSlowRefresh() {
    const { readDays } = context.healthSource;
    const [readStart, readEnd] = [createDeferred(), createDeferred()];
    jest.spyOn(context.healthSource, 'readDays').mockImplementationOnce(async (...parameters) => {
      const days = await readDays(...parameters);
      readStart.resolve();
      await readEnd.promise;
      return days;
    });
    const refreshPromise = refreshEarnings(context);
    await readStart.promise;
    passMidnight();
    return function finishRefresh() {
      readEnd.resolve();
      return refreshPromise;
    };
  }

  beforeEach(() => addSteps(context, 7000));

  test('pays its source and its rule on that date', async () => {
    await saveTestRule(context, { threshold: 8000 });
    addSteps(context, 1000);
    const finishRefresh = await startSlowRefresh();
    await finishRefresh();
    expect(queryEarnings().reduce((total, amount) => total + amount)).toBe(36 + 15);
  });

  test('pays although an open has closed the date meanwhile', async () => {
    const finishRefresh = await startSlowRefresh();
    await handleAppOpen(context);
    expect(await finishRefresh()).toBe(30);
  });

  test('pays nothing for a date that was closed before it started', async () => {
    passMidnight();
    await handleAppOpen(context);
    context.clock.setWallTime(getTimestampMs(DATE, 23 * 60 + 59));
    const finishRefresh = await startSlowRefresh();
    await finishRefresh();
    expect(queryEarnings()).toEqual([]);
  });

  test('does not pay what another read stored after midnight', async () => {
    const finishRefresh = await startSlowRefresh();
    addSteps(context, 5000, -1);
    addAppTime(context, 'Books', 20, -1);
    await handleAppOpen(context);
    await finishRefresh();
    expect(queryEarnings()).toEqual([30]);
  });
});

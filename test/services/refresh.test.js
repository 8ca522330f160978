import { READ_TIMEOUT_MS } from '../../src/services/system/accessService';
import { handleAppOpen, runBackgroundRefresh } from '../../src/services/system/lifecycleService';
import { refreshEarnings } from '../../src/services/earning/refreshService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { createDeferred } from '../support/faultInjection';
import { loadSourceState, queryAmounts, queryBalance, queryEntries } from '../support/storedData';
import {
  addAppTime,
  addCredits,
  addSteps,
  advanceDays,
  advanceMinutes,
  saveTestRule,
} from '../support/userActions';
import { createNewUser, createProUser } from '../support/users';

// Steps and Reading share the target, so each pays 30 Credits at its goal.

let context;
let state;

beforeEach(async () => {
  ({ context, state } = await createProUser(['steps', 'reading']));
});

function addGoalActivity() {
  addSteps(context, 7000);
  addAppTime(context, 'Books', 20);
}

describe('a failed health read', () => {
  let lastReadAt;

  beforeEach(async () => {
    addSteps(context, 3500);
    await refreshEarnings(context);
    lastReadAt = context.clock.getNowMs();
    advanceMinutes(context, 30);
    addGoalActivity();
    state.health.failsReads = true;
  });

  test('keeps the stored metric and the time of its read', async () => {
    await refreshEarnings(context);
    expect(await loadSourceState(context, 'steps')).toMatchObject({
      value: 3500,
      fetchedAt: lastReadAt,
      isStale: true,
    });
  });

  test('does not stop app time from earning', async () => {
    expect(await refreshEarnings(context)).toBe(30);
  });

  test('is made up for by the next successful read', async () => {
    await refreshEarnings(context);
    state.health.failsReads = false;
    await refreshEarnings(context);
    expect(await loadSourceState(context, 'steps')).toMatchObject({
      paidCredits: 45,
      isStale: false,
    });
  });
});

test('a failure to start tracking marks the app-time sources as stale', async () => {
  jest.spyOn(context.screenTime, 'trackUsage').mockRejectedValue(new Error('trackUsage failed'));
  await refreshEarnings(context);
  expect((await loadSnapshot(context)).deviceStatus.failedSourceIds).toEqual(['reading']);
});

describe('a health read that never resolves', () => {
  let openPromise;

  beforeEach(async () => {
    jest.useFakeTimers();
    advanceDays(context, 1);
    addGoalActivity();
    jest.spyOn(context.healthSource, 'readDays').mockReturnValue(createDeferred().promise);
    openPromise = handleAppOpen(context);
    await jest.advanceTimersByTimeAsync(1);
  });

  afterEach(() => jest.useRealTimers());

  test('delays neither the daily credits, another source nor the snapshot', async () => {
    expect((await loadSnapshot(context)).todayTotals.earned).toBe(10 + 30);
  });

  test('times out and marks its source as stale', async () => {
    await jest.advanceTimersByTimeAsync(2 * READ_TIMEOUT_MS);
    expect(await openPromise).toBe(30);
    expect((await loadSourceState(context, 'steps')).isStale).toBe(true);
  });
});

describe('missing access', () => {
  test.each([
    ['healthOff', { status: 'denied' }],
    ['healthOff', { deniedKinds: ['steps'] }],
    ['healthUpdateRequired', { status: 'updateRequired' }],
    ['healthUnavailable', { status: 'unavailable' }],
  ])('is reported as %s for %j', async (accessError, healthState) => {
    Object.assign(state.health, healthState);
    addGoalActivity();
    await refreshEarnings(context);
    expect(await loadSourceState(context, 'steps')).toMatchObject({
      accessError,
      isStale: false,
      paidCredits: 0,
    });
  });

  test('to one health kind leaves the others earning', async () => {
    state.health.deniedKinds = ['sleep'];
    addSteps(context, 7000);
    expect(await refreshEarnings(context)).toBe(30);
  });

  test('to screen time is reported on app-time sources', async () => {
    context.screenTime.setAccess(false);
    await refreshEarnings(context);
    expect((await loadSourceState(context, 'reading')).accessError).toBe('screenTimeOff');
  });
});

describe('the background refresh', () => {
  const runInNewProcess = () => runBackgroundRefresh({ ...context.adapters });

  test('pays sources and rules, but no daily credits and no preload', async () => {
    await saveTestRule(context);
    await addCredits(context, 600);
    advanceDays(context, 1);
    addGoalActivity();
    await runInNewProcess();
    expect(queryAmounts(context, "date = '2027-01-11'").sort()).toEqual([15, 30, 30]);
  });

  test('leaves the daily credits for the first open', async () => {
    advanceDays(context, 1);
    await runInNewProcess();
    await handleAppOpen(context);
    expect(queryBalance(context)).toBe(20);
  });

  test("sets a new date's baseline before it books", async () => {
    advanceDays(context, 1);
    for (const dayOffset of [-1, -2, -3]) addSteps(context, 6000, dayOffset);
    addSteps(context, 6500);
    await runInNewProcess();
    expect(queryAmounts(context, "sourceId = 'steps'")).toEqual([26]);
  });

  test('beside a foreground refresh pays everything once', async () => {
    await saveTestRule(context);
    advanceDays(context, 1);
    addGoalActivity();
    await Promise.all([
      runBackgroundRefresh(context.adapters),
      handleAppOpen(context),
      runBackgroundRefresh(context.adapters),
    ]);
    expect(queryAmounts(context, "date = '2027-01-11'").sort()).toEqual([10, 15, 30, 30]);
  });

  test('updates the balance on the shield', async () => {
    addGoalActivity();
    await runInNewProcess();
    expect(state.screenTime.shieldMessage).toContain('70 Credits');
  });

  test('does nothing before onboarding ends', async () => {
    const newUser = await createNewUser();
    const readAccess = jest.spyOn(newUser.context.healthSource, 'getAccessStatus');
    await runBackgroundRefresh(newUser.context.adapters);
    expect(readAccess).not.toHaveBeenCalled();
    expect(queryEntries(newUser.context)).toEqual([]);
  });
});

import { DEFAULT_TIMEOUT_MS } from '../../src/services/system/adapterTimeouts';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { refreshEarnings } from '../../src/services/earning/refreshService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { createDeferred } from '../support/faultInjection';
import { loadSourceState } from '../support/storedData';
import {
  addAppTime,
  addSteps,
  advanceDays,
  advanceMinutes,
  buyUnlock,
} from '../support/userActions';
import { createProUser } from '../support/users';

// Steps and Reading share the target, so each pays 30 Credits at its goal.

let context;
let state;

beforeEach(async () => {
  ({ context, state } = await createProUser(['steps', 'reading']));
});

afterEach(() => jest.useRealTimers());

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

  test('is paid by the next successful read', async () => {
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

test('a hung start of tracking does not delay a purchase', async () => {
  jest.useFakeTimers();
  jest.spyOn(context.screenTime, 'trackUsage').mockReturnValue(createDeferred().promise);
  refreshEarnings(context);
  await jest.advanceTimersByTimeAsync(1);
  buyUnlock(context, 5);
  await jest.advanceTimersByTimeAsync(1);
  expect(context.screenTime.isShielded('Clips')).toBe(false);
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

  test('delays neither the daily credits, another source nor the snapshot', async () => {
    expect((await loadSnapshot(context)).todayTotals.earned).toBe(10 + 30);
  });

  test('times out and marks its source as stale', async () => {
    await jest.advanceTimersByTimeAsync(2 * DEFAULT_TIMEOUT_MS);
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

import {
  acknowledgeAwayEarnings,
  fixBackgroundReading,
} from '../../src/services/earning/backgroundService';
import { refreshEarnings } from '../../src/services/earning/refreshService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import {
  handleAppOpen,
  runBackgroundRefresh,
  STORE_WAIT_MS,
} from '../../src/services/system/lifecycleService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { syncSystemState } from '../../src/services/system/systemSyncService';
import { createDeferred } from '../support/faultInjection';
import { dumpTables, queryAmounts, queryBalance } from '../support/storedData';
import {
  addAppTime,
  addCredits,
  addSteps,
  advanceDays,
  advanceMinutes,
  buyUnlock,
  saveTestRule,
} from '../support/userActions';
import { createFreeUser, createNewUser, createProUser } from '../support/users';

// Steps and Reading share the target, so each pays 30 Credits at its goal.

let context;
let state;

beforeEach(async () => {
  ({ context, state } = await createProUser(['steps', 'reading']));
});

afterEach(() => jest.useRealTimers());

const runInNewProcess = () => runBackgroundRefresh({ ...context.adapters });
const loadAwayEarnings = async () => (await loadSnapshot(context)).awayEarnings;

function addGoalActivity() {
  addSteps(context, 7000);
  addAppTime(context, 'Books', 20);
}

describe('a background run', () => {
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

  test("sets a new date's baseline before it pays", async () => {
    advanceDays(context, 1);
    for (const dayOffset of [-1, -2, -3]) addSteps(context, 6000, dayOffset);
    addSteps(context, 6500);
    await runInNewProcess();
    expect(queryAmounts(context, "sourceId = 'steps'")).toEqual([26]);
  });

  test('concurrent with an open pays everything once', async () => {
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

  test('is shared by triggers that arrive together', async () => {
    const readDays = jest.spyOn(context.adapters.healthSource, 'readDays');
    await Promise.all([1, 2, 3, 4, 5].map(() => runBackgroundRefresh(context.adapters)));
    expect(readDays).toHaveBeenCalledTimes(1);
  });

  test('updates the balance on the shield', async () => {
    addGoalActivity();
    await runInNewProcess();
    expect(state.screenTime.shieldMessage).toContain('70 Credits');
  });

  test('restores a shield that the system failed to restore', async () => {
    await buyUnlock(context, 5);
    state.screenTime.schedule = null;
    advanceMinutes(context, 6);
    await runInNewProcess();
    expect(context.screenTime.isShielded('Clips')).toBe(true);
  });

  test('records its time', async () => {
    await runInNewProcess();
    expect((await loadSnapshot(context)).lastBackgroundRunAt).toBe(context.clock.getNowMs());
  });

  test('reads nothing before onboarding ends', async () => {
    const { adapters } = (await createNewUser()).context;
    const getAccessStatus = jest.spyOn(adapters.healthSource, 'getAccessStatus');
    await runBackgroundRefresh(adapters);
    expect(getAccessStatus).not.toHaveBeenCalled();
  });

  test('stores nothing from a read that is empty', async () => {
    addSteps(context, 3500);
    await refreshEarnings(context);
    const { dailyMetric } = dumpTables(context);
    state.health.samples = [];
    advanceMinutes(context, 30);
    await runInNewProcess();
    const isSteps = ({ sourceId }) => sourceId === 'steps';
    expect(dumpTables(context).dailyMetric.filter(isSteps)).toEqual(dailyMetric.filter(isSteps));
  });

  test('logs its failure', async () => {
    jest.spyOn(context.database, 'write').mockRejectedValue(new Error('Write failed'));
    await expect(runBackgroundRefresh(context.adapters)).rejects.toThrow('Write failed');
    const scopes = (await context.logger.listEntries()).map((entry) => entry.scope);
    expect(scopes).toContain('backgroundRefresh');
  });
});

describe('a background run with a hung store', () => {
  let runPromise;

  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(context.billing, 'getEntitlement').mockReturnValue(createDeferred().promise);
    addGoalActivity();
    runPromise = runBackgroundRefresh(context.adapters);
  });

  test('pays at once', async () => {
    await jest.advanceTimersByTimeAsync(10);
    expect(queryBalance(context)).toBe(70);
  });

  test('ends without the response', async () => {
    await jest.advanceTimersByTimeAsync(STORE_WAIT_MS + 100);
    await expect(runPromise).resolves.toBeUndefined();
  });
});

describe('the earnings while away', () => {
  test('add up by origin over several runs', async () => {
    await saveTestRule(context);
    addAppTime(context, 'Books', 10);
    await runInNewProcess();
    addGoalActivity();
    await runInNewProcess();
    expect(await loadAwayEarnings()).toEqual([
      { origin: 'reading', amount: 45 },
      { origin: 'steps', amount: 30 },
      { origin: 'rules', amount: 15 },
    ]);
  });

  test('exclude what an open earns', async () => {
    addGoalActivity();
    await handleAppOpen(context);
    expect(await loadAwayEarnings()).toEqual([]);
  });

  test('exclude a run while Fairtime is on screen', async () => {
    addGoalActivity();
    await runBackgroundRefresh(context.adapters, () => true);
    expect(await loadAwayEarnings()).toEqual([]);
  });

  test('are empty once acknowledged', async () => {
    addGoalActivity();
    await runInNewProcess();
    await acknowledgeAwayEarnings(context);
    expect(await loadAwayEarnings()).toEqual([]);
  });
});

describe('the triggers', () => {
  async function syncTriggers() {
    await syncSystemState(context);
    return {
      isTaskRegistered: state.isBackgroundTaskRegistered,
      isRefreshEnabled: state.screenTime.isBackgroundRefreshEnabled,
      healthKinds: state.health.backgroundKinds,
    };
  }

  const NO_TRIGGERS = { isTaskRegistered: false, isRefreshEnabled: false, healthKinds: [] };

  test('are on for the sources that can earn', async () => {
    expect(await syncTriggers()).toEqual({
      isTaskRegistered: true,
      isRefreshEnabled: true,
      healthKinds: ['steps'],
    });
  });

  test('cover a disabled source that has a rule', async () => {
    await saveTestRule(context);
    await setSourceEnabled(context, 'steps', false);
    expect((await syncTriggers()).healthKinds).toEqual(['steps']);
  });

  test('are off for a free user', async () => {
    ({ context, state } = await createFreeUser());
    expect(await syncTriggers()).toEqual(NO_TRIGGERS);
  });

  test("include the scheduled task during a free user's unlock", async () => {
    ({ context, state } = await createFreeUser());
    await buyUnlock(context, 5);
    expect((await syncTriggers()).isTaskRegistered).toBe(true);
  });

  test('are off after a lapse', async () => {
    await syncTriggers();
    advanceDays(context, 400);
    await handleAppOpen(context);
    expect(await syncTriggers()).toEqual(NO_TRIGGERS);
  });
});

describe('backgroundError', () => {
  async function loadErrors() {
    const { steps, reading } = (await loadSnapshot(context)).readingBySourceId;
    return [steps.backgroundError, reading.backgroundError];
  }

  test('names a missing health permission for health sources only', async () => {
    state.health.backgroundStatus = 'permissionOff';
    await refreshEarnings(context);
    expect(await loadErrors()).toEqual(['permissionOff', null]);
  });

  test('names a stopped service for both', async () => {
    state.screenTime.backgroundStatus = 'serviceStopped';
    await refreshEarnings(context);
    expect(await loadErrors()).toEqual(['serviceStopped', 'serviceStopped']);
  });

  test('is cleared by granting the permission', async () => {
    state.health.backgroundStatus = 'permissionOff';
    await refreshEarnings(context);
    await fixBackgroundReading(context, 'steps');
    expect(await loadErrors()).toEqual([null, null]);
  });

  test('leads to the battery settings when the service stays stopped', async () => {
    const openSettings = jest.spyOn(context.screenTime, 'openSettings');
    state.screenTime.backgroundStatus = 'serviceStopped';
    await refreshEarnings(context);
    await fixBackgroundReading(context, 'reading');
    expect(openSettings).toHaveBeenCalledWith('battery');
  });

  test('does not stop the read when its check fails', async () => {
    jest.spyOn(context.healthSource, 'getBackgroundStatus').mockRejectedValue(new Error('Failed'));
    addSteps(context, 7000);
    expect(await refreshEarnings(context)).toBe(30);
  });
});

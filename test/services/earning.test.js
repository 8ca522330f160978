import { saveConversionRate, saveGoals } from '../../src/services/earning/targetService';
import { refreshEarnings } from '../../src/services/earning/refreshService';
import { isSnapshotOutdated, loadSnapshot } from '../../src/services/system/snapshotService';
import { setSourceEnabled, setSourceGoal } from '../../src/services/earning/sourceService';
import { dumpTables, loadSourceState, queryAmounts } from '../support/storedData';
import {
  addSteps,
  advanceDays,
  completeBreathworkSession,
  openAfterDays,
  relaunchApp,
  shiftWallClock,
} from '../support/userActions';
import { createFreeUser, createProUser } from '../support/users';

// With steps as the only source and no history, earning starts at 1,750 steps, and the goal of
// 7,000 pays 60 Credits: 20 Credits for each 1,750 steps.

let context;
let state;

beforeEach(async () => {
  ({ context, state } = await createProUser(['steps']));
});

const queryStepEarnings = () => queryAmounts(context, "sourceId = 'steps'");
const loadBaseline = async () => (await loadSourceState(context, 'steps')).baseline;

function refreshWithSteps(stepCount, dayOffset) {
  addSteps(context, stepCount, dayOffset);
  return refreshEarnings(context);
}

function addStepHistory(stepCount) {
  for (const dayOffset of [-1, -2, -3]) addSteps(context, stepCount, dayOffset);
}

describe('baseline', () => {
  test('is half the goal without history', async () => {
    await refreshEarnings(context);
    expect(await loadBaseline()).toBe(3500);
  });

  test('comes from history before installation, which earns nothing', async () => {
    addStepHistory(6000);
    expect(await refreshEarnings(context)).toBe(0);
    expect(await loadBaseline()).toBe(6000);
  });

  test('uses exactly the 14 days before today', async () => {
    const stepCountsByDayOffset = { 0: 9000, '-1': 6000, '-7': 5000, '-14': 4000, '-15': 9500 };
    for (const [dayOffset, stepCount] of Object.entries(stepCountsByDayOffset)) {
      addSteps(context, stepCount, Number(dayOffset));
    }
    await refreshEarnings(context);
    expect(await loadBaseline()).toBe(5000);
  });

  test('is recomputed at the first open of the next day', async () => {
    addStepHistory(6000);
    await refreshEarnings(context);
    await openAfterDays(context, 12);
    expect(await loadBaseline()).toBe(3500);
  });

  test('includes data that a watch synced a day late', async () => {
    addStepHistory(4000);
    await refreshEarnings(context);
    addSteps(context, 9000);
    addSteps(context, 5000, -1);
    await openAfterDays(context, 1);
    expect(await loadBaseline()).toBe(6500);
  });

  test('is clamped again when the goal changes', async () => {
    addStepHistory(10_000);
    await refreshEarnings(context);
    await setSourceGoal(context, 'steps', 4000);
    expect(await loadBaseline()).toBe(6000);
  });

  test('dailyValues are the 14 days before today, with null for a day without data', async () => {
    addSteps(context, 4000, -13);
    await refreshWithSteps(500);
    const { dailyValues } = await loadSourceState(context, 'steps');
    expect(dailyValues).toEqual([null, 4000, ...Array(12).fill(null)]);
  });
});

describe('incremental earning', () => {
  test('each refresh pays the increase', async () => {
    await refreshWithSteps(3500);
    await refreshWithSteps(3500);
    expect(queryStepEarnings()).toEqual([20, 40]);
  });

  test('nothing is written below the start of earning', async () => {
    await refreshWithSteps(1750);
    expect(queryStepEarnings()).toEqual([]);
  });

  test('repeating a refresh changes no table', async () => {
    await refreshWithSteps(3500);
    const tables = dumpTables(context);
    await refreshEarnings(context);
    expect(dumpTables(context)).toEqual(tables);
  });

  test('a value that falls and rises again is paid once', async () => {
    await refreshWithSteps(7000);
    await refreshWithSteps(-3500);
    await refreshWithSteps(3500);
    expect(queryStepEarnings()).toEqual([60]);
  });

  test('a sample entered by hand earns nothing', async () => {
    context.healthSource.addSample({
      kind: 'steps',
      date: '2027-01-10',
      value: 9000,
      isManual: true,
    });
    expect(await refreshWithSteps(3500)).toBe(20);
  });

  test('a disabled source earns nothing until it is enabled', async () => {
    await setSourceEnabled(context, 'steps', false);
    expect(await refreshWithSteps(7000)).toBe(0);
    expect(await setSourceEnabled(context, 'steps', true)).toBe(60);
  });

  test('the source reports the value still needed for the first Credit', async () => {
    await refreshWithSteps(1000);
    const { valueToNextCredit } = await loadSourceState(context, 'steps');
    expect(await refreshWithSteps(valueToNextCredit - 1)).toBe(0);
    expect(await refreshWithSteps(1)).toBe(1);
  });
});

describe('stacking', () => {
  test('two sources share the target', async () => {
    await setSourceEnabled(context, 'sleep', true);
    addStepHistory(6000);
    expect(await refreshWithSteps(6500)).toBe(26);
  });

  test('a disabled source previews the share it would have', async () => {
    expect(await loadSourceState(context, 'sleep')).toMatchObject({ targetCredits: 30 });
  });

  test('enabling another source does not reduce paidCredits', async () => {
    await refreshWithSteps(7000);
    await setSourceEnabled(context, 'sleep', true);
    expect(await loadSourceState(context, 'steps')).toMatchObject({
      computedCredits: 30,
      paidCredits: 60,
    });
  });

  test('switching between sources stops at the daily maximum', async () => {
    await refreshWithSteps(7000);
    await setSourceEnabled(context, 'steps', false);
    await setSourceEnabled(context, 'breathwork', true);
    expect(await completeBreathworkSession(context, 5)).toBe(30);
    expect((await loadSnapshot(context)).isAtDailyMaximum).toBe(true);
  });

  test('a free user cannot enable a Pro source', async () => {
    const freeUser = await createFreeUser();
    await expect(setSourceEnabled(freeUser.context, 'steps', true)).rejects.toMatchObject({
      code: 'PRO_REQUIRED',
    });
  });

  test('a kind that the platform does not record is not listed', async () => {
    state.health.supportedKinds = ['steps'];
    expect(await loadSourceState(context, 'standHours')).toBeUndefined();
  });
});

describe('changed settings', () => {
  beforeEach(() => refreshWithSteps(3500));

  test('a lower goal pays at once', async () => {
    expect(await saveGoals(context, { dailyStepGoal: 3500, dailyUnlockTargetMin: 60 })).toBe(40);
  });

  test('lowering the target and restoring it pays nothing', async () => {
    await saveGoals(context, { dailyStepGoal: 7000, dailyUnlockTargetMin: 10 });
    await saveGoals(context, { dailyStepGoal: 7000, dailyUnlockTargetMin: 60 });
    expect(queryStepEarnings()).toEqual([20]);
  });

  test("the steps source's goal is the profile's step goal", async () => {
    await setSourceGoal(context, 'steps', 9000);
    expect((await loadSnapshot(context)).profile.dailyStepGoal).toBe(9000);
  });

  test.each([
    ['a rate of 3.1', () => saveConversionRate(context, 3.1)],
    ['a rate of 1.25', () => saveConversionRate(context, 1.25)],
    ['a step goal of 0', () => saveGoals(context, { dailyStepGoal: 0, dailyUnlockTargetMin: 30 })],
    ['a missing target', () => saveGoals(context, { dailyStepGoal: 5000 })],
    ['a reading goal of 121', () => setSourceGoal(context, 'reading', 121)],
    ['an unknown source', () => setSourceGoal(context, 'swimming', 30)],
  ])('%s is refused and changes nothing', async (_, save) => {
    const tables = dumpTables(context);
    await expect(save()).rejects.toMatchObject({ code: 'INVALID_INPUT' });
    expect(dumpTables(context)).toEqual(tables);
  });
});

describe('midnight', () => {
  test('activity that was not read before midnight earns nothing', async () => {
    await refreshWithSteps(3500);
    addSteps(context, 3500);
    await openAfterDays(context, 1);
    expect(queryStepEarnings()).toEqual([20]);
  });

  test('a read that ends after midnight earns nothing', async () => {
    await refreshEarnings(context);
    jest.spyOn(context.healthSource, 'readDaily').mockImplementationOnce(async () => {
      advanceDays(context, 1);
      return { value: 7000, verified: true };
    });
    expect(await refreshEarnings(context)).toBe(0);
  });

  test('the next day earns from zero', async () => {
    await refreshWithSteps(7000);
    await openAfterDays(context, 1);
    expect(await refreshWithSteps(3500)).toBe(20);
  });

  test('a closed date earns nothing when the clock is set back to it', async () => {
    await openAfterDays(context, 1);
    shiftWallClock(context, { days: -1 });
    addSteps(context, 7000);
    await relaunchApp(context);
    expect(queryStepEarnings()).toEqual([]);
  });

  test('data dated after today earns nothing', async () => {
    expect(await refreshWithSteps(7000, 1)).toBe(0);
  });

  test('the snapshot becomes outdated', async () => {
    const snapshot = await loadSnapshot(context);
    advanceDays(context, 1);
    expect(isSnapshotOutdated(context, snapshot)).toBe(true);
  });
});

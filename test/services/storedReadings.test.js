import { createToken } from '../../dev/fakes/fakeScreenTime';
import { enableAppTimeSource, onboardProUser } from '../../dev/scenarios/setUpUser';
import { DAY_MS, getTimestampMs, shiftDate } from '../../src/domain/dates';
import { restorePurchases } from '../../src/services/billing/entitlementService';
import { deleteRule } from '../../src/services/earning/ruleService';
import { setSourceApps } from '../../src/services/earning/sourceAppsService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { saveGoals } from '../../src/services/earning/targetService';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { hangMethod } from '../support/faultInjection';
import { queryAmounts, queryEntries, queryGrantDates } from '../support/storedData';
import { createTestDevice } from '../support/testDevice';
import {
  addAppTime,
  advanceDays,
  openAfterDays,
  relaunchApp,
  saveTestRule,
} from '../support/userActions';

// The fake measures app time as iOS does. Reading is the only source: at the default baseline it
// starts at 5 min and pays 60 Credits at 20 min. Day 0 is Sunday, 10 January.

let context;
let state;

beforeEach(async () => {
  const device = await createTestDevice();
  device.adapters.screenTime.capabilities.reportsAppUsage = false;
  state = device.state;
  context = await openServiceContext(device.adapters);
  await onboardProUser(context, 'pro.monthly');
  await setSourceEnabled(context, 'breathwork', false);
  await enableAppTimeSource(context, 'reading', ['Books']);
});

afterEach(() => jest.useRealTimers());

const queryEarnings = () => queryAmounts(context, "sourceId = 'reading'");

function storeReading(dayIndex, minutes, appLabel = 'Books') {
  const date = shiftDate('2027-01-10', dayIndex);
  const readAt = getTimestampMs(date, 23 * 60);
  const token = createToken(appLabel);
  const reading = { sourceId: 'reading', token, date, minutes, readAt };
  state.screenTime.storedReadings = [...state.screenTime.storedReadings, reading];
  return { date, readAt };
}

test('a stored reading is entered with its own date and time', async () => {
  const { date, readAt } = storeReading(1, 20);
  await openAfterDays(context, 3);
  expect(queryEntries(context, "sourceId = 'reading'")).toMatchObject([
    { date, at: readAt, amount: 60 },
  ]);
});

test('only the minutes since the last open are paid', async () => {
  addAppTime(context, 'Books', 10);
  await handleAppOpen(context);
  storeReading(0, 20);
  await openAfterDays(context, 1);
  expect(queryEarnings()).toEqual([20, 40]);
});

test('each date is paid at its own baseline', async () => {
  for (const dayIndex of [3, 2, 1, 0]) storeReading(dayIndex, dayIndex < 3 ? 20 : 15);
  await openAfterDays(context, 4);
  expect(queryEarnings()).toEqual([60, 60, 60, 30]);
});

test("today's baseline includes the stored readings", async () => {
  for (const dayIndex of [0, 1, 2]) storeReading(dayIndex, 20);
  await openAfterDays(context, 3);
  expect((await loadSnapshot(context)).earningSources[0].baseline).toBe(20);
});

test("a rule pays on its own date's weekday", async () => {
  await saveTestRule(context, { sourceId: 'reading', threshold: 15, weekdays: [1] });
  for (const dayIndex of [0, 1, 2]) storeReading(dayIndex, 20);
  await openAfterDays(context, 3);
  expect(queryEntries(context, 'ruleId IS NOT NULL')).toMatchObject([{ date: '2027-01-11' }]);
});

test('a change of settings does not apply to an earlier date', async () => {
  storeReading(0, 20);
  advanceDays(context, 1);
  await saveGoals(context, { dailyStepGoal: 7000, dailyUnlockTargetMin: 600 });
  expect(queryEarnings()).toEqual([60]);
});

test('the readings count towards the preload', async () => {
  for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) storeReading(dayIndex, 60);
  await openAfterDays(context, 7);
  expect(queryAmounts(context, "type = 'preload'")).toEqual([12]);
});

test('Home reports them as earned while away', async () => {
  storeReading(0, 20);
  await openAfterDays(context, 1);
  expect((await loadSnapshot(context)).awayEarnings).toEqual([{ origin: 'reading', amount: 60 }]);
});

test('they are removed once entered', async () => {
  storeReading(0, 20);
  await openAfterDays(context, 1);
  expect(state.screenTime.storedReadings).toEqual([]);
});

test('a reading that could not be removed is not paid again', async () => {
  jest.spyOn(context.screenTime, 'removeStoredReadings').mockRejectedValueOnce(new Error('Failed'));
  storeReading(0, 20);
  await openAfterDays(context, 1);
  await relaunchApp(context);
  expect(queryEarnings()).toEqual([60]);
});

test('a reading for a closed date earns nothing', async () => {
  await openAfterDays(context, 1);
  storeReading(0, 20);
  await relaunchApp(context);
  expect(queryEarnings()).toEqual([]);
});

test('a reading of replaced apps earns nothing', async () => {
  await setSourceApps(context, 'reading', createToken('Longform'));
  storeReading(0, 20, 'Books');
  await openAfterDays(context, 1);
  expect(queryEarnings()).toEqual([]);
});

test('a reading of new apps adds to what the previous apps counted on that date', async () => {
  addAppTime(context, 'Books', 10);
  await setSourceApps(context, 'reading', createToken('Longform'));
  storeReading(0, 10, 'Longform');
  await openAfterDays(context, 1);
  expect(queryEarnings()).toEqual([20, 40]);
});

test('a reading after a refund earns nothing', async () => {
  state.billing.expiresAt = context.clock.getNowMs();
  await handleAppOpen(context);
  storeReading(0, 20);
  await openAfterDays(context, 1);
  expect(queryEarnings()).toEqual([]);
});

test('a failure to list them does not stop the daily credits', async () => {
  jest.spyOn(context.screenTime, 'listStoredReadings').mockRejectedValue(new Error('Failed'));
  await openAfterDays(context, 1);
  expect(queryAmounts(context, "date = '2027-01-11'")).toEqual([10]);
});

test('a hung listing delays the daily credits by 3 seconds at most', async () => {
  jest.useFakeTimers();
  jest.spyOn(context.screenTime, 'listStoredReadings').mockReturnValue(new Promise(() => {}));
  openAfterDays(context, 1);
  await jest.advanceTimersByTimeAsync(3100);
  expect(queryAmounts(context, "date = '2027-01-11'")).toEqual([10]);
});

describe('with the subscription expiring on 10 February', () => {
  const queryPaidDates = () =>
    queryEntries(context, "sourceId = 'reading'").map(({ date }) => date);

  beforeEach(() => {
    storeReading(30, 20);
    storeReading(32, 20);
  });

  test('only the readings before a lapse are paid', async () => {
    await openAfterDays(context, 33);
    expect(queryPaidDates()).toEqual(['2027-02-09']);
  });

  test('a renewal covers the later readings', async () => {
    state.billing.expiresAt += 28 * DAY_MS;
    await openAfterDays(context, 33);
    expect(queryPaidDates()).toEqual(['2027-02-09', '2027-02-11']);
  });

  test('the daily credits do not wait for a hung store', async () => {
    jest.useFakeTimers();
    hangMethod(context.billing, 'getEntitlement');
    openAfterDays(context, 33);
    await jest.advanceTimersByTimeAsync(100);
    expect(queryGrantDates(context)).toContain('2027-02-12');
  });

  test('a new subscription does not cover the readings of a confirmed lapse', async () => {
    await openAfterDays(context, 33);
    storeReading(34, 20);
    advanceDays(context, 2);
    await context.billing.purchase('pro.monthly');
    await handleAppOpen(context);
    expect(queryPaidDates()).toEqual(['2027-02-09']);
  });

  describe('and the store unreachable at two opens', () => {
    beforeEach(async () => {
      state.isConnected = false;
      await openAfterDays(context, 33);
      storeReading(33, 20);
      await openAfterDays(context, 1);
      state.isConnected = true;
    });

    test('the later readings wait', () => {
      expect(queryPaidDates()).toEqual(['2027-02-09']);
    });

    test.each([
      ['a return', handleAppOpen],
      ['a launch', relaunchApp],
      ['a restore', restorePurchases],
    ])('%s that confirms a renewal pays them once', async (_, checkStore) => {
      state.billing.expiresAt += 28 * DAY_MS;
      await checkStore(context);
      expect(queryPaidDates()).toEqual(['2027-02-09', '2027-02-11', '2027-02-12']);
    });

    test('a confirmed lapse discards them', async () => {
      await handleAppOpen(context);
      await context.billing.purchase('pro.monthly');
      await handleAppOpen(context);
      expect(queryPaidDates()).toEqual(['2027-02-09']);
    });
  });
});

describe('after an open at which the readings could not be listed', () => {
  beforeEach(async () => {
    await saveTestRule(context, { sourceId: 'reading', threshold: 15 });
    for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) storeReading(dayIndex, 20);
    const listing = jest.spyOn(context.screenTime, 'listStoredReadings');
    listing.mockRejectedValue(new Error('Failed'));
    await openAfterDays(context, 7);
    listing.mockRestore();
  });

  const WEEK_CREDITS = 7 * (60 + 15);
  const sumEarnings = () => queryEarnings().reduce((total, amount) => total + amount, 0);

  test.each([
    ['return', handleAppOpen],
    ['launch', relaunchApp],
  ])('the next %s pays them', async (_, openApp) => {
    await openApp(context);
    expect(sumEarnings()).toBe(WEEK_CREDITS);
  });

  test('they are paid at the settings, apps and rules of their dates', async () => {
    await saveGoals(context, { dailyStepGoal: 7000, dailyUnlockTargetMin: 600 });
    await deleteRule(context, 'testRule');
    await saveTestRule(context, {
      id: 'later',
      sourceId: 'reading',
      threshold: 5,
      rewardCredits: 200,
    });
    await setSourceApps(context, 'reading', createToken());
    await openAfterDays(context, 1);
    expect(sumEarnings()).toBe(WEEK_CREDITS);
  });

  test('the preload is granted once they are paid', async () => {
    await handleAppOpen(context);
    expect(queryAmounts(context, "type = 'preload'")).toEqual([12]);
  });

  test("today's baseline includes them", async () => {
    await handleAppOpen(context);
    expect((await loadSnapshot(context)).earningSources[0].baseline).toBe(20);
  });

  test('their dates are closed once they are paid', async () => {
    await handleAppOpen(context);
    storeReading(6, 60);
    await relaunchApp(context);
    expect(sumEarnings()).toBe(WEEK_CREDITS);
  });
});

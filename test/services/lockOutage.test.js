import { createToken } from '../../dev/fakes/fakeScreenTime';
import { DAY_MS } from '../../src/domain/dates';
import { loadStats } from '../../src/services/history/historyService';
import { recordLockOutage } from '../../src/services/history/lockOutageService';
import { handleAppOpen, runBackgroundRefresh } from '../../src/services/system/lifecycleService';
import { completeOnboarding } from '../../src/services/system/onboardingService';
import { requestScreenTimeAccess } from '../../src/services/system/permissionService';
import { saveBlockSet } from '../../src/services/unlock/blockSetService';
import { addCredits, advanceDays, buyUnlock, openAfterDays } from '../support/userActions';
import { createFreeUser, createNewUser } from '../support/users';

const loadWeek = (context) => loadStats(context, { range: 'week', firstWeekday: 1 });

/** Resolves to the minutes of the last `dayCount` days, with `null` for a day that is left out. */
async function listDailyMinutes(context, dayCount) {
  return (await loadWeek(context)).periods.slice(-dayCount).map((period) => period.minutesPerDay);
}

function revokeAccess(context) {
  context.screenTime.setAccess(false);
  return handleAppOpen(context);
}

describe('after onboarding', () => {
  let context;
  let state;

  beforeEach(async () => {
    ({ context, state } = await createFreeUser());
    await addCredits(context, 100);
  });

  test('the days from losing access through regaining it are left out', async () => {
    advanceDays(context, 1);
    await revokeAccess(context);
    advanceDays(context, 2);
    await requestScreenTimeAccess(context);
    await openAfterDays(context, 1);
    expect(await listDailyMinutes(context, 5)).toEqual([0, null, null, null, 0]);
  });

  test('an outage does not lower the average', async () => {
    await buyUnlock(context, 30);
    advanceDays(context, 1);
    await revokeAccess(context);
    advanceDays(context, 1);
    expect(await loadWeek(context)).toMatchObject({ averageMinutes: 30, outageDayCount: 2 });
  });

  test('a day with an unlock counts in spite of an outage', async () => {
    await buyUnlock(context, 30);
    await revokeAccess(context);
    expect(await listDailyMinutes(context, 1)).toEqual([30]);
  });

  test('a range without a tracked day has no average', async () => {
    await revokeAccess(context);
    advanceDays(context, 10);
    expect(await loadWeek(context)).toMatchObject({ averageMinutes: null, outageDayCount: 7 });
  });

  test('an outage that ended before the range leaves out none of its days', async () => {
    await revokeAccess(context);
    await requestScreenTimeAccess(context);
    advanceDays(context, 10);
    expect((await loadWeek(context)).trackedDayCount).toBe(7);
  });

  test('a background refresh records an outage', async () => {
    advanceDays(context, 1);
    context.screenTime.voidSelections();
    await runBackgroundRefresh(context.adapters);
    expect(await listDailyMinutes(context, 2)).toEqual([0, null]);
  });

  test('a stopped service leaves out the days since it last ran', async () => {
    state.screenTime.interruptedAt = context.clock.getNowMs() + DAY_MS;
    await openAfterDays(context, 2);
    await openAfterDays(context, 1);
    expect(await listDailyMinutes(context, 4)).toEqual([0, null, null, 0]);
  });

  test('uninstalling the locked apps is no outage', async () => {
    state.screenTime.installedApps = [];
    await openAfterDays(context, 1);
    await openAfterDays(context, 1);
    expect(await listDailyMinutes(context, 2)).toEqual([0, 0]);
  });

  test('an outage stays open while the access status is unread', async () => {
    await revokeAccess(context);
    context.status.update({ screenTimeAccess: null });
    await recordLockOutage(context);
    advanceDays(context, 1);
    expect(await listDailyMinutes(context, 1)).toEqual([null]);
  });

  test('concurrent calls record one outage', async () => {
    context.status.update({ screenTimeAccess: { isGranted: false, steps: [] } });
    await Promise.all([recordLockOutage(context), recordLockOutage(context)]);
    expect(context.databaseFile.query('SELECT * FROM lockOutage')).toHaveLength(1);
  });
});

test('the time before the first BlockSet of onboarding is no outage', async () => {
  const { context } = await createNewUser();
  await requestScreenTimeAccess(context);
  await saveBlockSet(context, createToken('Clips'));
  await completeOnboarding(context);
  expect(await listDailyMinutes(context, 1)).toEqual([0]);
});

test('finishing onboarding without a BlockSet starts an outage', async () => {
  const { context } = await createNewUser();
  await requestScreenTimeAccess(context);
  await completeOnboarding(context);
  await openAfterDays(context, 2);
  expect(await listDailyMinutes(context, 3)).toEqual([null, null, null]);
});

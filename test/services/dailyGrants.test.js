import { onboardFreeUser } from '../../dev/scenarios/setUpUser';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { queryAmounts, queryBalance, queryEntries, queryGrantDates } from '../support/storedData';
import {
  addCredits,
  advanceDays,
  advanceMinutes,
  buyUnlock,
  openAfterDays,
  relaunchApp,
} from '../support/userActions';
import { createFreeUser, createNewUser } from '../support/users';

describe('daily credits', () => {
  test('finishing onboarding grants 10 Credits with no source and no rule', async () => {
    const { context } = await createFreeUser();
    expect(queryEntries(context)).toMatchObject([
      { type: 'earn', amount: 10, date: '2027-01-10', sourceId: null, ruleId: null },
    ]);
  });

  test('an open during onboarding grants nothing', async () => {
    const { context } = await createNewUser();
    await handleAppOpen(context);
    expect(queryEntries(context)).toEqual([]);
  });

  test('onboarding that ends on a later date grants that date only', async () => {
    const { context } = await createNewUser();
    await handleAppOpen(context);
    advanceDays(context, 2);
    await onboardFreeUser(context);
    expect(queryGrantDates(context)).toEqual(['2027-01-12']);
  });

  test('a restart with the flag store erased grants nothing more', async () => {
    const { context } = await createFreeUser();
    await context.flagStore.clear();
    await relaunchApp(context);
    expect(queryBalance(context)).toBe(10);
  });

  test('concurrent opens grant once', async () => {
    const { context } = await createFreeUser();
    advanceDays(context, 1);
    await Promise.all([handleAppOpen(context), handleAppOpen(context)]);
    expect(queryGrantDates(context)).toEqual(['2027-01-10', '2027-01-11']);
  });

  test('the next grant comes at midnight exactly', async () => {
    const nowMs = new Date(2027, 0, 10, 23, 59, 59, 999).getTime();
    const { context } = await createFreeUser({ nowMs });
    context.clock.advance(1);
    await handleAppOpen(context);
    expect(queryGrantDates(context)).toEqual(['2027-01-10', '2027-01-11']);
  });

  test('dates without an open are not granted later', async () => {
    const { context } = await createFreeUser();
    await openAfterDays(context, 3);
    expect(queryGrantDates(context)).toEqual(['2027-01-10', '2027-01-13']);
  });

  test.each([
    ['America/New_York', '2027-03-13', '2027-03-14', '2027-03-15'],
    ['America/New_York', '2027-11-06', '2027-11-07', '2027-11-08'],
    ['America/Havana', '2027-03-13', '2027-03-14', '2027-03-15'],
    ['America/Santiago', '2027-04-03', '2027-04-04', '2027-04-05'],
  ])('daylight saving in %s after %s grants each date once', async (timeZone, ...dates) => {
    setTimeZone(timeZone);
    const { context } = await createFreeUser({ nowMs: new Date(`${dates[0]}T22:30`).getTime() });
    for (const hourCount of [1, 1, 1, 1, 1, 19, 1, 1, 1]) {
      advanceMinutes(context, hourCount * 60);
      await handleAppOpen(context);
    }
    expect(queryGrantDates(context)).toEqual(dates);
  });

  test('crossing the date line back and forth grants each date once', async () => {
    const { context } = await createFreeUser();
    for (const timeZone of ['Pacific/Auckland', 'Pacific/Honolulu', 'Pacific/Auckland']) {
      setTimeZone(timeZone);
      await handleAppOpen(context);
    }
    expect(queryGrantDates(context)).toEqual(['2027-01-10', '2027-01-11']);
  });
});

describe('preload', () => {
  const queryPreloads = (context) => queryAmounts(context, "type = 'preload'");

  async function createUserWhoEarned(credits) {
    const { context } = await createFreeUser();
    await addCredits(context, credits - queryBalance(context));
    return context;
  }

  test.each([
    [504, 1, [12]],
    [503, 1, []],
    [504, 7, [12]],
    [504, 8, []],
  ])('%d Credits earned %d days ago give %j', async (credits, dayCount, expected) => {
    const context = await createUserWhoEarned(credits);
    await openAfterDays(context, dayCount);
    expect(queryPreloads(context)).toEqual(expected);
  });

  test('reopening adds no second preload', async () => {
    const context = await createUserWhoEarned(504);
    await openAfterDays(context, 1);
    await relaunchApp(context);
    expect(queryPreloads(context)).toEqual([12]);
  });

  test('spending does not reduce the earnings of the week', async () => {
    const context = await createUserWhoEarned(504);
    await buyUnlock(context, 240);
    await openAfterDays(context, 1);
    expect(queryPreloads(context)).toEqual([12]);
  });

  test('a preload counts in the balance and in today’s total', async () => {
    const context = await createUserWhoEarned(504);
    await openAfterDays(context, 1);
    expect(await loadSnapshot(context)).toMatchObject({
      balance: 526,
      todayTotals: { earned: 22 },
    });
  });
});

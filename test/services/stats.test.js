import { readFileSync } from 'node:fs';

import { insertHistory } from '../../dev/scenarios/insertHistory';
import { appendEntry } from '../../src/models/ledgerEntryModel';
import { sumEarnings } from '../../src/models/ledgerTotalModel';
import { loadStats } from '../../src/services/history/historyService';
import { cancelUnlock } from '../../src/services/unlock/unlockService';
import { onboardFreeUser } from '../../dev/scenarios/setUpUser';
import {
  addCredits,
  advanceDays,
  advanceMinutes,
  buyUnlock,
  openAfterDays,
} from '../support/userActions';
import { createFreeUser, createNewUser, createProUser } from '../support/users';

const TODAY = '2027-01-10';

function loadRange(context, range = 'week') {
  return loadStats(context, { range, firstWeekday: 1 });
}

function insertEntry({ database, clock }, entry) {
  return database.write((connection) =>
    appendEntry(connection, { at: clock.getNowMs(), date: TODAY, ...entry }),
  );
}

describe('minutes unlocked', () => {
  let context;

  beforeEach(async () => {
    ({ context } = await createFreeUser());
    await addCredits(context, 100);
  });

  test('exclude the unused minutes of a cancelled unlock', async () => {
    await buyUnlock(context, 30);
    advanceMinutes(context, 2);
    await cancelUnlock(context);
    expect((await loadRange(context)).totals).toMatchObject({ minutes: 2, spent: 30 });
  });

  test('count an extension as part of its unlock', async () => {
    await buyUnlock(context, 15);
    await buyUnlock(context, 5);
    expect((await loadRange(context)).totals).toMatchObject({ minutes: 20, unlockCount: 1 });
  });

  test('are averaged over the days since installation', async () => {
    await buyUnlock(context, 30);
    advanceDays(context, 2);
    expect(await loadRange(context)).toMatchObject({ averageMinutes: 10, trackedDayCount: 3 });
  });

  test('are null before installation and 0 on a day without an unlock', async () => {
    await openAfterDays(context, 1);
    const { periods } = await loadRange(context);
    expect(periods.slice(4).map((period) => period.minutesPerDay)).toEqual([null, 0, 0]);
  });

  test('keep their average when a wrong clock dated an entry before installation', async () => {
    await buyUnlock(context, 30);
    await insertEntry(context, { date: '2027-01-05', type: 'spend', amount: -5, minutes: 5 });
    expect((await loadRange(context)).averageMinutes).toBe(30);
  });

  test('cover today when the clock is set back before installation', async () => {
    context.clock.setWallTime(new Date(2026, 11, 1).getTime());
    expect(await loadRange(context)).toMatchObject({ averageMinutes: 0, trackedDayCount: 1 });
  });
});

test('the days before onboarding finished are not in the average', async () => {
  const { context } = await createNewUser();
  advanceDays(context, 3);
  await onboardFreeUser(context);
  expect((await loadRange(context)).trackedDayCount).toBe(1);
});

describe('a preload', () => {
  let context;

  beforeEach(async () => {
    ({ context } = await createFreeUser());
    await insertEntry(context, { type: 'preload', amount: 12 });
  });

  test('counts as earned', async () => {
    expect((await loadRange(context)).totals.earned).toBe(22);
  });

  test('is a separate origin', async () => {
    const { origins } = await loadRange(context);
    expect(origins[0]).toEqual({ origin: 'preload', amount: 12, share: 12 / 22 });
  });

  test('is excluded from the earnings that decide the next preload', async () => {
    const range = { fromDate: TODAY, toDate: TODAY };
    expect(await context.database.read((connection) => sumEarnings(connection, range))).toBe(10);
  });
});

describe('all history of 400 days', () => {
  let context;
  let stats;

  beforeAll(async () => {
    ({ context } = await createProUser());
    await insertHistory(context, 400);
    stats = await loadRange(context, 'all');
  });

  test('has the totals of the ledger in each month', () => {
    const expectedTotals = context.databaseFile.query(
      `SELECT sum(max(amount, 0)) AS earned, sum(max(-amount, 0)) AS spent, sum(minutes) AS minutes
       FROM ledgerEntry GROUP BY substr(date, 1, 7)`,
    );
    expect(stats.periods).toMatchObject(expectedTotals);
  });

  test('has the totals of the ledger for each origin', () => {
    const expectedOrigins = context.databaseFile.query(
      `SELECT origin, sum(amount) AS amount FROM ledgerEntry WHERE amount > 0
       GROUP BY origin ORDER BY 2 DESC, origin`,
    );
    expect(stats.origins).toMatchObject(expectedOrigins);
  });

  test('has the balance as earned minus spent', () => {
    expect(stats.totals.earned - stats.totals.spent).toBe(stats.balance);
  });
});

describe('a version 1 database', () => {
  let query;

  beforeAll(async () => {
    const databaseBytes = readFileSync(require.resolve('../fixtures/version1.sqlite'));
    const { context } = await createNewUser({ databaseBytes });
    ({ query } = context.databaseFile);
  });

  test('gives each entry the origin under which version 1 summed it', () => {
    expect(
      query('SELECT date, origin, sum(amount) AS amount FROM ledgerEntry GROUP BY 1, 2'),
    ).toEqual(query('SELECT date, origin, amount FROM ledgerTotal ORDER BY 1, 2'));
  });

  test('gets the monthly sums of its entries', () => {
    expect(query('SELECT date, origin, amount FROM ledgerTotalByMonth ORDER BY 1, 2')).toEqual(
      query(
        `SELECT substr(date, 1, 8) || '01' AS date, origin, sum(amount) AS amount
         FROM ledgerEntry GROUP BY 1, 2`,
      ),
    );
  });
});

import { insertHistory } from '../../dev/scenarios/insertHistory';
import { configureProUser, simulateDays } from '../../dev/scenarios/simulateUse';
import {
  loadActivityPage,
  loadStats,
  STATS_RANGES,
} from '../../src/services/history/historyService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { queryEntries } from '../support/storedData';
import { addCredits, buyUnlock, openAfterDays, shiftWallClock } from '../support/userActions';
import { createFreeUser, createNewUser, createProUser } from '../support/users';

function loadRange(context, range = 'week') {
  return loadStats(context, { range, firstWeekday: 1 });
}

function sumField(rows, field) {
  return rows.reduce((total, row) => total + row[field], 0);
}

function calculateLedgerTotals(context, { fromDate, toDate }) {
  const entries = queryEntries(context, `date BETWEEN '${fromDate}' AND '${toDate}'`);
  const sumType = (entryType) =>
    sumField(
      entries.filter(({ type }) => type === entryType),
      'amount',
    );
  return {
    earned: sumType('earn') + sumType('preload'),
    spent: Math.abs(sumType('spend')) - sumType('refundExpired'),
    minutes: sumField(entries, 'minutes'),
  };
}

async function loadAllActivity(context) {
  const entries = [];
  for (let hasNextPage = true; hasNextPage;) {
    const page = await loadActivityPage(context, entries.at(-1));
    entries.push(...page.entries);
    hasNextPage = page.hasNextPage;
  }
  return entries;
}

describe('Stats after 50 days of use', () => {
  let context;

  beforeAll(async () => {
    ({ context } = await createNewUser());
    await insertHistory(context, 45);
    await configureProUser(context, 'pro.yearly');
    await simulateDays(context, 5);
    await openAfterDays(context, 0);
    await buyUnlock(context, 15);
  });

  test.each([
    ['week', 'day', 7],
    ['month', 'day', 30],
    ['all', 'week', 51],
  ])('the range "%s" is shown by %s and covers %d days', async (range, unit, dayCount) => {
    const stats = await loadRange(context, range);
    expect([stats.unit, sumField(stats.periods, 'dayCount')]).toEqual([unit, dayCount]);
  });

  test.each(STATS_RANGES)('every total of "%s" agrees with the ledger', async (range) => {
    const { periods, totals } = await loadRange(context, range);
    expect(periods).toMatchObject(periods.map((period) => calculateLedgerTotals(context, period)));
    const dates = { fromDate: periods[0].fromDate, toDate: periods.at(-1).toDate };
    expect(totals).toMatchObject(calculateLedgerTotals(context, dates));
  });

  test('the shares by origin add up to the Credits earned', async () => {
    const { origins, totals } = await loadRange(context, 'month');
    expect(sumField(origins, 'amount')).toBe(totals.earned);
    expect(sumField(origins, 'share')).toBeCloseTo(1);
  });

  test('rules and daily credits are origins of their own', async () => {
    const { origins } = await loadRange(context);
    expect(origins).toContainEqual(expect.objectContaining({ origin: 'rules', amount: 10 }));
    expect(origins).toContainEqual(expect.objectContaining({ origin: 'dailyCredits', amount: 70 }));
  });

  test('today agrees with Home', async () => {
    const { todayTotals } = await loadSnapshot(context);
    expect(todayTotals.spent).toBe(15);
    expect((await loadRange(context)).periods.at(-1)).toMatchObject(todayTotals);
  });
});

describe("a free user's Stats", () => {
  let context;

  beforeEach(async () => {
    ({ context } = await createFreeUser());
  });

  test('have no activity on a first day with only daily credits', async () => {
    expect((await loadRange(context)).hasActivity).toBe(false);
  });

  test('have activity after a whole day without an unlock', async () => {
    await openAfterDays(context, 1);
    expect((await loadRange(context)).hasActivity).toBe(true);
  });

  test('have activity after an unlock', async () => {
    await buyUnlock(context, 5);
    expect((await loadRange(context)).hasActivity).toBe(true);
  });

  test.each(['month', 'all'])('refuse the range "%s"', async (range) => {
    await expect(loadRange(context, range)).rejects.toMatchObject({ code: 'PRO_REQUIRED' });
  });
});

describe('Activity', () => {
  const getSequences = (entries) => entries.map((entry) => entry.sequence);

  test('pages through the whole ledger once, newest date first', async () => {
    const { context } = await createProUser();
    await insertHistory(context, 10);
    shiftWallClock(context, { days: -4 });
    await addCredits(context, 5);
    const expectedEntries = context.databaseFile.query(
      'SELECT * FROM ledgerEntry ORDER BY date DESC, sequence DESC',
    );
    expect(expectedEntries).toHaveLength(402);
    expect(getSequences(await loadAllActivity(context))).toEqual(getSequences(expectedEntries));
  });

  test('a new entry does not shift the next page', async () => {
    const { context } = await createProUser();
    await insertHistory(context, 3);
    const cursor = (await loadActivityPage(context)).entries.at(-1);
    const secondPage = await loadActivityPage(context, cursor);
    await addCredits(context, 5);
    expect(await loadActivityPage(context, cursor)).toEqual(secondPage);
  });

  test.each([6, 7])('a free user with %d earlier days sees 7 days', async (dayCount) => {
    const { context } = await createFreeUser();
    await insertHistory(context, dayCount);
    expect((await loadAllActivity(context)).at(-1).date).toBe('2027-01-04');
  });

  test("a free user's entries and carried balance add up to the balance", async () => {
    const { context } = await createFreeUser();
    await insertHistory(context, 12);
    const { carriedBalance } = await loadActivityPage(context);
    const entryTotal = sumField(await loadAllActivity(context), 'amount');
    expect(carriedBalance + entryTotal).toBe(sumField(queryEntries(context), 'amount'));
  });

  test('no balance is carried while every entry is listed', async () => {
    const { context } = await createFreeUser();
    await insertHistory(context, 6);
    expect((await loadActivityPage(context)).carriedBalance).toBeNull();
  });

  test('an empty ledger gives an empty page', async () => {
    const { context } = await createNewUser();
    expect(await loadActivityPage(context)).toEqual({
      entries: [],
      hasNextPage: false,
      carriedBalance: null,
    });
  });
});

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createToken } from '../../dev/fakes/fakeScreenTime';
import { purchasePlan } from '../../src/services/billing/entitlementService';
import { refreshEarnings, refreshSource } from '../../src/services/earning/refreshService';
import { setSourceApps } from '../../src/services/earning/sourceAppsService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { requestHealthAccess } from '../../src/services/system/permissionService';
import { deleteAllData, openServiceContext } from '../../src/services/system/serviceContext';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { createSqlJsDatabaseFile } from '../support/sqlJsDatabaseFile';
import { dumpTables, loadSourceState, queryBalance } from '../support/storedData';
import { addAppTime, addSteps, advanceMinutes, openAfterDays } from '../support/userActions';
import { createFreeUser, createNewUser, createProUser } from '../support/users';

let context;
let state;

const loadReading = async (sourceId) => (await loadSnapshot(context)).readingBySourceId[sourceId];

function addStepHistory(stepCount) {
  for (let dayOffset = -14; dayOffset < 0; dayOffset += 1) addSteps(context, stepCount, dayOffset);
}

/** Resolves to the `[kind, dateCount]` of each health read that `action` makes. */
async function listHealthReads(action) {
  const readDays = jest.spyOn(context.healthSource, 'readDays');
  await action();
  return readDays.mock.calls.map(([kind, dateRanges]) => [kind, dateRanges.length]);
}

describe('for a free user', () => {
  beforeEach(async () => {
    ({ context, state } = await createFreeUser());
    addStepHistory(6000);
    addSteps(context, 6500);
  });

  test('an open reads no health source', async () => {
    expect(await listHealthReads(() => openAfterDays(context, 1))).toEqual([]);
  });

  test('a screen can read a source that cannot earn', async () => {
    await refreshSource(context, 'steps');
    expect(await loadSourceState(context, 'steps')).toMatchObject({
      value: 6500,
      baseline: 6000,
      paidCredits: 0,
    });
  });

  test('subscribing and turning Steps on pays at once', async () => {
    await purchasePlan(context, 'pro.yearly');
    expect(await setSourceEnabled(context, 'steps', true)).toBe(26);
  });

  test('deleting all data leaves no metric after the next open', async () => {
    await refreshSource(context, 'steps');
    await deleteAllData(context);
    context = await openServiceContext(context.adapters);
    await handleAppOpen(context);
    expect(dumpTables(context).dailyMetric).toEqual([]);
  });

  test('an open before onboarding does not query the health store', async () => {
    await deleteAllData(context);
    const getAccessStatus = jest.spyOn(context.adapters.healthSource, 'getAccessStatus');
    await handleAppOpen(await openServiceContext(context.adapters));
    expect(getAccessStatus).not.toHaveBeenCalled();
  });

  test('hasRecentData is null while the source is unread', async () => {
    expect((await loadReading('steps')).hasRecentData).toBeNull();
  });

  test.each([
    ['steps', true],
    ['activeCalories', false],
  ])('hasRecentData of %s is %s after a read', async (sourceId, expected) => {
    await refreshSource(context, sourceId);
    expect((await loadReading(sourceId)).hasRecentData).toBe(expected);
  });
});

describe('with Steps and Reading on', () => {
  beforeEach(async () => {
    ({ context, state } = await createProUser(['steps', 'reading']));
    addStepHistory(6000);
    addSteps(context, 6500);
    addAppTime(context, 'Books', 10, -1);
    addAppTime(context, 'Books', 10);
    await handleAppOpen(context);
  });

  test('the first open of a day reads one range of 15 dates', async () => {
    expect(await listHealthReads(() => openAfterDays(context, 7))).toEqual([['steps', 15]]);
  });

  test('a return reads today only', async () => {
    expect(await listHealthReads(() => handleAppOpen(context))).toEqual([['steps', 1]]);
  });

  test('an open checks the health permissions once', async () => {
    await setSourceEnabled(context, 'sleep', true);
    const getAccessStatus = jest.spyOn(context.healthSource, 'getAccessStatus');
    await openAfterDays(context, 1);
    expect(getAccessStatus).toHaveBeenCalledTimes(1);
  });

  test('a return with nothing new changes only the time of the readings', async () => {
    await setSourceEnabled(context, 'sleep', true);
    const { dailyMetric, ...otherTables } = dumpTables(context);
    advanceMinutes(context, 5);
    await handleAppOpen(context);
    expect(dumpTables(context)).toMatchObject(otherTables);
    expect((await loadSourceState(context, 'steps')).fetchedAt).toBe(context.clock.getNowMs());
  });

  test('a return with nothing new has one commit that changes a row', async () => {
    await setSourceEnabled(context, 'sleep', true);
    const countChanges = () =>
      context.databaseFile.query('SELECT total_changes() AS count')[0].count;
    const { write } = context.database;
    let commitCount = 0;
    jest.spyOn(context.database, 'write').mockImplementation((task) =>
      write(async (connection) => {
        const changeCount = countChanges();
        const result = await task(connection);
        if (countChanges() > changeCount) commitCount += 1;
        return result;
      }),
    );
    advanceMinutes(context, 5);
    await handleAppOpen(context);
    expect(commitCount).toBe(1);
  });

  test('data that syncs two days late reaches the chart', async () => {
    await openAfterDays(context, 1);
    await openAfterDays(context, 1);
    addSteps(context, 2000, -2);
    await openAfterDays(context, 1);
    expect(dumpTables(context).dailyMetric).toContainEqual(
      expect.objectContaining({ sourceId: 'steps', date: '2027-01-10', value: 8500 }),
    );
  });

  test('a failed history read still pays today', async () => {
    const { readDays } = context.healthSource;
    jest
      .spyOn(context.healthSource, 'readDays')
      .mockImplementation((kind, dateRanges) =>
        dateRanges.length > 1
          ? Promise.reject(new Error('Over quota'))
          : readDays(kind, dateRanges),
      );
    addSteps(context, 7000, 1);
    expect(await openAfterDays(context, 1)).toBe(30);
  });

  test("the breakdown is that of today's health reading", async () => {
    context.healthSource.addSample({ kind: 'steps', date: '2027-01-10', value: 9, isManual: true });
    await refreshEarnings(context);
    expect((await loadReading('steps')).breakdown).toMatchObject([
      { value: 6500, exclusion: null },
      { value: 9, exclusion: 'manual' },
    ]);
  });

  test('the breakdown is empty on the next date until it is read', async () => {
    advanceMinutes(context, 24 * 60);
    expect((await loadReading('steps')).breakdown).toEqual([]);
  });
});

test('granting health access pays at once', async () => {
  ({ context, state } = await createProUser(['steps']));
  state.health.status = 'denied';
  await handleAppOpen(context);
  addSteps(context, 7000);
  expect((await requestHealthAccess(context)).credits).toBe(60);
});

describe('the first open of a version 1 database', () => {
  const FIXTURE_PATH = path.join(__dirname, '../fixtures/version1.sqlite');

  /** Opens the fixture on its last date, on a phone that holds the activity it was paid for. */
  beforeEach(async () => {
    const nowMs = Date.parse('2027-01-13T14:05:00Z');
    ({ context, state } = await createNewUser({
      nowMs,
      databaseBytes: readFileSync(FIXTURE_PATH),
    }));
    const { entitlement, dailyMetric } = dumpTables(context);
    Object.assign(state.billing, entitlement[0]);
    state.health.status = 'granted';
    context.screenTime.setAccess(true);
    const appLabelsBySourceId = { reading: 'Books', language: 'Lingo' };
    for (const { sourceId, date, value } of dailyMetric.filter((row) => row.value !== null)) {
      const appLabel = appLabelsBySourceId[sourceId];
      if (appLabel) context.screenTime.addUsage(appLabel, date, value);
      else context.healthSource.addSample({ kind: sourceId, date, value });
    }
  });

  test('pays nothing a second time', async () => {
    const balance = queryBalance(context);
    await handleAppOpen(context);
    expect(queryBalance(context)).toBe(balance);
  });

  test('pays new activity', async () => {
    addAppTime(context, 'Lingo', 30);
    expect(await handleAppOpen(context)).toBeGreaterThan(0);
  });

  test('a first selection does not count earlier use, which version 1 may have paid', async () => {
    addAppTime(context, 'Stillness', 30);
    await setSourceApps(context, 'mindfulness', createToken('Stillness'));
    expect((await loadSourceState(context, 'mindfulness')).value).toBe(0);
  });

  test('a lapse that version 1 has applied stays applied', async () => {
    const databaseFile = await createSqlJsDatabaseFile(readFileSync(FIXTURE_PATH));
    databaseFile.query('UPDATE earnSource SET enabledBeforeLapse = enabled, enabled = NOT proOnly');
    ({ context } = await createNewUser({ databaseBytes: databaseFile.exportBytes() }));
    expect((await loadSnapshot(context)).hasLapsed).toBe(true);
  });

  test("keeps the offset of that date's change of apps", async () => {
    addAppTime(context, 'Longform', 43);
    await context.database.write((connection) =>
      connection.runAsync(
        "UPDATE earnSource SET usageOffsetDate = '2027-01-13', usageOffsetMin = -40 WHERE id = ?",
        ['reading'],
      ),
    );
    await handleAppOpen(context);
    expect((await loadSourceState(context, 'reading')).value).toBe(3);
  });
});

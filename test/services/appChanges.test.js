import { createToken } from '../../dev/fakes/fakeScreenTime';
import { enableAppTimeSource } from '../../dev/scenarios/setUpUser';
import { serializeSelection } from '../../src/domain/selectionToken';
import { updateProfile } from '../../src/models/profileModel';
import { refreshEarnings } from '../../src/services/earning/refreshService';
import { removeAppsFromSources, setSourceApps } from '../../src/services/earning/sourceAppsService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { saveBlockSet } from '../../src/services/unlock/blockSetService';
import { createDeferred } from '../support/faultInjection';
import { dumpTables, loadSourceState, queryAmounts } from '../support/storedData';
import { addAppTime, advanceMinutes, openAfterDays } from '../support/userActions';
import { createProUser } from '../support/users';

// Clips and Feed are locked. Reading measures Books, starts at 5 min and pays 60 Credits at 20 min.

let context;
let state;

beforeEach(async () => {
  ({ context, state } = await createProUser(['reading']));
});

const loadMinutes = async (sourceId) => (await loadSourceState(context, sourceId)).value;
const loadReading = async (sourceId) => (await loadSnapshot(context)).readingBySourceId[sourceId];
const selectApps = (sourceId, ...labels) =>
  setSourceApps(context, sourceId, createToken(...labels));

async function loadBreakdown(sourceId) {
  const { breakdown } = await loadReading(sourceId);
  return breakdown.map(({ label, value, exclusion }) => [label, value, exclusion]);
}

describe('after 30 minutes in a locked app that then moves to a source', () => {
  beforeEach(async () => {
    addAppTime(context, 'Clips', 30);
    addAppTime(context, 'Lingo', 4);
    await saveBlockSet(context, createToken('Feed'));
    advanceMinutes(context, 1);
  });

  test('a first selection earns nothing', async () => {
    await enableAppTimeSource(context, 'language', ['Clips']);
    expect(queryAmounts(context, 'sourceId IS NOT NULL')).toEqual([]);
  });

  test('an extended selection earns nothing', async () => {
    expect(await selectApps('reading', 'Books', 'Clips')).toBe(0);
  });

  test('later use of it counts', async () => {
    await selectApps('reading', 'Books', 'Clips');
    addAppTime(context, 'Clips', 10);
    expect(await refreshEarnings(context)).toBe(20);
  });

  test("a first selection still counts its other apps' earlier use", async () => {
    await selectApps('language', 'Clips', 'Lingo');
    expect(await loadBreakdown('language')).toEqual([
      ['Lingo', 4, null],
      ['Clips', 30, 'usedWhileLocked'],
    ]);
  });

  test('the source reports the time from which it counts', async () => {
    await selectApps('language', 'Clips');
    expect((await loadReading('language')).countsFromMs).toBe(context.clock.getNowMs());
  });

  test('moving it on to another source earns nothing', async () => {
    await selectApps('language', 'Clips');
    await selectApps('language');
    await selectApps('focus', 'Clips');
    expect(await loadMinutes('focus')).toBe(0);
  });

  test('the selection is refused while its use cannot be measured', async () => {
    context.screenTime.setAccess(false);
    await expect(selectApps('language', 'Clips')).rejects.toMatchObject({
      code: 'SCREEN_TIME_DENIED',
    });
  });

  test("a selection on the next day counts all of that day's use", async () => {
    await openAfterDays(context, 1);
    addAppTime(context, 'Clips', 12);
    await selectApps('language', 'Clips');
    expect(await loadMinutes('language')).toBe(12);
  });
});

describe('an earning app that is reinstalled into a locked category', () => {
  beforeEach(async () => {
    await selectApps('reading', 'Books', 'Longform');
    const { installedApps } = state.screenTime;
    context.screenTime.uninstallApp('Longform');
    await saveBlockSet(context, serializeSelection({ packageNames: [], categories: ['news'] }));
    state.screenTime.installedApps = installedApps;
    addAppTime(context, 'Longform', 30);
    advanceMinutes(context, 30);
  });

  test('is listed as used while locked', async () => {
    await refreshEarnings(context);
    expect(await loadBreakdown('reading')).toEqual([['Longform', 30, 'usedWhileLocked']]);
  });

  test('earns nothing once the category is unlocked again', async () => {
    await saveBlockSet(context, createToken('Clips'));
    expect(await refreshEarnings(context)).toBe(0);
  });

  test('earns nothing once it is removed from the source', async () => {
    expect(await selectApps('reading', 'Books')).toBe(0);
  });
});

describe('the breakdown', () => {
  beforeEach(() => addAppTime(context, 'Books', 10));

  test('keeps what a removed app counted, and names the use before a selection', async () => {
    addAppTime(context, 'Longform', 40);
    await selectApps('reading', 'Longform');
    addAppTime(context, 'Books', 99);
    addAppTime(context, 'Longform', 5);
    await refreshEarnings(context);
    expect(await loadBreakdown('reading')).toEqual([
      ['Books', 10, null],
      ['Longform', 5, null],
      ['Longform', 40, 'beforeSelection'],
    ]);
  });

  test('names the time that another source counted', async () => {
    await selectApps('reading');
    await selectApps('language', 'Books');
    expect(await loadBreakdown('language')).toEqual([['Books', 10, 'otherSource']]);
  });

  test('splits an app that moved to another source and back', async () => {
    await selectApps('reading');
    await selectApps('language', 'Books');
    addAppTime(context, 'Books', 7);
    await selectApps('language');
    await selectApps('reading', 'Books');
    expect(await loadBreakdown('reading')).toEqual([
      ['Books', 10, null],
      ['Books', 7, 'otherSource'],
    ]);
  });

  test('has no start time when nothing was left out', async () => {
    await selectApps('reading', 'Books', 'Longform');
    expect((await loadReading('reading')).countsFromMs).toBeNull();
  });
});

test('a read that was in flight during a change of apps is dropped', async () => {
  const { listAppUsage } = context.screenTime;
  const [readStart, readEnd] = [createDeferred(), createDeferred()];
  jest.spyOn(context.screenTime, 'listAppUsage').mockImplementationOnce(async (...parameters) => {
    readStart.resolve();
    await readEnd.promise;
    return listAppUsage(...parameters);
  });
  const refreshPromise = refreshEarnings(context);
  await readStart.promise;
  await selectApps('reading', 'Longform');
  addAppTime(context, 'Books', 20);
  readEnd.resolve();
  expect(await refreshPromise).toBe(0);
});

describe('with 4 earlier days of 25 min in Longform and 12 min in Books', () => {
  beforeEach(async () => {
    for (const dayOffset of [-1, -2, -3, -4]) {
      addAppTime(context, 'Longform', 25, dayOffset);
      addAppTime(context, 'Books', 12, dayOffset);
    }
    await selectApps('reading', 'Books', 'Longform');
  });

  test('the baseline follows an added app', async () => {
    expect((await loadSourceState(context, 'reading')).baseline).toBe(30);
  });

  test('the baseline follows a removed app', async () => {
    await selectApps('reading', 'Books');
    expect((await loadSourceState(context, 'reading')).baseline).toBe(12);
  });

  test('the chart drops the days of a removed app that cannot be read again', async () => {
    delete state.screenTime.minutesByDate['2027-01-06'];
    delete state.screenTime.usageTimesByDate['2027-01-06'];
    await selectApps('reading', 'Books');
    const metrics = dumpTables(context).dailyMetric.filter(({ date }) => date < '2027-01-10');
    expect(metrics.map(({ value }) => value)).toEqual([12, 12, 12]);
  });
});

describe('after a lapse', () => {
  beforeEach(async () => {
    await selectApps('reading', 'Books', 'Longform');
    await openAfterDays(context, 400);
  });

  test('an app can be removed', async () => {
    await selectApps('reading', 'Books');
    expect(state.screenTime.trackedSelections).toEqual([
      { sourceId: 'reading', token: createToken('Books') },
    ]);
  });

  test('an app cannot be added', async () => {
    await expect(selectApps('reading', 'Books', 'Mail')).rejects.toMatchObject({
      code: 'PRO_REQUIRED',
    });
  });

  test('locking an earning app names it and its source', async () => {
    await expect(saveBlockSet(context, createToken('Clips', 'Books'))).rejects.toMatchObject({
      code: 'LOCKS_EARNING_APP',
      details: { sourceId: 'reading', appLabels: ['Books'] },
    });
  });

  test('an earning app can be locked once it is removed from its source', async () => {
    const token = createToken('Clips', 'Books');
    await removeAppsFromSources(context, token);
    await saveBlockSet(context, token);
    expect(context.screenTime.isShielded('Books')).toBe(true);
  });
});

test("under strict mode, a source's last app can still be locked", async () => {
  const strictModeStartAt = context.clock.getNowMs();
  await context.database.write((connection) => updateProfile(connection, { strictModeStartAt }));
  const token = createToken('Clips', 'Feed', 'Books');
  await removeAppsFromSources(context, token);
  await saveBlockSet(context, token);
  expect(context.screenTime.isShielded('Books')).toBe(true);
});

describe('a voided selection', () => {
  beforeEach(async () => {
    for (const dayOffset of [-1, -2, -3]) addAppTime(context, 'Books', 12, dayOffset);
    await refreshEarnings(context);
    context.screenTime.voidSelections();
    await refreshEarnings(context);
  });

  test('needs reselection', async () => {
    expect((await loadReading('reading')).needsReselection).toBe(true);
  });

  test('is not tracked', () => {
    expect(state.screenTime.trackedSelections).toEqual([]);
  });

  test('earns again once its apps are chosen again', async () => {
    await selectApps('reading', 'Books', 'Longform');
    addAppTime(context, 'Books', 20);
    expect(await refreshEarnings(context)).toBe(60);
  });

  test('keeps its history when its apps are chosen again', async () => {
    state.screenTime.minutesByDate = {};
    state.screenTime.usageTimesByDate = {};
    await selectApps('reading', 'Longform');
    expect((await loadSourceState(context, 'reading')).baseline).toBe(12);
  });
});

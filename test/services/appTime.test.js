import { createToken } from '../../dev/fakes/fakeScreenTime';
import { enableAppTimeSource } from '../../dev/scenarios/setUpUser';
import { serializeSelection } from '../../src/domain/selectionToken';
import { refreshEarnings } from '../../src/services/earning/refreshService';
import { saveBlockSet } from '../../src/services/unlock/blockSetService';
import { setSourceApps } from '../../src/services/earning/sourceAppsService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { dumpTables, loadSourceState, queryBalance } from '../support/storedData';
import { addAppTime, openAfterDays } from '../support/userActions';
import { createFreeUser, createProUser } from '../support/users';

// Reading is the only source and measures Books. It starts at 5 min and pays 60 Credits at 20 min.

let context;
let state;

beforeEach(async () => {
  ({ context, state } = await createProUser(['reading']));
});

const loadMinutes = async (sourceId) => (await loadSourceState(context, sourceId)).value;
const selectApps = (sourceId, ...labels) =>
  setSourceApps(context, sourceId, createToken(...labels));

function refreshWithAppTime(appLabel, minutes) {
  addAppTime(context, appLabel, minutes);
  return refreshEarnings(context);
}

describe('measuring', () => {
  test('only the selected apps earn', async () => {
    addAppTime(context, 'Mail', 90);
    expect(await refreshWithAppTime('Books', 10)).toBe(20);
  });

  test("a day's app time never decreases", async () => {
    await refreshWithAppTime('Books', 10);
    await refreshWithAppTime('Books', -6);
    expect(await loadMinutes('reading')).toBe(10);
  });

  test('a measured zero counts towards the baseline', async () => {
    for (const dayOffset of [-1, -2, -3]) addAppTime(context, 'Lingo', 0, dayOffset);
    await selectApps('language', 'Lingo');
    expect((await loadSourceState(context, 'language')).baseline).toBe(6);
  });

  test("a first selection counts today's earlier use", async () => {
    addAppTime(context, 'Lingo', 12);
    await selectApps('language', 'Lingo');
    expect(await loadMinutes('language')).toBe(12);
  });

  test('the system tracks exactly the stored selections', async () => {
    await selectApps('language', 'Lingo');
    await selectApps('reading');
    expect(state.screenTime.trackedSelections).toEqual([
      { sourceId: 'language', token: createToken('Lingo') },
    ]);
  });
});

describe('a refused selection', () => {
  const NEWS_CATEGORY_TOKEN = serializeSelection({ packageNames: [], categories: ['news'] });

  test.each([
    ['a locked app', () => selectApps('language', 'Lingo', 'Clips'), 'OVERLAPS_BLOCK_SET'],
    ["another source's app", () => selectApps('language', 'Books'), 'OVERLAPS_SOURCE'],
    [
      'locking an earning app',
      () => saveBlockSet(context, createToken('Books')),
      'LOCKS_EARNING_APP',
    ],
    ['enabling without apps', () => setSourceEnabled(context, 'language', true), 'APPS_REQUIRED'],
  ])('%s gives its reason and changes nothing', async (_, save, code) => {
    const tables = dumpTables(context);
    await expect(save()).rejects.toMatchObject({ code });
    expect(dumpTables(context)).toEqual(tables);
  });

  test('an app in a locked category cannot earn', async () => {
    await saveBlockSet(context, NEWS_CATEGORY_TOKEN);
    await expect(selectApps('focus', 'Longform')).rejects.toMatchObject({
      code: 'OVERLAPS_BLOCK_SET',
    });
  });

  test('locking the category of an earning app names its source', async () => {
    await selectApps('focus', 'Longform');
    await expect(saveBlockSet(context, NEWS_CATEGORY_TOKEN)).rejects.toMatchObject({
      code: 'LOCKS_EARNING_APP',
      details: { sourceId: 'focus' },
    });
  });

  test('a free user cannot select apps', async () => {
    ({ context } = await createFreeUser());
    await expect(selectApps('reading', 'Books')).rejects.toMatchObject({ code: 'PRO_REQUIRED' });
  });
});

describe('changing the apps after 10 minutes in Books', () => {
  beforeEach(() => addAppTime(context, 'Books', 10));

  test('pays the time in the previous apps first', async () => {
    expect(await selectApps('reading', 'Longform')).toBe(20);
  });

  test('adds only the time in the new apps from then on', async () => {
    addAppTime(context, 'Longform', 40);
    await selectApps('reading', 'Longform');
    await refreshWithAppTime('Longform', 5);
    expect(await loadMinutes('reading')).toBe(15);
  });

  test('to a larger selection does not count the kept app twice', async () => {
    await selectApps('reading', 'Books', 'Longform');
    await refreshWithAppTime('Books', 5);
    expect(await loadMinutes('reading')).toBe(15);
  });

  test('to none disables the source', async () => {
    await selectApps('reading');
    expect(await loadSourceState(context, 'reading')).toMatchObject({
      enabled: false,
      needsApps: true,
    });
  });

  test('to none and back does not count the time twice', async () => {
    await selectApps('reading');
    await selectApps('reading', 'Books');
    expect(await loadMinutes('reading')).toBe(10);
  });

  describe('by moving Books to Language', () => {
    beforeEach(async () => {
      await selectApps('reading');
      await enableAppTimeSource(context, 'language', ['Books']);
    });

    test('does not pay the 10 minutes twice', () => {
      expect(queryBalance(context)).toBe(10 + 20);
    });

    test('counts later use for Language only', async () => {
      await refreshWithAppTime('Books', 7);
      expect([await loadMinutes('reading'), await loadMinutes('language')]).toEqual([10, 7]);
    });

    test('counts all of the next day', async () => {
      await openAfterDays(context, 1);
      await refreshWithAppTime('Books', 12);
      expect(await loadMinutes('language')).toBe(12);
    });
  });
});

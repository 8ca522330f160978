import { createSimulatedUser, PLATFORMS } from '../support/simulatedPlatforms';

import { DAY_MS, getTimestampMs, HOUR_MS } from '../../src/domain/dates';
import { setSourceApps } from '../../src/services/earning/sourceAppsService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { syncSystemState } from '../../src/services/system/systemSyncService';
import { saveBlockSet } from '../../src/services/unlock/blockSetService';
import { loadSourceState, queryAmounts } from '../support/storedData';
import { addCredits, buyUnlock } from '../support/userActions';

// App time over the real adapters. Reading measures Books, starts at 5 min and pays 60 Credits at
// 20 min. The time is 10 January at noon.

let user;
let context;

async function setUpReader(platform) {
  user = await createSimulatedUser(platform, getTimestampMs('2027-01-10', 12 * 60));
  ({ context } = user);
  await selectApps('reading', 'Books');
  await setSourceEnabled(context, 'reading', true);
  await syncSystemState(context);
}

const selectApps = (sourceId, ...labels) =>
  setSourceApps(context, sourceId, user.createToken(...labels));
const loadMinutes = async (sourceId) => (await loadSourceState(context, sourceId)).value;
const sumAmounts = (condition) =>
  queryAmounts(context, condition).reduce((total, amount) => total + amount, 0);
const queryEarnedCredits = () => sumAmounts("sourceKind = 'appTime'");
const queryCreditsOn = (date) => sumAmounts(`sourceKind = 'appTime' AND date = '${date}'`);

async function runAppAndOpen(appLabel, minutes) {
  await user.runApp(appLabel, minutes);
  return user.openFairtime();
}

describe.each(PLATFORMS)('on %s', (platform) => {
  beforeEach(() => setUpReader(platform));

  test('reading across midnight is paid to each date', async () => {
    await user.advanceTo(getTimestampMs('2027-01-10', 23 * 60 + 34));
    await user.runApp('Books', 36);
    await user.lockPhone();
    await user.openFairtime();
    expect(['2027-01-10', '2027-01-11'].map(queryCreditsOn)).toEqual([80, 20]);
  });

  describe('after 30 bought minutes in Clips', () => {
    beforeEach(async () => {
      await addCredits(context, 30);
      await buyUnlock(context, 30);
      await runAppAndOpen('Clips', 30);
      await saveBlockSet(context, user.createToken('Feed'));
      await selectApps('language', 'Clips');
      await setSourceEnabled(context, 'language', true);
    });

    test('moving Clips to a source earns nothing', async () => {
      await user.openFairtime();
      expect(queryEarnedCredits()).toBe(0);
    });

    test('only its later use counts', async () => {
      await runAppAndOpen('Clips', 10);
      expect(await loadMinutes('language')).toBe(10);
    });

    test('the source reports the time from which it counts', async () => {
      const { language } = (await loadSnapshot(context)).readingBySourceId;
      expect(language.countsFromMs).toBe(context.clock.getNowMs());
    });
  });

  test('an app that moves to another source is counted once', async () => {
    await runAppAndOpen('Books', 10);
    await selectApps('reading');
    await selectApps('language', 'Books');
    await setSourceEnabled(context, 'language', true);
    await runAppAndOpen('Books', 15);
    expect([await loadMinutes('reading'), await loadMinutes('language')]).toEqual([10, 15]);
  });

  test('an evening after a change of apps adds to the earlier minutes', async () => {
    await runAppAndOpen('Books', 10);
    await selectApps('reading', 'Books', 'Longform');
    await user.runApp('Longform', 10);
    await user.lockPhone();
    await user.advanceTo(getTimestampMs('2027-01-12', 12 * 60));
    await user.openFairtime();
    expect(queryEarnedCredits()).toBe(60);
  });
});

describe('on android', () => {
  beforeEach(() => setUpReader('android'));

  const shiftWallTime = (shiftMs) => user.phone.setWallTime(context.clock.getNowMs() + shiftMs);

  test.each([13 * HOUR_MS, DAY_MS, 7 * DAY_MS])(
    'a clock moved forward by %d ms does not pay the moved events again',
    async (shiftMs) => {
      await runAppAndOpen('Books', 20);
      shiftWallTime(shiftMs);
      await user.openFairtime();
      shiftWallTime(-shiftMs);
      await user.openFairtime();
      expect(queryEarnedCredits()).toBe(60);
    },
  );

  test("a clock moved forward within a date does not pay yesterday's events again", async () => {
    await user.advanceTo(getTimestampMs('2027-01-10', 22 * 60));
    await runAppAndOpen('Books', 20);
    await user.advanceTo(getTimestampMs('2027-01-11', 60));
    shiftWallTime(6 * HOUR_MS);
    await user.openFairtime();
    expect(queryEarnedCredits()).toBe(60);
  });

  test('reading still earns after a small clock correction', async () => {
    shiftWallTime(HOUR_MS);
    expect(await runAppAndOpen('Books', 20)).toBe(60);
  });

  test('an app moved under a changed clock is not paid twice', async () => {
    await runAppAndOpen('Books', 20);
    shiftWallTime(DAY_MS);
    await selectApps('reading');
    await selectApps('language', 'Books');
    await setSourceEnabled(context, 'language', true);
    shiftWallTime(-DAY_MS);
    await user.openFairtime();
    expect(await loadMinutes('language')).toBe(0);
  });

  test('an evening is not paid again after a flight to the east', async () => {
    await user.advanceTo(getTimestampMs('2027-01-10', 22 * 60));
    await runAppAndOpen('Books', 20);
    await user.lockPhone();
    await user.advanceTo(getTimestampMs('2027-01-11', 6 * 60));
    user.phone.setUtcOffset(context.clock.getUtcOffsetMs(context.clock.getNowMs()) + 6 * HOUR_MS);
    await user.openFairtime();
    expect(queryEarnedCredits()).toBe(60);
  });
});

describe('on ios, after access was turned off and on while Fairtime was closed', () => {
  beforeEach(async () => {
    await setUpReader('ios');
    user.phone.revokeAccess();
    user.phone.grantAccess();
    await user.openFairtime();
  });

  test('the source needs reselection', async () => {
    expect((await loadSnapshot(context)).readingBySourceId.reading.needsReselection).toBe(true);
  });

  test('it earns again once its apps are chosen again', async () => {
    await setSourceApps(context, 'reading', await user.phone.pickApps('Books'));
    expect(await runAppAndOpen('Books', 20)).toBe(60);
  });
});

describe.each(PLATFORMS)(
  'on %s, after 10 minutes and an open under a clock a day ahead',
  (platform) => {
    const shiftWallTime = (shiftMs) => user.setWallTime(context.clock.getNowMs() + shiftMs);

    beforeEach(async () => {
      await setUpReader(platform);
      await runAppAndOpen('Books', 10);
      shiftWallTime(DAY_MS);
      await user.openFairtime();
    });

    test('10 more minutes after the correction add to them', async () => {
      shiftWallTime(-DAY_MS);
      await user.openFairtime();
      await runAppAndOpen('Books', 10);
      expect(await loadMinutes('reading')).toBe(20);
    });

    test('replacing the app and choosing it again does not count them twice', async () => {
      await selectApps('reading', 'Longform');
      await selectApps('reading', 'Books');
      await user.restartProcess();
      await user.openFairtime();
      expect(queryEarnedCredits()).toBe(20);
    });
  },
);

import { createSimulatedUser, PLATFORMS } from '../support/simulatedPlatforms';

import { DAY_MS, getTimestampMs, HOUR_MS, shiftDate } from '../../src/domain/dates';
import { deleteRule } from '../../src/services/earning/ruleService';
import { setSourceApps } from '../../src/services/earning/sourceAppsService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { deleteAllData } from '../../src/services/system/serviceContext';
import { saveBlockSet } from '../../src/services/unlock/blockSetService';
import { dumpTables, loadSourceState, queryAmounts, queryBalance } from '../support/storedData';
import { addCredits, buyUnlock, saveTestRule } from '../support/userActions';

// Payments over the real adapters, with a new process for every open. The time is 10 January at noon.

let user;

function recordSteps(dayOffset, quantity) {
  const startMs = getTimestampMs(shiftDate('2027-01-10', dayOffset), 9 * 60);
  user.health.recordSample({ kind: 'steps', startMs, endMs: startMs + HOUR_MS, quantity });
}

async function relaunchFairtime() {
  await user.restartProcess();
  return user.openFairtime();
}

function relaunchAfterClockChange(dayCount) {
  user.setWallTime(user.context.clock.getNowMs() + dayCount * DAY_MS);
  return relaunchFairtime();
}

describe.each(PLATFORMS)('on %s', (platform) => {
  beforeEach(async () => {
    user = await createSimulatedUser(platform, getTimestampMs('2027-01-10', 12 * 60));
  });

  describe('with 6,000 steps on earlier days and 6,500 today', () => {
    beforeEach(() => {
      for (let dayOffset = -14; dayOffset < 0; dayOffset += 1) recordSteps(dayOffset, 6000);
      recordSteps(0, 6500);
    });

    test('turning Steps on beside Breathwork pays 26 Credits at once', async () => {
      await setSourceEnabled(user.context, 'breathwork', true);
      expect(await setSourceEnabled(user.context, 'steps', true)).toBe(26);
    });

    test('an open after a deletion stores no metric', async () => {
      await setSourceEnabled(user.context, 'steps', true);
      await deleteAllData(user.context);
      await relaunchFairtime();
      expect(dumpTables(user.context).dailyMetric).toEqual([]);
    });

    test('stepping through the earlier dates pays nothing', async () => {
      await setSourceEnabled(user.context, 'steps', true);
      const balance = queryBalance(user.context);
      await relaunchAfterClockChange(-5);
      for (let index = 0; index < 5; index += 1) await relaunchAfterClockChange(1);
      expect(queryBalance(user.context)).toBe(balance);
    });
  });

  test('steps earn after an open under a clock a week ahead', async () => {
    await setSourceEnabled(user.context, 'steps', true);
    await relaunchAfterClockChange(7);
    recordSteps(0, 7000);
    await relaunchAfterClockChange(-7);
    expect(queryAmounts(user.context, "sourceId = 'steps'")).toEqual([60]);
  });

  test('a paid rule that is deleted and created again pays once', async () => {
    await saveTestRule(user.context);
    recordSteps(0, 2000);
    await relaunchFairtime();
    await deleteRule(user.context, 'testRule');
    await saveTestRule(user.context, { id: 'secondRule' });
    await relaunchFairtime();
    expect(queryAmounts(user.context, 'ruleId IS NOT NULL')).toEqual([15]);
  });

  test('an app that moves to the lock list and back does not count its bought minutes', async () => {
    await setSourceApps(user.context, 'reading', user.createToken('Books'));
    await user.runApp('Books', 10);
    await relaunchFairtime();
    await saveBlockSet(user.context, user.createToken('Books'), { removesFromSources: true });
    await addCredits(user.context, 30);
    await buyUnlock(user.context, 30);
    await user.runApp('Books', 30);
    await relaunchFairtime();
    await saveBlockSet(user.context, user.createToken('Feed'));
    await setSourceApps(user.context, 'reading', user.createToken('Books'));
    await setSourceEnabled(user.context, 'reading', true);
    await user.runApp('Books', 5);
    await relaunchFairtime();
    expect((await loadSourceState(user.context, 'reading')).value).toBe(15);
  });

  test.each([
    ['east', 1],
    ['west', -8],
  ])('an evening of reading after a flight %s is paid without an open', async (_, offsetHours) => {
    await setSourceApps(user.context, 'reading', user.createToken('Books'));
    await setSourceEnabled(user.context, 'reading', true);
    await user.openFairtime();
    await user.lockPhone();
    await user.advanceTo(getTimestampMs('2027-01-11', 3 * 60));
    user.setUtcOffset(offsetHours * HOUR_MS);
    await user.advanceTo(getTimestampMs('2027-01-11', 22 * 60));
    await user.runApp('Books', 20);
    await user.lockPhone();
    await user.advanceTo(getTimestampMs('2027-01-12', 12 * 60));
    await relaunchFairtime();
    expect(queryAmounts(user.context, "sourceId = 'reading'")).toEqual([60]);
  });
});

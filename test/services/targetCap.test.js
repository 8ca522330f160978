import { readFileSync } from 'node:fs';
import path from 'node:path';

import { refreshEarnings } from '../../src/services/earning/refreshService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { saveConversionRate, saveGoals } from '../../src/services/earning/targetService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { createSqlJsDatabaseFile } from '../support/sqlJsDatabaseFile';
import { queryAmounts, queryBalance } from '../support/storedData';
import {
  addSteps,
  completeBreathworkSession,
  openAfterDays,
  relaunchApp,
  saveTestRule,
} from '../support/userActions';
import { createFreeUser, createNewUser, createProUser } from '../support/users';

let context;

function saveTarget(dailyUnlockTargetMin) {
  return saveGoals(context, { dailyStepGoal: 7000, dailyUnlockTargetMin });
}

describe('after breathwork has paid 60 Credits', () => {
  beforeEach(async () => {
    ({ context } = await createFreeUser());
    await completeBreathworkSession(context, 5);
  });

  test('raising and restoring the target and the rate leaves the balance at 70, then 100', async () => {
    await saveTarget(720);
    await saveConversionRate(context, 3);
    await saveTarget(60);
    await saveConversionRate(context, 1);
    const restoredBalance = queryBalance(context);
    await completeBreathworkSession(context, 5);
    expect([restoredBalance, queryBalance(context)]).toEqual([70, 100]);
  });

  test('later activity is paid at the target of the first payment', async () => {
    await saveTarget(720);
    expect(await completeBreathworkSession(context, 5)).toBe(30);
  });

  test('the cap survives a restart', async () => {
    await saveConversionRate(context, 3);
    await relaunchApp(context);
    expect(queryBalance(context)).toBe(70);
  });

  test('a higher target applies on the next date', async () => {
    await saveTarget(120);
    await openAfterDays(context, 1);
    expect(await completeBreathworkSession(context, 5)).toBe(120);
  });

  test('a lower target applies at once', async () => {
    await saveTarget(50);
    expect(await completeBreathworkSession(context, 5)).toBe(75 - 60);
  });

  test('a payment under a lower target does not lower the cap', async () => {
    await saveTarget(50);
    await completeBreathworkSession(context, 5);
    await saveTarget(720);
    expect((await loadSnapshot(context)).dailyTarget).toBe(60);
  });

  test('other settings with the same daily target are not capped', async () => {
    await saveConversionRate(context, 0.5);
    await saveTarget(120);
    expect((await loadSnapshot(context)).isTargetCapped).toBe(false);
  });
});

describe('before a source has paid', () => {
  test('the daily credits do not cap the target', async () => {
    ({ context } = await createFreeUser());
    await saveTarget(120);
    expect(await completeBreathworkSession(context, 5)).toBe(120);
  });

  test('a rule reward does not cap the target', async () => {
    ({ context } = await createProUser([]));
    await saveTestRule(context);
    addSteps(context, 7000);
    await refreshEarnings(context);
    await saveTarget(120);
    expect(await setSourceEnabled(context, 'steps', true)).toBe(120);
  });
});

/** Returns the version 1 fixture after Steps, one of its 3 sources, has paid on its last date. */
async function createPaidVersion1Bytes() {
  const fixtureBytes = readFileSync(path.join(__dirname, '../fixtures/version1.sqlite'));
  const databaseFile = await createSqlJsDatabaseFile(fixtureBytes);
  databaseFile.query(
    "REPLACE INTO dailyMetric VALUES ('2027-01-13', 'steps', 'steps', 7000, 1, 0)",
  );
  databaseFile.query(`INSERT INTO ledgerEntry (at, date, type, sourceId, sourceKind, amount)
                      VALUES (0, '2027-01-13', 'earn', 'steps', 'steps', 20)`);
  return databaseFile.exportBytes();
}

test('a version 1 database is capped on the date of the upgrade', async () => {
  ({ context } = await createNewUser({
    nowMs: Date.parse('2027-01-13T14:05:00Z'),
    databaseBytes: await createPaidVersion1Bytes(),
  }));
  await saveTarget(720);
  expect(
    queryAmounts(context, "date = '2027-01-13' AND sourceId = 'steps' AND ruleId IS NULL"),
  ).toEqual([20]);
});

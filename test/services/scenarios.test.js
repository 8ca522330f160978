import { SCENARIOS } from '../../dev/scenarios/scenarios';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { expectConsistentLedger, queryEntries } from '../support/storedData';
import { createTestDevice } from '../support/testDevice';
import { relaunchApp } from '../support/userActions';

async function openScenario(name) {
  const device = await createTestDevice();
  const nowMs = device.adapters.clock.getNowMs();
  await SCENARIOS[name](device);
  const context = await relaunchApp(device);
  expect(context.clock.getNowMs()).toBe(nowMs);
  expectConsistentLedger(context);
  return { context, snapshot: await loadSnapshot(context) };
}

function countEntriesByPastDate({ databaseFile }) {
  return databaseFile
    .query("SELECT count(*) AS entryCount FROM ledgerEntry WHERE date < '2027-01-10' GROUP BY date")
    .map((row) => row.entryCount);
}

test('"fresh" has not started onboarding', async () => {
  const { snapshot } = await openScenario('fresh');
  expect(snapshot).toMatchObject({
    balance: 0,
    blockSet: null,
    profile: { onboardingDone: false },
  });
});

test('"free" has 2 apps locked and a balance of 10', async () => {
  const { context, snapshot } = await openScenario('free');
  expect(snapshot).toMatchObject({ balance: 10, blockSet: { appCount: 2 }, isPro: false });
  expect(context.screenTime.isShielded('Clips')).toBe(true);
});

test('"denied" has both permissions off', async () => {
  const { snapshot } = await openScenario('denied');
  expect(snapshot).toMatchObject({
    profile: { onboardingDone: true },
    isScreenTimeOff: true,
    deviceStatus: { healthAccess: { status: 'denied' } },
  });
});

test('"pro" has six weeks of earning, rule rewards and unlocks', async () => {
  const { context, snapshot } = await openScenario('pro');
  expect(snapshot).toMatchObject({ isPro: true, enabledCount: 3, session: null });
  expect(countEntriesByPastDate(context)).toHaveLength(42);
  expect(queryEntries(context, "type = 'spend'")).not.toEqual([]);
  expect(queryEntries(context, 'ruleId IS NOT NULL')).not.toEqual([]);
});

test('"pro" opens on what a background refresh earned', async () => {
  const { snapshot } = await openScenario('pro');
  expect(snapshot.awayEarnings.map(({ origin }) => origin)).toEqual(['reading', 'steps']);
});

test('"lapsed" has lost Pro, and its rules are paused', async () => {
  const { snapshot } = await openScenario('lapsed');
  expect(snapshot).toMatchObject({
    hasLapsed: true,
    enabledCount: 1,
    rules: [{ state: 'paused' }, { state: 'paused' }],
  });
});

test.each([
  ['one-month', 30],
  ['ten-years', 3652],
])('"%s" has 40 entries on each of %d days', async (name, dayCount) => {
  const { context, snapshot } = await openScenario(name);
  expect(snapshot.isPro).toBe(true);
  expect(countEntriesByPastDate(context)).toEqual(Array(dayCount).fill(40));
});

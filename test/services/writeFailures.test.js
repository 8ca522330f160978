import { createToken } from '../../dev/fakes/fakeScreenTime';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { saveConversionRate, saveGoals } from '../../src/services/earning/targetService';
import { setNotificationsOn } from '../../src/services/system/notificationService';
import { deleteRule, setRuleEnabled } from '../../src/services/earning/ruleService';
import { saveBlockSet } from '../../src/services/unlock/blockSetService';
import { deleteAllData, openServiceContext } from '../../src/services/system/serviceContext';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { setSourceApps } from '../../src/services/earning/sourceAppsService';
import { setSourceEnabled, setSourceGoal } from '../../src/services/earning/sourceService';
import { cancelUnlock } from '../../src/services/unlock/unlockService';
import { verifyEachStep } from '../support/faultInjection';
import { dumpTables, expectConsistentLedger, queryBalance } from '../support/storedData';
import {
  addAppTime,
  addSteps,
  advanceDays,
  advanceMinutes,
  buyUnlock,
  completeBreathworkSession,
  relaunchApp,
  saveTestRule,
} from '../support/userActions';
import { createFreeUser, createNewUser, createProUser } from '../support/users';

const SINGLE_TRANSACTION_OPERATIONS = Object.entries({
  'completing breathwork': (context) => completeBreathworkSession(context, 5),
  'saving goals': (context) =>
    saveGoals(context, { dailyStepGoal: 4000, dailyUnlockTargetMin: 90 }),
  'saving the rate': (context) => saveConversionRate(context, 2),
  'disabling a source': (context) => setSourceEnabled(context, 'reading', false),
  'changing a goal': (context) => setSourceGoal(context, 'steps', 4000),
  'saving a rule': (context) => saveTestRule(context, { id: 'secondRule' }),
  'disabling a rule': (context) => setRuleEnabled(context, 'testRule', false),
  'deleting a rule': (context) => deleteRule(context, 'testRule'),
  'turning notifications on': (context) => setNotificationsOn(context, true),
  'cancelling an unlock': cancelUnlock,
});

const isDatabaseStep = (stepName) => stepName.startsWith('database.');

let template;

beforeAll(async () => {
  template = await createProUser(['breathwork', 'steps', 'reading']);
  template.state.health.supportedKinds = ['steps'];
  await saveTestRule(template.context, { threshold: 9000 });
  addSteps(template.context, 3500);
  await handleAppOpen(template.context);
  await buyUnlock(template.context, 15);
});

/** Returns a copy of `template`: a Pro user with three sources, a rule and a running unlock. */
async function copyTemplate() {
  const user = await createNewUser({ databaseBytes: template.context.databaseFile.exportBytes() });
  for (const key of ['screenTime', 'health', 'billing']) {
    Object.assign(user.state[key], JSON.parse(JSON.stringify(template.state[key])));
  }
  return user;
}

test.each(SINGLE_TRANSACTION_OPERATIONS)(
  'any failed write while %s gives WRITE_FAILED and changes no table',
  (_, operation) =>
    verifyEachStep({
      fault: 'failure',
      isStep: isDatabaseStep,
      createUser: copyTemplate,
      operation,
      verify({ context, error }) {
        expect(error).toMatchObject({ code: 'WRITE_FAILED' });
        expect(dumpTables(context)).toEqual(dumpTables(template.context));
      },
    }),
);

test('any failed write while saving the BlockSet gives WRITE_FAILED and keeps the stored one', () =>
  verifyEachStep({
    fault: 'failure',
    isStep: isDatabaseStep,
    createUser: copyTemplate,
    operation: (context) => saveBlockSet(context, createToken('Forum')),
    verify({ context, error }) {
      expect(error).toMatchObject({ code: 'WRITE_FAILED' });
      expect(dumpTables(context).blockSet).toEqual(dumpTables(template.context).blockSet);
    },
  }));

test('any failed write during an open gives WRITE_FAILED, and the next open pays in full', () =>
  verifyEachStep({
    fault: 'failure',
    isStep: (stepName) => stepName === 'database.commit',
    createUser: copyTemplate,
    operation(context) {
      advanceDays(context, 1);
      addSteps(context, 20_000);
      addAppTime(context, 'Books', 20);
      return handleAppOpen(context);
    },
    async verify({ context, error }) {
      expect(error).toMatchObject({ code: 'WRITE_FAILED' });
      await relaunchApp(context);
      expect(queryBalance(context) - queryBalance(template.context)).toBe(10 + 30 + 15 + 20);
      expectConsistentLedger(context);
    },
  }));

test('any failed write while changing apps gives WRITE_FAILED, and a retry pays once', () => {
  const changeApps = (context) =>
    setSourceApps(context, 'reading', createToken('Books', 'Longform'));
  return verifyEachStep({
    fault: 'failure',
    isStep: isDatabaseStep,
    createUser: copyTemplate,
    operation(context) {
      addAppTime(context, 'Books', 20);
      return changeApps(context);
    },
    async verify({ context, error }) {
      expect(error).toMatchObject({ code: 'WRITE_FAILED' });
      await changeApps(context);
      await relaunchApp(context);
      expect(queryBalance(context) - queryBalance(template.context)).toBe(20);
    },
  });
});

describe('a full disk', () => {
  const MAX_ATTEMPT_COUNT = 500;

  function limitPageCount({ databaseFile }, pageCount) {
    databaseFile.query(`PRAGMA max_page_count = ${pageCount}`);
  }

  /** Stops the file from growing, then repeats `operation` until it fails. Resolves to the error. */
  async function repeatUntilFull(context, operation) {
    // SQLite raises a limit below the current size to that size.
    limitPageCount(context, 1);
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
      try {
        await operation(context, attemptIndex);
      } catch (error) {
        return error;
      }
    }
    throw new Error(`No write failed within MAX_ATTEMPT_COUNT=${MAX_ATTEMPT_COUNT}`);
  }

  async function simulateDay(context) {
    advanceDays(context, 1);
    await handleAppOpen(context);
  }

  async function earnAndUnlock(context) {
    advanceDays(context, 1);
    await completeBreathworkSession(context, 10);
    for (let count = 0; count < 6; count += 1) await buyUnlock(context, 5);
  }

  test.each([
    ['daily opens', simulateDay],
    ['unlocks', earnAndUnlock],
    ['breathwork', (context) => completeBreathworkSession(context, 3)],
    ['new rules', (context, index) => saveTestRule(context, { id: `rule${index}` })],
  ])('during %s gives WRITE_FAILED and a consistent ledger', async (_, operation) => {
    const { context } = await copyTemplate();
    expect(await repeatUntilFull(context, operation)).toMatchObject({ code: 'WRITE_FAILED' });
    expect(context.databaseFile.query('PRAGMA integrity_check')).toEqual([
      { integrity_check: 'ok' },
    ]);
    expectConsistentLedger(context);
  });

  test('grants the missed daily credits once there is space again', async () => {
    const { context } = await createFreeUser();
    await repeatUntilFull(context, simulateDay);
    limitPageCount(context, 10_000);
    await handleAppOpen(context);
    expect((await loadSnapshot(context)).todayTotals.earned).toBe(10);
  });

  test('does not stop "Delete all data"', async () => {
    const { context } = await createFreeUser();
    await repeatUntilFull(context, simulateDay);
    await deleteAllData(context);
    expect(queryBalance(await openServiceContext(context.adapters))).toBe(0);
  });
});

test('an open locks the apps after an unlock even when no write succeeds', async () => {
  const { context, state } = await copyTemplate();
  state.screenTime.schedule = null;
  advanceMinutes(context, 15);
  context.databaseFile.query('PRAGMA query_only = true');
  await expect(handleAppOpen(context)).rejects.toMatchObject({ code: 'WRITE_FAILED' });
  expect(context.screenTime.isShielded('Clips')).toBe(true);
});

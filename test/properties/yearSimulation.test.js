import * as fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '../../src/domain/dates';
import { handleAppOpen, runBackgroundRefresh } from '../../src/services/system/lifecycleService';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { instrumentAdapters } from '../support/faultInjection';
import { expectConsistentLedger, queryEntries } from '../support/storedData';
import { addAppTime, addSteps } from '../support/userActions';
import { createProUser } from '../support/users';
import { applyAction, createActionArbitrary, REFUSAL_CODES } from './actions';
import {
  createClosedDateCheck,
  expectDailyLimitsToHold,
  expectShieldToMatchSession,
} from './invariants';

const DAY_COUNT = 365;
// From 09:00, a day's last step comes at 23:00, when the blocked period starts.
const STEP_INTERVAL_MS = 3.5 * HOUR_MS;
const ACTION_WEIGHTS = {
  changeSteps: 20,
  useApp: 12,
  breathe: 8,
  buyUnlock: 24,
  cancelUnlock: 4,
  open: 8,
  refreshInBackground: 12,
  buyEmergencyUnlock: 4,
  setDailyLimit: 3,
  setNightOn: 3,
  setStrictModeOn: 2,
  requestChangeWindow: 3,
  restart: 4,
  toggleSource: 4,
  saveRule: 2,
  saveGoals: 2,
  saveBlockSet: 2,
  travel: 3,
  shiftClock: 1,
  checkStore: 2,
};
const FAILURE_CODES = [
  'SHIELD_FAILED',
  'STORE_UNAVAILABLE',
  'UNLOCK_FAILED',
  'UNLOCK_REFUNDED',
  'WRITE_FAILED',
  'INJECTED',
];
// The subscription lasts a month, so renewing at this interval leaves a lapse in between.
const RENEWAL_INTERVAL_DAYS = 45;
// This many very active days follow each renewal, which is enough for a preload.
const ACTIVE_DAY_COUNT = 8;
// One day in this many ends with a background run instead of an open.
const BACKGROUND_ONLY_INTERVAL_DAYS = 3;

// A step is an action, and the index of the adapter call or SQL write in it that fails, if any.
const stepArbitrary = fc.record({
  action: createActionArbitrary(ACTION_WEIGHTS),
  failingCallIndex: fc.option(fc.integer({ min: 0, max: 7 }), { freq: 2 }),
});
const dayArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 4 });

async function createFaultyUser() {
  const user = await createProUser(['steps', 'reading'], { productId: 'pro.monthly' });
  user.state.health.supportedKinds = ['steps'];
  user.callsUntilFailure = null;
  const adapters = instrumentAdapters(user.context.adapters, (stepName) => {
    if (user.callsUntilFailure === null) return;
    user.callsUntilFailure -= 1;
    if (user.callsUntilFailure !== -1) return;
    throw Object.assign(new Error(`Injected failure at ${stepName}`), { code: 'INJECTED' });
  });
  user.context = await openServiceContext(adapters);
  return user;
}

function addHighActivity(context) {
  addSteps(context, 15_000);
  addAppTime(context, 'Books', 40);
}

async function applyStep(user, { action, failingCallIndex }) {
  user.callsUntilFailure = failingCallIndex;
  const errorCode = await applyAction(user, action, [...REFUSAL_CODES, ...FAILURE_CODES]);
  user.callsUntilFailure = null;
  return errorCode;
}

/** A purchase other than an emergency one leaves its date's minutes within the daily limit. */
async function expectPurchaseWithinLimit({ context }) {
  const { profile, unlockPolicy } = await loadSnapshot(context);
  expect(unlockPolicy.unlockedMinutes).toBeLessThanOrEqual(profile.dailyLimitMin ?? Infinity);
}

test('a year with failures, restarts, lapses, travel, background runs and limits keeps every invariant', async () => {
  const user = await createFaultyUser();
  const expectClosedDatesUnchanged = createClosedDateCheck(user.context);
  const days = fc.sample(dayArbitrary, { numRuns: DAY_COUNT, unbiased: true });
  const errorCodes = new Set();
  let lapseCount = 0;

  for (const [dayIndex, steps] of days.entries()) {
    if (dayIndex % RENEWAL_INTERVAL_DAYS === 0) {
      if ((await loadSnapshot(user.context)).hasLapsed) lapseCount += 1;
      await applyAction(user, ['buyPro']);
    }
    if (dayIndex % RENEWAL_INTERVAL_DAYS < ACTIVE_DAY_COUNT) addHighActivity(user.context);
    for (const step of steps) {
      user.context.clock.advance(STEP_INTERVAL_MS);
      const errorCode = await applyStep(user, step);
      errorCodes.add(errorCode);
      if (step.action[0] === 'buyUnlock' && !errorCode) await expectPurchaseWithinLimit(user);
    }
    if (dayIndex % BACKGROUND_ONLY_INTERVAL_DAYS === 1) {
      await runBackgroundRefresh(user.context.adapters);
    } else {
      await handleAppOpen(user.context);
    }
    expectShieldToMatchSession(user);
    expectClosedDatesUnchanged();
    if (dayIndex % 7 === 0) expectConsistentLedger(user.context);
    user.context.clock.advance(DAY_MS - steps.length * STEP_INTERVAL_MS);
  }

  expectConsistentLedger(user.context);
  expectDailyLimitsToHold(user.context);

  // The invariants mean something only if the year reached these cases.
  expect(lapseCount).toBeGreaterThan(5);
  expect([...errorCodes]).toEqual(
    expect.arrayContaining(['BLOCKED_PERIOD', 'DAILY_LIMIT', 'STRICT_MODE']),
  );
  expect(user.context.databaseFile.query('SELECT * FROM awayEarning')).not.toEqual([]);
  expect(queryEntries(user.context, 'isEmergency')).not.toEqual([]);
  const types = new Set(queryEntries(user.context).map((entry) => entry.type));
  expect([...types].sort()).toEqual(['earn', 'preload', 'refundExpired', 'spend']);
  expect(queryEntries(user.context, 'ruleId IS NOT NULL')).not.toEqual([]);
});

import * as fc from 'fast-check';

import { MINUTE_MS } from '../../src/domain/dates';
import { getToday } from '../../src/services/system/clock';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { refreshEarnings } from '../../src/services/earning/refreshService';
import {
  dumpTables,
  expectConsistentLedger,
  loadSourceState,
  queryEntries,
} from '../support/storedData';
import { addCredits } from '../support/userActions';
import { createFreeUser, createProUser } from '../support/users';
import { applyAction, createActionArbitrary } from './actions';
import {
  createClosedDateCheck,
  expectAppTimeCountedOnce,
  expectDailyLimitsToHold,
  expectShieldToMatchSession,
} from './invariants';

const UNLOCK_WEIGHTS = {
  buyUnlock: 5,
  cancelUnlock: 1,
  saveBlockSet: 1,
  saveRate: 1,
  open: 4,
  restart: 2,
  wait: 4,
  shiftClock: 3,
  travel: 1,
};
const EARNING_WEIGHTS = {
  changeSteps: 5,
  useApp: 4,
  breathe: 1,
  refresh: 4,
  open: 2,
  refreshInBackground: 1,
  toggleSource: 3,
  saveGoals: 2,
  saveRule: 1,
  restart: 1,
  wait: 3,
  shiftClock: 3,
  shiftClockByYear: 1,
  travel: 1,
};
const CLOCK_WEIGHTS = { ...EARNING_WEIGHTS, shiftClockByDay: 20, open: 20, changeSteps: 20 };
const APP_TIME_WEIGHTS = { useApp: 3, selectApps: 4, refresh: 2, restart: 1 };

/** Checks `run(user, actions)` over random lists of actions, each time on a new user. */
function assertOverActions({ createUser, weightsByName, numRuns }, run) {
  const actionLists = fc.array(createActionArbitrary(weightsByName), {
    minLength: 1,
    maxLength: 30,
    size: 'max',
  });
  const property = fc.asyncProperty(actionLists, async (actions) => {
    setTimeZone('America/New_York');
    const user = await createUser();
    user.state.health.supportedKinds = ['steps'];
    await run(user, actions);
  });
  return fc.assert(property, { numRuns, unbiased: true });
}

describe('over random purchases, cancellations, restarts and clock changes', () => {
  async function createUser() {
    const user = await createFreeUser();
    await addCredits(user.context, 80);
    return user;
  }
  const setUp = { createUser, weightsByName: UNLOCK_WEIGHTS, numRuns: 15 };

  test('the balance is the sum of the ledger and never negative', () =>
    assertOverActions(setUp, async (user, actions) => {
      for (const action of actions) {
        await applyAction(user, action);
        expectConsistentLedger(user.context);
      }
    }));

  test('after an open, the shield is down only during a paid session', () =>
    assertOverActions(setUp, async (user, actions) => {
      for (const action of actions) {
        await applyAction(user, action);
        if (action[0] === 'open') expectShieldToMatchSession(user);
      }
    }));

  test('the apps are locked once the minutes bought have elapsed', () =>
    assertOverActions(setUp, async (user, actions) => {
      const { clock, screenTime } = user.context;
      let paidUntilUptimeMs = 0;
      let purchaseCount = 0;
      for (const action of actions) {
        await applyAction(user, action);
        const purchases = queryEntries(user.context, "type = 'spend'");
        for (const { minutes } of purchases.slice(purchaseCount)) {
          paidUntilUptimeMs =
            Math.max(paidUntilUptimeMs, clock.getUptimeMs()) + minutes * MINUTE_MS;
        }
        purchaseCount = purchases.length;
        expect(screenTime.isShielded('Clips') || clock.getUptimeMs() < paidUntilUptimeMs).toBe(
          true,
        );
      }
    }));
});

describe('over random refreshes, values, toggles, goals, restarts and clock changes', () => {
  const createUser = () => createProUser(['steps', 'reading']);
  const setUp = { createUser, weightsByName: EARNING_WEIGHTS, numRuns: 12 };

  test('repeating a refresh changes nothing', () =>
    assertOverActions(setUp, async (user, actions) => {
      for (const action of actions) await applyAction(user, action);
      await handleAppOpen(user.context);
      const tables = dumpTables(user.context);
      expect(await refreshEarnings(user.context)).toBe(0);
      expect(dumpTables(user.context)).toEqual(tables);
    }));

  test('no date is granted twice or exceeds the daily maximum', () =>
    assertOverActions(setUp, async (user, actions) => {
      for (const action of actions) await applyAction(user, action);
      expectDailyLimitsToHold(user.context);
    }));

  test('a closed date never earns', () =>
    assertOverActions({ ...setUp, weightsByName: CLOCK_WEIGHTS }, async (user, actions) => {
      const expectClosedDatesUnchanged = createClosedDateCheck(user.context);
      for (const action of actions) {
        await applyAction(user, action);
        expectClosedDatesUnchanged();
      }
    }));

  test('a source is never paid more than its current value is worth', () =>
    assertOverActions(setUp, async (user, actions) => {
      let entryCount = 0;
      for (const action of actions) {
        await applyAction(user, action);
        const entries = queryEntries(user.context, 'sourceId IS NOT NULL AND ruleId IS NULL');
        for (const { sourceId } of entries.slice(entryCount)) {
          const { paidCredits, computedCredits } = await loadSourceState(user.context, sourceId);
          expect(paidCredits).toBeLessThanOrEqual(computedCredits);
        }
        entryCount = entries.length;
      }
    }));

  test('app time counts once, however apps move between sources', () =>
    assertOverActions({ ...setUp, weightsByName: APP_TIME_WEIGHTS }, async (user, actions) => {
      for (const action of actions) await applyAction(user, action);
      await refreshEarnings(user.context);
      expectAppTimeCountedOnce(user, getToday(user.context.clock));
    }));
});

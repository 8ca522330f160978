// An action is `[name, argument]`. `ACTIONS[name]` holds the argument's arbitrary and the function
// that applies it to a user, `{ context, state }`.

import * as fc from 'fast-check';

import { createToken } from '../../dev/fakes/fakeScreenTime';
import { purchasePlan, refreshEntitlement } from '../../src/services/billing/entitlementService';
import { handleAppOpen, runBackgroundRefresh } from '../../src/services/system/lifecycleService';
import { saveConversionRate, saveGoals } from '../../src/services/earning/targetService';
import { refreshEarnings } from '../../src/services/earning/refreshService';
import { saveBlockSet } from '../../src/services/unlock/blockSetService';
import { setSourceApps } from '../../src/services/earning/sourceAppsService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import {
  deleteBlockedPeriod,
  saveBlockedPeriod,
  setDailyLimit,
} from '../../src/services/unlock/limitService';
import { requestChangeWindow, setStrictModeOn } from '../../src/services/unlock/strictModeService';
import { cancelUnlock } from '../../src/services/unlock/unlockService';
import { buyEmergencyUnlock } from '../support/limits';
import { NIGHT } from '../support/unlockPolicy';
import {
  addAppTime,
  addSteps,
  advanceMinutes,
  buyUnlock,
  completeBreathworkSession,
  restartProcess,
  saveTestRule,
  shiftWallClock,
} from '../support/userActions';

const TIME_ZONES = ['America/New_York', 'Pacific/Honolulu', 'Europe/Berlin', 'Pacific/Auckland'];
const EARNING_APP_LABELS = ['Books', 'Lingo'];

// The refusals that a user can meet without any fault.
export const REFUSAL_CODES = [
  'APPS_REQUIRED',
  'BLOCKED_PERIOD',
  'DAILY_LIMIT',
  'EMERGENCY_UNAVAILABLE',
  'INSUFFICIENT_CREDITS',
  'OVERLAPS_SOURCE',
  'PRO_REQUIRED',
  'SCREEN_TIME_DENIED',
  'STRICT_MODE',
];

const noArgument = fc.constant(null);

function defineAction(argument, apply) {
  return { argument, apply: (user, value) => apply(user.context, value, user) };
}

function shiftWallClockByDays(context, days) {
  shiftWallClock(context, { days });
}

const ACTIONS = {
  open: defineAction(noArgument, (context) => handleAppOpen(context)),
  refresh: defineAction(noArgument, (context) => refreshEarnings(context)),
  refreshInBackground: defineAction(noArgument, ({ adapters }) => runBackgroundRefresh(adapters)),
  restart: defineAction(noArgument, async (context, _, user) => {
    user.context = await restartProcess(context);
  }),

  buyUnlock: defineAction(fc.constantFrom(5, 15, 30, 120), buyUnlock),
  cancelUnlock: defineAction(noArgument, (context) => cancelUnlock(context)),
  saveBlockSet: defineAction(fc.subarray(['Feed', 'Forum']), (context, appLabels) =>
    saveBlockSet(context, createToken('Clips', ...appLabels)),
  ),

  buyEmergencyUnlock: defineAction(noArgument, (context) => buyEmergencyUnlock(context)),
  setDailyLimit: defineAction(fc.constantFrom(null, 15, 60), setDailyLimit),
  setNightOn: defineAction(fc.boolean(), (context, isOn) =>
    isOn ? saveBlockedPeriod(context, NIGHT) : deleteBlockedPeriod(context, NIGHT.id),
  ),
  setStrictModeOn: defineAction(fc.constantFrom(true, false, false), setStrictModeOn),
  requestChangeWindow: defineAction(noArgument, (context) => requestChangeWindow(context)),

  wait: defineAction(fc.constantFrom(1, 4, 15, 60, 600, 1440), advanceMinutes),
  shiftClock: defineAction(fc.constantFrom(-1440, -90, -3, 3, 90, 1440), (context, minutes) =>
    shiftWallClock(context, { minutes }),
  ),
  shiftClockByDay: defineAction(fc.constantFrom(-1, 1), shiftWallClockByDays),
  shiftClockByYear: defineAction(fc.constantFrom(-365, 365), shiftWallClockByDays),
  travel: defineAction(fc.constantFrom(...TIME_ZONES), (_, timeZone) => setTimeZone(timeZone)),

  changeSteps: defineAction(fc.constantFrom(-3000, 900, 2500, 4200, 9000), (context, stepCount) =>
    addSteps(context, stepCount),
  ),
  useApp: defineAction(
    fc.tuple(fc.constantFrom(...EARNING_APP_LABELS), fc.integer({ min: 1, max: 25 })),
    (context, [appLabel, minutes]) => addAppTime(context, appLabel, minutes),
  ),
  breathe: defineAction(fc.constantFrom(3, 5, 10), completeBreathworkSession),
  toggleSource: defineAction(
    fc.tuple(fc.constantFrom('breathwork', 'steps', 'reading', 'language'), fc.boolean()),
    (context, [sourceId, enabled]) => setSourceEnabled(context, sourceId, enabled),
  ),
  selectApps: defineAction(
    fc.tuple(fc.constantFrom('reading', 'language'), fc.subarray(EARNING_APP_LABELS)),
    (context, [sourceId, appLabels]) => setSourceApps(context, sourceId, createToken(...appLabels)),
  ),
  saveGoals: defineAction(
    fc.record({
      dailyStepGoal: fc.constantFrom(2000, 7000, 12_000),
      dailyUnlockTargetMin: fc.constantFrom(20, 45, 60),
    }),
    saveGoals,
  ),
  saveRate: defineAction(fc.constantFrom(0.5, 0.7, 1), saveConversionRate),
  saveRule: defineAction(
    fc.record({ id: fc.constantFrom('first', 'second'), threshold: fc.constantFrom(2000, 6000) }),
    saveTestRule,
  ),

  buyPro: defineAction(noArgument, (context) => purchasePlan(context, 'pro.monthly')),
  checkStore: defineAction(noArgument, (context) => refreshEntitlement(context)),
};

/** Returns an arbitrary of the actions named in `weightsByName`, with those relative frequencies. */
export function createActionArbitrary(weightsByName) {
  return fc.oneof(
    ...Object.entries(weightsByName).map(([name, weight]) => ({
      weight,
      arbitrary: fc.tuple(fc.constant(name), ACTIONS[name].argument),
    })),
  );
}

/** Applies an action. Resolves to the code of its error, and rejects unless that is one of `expectedCodes`. */
export async function applyAction(user, [name, argument], expectedCodes = REFUSAL_CODES) {
  try {
    await ACTIONS[name].apply(user, argument);
    return null;
  } catch (error) {
    if (!expectedCodes.includes(error.code)) throw error;
    return error.code;
  }
}

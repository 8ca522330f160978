import * as fc from 'fast-check';

import { DAY_MS, getLocalDate, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/dates';
import { getTrustedNowMs } from '../../src/domain/trustedTime';
import { getRemainingMs, readClocks } from '../../src/services/system/clock';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { saveBlockedPeriod, setDailyLimit } from '../../src/services/unlock/limitService';
import { setStrictModeOn } from '../../src/services/unlock/strictModeService';
import { cancelUnlock, purchaseUnlock } from '../../src/services/unlock/unlockService';
import { createId } from '../../src/utils/createId';
import { isBlockedAt, periodArbitrary } from '../support/blockedPeriods';
import { addCredits, buyUnlock, relaunchApp } from '../support/userActions';
import { createFreeUser } from '../support/users';

const SEED = 13;
const RUN_COUNT = 60;
const TIMEOUT_MS = 300_000;

const createStepArbitrary = (max) => fc.integer({ min: 1, max: max / 5 }).map((step) => step * 5);
const createAction = (type, weight, value = fc.constant(null)) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), value }),
});

const settingsArbitrary = fc.record({
  dailyLimitMin: createStepArbitrary(120),
  periods: fc.array(periodArbitrary, { maxLength: 2 }),
  isStrict: fc.boolean(),
});

const actionArbitrary = fc.oneof(
  createAction('buy', 8, fc.oneof(createStepArbitrary(30), createStepArbitrary(120))),
  createAction('buyEmergency', 3),
  createAction('cancel', 2),
  createAction('wait', 3, fc.integer({ min: SECOND_MS, max: 20 * MINUTE_MS })),
  createAction('wait', 3, fc.integer({ min: HOUR_MS, max: 14 * HOUR_MS })),
  createAction('approachPeriod', 3, fc.integer({ min: 1, max: 40 })),
  createAction('relaunch', 1),
  createAction('reboot', 1),
  createAction('shiftClock', 2, fc.integer({ min: -30, max: 30 })),
  createAction('travel', 1, fc.constantFrom(-8, -5, 0, 5.75, 13)),
  createAction('lowerLimit', 1),
);

/**
 * Runs the actions against the services, and keeps its own count of the minutes on each date. After
 * each purchase it asserts what must hold, and after each refusal that the refusal was due.
 */
function createSimulation(
  firstContext,
  { dailyLimitMin: firstLimitMin, periods, isStrict },
  outcomes,
) {
  let context = firstContext;
  let dailyLimitMin = firstLimitMin;
  const { clock } = context.adapters;
  // The `{ date, minutes, isEmergency }` of each purchase, oldest first.
  const purchases = [];

  async function readState() {
    const { session, clockAnchor } = await loadSnapshot(context);
    const nowMs = isStrict ? getTrustedNowMs(clockAnchor, readClocks(clock)) : clock.getNowMs();
    const date = getLocalDate(nowMs);
    const todayPurchases = purchases.filter((purchase) => purchase.date === date);
    return { nowMs, date, todayPurchases, remainingMs: getRemainingMs(clock, session) };
  }

  function isWithinLimits({ nowMs, remainingMs, todayPurchases }, minutes) {
    const unlockedMinutes = todayPurchases.reduce((total, { minutes }) => total + minutes, 0);
    const lastMs = nowMs + remainingMs + minutes * MINUTE_MS - 1;
    const sampleTimesMs = [lastMs];
    for (let timeMs = nowMs; timeMs < lastMs; timeMs += 5 * MINUTE_MS) sampleTimesMs.push(timeMs);
    return (
      unlockedMinutes + minutes <= dailyLimitMin &&
      sampleTimesMs.every((timeMs) => !isBlockedAt(periods, timeMs))
    );
  }

  async function isAccepted(purchase) {
    const outcome = await purchase.then(
      () => 'accepted',
      (error) => error.code,
    );
    outcomes.add(outcome);
    return outcome === 'accepted';
  }

  return {
    async buy(minutes) {
      const state = await readState();
      const wasAccepted = await isAccepted(buyUnlock(context, minutes));
      expect(wasAccepted).toBe(isWithinLimits(state, minutes));
      if (wasAccepted) purchases.push({ date: state.date, minutes, isEmergency: false });
    },
    async buyEmergency() {
      const emergency = readClocks(clock);
      clock.advance(30 * SECOND_MS);
      const state = await readState();
      const request = { minutes: 5, purchaseId: createId(), emergency };
      const wasAccepted = await isAccepted(purchaseUnlock(context, request));
      const isFirst = state.todayPurchases.every(({ isEmergency }) => !isEmergency);
      expect(wasAccepted).toBe(isFirst && !isWithinLimits(state, 5));
      if (wasAccepted) purchases.push({ date: state.date, minutes: 5, isEmergency: true });
    },
    async cancel() {
      let unusedMinutes = Math.floor((await readState()).remainingMs / MINUTE_MS);
      await cancelUnlock(context);
      for (const purchase of [...purchases].reverse()) {
        const returnedMinutes = Math.min(unusedMinutes, purchase.minutes);
        purchase.minutes -= returnedMinutes;
        unusedMinutes -= returnedMinutes;
      }
    },
    wait: (durationMs) => clock.advance(durationMs),
    /** Waits until about `minutes` before the next period, which random waits rarely reach. */
    async approachPeriod(minutes) {
      const { nowMs } = await readState();
      const startsAt = (timeMs) => isBlockedAt(periods, timeMs + minutes * MINUTE_MS);
      let waitMs = 0;
      while (waitMs < DAY_MS && !startsAt(nowMs + waitMs)) waitMs += 5 * MINUTE_MS;
      clock.advance(waitMs);
    },
    async relaunch() {
      context = await relaunchApp(context);
    },
    async reboot() {
      clock.reboot();
      context = await relaunchApp(context);
    },
    shiftClock(hourCount) {
      clock.setWallTime(clock.getNowMs() + hourCount * HOUR_MS);
      return handleAppOpen(context);
    },
    travel(offsetHours) {
      clock.setUtcOffset(offsetHours * HOUR_MS);
      return handleAppOpen(context);
    },
    lowerLimit() {
      dailyLimitMin = Math.max(5, dailyLimitMin - 15);
      return setDailyLimit(context, dailyLimitMin);
    },
  };
}

async function createLimitedUser({ dailyLimitMin, periods, isStrict }) {
  const { context } = await createFreeUser();
  await addCredits(context, 100_000);
  await setDailyLimit(context, dailyLimitMin);
  for (const [index, period] of periods.entries()) {
    await saveBlockedPeriod(context, { ...period, id: `period${index}` });
  }
  await setStrictModeOn(context, isStrict);
  return context;
}

test(
  'a purchase is accepted exactly when the limits allow it, or as the one emergency unlock of a date',
  async () => {
    const outcomes = new Set();
    const actionsArbitrary = fc.array(actionArbitrary, { minLength: 30, maxLength: 50 });
    const property = fc.asyncProperty(
      settingsArbitrary,
      actionsArbitrary,
      async (settings, actions) => {
        const simulation = createSimulation(await createLimitedUser(settings), settings, outcomes);
        for (const { type, value } of actions) await simulation[type](value);
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });

    expect([...outcomes].sort()).toEqual([
      'BLOCKED_PERIOD',
      'DAILY_LIMIT',
      'EMERGENCY_UNAVAILABLE',
      'accepted',
    ]);
  },
  TIMEOUT_MS,
);

import * as fc from 'fast-check';

import { getLocalDate, HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { queryBalance, queryGrantDates } from '../support/storedData';
import {
  addAppTime,
  addSteps,
  completeBreathworkSession,
  restartProcess,
  saveTestRule,
  shiftWallClock,
} from '../support/userActions';
import { createFreeUser, createProUser } from '../support/users';

const DAY_MINUTES = 24 * 60;
const RUN_OPTIONS = { numRuns: 25 };
const shiftMinutesArbitrary = fc.oneof(
  fc.integer({ min: -DAY_MINUTES, max: DAY_MINUTES }),
  fc.constantFrom(-365, -60, -7, -1, 1, 7, 365).map((dayCount) => dayCount * DAY_MINUTES),
);

async function createPaidUser() {
  const { context } = await createProUser(['breathwork', 'steps', 'reading']);
  await saveTestRule(context);
  addSteps(context, 7000);
  addAppTime(context, 'Books', 20);
  await completeBreathworkSession(context, 5);
  await handleAppOpen(context);
  return context;
}

test('clock changes within one boot add no Credit for paid activity', () =>
  fc.assert(
    fc.asyncProperty(fc.array(shiftMinutesArbitrary, { minLength: 1 }), async (shiftsMinutes) => {
      let context = await createPaidUser();
      const balance = queryBalance(context);
      for (const minutes of shiftsMinutes) {
        shiftWallClock(context, { minutes });
        context = await restartProcess(context);
        await handleAppOpen(context);
      }
      expect(queryBalance(context)).toBe(balance);
    }),
    RUN_OPTIONS,
  ));

test('however the clock is changed, grants never outnumber the days that uptime shows', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(shiftMinutesArbitrary, fc.integer({ min: 0, max: 20 })), { minLength: 1 }),
      async (steps) => {
        const { context } = await createFreeUser();
        let realNowMs = context.clock.getNowMs();
        const realDates = new Set([getLocalDate(realNowMs)]);
        for (const [minutes, hourCount] of steps) {
          // A change of more than a minute each time keeps any one clock from being accepted.
          shiftWallClock(context, { minutes: Math.abs(minutes) < 2 ? 2 : minutes });
          await handleAppOpen(context);
          context.clock.advance(hourCount * HOUR_MS + MINUTE_MS);
          realNowMs += hourCount * HOUR_MS + MINUTE_MS;
          realDates.add(getLocalDate(realNowMs));
          await handleAppOpen(context);
        }
        expect(queryGrantDates(context).length).toBeLessThanOrEqual(realDates.size);
      },
    ),
    RUN_OPTIONS,
  ));

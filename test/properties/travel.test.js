import { createSimulatedUser, PLATFORMS } from '../support/simulatedPlatforms';

import * as fc from 'fast-check';

import { getTimestampMs, HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { setSourceApps } from '../../src/services/earning/sourceAppsService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { queryAmounts } from '../support/storedData';
import { saveTestRule } from '../support/userActions';

// These properties run the real adapters, which decide the date of a sample or a usage event.

const QUANTITIES_BY_KIND = { steps: 7000, activeCalories: 400, workout: null, sleep: null };
const DURATIONS_MS_BY_KIND = { sleep: 7 * HOUR_MS };
const RUN_OPTIONS = { numRuns: 6 };

const paymentHourArbitrary = fc.constantFrom(1, 9, 18, 23);
const tripsArbitrary = fc.array(
  fc.record({
    waitHours: fc.integer({ min: 0, max: 20 }),
    utcOffsetHours: fc.integer({ min: -11, max: 14 }),
  }),
  { minLength: 1, maxLength: 4 },
);
const shiftsArbitrary = fc.array(fc.integer({ min: -50, max: 50 }), { minLength: 1, maxLength: 4 });

/** Resolves to a user who has been paid at `hour` on 11 January, by five sources and two rules. */
async function createPaidUser(platform, hour) {
  // Nothing runs on 10 January on iOS, so that date has no stored end.
  const user = await createSimulatedUser(platform, Date.parse('2027-01-09T17:00:00Z'));
  const { context, health } = user;
  await setSourceApps(context, 'reading', user.createToken('Books'));
  for (const sourceId of ['reading', ...Object.keys(QUANTITIES_BY_KIND)]) {
    await setSourceEnabled(context, sourceId, true);
  }
  await saveTestRule(context);
  await saveTestRule(context, { id: 'readingRule', sourceId: 'reading', threshold: 10 });

  const endMs = getTimestampMs('2027-01-11', hour * 60);
  await user.advanceTo(endMs);
  await user.runApp('Books', 20);
  for (const [kind, quantity] of Object.entries(QUANTITIES_BY_KIND)) {
    const startMs = endMs - (DURATIONS_MS_BY_KIND[kind] ?? 30 * MINUTE_MS);
    health.recordSample({ kind, startMs, endMs, quantity });
  }
  await user.openFairtime();
  return user;
}

async function relaunchFairtime(user) {
  await user.restartProcess();
  await user.openFairtime();
}

const queryEarnings = ({ context }) => queryAmounts(context, 'sourceId IS NOT NULL');

describe.each(PLATFORMS)('on %s', (platform) => {
  test('zone changes add no Credit for paid activity', () =>
    fc.assert(
      fc.asyncProperty(paymentHourArbitrary, tripsArbitrary, async (hour, trips) => {
        const user = await createPaidUser(platform, hour);
        const expectedEarnings = queryEarnings(user);
        expect(expectedEarnings).toHaveLength(7);
        for (const { waitHours, utcOffsetHours } of trips) {
          await user.advanceTo(user.context.clock.getNowMs() + waitHours * HOUR_MS);
          user.setUtcOffset(utcOffsetHours * HOUR_MS);
          await relaunchFairtime(user);
        }
        expect(queryEarnings(user)).toEqual(expectedEarnings);
      }),
      RUN_OPTIONS,
    ));

  test('clock changes within one boot add no Credit for paid activity', () =>
    fc.assert(
      fc.asyncProperty(paymentHourArbitrary, shiftsArbitrary, async (hour, shiftsHours) => {
        const user = await createPaidUser(platform, hour);
        const expectedEarnings = queryEarnings(user);
        for (const shiftHours of shiftsHours) {
          user.setWallTime(user.context.clock.getNowMs() + shiftHours * HOUR_MS);
          await relaunchFairtime(user);
        }
        expect(queryEarnings(user)).toEqual(expectedEarnings);
      }),
      RUN_OPTIONS,
    ));
});

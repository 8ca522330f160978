import * as fc from 'fast-check';

import { refreshEarnings } from '../../src/services/earning/refreshService';
import { saveConversionRate, saveGoals } from '../../src/services/earning/targetService';
import { queryAmounts, queryBalance } from '../support/storedData';
import {
  addAppTime,
  addSteps,
  completeBreathworkSession,
  relaunchApp,
} from '../support/userActions';
import { createProUser } from '../support/users';

const SOURCE_IDS = ['breathwork', 'steps', 'reading'];

const activity = fc.record({
  stepCount: fc.integer({ min: 0, max: 6000 }),
  readingMinutes: fc.integer({ min: 0, max: 15 }),
  breathworkMinutes: fc.constantFrom(0, 3, 5),
});
// Every value is at least the default of 60 minutes at a rate of 1.
const raisedSettings = fc.record({
  targetMin: fc.integer({ min: 60, max: 720 }),
  rateInTenths: fc.integer({ min: 10, max: 30 }),
  restarts: fc.boolean(),
});

async function recordActivity(context, { stepCount, readingMinutes, breathworkMinutes }) {
  addSteps(context, stepCount);
  addAppTime(context, 'Books', readingMinutes);
  await refreshEarnings(context);
  if (breathworkMinutes > 0) await completeBreathworkSession(context, breathworkMinutes);
}

async function saveSettings(context, { targetMin, rateInTenths, restarts }) {
  await saveGoals(context, { dailyStepGoal: 7000, dailyUnlockTargetMin: targetMin });
  await saveConversionRate(context, rateInTenths / 10);
  return restarts ? relaunchApp(context) : context;
}

/** Returns the balance after a first payment and `steps`, with or without their settings. */
async function simulateDay(steps, { savesSettings }) {
  let { context } = await createProUser(SOURCE_IDS);
  await completeBreathworkSession(context, 3);
  expect(queryAmounts(context, "sourceId = 'breathwork'")).toHaveLength(1);
  for (const step of steps) {
    if (savesSettings) context = await saveSettings(context, step.settings);
    await recordActivity(context, step.activity);
  }
  return queryBalance(context);
}

test('a higher target or rate after a payment adds no Credit on that date', () => {
  const stepLists = fc.array(fc.record({ settings: raisedSettings, activity }), {
    minLength: 1,
    maxLength: 4,
  });
  const property = fc.asyncProperty(stepLists, async (steps) => {
    const expectedBalance = await simulateDay(steps, { savesSettings: false });
    expect(await simulateDay(steps, { savesSettings: true })).toBe(expectedBalance);
  });
  return fc.assert(property, { numRuns: 25 });
}, 120_000);

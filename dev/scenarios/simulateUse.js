import { getDayBounds, HOUR_MS, MINUTE_MS, shiftDate } from '../../src/domain/dates';
import { ALL_WEEKDAYS, WORKING_WEEKDAYS } from '../../src/domain/rules';
import { getToday } from '../../src/services/system/clock';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { saveRule } from '../../src/services/earning/ruleService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { purchaseUnlock } from '../../src/services/unlock/unlockService';
import { enableAppTimeSource, onboardProUser } from './setUpUser';

// The lengths are pairwise coprime, so the days vary without a random generator.
const STEP_COUNTS = [5200, 6900, 8400, 4300, 7600, 9800, 6100];
const READING_MINUTES = [12, 18, 0, 16, 22, 14, 9, 20, 30, 11, 17];
const LANGUAGE_MINUTES = [15, 8, 12, 18, 5];
const SLEEP_HOURS = [6.5, 7.25, 7.5];
const UNLOCK_MINUTES = [30, 20, 45, 25, 35, 15, 40, 30];

function pickValue(values, dayIndex) {
  return values[dayIndex % values.length];
}

export function advanceClockTo(clock, timestampMs) {
  clock.advance(Math.max(0, timestampMs - clock.getNowMs()));
}

/** Sets up a Pro user who earns from steps, reading and language apps, with two rules. */
export async function configureProUser(context, productId) {
  await onboardProUser(context, productId);
  await setSourceEnabled(context, 'breathwork', false);
  await setSourceEnabled(context, 'steps', true);
  await enableAppTimeSource(context, 'reading', ['Books', 'Longform']);
  await enableAppTimeSource(context, 'language', ['Lingo']);
  await saveRule(context, {
    id: 'weekdayReading',
    sourceId: 'reading',
    threshold: 30,
    rewardCredits: 15,
    weekdays: WORKING_WEEKDAYS,
  });
  await saveRule(context, {
    id: 'dailySteps',
    sourceId: 'steps',
    threshold: 8000,
    rewardCredits: 10,
    weekdays: ALL_WEEKDAYS,
  });
}

/** Simulates `dayCount` days from today, and leaves the clock at the midnight after the last. */
export async function simulateDays(context, dayCount) {
  const firstDate = getToday(context.clock);
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const { startMs, endMs } = getDayBounds(shiftDate(firstDate, dayIndex));
    advanceClockTo(context.clock, startMs + 7 * HOUR_MS + 12 * MINUTE_MS);
    await handleAppOpen(context);

    advanceClockTo(context.clock, startMs + 18 * HOUR_MS + 5 * MINUTE_MS);
    await recordActivity(context, {
      stepCount: pickValue(STEP_COUNTS, dayIndex),
      readingMinutes: pickValue(READING_MINUTES, dayIndex),
      languageMinutes: pickValue(LANGUAGE_MINUTES, dayIndex),
      sleepHours: pickValue(SLEEP_HOURS, dayIndex),
    });
    await unlockIfAffordable(context, pickValue(UNLOCK_MINUTES, dayIndex));
    advanceClockTo(context.clock, startMs + 21 * HOUR_MS);
    await unlockIfAffordable(context, pickValue(UNLOCK_MINUTES, dayIndex + 3));
    advanceClockTo(context.clock, endMs);
  }
}

export async function recordActivity(context, activity) {
  const { healthSource, screenTime, clock } = context;
  const date = getToday(clock);
  const activeCalories = Math.round(activity.stepCount / 20);
  healthSource.addSample({ kind: 'steps', date, value: activity.stepCount });
  healthSource.addSample({ kind: 'activeCalories', date, value: activeCalories });
  healthSource.addSample({ kind: 'sleep', date, value: activity.sleepHours });
  screenTime.addUsage('Books', date, activity.readingMinutes);
  screenTime.addUsage('Lingo', date, activity.languageMinutes);
  await handleAppOpen(context);
}

async function unlockIfAffordable(context, minutes) {
  const { affordableMinutes } = (await loadSnapshot(context)).unlockPolicy;
  if (affordableMinutes < minutes) return;
  await purchaseUnlock(context, { minutes, purchaseId: context.clock.getNowMs() });
}

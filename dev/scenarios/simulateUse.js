import {
  getDayBounds,
  getTimestampMs,
  HOUR_MS,
  MINUTE_MS,
  shiftDate,
} from '../../src/domain/dates';
import { ALL_WEEKDAYS, WORKING_WEEKDAYS } from '../../src/domain/rules';
import { getToday } from '../../src/services/system/clock';
import { handleAppOpen, runBackgroundRefresh } from '../../src/services/system/lifecycleService';
import { saveRule } from '../../src/services/earning/ruleService';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { purchaseUnlock } from '../../src/services/unlock/unlockService';
import { enableAppTimeSource, onboardProUser } from './setUpUser';

// The lengths are pairwise coprime, so the days vary without a random generator.
const STEP_COUNTS = [5240, 6900, 8412, 4318, 7655, 9803, 6127];
const READING_MINUTES = [12, 18, 0, 16, 22, 14, 9, 20, 30, 11, 17];
const LANGUAGE_MINUTES = [15, 8, 12, 18, 5];
const SLEEP_HOURS = [6.5, 7.25, 7.5];
const MINUTE_OFFSETS = [12, 41, 5, 27, 53, 19, 34, 8];
// The minutes of a day's two unlocks, where 0 is none. Use falls in the last days.
const LIGHT_USE_DAY_COUNT = 6;
const HEAVY_UNLOCK_MINUTES = [
  [30, 25],
  [20, 35],
  [45, 20],
  [25, 30],
  [40, 30],
  [15, 30],
  [35, 30],
  [30, 20],
];
const LIGHT_UNLOCK_MINUTES = [
  [0, 0],
  [20, 30],
  [30, 15],
  [15, 20],
  [30, 25],
  [20, 20],
  [40, 30],
  [15, 20],
];
// The last open adds time to the unlock before it.
const TODAY_OPENS = [
  { minuteOfDay: 7 * 60 + 48, minutes: 0 },
  { minuteOfDay: 12 * 60 + 36, minutes: 15 },
  { minuteOfDay: 16 * 60 + 10, minutes: 15 },
  { minuteOfDay: 16 * 60 + 24, minutes: 5 },
];
const PHONE_STEP_SHARE = 0.66;
const LONGFORM_SHARE = 0.3;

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
    const offsetMs = pickValue(MINUTE_OFFSETS, dayIndex) * MINUTE_MS;
    const advanceToHour = (hour) =>
      advanceClockTo(context.clock, startMs + hour * HOUR_MS + offsetMs);
    const unlockMinutes =
      dayIndex < dayCount - LIGHT_USE_DAY_COUNT ? HEAVY_UNLOCK_MINUTES : LIGHT_UNLOCK_MINUTES;
    const [firstMinutes, secondMinutes] = pickValue(unlockMinutes, dayIndex);

    advanceToHour(7);
    await handleAppOpen(context);
    advanceToHour(18);
    addActivity(context, {
      stepCount: pickValue(STEP_COUNTS, dayIndex),
      readingMinutes: pickValue(READING_MINUTES, dayIndex),
      languageMinutes: pickValue(LANGUAGE_MINUTES, dayIndex),
      sleepHours: pickValue(SLEEP_HOURS, dayIndex),
    });
    await handleAppOpen(context);
    await unlockIfAffordable(context, firstMinutes);
    advanceToHour(21);
    await unlockIfAffordable(context, secondMinutes);
    advanceClockTo(context.clock, endMs);
  }
}

/**
 * Simulates today from midnight until `nowMs`: the opens and unlocks that are already over, then
 * `activity`, which a background refresh pays for.
 */
export async function simulateToday(context, { nowMs, activity }) {
  const { clock } = context;
  const today = getToday(clock);
  for (const { minuteOfDay, minutes } of TODAY_OPENS) {
    const openMs = getTimestampMs(today, minuteOfDay);
    if (openMs + HOUR_MS > nowMs) break;
    advanceClockTo(clock, openMs);
    await handleAppOpen(context);
    await unlockIfAffordable(context, minutes);
  }
  advanceClockTo(clock, nowMs);
  addActivity(context, activity);
  await runBackgroundRefresh(context.adapters);
}

/** Adds today's samples and app time to the fake phone. */
export function addActivity({ healthSource, screenTime, clock }, activity) {
  const date = getToday(clock);
  const addSample = (kind, value, details) =>
    healthSource.addSample({ kind, date, value, ...details });
  const phoneStepCount = Math.round(activity.stepCount * PHONE_STEP_SHARE);
  const longformMinutes = Math.floor(activity.readingMinutes * LONGFORM_SHARE);
  addSample('steps', activity.stepCount, { endMs: clock.getNowMs() });
  addSample('steps', phoneStepCount, { recorder: 'phone', exclusion: 'overlap' });
  addSample('activeCalories', Math.round(activity.stepCount / 20));
  addSample('sleep', activity.sleepHours);
  screenTime.addUsage('Books', date, activity.readingMinutes - longformMinutes);
  screenTime.addUsage('Longform', date, longformMinutes);
  screenTime.addUsage('Lingo', date, activity.languageMinutes);
}

async function unlockIfAffordable(context, minutes) {
  const { affordableMinutes } = (await loadSnapshot(context)).unlockPolicy;
  if (minutes === 0 || affordableMinutes < minutes) return;
  await purchaseUnlock(context, { minutes, purchaseId: context.clock.getNowMs() });
}

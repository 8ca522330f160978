import { createSimulatedUser } from './simulatedPlatforms';

import { getTimestampMs, HOUR_MS, MINUTE_MS, SECOND_MS, shiftDate } from '../../src/domain/dates';
import { ALL_WEEKDAYS } from '../../src/domain/rules';
import { isAppTimeSource } from '../../src/domain/sources';
import { saveRule } from '../../src/services/earning/ruleService';
import { setSourceApps } from '../../src/services/earning/sourceAppsService';
import { setSourceEnabled } from '../../src/services/earning/sourceService';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { loadSnapshot } from '../../src/services/system/snapshotService';
import { syncSystemState } from '../../src/services/system/systemSyncService';
import { queryAmounts } from './storedData';

// The tests and `npm run bench` share these measurements.

const FIRST_DATE = '2027-01-10';
const NOON = 12 * 60;
const DAY_COUNT = 28;
const OPEN_DAYS_OF_WEEK = [0, 3];

// The lengths are coprime, so the days vary without a random generator.
const STEP_COUNTS = [5200, 6900, 8400, 4300, 7600, 9800, 6100];
const READING_MINUTES = [12, 18, 26, 16, 22, 14, 9, 20, 45, 11, 31];
const RULE_THRESHOLDS_BY_SOURCE_ID = { reading: 20, steps: 7000 };

const APP_LABELS_BY_SOURCE_ID = {
  reading: 'Books',
  language: 'Lingo',
  mindfulness: 'Stillness',
  focus: 'Drafts',
};
const DAILY_SAMPLE_COUNT = 500;

/**
 * Returns the source and rule Credits that four weeks of `sourceId` (`reading` or `steps`) earn
 * with two opens a week at noon, with a nightly open as well, and the `share` between them. Every
 * open and every evening starts in a new process.
 */
export async function measureEarnedShare(platform, sourceId) {
  const credits = await simulateFourWeeks(platform, { sourceId, opensNightly: false });
  const nightlyCredits = await simulateFourWeeks(platform, { sourceId, opensNightly: true });
  return { credits, nightlyCredits, share: credits / nightlyCredits };
}

/** Counts the calls to the health library with every source on, and 1,000 samples a day. */
export async function countLibraryCalls(platform) {
  const user = await createSimulatedUser(platform, getTimestampMs(FIRST_DATE, NOON));
  const { health, context } = user;
  for (const source of (await loadSnapshot(context)).sources) await enableSource(user, source);
  await syncSystemState(context);
  for (let dayIndex = -14; dayIndex <= 8; dayIndex += 1) {
    recordDenseDay(health, shiftDate(FIRST_DATE, dayIndex));
  }

  // No background run precedes these opens, so each does all of its date's work.
  async function countCalls(openApp) {
    const previousCount = health.state.callCount;
    const openedContext = await openApp();
    await handleAppOpen(openedContext);
    await syncSystemState(openedContext);
    return { callCount: health.state.callCount - previousCount, openedContext };
  }

  async function launchOn(dayIndex) {
    const launchMs = getTimestampMs(shiftDate(FIRST_DATE, dayIndex), 23 * 60);
    context.clock.advance(launchMs - context.clock.getNowMs());
    const healthSource = health.createSource();
    await healthSource.subscribeBackgroundDelivery(async () => {});
    return openServiceContext({ ...context.adapters, healthSource });
  }

  const firstOpen = await countCalls(() => launchOn(1));
  const afterWeek = await countCalls(() => launchOn(8));
  context.clock.advance(10 * MINUTE_MS);
  const onReturn = await countCalls(() => afterWeek.openedContext);
  return {
    firstOpen: firstOpen.callCount,
    firstOpenAfterWeek: afterWeek.callCount,
    onReturn: onReturn.callCount,
    stepCount: (await loadSnapshot(afterWeek.openedContext)).sources.find(
      ({ id }) => id === 'steps',
    ).value,
  };
}

async function enableSource({ context, createToken }, source) {
  if (isAppTimeSource(source)) {
    await setSourceApps(context, source.id, createToken(APP_LABELS_BY_SOURCE_ID[source.id]));
  }
  await setSourceEnabled(context, source.id, true);
}

async function simulateFourWeeks(platform, { sourceId, opensNightly }) {
  const user = await createSimulatedUser(platform, getTimestampMs(FIRST_DATE, NOON));
  const { context } = user;
  const { sources } = await loadSnapshot(context);
  await enableSource(
    user,
    sources.find(({ id }) => id === sourceId),
  );
  const threshold = RULE_THRESHOLDS_BY_SOURCE_ID[sourceId];
  const rule = { id: 'daily', sourceId, threshold, rewardCredits: 10, weekdays: ALL_WEEKDAYS };
  await saveRule(context, rule);

  async function openAt(date, minuteOfDay) {
    await user.advanceTo(getTimestampMs(date, minuteOfDay));
    await user.restartProcess();
    await user.openFairtime();
    await user.lockPhone();
  }

  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    const date = shiftDate(FIRST_DATE, dayIndex);
    if (OPEN_DAYS_OF_WEEK.includes(dayIndex % 7)) await openAt(date, NOON);
    await recordWalk(user, date, STEP_COUNTS[dayIndex % STEP_COUNTS.length]);
    await user.advanceTo(getTimestampMs(date, 22 * 60 + 30));
    await user.restartProcess();
    await user.runApp('Books', READING_MINUTES[dayIndex % READING_MINUTES.length]);
    await user.lockPhone();
    if (opensNightly) await openAt(date, 23 * 60 + 55);
  }
  await openAt(shiftDate(FIRST_DATE, DAY_COUNT), NOON);
  return queryAmounts(context, 'sourceId IS NOT NULL').reduce((total, amount) => total + amount, 0);
}

/** Walks from 20:00 to 21:00 with the phone locked. */
async function recordWalk({ advanceTo, health }, date, stepCount) {
  for (let quarter = 0; quarter < 4; quarter += 1) {
    const startMs = getTimestampMs(date, 20 * 60 + 15 * quarter);
    const endMs = startMs + 15 * MINUTE_MS;
    await advanceTo(endMs);
    health.recordSample({ kind: 'steps', startMs, endMs, quantity: stepCount / 4 });
  }
}

function recordDenseDay({ recordSample }, date) {
  const morningMs = getTimestampMs(date, 7 * 60);
  for (let index = 0; index < DAILY_SAMPLE_COUNT; index += 1) {
    const startMs = morningMs + index * 90 * SECOND_MS;
    const interval = { startMs, endMs: startMs + MINUTE_MS };
    recordSample({ kind: 'steps', ...interval, quantity: 15 });
    recordSample({ kind: 'activeCalories', ...interval, quantity: 1 });
  }
  recordSample({ kind: 'sleep', startMs: morningMs - 7 * HOUR_MS, endMs: morningMs });
  recordSample({ kind: 'workout', startMs: morningMs, endMs: morningMs + HOUR_MS });
}

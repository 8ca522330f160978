import { addDays } from 'date-fns/addDays';

import { MINUTE_MS, shiftDate } from '../../src/domain/dates';
import { ALL_WEEKDAYS } from '../../src/domain/rules';
import { appendEntry } from '../../src/models/ledgerEntryModel';
import { completeBreathwork, startBreathwork } from '../../src/services/earning/breathworkService';
import { createEntryTimestamp, getToday } from '../../src/services/system/clock';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { saveRule } from '../../src/services/earning/ruleService';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { purchaseUnlock } from '../../src/services/unlock/unlockService';
import { createId } from '../../src/utils/createId';

/** Starts a new process on the same device, without an open. Resolves to its context. */
export function restartProcess(context) {
  return openServiceContext({ ...context.adapters });
}

/** Starts a new process and opens the app. Resolves to its context. */
export async function relaunchApp(context) {
  const newContext = await restartProcess(context);
  await handleAppOpen(newContext);
  return newContext;
}

export function advanceMinutes({ clock }, minutes) {
  clock.advance(minutes * MINUTE_MS);
}

export function advanceDays({ clock }, dayCount) {
  clock.advance(addDays(clock.getNowMs(), dayCount) - clock.getNowMs());
}

export function openAfterDays(context, dayCount) {
  advanceDays(context, dayCount);
  return handleAppOpen(context);
}

/** Moves the wall clock as a user does in the system settings. */
export function shiftWallClock({ clock }, { days = 0, minutes = 0 }) {
  clock.setWallTime(addDays(clock.getNowMs(), days).getTime() + minutes * MINUTE_MS);
}

/** Writes an earning straight to the ledger, for tests that only need a balance. */
export function addCredits({ database, clock }, amount) {
  const entry = { type: 'earn', sourceId: 'workout', sourceKind: 'workout', amount };
  return database.write((connection) =>
    appendEntry(connection, { ...createEntryTimestamp(clock), ...entry }),
  );
}

export function addSteps({ healthSource, clock }, value, dayOffset = 0) {
  healthSource.addSample({ kind: 'steps', date: shiftDate(getToday(clock), dayOffset), value });
}

export function addAppTime({ screenTime, clock }, appLabel, minutes, dayOffset = 0) {
  screenTime.addUsage(appLabel, shiftDate(getToday(clock), dayOffset), minutes);
}

/** Resolves to the Credits earned. */
export function completeBreathworkSession(context, lengthMin) {
  const session = startBreathwork(context, lengthMin);
  advanceMinutes(context, lengthMin);
  return completeBreathwork(context, session);
}

export function buyUnlock(context, minutes) {
  return purchaseUnlock(context, { minutes, purchaseId: createId() });
}

/** Saves "Walk 2,000 steps every day, earn 15 Credits", with `changes` applied. */
export function saveTestRule(context, changes) {
  return saveRule(context, {
    id: 'testRule',
    sourceId: 'steps',
    threshold: 2000,
    rewardCredits: 15,
    weekdays: ALL_WEEKDAYS,
    ...changes,
  });
}

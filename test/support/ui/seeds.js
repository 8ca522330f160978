// Seeds for `launchApp`. Each receives `(context, device)` and goes through the real services.

import {
  enableAppTimeSource,
  onboardFreeUser,
  onboardProUser,
} from '../../../dev/scenarios/setUpUser';
import { setSourceEnabled } from '../../../src/services/earning/sourceService';
import {
  addAppTime,
  addSteps,
  advanceDays,
  buyUnlock,
  completeBreathworkSession,
  openAfterDays,
  saveTestRule,
} from '../userActions';

const BREATHWORK_RULE = { sourceId: 'breathwork', threshold: 10, rewardCredits: 10 };

/** Clips and Feed are locked, and the balance is 10. */
export const seedFreeUser = (context) => onboardFreeUser(context);
export const seedProUser = (context) => onboardProUser(context, 'pro.monthly');

export const enableSteps = (context) => setSourceEnabled(context, 'steps', true);
export const enableReading = (context) => enableAppTimeSource(context, 'reading', ['Books']);
export const revokeScreenTimeAccess = ({ screenTime }) => screenTime.setAccess(false);

export function denyHealthAccess(context, { state }) {
  Object.assign(state.health, { status: 'denied', grantsRequests: false });
}

// The functions below return a seed.

export const skipDays = (dayCount) => (context) => advanceDays(context, dayCount);
export const startUnlock = (minutes) => (context) => buyUnlock(context, minutes);
export const finishBreathwork = (minutes) => (context) =>
  completeBreathworkSession(context, minutes);
export const recordSteps = (value, dayOffset) => (context) => addSteps(context, value, dayOffset);
export const recordReading = (minutes) => (context) => addAppTime(context, 'Books', minutes);

/** Stores "Breathe 10 min any day, earn 10 Credits", with `changes` applied. */
export function addRule(changes) {
  return (context) => saveTestRule(context, { ...BREATHWORK_RULE, ...changes });
}

/** Opens the app on each of the next `dayCount` days, which adds 10 Credits a day. */
export function openOnConsecutiveDays(dayCount) {
  return async (context) => {
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) await openAfterDays(context, 1);
  };
}

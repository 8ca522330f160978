// Each function that takes only `context` is also a seed for `launchApp`.

import { passTimeUntil } from '../../dev/scenarios/passTime';
import { readClocks } from '../../src/services/system/clock';
import { saveBlockedPeriod, setDailyLimit } from '../../src/services/unlock/limitService';
import { requestChangeWindow, setStrictModeOn } from '../../src/services/unlock/strictModeService';
import { purchaseUnlock } from '../../src/services/unlock/unlockService';
import { createId } from '../../src/utils/createId';
import { NIGHT } from './unlockPolicy';
import { addCredits, advanceMinutes } from './userActions';

/** Sets a limit of 60 minutes and Night, and raises a new user's balance to 200. */
export async function enableLimits(context) {
  await addCredits(context, 190);
  await setDailyLimit(context, 60);
  await saveBlockedPeriod(context, NIGHT);
}

/** Turns strict mode on, and lets the 15 minutes pass in which that can be undone. */
export async function enableStrictMode(context) {
  await setStrictModeOn(context, true);
  advanceMinutes(context, 15);
}

/** Requests a change window, and lets time pass until it opens. Call it between 09:00 and 03:00. */
export async function openChangeWindow(context) {
  await requestChangeWindow(context);
  passTimeUntil(context.clock, 9);
}

export function buyEmergencyUnlock(context, waitMs = 30_000) {
  const emergency = readClocks(context.clock);
  context.clock.advance(waitMs);
  return purchaseUnlock(context, { minutes: 5, purchaseId: createId(), emergency });
}

import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { PERIOD_PRESETS } from '../../src/domain/blockedPeriods';
import { MINUTE_MS } from '../../src/domain/dates';
import { STRICT_MODE_UNDO_MINUTES } from '../../src/domain/strictMode';
import { handleAppOpen } from '../../src/services/system/lifecycleService';
import { dismissNotice } from '../../src/services/system/noticeService';
import { openServiceContext } from '../../src/services/system/serviceContext';
import { saveBlockedPeriod, setDailyLimit } from '../../src/services/unlock/limitService';
import { setStrictModeOn } from '../../src/services/unlock/strictModeService';
import { insertHistory } from './insertHistory';
import { onboardFreeUser } from './setUpUser';
import {
  addActivity,
  advanceClockTo,
  configureProUser,
  simulateDays,
  simulateToday,
} from './simulateUse';

const TODAY_ACTIVITY = {
  stepCount: 6482,
  readingMinutes: 25,
  languageMinutes: 3,
  sleepHours: 7.25,
};

/** Each scenario fills the empty database of a `{ state, adapters }` fake device. */
export const SCENARIOS = {
  fresh: async () => {},
  free: async ({ adapters }) => onboardFreeUser(await openServiceContext(adapters)),
  denied: seedDeniedUser,
  pro: (device) => seedSimulatedUse(device, { productId: 'pro.yearly', dayCount: 42 }),
  limits: seedLimitedUser,
  lapsed: (device) => seedSimulatedUse(device, { productId: 'pro.monthly', dayCount: 33 }),
  'one-month': (device) => seedInsertedHistory(device, 30),
  'ten-years': (device) => seedInsertedHistory(device, 3652),
};

async function seedDeniedUser({ state, adapters }) {
  await onboardFreeUser(await openServiceContext(adapters));
  adapters.screenTime.setAccess(false);
  state.health.status = 'denied';
}

async function seedSimulatedUse({ adapters }, { productId, dayCount }) {
  const { clock } = adapters;
  const nowMs = clock.getNowMs();
  clock.setWallTime(startOfDay(subDays(nowMs, dayCount)).getTime());
  const context = await openServiceContext(adapters);
  await configureProUser(context, productId);
  await dismissNotice(context, 'limitsOffer');
  await simulateDays(context, dayCount);
  await simulateToday(context, { nowMs, activity: TODAY_ACTIVITY });
}

/** The `pro` user with a 60-minute limit, Night and strict mode, which can no longer be undone. */
async function seedLimitedUser(device) {
  const { clock } = device.adapters;
  const nowMs = clock.getNowMs();
  clock.setWallTime(nowMs - STRICT_MODE_UNDO_MINUTES * MINUTE_MS);
  await SCENARIOS.pro(device);
  const context = await openServiceContext(device.adapters);
  await setDailyLimit(context, 60);
  await saveBlockedPeriod(context, { ...PERIOD_PRESETS.night, id: 'night', name: 'Night' });
  await setStrictModeOn(context, true);
  advanceClockTo(clock, nowMs);
}

async function seedInsertedHistory({ adapters }, dayCount) {
  // A context of its own creates the schema, so that the app's context has cached no empty table.
  await insertHistory(await openServiceContext({ ...adapters }), dayCount);
  const context = await openServiceContext(adapters);
  await configureProUser(context, 'pro.yearly');
  addActivity(context, TODAY_ACTIVITY);
  await handleAppOpen(context);
}

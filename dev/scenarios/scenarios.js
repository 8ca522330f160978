import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { openServiceContext } from '../../src/services/system/serviceContext';
import { insertHistory } from './insertHistory';
import { onboardFreeUser } from './setUpUser';
import { advanceClockTo, recordActivity, configureProUser, simulateDays } from './simulateUse';

const TODAY_ACTIVITY = {
  stepCount: 6500,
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
  await simulateDays(context, dayCount);
  advanceClockTo(clock, nowMs);
  await recordActivity(context, TODAY_ACTIVITY);
}

async function seedInsertedHistory({ adapters }, dayCount) {
  // A context of its own creates the schema, so that the app's context has cached no empty table.
  await insertHistory(await openServiceContext({ ...adapters }), dayCount);
  const context = await openServiceContext(adapters);
  await configureProUser(context, 'pro.yearly');
  await recordActivity(context, TODAY_ACTIVITY);
}

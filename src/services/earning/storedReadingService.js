import pTimeout from 'p-timeout';

import { shiftDate } from '../../domain/dates';
import { hasExpired } from '../../domain/entitlement';
import { getEntitlement } from '../../models/entitlementModel';
import { resolvePendingRenewal } from '../billing/storeService';
import { getToday } from '../system/clock';
import { appendStoredReadings } from './storedReadingTransactions';

// Every write of a new date waits for these calls, so their timeout is short.
const TIMEOUT_OPTIONS = { milliseconds: 3000 };

const lastEntriesByContext = new WeakMap();

/**
 * Enters the readings that iOS's monitor extension took on earlier dates, once per date and process.
 * Every transaction that can close a date or change a setting awaits it first, so the stored
 * settings and rules are still those of the readings' dates.
 */
export async function enterStoredReadings(context) {
  if (context.screenTime.capabilities.reportsAppUsage) return;
  const today = getToday(context.clock);
  if (lastEntriesByContext.get(context)?.today !== today) {
    const promise = enterReadingsBefore(context, today).catch((error) => {
      lastEntriesByContext.delete(context);
      throw error;
    });
    lastEntriesByContext.set(context, { today, promise });
  }
  await lastEntriesByContext.get(context).promise;
}

async function enterReadingsBefore(context, today) {
  const { database, screenTime } = context;
  const readings = await callOrLog(context, screenTime.listStoredReadings());
  if (!readings?.length) return;
  await confirmRenewal(context, readings);
  await database.write((connection) =>
    appendStoredReadings(connection, context, { readings, today }),
  );
  // Entering a reading again pays nothing, so a failure to remove it is harmless.
  await callOrLog(context, screenTime.removeStoredReadings(shiftDate(today, -1)));
}

/** Waits for the store only when a reading is later than the stored expiry of a subscription. */
async function confirmRenewal(context, readings) {
  const entitlement = await context.database.read(getEntitlement);
  if (readings.some(({ readAt }) => hasExpired(entitlement, readAt))) {
    await resolvePendingRenewal(context);
  }
}

/** Resolves to `null` after a failure or the timeout. */
function callOrLog({ logger }, promise) {
  return pTimeout(promise, TIMEOUT_OPTIONS).catch((error) => {
    logger.logError('storedReadings', error);
    return null;
  });
}

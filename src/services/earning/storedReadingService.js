import { listDeferredRanges } from '../../models/deferredDateRangeModel';
import { getEntitlement } from '../../models/entitlementModel';
import { getToday } from '../system/clock';
import { resolveOrLog } from '../system/loggedCalls';
import { appendStoredReadings } from './storedReadingTransactions';

// Every write of a new date waits for these calls, so their timeout is short.
const CALL_OPTIONS = { scope: 'storedReadings', timeoutMs: 3000 };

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

/**
 * Enters the readings again if some could not be listed, or were waiting for the store. Resolves to
 * whether it did, which outdates the baselines.
 */
export async function enterDeferredReadings(context) {
  const { database, screenTime, clock } = context;
  if (screenTime.capabilities.reportsAppUsage) return false;
  const ranges = await database.readCached(listDeferredRanges);
  const { isLapseUnconfirmed } = await database.readCached(getEntitlement);
  if (ranges.length === 0 || isLapseUnconfirmed) return false;
  await enterReadingsBefore(context, getToday(clock));
  return true;
}

async function enterReadingsBefore(context, today) {
  const { database, screenTime } = context;
  const readings = await resolveOrLog(context, screenTime.listStoredReadings(), CALL_OPTIONS);
  const throughDate = await database.write((connection) =>
    appendStoredReadings(connection, context, { readings, today }),
  );
  if (throughDate === null || readings.length === 0) return;
  // Entering a reading again pays nothing, so a failure to remove it is harmless.
  await resolveOrLog(context, screenTime.removeStoredReadings(throughDate), CALL_OPTIONS);
}

import { DAILY_CREDITS } from '../../domain/credits';
import { appendEntry, hasEntry } from '../../models/ledgerEntryModel';
import { getProfile } from '../../models/profileModel';
import { createEntryTimestamp } from '../system/clock';
import { getGrantKey, isGrantDue, recordDate, recordGrant } from './calendarTransactions';
import { grantPreload } from './preloadTransactions';
import { enterStoredReadings } from './storedReadingService';

/** Grants the daily credits and any preload, if this is the first open of the date. */
export async function grantDailyCredits(context) {
  const { database, clock } = context;
  // The preload depends on what the earlier dates earned.
  await enterStoredReadings(context);
  await database.write(async (connection) => {
    const { at, date } = createEntryTimestamp(clock);
    if (await hasEntry(connection, getGrantKey(date))) return;
    await recordDate(connection, clock);
    const profile = await getProfile(connection);
    if (!profile.onboardingDone || !(await isGrantDue(connection, clock))) return;

    const idempotencyKey = getGrantKey(date);
    await recordGrant(connection, clock);
    await appendEntry(connection, {
      at,
      date,
      type: 'earn',
      amount: DAILY_CREDITS,
      idempotencyKey,
    });
    await grantPreload(connection, profile, { at, date });
  });
}

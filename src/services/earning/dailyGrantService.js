import { calculatePreload, DAILY_CREDITS, PRELOAD_DAY_COUNT } from '../../domain/credits';
import { shiftDate } from '../../domain/dates';
import { appendEntry, hasEntry } from '../../models/ledgerEntryModel';
import { sumEarnings } from '../../models/ledgerTotalModel';
import { getProfile } from '../../models/profileModel';
import { createEntryTimestamp } from '../system/clock';
import { getGrantKey, isGrantDue, recordDate, recordGrant } from './calendarTransactions';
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

async function grantPreload(connection, profile, { at, date }) {
  const week = { fromDate: shiftDate(date, -PRELOAD_DAY_COUNT), toDate: shiftDate(date, -1) };
  const earned = await sumEarnings(connection, week);
  const amount = calculatePreload({ ...profile, weekEarnedCredits: earned });
  if (amount === 0) return;
  const idempotencyKey = `preload:${date}`;
  await appendEntry(connection, { at, date, type: 'preload', amount, idempotencyKey });
}

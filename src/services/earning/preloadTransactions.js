import { calculatePreload, PRELOAD_DAY_COUNT } from '../../domain/credits';
import { shiftDate } from '../../domain/dates';
import { appendEntry } from '../../models/ledgerEntryModel';
import { sumEarnings } from '../../models/ledgerTotalModel';

/** Grants the preload of `date`, at most once, if the dates before it earned enough. */
export async function grantPreload(connection, profile, { at, date }) {
  const week = { fromDate: shiftDate(date, -PRELOAD_DAY_COUNT), toDate: shiftDate(date, -1) };
  const earned = await sumEarnings(connection, week);
  const amount = calculatePreload({ ...profile, weekEarnedCredits: earned });
  if (amount === 0) return;
  const idempotencyKey = `preload:${date}`;
  await appendEntry(connection, { at, date, type: 'preload', amount, idempotencyKey });
}

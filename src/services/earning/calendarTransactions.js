import { countDaysBetween, listDatesBefore, shiftDate } from '../../domain/dates';
import {
  closeDatesBefore,
  findLatestDate,
  insertDate,
  isDateClosed,
} from '../../models/calendarDayModel';
import { getProfile, updateProfile } from '../../models/profileModel';

// A larger jump can be a wrong clock. Closing every date that it skips would stop earning until the
// corrected clock caught up.
const MAX_CLOSED_GAP_DAYS = 7;

/** Records that the app has seen `today`, which closes the dates before it. */
export async function recordDate(connection, today) {
  const latestDate = await findLatestDate(connection, today);
  if (latestDate === null) {
    await correctFirstEarningDate(connection, today);
  } else if (latestDate !== today) {
    await recordSkippedDates(connection, latestDate, today);
  }
  if (latestDate !== today) await insertDate(connection, today);
  await closeDatesBefore(connection, today);
}

export async function isDateOpen(connection, profile, date) {
  return date >= profile.firstEarningDate && !(await isDateClosed(connection, date));
}

async function recordSkippedDates(connection, latestDate, today) {
  const jumpDays = countDaysBetween(latestDate, today);
  if (jumpDays > MAX_CLOSED_GAP_DAYS) return;
  for (const date of listDatesBefore(today, jumpDays - 1)) await insertDate(connection, date);
}

/** If the app was installed under a clock set far ahead, earning resumes the day after the fix. */
async function correctFirstEarningDate(connection, today) {
  const { firstEarningDate } = await getProfile(connection);
  if (countDaysBetween(today, firstEarningDate) > MAX_CLOSED_GAP_DAYS) {
    await updateProfile(connection, { firstEarningDate: shiftDate(today, 1) });
  }
}

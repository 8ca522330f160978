import { choosePeriodUnit, countDaysFrom, listPeriods } from '../../domain/periods';
import {
  getBalance,
  hasActivityBeyondDailyCredits,
  listCreditTotals,
  listEarningsByOrigin,
} from '../../models/ledgerTotalModel';
import { listOutageDatesWithoutUnlock } from '../../models/lockOutageModel';
import { getProfile } from '../../models/profileModel';
import { listUnlockTotals } from '../../models/unlockUsageModel';

/** Reads the figures of Stats from `fromDate` through `toDate`, which is today. */
export async function readStats(connection, { fromDate, toDate, firstLedgerDate, firstWeekday }) {
  const range = { fromDate, toDate, unit: choosePeriodUnit(fromDate, toDate), firstWeekday };
  const startDate = await findTrackingStart(connection, firstLedgerDate, toDate);
  const periods = await readPeriods(connection, range, startDate);
  const trackedPeriods = periods.filter((period) => period.trackedDayCount > 0);
  const trackedDayCount = sumField(trackedPeriods, 'trackedDayCount');
  const earned = sumField(periods, 'earned');
  const spent = sumField(periods, 'spent');
  const balance = await getBalance(connection);
  const origins = await listEarningsByOrigin(connection, range);
  return {
    unit: range.unit,
    // A whole day without an unlock is a result, even if the ledger holds only daily credits.
    hasActivity: startDate < toDate || (await hasActivityBeyondDailyCredits(connection)),
    // The days of the range on which Fairtime was in use, and their mean minutes unlocked or `null`.
    trackedDayCount,
    averageMinutes: calculateDailyMean(sumField(trackedPeriods, 'minutes'), trackedDayCount),
    outageDayCount: sumField(periods, 'outageDayCount'),
    startsBeforeInstallation: fromDate < startDate,
    totals: {
      earned,
      spent,
      minutes: sumField(periods, 'minutes'),
      unlockCount: sumField(periods, 'unlockCount'),
    },
    balance,
    carriedBalance: balance - earned + spent,
    periods,
    origins: origins.map((origin) => ({ ...origin, share: origin.amount / earned })),
  };
}

/**
 * Returns the first date of use. The first ledger entry marks the end of onboarding, unless a clock
 * that was set back dated it before the installation.
 */
async function findTrackingStart(connection, firstLedgerDate, today) {
  const { firstEarningDate } = await getProfile(connection);
  const startDate = firstLedgerDate > firstEarningDate ? firstLedgerDate : firstEarningDate;
  return startDate < today ? startDate : today;
}

/**
 * Adds the totals to each period. A day is tracked from `startDate` on, unless it has no unlock
 * because the lock was off. `minutesPerDay` is `null` in a period without a tracked day.
 */
async function readPeriods(connection, range, startDate) {
  const periods = listPeriods(range);
  const creditTotals = await listCreditTotals(connection, range);
  const unlockTotals = await listUnlockTotals(connection, periods);
  const outageDates = await listOutageDatesWithoutUnlock(connection, {
    fromDate: startDate > range.fromDate ? startDate : range.fromDate,
    toDate: range.toDate,
  });
  return periods.map((period, index) => {
    const rows = creditTotals.filter(({ date }) => date >= period.key && date <= period.toDate);
    const { minutes, unlockCount } = unlockTotals[index];
    const outageDayCount = outageDates.filter(
      (date) => date >= period.fromDate && date <= period.toDate,
    ).length;
    const trackedDayCount = countDaysFrom(startDate, period) - outageDayCount;
    return {
      ...period,
      trackedDayCount,
      outageDayCount,
      earned: sumField(rows, 'earned'),
      spent: sumField(rows, 'spent'),
      minutes,
      unlockCount,
      minutesPerDay: calculateDailyMean(minutes, trackedDayCount),
    };
  });
}

function calculateDailyMean(minutes, dayCount) {
  return dayCount > 0 ? Math.round(minutes / dayCount) : null;
}

function sumField(rows, field) {
  return rows.reduce((total, row) => total + row[field], 0);
}

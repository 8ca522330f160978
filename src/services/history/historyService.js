import { shiftDate } from '../../domain/dates';
import { AppError } from '../../domain/errors';
import { FREE_HISTORY_DAY_COUNT } from '../../domain/inputLimits';
import { choosePeriodUnit, listPeriods } from '../../domain/periods';
import { listEntries } from '../../models/ledgerEntryModel';
import {
  findFirstDate,
  hasActivityBeyondDailyCredits,
  listEarningsByOrigin,
  listTotals,
} from '../../models/ledgerTotalModel';
import { loadProStatus } from '../billing/entitlementTransactions';
import { getToday } from '../system/clock';

const ACTIVITY_PAGE_SIZE = 60;
const DAY_COUNT_BY_RANGE = { week: FREE_HISTORY_DAY_COUNT, month: 30 };

export const STATS_RANGES = ['week', 'month', 'all'];
export const FREE_STATS_RANGE = 'week';

/** Loads the ledger entries after the entry `cursor`, newest first. Free users get seven days. */
export function loadActivityPage(context, cursor) {
  const { database, clock } = context;
  return database.read(async (connection) => {
    const firstDate = (await findFirstDate(connection)) ?? '';
    const fromDate = (await loadProStatus(connection, context)).isPro
      ? firstDate
      : getRangeStart(FREE_STATS_RANGE, getToday(clock));
    const entries = await listEntries(connection, { fromDate, cursor, limit: ACTIVITY_PAGE_SIZE });
    return {
      entries,
      hasNextPage: entries.length === ACTIVITY_PAGE_SIZE,
      hasProOnlyEntries: firstDate !== '' && firstDate < fromDate,
    };
  });
}

/** Loads the totals of `range`, one of `STATS_RANGES`, by period and by origin. */
export function loadStats(context, { range, firstWeekday }) {
  const { database, clock } = context;
  return database.read(async (connection) => {
    if (range !== FREE_STATS_RANGE && !(await loadProStatus(connection, context)).isPro) {
      throw new AppError('PRO_REQUIRED', `Stats range "${range}" requires Pro`);
    }
    const toDate = getToday(clock);
    const fromDate = await findStatsStart(connection, range, toDate);
    const unit = choosePeriodUnit(fromDate, toDate);
    const periods = listPeriods({ fromDate, toDate, unit, firstWeekday });
    const periodTotals = await listTotals(connection, periods);
    const sumField = (field) => periodTotals.reduce((sum, totals) => sum + totals[field], 0);
    const earned = sumField('earned');
    const origins = await listEarningsByOrigin(connection, { fromDate, toDate });
    return {
      range,
      unit,
      hasActivity: await hasActivityBeyondDailyCredits(connection),
      totals: { earned, spent: sumField('spent'), minutes: sumField('minutes') },
      periods: periods.map((period, index) => ({
        ...period,
        ...periodTotals[index],
        minutesPerDay: Math.round(periodTotals[index].minutes / period.dayCount),
      })),
      origins: origins.map((origin) => ({ ...origin, share: origin.amount / earned })),
    };
  });
}

function getRangeStart(range, today) {
  return shiftDate(today, 1 - DAY_COUNT_BY_RANGE[range]);
}

/** All history spans at least a week, so that its chart never has a single bar. */
async function findStatsStart(connection, range, today) {
  if (range !== 'all') return getRangeStart(range, today);
  const weekStart = getRangeStart('week', today);
  const firstDate = await findFirstDate(connection);
  return firstDate !== null && firstDate < weekStart ? firstDate : weekStart;
}

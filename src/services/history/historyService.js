import { shiftDate } from '../../domain/dates';
import { AppError } from '../../domain/errors';
import { FREE_HISTORY_DAY_COUNT } from '../../domain/inputLimits';
import { listEntries } from '../../models/ledgerEntryModel';
import { findFirstDate, getBalanceBefore } from '../../models/ledgerTotalModel';
import { loadProStatus } from '../billing/entitlementTransactions';
import { getToday } from '../system/clock';
import { readStats } from './statsTransactions';

const ACTIVITY_PAGE_SIZE = 60;
const DAY_COUNT_BY_RANGE = { week: FREE_HISTORY_DAY_COUNT, month: 30 };

export const STATS_RANGES = ['week', 'month', 'all'];
export const FREE_STATS_RANGE = 'week';

/**
 * Loads the ledger entries after the entry `cursor`, newest first. Free users get seven days, and
 * `carriedBalance` stands for the earlier entries. It is `null` if no entry is hidden.
 */
export function loadActivityPage(context, cursor) {
  const { database, clock } = context;
  return database.read(async (connection) => {
    const firstDate = (await findFirstDate(connection)) ?? '';
    const fromDate = (await loadProStatus(connection, context)).isPro
      ? firstDate
      : getRangeStart(FREE_STATS_RANGE, getToday(clock));
    const entries = await listEntries(connection, { fromDate, cursor, limit: ACTIVITY_PAGE_SIZE });
    const hasProOnlyEntries = firstDate !== '' && firstDate < fromDate;
    return {
      entries,
      hasNextPage: entries.length === ACTIVITY_PAGE_SIZE,
      carriedBalance: hasProOnlyEntries ? await getBalanceBefore(connection, fromDate) : null,
    };
  });
}

/** Loads the figures of `range`, one of `STATS_RANGES`. `readStats` documents them. */
export function loadStats(context, { range, firstWeekday }) {
  const { database, clock } = context;
  return database.read(async (connection) => {
    if (range !== FREE_STATS_RANGE && !(await loadProStatus(connection, context)).isPro) {
      throw new AppError('PRO_REQUIRED', `Stats range "${range}" requires Pro`);
    }
    const toDate = getToday(clock);
    const firstLedgerDate = (await findFirstDate(connection)) ?? toDate;
    const fromDate = getStatsStart(range, firstLedgerDate, toDate);
    const stats = await readStats(connection, { fromDate, toDate, firstLedgerDate, firstWeekday });
    return { range, ...stats };
  });
}

function getRangeStart(range, today) {
  return shiftDate(today, 1 - DAY_COUNT_BY_RANGE[range]);
}

/** All history spans at least a week, so that its chart never has a single bar. */
function getStatsStart(range, firstLedgerDate, today) {
  if (range !== 'all') return getRangeStart(range, today);
  const weekStart = getRangeStart('week', today);
  return firstLedgerDate < weekStart ? firstLedgerDate : weekStart;
}

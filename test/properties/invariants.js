import { getRemainingMs } from '../../src/services/system/clock';
import { querySessions } from '../support/storedData';

// The actions keep the daily target at 60 Credits or less. Rounding adds at most 2 to its 150%.
const MAX_SOURCE_CREDITS_PER_DATE = 92;

/** After an open, the apps are unlocked exactly during a paid session, whose end is scheduled. */
export function expectShieldToMatchSession({ context, state }) {
  const session = querySessions(context).find((candidate) => candidate.state === 'active');
  expect(context.screenTime.isShielded('Clips')).toBe(!session);
  if (!session) return;
  const remainingMs = getRemainingMs(context.clock, session);
  expect(session.cost).toBeGreaterThan(0);
  expect(remainingMs).toBeGreaterThan(0);
  expect(state.screenTime.schedule.endAt).toBe(context.clock.getNowMs() + remainingMs);
}

export function expectDailyLimitsToHold({ databaseFile }) {
  const repeatedEntries = databaseFile.query(
    `SELECT date, type, ruleId FROM ledgerEntry
     WHERE type IN ('earn', 'preload') AND (sourceId IS NULL OR ruleId IS NOT NULL)
     GROUP BY date, type, ruleId HAVING count(*) > 1`,
  );
  const overpaidDates = databaseFile.query(
    `SELECT date, sum(amount) FROM ledgerEntry WHERE sourceId IS NOT NULL AND ruleId IS NULL
     GROUP BY date HAVING sum(amount) > ${MAX_SOURCE_CREDITS_PER_DATE}`,
  );
  expect({ repeatedEntries, overpaidDates }).toEqual({ repeatedEntries: [], overpaidDates: [] });
}

/** Each minute in an app counts for at most one source. */
export function expectAppTimeCountedOnce({ context, state }, date) {
  const usedMinutes = Object.values(state.screenTime.minutesByDate[date] ?? {});
  const [{ countedMinutes }] = context.databaseFile.query(
    "SELECT total(value) AS countedMinutes FROM dailyMetric WHERE sourceKind = 'appTime' AND date = ?",
    [date],
  );
  expect(countedMinutes).toBeLessThanOrEqual(usedMinutes.reduce((sum, value) => sum + value, 0));
}

/** Returns a function to call after each action. It checks that no closed date has earned since. */
export function createClosedDateCheck({ databaseFile }) {
  let closedDates = [];
  let lastSequence = 0;
  return function expectClosedDatesUnchanged() {
    const newEarnings = databaseFile.query(
      "SELECT sequence, date FROM ledgerEntry WHERE sequence > ? AND type IN ('earn', 'preload')",
      [lastSequence],
    );
    expect(newEarnings.filter(({ date }) => closedDates.includes(date))).toEqual([]);
    lastSequence = newEarnings.at(-1)?.sequence ?? lastSequence;
    closedDates = databaseFile.query('SELECT date FROM calendarDay WHERE isClosed').map(getDate);
  };
}

function getDate(row) {
  return row.date;
}

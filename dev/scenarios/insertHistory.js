import { shiftDate } from '../../src/domain/dates';
import { getToday } from '../../src/services/system/clock';

// Each day has 40 entries: the daily credits, 34 earnings over all sources, and 5 unlocks.
const INSERT_LEDGER = `
  WITH RECURSIVE slot(slotIndex) AS (SELECT 0 UNION ALL SELECT slotIndex + 1 FROM slot WHERE slotIndex < 39)
  INSERT INTO ledgerEntry (at, date, type, sourceId, sourceKind, amount, minutes, idempotencyKey)
  SELECT
    startMs + (420 + slotIndex * 20) * 60000,
    date,
    iif(slotIndex > 34, 'spend', 'earn'),
    earnSource.id,
    earnSource.kind,
    CASE
      WHEN slotIndex = 0 THEN 10
      WHEN slotIndex > 34 THEN -unlockMinutes
      ELSE 1 + (earnSource.rowid <= extraSourceCount) + (slotIndex = 6) * (dayIndex % 7)
    END,
    iif(slotIndex > 34, unlockMinutes, 0),
    CASE
      WHEN slotIndex = 0 THEN 'dailyCredits:' || date
      WHEN slotIndex > 34 THEN 'purchase:' || date || ':' || slotIndex
    END
  FROM historyDay CROSS JOIN slot
  LEFT JOIN earnSource ON slotIndex BETWEEN 1 AND 34 AND earnSource.rowid = slotIndex % 10 + 1
  ORDER BY dayIndex, slotIndex`;

const INSERT_OTHER_TABLES = `
  INSERT OR IGNORE INTO calendarDay (date, isClosed) SELECT date, 1 FROM historyDay;

  INSERT OR REPLACE INTO dailyMetric (date, sourceId, sourceKind, value, verified, fetchedAt)
  SELECT date, id, kind, round(goal * (0.6 + dayIndex % 7 / 10.0)), 1, startMs + 3 * 86400000
  FROM historyDay CROSS JOIN earnSource;

  INSERT INTO unlockSession (
    id, startAt, endAt, anchorUptimeMs, endUptimeMs, minutes, cost, pendingMinutes, pendingCost, state
  )
  SELECT id, at, at + minutes * 60000, 0, minutes * 60000, minutes, -amount, 0, 0, 'ended'
  FROM ledgerEntry WHERE type = 'spend' AND date IN (SELECT date FROM historyDay);

  INSERT INTO breathworkSession (id, startAt, date, lengthMin, completed)
  SELECT 'history:' || date, startMs, date, 5, 1 FROM historyDay;

  UPDATE profile SET firstEarningDate = (SELECT min(date) FROM historyDay);
  UPDATE earnSource SET baselineDate = NULL;
  DROP TABLE historyDay;`;

/**
 * Fills the `dayCount` days before today in SQL, because replaying years through the services would
 * take minutes. The ledger's triggers still check every entry.
 */
export async function insertHistory({ databaseFile, clock }, dayCount) {
  const firstDate = shiftDate(getToday(clock), -dayCount);
  const connection = await databaseFile.open();
  await connection.execAsync(`
      CREATE TABLE historyDay AS
      WITH RECURSIVE day(dayIndex) AS (
        SELECT 0 UNION ALL SELECT dayIndex + 1 FROM day WHERE dayIndex < ${dayCount - 1}
      )
      SELECT
        dayIndex,
        date('${firstDate}', dayIndex || ' days') AS date,
        unixepoch('${firstDate}', dayIndex || ' days') * 1000 + ${new Date().getTimezoneOffset()} * 60000 AS startMs,
        iif(dayIndex % 3 = 2, 15, 10) AS unlockMinutes,
        4 + dayIndex / 30 % 5 AS extraSourceCount
      FROM day`);
  await connection.execAsync(INSERT_LEDGER);
  await connection.execAsync(INSERT_OTHER_TABLES);
}

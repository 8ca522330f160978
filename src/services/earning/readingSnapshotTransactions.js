import { BASELINE_DAY_COUNT } from '../../domain/baseline';
import { shiftDate } from '../../domain/dates';
import { findBackgroundError, hasRecentData, listEarningSources } from '../../domain/reading';
import { listAwayEarnings } from '../../models/awayEarningModel';
import { getLastBackgroundRunTime } from '../../models/backgroundRunModel';
import { countMetricDays } from '../../models/dailyMetricModel';

/** Loads what the screens show about the reading of the evaluated `day`'s sources. */
export async function loadReadingSnapshot(connection, { status }, day) {
  const { sources, today } = day;
  const deviceStatus = status.getState();
  const dayCounts = await countMetricDays(connection, {
    sourceIds: sources.map((source) => source.id),
    fromDate: shiftDate(today, -BASELINE_DAY_COUNT),
    toDate: today,
  });

  function describeReading(source) {
    const breakdown = deviceStatus.breakdownsBySourceId[source.id];
    const sourceDayCounts = dayCounts.find(({ sourceId }) => sourceId === source.id);
    return {
      // Today's amount by recorder or app, with what was left out.
      breakdown: breakdown?.date === today ? breakdown.rows : [],
      // The time from which newly chosen apps count, if today's earlier use is left out.
      countsFromMs: source.usageOffsetDate === today ? source.usageCountsFromMs : null,
      hasRecentData: hasRecentData(source, sourceDayCounts, today),
      backgroundError: findBackgroundError(source, deviceStatus),
      needsReselection: deviceStatus.voidedSourceIds.includes(source.id),
    };
  }

  return {
    readingBySourceId: Object.fromEntries(
      sources.map((source) => [source.id, describeReading(source)]),
    ),
    // The health and app-time sources that have to be read before midnight.
    earningSources: listEarningSources(day),
    // The `{ origin, amount }` earned in the background that Home has yet to report.
    awayEarnings: await listAwayEarnings(connection),
    lastBackgroundRunAt: await getLastBackgroundRunTime(connection),
  };
}

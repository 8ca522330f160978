import { BASELINE_DAY_COUNT, calculateBaseline } from '../../domain/baseline';
import { listDatesBefore, MINUTE_MS } from '../../domain/dates';
import { coversTime } from '../../domain/entitlement';
import { countMetricDays, saveMetrics } from '../../models/dailyMetricModel';
import { listSources, updateSource } from '../../models/earnSourceModel';
import { loadTrustedTime } from '../system/trustedTimeTransactions';
import { loadBaselineDays } from './baselineTransactions';
import { listDateRanges } from './calendarTransactions';
import { appendDueEarnings, loadEarningDay, loadEarningInputs } from './earningTransactions';

/** Loads the evaluated day, with what a refresh needs to decide on its reads. */
export async function loadReadingPlan(connection, context) {
  const day = await loadEarningDay(connection, context);
  const pastDates = listDatesBefore(day.today, BASELINE_DAY_COUNT);
  const dayCounts = await countMetricDays(connection, {
    sourceIds: day.sources.map((source) => source.id),
    fromDate: pastDates[0],
    toDate: pastDates.at(-1),
  });
  return {
    ...day,
    // The 14 dates before today, then today.
    dateRanges: await listDateRanges(connection, [...pastDates, day.today]),
    sourceIdsWithHistory: dayCounts
      .filter((counts) => counts.measuredDayCount > 0)
      .map((counts) => counts.sourceId),
    clockSkewMs: await loadClockSkewMs(connection, context.clock),
  };
}

/** Returns how far a clock change has moved the wall clock ahead of the trusted time. */
export async function loadClockSkewMs(connection, clock) {
  const wallTimeMs = clock.getNowMs();
  const { nowMs } = await loadTrustedTime(connection, clock);
  // The two times are read a moment apart, and a clock change is over a minute.
  return Math.abs(wallTimeMs - nowMs) < MINUTE_MS ? 0 : wallTimeMs - nowMs;
}

/**
 * Stores results of `readSource`. One that started before midnight and ended after it is paid for
 * its own date. Resolves to the Credits earned in that way.
 */
export async function storeReadings(connection, context, { readings, today }) {
  const currentReadings = await dropOutdatedReadings(connection, readings, today);
  if (currentReadings.length === 0) return 0;
  await saveMetrics(connection, currentReadings.flatMap(listReadingMetrics));
  let credits = 0;
  for (const reading of currentReadings) {
    const { source, date, history, canEarn } = reading;
    if (history || date !== today) {
      const historyReadDate = history ? date : source.historyReadDate;
      await updateSource(connection, source.id, { baselineDate: null, historyReadDate });
    }
    if (canEarn && date < today) {
      const inputs = await loadEarningInputs(connection, context, date);
      const isPro = coversTime(inputs.entitlement, reading.readAt);
      credits += await appendPastEarnings(connection, { ...inputs, isPro }, reading);
    }
  }
  return credits;
}

/** Stores the time of `readings` that found the value that is already stored. */
export async function storeUnchangedReadings(connection, readings) {
  await saveMetrics(
    connection,
    readings.map(({ source, date, readAt }) => ({ source, date, value: null, fetchedAt: readAt })),
  );
}

/**
 * Pays one source and its rules for a reading that was taken on the past `date`, at that date's
 * baseline. `inputs` are that date's, with the Pro status at `readAt`. Resolves to the Credits earned.
 */
export async function appendPastEarnings(connection, inputs, { source, date, value, readAt }) {
  const { [source.id]: days } = await loadBaselineDays(connection, [source], date);
  const dailyValues = days.map((day) => day.value);
  // The stored values can have been read after midnight, so only this reading's is used.
  const sources = inputs.sources.map((stored) =>
    stored.id === source.id
      ? { ...stored, value, baseline: calculateBaseline({ dailyValues, goal: stored.goal }) }
      : { ...stored, value: null },
  );
  const pastInputs = { ...inputs, sources, isTodayOpen: true, isRenewalPending: false };
  return appendDueEarnings(connection, pastInputs, readAt);
}

/** Drops the readings of a source whose apps were changed while it was read. */
async function dropOutdatedReadings(connection, readings, today) {
  const sources = await listSources(connection, today);
  return readings.filter(({ source }) => {
    const { appSelectionToken, appsSelectedAt } = sources.find(({ id }) => id === source.id);
    return (
      appSelectionToken === source.appSelectionToken && appsSelectedAt === source.appsSelectedAt
    );
  });
}

function listReadingMetrics({ source, date, value, history, readAt }) {
  return [...(history ?? []), { date, value }].map((day) => ({
    ...day,
    source,
    fetchedAt: readAt,
  }));
}

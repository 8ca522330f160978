import { applyUsageOffset, countMinutes, createUnnamedRow } from '../../domain/appUsage';
import { BASELINE_DAY_COUNT } from '../../domain/baseline';
import { getLocalDate, listDatesBefore } from '../../domain/dates';
import { addAwayEarnings, getLastLedgerSequence } from '../../models/awayEarningModel';
import { saveMetrics } from '../../models/dailyMetricModel';
import { listSources, updateSource } from '../../models/earnSourceModel';
import { isDateOpen } from './calendarTransactions';
import { appendPastEarnings } from './readingTransactions';

/**
 * Stores and pays results of `screenTime.listStoredReadings`, oldest first, so that each date has
 * its own baseline.
 */
export async function appendStoredReadings(connection, context, { readings, today }) {
  const sources = (await listSources(connection, today)).filter(
    (source) => source.appSelectionToken !== null,
  );
  if (sources.length === 0) return;
  const sequence = await getLastLedgerSequence(connection);
  await saveUnusedDays(connection, context, { sources, today });

  for (const { sourceId, token, date, minutes, readAt } of sortByTime(readings)) {
    const source = sources.find(({ id }) => id === sourceId);
    if (source?.appSelectionToken !== token) continue;
    const value = countMinutes(applyUsageOffset(source, date, [createUnnamedRow(minutes)]));
    await saveMetrics(connection, [{ source, date, value, fetchedAt: readAt }]);
    await updateSource(connection, sourceId, { baselineDate: null });
    if (await isDateOpen(connection, context.clock, date)) {
      await appendPastEarnings(connection, context, { sourceId, date, readAt });
    }
  }
  await addAwayEarnings(connection, sequence);
}

/** The extension stores nothing on a date without use, which an open would have measured as 0. */
async function saveUnusedDays(connection, { clock }, { sources, today }) {
  const metrics = [];
  for (const date of listDatesBefore(today, BASELINE_DAY_COUNT)) {
    if (!(await isDateOpen(connection, clock, date))) continue;
    for (const source of sources) {
      if (getLocalDate(source.appsSelectedAt) >= date) continue;
      metrics.push({ source, date, value: 0, fetchedAt: clock.getNowMs() });
    }
  }
  if (metrics.length > 0) await saveMetrics(connection, metrics);
}

function sortByTime(readings) {
  return [...readings].sort((first, second) => first.readAt - second.readAt);
}

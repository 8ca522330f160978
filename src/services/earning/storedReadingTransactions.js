import { applyUsageOffset, countMinutes, createUnnamedRow } from '../../domain/appUsage';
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
  const sources = await listSources(connection, today);
  const sequence = await getLastLedgerSequence(connection);

  for (const { sourceId, token, date, minutes, readAt } of sortByTime(readings)) {
    const source = sources.find(({ id }) => id === sourceId);
    if (source.appSelectionToken !== token) continue;
    const value = countMinutes(applyUsageOffset(source, date, [createUnnamedRow(minutes)]));
    await saveMetrics(connection, [{ source, date, value, fetchedAt: readAt }]);
    await updateSource(connection, sourceId, { baselineDate: null });
    if (await isDateOpen(connection, context.clock, date)) {
      await appendPastEarnings(connection, context, { source, date, value, readAt });
    }
  }
  await addAwayEarnings(connection, sequence);
}

function sortByTime(readings) {
  return [...readings].sort((first, second) => first.readAt - second.readAt);
}

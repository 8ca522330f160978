import pTimeout from 'p-timeout';

import { getLocalDate, shiftDate } from '../../domain/dates';
import { isAppTimeSource } from '../../domain/sources';
import { READ_TIMEOUT_MS } from '../system/accessService';

/**
 * Reads the stored `baselineDays` that may be incomplete, then today. Resolves to the `history`
 * metrics that could be read, and to today's `metric` or `null` if that read failed.
 */
export async function readSourceMetrics(context, source, baselineDays, today) {
  const readMetricOrNull = (date) =>
    readMetric(context, source, date).catch((error) => {
      context.logger.logError('refresh', error);
      return null;
    });
  const dates = baselineDays.filter((day) => needsRead(day, today)).map((day) => day.date);
  const history = (await Promise.all(dates.map(readMetricOrNull))).filter(Boolean);
  return { history, metric: await readMetricOrNull(today) };
}

/** A past day is read again once a day while it is empty or a watch may still sync data for it. */
function needsRead({ date, value, fetchedAt }, today) {
  if (fetchedAt === null) return true;
  const fetchedDate = getLocalDate(fetchedAt);
  return fetchedDate !== today && (value === null || fetchedDate <= shiftDate(date, 1));
}

async function readMetric(context, source, date) {
  const readValue = isAppTimeSource(source) ? readUsageMinutes : readHealthValue;
  const value = await pTimeout(readValue(context, source, date), { milliseconds: READ_TIMEOUT_MS });
  return { source, date, value, fetchedAt: context.clock.getNowMs() };
}

async function readUsageMinutes({ screenTime }, source, date) {
  const minutes = await screenTime.usage(source.appSelectionToken, date);
  if (minutes === null || source.usageOffsetDate !== date) return minutes;
  return Math.max(0, minutes + source.usageOffsetMin);
}

async function readHealthValue({ healthSource }, source, date) {
  const reading = await healthSource.readDaily(source.kind, date);
  if (!reading.verified) throw new Error(`No verified ${source.kind} reading for ${date}`);
  return reading.value;
}

import { shiftDate } from '../../domain/dates';
import { isAppTimeSource } from '../../domain/sources';
import { listLastPaymentTimes } from '../../models/sourcePaymentModel';
import { getToday } from '../system/clock';
import { readUsageDays } from './usageReadService';

/**
 * Reads `source` for the date of `plan`, in one range with the 14 dates before it if
 * `includesHistory`. Resolves to `{ source, date, value, breakdown, history, readAt, canEarn }`,
 * where `history` holds the past days with data, or is `null` if they were not read.
 */
export async function readSource(context, plan, source, includesHistory) {
  if (!includesHistory) return readRange(context, plan, source, false);
  try {
    return await readRange(context, plan, source, true);
  } catch (error) {
    // A history that is too large for the timeout or the quota must not stop today from earning.
    context.logger.logError('refresh', error);
    return readRange(context, plan, source, false);
  }
}

async function readRange(context, plan, source, includesHistory) {
  const readAt = context.clock.getNowMs();
  const canEarn = plan.isTodayOpen && getToday(context.clock) === plan.today;
  const dateRanges = includesHistory ? plan.dateRanges : plan.dateRanges.slice(-1);
  const days = isAppTimeSource(source)
    ? await readUsageDays(
        context,
        source,
        dateRanges.map((range) => narrowRange(range, plan.clockSkewMs)),
      )
    : await readHealthDays(context, source, dateRanges);
  const history = includesHistory ? days.slice(0, -1).filter((day) => day.value !== null) : null;
  return { ...days.at(-1), source, history, readAt, canEarn };
}

/**
 * Android moves its usage events with a clock change, so a forward change carries paid minutes into
 * a later date. The result starts after them.
 */
function narrowRange(range, clockSkewMs) {
  return { ...range, startMs: range.startMs + Math.max(0, clockSkewMs) };
}

async function readHealthDays(context, { id, kind }, dateRanges) {
  // Only sleep moves to a later date, when its night goes on after a payment.
  const paidAtTimes = kind === 'sleep' ? await loadPaidAtTimes(context, id, dateRanges) : [];
  const days = await context.healthSource.readDays(kind, dateRanges, { paidAtTimes });
  if (days === 'denied') throw new Error(`healthSource.readDays returned "denied" for ${kind}`);
  return days;
}

/** Resolves to the time of the source's last payment on the date before each of `dateRanges`. */
function loadPaidAtTimes({ database }, sourceId, dateRanges) {
  const [fromDate, toDate] = [dateRanges[0], dateRanges.at(-1)].map(({ date }) =>
    shiftDate(date, -1),
  );
  return database.readCached((connection) =>
    listLastPaymentTimes(connection, { sourceId, fromDate, toDate }),
  );
}

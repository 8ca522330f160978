// A range is `{ fromDate, toDate, settings }`: past dates that stored readings can still pay, and the
// `{ profile, entitlement, sources, rules }` that applied on them. It is stored as deferred when the
// readings cannot be listed or wait for the store, so that its dates can close meanwhile.

import { applyUsageOffset, countMinutes, createUnnamedRow } from '../../domain/appUsage';
import { getLocalDate, shiftDate } from '../../domain/dates';
import { isEnabledWithPro } from '../../domain/earningDay';
import { evaluatePastProStatus } from '../../domain/entitlement';
import { addAwayEarnings, getLastLedgerSequence } from '../../models/awayEarningModel';
import { getCalendar } from '../../models/calendarDayModel';
import { saveMetrics } from '../../models/dailyMetricModel';
import {
  listDeferredRanges,
  removeDeferredRanges,
  saveDeferredRange,
} from '../../models/deferredDateRangeModel';
import { updateSource } from '../../models/earnSourceModel';
import { hasEntry } from '../../models/ledgerEntryModel';
import { createEntryTimestamp } from '../system/clock';
import { loadTrustedTime } from '../system/trustedTimeTransactions';
import { getGrantKey } from './calendarTransactions';
import { loadEarningInputs } from './earningTransactions';
import { grantPreload } from './preloadTransactions';
import { appendPastEarnings } from './readingTransactions';

/**
 * Stores and pays the result of `screenTime.listStoredReadings`, which is `null` after a failure.
 * Resolves to the date through which the readings are no longer needed, or `null`.
 */
export async function appendStoredReadings(connection, context, { readings, today }) {
  const inputs = await loadEarningInputs(connection, context, today);
  const openRange = await loadOpenRange(connection, inputs);
  const ranges = [...(await listDeferredRanges(connection)), ...(openRange ? [openRange] : [])];
  const isComplete =
    readings !== null && (await appendReadings(connection, context, { readings, ranges, inputs }));
  if (!isComplete) {
    if (openRange) await saveDeferredRange(connection, openRange);
    return null;
  }
  await removeDeferredRanges(connection);
  // Under a clock set forward, the trusted date's count has to continue after the correction.
  const { nowMs } = await loadTrustedTime(connection, context.clock);
  return shiftDate(getLocalDate(nowMs), -1);
}

/** Returns the range of the open dates before today, or `null`. */
async function loadOpenRange(connection, { today, profile, entitlement, sources, rules }) {
  const { currentDate } = await getCalendar(connection);
  if (currentDate >= today) return null;
  const settings = { profile, entitlement, sources, rules };
  return { fromDate: currentDate, toDate: shiftDate(today, -1), settings };
}

/** Pays oldest first, so that each date has its own baseline. Resolves to whether none has to wait. */
async function appendReadings(connection, context, { readings, ranges, inputs }) {
  const sequence = await getLastLedgerSequence(connection);
  let isComplete = true;
  let credits = 0;
  for (const storedReading of sortByTime(readings)) {
    const { date, readAt } = storedReading;
    const range = ranges.findLast(({ fromDate, toDate }) => fromDate <= date && date <= toDate);
    const reading = await saveReading(connection, storedReading, range?.settings ?? inputs);
    if (!reading || !range) continue;
    const { settings } = range;
    const entitlements = { earlier: settings.entitlement, current: inputs.entitlement };
    const isPro = evaluatePastProStatus(entitlements, readAt);
    if (isPro === null) isComplete = false;
    if (isPro) credits += await payReading(connection, context, reading, settings);
  }
  if (credits > 0) {
    await addAwayEarnings(connection, sequence);
    await grantLatePreload(connection, context.clock, inputs.profile);
  }
  return isComplete;
}

/** Resolves to `{ source, date, value, readAt }`, or to `null` for a reading of replaced apps. */
async function saveReading(connection, { sourceId, token, date, minutes, readAt }, { sources }) {
  const source = sources.find(({ id }) => id === sourceId);
  const isIncludedInOffset = source.usageOffsetDate === date && readAt < source.appsSelectedAt;
  if (source.appSelectionToken !== token || isIncludedInOffset) return null;
  const value = countMinutes(applyUsageOffset(source, date, [createUnnamedRow(minutes)]));
  await saveMetrics(connection, [{ source, date, value, fetchedAt: readAt }]);
  await updateSource(connection, sourceId, { baselineDate: null });
  return { source, date, value, readAt };
}

async function payReading(connection, context, reading, settings) {
  const inputs = await loadEarningInputs(connection, context, reading.date);
  const sources = inputs.sources.map(({ id, paidCredits }) => {
    const source = settings.sources.find((item) => item.id === id);
    return { ...source, paidCredits, enabled: isEnabledWithPro(source) };
  });
  return appendPastEarnings(connection, { ...inputs, ...settings, sources, isPro: true }, reading);
}

/** The first open of today has decided the preload without the readings that were deferred. */
async function grantLatePreload(connection, clock, profile) {
  const timestamp = createEntryTimestamp(clock);
  if (await hasEntry(connection, getGrantKey(timestamp.date))) {
    await grantPreload(connection, profile, timestamp);
  }
}

function sortByTime(readings) {
  return [...readings].sort((first, second) => first.readAt - second.readAt);
}

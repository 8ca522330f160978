import { getLocalDate, shiftDate } from '../domain/dates';
import { findAccessProblem, isAppTimeSource, isHealthSource } from '../domain/sources';
import { saveMetric } from '../models/dailyMetricModel';
import { listSources, updateSource } from '../models/earnSourceModel';
import { applyTimeout, settleAll } from '../utils/async';
import { READ_TIMEOUT_MS, readHealthAccess, readScreenTimeAccess } from './accessService';
import { listBaselineDays } from './baselineService';
import { getToday } from './clockService';
import { changeAndBookEarnings } from './earningService';

/**
 * Reads every health and app-time source and books what it earned. A failed or slow read keeps the
 * stored metric, marks its source in `failedSourceIds`, and delays no other source. Resolves to the
 * Credits booked.
 */
export async function refreshEarnings(context) {
  const today = getToday(context.clock);
  const sources = await context.database.read((connection) => listSources(connection, today));
  const appTimeSources = sources.filter(hasSelectedApps);
  const amounts = await settleAll([
    changeAndBookEarnings(context),
    refreshSourceGroup(context, appTimeSources, today, prepareUsageReads),
    refreshSourceGroup(context, sources.filter(isHealthSource), today, readHealthAccess),
  ]);
  return sumAmounts(amounts);
}

/** Makes the system measure exactly the stored app selections. */
export function trackSelectedApps(context) {
  const { database, screenTime, clock } = context;
  // Reading inside the queue guarantees that no monitor starts after "Delete all data".
  return context.enqueueSystemTask(async () => {
    const sources = await database.read((connection) => listSources(connection, getToday(clock)));
    const selections = sources
      .filter(hasSelectedApps)
      .map((source) => ({ sourceId: source.id, token: source.appSelectionToken }));
    await applyTimeout(screenTime.trackUsage(selections), READ_TIMEOUT_MS);
  });
}

/** Resolves to the Credits booked. */
export async function refreshSource(context, source, today) {
  await storeMissingHistory(context, source, today);
  const metric = await readMetric(context, source, today).catch(() => null);
  setSourcesFailed(context, [source], metric === null);
  if (!metric) return 0;
  return changeAndBookEarnings(context, (connection) => saveMetric(connection, metric));
}

function hasSelectedApps(source) {
  return source.appSelectionToken !== null;
}

async function prepareUsageReads(context) {
  const { isGranted } = await readScreenTimeAccess(context);
  if (isGranted) await trackSelectedApps(context);
}

async function refreshSourceGroup(context, sources, today, prepareReads) {
  try {
    await prepareReads(context);
  } catch {
    setSourcesFailed(context, sources, true);
    return 0;
  }
  const deviceStatus = context.status.getState();
  const readableSources = sources.filter((source) => !findAccessProblem(source, deviceStatus));
  return sumAmounts(
    await settleAll(readableSources.map((source) => refreshSource(context, source, today))),
  );
}

async function storeMissingHistory(context, source, today) {
  const { database } = context;
  const days = await database.read((connection) => listBaselineDays(connection, source.id, today));
  const results = await Promise.allSettled(
    days.filter((day) => needsRead(day, today)).map((day) => readMetric(context, source, day.date)),
  );
  const metrics = results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
  if (metrics.length === 0) return;
  await database.write(async (connection) => {
    for (const metric of metrics) await saveMetric(connection, metric);
    // The next booking recomputes the baseline from the new history.
    await updateSource(connection, source.id, { baselineDate: null });
  });
}

/** A past day is read again once a day while it is empty or a watch may still sync data for it. */
function needsRead({ date, value, fetchedAt }, today) {
  if (fetchedAt === null) return true;
  const fetchedDate = getLocalDate(fetchedAt);
  return fetchedDate !== today && (value === null || fetchedDate <= shiftDate(date, 1));
}

async function readMetric(context, source, date) {
  const readValue = isAppTimeSource(source) ? readUsageMinutes : readHealthValue;
  const value = await applyTimeout(readValue(context, source, date), READ_TIMEOUT_MS);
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

function setSourcesFailed({ status }, sources, hasFailed) {
  const sourceIds = sources.map((source) => source.id);
  const otherIds = status.getState().failedSourceIds.filter((id) => !sourceIds.includes(id));
  status.update({ failedSourceIds: hasFailed ? [...otherIds, ...sourceIds] : otherIds });
}

function sumAmounts(amounts) {
  return amounts.reduce((total, amount) => total + amount, 0);
}

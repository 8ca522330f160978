import { getLocalDate, MINUTE_MS } from '../../domain/dates';
import { buildThreshold } from './monitors';
import { getSelectionSummary } from './selection';
import { createUsageCounter, hasBurst, USAGE_STEP_MINUTES } from './usageCounter';
import { createUsageRecords, filterReadings, getUsageActivityName } from './usageRecords';

const MAX_THRESHOLD_MINUTES = 180;
// iOS can restore the shield, and report a threshold, slightly after the end of an unlock.
const RELOCK_DELAY_MS = MINUTE_MS;
const DAILY_SCHEDULE = {
  intervalStart: { hour: 0, minute: 0, second: 0 },
  intervalEnd: { hour: 23, minute: 59, second: 59 },
  repeats: true,
};

/** Measures app time from threshold events, because iOS gives an app no usage totals. */
export function createUsageMonitors({ deviceActivity, monitors, clock, isSelectionValid }) {
  const { loadRecords, saveRecords, excludeUsageUntil } = createUsageRecords({
    deviceActivity,
    clock,
  });
  const getToday = () => getLocalDate(clock.getNowMs());

  async function trackUsage(selections) {
    // An event with an empty selection would measure the use of every app.
    const measurableSelections = selections.filter(
      ({ token }) => getSelectionSummary(deviceActivity, token).appCount > 0,
    );
    untrackOtherSelections(measurableSelections);
    for (const selection of measurableSelections) {
      if (isSelectionValid(selection.token) && needsRegistration(selection)) {
        await registerSelection(selection);
      }
    }
  }

  /** Answers for today only. Earlier dates are handed over by `listStoredReadings`. */
  function readUsage(token, date) {
    if (date !== getToday()) return null;
    const record = loadRecords().find((item) => item.isTracked && item.token === token);
    if (!record) return null;
    return record.counter.readingsByDate[date]?.minutes ?? (isSelectionValid(token) ? 0 : null);
  }

  function listStoredReadings() {
    const today = getToday();
    return loadRecords()
      .flatMap(({ sourceId, token, counter }) =>
        Object.entries(counter.readingsByDate).map(([date, { minutes, readAt }]) => ({
          sourceId,
          token,
          date,
          minutes,
          readAt,
        })),
      )
      .filter(({ date }) => date < today)
      .sort((first, second) => first.readAt - second.readAt);
  }

  function removeStoredReadings(throughDate) {
    const today = getToday();
    const isDateKept = (date) => date > throughDate || date >= today;
    saveRecords(loadRecords().map((record) => filterReadings(record, isDateKept)));
  }

  /**
   * iOS hides a category's members, so an earning app can be inside a locked one. Such an app is
   * usable only during an unlock, so no app time counts while a category is unlocked.
   */
  function recordUnlock(endAt, blockSetToken) {
    const hasCategory = getSelectionSummary(deviceActivity, blockSetToken).categoryCount > 0;
    excludeUsageUntil(hasCategory ? endAt + RELOCK_DELAY_MS : 0);
  }

  function recordRelock() {
    excludeUsageUntil(0);
  }

  // The app reads today's minutes before it changes a selection, so only earlier dates stay.
  function untrackOtherSelections(selections) {
    const today = getToday();
    const records = loadRecords();
    const staleRecords = records.filter(
      (record) => record.isTracked && isStale(record, selections),
    );
    if (staleRecords.length === 0) return;
    for (const { sourceId } of staleRecords) monitors.stopMonitor(getUsageActivityName(sourceId));
    const untrackRecord = (record) =>
      filterReadings({ ...record, isTracked: false }, (date) => date < today);
    saveRecords(records.map((item) => (staleRecords.includes(item) ? untrackRecord(item) : item)));
  }

  // A voided selection stays until it is replaced, because the app could not read its last minutes.
  function isStale({ sourceId, token }, selections) {
    const selection = selections.find((item) => item.sourceId === sourceId);
    return selection ? selection.token !== token : isSelectionValid(token);
  }

  function needsRegistration(selection) {
    const record = loadRecords().find((item) => isRecordOf(item, selection));
    if (!record) return true;
    const nowMs = clock.getNowMs();
    const wasClockSetBack = record.counter.lastCountedAt > nowMs;
    // iOS measures a whole interval in the time zone in which it started.
    const hasZoneChanged = record.utcOffsetMs !== clock.getUtcOffsetMs(nowMs);
    return (
      wasClockSetBack ||
      hasZoneChanged ||
      hasBurst(record.counter, getToday()) ||
      !monitors.isMonitorRegistered(getUsageActivityName(selection.sourceId))
    );
  }

  async function registerSelection({ sourceId, token }) {
    const nowMs = clock.getNowMs();
    const records = loadRecords();
    const previous = records.find((record) => isRecordOf(record, { sourceId, token }));
    const activityName = getUsageActivityName(sourceId);
    monitors.stopMonitor(activityName);
    // The record comes first, so that no callback of this monitor reaches an earlier selection.
    saveRecords([
      ...records.filter((record) => record !== previous),
      {
        sourceId,
        token,
        utcOffsetMs: clock.getUtcOffsetMs(nowMs),
        isTracked: true,
        counter: createUsageCounter(nowMs, previous?.counter.readingsByDate),
      },
    ]);
    const events = buildThresholdEvents(token);
    await monitors.startMonitor({ activityName, schedule: DAILY_SCHEDULE, events });
  }

  return {
    trackUsage,
    readUsage,
    listStoredReadings,
    removeStoredReadings,
    recordUnlock,
    recordRelock,
  };
}

function isRecordOf(record, { sourceId, token }) {
  return record.isTracked && record.sourceId === sourceId && record.token === token;
}

function buildThresholdEvents(token) {
  return Array.from({ length: MAX_THRESHOLD_MINUTES / USAGE_STEP_MINUTES }, (_, index) => {
    const minutes = (index + 1) * USAGE_STEP_MINUTES;
    return {
      eventName: `minutes${String(minutes).padStart(3, '0')}`,
      familyActivitySelection: token,
      threshold: buildThreshold(minutes),
      includesPastActivity: false,
    };
  });
}

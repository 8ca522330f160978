import { getLocalDate } from '../../domain/dates';
import { readValue, writeValue } from './appGroupStorage';
import { isMonitorRegistered, startMonitor, stopMonitor } from './monitors';
import { getSelectionSummary } from './selection';
import {
  createUsageCounter,
  hasBurst,
  updateUsageCounter,
  USAGE_STEP_MINUTES,
} from './usageCounter';

// The value maps a sourceId to `{ token, tally }`.
const STORAGE_KEY = 'usageRecords';
const MAX_THRESHOLD_MINUTES = 180;
const DAILY_SCHEDULE = {
  intervalStart: { hour: 0, minute: 0, second: 0 },
  intervalEnd: { hour: 23, minute: 59, second: 59 },
  repeats: true,
};

/** Measures app time from threshold events, because iOS gives an app no usage totals. */
export function createUsageMonitors(deviceActivity, clock) {
  const readRecords = () => readValue(deviceActivity, STORAGE_KEY) ?? {};

  async function trackUsage(selections) {
    // An event with an empty selection would measure the use of every app.
    const measurableSelections = selections.filter(
      ({ token }) => getSelectionSummary(deviceActivity, token).appCount > 0,
    );
    const trackedIds = measurableSelections.map(({ sourceId }) => sourceId);
    for (const sourceId of Object.keys(readRecords())) {
      if (!trackedIds.includes(sourceId)) removeSource(sourceId);
    }
    for (const { sourceId, token } of measurableSelections) {
      if (needsRegistration(sourceId, token)) await registerSource(sourceId, token);
    }
  }

  /** Answers for today only: the library keeps just the latest time of each event. */
  function readUsage(token, date) {
    if (date !== getLocalDate(clock.getNowMs())) return null;
    const records = readRecords();
    const sourceId = Object.keys(records).find((id) => records[id].token === token);
    return sourceId === undefined ? null : refreshUsageCounter(sourceId).minutes;
  }

  function needsRegistration(sourceId, token) {
    if (readRecords()[sourceId]?.token !== token) return true;
    if (!isMonitorRegistered(deviceActivity, getActivityName(sourceId))) return true;
    const tally = refreshUsageCounter(sourceId);
    const nowMs = clock.getNowMs();
    const wasClockSetBack = tally.registeredAt > nowMs;
    return wasClockSetBack || hasBurst(tally, readEvents(sourceId), nowMs);
  }

  async function registerSource(sourceId, token) {
    const isSameSelection = readRecords()[sourceId]?.token === token;
    const minutesToday = isSameSelection ? refreshUsageCounter(sourceId).minutes : 0;
    const tally = createUsageCounter(clock.getNowMs(), minutesToday);
    const activityName = getActivityName(sourceId);
    stopMonitor(deviceActivity, activityName);
    await startMonitor(deviceActivity, {
      activityName,
      schedule: DAILY_SCHEDULE,
      events: buildThresholdEvents(token),
    });
    writeRecord(sourceId, { token, tally });
  }

  function removeSource(sourceId) {
    stopMonitor(deviceActivity, getActivityName(sourceId));
    const { [sourceId]: removedRecord, ...otherRecords } = readRecords();
    writeValue(deviceActivity, STORAGE_KEY, otherRecords);
  }

  function refreshUsageCounter(sourceId) {
    const record = readRecords()[sourceId];
    const tally = updateUsageCounter(record.tally, readEvents(sourceId), clock.getNowMs());
    if (tally !== record.tally) writeRecord(sourceId, { ...record, tally });
    return tally;
  }

  function readEvents(sourceId) {
    return deviceActivity
      .getEvents(getActivityName(sourceId))
      .filter(({ callbackName }) => callbackName === 'eventDidReachThreshold')
      .map(({ eventName, lastCalledAt }) => ({ eventName, firedAt: lastCalledAt.getTime() }));
  }

  function writeRecord(sourceId, record) {
    writeValue(deviceActivity, STORAGE_KEY, { ...readRecords(), [sourceId]: record });
  }

  return { trackUsage, readUsage };
}

// The closing parenthesis keeps one name from being a prefix of another.
function getActivityName(sourceId) {
  return `usage(${sourceId.replaceAll('_', '-')})`;
}

function buildThresholdEvents(token) {
  return Array.from({ length: MAX_THRESHOLD_MINUTES / USAGE_STEP_MINUTES }, (_, index) => {
    const minutes = (index + 1) * USAGE_STEP_MINUTES;
    return {
      eventName: `minutes${String(minutes).padStart(3, '0')}`,
      familyActivitySelection: token,
      threshold: { hour: Math.floor(minutes / 60), minute: minutes % 60 },
      includesPastActivity: false,
    };
  });
}

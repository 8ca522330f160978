import { getLocalDate } from '../../domain/dates';
import { readValue, writeValue } from './appGroupStorage';
import { listLatestCallbacks, listLoggedCallbacks, removeLoggedCallbacks } from './callbackLog';
import { countCallbacks, createReading } from './usageCounter';

// The value is `[{ sourceId, token, utcOffsetMs, isTracked, counter }]`. A source has at most one
// tracked record. A record that is no longer tracked stays until its readings are handed over.
const STORAGE_KEY = 'usageCounters';
const EXCLUSION_KEY = 'usageExcludedUntil';
const VERSION_1_STORAGE_KEY = 'usageRecords';

// The closing parenthesis keeps one name from being a prefix of another.
export function getUsageActivityName(sourceId) {
  return `usage(${sourceId.replaceAll('_', '-')})`;
}

/** Stores the app-time counters in the app group. */
export function createUsageRecords({ deviceActivity, clock }) {
  /** Returns every record, after moving the extension's new callbacks into the tracked ones. */
  function loadRecords() {
    const storedRecords = readValue(deviceActivity, STORAGE_KEY) ?? migrateVersion1Records();
    const callbackLists = storedRecords.map(({ sourceId, isTracked }) =>
      isTracked ? listLoggedCallbacks(deviceActivity, getUsageActivityName(sourceId)) : [],
    );
    if (callbackLists.flat().length === 0) return storedRecords;
    const excludedUntilMs = readValue(deviceActivity, EXCLUSION_KEY) ?? 0;
    const markExclusion = (callback) => ({
      ...callback,
      isExcluded: callback.firedAt <= excludedUntilMs,
    });
    const records = storedRecords.map((record, index) => ({
      ...record,
      counter: countCallbacks(
        record.counter,
        callbackLists[index].map(markExclusion),
        clock.getNowMs(),
      ),
    }));
    saveRecords(records);
    removeLoggedCallbacks(deviceActivity, callbackLists.flat());
    return records;
  }

  /** Thresholds from now through `untilMs` add no minutes. 0 ends the exclusion. */
  function excludeUsageUntil(untilMs) {
    // The callbacks logged so far are counted under the previous value.
    loadRecords();
    writeValue(deviceActivity, EXCLUSION_KEY, untilMs);
  }

  function saveRecords(records) {
    const isNeeded = ({ isTracked, counter }) =>
      isTracked || Object.keys(counter.readingsByDate).length > 0;
    writeValue(deviceActivity, STORAGE_KEY, records.filter(isNeeded));
  }

  function migrateVersion1Records() {
    const recordsBySourceId = readValue(deviceActivity, VERSION_1_STORAGE_KEY);
    if (recordsBySourceId === null) return [];
    const records = Object.entries(recordsBySourceId).map(([sourceId, record]) => ({
      sourceId,
      token: record.token,
      utcOffsetMs: clock.getUtcOffsetMs(clock.getNowMs()),
      isTracked: true,
      counter: migrateVersion1Counter(getUsageActivityName(sourceId), record.tally),
    }));
    saveRecords(records);
    deviceActivity.userDefaultsRemove(VERSION_1_STORAGE_KEY);
    return records;
  }

  function migrateVersion1Counter(activityName, storedCounter) {
    const { date, minutes, registeredAt, lastCountedAt, countedEventNames } = storedCounter;
    const reading = { ...createReading(minutes, lastCountedAt), countedEventNames };
    const counter = { registeredAt, lastCountedAt, readingsByDate: { [date]: reading } };
    // Callbacks from before the update are missing from the log, and those after it are complete.
    const loggedCallbacks = listLoggedCallbacks(deviceActivity, activityName);
    const logStartMs = loggedCallbacks[0]?.firedAt ?? Infinity;
    const earlierCallbacks = listLatestCallbacks(deviceActivity, activityName)
      .filter(({ firedAt }) => firedAt >= lastCountedAt && firedAt < logStartMs)
      .map((callback) => ({ ...callback, date: getLocalDate(callback.firedAt) }));
    return countCallbacks(counter, earlierCallbacks, clock.getNowMs());
  }

  return { loadRecords, saveRecords, excludeUsageUntil };
}

/** Returns `record` with only the readings whose date passes `isDateKept`. */
export function filterReadings(record, isDateKept) {
  const entries = Object.entries(record.counter.readingsByDate).filter(([date]) =>
    isDateKept(date),
  );
  return { ...record, counter: { ...record.counter, readingsByDate: Object.fromEntries(entries) } };
}

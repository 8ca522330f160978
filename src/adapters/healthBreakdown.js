import { HOUR_MS, MINUTE_MS, shiftDate } from '../domain/dates';
import { groupItems, sumValues } from './healthEntries';

// Entries hold steps, kilocalories, stand hours or milliseconds. `roundTotal` converts a total to
// an integer, which `divisor` converts to the unit of the kind.
const COUNT_SCALE = { roundTotal: Math.round, divisor: 1 };
const SCALE_BY_KIND = {
  steps: COUNT_SCALE,
  activeCalories: COUNT_SCALE,
  standHours: COUNT_SCALE,
  workout: { roundTotal: (totalMs) => Math.floor(totalMs / MINUTE_MS), divisor: 1 },
  sleep: { roundTotal: (totalMs) => Math.floor(totalMs / (HOUR_MS / 100)), divisor: 100 },
};

const MANUAL_RECORDER = { key: 'user', label: null, recorderType: null };

/** Whether `range` is of the latest date in `dateRanges` (today) or of the date before it. */
export function isRecentRange(range, dateRanges) {
  const nextDate = shiftDate(range.date, 1);
  return dateRanges.every(({ date }) => date <= nextDate);
}

/** Returns the result of `readDays` from `listEntries(range)`, the entries of one date. */
export function summarizeDays(kind, dateRanges, listEntries) {
  return dateRanges.map((range) => {
    const { value, breakdown } = summarizeEntries(listEntries(range), SCALE_BY_KIND[kind]);
    return {
      date: range.date,
      value,
      breakdown: isRecentRange(range, dateRanges) ? breakdown : [],
    };
  });
}

function summarizeEntries(entries, { roundTotal, divisor }) {
  const rows = groupItems(entries, getRowKey)
    .map(createRow)
    .sort((first, second) => second.value - first.value);

  // Rounding the running total, not each row, makes the rows add up to the value.
  let runningTotal = 0;
  const countedRows = rows
    .filter((row) => row.exclusion === null)
    .map((row) => {
      const previousTotal = runningTotal;
      runningTotal += row.value;
      return { ...row, value: (roundTotal(runningTotal) - roundTotal(previousTotal)) / divisor };
    });
  const excludedRows = rows
    .filter((row) => row.exclusion !== null)
    .map((row) => ({ ...row, value: roundTotal(row.value) / divisor }));

  return {
    value: countedRows.length > 0 ? roundTotal(runningTotal) / divisor : null,
    breakdown: [...countedRows, ...excludedRows].filter((row) => row.value > 0),
  };
}

function createRow(entries) {
  const [firstEntry] = entries;
  const { label, recorderType } = getRowRecorder(firstEntry);
  return {
    key: getRowKey(firstEntry),
    label,
    recorderType,
    value: sumValues(entries),
    lastEndMs: entries.reduce((lastEndMs, { endMs }) => Math.max(lastEndMs, endMs), 0),
    exclusion: firstEntry.exclusion,
  };
}

function getRowKey(entry) {
  return `${entry.exclusion ?? 'counted'}/${getRowRecorder(entry).key}`;
}

function getRowRecorder({ recorder, exclusion }) {
  return exclusion === 'manual' ? MANUAL_RECORDER : recorder;
}

import { isAppTimeSource } from '../domain/sources';
import { formatAmount } from './describeSource';
import { formatTime } from './format';
import { i18n } from './i18n';

/** Returns `{ key, title, note, amount, isCounted }` for each row of a source's `breakdown`. */
export function describeBreakdown(source, breakdown) {
  // iOS does not reveal the apps, so the day's value is the only row.
  const totalRow = { key: 'total', value: source.value, lastEndMs: null, exclusion: null };
  const rows = breakdown.length === 0 && source.value > 0 ? [totalRow] : breakdown;
  return rows.map((row) => ({
    key: row.key,
    title: describeRecorder(source, row),
    note: row.exclusion ? describeExclusion(source, row, rows) : describeCountedRow(source, row),
    amount: formatAmount(row.value, source.unit),
    isCounted: row.exclusion === null,
  }));
}

function describeRecorder(source, { label, recorderType, exclusion }) {
  if (exclusion === 'manual') return i18n.t('source.breakdown.recorder.manual');
  if (label) return label;
  const recorder = isAppTimeSource(source) ? 'chosenApps' : (recorderType ?? 'unknown');
  return i18n.t(`source.breakdown.recorder.${recorder}`);
}

function describeCountedRow(source, { lastEndMs }) {
  if (isAppTimeSource(source)) return i18n.t('source.breakdown.onScreen');
  if (lastEndMs === null) return i18n.t('source.breakdown.counted');
  return i18n.t('source.breakdown.recordedUntil', { time: formatTime(lastEndMs) });
}

function describeExclusion(source, { exclusion, recorderType }, rows) {
  const countedRows = rows.filter((row) => row.exclusion === null);
  const repeatsWatchSteps =
    exclusion === 'overlap' &&
    source.kind === 'steps' &&
    recorderType !== 'watch' &&
    countedRows.every((row) => row.recorderType === 'watch');
  return i18n.t(`source.breakdown.exclusion.${repeatsWatchSteps ? 'watchOverlap' : exclusion}`);
}

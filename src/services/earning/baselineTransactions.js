import { BASELINE_DAY_COUNT, calculateBaseline } from '../../domain/baseline';
import { listDatesBefore } from '../../domain/dates';
import { listMetrics } from '../../models/dailyMetricModel';
import { updateSource } from '../../models/earnSourceModel';

/**
 * Maps each source's id to `{ date, value, fetchedAt }` for the 14 dates before `today`, oldest
 * first. Both fields of an unread date are `null`.
 */
export async function loadBaselineDays(connection, sources, today) {
  const dates = listDatesBefore(today, BASELINE_DAY_COUNT);
  const sourceIds = sources.map((source) => source.id);
  const daysBySourceId = Object.fromEntries(
    sourceIds.map((id) => [id, dates.map((date) => ({ date, value: null, fetchedAt: null }))]),
  );
  const range = { fromDate: dates[0], toDate: dates[dates.length - 1] };
  for (const metric of await listMetrics(connection, { sourceIds, ...range })) {
    daysBySourceId[metric.sourceId][dates.indexOf(metric.date)] = metric;
  }
  return daysBySourceId;
}

/** Resolves to whether any baseline was outdated. */
export async function recomputeOutdatedBaselines(connection, { sources, today }) {
  if (sources.every((source) => source.baselineDate === today)) return false;
  const daysBySourceId = await loadBaselineDays(connection, sources, today);
  for (const { id, goal } of sources) {
    const dailyValues = daysBySourceId[id].map((day) => day.value);
    const baseline = calculateBaseline({ dailyValues, goal });
    await updateSource(connection, id, { baseline, baselineDate: today });
  }
  return true;
}

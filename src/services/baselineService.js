import { BASELINE_DAY_COUNT, calculateBaseline } from '../domain/baseline';
import { listDatesBefore } from '../domain/dates';
import { listMetrics } from '../models/dailyMetricModel';
import { updateSource } from '../models/earnSourceModel';

/** Returns `{ date, value, fetchedAt }` for the 14 dates before `today`, `null` where unread. */
export async function listBaselineDays(connection, sourceId, today) {
  const dates = listDatesBefore(today, BASELINE_DAY_COUNT);
  const metrics = await listMetrics(connection, { sourceId, fromDate: dates[0], toDate: today });
  const metricsByDate = new Map(metrics.map((metric) => [metric.date, metric]));
  return dates.map((date) => metricsByDate.get(date) ?? { date, value: null, fetchedAt: null });
}

export async function recomputeBaseline(connection, { id, goal }, today) {
  const days = await listBaselineDays(connection, id, today);
  const baseline = calculateBaseline({ dailyValues: days.map((day) => day.value), goal });
  await updateSource(connection, id, { baseline, baselineDate: today });
}

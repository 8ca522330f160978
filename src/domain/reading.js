import { BREATHWORK_SOURCE_ID, isAppTimeSource, isHealthSource } from './sources';

const MIN_UNUSED_DAY_COUNT = 7;

/** Returns the health and app-time sources of an evaluated `day` that pay, or that a rule pays for. */
export function listEarningSources({ sources, rules }) {
  const hasRule = ({ id }) =>
    rules.some((rule) => rule.sourceId === id && rule.enabled && rule.pauseReason !== 'freeLimit');
  return sources.filter(
    (source) =>
      source.id !== BREATHWORK_SOURCE_ID &&
      !source.needsPro &&
      !source.needsApps &&
      (source.enabled || hasRule(source)),
  );
}

/**
 * Whether `source` had any activity in the last 14 days, or `null` while that is unknown.
 * `dayCounts` is its `{ measuredDayCount, activeDayCount }`, if it has any metric.
 */
export function hasRecentData(source, dayCounts, today) {
  if (dayCounts?.activeDayCount > 0) return true;
  if (isHealthSource(source)) return source.historyReadDate === today ? false : null;
  // iOS has no history for newly chosen apps, so a few empty days prove nothing.
  return isAppTimeSource(source) && dayCounts?.measuredDayCount >= MIN_UNUSED_DAY_COUNT
    ? false
    : null;
}

/** Returns why `source` cannot be read while Fairtime is closed, or `null`. */
export function findBackgroundError(source, { healthBackgroundStatus, usageBackgroundStatus }) {
  if (source.id === BREATHWORK_SOURCE_ID) return null;
  // On Android, the blocking service also starts the health reads.
  const statuses = isHealthSource(source)
    ? [healthBackgroundStatus, usageBackgroundStatus]
    : [usageBackgroundStatus];
  return statuses.find((status) => status !== 'available') ?? null;
}

import { canEarnMore } from '../domain/earningDay';
import { lacksRecentData } from '../domain/sourceOffers';
import { BREATHWORK_SOURCE_ID, DEFAULT_BREATHWORK_LENGTH_MIN } from '../domain/sources';
import { formatQuantity, formatTime, formatValue } from './format';
import { i18n } from './i18n';

export function getSourceName(sourceId) {
  return i18n.t(`sources.${sourceId}.name`);
}

/** Returns, for example, "25 / 20 min" or "4,210 / 7,000". */
export function describeProgress({ value, goal, unit }) {
  return i18n.t('earn.progress', {
    value: formatValue(value ?? 0, unit),
    goal: formatAmount(goal, unit),
  });
}

/** Formats `value` with its unit, except for steps, where the source's name is the unit. */
export function formatAmount(value, unit) {
  return unit === 'steps' ? formatValue(value, unit) : formatQuantity(value, unit);
}

/** Returns a sentence such as "You usually walk 14,000 steps." */
export function describeUsualDay({ id, unit }, median) {
  return i18n.t(`sources.${id}.usualDay`, { quantity: formatQuantity(median, unit) });
}

/** Returns what prevents `source` from earning or from having a current reading, or `null`. */
export function describeSourceWarning(source, snapshot) {
  const { id, enabled, accessError, isStale } = source;
  if (accessError) return i18n.t(`earn.accessError.${accessError}.title`);
  if (snapshot.readingBySourceId[id].needsReselection)
    return i18n.t('earn.status.needsReselection');
  if (isStale) return describeStaleData(source);
  return enabled && lacksRecentData(source, snapshot) ? i18n.t('earn.status.noRecentData') : null;
}

export function describeReadTime(fetchedAt) {
  if (fetchedAt === null) return i18n.t('earn.read.never');
  return i18n.t('earn.read.at', { time: formatTime(fetchedAt) });
}

/** Returns when the earning sources were last read, and asks for an open if nothing else reads. */
export function describeLastRead({ earningSources, readingBySourceId }) {
  const readTimes = earningSources.flatMap(({ fetchedAt }) => fetchedAt ?? []);
  if (readTimes.length === 0) return describeReadTime(null);
  const lastReadMs = Math.max(...readTimes);
  const needsOpen = earningSources.some(({ id }) => readingBySourceId[id].backgroundError);
  if (!needsOpen) return describeReadTime(lastReadMs);
  return i18n.t('earn.read.manualOnly', { time: formatTime(lastReadMs) });
}

export function describeStaleData({ fetchedAt }) {
  if (fetchedAt === null) return i18n.t('earn.status.neverRead');
  return i18n.t('earn.status.stale', { time: formatTime(fetchedAt) });
}

/** Returns the status line of an enabled source without a warning. */
export function describeSourceStatus(source, snapshot) {
  const { id, value, goal, unit, paidCredits, valueToNextCredit } = source;
  if (!snapshot.isTodayOpen) return i18n.t('earn.status.dateClosed');
  if (!canEarnMore(source, snapshot)) return i18n.t('earn.status.dailyMaximum');
  if (value >= goal) return i18n.t('earn.status.goalReached');
  if (id === BREATHWORK_SOURCE_ID) {
    const option = snapshot.breathworkOptions.find(({ credits }) => credits > 0);
    if (option) return i18n.t('earn.status.nextBreathwork', option);
  }
  const isBeforeStart = paidCredits === 0 && valueToNextCredit > 0;
  const count = isBeforeStart ? valueToNextCredit : goal - value;
  return i18n.t(`earn.status.${isBeforeStart ? 'toStart' : 'toGoal'}.${unit}`, {
    count,
    amount: formatValue(count, unit),
  });
}

/** Returns today's breathwork minutes, and what the next session or sessions would pay. */
export function describeBreathworkSummary(source, snapshot) {
  const progress = describeProgress(source);
  const payingOptions = snapshot.breathworkOptions.filter(({ credits }) => credits > 0);
  const option =
    payingOptions.find(({ lengthMin }) => lengthMin === DEFAULT_BREATHWORK_LENGTH_MIN) ??
    payingOptions[0];
  if (option) return i18n.t('earn.breathwork.reward', { progress, ...option });
  if (!source.enabled) return i18n.t('earn.breathwork.off', { progress });
  if (!canEarnMore(source, snapshot)) return i18n.t('earn.breathwork.noReward', { progress });
  const quantity = formatQuantity(source.valueToNextCredit, source.unit);
  return i18n.t('earn.breathwork.laterReward', { progress, quantity });
}

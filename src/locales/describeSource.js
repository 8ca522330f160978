import { canEarnMore } from '../domain/earningDay';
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
    goal: formatGoal(goal, unit),
  });
}

/** Formats a goal with its unit, except for steps, where the source's name is the unit. */
export function formatGoal(goal, unit) {
  return unit === 'steps' ? formatValue(goal, unit) : formatQuantity(goal, unit);
}

/** Returns why `source` has no current reading, or `null`. */
export function describeReadError(source) {
  if (source.accessError) return i18n.t(`earn.accessError.${source.accessError}.title`);
  return source.isStale ? describeStaleData(source) : null;
}

export function describeStaleData({ fetchedAt }) {
  if (fetchedAt === null) return i18n.t('earn.status.neverRead');
  return i18n.t('earn.status.stale', { time: formatTime(fetchedAt) });
}

/** Returns the status line of an enabled source that can be read. */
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

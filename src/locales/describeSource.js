import { getLocalDate } from '../domain/dates';
import { formatNumber, formatQuantity, formatTime, formatValue } from './format';
import { i18n } from './i18n';

const RATE_QUANTITY_BY_UNIT = { steps: 1000, kcal: 100, min: 1, h: 1 };

export function getSourceName(sourceId) {
  return i18n.t(`sources.${sourceId}.name`);
}

/** Returns, for example, "25 / 20 min" or "4,210 / 7,000". */
export function describeProgress({ value, goal, unit }) {
  return i18n.t('earn.progress', {
    value: formatValue(value ?? 0, unit),
    goal: unit === 'steps' ? formatValue(goal, unit) : formatQuantity(goal, unit),
  });
}

/** Returns, for example, "7.5 cr per 1,000". */
export function describeRate({ ratePerUnit, unit }) {
  const quantity = RATE_QUANTITY_BY_UNIT[unit];
  return i18n.t(`earn.ratePer.${unit}`, {
    credits: formatNumber(ratePerUnit * quantity, 1),
    quantity: formatNumber(quantity),
  });
}

/** Returns what stops a source from being read, or `null`. */
export function describeUnreadableReason(source) {
  if (source.accessError) return i18n.t(`earn.problem.${source.accessError}.title`);
  return source.needsApps ? i18n.t('earn.status.needsApps') : null;
}

export function describeStaleData({ fetchedAt }) {
  if (fetchedAt === null) return i18n.t('earn.status.neverRead');
  return i18n.t('earn.status.stale', { time: formatTime(fetchedAt) });
}

/** Returns one line on where an enabled source stands today. */
export function describeSourceStatus(source, day) {
  const { value, goal, unit, valueToNextCredit } = source;
  const blocker = describeUnreadableReason(source);
  if (blocker) return blocker;
  if (source.isStale) return describeStaleData(source);
  if (day.isAtDailyMaximum || source.paidCredits >= source.maxCredits) {
    return i18n.t('earn.status.dailyMaximum');
  }
  if (value >= goal) return i18n.t('earn.status.goalReached');
  if (source.kind === 'breathwork') {
    const option = day.breathworkOptions.find(({ credits }) => credits > 0);
    if (option) return i18n.t('earn.status.nextBreathwork', option);
  }
  const isBeforeStart = source.paidCredits === 0;
  const amount = isBeforeStart ? valueToNextCredit : goal - value;
  return i18n.t(isBeforeStart ? 'earn.status.toStart' : 'earn.status.toGoal', {
    quantity: i18n.t(`earn.more.${unit}`, { count: amount, amount: formatValue(amount, unit) }),
  });
}

export function hasTrackingStartedToday({ appsSelectedAt }, today) {
  return appsSelectedAt !== null && getLocalDate(appsSelectedAt) === today;
}

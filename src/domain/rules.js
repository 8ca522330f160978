import { getWeekday, shiftDate } from './dates';
import { FREE_RULE_COUNT } from './inputLimits';
import { findUnavailableReason } from './sources';

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND_WEEKDAYS = [0, 6];
export const PRO_PAUSE_REASONS = ['freeLimit', 'needsPro'];

export function isThresholdMet(rule, source) {
  return source.value !== null && source.value >= rule.threshold;
}

/** Returns the earliest start of a rule created now, so that recreating a rule pays nothing twice. */
export function chooseMinStartDate({ today, rules, paidRuleIds }) {
  const hasDeletedRulePaid = paidRuleIds.some((paidId) => !rules.some(({ id }) => id === paidId));
  return hasDeletedRulePaid ? shiftDate(today, 1) : null;
}

/**
 * Returns why a rule saved now cannot pay today: `deletedRulePaid`, `alreadyMet`, `unread` (it may
 * be met already) or `null`.
 */
export function findDeferralReason(rule, source, today) {
  if (rule.minStartDate === shiftDate(today, 1)) return 'deletedRulePaid';
  if (isThresholdMet(rule, source)) return 'alreadyMet';
  return source.isStale ? 'unread' : null;
}

export function chooseRuleStartDate(rule, source, today) {
  return findDeferralReason(rule, source, today) ? shiftDate(today, 1) : today;
}

/** Returns the first of the rule's weekdays after `today`. */
export function findNextActiveDate({ weekdays }, today) {
  const dayCount = Math.min(
    ...weekdays.map((weekday) => (weekday - getWeekday(today) + 7) % 7 || 7),
  );
  return shiftDate(today, dayCount);
}

/** Returns the Pro feature that saving this rule needs: `rules`, `sources` or `null`. */
export function findProRequirement({ id, source }, { isPro, rules }) {
  const storedRule = rules.find((rule) => rule.id === id);
  if (!storedRule && !isPro && rules.length >= FREE_RULE_COUNT) return 'rules';
  return source.needsPro && storedRule?.sourceId !== source.id ? 'sources' : null;
}

/**
 * Adds the rule's `source`, its `pauseReason` and its `state` today: `off`, `paused`, `paid`,
 * `notToday`, `deferred` or `active`. `index` is its position by age, 0 for the oldest.
 */
export function evaluateRule(rule, { index, source, isPro, today, weekday, isPaid }) {
  const isOverFreeLimit = !isPro && index >= FREE_RULE_COUNT;
  const pauseReason = isOverFreeLimit ? 'freeLimit' : findUnavailableReason(source);

  function getState() {
    if (!rule.enabled) return 'off';
    if (pauseReason) return 'paused';
    if (isPaid) return 'paid';
    // A later start date can only come from a wrong clock, and must not suspend the rule.
    if (rule.startDate > today && rule.startDate === shiftDate(today, 1)) return 'deferred';
    if (rule.skippedDates.includes(today)) return 'deferred';
    return rule.weekdays.includes(weekday) ? 'active' : 'notToday';
  }

  return { ...rule, source, pauseReason, state: getState() };
}

import { shiftDate } from './dates';
import { FREE_RULE_COUNT } from './inputLimits';
import { findUnavailableReason } from './sources';

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND_WEEKDAYS = [0, 6];

export function isThresholdMet(rule, source) {
  return source.value !== null && source.value >= rule.threshold;
}

/** A rule that is already met when it is saved starts tomorrow, so that saving it earns nothing. */
export function chooseRuleStartDate(rule, source, today) {
  return isThresholdMet(rule, source) ? shiftDate(today, 1) : today;
}

/** Returns the Pro feature that saving this rule needs: `rules`, `sources` or `null`. */
export function findProRequirement({ id, source }, { isPro, rules }) {
  const storedRule = rules.find((rule) => rule.id === id);
  if (!storedRule && !isPro && rules.length >= FREE_RULE_COUNT) return 'rules';
  return source.needsPro && storedRule?.sourceId !== source.id ? 'sources' : null;
}

/**
 * Adds the rule's `source`, its `pauseReason` and its `state` today: `off`, `paused`, `paid`,
 * `notToday`, `startsTomorrow` or `active`. `index` is its position by age, 0 for the oldest.
 */
export function evaluateRule(rule, { index, source, isPro, today, weekday, isPaid }) {
  const isOverFreeLimit = !isPro && index >= FREE_RULE_COUNT;
  const pauseReason = isOverFreeLimit ? 'freeLimit' : findUnavailableReason(source);

  function getState() {
    if (!rule.enabled) return 'off';
    if (pauseReason) return 'paused';
    if (isPaid) return 'paid';
    if (!rule.weekdays.includes(weekday)) return 'notToday';
    // A later start date can only come from a wrong clock, and must not suspend the rule.
    const startsTomorrow = rule.startDate > today && rule.startDate === shiftDate(today, 1);
    return startsTomorrow ? 'startsTomorrow' : 'active';
  }

  return { ...rule, source, pauseReason, state: getState() };
}

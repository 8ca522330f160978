import { shiftDate } from '../domain/dates';
import {
  ALL_WEEKDAYS,
  findNextActiveDate,
  WEEKEND_WEEKDAYS,
  WORKING_WEEKDAYS,
} from '../domain/rules';
import {
  formatCredits,
  formatDate,
  formatList,
  formatQuantity,
  formatWeekday,
  listWeekdaysInLocaleOrder,
} from './format';
import { i18n } from './i18n';

const NAMED_SCHEDULES = {
  everyDay: ALL_WEEKDAYS,
  weekdays: WORKING_WEEKDAYS,
  weekends: WEEKEND_WEEKDAYS,
};

/** Returns, for example, "Read 30 min". */
export function describeRuleGoal({ sourceId, threshold, unit }) {
  return i18n.t(`sources.${sourceId}.ruleGoal`, { quantity: formatQuantity(threshold, unit) });
}

/** Returns, for example, "Read 30 min on weekdays, earn 15 Credits". */
export function describeRule(rule) {
  return i18n.t('rules.sentence', {
    goal: describeRuleGoal(rule),
    schedule: describeSchedule(rule.weekdays),
    reward: formatCredits(rule.rewardCredits),
  });
}

/** Returns the text of `key` for the first day of a deferred rule: "tomorrow" or a weekday. */
export function describeFirstDay(key, rule, today) {
  const date = findNextActiveDate(rule, today);
  if (date === shiftDate(today, 1)) return i18n.t(`${key}.tomorrow`);
  const isNextWeek = date === shiftDate(today, 7);
  return i18n.t(`${key}.${isNextWeek ? 'nextWeek' : 'weekday'}`, {
    weekday: formatDate(date, 'weekday'),
  });
}

/** Returns how to resume a rule that the free plan has paused. */
export function describeProRemedy({ isOverFreeLimit, source }) {
  if (!isOverFreeLimit) return i18n.t('rules.remedy.needsPro');
  return i18n.t(source.needsPro ? 'rules.remedy.freeLimitAndNeedsPro' : 'rules.remedy.freeLimit');
}

export function describeSchedule(weekdays) {
  const isSameSet = (candidate) =>
    candidate.length === weekdays.length && candidate.every((day) => weekdays.includes(day));
  const name = Object.keys(NAMED_SCHEDULES).find((key) => isSameSet(NAMED_SCHEDULES[key]));
  if (name) return i18n.t(`rules.schedule.${name}`);
  const dayNames = listWeekdaysInLocaleOrder()
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, 'shortWeekday'));
  return i18n.t('rules.schedule.days', { days: formatList(dayNames) });
}

import { calculateDailyMaximum } from './credits';
import { getWeekday } from './dates';
import { evaluateRule, isThresholdMet } from './rules';
import { BREATHWORK_LENGTHS_MIN, BREATHWORK_SOURCE_ID, evaluateSource } from './sources';

/**
 * Evaluates every source and rule for today. Each of `sources` carries today's `value` and
 * `paidCredits`; `rules` are ordered oldest first.
 */
export function evaluateEarningDay(inputs) {
  const { today, isTodayOpen, profile, isPro, deviceStatus, paidRuleIds } = inputs;
  const enabledCount = inputs.sources.filter((source) => source.enabled).length;
  const sources = inputs.sources.map((source) =>
    evaluateSource(source, { profile, isPro, enabledCount, deviceStatus }),
  );
  const weekday = getWeekday(today);
  const rules = inputs.rules.map((rule, index) =>
    evaluateRule(rule, {
      index,
      isPro,
      today,
      weekday,
      source: sources.find((source) => source.id === rule.sourceId),
      isPaid: paidRuleIds.includes(rule.id),
    }),
  );
  const dailyMaximum = calculateDailyMaximum(profile, enabledCount);
  const paidCredits = sources.reduce((total, source) => total + source.paidCredits, 0);
  const payableCredits = Math.max(0, dailyMaximum - paidCredits);
  return {
    today,
    isTodayOpen,
    profile,
    isPro,
    sources,
    rules,
    enabledCount,
    dailyMaximum,
    payableCredits,
    isAtDailyMaximum: enabledCount > 0 && payableCredits === 0,
  };
}

/** Returns the `{ source, rule, amount }` earnings that the ledger does not hold yet. */
export function listDueEarnings(day) {
  if (!day.isTodayOpen) return [];
  const earnings = [];
  let { payableCredits } = day;
  for (const source of day.sources) {
    if (!source.enabled || source.needsPro) continue;
    const amount = Math.min(source.computedCredits - source.paidCredits, payableCredits);
    if (amount <= 0) continue;
    earnings.push({ source, rule: null, amount });
    payableCredits -= amount;
  }
  for (const rule of day.rules) {
    if (rule.state === 'active' && isThresholdMet(rule, rule.source)) {
      earnings.push({ source: rule.source, rule, amount: rule.rewardCredits });
    }
  }
  return earnings;
}

export function sumEarnings(earnings) {
  return earnings.reduce((total, earning) => total + earning.amount, 0);
}

/** Returns `{ lengthMin, credits }` for each breathwork length, rule rewards included. */
export function listBreathworkOptions(inputs) {
  const isBreathwork = (source) => source.id === BREATHWORK_SOURCE_ID;
  return BREATHWORK_LENGTHS_MIN.map((lengthMin) => {
    const sources = inputs.sources.map((source) =>
      isBreathwork(source) ? { ...source, value: (source.value ?? 0) + lengthMin } : source,
    );
    const earnings = listDueEarnings(evaluateEarningDay({ ...inputs, sources }));
    const credits = sumEarnings(earnings.filter((earning) => isBreathwork(earning.source)));
    return { lengthMin, credits };
  });
}

/** Whether anything earns from health or app-time data, which has to be read before midnight. */
export function dependsOnDeviceData(day) {
  const isMeasured = (source) => source.id !== BREATHWORK_SOURCE_ID;
  return (
    day.sources.some((source) => source.enabled && !source.needsPro && isMeasured(source)) ||
    day.rules.some((rule) => rule.enabled && !rule.pauseReason && isMeasured(rule.source))
  );
}

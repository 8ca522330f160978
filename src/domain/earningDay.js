import { applyTargetCap, calculateDailyMaximum, calculateDailyTarget } from './credits';
import { getWeekday } from './dates';
import { evaluateRule, isThresholdMet } from './rules';
import { evaluateSource } from './sources';

/**
 * Evaluates every source and rule for today. Each of `sources` carries today's `value` and
 * `paidCredits`; `rules` are ordered oldest first.
 */
export function evaluateEarningDay(inputs) {
  const { today, isTodayOpen, profile, isPro, deviceStatus, paidRuleIds } = inputs;
  const enabledCount = inputs.sources.filter((source) => source.enabled).length;
  const targetSettings = applyTargetCap(profile, inputs.targetCap);
  const sources = inputs.sources.map((source) => {
    const shareCount = countSharingSources(source, inputs);
    return evaluateSource(source, { targetSettings, shareCount, isPro, deviceStatus });
  });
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
  const dailyMaximum = calculateDailyMaximum(targetSettings, enabledCount);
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
    dailyTarget: calculateDailyTarget(targetSettings),
    // Whether the profile has a higher daily target, which applies from tomorrow.
    isTargetCapped: targetSettings !== profile,
    dailyMaximum,
    payableCredits,
    isAtDailyMaximum: enabledCount > 0 && payableCredits === 0,
  };
}

/** Returns whether `source` is enabled once the user has Pro, which ends a lapse's suspension. */
export function isEnabledWithPro(source) {
  return Boolean(source.enabledBeforeLapse ?? source.enabled);
}

/** Counts `source` and the other sources that would be enabled together with it. */
function countSharingSources(source, { sources, isPro }) {
  const isEnabled = source.proOnly && !isPro ? isEnabledWithPro : ({ enabled }) => enabled;
  return 1 + sources.filter((other) => other !== source && isEnabled(other)).length;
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

/** Returns whether more activity can still make the evaluated `source` pay on `day`. */
export function canEarnMore(source, day) {
  const hasCreditsLeft = day.payableCredits > 0 && source.paidCredits < source.maxCredits;
  return day.isTodayOpen && source.enabled && hasCreditsLeft;
}

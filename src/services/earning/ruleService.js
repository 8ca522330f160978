import { AppError } from '../../domain/errors';
import { RULE_REWARD_LIMITS, THRESHOLD_LIMITS_BY_KIND } from '../../domain/inputLimits';
import { assertWithinLimits } from '../../domain/numberInput';
import { ALL_WEEKDAYS, chooseRuleStartDate, findProRequirement } from '../../domain/rules';
import { insertRule, removeRule, updateRule } from '../../models/earnRuleModel';
import { commitWithEarnings } from './earningService';
import { loadEarningDay, loadSource } from './earningTransactions';

/**
 * Creates the rule with this `id`, or edits it. Resolves to `{ startsTomorrow }`.
 * `draft` is `{ id, sourceId, threshold, rewardCredits, weekdays }`.
 */
export function saveRule(context, draft) {
  return context.database.write(async (connection) => {
    const day = await loadEarningDay(connection, context);
    const source = await loadSource(connection, context, draft.sourceId, day.today);
    const storedRule = day.rules.find(({ id }) => id === draft.id);
    assertValidDraft(draft, source);
    const proFeature = findProRequirement({ id: draft.id, source }, day);
    if (proFeature) throw new AppError('PRO_REQUIRED', `draft requires proFeature=${proFeature}`);

    const rule = {
      ...draft,
      sourceKind: source.kind,
      unit: source.unit,
      weekdays: ALL_WEEKDAYS.filter((weekday) => draft.weekdays.includes(weekday)),
      enabled: storedRule?.enabled ?? true,
      startDate: chooseRuleStartDate(draft, source, day.today),
      createdAt: context.clock.getNowMs(),
    };
    await (storedRule ? updateRule(connection, rule) : insertRule(connection, rule));
    return { startsTomorrow: rule.startDate !== day.today && storedRule?.state !== 'paid' };
  });
}

export function setRuleEnabled(context, ruleId, enabled) {
  return context.database.write(async (connection) => {
    const { rules, today } = await loadEarningDay(connection, context);
    const rule = rules.find(({ id }) => id === ruleId);
    const startDate = chooseRuleStartDate(rule, rule.source, today);
    await updateRule(connection, { ...rule, enabled, startDate });
  });
}

export function deleteRule(context, ruleId) {
  return context.database.write((connection) => removeRule(connection, ruleId));
}

/** Undoes `deleteRule`. The rule keeps its id, so it cannot pay twice on one date. */
export function restoreRule(context, rule) {
  return commitWithEarnings(context, (connection) => insertRule(connection, rule));
}

function assertValidDraft({ threshold, rewardCredits, weekdays }, source) {
  assertWithinLimits('threshold', threshold, THRESHOLD_LIMITS_BY_KIND[source.kind]);
  assertWithinLimits('rewardCredits', rewardCredits, RULE_REWARD_LIMITS);
  if (!ALL_WEEKDAYS.some((weekday) => weekdays.includes(weekday))) {
    throw new AppError('INVALID_INPUT', `weekdays holds no value from 0 to 6: [${weekdays}]`);
  }
}

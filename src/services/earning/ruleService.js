import { chooseRuleStartDate } from '../../domain/rules';
import { insertRule, listRules, removeRule, updateRule } from '../../models/earnRuleModel';
import { commitSettingsChange } from '../unlock/settingsService';
import { loadEarningDay } from './earningTransactions';
import { refreshSource } from './refreshService';
import { assertDraftAllowed, writeRule } from './ruleTransactions';

/**
 * Creates the rule with this `id`, or edits it. Resolves to the rule as `evaluateRule` describes it.
 * `draft` is `{ id, sourceId, threshold, rewardCredits, weekdays }`.
 */
export async function saveRule(context, draft) {
  const { database } = context;
  await database.read((connection) => assertDraftAllowed(connection, context, draft));
  // Whether the rule is already met has to be judged on a current value.
  await refreshSource(context, draft.sourceId);
  await commitSettingsChange(context, (connection, today) =>
    writeRule(connection, context, draft, today),
  );
  const { rules } = await database.read((connection) => loadEarningDay(connection, context));
  return rules.find(({ id }) => id === draft.id);
}

export async function setRuleEnabled(context, ruleId, enabled) {
  const findRule = (rules) => rules.find(({ id }) => id === ruleId);
  if (enabled)
    await refreshSource(context, findRule(await context.database.read(listRules)).sourceId);
  await commitSettingsChange(context, async (connection, today) => {
    const rule = findRule((await loadEarningDay(connection, context, today)).rules);
    const startDate = chooseRuleStartDate(rule, rule.source, today);
    await updateRule(connection, { ...rule, enabled, startDate });
  });
}

export function deleteRule(context, ruleId) {
  return commitSettingsChange(context, (connection) => removeRule(connection, ruleId));
}

/** Undoes `deleteRule`. The rule keeps its id, so it cannot pay twice on one date. */
export function restoreRule(context, rule) {
  return commitSettingsChange(context, (connection) => insertRule(connection, rule));
}

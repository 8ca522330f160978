import { insertRule, listRules } from '../../models/earnRuleModel';
import { commitSettingsChange } from '../unlock/settingsService';
import { loadEarningDay } from './earningTransactions';
import { refreshSource } from './refreshService';
import {
  assertDraftAllowed,
  writeRule,
  writeRuleDeletion,
  writeRuleEnabled,
} from './ruleTransactions';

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
  if (enabled) {
    const rules = await context.database.read(listRules);
    await refreshSource(context, rules.find(({ id }) => id === ruleId).sourceId);
  }
  await commitSettingsChange(context, (connection, today) =>
    writeRuleEnabled(connection, context, { ruleId, enabled }, today),
  );
}

export function deleteRule(context, ruleId) {
  return commitSettingsChange(context, (connection, today) =>
    writeRuleDeletion(connection, context, ruleId, today),
  );
}

/** Undoes `deleteRule`. The rule keeps its id, so it cannot pay twice on one date. */
export function restoreRule(context, rule) {
  return commitSettingsChange(context, (connection) => insertRule(connection, rule));
}

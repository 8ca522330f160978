import { evaluateEarningDay, listDueEarnings, sumEarnings } from '../domain/earningDay';
import { isProActive } from '../domain/entitlement';
import { isHealthSource } from '../domain/sources';
import { describeRuleGoal } from '../locales/describeRule';
import { listRules } from '../models/earnRuleModel';
import {
  listSources,
  restoreSuspendedSources,
  suspendProSources,
  updateSource,
} from '../models/earnSourceModel';
import { getEntitlement } from '../models/entitlementModel';
import { appendEntry, listPaidRuleIds } from '../models/ledgerEntryModel';
import { getProfile } from '../models/profileModel';
import { recomputeBaselines } from './baselineService';
import { isDateOpen, recordDate } from './calendarService';
import { getToday } from './clockService';

/** Loads the argument of `evaluateEarningDay`. */
export async function loadEarningInputs(connection, context, today) {
  const { clock, status, healthSource } = context;
  const profile = await getProfile(connection);
  const entitlement = await getEntitlement(connection);
  const supportedKinds = healthSource.getSupportedKinds();
  const sources = await listSources(connection, today);
  return {
    today,
    isTodayOpen: await isDateOpen(connection, profile, today),
    profile,
    entitlement,
    isPro: isProActive(entitlement, clock.getNowMs()),
    sources: sources.filter(
      (source) => !isHealthSource(source) || supportedKinds.includes(source.kind),
    ),
    rules: await listRules(connection),
    paidRuleIds: await listPaidRuleIds(connection, today),
    deviceStatus: status.getState(),
  };
}

export async function loadEarningDay(connection, context, today = getToday(context.clock)) {
  return evaluateEarningDay(await loadEarningInputs(connection, context, today));
}

/**
 * Runs `change(connection, today)` and books whatever is then due, in one transaction. Every source
 * and rule earning is written here. Resolves to the Credits booked.
 */
export function changeAndBookEarnings(context, change = async () => {}) {
  return context.database.write(async (connection) => {
    const today = getToday(context.clock);
    await recordDate(connection, today);
    await change(connection, today);

    let inputs = await loadEarningInputs(connection, context, today);
    if (await updateOutdatedSources(connection, inputs)) {
      inputs = await loadEarningInputs(connection, context, today);
    }
    const day = evaluateEarningDay(inputs);
    await storeChangedRates(connection, inputs.sources, day.sources);

    const earnings = day.profile.onboardingDone ? listDueEarnings(day) : [];
    for (const earning of earnings) {
      await appendEntry(connection, createEarnEntry(earning, context.clock.getNowMs(), today));
    }
    return sumEarnings(earnings);
  });
}

/** Applies a lapse, a renewal or a new date to the sources. Resolves to whether any changed. */
async function updateOutdatedSources(connection, { sources, entitlement, isPro, today }) {
  const isSuspended = sources.some((source) => source.enabledBeforeLapse !== null);
  const hasLapsed = !isPro && entitlement.productId !== null && !isSuspended;
  const hasRenewed = isPro && isSuspended;
  const hasOldBaseline = sources.some((source) => source.baselineDate !== today);
  if (hasLapsed) await suspendProSources(connection);
  if (hasRenewed) await restoreSuspendedSources(connection);
  if (hasOldBaseline) await recomputeBaselines(connection, sources, today);
  return hasLapsed || hasRenewed || hasOldBaseline;
}

async function storeChangedRates(connection, storedSources, evaluatedSources) {
  for (const [index, { id, ratePerUnit }] of evaluatedSources.entries()) {
    if (ratePerUnit !== storedSources[index].ratePerUnit) {
      await updateSource(connection, id, { ratePerUnit });
    }
  }
}

function createEarnEntry({ source, rule, amount }, at, date) {
  const entry = { at, date, type: 'earn', sourceId: source.id, sourceKind: source.kind, amount };
  if (!rule) return entry;
  return {
    ...entry,
    ruleId: rule.id,
    // The note keeps the entry readable after the rule is edited or deleted.
    note: describeRuleGoal(rule),
    idempotencyKey: `rule:${rule.id}:${date}`,
  };
}

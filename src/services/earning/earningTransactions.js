import { evaluateEarningDay, listDueEarnings, sumEarnings } from '../../domain/earningDay';
import { selectFreeEarnings } from '../../domain/entitlement';
import { AppError } from '../../domain/errors';
import { isHealthSource } from '../../domain/sources';
import { listRules } from '../../models/earnRuleModel';
import { listSources, updateSource } from '../../models/earnSourceModel';
import { appendEntry, listPaidRuleIds } from '../../models/ledgerEntryModel';
import { getProfile } from '../../models/profileModel';
import { getTargetCap, insertTargetCap } from '../../models/targetCapModel';
import { loadProStatus } from '../billing/entitlementTransactions';
import { getToday } from '../system/clock';
import { isDateOpen } from './calendarTransactions';

/** Loads the argument of `evaluateEarningDay`. */
export async function loadEarningInputs(connection, context, today) {
  const { status, healthSource } = context;
  const profile = await getProfile(connection);
  const { entitlement, isPro, isRenewalPending } = await loadProStatus(connection, context);
  const supportedKinds = healthSource.getSupportedKinds();
  const sources = await listSources(connection, today);
  const hasSourcePaid = sources.some((source) => source.paidCredits > 0);
  return {
    today,
    isTodayOpen: await isDateOpen(connection, context.clock, today),
    profile,
    targetCap: hasSourcePaid ? await getTargetCap(connection, today) : null,
    entitlement,
    isPro,
    isRenewalPending,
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

export async function loadSource(connection, context, sourceId, today) {
  const { sources } = await loadEarningDay(connection, context, today);
  const source = sources.find(({ id }) => id === sourceId);
  if (!source) throw new AppError('INVALID_INPUT', `Unknown sourceId: ${sourceId}`);
  return source;
}

/** Appends every earning that is due under `inputs`, dated `at`. Resolves to the Credits earned. */
export async function appendDueEarnings(connection, inputs, at) {
  const day = evaluateEarningDay(inputs);
  await storeChangedRates(connection, inputs.sources, day.sources);
  const dueEarnings = day.profile.onboardingDone ? listDueEarnings(day) : [];
  const earnings = inputs.isRenewalPending
    ? selectFreeEarnings(dueEarnings, day.rules)
    : dueEarnings;
  for (const earning of earnings) {
    await appendEntry(connection, createEarnEntry(earning, at, day.today));
  }
  if (!inputs.targetCap && earnings.some(({ rule }) => !rule)) {
    await insertTargetCap(connection, day.today, day.profile);
  }
  return sumEarnings(earnings);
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
    // The copy keeps the entry readable after the rule is edited or deleted.
    ruleThreshold: rule.threshold,
    ruleUnit: rule.unit,
    idempotencyKey: `rule:${rule.id}:${date}`,
  };
}

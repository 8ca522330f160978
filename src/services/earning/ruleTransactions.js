import { AppError } from '../../domain/errors';
import { RULE_REWARD_LIMITS, THRESHOLD_LIMITS_BY_KIND } from '../../domain/inputLimits';
import { assertWithinLimits } from '../../domain/numberInput';
import {
  ALL_WEEKDAYS,
  chooseMinStartDate,
  chooseRuleStartDate,
  findProRequirement,
} from '../../domain/rules';
import { getCalendar } from '../../models/calendarDayModel';
import { listThresholdDates } from '../../models/dailyMetricModel';
import { insertRule, removeRule, updateRule } from '../../models/earnRuleModel';
import { listPaidRuleIds } from '../../models/ledgerEntryModel';
import { listPaymentDates } from '../../models/sourcePaymentModel';
import { loadEarningDay, loadSource } from './earningTransactions';

/** Rejects with `INVALID_INPUT` or `PRO_REQUIRED`. Resolves to the `day` and the rule's `source`. */
export async function assertDraftAllowed(connection, context, draft) {
  const { id, threshold, rewardCredits, weekdays } = draft;
  const day = await loadEarningDay(connection, context);
  const source = await loadSource(connection, context, draft.sourceId, day.today);
  assertWithinLimits('threshold', threshold, THRESHOLD_LIMITS_BY_KIND[source.kind]);
  assertWithinLimits('rewardCredits', rewardCredits, RULE_REWARD_LIMITS);
  if (!ALL_WEEKDAYS.some((weekday) => weekdays.includes(weekday))) {
    throw new AppError('INVALID_INPUT', `weekdays holds no value from 0 to 6: [${weekdays}]`);
  }
  const proFeature = findProRequirement({ id, source }, day);
  if (proFeature) throw new AppError('PRO_REQUIRED', `draft requires proFeature=${proFeature}`);
  return { day, source };
}

export async function writeRule(connection, context, draft, today) {
  const { day, source } = await assertDraftAllowed(connection, context, draft);
  const storedRule = day.rules.find(({ id }) => id === draft.id);
  const paidRuleIds = await listPaidRuleIds(connection, today);
  const { enabled, createdAt, minStartDate, skippedDates } = storedRule ?? {
    enabled: true,
    createdAt: context.clock.getNowMs(),
    minStartDate: chooseMinStartDate({ ...day, paidRuleIds }),
    skippedDates: [],
  };
  const rule = await scheduleRule(connection, today, {
    ...draft,
    sourceKind: source.kind,
    unit: source.unit,
    weekdays: ALL_WEEKDAYS.filter((weekday) => draft.weekdays.includes(weekday)),
    source,
    enabled,
    createdAt,
    minStartDate,
    skippedDates,
  });
  await (storedRule ? updateRule(connection, rule) : insertRule(connection, rule));
}

export async function writeRuleEnabled(connection, context, { ruleId, enabled }, today) {
  const { rules } = await loadEarningDay(connection, context, today);
  const rule = rules.find(({ id }) => id === ruleId);
  await updateRule(connection, await scheduleRule(connection, today, { ...rule, enabled }));
}

/** A rule that the deletion brings within the free limit starts like one that is created now. */
export async function writeRuleDeletion(connection, context, ruleId, today) {
  const isOverFreeLimit = (rule) => rule.pauseReason === 'freeLimit';
  const previousDay = await loadEarningDay(connection, context, today);
  const pausedIds = previousDay.rules.filter(isOverFreeLimit).map(({ id }) => id);
  await removeRule(connection, ruleId);

  const day = await loadEarningDay(connection, context, today);
  const resumedRule = day.rules.find(
    (rule) => pausedIds.includes(rule.id) && !isOverFreeLimit(rule),
  );
  if (!resumedRule) return;
  const paidRuleIds = await listPaidRuleIds(connection, today);
  const minStartDate = chooseMinStartDate({ ...day, paidRuleIds });
  await updateRule(
    connection,
    await scheduleRule(connection, today, { ...resumedRule, minStartDate }),
  );
}

/**
 * Returns `rule`, which has its evaluated `source`, with the `startDate` and `skippedDates` that keep
 * it from paying for earlier activity. After a clock change, dates other than `today` can have some.
 */
async function scheduleRule(connection, today, rule) {
  const { currentDate } = await getCalendar(connection);
  const activeDates = [
    ...(await listPaymentDates(connection, currentDate)),
    ...(await listThresholdDates(connection, rule, currentDate)),
  ];
  const skippedDates = new Set([
    ...rule.skippedDates.filter((date) => date >= currentDate),
    ...activeDates.filter((date) => date !== today),
  ]);
  const startDate = chooseRuleStartDate(rule, rule.source, today);
  return { ...rule, startDate, skippedDates: [...skippedDates] };
}

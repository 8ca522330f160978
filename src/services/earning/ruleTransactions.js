import { AppError } from '../../domain/errors';
import { RULE_REWARD_LIMITS, THRESHOLD_LIMITS_BY_KIND } from '../../domain/inputLimits';
import { assertWithinLimits } from '../../domain/numberInput';
import {
  ALL_WEEKDAYS,
  chooseMinStartDate,
  chooseRuleStartDate,
  findProRequirement,
} from '../../domain/rules';
import { insertRule, updateRule } from '../../models/earnRuleModel';
import { listPaidRuleIds } from '../../models/ledgerEntryModel';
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
  const { enabled, createdAt, minStartDate } = storedRule ?? {
    enabled: true,
    createdAt: context.clock.getNowMs(),
    minStartDate: chooseMinStartDate({ ...day, paidRuleIds }),
  };
  const rule = {
    ...draft,
    sourceKind: source.kind,
    unit: source.unit,
    weekdays: ALL_WEEKDAYS.filter((weekday) => draft.weekdays.includes(weekday)),
    startDate: chooseRuleStartDate({ ...draft, minStartDate }, source, today),
    enabled,
    createdAt,
    minStartDate,
  };
  await (storedRule ? updateRule(connection, rule) : insertRule(connection, rule));
}

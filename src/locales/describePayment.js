import { calculateDailyTarget } from '../domain/credits';
import { previewEnabledSource } from '../domain/earningPreview';
import { formatCredits } from './format';
import { i18n } from './i18n';

/** Returns why `source` has paid another amount today than its formula gives, or `null`. */
export function describePaymentDifference(source, day) {
  const { enabled, paidCredits, computedCredits } = source;
  const amounts = { paid: formatCredits(paidCredits), computed: formatCredits(computedCredits) };
  if (!enabled) return paidCredits > 0 ? i18n.t('source.payment.beforeOff', amounts) : null;
  if (paidCredits > computedCredits) return i18n.t('source.payment.aboveFormula', amounts);
  if (paidCredits === computedCredits) return null;
  if (!day.isTodayOpen) return i18n.t('source.payment.dateClosed', amounts);
  if (!day.isAtDailyMaximum) return null;
  const maximum = formatCredits(day.dailyMaximum);
  const totalCredits = day.sources.reduce((total, other) => total + other.paidCredits, 0);
  const others = formatCredits(totalCredits - paidCredits);
  return i18n.t('source.payment.dailyMaximum', { ...amounts, maximum, others });
}

/** Returns when the profile's daily target applies, or `null` if `day` already uses it. */
export function describeTargetCap({ isTargetCapped, dailyTarget, profile }) {
  if (!isTargetCapped) return null;
  return i18n.t('earn.settings.targetCap', {
    today: formatCredits(dailyTarget),
    tomorrow: formatCredits(calculateDailyTarget(profile)),
  });
}

/** Returns the `share` that a disabled `source` would have, and what it would pay `today`. */
export function describeEnablingPreview(source, snapshot) {
  const share = i18n.t('source.preview.share', {
    count: source.shareCount,
    target: formatCredits(snapshot.dailyTarget),
    share: formatCredits(source.goalCredits),
  });
  // The apps that the user has yet to choose decide the baseline, and so today's amount.
  return { share, today: source.needsApps ? null : describeTodayPreview(source, snapshot) };
}

function describeTodayPreview(source, { earningInputs, hasLapsed }) {
  const { credits, creditsAtGoal } = previewEnabledSource(earningInputs, source.id);
  const amounts = { now: formatCredits(credits), atGoal: formatCredits(creditsAtGoal) };
  if (credits > 0 && source.needsPro && hasLapsed) return i18n.t('source.preview.renewal', amounts);
  if (creditsAtGoal >= source.goalCredits) {
    return credits > 0 ? i18n.t('source.preview.now', amounts) : null;
  }
  if (credits > 0) return i18n.t('source.preview.nowLimited', amounts);
  if (!earningInputs.isTodayOpen) return i18n.t('source.preview.dateClosed');
  return i18n.t(creditsAtGoal > 0 ? 'source.preview.limited' : 'source.preview.nothing', amounts);
}

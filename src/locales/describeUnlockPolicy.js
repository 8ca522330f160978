// Each function describes a result of `evaluateUnlockPolicy`.

import { getDayBounds, getMinuteOfDay, HOUR_MS } from '../domain/dates';
import { describeMoment } from './describeLimits';
import { formatCredits, formatDuration, formatNumber, formatSentences } from './format';
import { i18n } from './i18n';

const MORNING_MINUTES = { min: 4 * 60, max: 10 * 60 };
const LAST_NAMED_ORDINAL = 10;

/** Returns the caption beside the balance on Home. */
export function describeBalance(policy, lockState) {
  const { affordableMinutes, dailyMinutesLeft, limitCode, maxMinutes, minutes, cost } = policy;
  if (lockState.status !== 'enforced') return i18n.t('home.safe');
  if (maxMinutes === 0) return describeHeldBalance(policy);
  if (affordableMinutes === 0) {
    const price = { duration: formatDuration(minutes), cost: formatCredits(cost) };
    return i18n.t('home.minimumCost', price);
  }
  if (limitCode === 'BLOCKED_PERIOD' && maxMinutes < affordableMinutes) {
    return i18n.t('home.leftBeforePeriod', { left: formatDuration(maxMinutes) });
  }
  const duration = formatDuration(affordableMinutes);
  if (dailyMinutesLeft === null) return i18n.t('home.buys', { duration });
  const left = formatDuration(dailyMinutesLeft);
  return affordableMinutes < dailyMinutesLeft
    ? i18n.t('home.buysPart', { duration, left })
    : i18n.t('home.leftToday', { left });
}

/** Returns the `title` and `message` of the sheet while a limit allows no purchase. */
export function describeRefusal(policy, { balance, dailyLimitMin }) {
  const { limitCode, limitEndMs, blockedInterval, date, unlockedMinutes } = policy;
  const values = {
    until: limitEndMs && describeMoment(limitEndMs, date),
    from: blockedInterval?.startMs && describeMoment(blockedInterval.startMs, date),
    minutes: formatNumber(unlockedMinutes),
    limit: limitCode === 'DAILY_LIMIT' && formatNumber(dailyLimitMin),
  };
  const key = `unlock.refusal.${selectRefusalKey(policy)}`;
  const sentences = [
    i18n.t(`${key}.message`, values),
    balance > 0 &&
      i18n.t(endsNextMorning(policy) ? 'unlock.refusal.keptOvernight' : 'unlock.refusal.kept', {
        credits: formatCredits(balance),
      }),
  ];
  return {
    title: i18n.t(`${key}.title`, values),
    message: formatSentences(sentences.filter(Boolean)),
  };
}

/** Says why the slider ends before 240 minutes, or returns `null` when it does not. */
export function describeMaximum({ limitCode, maxMinutes, blockedInterval, date }) {
  if (limitCode === null) return null;
  return limitCode === 'DAILY_LIMIT'
    ? i18n.t('unlock.maximum.dailyLimit', { duration: formatDuration(maxMinutes) })
    : i18n.t('unlock.maximum.period', { from: describeMoment(blockedInterval.startMs, date) });
}

/** Returns, for example, "Third unlock today". */
export function describeUnlockNumber(unlockNumber) {
  const key = unlockNumber <= LAST_NAMED_ORDINAL ? unlockNumber : 'other';
  return i18n.t(`unlock.ordinal.${key}`, { number: formatNumber(unlockNumber) });
}

function selectRefusalKey({ limitCode, limitEndMs, blockedInterval, date }) {
  if (limitEndMs === null) return 'wholeWeek';
  if (limitCode === 'BLOCKED_PERIOD') return blockedInterval.isActive ? 'period' : 'beforePeriod';
  return limitEndMs === getDayBounds(date).endMs ? 'dailyLimit' : 'dailyLimitThenPeriod';
}

function describeHeldBalance(policy) {
  if (policy.limitEndMs === null) return i18n.t('home.safe');
  if (endsNextMorning(policy)) return i18n.t('home.safeUntilMorning');
  return i18n.t('home.safeUntil', { until: describeMoment(policy.limitEndMs, policy.date) });
}

function endsNextMorning({ limitEndMs, date }) {
  if (limitEndMs === null || limitEndMs > getDayBounds(date).endMs + 12 * HOUR_MS) return false;
  const minuteOfDay = getMinuteOfDay(limitEndMs);
  return minuteOfDay >= MORNING_MINUTES.min && minuteOfDay <= MORNING_MINUTES.max;
}

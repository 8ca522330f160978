// The shield shows this text while Fairtime is closed, so every sentence must stay true after
// midnight and when a blocked period starts or ends. None says what can be bought "now" or "today".

import { DAILY_CREDITS } from '../domain/credits';
import { describePeriod } from './describeLimits';
import { formatCredits, formatDate, formatDuration, formatSentences } from './format';
import { i18n } from './i18n';

const MAX_LISTED_PERIOD_COUNT = 2;

export function describeShieldText(snapshot) {
  const { profile, blockedPeriods, unlockPolicy } = snapshot;
  const sentences = [
    describeCredits(snapshot),
    profile.dailyLimitMin !== null && describeDailyLimit(profile.dailyLimitMin, unlockPolicy),
    ...describePeriods(blockedPeriods),
  ];
  return formatSentences(sentences.filter(Boolean));
}

function describeCredits({ balance, profile, blockedPeriods, unlockPolicy }) {
  const { affordableMinutes } = unlockPolicy;
  // A balance that buys nothing is not named: the next day's credits would make it untrue.
  if (affordableMinutes === 0) {
    return i18n.t('shield.lowBalance', { credits: formatCredits(DAILY_CREDITS) });
  }
  const hasLimits = profile.dailyLimitMin !== null || blockedPeriods.length > 0;
  return i18n.t(hasLimits ? 'shield.balance' : 'shield.balanceWithDuration', {
    credits: formatCredits(balance),
    duration: formatDuration(affordableMinutes),
  });
}

function describeDailyLimit(dailyLimitMin, { date, unlockedMinutes, dailyMinutesLeft }) {
  const limit = formatDuration(dailyLimitMin);
  if (unlockedMinutes === 0) return i18n.t('shield.dailyLimit', { limit });
  return i18n.t(dailyMinutesLeft === 0 ? 'shield.dailyLimitReached' : 'shield.dailyLimitLeft', {
    limit,
    left: formatDuration(dailyMinutesLeft),
    date: formatDate(date, 'dayMonth'),
  });
}

function describePeriods(periods) {
  if (periods.length > MAX_LISTED_PERIOD_COUNT) return [i18n.t('shield.manyPeriods')];
  return periods.map((period) => i18n.t('shield.period', { schedule: describePeriod(period) }));
}

import { getLocalDate, getMinuteOfDay, shiftDate } from '../domain/dates';
import { ALL_WEEKDAYS } from '../domain/rules';
import { describeSchedule } from './describeRule';
import { describeSelectionCounts, describeSelectionNames } from './describeSelection';
import { formatDate, formatDuration, formatMinuteOfDay, formatTime } from './format';
import { i18n } from './i18n';

/** Returns, for example, "6:30 PM", "midnight", "7:00 AM tomorrow" or "9:00 AM on Monday". */
export function describeMoment(timestampMs, today) {
  const date = getLocalDate(timestampMs);
  const time = formatTime(timestampMs);
  if (date <= today) return time;
  if (date > shiftDate(today, 1)) {
    return i18n.t('limits.moment.later', { time, day: formatDate(date, 'weekday') });
  }
  const key = getMinuteOfDay(timestampMs) === 0 ? 'midnight' : 'tomorrow';
  return i18n.t(`limits.moment.${key}`, { time });
}

/** Returns, for example, "11:00 PM to 7:00 AM, every day". */
export function describePeriod({ startMinute, endMinute, weekdays }) {
  const isDaily = weekdays.length === ALL_WEEKDAYS.length;
  return i18n.t(isDaily ? 'limits.periods.dailySchedule' : 'limits.periods.schedule', {
    start: formatMinuteOfDay(startMinute),
    end: formatMinuteOfDay(endMinute),
    days: describeSchedule(weekdays),
  });
}

/** Returns, for example, "Quiet from 11:00 PM" for a result of `findBlockedInterval`. */
export function describeBlockedInterval({ isActive, startMs, endMs }, today) {
  if (endMs === null) return i18n.t('limits.interval.wholeWeek');
  return isActive
    ? i18n.t('limits.interval.until', { until: describeMoment(endMs, today) })
    : i18n.t('limits.interval.from', { from: describeMoment(startMs, today) });
}

/** Returns, for example, "Tomorrow, 9:00 AM to 6:00 PM". */
export function describeChangeWindow({ startAt, endAt }, today) {
  const date = getLocalDate(startAt);
  const key = { [today]: 'today', [shiftDate(today, 1)]: 'tomorrow' }[date] ?? 'later';
  return i18n.t(`strictMode.window.${key}`, {
    day: formatDate(date, 'full'),
    start: formatTime(startAt),
    end: formatTime(endAt),
  });
}

/** Explains why strict mode holds `change`. `summary` is that of the items of a selection. */
export function describeHeldChange({ change, summary }) {
  if (!summary) return i18n.t([`strictMode.changes.${change}`, 'strictMode.changes.general']);
  const items = describeSelectionNames(summary) || describeSelectionCounts(summary);
  return i18n.t(`strictMode.changes.${change}Items`, { items });
}

/** Names the limits that are on. */
export function describeLimitsSummary({ profile, blockedPeriods, strictMode }) {
  const names = [
    profile.dailyLimitMin !== null &&
      i18n.t('limits.summary.dailyLimit', { duration: formatDuration(profile.dailyLimitMin) }),
    blockedPeriods.length > 0 && i18n.t('limits.summary.blockedPeriods'),
    strictMode.isOn && i18n.t('strictMode.title'),
  ].filter(Boolean);
  return names.length > 0 ? names.join(' · ') : i18n.t('limits.summary.off');
}

import { getLocalDate, getMinuteOfDay, getTimestampMs, shiftDate } from '../domain/dates';
import { describeSchedule } from './describeRule';
import { describeSelectionCounts, describeSelectionNames } from './describeSelection';
import { formatDate, formatDuration, formatList, formatTime } from './format';
import { i18n } from './i18n';

// No time zone changed its offset on this date, so each time of day exists once.
const REFERENCE_DATE = '2023-01-11';

export function formatMinuteOfDay(minuteOfDay) {
  return formatTime(getTimestampMs(REFERENCE_DATE, minuteOfDay));
}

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
  return i18n.t('limits.periods.schedule', {
    start: formatMinuteOfDay(startMinute),
    end: formatMinuteOfDay(endMinute),
    days: describeSchedule(weekdays),
  });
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

/** Names the limits that are on, or all of them while none is. */
export function describeLimitsSummary({ profile, blockedPeriods, strictMode }) {
  const names = [
    profile.dailyLimitMin !== null &&
      i18n.t('limits.summary.dailyLimit', { duration: formatDuration(profile.dailyLimitMin) }),
    blockedPeriods.length > 0 && i18n.t('limits.summary.blockedPeriods'),
    strictMode.isOn && i18n.t('strictMode.title'),
  ].filter(Boolean);
  return names.length > 0 ? formatList(names) : i18n.t('limits.summary.off');
}

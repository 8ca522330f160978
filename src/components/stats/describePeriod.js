import { formatDate, formatRelativeDate } from '../../locales/format';
import { i18n } from '../../locales/i18n';

const MAX_WEEKDAY_LABEL_COUNT = 7;
const LABEL_INTERVAL_BY_UNIT = { day: 7, week: 4, month: 4 };

export function describePeriod({ fromDate, toDate }, unit, today) {
  if (unit === 'month') return formatDate(fromDate, 'monthYear');
  if (fromDate === toDate) return formatRelativeDate(fromDate, today);
  return i18n.t('stats.dateRange', {
    from: formatDate(fromDate, 'dayMonth'),
    to: formatDate(toDate, 'dayMonth'),
  });
}

/** Returns one axis label per period, left empty where labels would collide. */
export function listAxisLabels(periods, unit) {
  const isShort = periods.length <= MAX_WEEKDAY_LABEL_COUNT;
  if (unit === 'day' && isShort) return periods.map(({ key }) => formatDate(key, 'shortWeekday'));
  const interval = isShort ? 2 : LABEL_INTERVAL_BY_UNIT[unit];
  const style = unit === 'month' ? 'shortMonthYear' : 'dayMonth';
  return periods.map(({ fromDate }, index) =>
    index % interval === Math.floor(interval / 3) ? formatDate(fromDate, style) : '',
  );
}

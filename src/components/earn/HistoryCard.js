import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { useServiceQuery } from '../../context/useServiceQuery';
import { formatDate, formatQuantity, formatValue } from '../../locales/format';
import { loadSourceHistory } from '../../services/earning/sourceHistoryService';
import { useColors } from '../../styles/useTheme';
import { ErrorBanner } from '../Banner';
import { BarChart } from '../BarChart';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { Text } from '../Text';

const CHART_HEIGHT = 156;
const DATED_INDEXES = [1, 7];

export function HistoryCard({ source }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { id, goal, baseline, unit } = source;
  const { today } = useSnapshot();
  const { data, error, refetch } = useServiceQuery(
    ['sourceHistory', id, today],
    (context) => loadSourceHistory(context, id),
    { topics: ['dailyMetric', 'earnSource'] },
  );
  const days = data?.days ?? [];
  const todayIndex = days.length - 1;
  const values = days.flatMap((day) => day.value ?? []);

  function getLabel({ date }, index) {
    if (index === todayIndex) return t('common.today');
    return DATED_INDEXES.includes(index) ? formatDate(date, 'dayMonth') : '';
  }

  return (
    <Card>
      <CardHeader
        title={t('source.history.title')}
        note={t('source.history.note', {
          goal: formatValue(goal, unit),
          baseline: formatValue(baseline, unit),
        })}
      />
      <ErrorBanner error={error} actions={[{ label: t('common.retry'), onPress: refetch }]} />
      <BarChart
        height={CHART_HEIGHT}
        points={days.map((day, index) => ({ label: getLabel(day, index), values: [day.value] }))}
        seriesColors={[colors.accentFill]}
        goal={goal}
        highlightedIndex={todayIndex}
        summary={t('source.history.summary', {
          count: values.length,
          goalDayCount: values.filter((dayValue) => dayValue >= goal).length,
          best: formatQuantity(Math.max(0, ...values), unit),
        })}
      />
      {data && (
        <Text variant="caption" color="textMuted">
          {t(`source.baseline.${data.basis}`, { baseline: formatQuantity(baseline, unit) })}
          {values.length < days.length && ` ${t('source.history.missingDays')}`}
        </Text>
      )}
    </Card>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { useServiceQuery } from '../../context/useServiceQuery';
import { formatDate, formatQuantity, formatRelativeDate, formatValue } from '../../locales/format';
import { loadSourceHistory } from '../../services/earning/sourceHistoryService';
import { useColors } from '../../styles/useTheme';
import { ErrorBanner } from '../Banner';
import { BarChart } from '../BarChart';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { PeriodStepper } from '../PeriodStepper';
import { Text } from '../Text';

const CHART_HEIGHT = 132;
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
  const [chosenIndex, setChosenIndex] = useState(null);
  const selectedIndex = chosenIndex ?? todayIndex;
  const values = days.flatMap((day) => day.value ?? []);

  function getLabel({ date }, index) {
    if (index === todayIndex) return t('common.today');
    return DATED_INDEXES.includes(index) ? formatDate(date, 'dayMonth') : '';
  }

  function describeDay({ value }) {
    if (value === null) return t('stats.sourceDay.noData');
    const quantity = formatQuantity(value, unit);
    return value >= goal ? t('stats.sourceDay.goalReached', { quantity }) : quantity;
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
        highlightedIndex={selectedIndex}
        onSelect={setChosenIndex}
        summary={t('source.history.summary', {
          count: values.length,
          goalDayCount: values.filter((dayValue) => dayValue >= goal).length,
          best: formatQuantity(Math.max(0, ...values), unit),
        })}
      />
      {data && (
        <>
          <PeriodStepper
            title={formatRelativeDate(days[selectedIndex].date, today)}
            detail={describeDay(days[selectedIndex])}
            unit="day"
            index={selectedIndex}
            lastIndex={todayIndex}
            isAnnounced={chosenIndex !== null}
            onChange={setChosenIndex}
          />
          <Text variant="caption" color="textMuted">
            {t(`source.baseline.${data.basis}`, { baseline: formatQuantity(baseline, unit) })}
          </Text>
          {values.length < days.length && (
            <Text variant="caption" color="textMuted">
              {t('source.history.missingDays')}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}

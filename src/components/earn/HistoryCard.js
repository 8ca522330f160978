import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { listDatesBefore } from '../../domain/dates';
import { formatFormulaValue } from '../../locales/describeRate';
import { formatDate, formatQuantity, formatRelativeDate, formatValue } from '../../locales/format';
import { useColors } from '../../styles/useTheme';
import { BarChart } from '../BarChart';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { PeriodStepper } from '../PeriodStepper';

const TODAY_INDEX = 13;
const DATED_INDEXES = [1, 7];

/** The chart of a source's values on the 14 days that end today. */
export function HistoryCard({ source }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { today } = useSnapshot();
  const [chosenIndex, setChosenIndex] = useState(null);
  const { goal, baseline, unit } = source;
  const dates = [...listDatesBefore(today, TODAY_INDEX), today];
  const values = [...source.dailyValues.slice(-TODAY_INDEX), source.value];
  const knownValues = values.filter((value) => value !== null);
  const selectedIndex = chosenIndex ?? TODAY_INDEX;

  function getLabel(index) {
    if (index === TODAY_INDEX) return t('common.today');
    return DATED_INDEXES.includes(index) ? formatDate(dates[index], 'dayMonth') : '';
  }

  function describeValue(value) {
    if (value === null) return t('stats.sourceHistory.noData');
    const quantity = formatQuantity(value, unit);
    return value >= goal ? t('stats.sourceHistory.goalReached', { quantity }) : quantity;
  }

  return (
    <Card>
      <CardHeader
        title={t('stats.sourceHistory.title')}
        note={t('stats.sourceHistory.note', {
          goal: formatValue(goal, unit),
          baseline: formatFormulaValue(baseline, unit),
        })}
      />
      <BarChart
        height={126}
        points={values.map((value, index) => ({ label: getLabel(index), values: [value] }))}
        seriesColors={[colors.accentFill]}
        goal={goal}
        highlightedIndex={selectedIndex}
        onSelect={setChosenIndex}
        summary={t('stats.sourceHistory.summary', {
          count: knownValues.length,
          goalDayCount: knownValues.filter((value) => value >= goal).length,
          best: formatQuantity(Math.max(0, ...knownValues), unit),
        })}
      />
      <PeriodStepper
        title={formatRelativeDate(dates[selectedIndex], today)}
        detail={describeValue(values[selectedIndex])}
        unit="day"
        index={selectedIndex}
        lastIndex={TODAY_INDEX}
        isAnnounced={chosenIndex !== null}
        onChange={setChosenIndex}
      />
    </Card>
  );
}

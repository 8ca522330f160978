import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { formatCompactDuration, formatDuration, formatNumber } from '../../locales/format';
import { useColors } from '../../styles/useTheme';
import { BarChart } from '../BarChart';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { Text } from '../Text';
import { useAnnouncement } from '../../context/announcements';
import { describePeriod, listAxisLabels } from './describePeriod';
import { PeriodStepper } from './PeriodStepper';

const MONTHS_PER_PAGE = 12;

/** The charts of Credits and of unlocked minutes, which share one selected period. */
export function PeriodCharts({ stats }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { today, profile } = useSnapshot();
  const { periods, unit } = stats;
  const [chosenIndex, setChosenIndex] = useState(null);
  const lastIndex = periods.length - 1;
  const selectedIndex = Math.min(chosenIndex ?? lastIndex, lastIndex);
  const selected = periods[selectedIndex];

  // Pages count back from the latest period; the charts show the page with the selected one.
  const pageSize = unit === 'month' ? MONTHS_PER_PAGE : periods.length;
  const pageEnd = periods.length - Math.floor((lastIndex - selectedIndex) / pageSize) * pageSize;
  const pageStart = Math.max(0, pageEnd - pageSize);
  const page = periods.slice(pageStart, pageEnd);
  const labels = listAxisLabels(page, unit);
  const getPoints = (getValues) =>
    page.map((period, index) => ({ label: labels[index], values: getValues(period) }));
  const sumPage = (field) => page.reduce((sum, period) => sum + period[field], 0);
  const selection = {
    highlightedIndex: chosenIndex === null ? null : selectedIndex - pageStart,
    onSelect: (index) => setChosenIndex(pageStart + index),
  };
  const target = profile.dailyUnlockTargetMin;
  const title = describePeriod(selected, unit, today);
  const detail = t('stats.periodFigures', {
    earned: formatNumber(selected.earned),
    spent: formatNumber(selected.spent),
    duration: formatCompactDuration(selected.minutes),
  });
  useAnnouncement(chosenIndex !== null && `${title}: ${detail}`);

  return (
    <>
      <Card>
        <CardHeader title={t(`stats.creditsPer.${unit}`)}>
          <View style={styles.legend}>
            <LegendItem color={colors.accentFill} label={t('stats.earned')} />
            <LegendItem color={colors.chartSpent} label={t('stats.spent')} />
          </View>
        </CardHeader>
        <BarChart
          {...selection}
          height={164}
          points={getPoints(({ earned, spent }) => [earned, spent])}
          seriesColors={[colors.accentFill, colors.chartSpent]}
          summary={t('stats.creditsSummary', {
            earned: formatNumber(sumPage('earned')),
            spent: formatNumber(sumPage('spent')),
          })}
        />
        <PeriodStepper
          title={title}
          detail={detail}
          unit={unit}
          index={selectedIndex}
          lastIndex={lastIndex}
          pageSize={pageSize}
          onChange={setChosenIndex}
        />
      </Card>
      <Card>
        <CardHeader
          title={t(unit === 'day' ? 'stats.minutesUnlocked' : 'stats.averageMinutes')}
          note={t('stats.target', { duration: formatDuration(target) })}
        />
        <BarChart
          {...selection}
          height={124}
          points={getPoints(({ minutesPerDay }) => [minutesPerDay])}
          seriesColors={[colors.chartSpent]}
          goal={target}
          summary={t('stats.minutesSummary', {
            withinCount: page.filter(({ minutesPerDay }) => minutesPerDay <= target).length,
            total: page.length,
          })}
        />
      </Card>
    </>
  );
}

function LegendItem({ color, label }) {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.legendDot, { backgroundColor: color }]} />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: 10 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  legendDot: { width: 8, height: 8, borderRadius: 4 },
});

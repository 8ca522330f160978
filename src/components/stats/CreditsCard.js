import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../locales/format';
import { useColors } from '../../styles/useTheme';
import { BarChart } from '../BarChart';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { PeriodStepper } from '../PeriodStepper';
import { Text } from '../Text';

// With more periods, two bars side by side are too thin to read, so spending points down instead.
const MAX_PAIRED_PERIOD_COUNT = 12;

/** The chart of Credits earned and spent. */
export function CreditsCard({ selection }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { unit, page, labels, period } = selection;
  const isMirrored = page.length > MAX_PAIRED_PERIOD_COUNT;
  const sumPage = (field) => page.reduce((total, pagePeriod) => total + pagePeriod[field], 0);

  return (
    <Card>
      <CardHeader title={t(`stats.creditsPer.${unit}`)}>
        <View style={styles.legend}>
          <LegendItem color={colors.accentFill} label={t('stats.earned')} />
          <LegendItem color={colors.chartSpent} label={t('stats.spent')} />
        </View>
      </CardHeader>
      <BarChart
        {...selection.getChartProps('credits')}
        height={isMirrored ? 168 : 138}
        points={page.map((pagePeriod, index) => ({
          label: labels[index],
          values: isBeforeInstallation(pagePeriod)
            ? [null, null]
            : [pagePeriod.earned, pagePeriod.spent],
        }))}
        seriesColors={[colors.accentFill, colors.chartSpent]}
        isMirrored={isMirrored}
        summary={t('stats.creditsSummary', {
          earned: formatNumber(sumPage('earned')),
          spent: formatNumber(sumPage('spent')),
        })}
      />
      <PeriodStepper
        {...selection.getStepperProps('credits')}
        detail={t(
          isBeforeInstallation(period) ? 'stats.beforeInstallation' : 'stats.periodCredits',
          {
            earned: formatNumber(period.earned),
            spent: formatNumber(period.spent),
          },
        )}
      />
    </Card>
  );
}

/** A wrong clock can date entries before the installation, and those stay in the chart. */
function isBeforeInstallation({ trackedDayCount, outageDayCount, earned, spent }) {
  return trackedDayCount + outageDayCount === 0 && earned === 0 && spent === 0;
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

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { formatDuration, formatNumber } from '../../locales/format';
import { useColors } from '../../styles/useTheme';
import { BarChart } from '../BarChart';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { PeriodStepper } from '../PeriodStepper';
import { TextButton } from '../TextButton';
import { MONTHS_PER_PAGE } from './usePeriodSelection';

/** The chart of minutes unlocked against the daily target. */
export function MinutesCard({ selection }) {
  const { t } = useTranslation();
  const colors = useColors();
  const target = useSnapshot().profile.dailyUnlockTargetMin;
  const { unit, page, labels, period } = selection;
  const stepperProps = selection.getStepperProps('minutes');
  const trackedPeriods = page.filter(({ minutesPerDay }) => minutesPerDay !== null);
  const note = t(trackedPeriods.length > 0 ? `stats.withinTarget.${unit}` : 'stats.noTrackedDays', {
    withinCount: trackedPeriods.filter(({ minutesPerDay }) => minutesPerDay <= target).length,
    count: trackedPeriods.length,
    target: formatDuration(target),
  });

  function describeUnlocks({ minutesPerDay, minutes, unlockCount, dayCount, outageDayCount }) {
    if (minutesPerDay === null) {
      return t(outageDayCount > 0 ? 'stats.lockOutage' : 'stats.beforeInstallation');
    }
    if (minutes === 0 && unlockCount === 0) return t('stats.noUnlocks');
    return t(dayCount === 1 ? 'stats.dayUnlocks' : 'stats.periodUnlocks', {
      duration: formatDuration(minutesPerDay),
      count: unlockCount,
      amount: formatNumber(unlockCount),
    });
  }

  return (
    <Card>
      <CardHeader
        title={t(unit === 'day' ? 'stats.minutesUnlocked' : 'stats.minutesPerDay')}
        note={note}
      />
      <BarChart
        {...selection.getChartProps('minutes')}
        height={126}
        points={page.map(({ minutesPerDay }, index) => ({
          label: labels[index],
          values: [minutesPerDay],
          color: minutesPerDay > target ? colors.chartSpent : undefined,
        }))}
        seriesColors={[colors.accentFill]}
        goal={target}
        isZeroGood
        summary={t('stats.minutesSummary', { note })}
      />
      <PeriodStepper {...stepperProps} detail={describeUnlocks(period)} />
      {selection.hasPages && <YearPager {...stepperProps} />}
    </Card>
  );
}

function YearPager({ index, lastIndex, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.pager}>
      {index > 0 && (
        <TextButton
          label={t('stats.yearEarlier')}
          onPress={() => onChange(index - MONTHS_PER_PAGE)}
        />
      )}
      {index < lastIndex && (
        <TextButton
          label={t('stats.yearLater')}
          onPress={() => onChange(index + MONTHS_PER_PAGE)}
          style={styles.laterButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -8, marginBottom: -12 },
  laterButton: { marginLeft: 'auto' },
});

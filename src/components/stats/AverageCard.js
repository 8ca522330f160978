import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { compareAverage } from '../../domain/usageBefore';
import { formatDuration, formatNumber, formatPercent } from '../../locales/format';
import { brandColors, splitRow } from '../../styles/theme';
import { Figure } from '../Figure';
import { GradientCard } from '../GradientCard';
import { Pill } from '../Pill';
import { Text } from '../Text';

const ICON_BY_DIRECTION = { lower: 'arrow-down', higher: 'arrow-up', equal: 'remove' };

function getDirection(changePercent) {
  if (changePercent === 0) return 'equal';
  return changePercent < 0 ? 'lower' : 'higher';
}

/** The main figure of Stats. A rise and a fall differ only in their arrow. */
export function AverageCard({ stats }) {
  const { t } = useTranslation();
  const { profile } = useSnapshot();
  const { averageMinutes, trackedDayCount, outageDayCount, startsBeforeInstallation } = stats;
  if (averageMinutes === null) return <MissingAverageCard />;
  const { reference, referenceMinutes, changePercent } = compareAverage(averageMinutes, profile);
  const direction = getDirection(changePercent);
  const percent = formatPercent(Math.abs(changePercent) / 100);
  const duration = formatDuration(referenceMinutes);

  return (
    <GradientCard style={styles.card}>
      <View
        accessible
        role="summary"
        aria-label={t(`stats.average.summary.${reference}.${direction}`, {
          average: formatDuration(averageMinutes),
          percent,
          duration,
        })}
      >
        <Text variant="secondaryLabel" color={brandColors.onGradient}>
          {t('stats.average.title')}
        </Text>
        <View style={styles.figures}>
          <Figure
            value={formatNumber(averageMinutes)}
            caption={t('common.unit.min')}
            color={brandColors.onGradient}
            captionColor={brandColors.onGradientMuted}
          />
          <Pill tone="glass" icon={ICON_BY_DIRECTION[direction]} label={percent} />
        </View>
        <Text variant="secondary" color={brandColors.onGradientMuted}>
          {t(`stats.average.reference.${reference}`, { duration })}
        </Text>
      </View>
      {startsBeforeInstallation && (
        <Text variant="caption" color={brandColors.onGradientMuted}>
          {t('stats.average.firstDays', { count: trackedDayCount + outageDayCount })}
        </Text>
      )}
      {outageDayCount > 0 && (
        <Text variant="caption" color={brandColors.onGradientMuted}>
          {t('stats.average.outageDays', { count: outageDayCount })}
        </Text>
      )}
    </GradientCard>
  );
}

function MissingAverageCard() {
  const { t } = useTranslation();
  return (
    <GradientCard style={styles.card}>
      <Text variant="heading" color={brandColors.onGradient}>
        {t('stats.average.missing.title')}
      </Text>
      <Text variant="secondary" color={brandColors.onGradientMuted}>
        {t('stats.average.missing.message')}
      </Text>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 18 },
  figures: { ...splitRow, columnGap: 12, marginVertical: -4 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { formatCredits, formatNumber } from '../../locales/format';
import { brandColors } from '../../styles/theme';
import { Figure } from '../Figure';
import { GradientCard } from '../GradientCard';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

/** The sum of what the sources have paid today, against the daily target. */
export function TodayCard() {
  const { t } = useTranslation();
  const { sources, dailyTarget } = useSnapshot();
  const paidCredits = sources.reduce((total, source) => total + source.paidCredits, 0);
  return (
    <GradientCard style={styles.card}>
      <Text variant="secondaryLabel" color={brandColors.onGradient}>
        {t('earn.today.title')}
      </Text>
      <Figure
        value={formatNumber(paidCredits)}
        caption={t('earn.today.target', { target: formatCredits(dailyTarget) })}
        color={brandColors.onGradient}
        captionColor={brandColors.onGradientMuted}
      />
      <ProgressBar progress={paidCredits / dailyTarget} isOnGradient />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 18 },
});

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServiceContext } from '../../context/ServiceContext';
import { usePolledValue } from '../../context/usePolledValue';
import { SECOND_MS } from '../../domain/dates';
import { formatCountdown, formatDuration } from '../../locales/format';
import { getRemainingMs } from '../../services/system/clock';
import { brandColors } from '../../styles/theme';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

/** Keeps the ticking state to itself, so that nothing else on Home renders each second. */
export function Countdown({ session }) {
  const { t } = useTranslation();
  const { clock } = useServiceContext();
  const remainingSeconds = usePolledValue(
    useCallback(() => Math.ceil(getRemainingMs(clock, session) / SECOND_MS), [clock, session]),
  );
  const countdown = formatCountdown(remainingSeconds);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('home.timeLeft', {
        duration: formatDuration(Math.ceil(remainingSeconds / 60)),
      })}
      style={styles.container}
    >
      <View style={styles.digits}>
        <Text variant="figure" color={brandColors.onGradient} isTabular>
          {countdown.slice(0, -3)}
        </Text>
        <Text variant="title" color={brandColors.mint} isTabular>
          {countdown.slice(-3)}
        </Text>
      </View>
      <ProgressBar isOnGradient progress={remainingSeconds / (session.minutes * 60)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  digits: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
});

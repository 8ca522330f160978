import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { describeBlockedInterval } from '../../locales/describeLimits';
import { formatNumber } from '../../locales/format';
import { brandColors, layout, splitRow } from '../../styles/theme';
import { Icon } from '../Icon';
import { SegmentedBar } from '../SegmentedBar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Today's unlocks against the daily limit or the target, and the next quiet hours. Opens Limits. */
export function TodayUnlocks({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile, unlockInputs, unlockPolicy } = useSnapshot();
  const { blockedInterval, date, unlockedMinutes } = unlockPolicy;
  const referenceMinutes = profile.dailyLimitMin ?? profile.dailyUnlockTargetMin;
  const usage = t(profile.dailyLimitMin === null ? 'home.usage.target' : 'home.usage.limit', {
    minutes: formatNumber(unlockedMinutes),
    total: formatNumber(referenceMinutes),
  });
  const interval = blockedInterval && describeBlockedInterval(blockedInterval, date);

  return (
    <Touchable
      aria-label={t(interval ? 'home.usage.labelWithInterval' : 'home.usage.label', {
        usage,
        interval,
      })}
      onPress={() => navigation.navigate('Limits')}
      style={[styles.container, style]}
    >
      <SegmentedBar
        segments={unlockInputs.unlocks.map(({ minutes }) => ({
          value: minutes,
          color: brandColors.mint,
        }))}
        referenceValue={referenceMinutes}
        trackColor={brandColors.glass}
        markColor={brandColors.onGradient}
      />
      <View style={styles.labels}>
        <Text variant="caption" color={brandColors.onGradientMuted} style={styles.label}>
          {usage}
        </Text>
        <View style={styles.link}>
          <Text variant="caption" color={brandColors.onGradientMuted} style={styles.label}>
            {interval ?? t('limits.title')}
          </Text>
          <Icon name="chevron-forward" size={12} color={brandColors.onGradientMuted} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: layout.touchTarget, gap: 8, paddingTop: 8 },
  labels: { ...splitRow, columnGap: 12 },
  label: { flexShrink: 1 },
  link: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 2 },
});

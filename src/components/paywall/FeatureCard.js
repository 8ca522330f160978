import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { brandColors } from '../../styles/theme';
import { GradientCard } from '../GradientCard';
import { Icon } from '../Icon';
import { Text } from '../Text';

const FEATURE_ICONS = {
  appTime: 'book',
  health: 'footsteps',
  stacking: 'layers',
  rules: 'options',
  history: 'stats-chart',
};

export function FeatureCard({ reason }) {
  const { t } = useTranslation();
  return (
    <GradientCard style={styles.card}>
      <View>
        <Text variant="title" role="heading" color={brandColors.onGradient}>
          {t('paywall.title')}
        </Text>
        <Text color={brandColors.onGradientMuted}>{t(`paywall.reason.${reason}`)}</Text>
      </View>
      {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
        <View key={feature} style={styles.feature}>
          <View style={styles.tile}>
            <Icon name={icon} size={16} color={brandColors.mint} />
          </View>
          <Text variant="secondaryLabel" color={brandColors.onGradient} style={styles.label}>
            {t(`paywall.feature.${feature}`)}
          </Text>
        </View>
      ))}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tile: {
    width: 32,
    height: 32,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: brandColors.glass,
  },
  label: { flex: 1 },
});

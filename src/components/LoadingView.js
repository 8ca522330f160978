import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '../styles/useTheme';

export function LoadingView() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.accentText}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { padding: 40 },
});

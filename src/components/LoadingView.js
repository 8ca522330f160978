import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '../styles/useTheme';

export function LoadingView() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.indicator}>
      <ActivityIndicator aria-hidden color={colors.accentText} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { padding: 40 },
});

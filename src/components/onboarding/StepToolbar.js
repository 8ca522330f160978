import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export function StepToolbar({ stepIndex, stepCount, onBack }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      {stepIndex > 0 ? (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      ) : (
        <Text variant="heading">{t('common.appName')}</Text>
      )}
      <View
        accessible
        role="img"
        aria-label={t('onboarding.progress', { step: stepIndex + 1, total: stepCount })}
        style={styles.dots}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.dot, index === stepIndex && styles.currentDot]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 64,
    paddingHorizontal: layout.pageMargin,
    paddingTop: 12,
    paddingBottom: 8,
  },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.switchOff, opacity: 0.5 },
  currentDot: { width: 22, backgroundColor: colors.accentText, opacity: 1 },
}));

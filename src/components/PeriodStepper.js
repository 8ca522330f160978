import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../context/announcements';
import { createThemedStyles } from '../styles/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Shows the figures of a chart's selected period, and moves the selection without the chart. */
export function PeriodStepper({ title, detail, unit, index, lastIndex, isAnnounced, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(isAnnounced && t('stats.periodAnnouncement', { title, detail }));
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t(`stats.previous.${unit}`)}
        fill="transparent"
        isRepeatable
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <View accessible style={styles.texts}>
        <Text variant="secondaryLabel" isCentered>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" isCentered>
          {detail}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        label={t(`stats.next.${unit}`)}
        fill="transparent"
        isRepeatable
        isDisabled={index === lastIndex}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 4,
    borderRadius: 14,
    backgroundColor: colors.background,
  },
  texts: { flex: 1, marginHorizontal: -8 },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clamp } from '../../domain/rounding';
import { createThemedStyles } from '../../styles/useTheme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

/** Shows the selected period's figures, and moves the selection without the chart. */
export function PeriodStepper({ title, detail, unit, index, lastIndex, pageSize, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shiftIndex = (offset) => onChange(clamp(index + offset, 0, lastIndex));
  return (
    <View>
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-back"
          label={t(`stats.previous.${unit}`)}
          fill="transparent"
          isDisabled={index === 0}
          onPress={() => shiftIndex(-1)}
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
          isDisabled={index === lastIndex}
          onPress={() => shiftIndex(1)}
        />
      </View>
      {lastIndex >= pageSize && (
        <View style={styles.pager}>
          {index > 0 && (
            <TextButton label={t('stats.yearEarlier')} onPress={() => shiftIndex(-pageSize)} />
          )}
          {index < lastIndex && (
            <TextButton
              label={t('stats.yearLater')}
              onPress={() => shiftIndex(pageSize)}
              style={styles.laterButton}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: 14,
    backgroundColor: colors.background,
  },
  texts: { flex: 1, marginHorizontal: -8 },
  pager: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: -12 },
  laterButton: { marginLeft: 'auto' },
}));

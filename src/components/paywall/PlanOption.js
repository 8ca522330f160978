import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPrice } from '../../locales/format';
import { layout, splitRow } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { SelectionMark } from '../SelectionMark';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MONTHS_PER_YEAR = 12;

export function PlanOption({ plan, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { period, price, currencyCode } = plan;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <SelectionMark isSelected={isSelected} />
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="label">{t(`paywall.plan.${period}.name`)}</Text>
          <Text variant="caption" color="textMuted">
            {t(`paywall.plan.${period}.hint`, {
              monthlyPrice: formatPrice(price / MONTHS_PER_YEAR, currencyCode),
            })}
          </Text>
        </View>
        <Text variant="subheading">{formatPrice(price, currencyCode)}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: layout.cardRadius,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentFill },
  body: {
    flex: 1,
    ...splitRow,
  },
  texts: { flexGrow: 1, flexBasis: '55%' },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber, formatQuantity } from '../../locales/format';
import { ListCard } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';

export function RateCard({ source }) {
  const { t } = useTranslation();
  const points = [
    { key: 'start', value: source.startValue, credits: 0 },
    { key: 'goal', value: source.goal, credits: source.goalCredits },
    { key: 'maximum', value: source.maxValue, credits: source.maxCredits },
  ];
  return (
    <ListCard>
      {points.map(({ key, value, credits }) => (
        <Row
          key={key}
          accessible
          title={t(`source.rate.${key}.title`)}
          subtitle={t(`source.rate.${key}.hint`, { count: source.shareCount })}
          trailing={
            <View style={styles.figures}>
              <Text variant="secondary" color="textMuted">
                {formatQuantity(value, source.unit)}
              </Text>
              <Text variant="label" color="accentText" isTabular style={styles.credits}>
                {t('common.shortCredits', { amount: formatNumber(credits) })}
              </Text>
            </View>
          }
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 10,
  },
  credits: { minWidth: 44, textAlign: 'right' },
});

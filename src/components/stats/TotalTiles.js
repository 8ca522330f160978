import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCompactDuration, formatNumber } from '../../locales/format';
import { Card } from '../Card';
import { Text } from '../Text';

export function TotalTiles({ totals }) {
  const { t } = useTranslation();
  const tiles = [
    { label: t('stats.earned'), value: formatNumber(totals.earned) },
    { label: t('stats.spent'), value: formatNumber(totals.spent) },
    { label: t('stats.unlocked'), value: formatCompactDuration(totals.minutes) },
  ];
  return (
    <View style={styles.row}>
      {tiles.map(({ label, value }) => (
        <Card key={label} accessible style={styles.tile}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant="heading" isTabular>
            {value}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, minWidth: 80, gap: 0, padding: 14 },
});

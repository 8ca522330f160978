import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatNumber } from '../../locales/format';
import { Card } from '../Card';
import { Text } from '../Text';

const LARGE_CHARACTER_WIDTH = 13;
// The page's margins, the gaps, and the padding of the three tiles.
const HORIZONTAL_SPACING = 150;

export function TotalTiles({ totals }) {
  const { t } = useTranslation();
  const tiles = [
    { label: t('stats.earned'), value: formatNumber(totals.earned) },
    { label: t('stats.spent'), value: formatNumber(totals.spent) },
    { label: t('stats.unlocks'), value: formatNumber(totals.unlockCount) },
  ];
  const { width } = useWindowDimensions();
  const characterCount = tiles.reduce((count, { value }) => count + value.length, 0);
  const fitsLargeFigures = characterCount * LARGE_CHARACTER_WIDTH < width - HORIZONTAL_SPACING;
  return (
    <View style={styles.row}>
      {tiles.map(({ label, value }) => (
        <Card key={label} accessible style={styles.tile}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant={fitsLargeFigures ? 'heading' : 'label'} isTabular>
            {value}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, minWidth: '25%', gap: 0, paddingHorizontal: 12, paddingVertical: 14 },
});

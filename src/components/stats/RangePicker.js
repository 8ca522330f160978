import { useTranslation } from 'react-i18next';

import { FREE_STATS_RANGE, STATS_RANGES } from '../../services/history/historyService';
import { createThemedStyles } from '../../styles/useTheme';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';

export function RangePicker({ range, isPro, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ChipGroup label={t('stats.rangeLabel')} style={styles.group}>
      {STATS_RANGES.map((option) => (
        <Chip
          key={option}
          label={t(`stats.range.${option}`)}
          icon={!isPro && option !== FREE_STATS_RANGE ? 'lock-closed' : undefined}
          isSelected={option === range}
          onPress={() => onChange(option)}
          style={styles.chip}
        />
      ))}
    </ChipGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: 0, padding: 4, borderRadius: 27, backgroundColor: colors.surface },
  chip: { minWidth: '26%', paddingHorizontal: 4 },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatWeekday, listWeekdaysInLocaleOrder } from '../../locales/format';
import { splitRow } from '../../styles/theme';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { FieldError } from '../NumberField';
import { Text } from '../Text';

export function WeekdayPicker({ weekdays, onChange }) {
  const { t } = useTranslation();

  function toggleWeekday(weekday) {
    const otherWeekdays = weekdays.filter((candidate) => candidate !== weekday);
    onChange(weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday]);
  }

  return (
    <View style={styles.field}>
      <View style={splitRow}>
        <Text variant="secondaryLabel">{t('rules.form.weekdays')}</Text>
        {weekdays.length === 0 && <FieldError message={t('rules.form.noWeekday')} />}
      </View>
      <ChipGroup role="group" label={t('rules.form.weekdays')} style={styles.group}>
        {listWeekdaysInLocaleOrder().map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'shortWeekday')}
            aria-label={formatWeekday(weekday, 'weekday')}
            isSelected={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={styles.chip}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  group: { gap: 5 },
  chip: { paddingHorizontal: 2, maxWidth: 88 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSourceName } from '../../locales/describeSource';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { ORIGIN_ICONS } from '../originIcons';
import { Text } from '../Text';

export function SourcePicker({ sources, selectedId, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Text variant="secondaryLabel">{t('rules.form.source')}</Text>
      <ChipGroup label={t('rules.form.source')} style={styles.group}>
        {sources.map((source) => (
          <Chip
            key={source.id}
            icon={source.needsPro ? 'lock-closed' : ORIGIN_ICONS[source.id]}
            label={getSourceName(source.id)}
            isSelected={source.id === selectedId}
            onPress={() => onChange(source)}
            style={styles.chip}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  group: { gap: 6 },
  chip: { flexGrow: 0, paddingHorizontal: 11 },
});

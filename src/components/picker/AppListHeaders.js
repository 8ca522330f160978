import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Footnote } from '../Footnote';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

export function MostUsedHeader() {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <SectionHeader title={t('picker.mostUsed')}>
        <Text variant="caption" color="textMuted" style={styles.note}>
          {t('picker.mostUsedNote')}
        </Text>
      </SectionHeader>
    </View>
  );
}

export function CategoryHeader({ category, canSelect, isSelected, onToggle }) {
  const { t } = useTranslation();
  const title = t(`picker.category.${category}`);
  const actionKey = isSelected ? 'picker.clearCategory' : 'picker.selectCategory';
  return (
    <View style={styles.header}>
      <SectionHeader title={title}>
        {canSelect && (
          <TextButton
            label={t(actionKey)}
            aria-label={t(`${actionKey}Label`, { category: title })}
            onPress={() => onToggle(category)}
          />
        )}
      </SectionHeader>
    </View>
  );
}

export function ClonedAppsNote({ purpose }) {
  const { t } = useTranslation();
  return <Footnote style={styles.footnote}>{t(`picker.clonedApps.${purpose}`)}</Footnote>;
}

const styles = StyleSheet.create({
  header: { paddingTop: 6, paddingBottom: 12 },
  note: { flexShrink: 1 },
  footnote: { paddingTop: 10 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../components/Card';
import { IconTile } from '../components/IconTile';
import { Page } from '../components/Page';
import { PageTitle } from '../components/PageTitle';
import { Text } from '../components/Text';
import { Toolbar } from '../components/Toolbar';

const SECTION_ICONS = {
  storage: 'phone-portrait',
  health: 'heart',
  screenTime: 'hourglass',
  diagnostics: 'pulse',
  purchases: 'card',
  control: 'trash',
};

export function PrivacyPage() {
  const { t } = useTranslation();
  return (
    <Page toolbar={<Toolbar />}>
      <PageTitle title={t('privacy.title')} description={t('privacy.description')} />
      {Object.entries(SECTION_ICONS).map(([section, icon]) => (
        <Card key={section}>
          <View style={styles.header}>
            <IconTile icon={icon} />
            <Text variant="label" role="heading" style={styles.title}>
              {t(`privacy.${section}.title`)}
            </Text>
          </View>
          <Text variant="secondary" color="textMuted">
            {t(`privacy.${section}.body`)}
          </Text>
        </Card>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});

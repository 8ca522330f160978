import { useNavigation } from '@react-navigation/native';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { describeLastRead } from '../../locales/describeSource';
import { formatNumber, formatSignedNumber } from '../../locales/format';
import { ListCard } from '../Card';
import { RefreshButton } from '../earn/RefreshButton';
import { Row } from '../Row';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { SourceProgressRow } from './SourceProgressRow';

export function EarningSection({ onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  const { sources, todayTotals, earningSources } = snapshot;
  const enabledSources = sources.filter((source) => source.enabled);

  return (
    <>
      <SectionHeader title={t('earn.home.title')}>
        <Text variant="secondary" color="textMuted">
          <Trans
            i18nKey="earn.home.totals"
            values={{
              earned: formatSignedNumber(todayTotals.earned),
              spent: formatNumber(todayTotals.spent),
            }}
            components={{
              earned: <Text variant="secondaryLabel" color="accentText" />,
              spent: <Text variant="secondaryLabel" />,
            }}
          />
        </Text>
      </SectionHeader>
      <ListCard>
        {enabledSources.map((source) => (
          <SourceProgressRow key={source.id} source={source} snapshot={snapshot} />
        ))}
        {enabledSources.length === 0 && (
          <Row
            icon="flash"
            title={t('earn.home.noSourcesTitle')}
            subtitle={t('earn.home.noSourcesMessage')}
            onPress={() => navigation.navigate('Earn')}
          />
        )}
      </ListCard>
      {earningSources.length > 0 && (
        <RefreshButton
          note={describeLastRead(snapshot)}
          onPress={onRefresh}
          style={styles.refresh}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  refresh: { marginTop: -12, marginBottom: -16 },
});

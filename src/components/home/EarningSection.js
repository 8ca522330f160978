import { useNavigation } from '@react-navigation/native';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { BREATHWORK_SOURCE_ID } from '../../domain/sources';
import { formatNumber, formatSignedNumber, formatTime } from '../../locales/format';
import { layout } from '../../styles/theme';
import { ListCard } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SourceProgressRow } from './SourceProgressRow';

export function EarningSection({ onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  const { sources, todayTotals, dependsOnDeviceData } = snapshot;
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
      {dependsOnDeviceData && <LastReadNote sources={sources} onRefresh={onRefresh} />}
    </>
  );
}

function LastReadNote({ sources, onRefresh }) {
  const { t } = useTranslation();
  const readTimes = sources
    .filter((source) => source.id !== BREATHWORK_SOURCE_ID && source.fetchedAt !== null)
    .map((source) => source.fetchedAt);
  const note =
    readTimes.length > 0
      ? t('home.lastRead', { time: formatTime(Math.max(...readTimes)) })
      : t('home.notReadYet');
  return (
    <Touchable aria-label={`${t('home.refresh')}. ${note}`} onPress={onRefresh} style={styles.note}>
      <Icon name="refresh" size={14} color="accentText" />
      <Text variant="caption" color="textMuted" style={styles.noteText}>
        {note}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: layout.touchTarget,
    paddingVertical: 10,
    marginTop: -12,
    marginBottom: -16,
  },
  noteText: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { BREATHWORK_SOURCE_ID } from '../../domain/sources';
import { formatNumber, formatTime } from '../../locales/format';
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
      <SectionHeader title={t('home.earning')}>
        <Text variant="secondary" color="textMuted">
          <Text variant="secondaryLabel" color="accentText">
            +{formatNumber(todayTotals.earned)}
          </Text>{' '}
          {t('home.earned')} ·{' '}
          <Text variant="secondaryLabel">{formatNumber(todayTotals.spent)}</Text> {t('home.spent')}
        </Text>
      </SectionHeader>
      <ListCard>
        {enabledSources.map((source) => (
          <SourceProgressRow key={source.id} source={source} day={snapshot} />
        ))}
        {enabledSources.length === 0 && (
          <Row
            icon="flash"
            title={t('home.noSourcesTitle')}
            subtitle={t('home.noSourcesMessage')}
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

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useSnapshot } from '../../../context/SnapshotContext';
import { useAction } from '../../../context/useAction';
import { sumEarnings } from '../../../domain/earningDay';
import { getSourceName } from '../../../locales/describeSource';
import { formatNumber } from '../../../locales/format';
import { acknowledgeAwayEarnings } from '../../../services/earning/backgroundService';
import { Banner } from '../../Banner';
import { Text } from '../../Text';

export const READING_NOTICES = [
  { isDue: (snapshot) => Boolean(findVoidedSource(snapshot)), Notice: ReselectionNotice },
  { isDue: ({ awayEarnings }) => awayEarnings.length > 0, Notice: AwayEarningsNotice },
];

function findVoidedSource({ earningSources, readingBySourceId }) {
  return earningSources.find(({ id }) => readingBySourceId[id].needsReselection);
}

/** Names one source at a time, so that the user is led through each of them. */
function ReselectionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const source = findVoidedSource(useSnapshot());
  if (!source) return null;
  return (
    <Banner
      title={t('reading.reselection.title', { source: getSourceName(source.id) })}
      message={t('reading.reselection.message')}
      actions={[
        {
          label: t('reading.reselection.action'),
          onPress: () => navigation.navigate('SourceDetail', { sourceId: source.id }),
        },
      ]}
    />
  );
}

/** Stays until it is dismissed or the user leaves the app. */
function AwayEarningsNotice() {
  const { t } = useTranslation();
  const { awayEarnings } = useSnapshot();
  const { runAction } = useAction();
  const dismissNotice = () => runAction(acknowledgeAwayEarnings);

  const handleAppState = useEffectEvent((appState) => {
    if (appState === 'background') dismissNotice();
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => handleAppState(state));
    return () => subscription.remove();
  }, []);

  const count = sumEarnings(awayEarnings);
  const shares = awayEarnings.map(({ origin, amount }) =>
    t('reading.away.share', {
      origin: origin === 'rules' ? t('stats.origin.rules') : getSourceName(origin),
      amount: formatNumber(amount),
    }),
  );
  return (
    <Banner
      tone="success"
      title={t('reading.away.title', { count, amount: formatNumber(count) })}
      onDismiss={dismissNotice}
    >
      <Text variant="caption" color="textMuted">
        {shares.join(' · ')}
      </Text>
    </Banner>
  );
}

import { useTranslation } from 'react-i18next';

import { Banner } from '../components/Banner';
import { ListCard } from '../components/Card';
import { AccessErrorBanner } from '../components/earn/AccessErrorBanner';
import { BreathworkCard } from '../components/earn/BreathworkCard';
import { SourceRow } from '../components/earn/SourceRow';
import { TodayCard } from '../components/earn/TodayCard';
import { useReadWhileShown } from '../components/earn/useReadWhileShown';
import { Page } from '../components/Page';
import { PageTitle } from '../components/PageTitle';
import { Row } from '../components/Row';
import { SectionHeader } from '../components/SectionHeader';
import { useOpenPaywall } from '../context/ProGateContext';
import { useSnapshot } from '../context/SnapshotContext';
import {
  BREATHWORK_SOURCE_ID,
  isAppTimeSource,
  isHealthSource,
  isReadableSource,
} from '../domain/sources';
import { formatCredits } from '../locales/format';

export function EarnPage({ navigation }) {
  const { t } = useTranslation();
  const { sources, earningSources, isPro, isAtDailyMaximum, dailyMaximum } = useSnapshot();
  const openPaywall = useOpenPaywall();
  // Every open already reads the sources that can earn.
  const unreadSources = sources.filter(
    (source) => isReadableSource(source) && !earningSources.some(({ id }) => id === source.id),
  );
  useReadWhileShown(unreadSources.map(({ id }) => id));
  const breathwork = sources.find(({ id }) => id === BREATHWORK_SOURCE_ID);
  // The page leads with what earns, so breathwork goes last once other sources have replaced it.
  const isBreathworkReplaced = !breathwork.enabled && sources.some((source) => source.enabled);

  return (
    <Page isTab>
      <PageTitle isTab title={t('earn.title')} />
      {isAtDailyMaximum && (
        <Banner
          tone="success"
          title={t('earn.status.dailyMaximum')}
          message={t('earn.dailyMaximum', { credits: formatCredits(dailyMaximum) })}
        />
      )}
      {isBreathworkReplaced ? <TodayCard /> : <BreathworkCard source={breathwork} />}
      {!isPro && (
        <ListCard>
          <Row
            icon="sparkles"
            title={t('earn.pro.title')}
            subtitle={t('earn.pro.message')}
            onPress={() => openPaywall('sources')}
          />
        </ListCard>
      )}
      <SourceGroup title={t('earn.appTimeGroup')} sources={sources.filter(isAppTimeSource)} />
      <SourceGroup title={t('earn.healthGroup')} sources={sources.filter(isHealthSource)} />
      {isBreathworkReplaced && (
        <>
          <SectionHeader title={t('earn.breathworkGroup')} />
          <ListCard>
            <SourceRow source={breathwork} />
            <Row
              icon="play"
              title={t('earn.breathwork.start')}
              onPress={() => navigation.navigate('Breathwork')}
            />
          </ListCard>
        </>
      )}
    </Page>
  );
}

function SourceGroup({ title, sources }) {
  if (sources.length === 0) return null;
  const isGroupBlocked = sources.every((source) => source.accessError);
  return (
    <>
      <SectionHeader title={title} />
      {isGroupBlocked && <AccessErrorBanner accessError={sources[0].accessError} />}
      <ListCard>
        {sources.map((source) => (
          <SourceRow key={source.id} source={source} />
        ))}
      </ListCard>
    </>
  );
}

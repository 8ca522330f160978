import { useTranslation } from 'react-i18next';

import { Banner } from '../components/Banner';
import { BlockedPeriodsSection } from '../components/limits/BlockedPeriodsSection';
import { DailyLimitCard } from '../components/limits/DailyLimitCard';
import { StrictModeCard } from '../components/limits/StrictModeCard';
import { Page } from '../components/Page';
import { PageTitle } from '../components/PageTitle';
import { SectionHeader } from '../components/SectionHeader';
import { Toolbar } from '../components/Toolbar';
import { useSnapshot } from '../context/SnapshotContext';
import { formatTime } from '../locales/format';

export function LimitsPage() {
  const { t } = useTranslation();
  const { windowState, changeWindow } = useSnapshot().strictMode;
  return (
    <Page toolbar={<Toolbar />}>
      <PageTitle title={t('limits.title')} description={t('limits.description')} />
      {/* The change window's notification opens this page, where its card is the last. */}
      {windowState === 'open' && (
        <Banner
          tone="info"
          icon="sunny"
          message={t('strictMode.openBanner', { time: formatTime(changeWindow.endAt) })}
        />
      )}
      <DailyLimitCard />
      <BlockedPeriodsSection />
      <SectionHeader title={t('strictMode.title')} />
      <StrictModeCard />
    </Page>
  );
}

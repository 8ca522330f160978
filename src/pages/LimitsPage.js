import { useTranslation } from 'react-i18next';

import { BlockedPeriodsSection } from '../components/limits/BlockedPeriodsSection';
import { DailyLimitCard } from '../components/limits/DailyLimitCard';
import { StrictModeCard } from '../components/limits/StrictModeCard';
import { Page } from '../components/Page';
import { PageTitle } from '../components/PageTitle';
import { SectionHeader } from '../components/SectionHeader';
import { Toolbar } from '../components/Toolbar';

export function LimitsPage() {
  const { t } = useTranslation();
  return (
    <Page toolbar={<Toolbar />}>
      <PageTitle title={t('limits.title')} description={t('limits.description')} />
      <DailyLimitCard />
      <BlockedPeriodsSection />
      <SectionHeader title={t('strictMode.title')} />
      <StrictModeCard />
    </Page>
  );
}

import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { ListCard } from '../components/Card';
import { BalanceCard } from '../components/home/BalanceCard';
import { EarningSection } from '../components/home/EarningSection';
import { HomeNotice } from '../components/home/HomeNotice';
import { UnlockedCard } from '../components/home/UnlockedCard';
import { IconButton } from '../components/IconButton';
import { LedgerRow } from '../components/LedgerRow';
import { Page } from '../components/Page';
import { PageTitle } from '../components/PageTitle';
import { SectionHeader } from '../components/SectionHeader';
import { TextButton } from '../components/TextButton';
import { showEarnedToast } from '../context/toasts';
import { useSnapshot } from '../context/SnapshotContext';
import { useAction } from '../context/useAction';
import { formatDate } from '../locales/format';
import { handleAppOpen } from '../services/system/lifecycleService';
import { useColors } from '../styles/useTheme';

export function HomePage({ navigation }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { today, session, latestEntries, lockState } = useSnapshot();
  const { runAction, isPending } = useAction();
  const isUnlocked = session && ['enforced', 'shieldFailed'].includes(lockState.status);
  const refreshHome = () => runAction(handleAppOpen, showEarnedToast);

  return (
    <Page
      isTab
      refreshControl={
        <RefreshControl
          refreshing={isPending}
          onRefresh={refreshHome}
          tintColor={colors.textMuted}
        />
      }
    >
      <PageTitle isTab overline={formatDate(today, 'full')} title={t('home.title')}>
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </PageTitle>
      {isUnlocked ? <UnlockedCard /> : <BalanceCard />}
      <HomeNotice />
      <EarningSection onRefresh={refreshHome} />
      <SectionHeader title={t('activity.title')}>
        <TextButton label={t('home.seeAll')} onPress={() => navigation.navigate('Activity')} />
      </SectionHeader>
      <ListCard>
        {latestEntries.map((entry) => (
          <LedgerRow key={entry.id} entry={entry} showsDate={entry.date !== today} />
        ))}
      </ListCard>
    </Page>
  );
}

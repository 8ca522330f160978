import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ErrorView } from '../components/ErrorView';
import { LoadingView } from '../components/LoadingView';
import { Page } from '../components/Page';
import { PageTitle } from '../components/PageTitle';
import { AverageCard } from '../components/stats/AverageCard';
import { OriginShares } from '../components/stats/OriginShares';
import { PeriodCards } from '../components/stats/PeriodCards';
import { RangePicker } from '../components/stats/RangePicker';
import { UsageBeforePrompt } from '../components/stats/UsageBeforePrompt';
import { useOpenPaywall } from '../context/ProGateContext';
import { useSnapshot } from '../context/SnapshotContext';
import { useServiceQuery } from '../context/useServiceQuery';
import { getFormatSettings } from '../locales/format';
import { FREE_STATS_RANGE, loadStats } from '../services/history/historyService';

export function StatsPage({ navigation }) {
  const { t } = useTranslation();
  const { isPro, today } = useSnapshot();
  const openPaywall = useOpenPaywall();
  const [chosenRange, setChosenRange] = useState(FREE_STATS_RANGE);
  const range = isPro ? chosenRange : FREE_STATS_RANGE;
  const loadRange = (context) =>
    loadStats(context, { range, firstWeekday: getFormatSettings().firstWeekday });
  const {
    data: stats,
    error,
    refetch,
  } = useServiceQuery(['stats', range, today], loadRange, {
    topics: ['ledgerEntry', 'unusedUnlockTime', 'lockOutage'],
    staleTime: Infinity,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });

  function selectRange(newRange) {
    if (isPro || newRange === FREE_STATS_RANGE) setChosenRange(newRange);
    else openPaywall('history', () => setChosenRange(newRange));
  }

  function renderStats() {
    if (error) return <ErrorView title={t('stats.failed')} error={error} onRetry={refetch} />;
    if (!stats) return <LoadingView />;
    if (!stats.hasActivity) {
      return (
        <EmptyState
          illustration="chart"
          title={t('stats.emptyTitle')}
          message={t('stats.emptyMessage')}
        >
          <Button label={t('unlock.waysToEarn')} onPress={() => navigation.navigate('Earn')} />
        </EmptyState>
      );
    }
    return (
      <>
        <AverageCard stats={stats} />
        {stats.averageMinutes !== null && <UsageBeforePrompt />}
        <PeriodCards key={stats.range} stats={stats} />
        <OriginShares origins={stats.origins} />
      </>
    );
  }

  return (
    <Page isTab>
      <PageTitle isTab title={t('stats.title')} />
      <RangePicker range={range} isPro={isPro} onChange={selectRange} />
      {renderStats()}
    </Page>
  );
}

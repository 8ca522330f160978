import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ErrorView } from '../components/ErrorView';
import { LoadingView } from '../components/LoadingView';
import { Page } from '../components/Page';
import { PageTitle } from '../components/PageTitle';
import { OriginShares } from '../components/stats/OriginShares';
import { PeriodCharts } from '../components/stats/PeriodCharts';
import { RangePicker } from '../components/stats/RangePicker';
import { TotalTiles } from '../components/stats/TotalTiles';
import { useOpenPaywall } from '../context/ProGateContext';
import { useSnapshot } from '../context/SnapshotContext';
import { useQuery } from '../context/useQuery';
import { getFormatSettings } from '../locales/format';
import { FREE_STATS_RANGE, loadStats } from '../services/historyService';

export function StatsPage({ navigation }) {
  const { t } = useTranslation();
  const { isPro, ledgerRevision } = useSnapshot();
  const openPaywall = useOpenPaywall();
  const [chosenRange, setChosenRange] = useState(FREE_STATS_RANGE);
  const range = isPro ? chosenRange : FREE_STATS_RANGE;
  const loadRange = useCallback(
    (context) => loadStats(context, { range, firstWeekday: getFormatSettings().firstWeekday }),
    [range],
  );
  const { data: stats, error, retry } = useQuery(useIsFocused() ? loadRange : null, ledgerRevision);

  function selectRange(newRange) {
    if (isPro || newRange === FREE_STATS_RANGE) setChosenRange(newRange);
    else openPaywall('history', () => setChosenRange(newRange));
  }

  function renderStats() {
    if (error) return <ErrorView title={t('stats.failed')} error={error} onRetry={retry} />;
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
        <TotalTiles totals={stats.totals} />
        <PeriodCharts key={stats.range} stats={stats} />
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

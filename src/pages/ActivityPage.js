import { useInfiniteQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../components/Banner';
import { ListCard } from '../components/Card';
import { CardListItem } from '../components/CardListItem';
import { EmptyState } from '../components/EmptyState';
import { ErrorView } from '../components/ErrorView';
import { LedgerRow } from '../components/LedgerRow';
import { LoadingView } from '../components/LoadingView';
import { Page } from '../components/Page';
import { PageTitle } from '../components/PageTitle';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { Toolbar } from '../components/Toolbar';
import { useOpenPaywall } from '../context/ProGateContext';
import { useServiceContext } from '../context/ServiceContext';
import { useSnapshot } from '../context/SnapshotContext';
import { showRetryFailure } from '../context/toasts';
import { formatRelativeDate, formatSignedNumber } from '../locales/format';
import { loadActivityPage } from '../services/history/historyService';
import { layout } from '../styles/theme';

export function ActivityPage() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { today, isPro } = useSnapshot();
  const context = useServiceContext();
  const query = useInfiniteQuery({
    queryKey: ['activity', today, isPro],
    queryFn: ({ pageParam: cursor }) => loadActivityPage(context, cursor),
    initialPageParam: null,
    getNextPageParam: (page) => (page.hasNextPage ? page.entries.at(-1) : null),
    meta: { topics: ['ledgerEntry'] },
    gcTime: 0,
  });
  const { error, isFetching, isFetchNextPageError, fetchNextPage, refetch } = query;
  const pages = query.data?.pages ?? [];
  const entries = pages.flatMap((page) => page.entries);
  const lastPage = pages.at(-1);
  const loadNextPage = () => !isFetching && fetchNextPage();
  const retryLoad = () =>
    (isFetchNextPageError ? fetchNextPage() : refetch()).then(showRetryFailure);

  function renderFooter() {
    if (error) return <ErrorView title={t('activity.failed')} error={error} onRetry={retryLoad} />;
    if (!lastPage || lastPage.hasNextPage) return <LoadingView />;
    if (lastPage.carriedBalance !== null) return <EarlierDays balance={lastPage.carriedBalance} />;
    if (entries.length > 0) return null;
    return (
      <EmptyState
        illustration="chart"
        title={t('stats.emptyTitle')}
        message={t('activity.emptyMessage')}
      />
    );
  }

  return (
    <Page toolbar={<Toolbar />} isScrollable={false}>
      <FlatList
        data={entries}
        keyExtractor={(entry) => entry.id}
        initialNumToRender={12}
        windowSize={5}
        onEndReached={loadNextPage}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom }]}
        ListHeaderComponent={<PageTitle title={t('activity.title')} />}
        ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
        renderItem={({ item, index }) => (
          <ActivityItem
            entry={item}
            today={today}
            isFirst={entries[index - 1]?.date !== item.date}
            isLast={entries[index + 1]?.date !== item.date}
          />
        )}
      />
    </Page>
  );
}

/** Ends a free user's list, so that its amounts add up to the balance. */
function EarlierDays({ balance }) {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const actions = [{ label: t('activity.seeOlder'), onPress: () => openPaywall('history') }];
  return (
    <>
      <ListCard>
        <Row
          accessible
          icon="wallet"
          title={t('activity.carriedBalance')}
          trailing={
            <Text variant="label" color="accentText" isTabular>
              {formatSignedNumber(balance)}
            </Text>
          }
        />
      </ListCard>
      <Banner tone="info" icon="time" message={t('activity.freeLimit')} actions={actions} />
    </>
  );
}

const ActivityItem = memo(function ActivityItem({ entry, today, isFirst, isLast }) {
  return (
    <View>
      {isFirst && (
        <Text variant="subheading" role="heading" style={styles.dayHeading}>
          {formatRelativeDate(entry.date, today)}
        </Text>
      )}
      <CardListItem isFirst={isFirst} isLast={isLast}>
        <LedgerRow entry={entry} />
      </CardListItem>
    </View>
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: layout.pageMargin },
  dayHeading: { paddingTop: 18, paddingBottom: 10 },
  footer: { gap: 12, paddingVertical: layout.pageMargin },
});

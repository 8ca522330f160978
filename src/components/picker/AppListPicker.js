import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  createSelectionPredicate,
  sumDailyMinutes,
  summarizeSelection,
} from '../../domain/appSelection';
import { describeSelectionCounts } from '../../locales/describeSelection';
import { formatDuration } from '../../locales/format';
import { layout } from '../../styles/theme';
import { Button } from '../Button';
import { ErrorView } from '../ErrorView';
import { IconButton } from '../IconButton';
import { LoadingView } from '../LoadingView';
import { Page } from '../Page';
import { Text } from '../Text';
import { indexApps } from './appListItems';
import { SearchableAppList } from './SearchableAppList';

/**
 * The searchable list of installed apps. `appsQuery` is the query result that loads them. The list
 * also waits for `dailyAverages`, so that "Most used" never moves a row that is about to be tapped.
 * "Most used" leaves out the apps of `ineligibleToken`, which the caller would refuse.
 */
export function AppListPicker({
  appsQuery,
  dailyAverages,
  initialSelection,
  ineligibleToken,
  purpose,
  onDone,
  onCancel,
}) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(initialSelection);
  const { data: installedApps, error, refetch } = appsQuery;
  const apps = useMemo(
    () =>
      installedApps && dailyAverages
        ? indexApps(installedApps, dailyAverages, ineligibleToken)
        : null,
    [installedApps, dailyAverages, ineligibleToken],
  );

  function describeSelection() {
    const items = describeSelectionCounts(summarizeSelection(selection, apps));
    const selectedApps = apps.filter(createSelectionPredicate(selection));
    const minutes = sumDailyMinutes(selectedApps, dailyAverages);
    if (minutes === 0) return t('picker.selected', { items });
    return t('picker.selectedWithUsage', { items, duration: formatDuration(minutes) });
  }

  function renderBody() {
    if (apps) {
      return (
        <SearchableAppList
          apps={apps}
          selection={selection}
          purpose={purpose}
          onChange={setSelection}
        />
      );
    }
    return (
      <View style={styles.status}>
        {error ? (
          <ErrorView title={t('picker.listFailed')} error={error} onRetry={refetch} />
        ) : (
          <LoadingView />
        )}
      </View>
    );
  }

  const toolbar = (
    <View style={styles.toolbar}>
      <IconButton icon="close" label={t('common.cancel')} onPress={onCancel} />
      <View style={styles.titles}>
        <Text variant="subheading" role="heading">
          {t(`picker.listTitle.${purpose}`)}
        </Text>
        <Text variant="secondary" color="textMuted" aria-live="polite">
          {apps ? describeSelection() : ' '}
        </Text>
      </View>
    </View>
  );

  return (
    <Page
      isScrollable={false}
      toolbar={toolbar}
      footer={<Button label={t('common.done')} onPress={() => onDone(selection)} />}
    >
      {renderBody()}
    </Page>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: layout.pageMargin,
    paddingVertical: 12,
  },
  titles: { flex: 1 },
  status: { flex: 1, paddingHorizontal: layout.pageMargin },
});

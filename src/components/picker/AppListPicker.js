import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import {
  isAppSelected,
  summarizeSelection,
  toggleApp,
  toggleCategory,
} from '../../domain/appSelection';
import { describeSelectionCounts } from '../../locales/describeSelection';
import { layout } from '../../styles/theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ErrorView } from '../ErrorView';
import { IconButton } from '../IconButton';
import { LoadingView } from '../LoadingView';
import { Page } from '../Page';
import { SectionHeader } from '../SectionHeader';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { AppListRow } from './AppListRow';
import { groupApps, indexApps } from './groupApps';
import { SearchField } from './SearchField';

/** The searchable list of installed apps. `appsQuery` is the query result that loads them. */
export function AppListPicker({ appsQuery, initialSelection, purpose, onDone, onCancel }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(initialSelection);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const apps = useMemo(() => indexApps(appsQuery.data ?? []), [appsQuery.data]);
  const sections = useMemo(() => groupApps(apps, deferredQuery), [apps, deferredQuery]);
  const handleToggle = useCallback(
    (app) => setSelection((current) => toggleApp(current, app, apps)),
    [apps],
  );

  function renderSectionHeader({ section }) {
    const category = t(`picker.category.${section.key}`);
    const canSelectAll = purpose === 'lock' && section.isSystemCategory && deferredQuery === '';
    const action = selection.categories.includes(section.key) ? 'clearCategory' : 'selectCategory';
    return (
      <View style={styles.sectionHeader}>
        <SectionHeader title={category}>
          {canSelectAll && (
            <TextButton
              label={t(`picker.${action}`)}
              aria-label={`${t(`picker.${action}`)}: ${category}`}
              onPress={() => setSelection(toggleCategory(selection, section.key, apps))}
            />
          )}
        </SectionHeader>
      </View>
    );
  }

  function renderEmptyList() {
    const { data, error, refetch } = appsQuery;
    if (error) return <ErrorView title={t('picker.listFailed')} error={error} onRetry={refetch} />;
    if (!data) return <LoadingView />;
    return (
      <EmptyState
        illustration="apps"
        title={t('picker.noMatchTitle')}
        message={t('picker.noMatchMessage')}
      />
    );
  }

  const toolbar = (
    <View style={styles.toolbar}>
      <View style={styles.titleRow}>
        <IconButton icon="close" label={t('common.cancel')} onPress={onCancel} />
        <View style={styles.titles}>
          <Text variant="subheading" role="heading">
            {t(`picker.listTitle.${purpose}`)}
          </Text>
          <Text variant="secondary" color="textMuted" aria-live="polite">
            {t('picker.selected', {
              items: describeSelectionCounts(summarizeSelection(selection, apps)),
            })}
          </Text>
        </View>
      </View>
      <SearchField label={t('picker.search')} value={query} onChangeText={setQuery} />
    </View>
  );

  return (
    <Page
      isScrollable={false}
      toolbar={toolbar}
      footer={<Button label={t('common.done')} onPress={() => onDone(selection)} />}
    >
      <SectionList
        sections={sections}
        extraData={selection}
        keyExtractor={(app) => app.packageName}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListEmptyComponent={renderEmptyList()}
        renderSectionHeader={renderSectionHeader}
        renderItem={({ item, index, section }) => (
          <AppListRow
            app={item}
            isSelected={isAppSelected(selection, item)}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onToggle={handleToggle}
          />
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 12, paddingHorizontal: layout.pageMargin, paddingTop: 12, paddingBottom: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  titles: { flex: 1 },
  list: { flexGrow: 1, paddingHorizontal: layout.pageMargin, paddingBottom: 8 },
  sectionHeader: { paddingTop: 6, paddingBottom: 12 },
});

import { memo, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { createSelectionPredicate } from '../../domain/appSelection';
import { layout } from '../../styles/theme';
import { CategoryHeader, ClonedAppsNote, MostUsedHeader } from './AppListHeaders';
import { listItems, OTHER_CATEGORY } from './appListItems';
import { AppListRow } from './AppListRow';

/** The most used apps, then every category. `apps` come from `indexApps`. */
export const AppList = memo(function AppList({
  apps,
  selection,
  purpose,
  onToggleApp,
  onToggleCategory,
}) {
  const items = useMemo(() => listItems(apps), [apps]);
  const isSelected = createSelectionPredicate(selection);

  function renderItem({ item }) {
    if (item.type === 'mostUsedHeader') return <MostUsedHeader />;
    if (item.type === 'clonedAppsNote') return <ClonedAppsNote purpose={purpose} />;
    if (item.type === 'categoryHeader') {
      return (
        <CategoryHeader
          category={item.category}
          canSelect={purpose === 'lock' && item.category !== OTHER_CATEGORY}
          isSelected={selection.categories.includes(item.category)}
          onToggle={onToggleCategory}
        />
      );
    }
    return (
      <AppListRow
        app={item.app}
        usageFraction={item.usageFraction}
        isSelected={isSelected(item.app)}
        isFirst={item.isFirst}
        isLast={item.isLast}
        onToggle={onToggleApp}
      />
    );
  }

  return (
    <FlatList
      data={items}
      extraData={selection}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={16}
      windowSize={5}
      contentContainerStyle={styles.list}
    />
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: layout.pageMargin, paddingBottom: 8 },
});

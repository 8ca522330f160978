import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { createSelectionPredicate } from '../../domain/appSelection';
import { layout } from '../../styles/theme';
import { EmptyState } from '../EmptyState';
import { searchApps } from './appListItems';
import { AppListRow, MIN_ROW_HEIGHT } from './AppListRow';

// With the index as its key, a keystroke updates the mounted rows instead of replacing them.
const getRowKey = (app, index) => String(index);

/**
 * The apps that match `searchText`. Until it is scrolled, the list holds only enough rows to
 * overflow `viewportHeight`, because the next keystroke would discard the others unseen.
 */
export function SearchResults({ apps, searchText, selection, viewportHeight, onToggleApp }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [scrolledText, setScrolledText] = useState(null);
  const isScrolled = scrolledText === searchText;
  const matches = searchApps(apps, searchText);
  const visibleCount = Math.ceil(viewportHeight / MIN_ROW_HEIGHT) + 1;
  const isSelected = createSelectionPredicate(selection);

  useEffect(() => {
    if (scrolledText !== null && !isScrolled) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [scrolledText, isScrolled]);

  function handleScroll({ nativeEvent }) {
    setScrolledText(nativeEvent.contentOffset.y > 0 ? searchText : null);
  }

  return (
    <FlatList
      ref={listRef}
      testID="search-results"
      data={isScrolled ? matches : matches.slice(0, visibleCount)}
      extraData={selection}
      keyExtractor={getRowKey}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={visibleCount}
      windowSize={5}
      onScroll={handleScroll}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <AppListRow
          app={item}
          isSelected={isSelected(item)}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
          onToggle={onToggleApp}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          illustration="apps"
          title={t('picker.noMatchTitle')}
          message={t('picker.noMatchMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: layout.pageMargin, paddingVertical: 8 },
});

import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { normalizeSearchText, toggleApp, toggleCategory } from '../../domain/appSelection';
import { layout } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { AppList } from './AppList';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

/**
 * The search results cover the full list, which stays mounted: typing never renders it again, and
 * it keeps its scroll position. `onChange` receives a function that updates the selection.
 */
export function SearchableAppList({ apps, selection, purpose, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [viewportHeight, setViewportHeight] = useState(useWindowDimensions().height);
  const searchText = normalizeSearchText(query);
  const isSearching = searchText !== '';
  const handleAppToggle = useCallback(
    (app) => onChange((current) => toggleApp(current, app, apps)),
    [apps, onChange],
  );
  const handleCategoryToggle = useCallback(
    (category) => onChange((current) => toggleCategory(current, category, apps)),
    [apps, onChange],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('picker.search')} value={query} onChangeText={setQuery} />
      </View>
      <View
        style={styles.viewport}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      >
        <View aria-hidden={isSearching} style={styles.viewport}>
          <AppList
            apps={apps}
            selection={selection}
            purpose={purpose}
            onToggleApp={handleAppToggle}
            onToggleCategory={handleCategoryToggle}
          />
        </View>
        {isSearching && (
          <View style={styles.overlay}>
            <SearchResults
              apps={apps}
              searchText={searchText}
              selection={selection}
              viewportHeight={viewportHeight}
              onToggleApp={handleAppToggle}
            />
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  search: { paddingHorizontal: layout.pageMargin, paddingBottom: 6 },
  viewport: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));

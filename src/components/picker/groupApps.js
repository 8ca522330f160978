import { normalizeSearchText } from '../../domain/appSelection';

const OTHER_CATEGORY = 'other';

// The categories that people lock most often come first.
const CATEGORY_ORDER = [
  'social',
  'video',
  'game',
  'news',
  'audio',
  'image',
  'productivity',
  'maps',
  'accessibility',
  OTHER_CATEGORY,
];

/** Prepares each app's `searchText`. */
export function indexApps(apps) {
  return apps.map((app) => ({ ...app, searchText: normalizeSearchText(app.label) }));
}

/** Returns the `SectionList` sections of the indexed apps that match `query`. */
export function groupApps(indexedApps, query) {
  const searchText = normalizeSearchText(query);
  const matchingApps = indexedApps.filter((app) => app.searchText.includes(searchText));
  return CATEGORY_ORDER.map((category) => ({
    key: category,
    isSystemCategory: category !== OTHER_CATEGORY,
    data: matchingApps.filter((app) => (app.category ?? OTHER_CATEGORY) === category),
  })).filter((section) => section.data.length > 0);
}

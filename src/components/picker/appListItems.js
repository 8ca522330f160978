import {
  createSelectionPredicate,
  getDailyMinutes,
  normalizeSearchText,
} from '../../domain/appSelection';
import { parseSelection } from '../../domain/selectionToken';

export const OTHER_CATEGORY = 'other';

const MOST_USED_COUNT = 5;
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

/** Adds each app's `searchText`, `dailyMinutes`, and `isEligible`: false in `ineligibleToken`. */
export function indexApps(apps, dailyAverages, ineligibleToken) {
  const isIneligible = createSelectionPredicate(parseSelection(ineligibleToken));
  return apps.map((app) => ({
    ...app,
    searchText: normalizeSearchText(app.label),
    dailyMinutes: getDailyMinutes(app, dailyAverages),
    isEligible: !isIneligible(app),
  }));
}

/**
 * Returns the items of the full list. Each has a `key` and a `type`: `mostUsedHeader`,
 * `clonedAppsNote`, `categoryHeader` or `app`.
 */
export function listItems(indexedApps) {
  return [
    ...listMostUsedItems(indexedApps),
    { key: 'clonedAppsNote', type: 'clonedAppsNote' },
    ...CATEGORY_ORDER.flatMap((category) => listCategoryItems(indexedApps, category)),
  ];
}

/** Returns the apps whose name contains `searchText`. Names that start with it come first. */
export function searchApps(indexedApps, searchText) {
  return [
    ...indexedApps.filter((app) => app.searchText.startsWith(searchText)),
    ...indexedApps.filter((app) => app.searchText.indexOf(searchText) > 0),
  ];
}

function listMostUsedItems(indexedApps) {
  const apps = indexedApps
    .filter((app) => app.isEligible && app.dailyMinutes > 0)
    .sort((first, second) => second.dailyMinutes - first.dailyMinutes)
    .slice(0, MOST_USED_COUNT);
  if (apps.length === 0) return [];
  const appItems = createAppItems(apps, 'mostUsed').map((item) => ({
    ...item,
    usageFraction: item.app.dailyMinutes / apps[0].dailyMinutes,
  }));
  return [{ key: 'mostUsed', type: 'mostUsedHeader' }, ...appItems];
}

function listCategoryItems(indexedApps, category) {
  const apps = indexedApps.filter((app) => (app.category ?? OTHER_CATEGORY) === category);
  if (apps.length === 0) return [];
  return [{ key: category, type: 'categoryHeader', category }, ...createAppItems(apps, category)];
}

function createAppItems(apps, sectionKey) {
  return apps.map((app, index) => ({
    key: `${sectionKey}:${app.packageName}`,
    type: 'app',
    app,
    isFirst: index === 0,
    isLast: index === apps.length - 1,
  }));
}

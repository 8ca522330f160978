import { createInstalledApp } from '../../dev/fakes/installedApps';
import {
  normalizeSearchText,
  sumDailyMinutes,
  summarizeSelection,
  toggleApp,
  toggleCategory,
} from '../../src/domain/appSelection';

const FEED = createInstalledApp('Feed', 'social');
const FORUM = createInstalledApp('Forum', 'social');
const BOOKS = createInstalledApp('Books', null);
const APPS = [FEED, FORUM, BOOKS];

function createSelection(apps, categories = []) {
  return { packageNames: apps.map((app) => app.packageName), categories };
}

test('toggling an unselected app selects it', () => {
  expect(toggleApp(createSelection([]), BOOKS, APPS)).toEqual(createSelection([BOOKS]));
});

test('toggling a selected app deselects only that app', () => {
  const selection = createSelection([FEED, BOOKS]);
  expect(toggleApp(selection, FEED, APPS)).toEqual(createSelection([BOOKS]));
});

test('deselecting one app of a selected category keeps its other apps', () => {
  const selection = createSelection([], ['social']);
  expect(toggleApp(selection, FEED, APPS)).toEqual(createSelection([FORUM]));
});

test('selecting a category replaces its individually selected apps', () => {
  const selection = createSelection([FEED, BOOKS]);
  expect(toggleCategory(selection, 'social', APPS)).toEqual(createSelection([BOOKS], ['social']));
});

test('deselecting a category keeps the apps outside it', () => {
  const selection = createSelection([BOOKS], ['social']);
  expect(toggleCategory(selection, 'social', APPS)).toEqual(createSelection([BOOKS]));
});

test('the summary counts a category once and names all of its apps', () => {
  expect(summarizeSelection(createSelection([FEED, BOOKS], ['social']), APPS)).toEqual({
    appCount: 1,
    categoryCount: 1,
    webDomainCount: 0,
    appLabels: ['Feed', 'Forum', 'Books'],
  });
});

test('the summary leaves out an uninstalled app', () => {
  const summary = summarizeSelection(createSelection([FEED, BOOKS]), [BOOKS]);
  expect(summary).toMatchObject({ appCount: 1, appLabels: ['Books'] });
});

test('search ignores case, accents and surrounding spaces', () => {
  expect(normalizeSearchText('  CAFÉ Señor ')).toBe('cafe senor');
});

test('the summary leaves out a category without an installed app', () => {
  expect(summarizeSelection(createSelection([], ['social']), [BOOKS]).categoryCount).toBe(0);
});

test('the daily total is the sum of the rounded minutes of each app', () => {
  const dailyAverages = { [FEED.packageName]: 10.4, [FORUM.packageName]: 5.4 };
  expect(sumDailyMinutes(APPS, dailyAverages)).toBe(15);
});

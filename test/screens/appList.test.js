import { act, screen } from '@testing-library/react-native';

import { createInstalledApp } from '../../dev/fakes/installedApps';
import { pressControl, sendEvent, typeText } from '../support/ui/gestures';
import { getHeading } from '../support/ui/queries';
import { createSeededDevice, renderApp } from '../support/ui/renderApp';
import { seedFreeUser } from '../support/ui/seeds';
import { finishTransitions } from '../support/ui/systemEvents';

/** Opens the list with nothing selected. `overrides` replace members of `screenTime`. */
async function openAppList(purpose, overrides) {
  const device = await createSeededDevice(seedFreeUser);
  const { screenTime } = device.adapters;
  Object.assign(screenTime, overrides);
  await renderApp(device);
  await act(async () => void screenTime.pickApps({ token: null, purpose }));
  await finishTransitions();
}

function listRowLabels() {
  return screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel);
}

test('the lock list starts with the five most used apps', async () => {
  await openAppList('lock');
  expect(listRowLabels().slice(0, 6)).toEqual([
    'Clips, 1 h 12 min a day',
    'Feed, 48 min a day',
    'Chatter, 31 min a day',
    'Streamly, 22 min a day',
    'Books, 13 min a day',
    'Chatter',
  ]);
});

test("a source's list starts with the most used apps that are not locked", async () => {
  await openAppList('earn');
  expect(listRowLabels().slice(0, 5)).toEqual([
    'Chatter, 31 min a day',
    'Streamly, 22 min a day',
    'Books, 13 min a day',
    'Lingo, 12 min a day',
    'Word Grid, 9 min a day',
  ]);
});

test('the header totals the daily use of the selection', async () => {
  await openAppList('lock');
  await pressControl(/^Clips, /, 'checkbox');
  await pressControl(/^Feed, /, 'checkbox');
  expect(screen.getByText('2 apps selected · 2 h a day')).toBeVisible();
});

test('the total includes the apps of a selected category', async () => {
  await openAppList('lock');
  await pressControl('Lock category: Social');
  expect(screen.getByText('1 category selected · 1 h 23 min a day')).toBeVisible();
});

test('selecting a most used app also selects its row in its category', async () => {
  await openAppList('lock');
  await pressControl(/^Feed, /, 'checkbox');
  expect(screen.getByLabelText('Feed')).toBeChecked();
});

test('search lists the names that start with the query first', async () => {
  await openAppList('lock');
  await typeText('Search apps', 'LO');
  expect(listRowLabels()).toEqual(['Longform', 'Block Puzzle']);
});

test('clearing the search restores "Most used"', async () => {
  await openAppList('lock');
  await typeText('Search apps', 'lo');
  await typeText('Search apps', '');
  expect(getHeading('Most used')).toBeVisible();
});

test('the list starts with the categories when the usage read fails', async () => {
  await openAppList('lock', { getDailyAverages: () => Promise.reject(new Error('Query failed')) });
  expect(listRowLabels()[0]).toBe('Chatter');
});

test.each([
  ['lock', /^Cloned apps and apps in Secure Folder.* are not locked/],
  ['earn', /^Time in cloned apps, Secure Folder.* is not counted/],
])('the "%s" list says that cloned apps are excluded', async (purpose, expectedText) => {
  await openAppList(purpose);
  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('a search with 100 matches', () => {
  const apps = Array.from({ length: 100 }, (_, index) => createInstalledApp(`App ${index}`, null));
  const countLoadedRows = () => screen.getByTestId('search-results').props.data.length;

  beforeEach(async () => {
    await openAppList('lock', { listApps: async () => apps });
    await typeText('Search apps', 'app');
  });

  test('holds one screen of rows', () => {
    expect(countLoadedRows()).toBeLessThan(30);
  });

  test('holds every row once it is scrolled', async () => {
    const nativeEvent = {
      contentOffset: { x: 0, y: 20 },
      contentSize: { width: 390, height: 1400 },
      layoutMeasurement: { width: 390, height: 640 },
    };
    await sendEvent(screen.getByTestId('search-results'), 'scroll', { nativeEvent });
    expect(countLoadedRows()).toBe(100);
  });
});

import { sortApps } from '../../src/domain/appSelection';

const LABELS_BY_CATEGORY = {
  social: ['Chatter', 'Feed', 'Forum', 'Snapshots'],
  video: ['Clips', 'Streamly'],
  game: ['Block Puzzle', 'Word Grid'],
  news: ['Headlines', 'Longform', 'The International Evening Chronicle and Weekend Review'],
  productivity: ['Drafts', 'Focus Timer', 'Mail'],
  maps: ['Maps'],
};
const UNCATEGORIZED_LABELS = ['Bank', 'Books', 'Flashcards', 'Lingo', 'Marketplace', 'Stillness'];

export function getPackageName(label) {
  return `com.example.${label.toLowerCase().replaceAll(' ', '')}`;
}

export function createInstalledApp(label, category) {
  return { packageName: getPackageName(label), label, category, iconUri: null };
}

export const INSTALLED_APPS = sortApps([
  ...Object.entries(LABELS_BY_CATEGORY).flatMap(([category, labels]) =>
    labels.map((label) => createInstalledApp(label, category)),
  ),
  ...UNCATEGORIZED_LABELS.map((label) => createInstalledApp(label, null)),
]);

import { countSelectedItems } from '../../domain/selectionSummary';

/** With more apps, categories or web domains than this, iOS shields nothing and reports no error. */
const MAX_ITEMS_PER_TYPE = 50;

/** Returns the counts of `token`. A `null` token counts as an empty selection. */
export function getSelectionSummary(deviceActivity, token) {
  const metadata = deviceActivity.activitySelectionMetadata({ activitySelectionToken: token });
  return {
    appCount: metadata.applicationCount,
    categoryCount: metadata.categoryCount,
    // The native record spells this field differently from the library's type declarations.
    webDomainCount: metadata.webdomainCount,
    appLabels: [],
  };
}

/** Compares individually chosen apps only: iOS does not reveal the apps inside a category. */
export function hasOverlap(deviceActivity, firstToken, secondToken) {
  return intersectTokens(deviceActivity, firstToken, secondToken).applicationCount > 0;
}

/** Compares the items, because encoding the same items again can give another string. */
export function isSameSelection(deviceActivity, firstToken, secondToken) {
  const sharedCount = countSharedItems(deviceActivity, firstToken, secondToken);
  return [firstToken, secondToken].every(
    (token) => countSelectedItems(getSelectionSummary(deviceActivity, token)) === sharedCount,
  );
}

/** Returns the token of the items in `firstToken` that are not in `secondToken`, which can be `null`. */
export function subtractSelection(deviceActivity, firstToken, secondToken) {
  if (countSharedItems(deviceActivity, firstToken, secondToken) === 0) return firstToken;
  return deviceActivity.difference(
    { activitySelectionToken: firstToken },
    { activitySelectionToken: secondToken },
  ).familyActivitySelection;
}

function countSharedItems(deviceActivity, firstToken, secondToken) {
  const metadata = intersectTokens(deviceActivity, firstToken, secondToken);
  return metadata.applicationCount + metadata.categoryCount + metadata.webdomainCount;
}

function intersectTokens(deviceActivity, firstToken, secondToken) {
  return deviceActivity.intersection(
    { activitySelectionToken: firstToken },
    { activitySelectionToken: secondToken },
    { stripToken: true },
  );
}

export function createEmptyToken(deviceActivity) {
  return deviceActivity.activitySelectionWithMetadata({}).familyActivitySelection;
}

/**
 * Returns `{ code, count, limit }` for the first rule that `summary` breaks, or `null`. `count` is the
 * number of items to remove, and `purpose` is `lock` or `earn`.
 */
export function findSelectionError({ appCount, categoryCount, webDomainCount }, purpose) {
  const isForEarning = purpose === 'earn';
  const errors = [
    { code: 'categoryCannotEarn', count: isForEarning ? categoryCount : 0 },
    { code: 'webDomainCannotEarn', count: isForEarning ? webDomainCount : 0 },
    { code: 'tooManyApps', count: appCount - MAX_ITEMS_PER_TYPE },
    { code: 'tooManyCategories', count: categoryCount - MAX_ITEMS_PER_TYPE },
    { code: 'tooManyWebDomains', count: webDomainCount - MAX_ITEMS_PER_TYPE },
  ];
  const error = errors.find(({ count }) => count > 0);
  return error ? { ...error, limit: MAX_ITEMS_PER_TYPE } : null;
}

const ITEM_TYPES = ['apps', 'categories', 'webDomains'];

/** Returns the token of `{ apps, categories, webDomains }`, each an optional list of names. */
export function encodeSelection(selection) {
  const entries = ITEM_TYPES.map((type) => [type, selection[type] ?? []]);
  return btoa(JSON.stringify(Object.fromEntries(entries)));
}

/** Like the library, reads anything but a string as the empty selection. */
export function decodeSelection(token) {
  return JSON.parse(atob(typeof token === 'string' ? token : encodeSelection({})));
}

export function createToken(...apps) {
  return encodeSelection({ apps });
}

/** Returns the opaque item for `label`. Each revocation voids the items issued before it. */
export function issueItem(label, revocationCount) {
  return revocationCount === 0 ? label : `${label}#${revocationCount}`;
}

export function listNames(prefix, count) {
  return Array.from({ length: count }, (_, index) => `${prefix}${index}`);
}

export function uniteSelections(first, second) {
  return Object.fromEntries(
    ITEM_TYPES.map((type) => [type, [...new Set([...first[type], ...second[type]])]]),
  );
}

export function intersectSelections(first, second) {
  return Object.fromEntries(
    ITEM_TYPES.map((type) => [type, first[type].filter((item) => second[type].includes(item))]),
  );
}

export function subtractSelections(first, second) {
  return Object.fromEntries(
    ITEM_TYPES.map((type) => [type, first[type].filter((item) => !second[type].includes(item))]),
  );
}

export function isSelectionEmpty(selection) {
  return ITEM_TYPES.every((type) => selection[type].length === 0);
}

export function getSelectionMetadata({ apps, categories, webDomains }) {
  return {
    applicationCount: apps.length,
    categoryCount: categories.length,
    webdomainCount: webDomains.length,
  };
}

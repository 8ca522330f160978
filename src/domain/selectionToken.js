// The token format of a picker that lists the installed apps, as Android's does.

import { createSelectionPredicate } from './appSelection';

const EMPTY_SELECTION = { packageNames: [], categories: [] };

export function parseSelection(token) {
  return token ? JSON.parse(token) : EMPTY_SELECTION;
}

export function serializeSelection({ packageNames, categories = [] }) {
  return JSON.stringify({
    packageNames: [...packageNames].sort(),
    categories: [...categories].sort(),
  });
}

export function filterSelectedApps(apps, token) {
  return apps.filter(createSelectionPredicate(parseSelection(token)));
}
